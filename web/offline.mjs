import { VitePWA } from 'vite-plugin-pwa';

// A player asks for byte ranges, and Workbox answers a precached address with the whole file, in
// which Chrome cannot seek and which Safari will not play. So the video is precached under an
// address that nothing asks for, and a route of its own cuts the ranges from that copy.
const setVideoAside = entries => ({
    manifest: entries.map(entry => ({ ...entry, url: entry.url.replace(/\.mp4$/, '$&?whole') })),
});

const fromPrecache = {
    cachedResponseWillBeUsed: ({ request }) => caches.match(request.url, { ignoreSearch: true }),
};

const videoRoute = {
    urlPattern: /\.mp4$/,
    handler: 'CacheFirst',
    options: { plugins: [fromPrecache], rangeRequests: true },
};

/** Lets the browser build install to a home screen and open with no connection. */
export const offline = () =>
    VitePWA({
        injectRegister: 'script-defer',
        manifest: {
            name: 'Aislewalk',
            short_name: 'Aislewalk',
            theme_color: '#FF4700',
            background_color: '#FF4700',
            icons: [
                { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
                { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
                {
                    src: 'icon-maskable-512.png',
                    sizes: '512x512',
                    type: 'image/png',
                    purpose: 'maskable',
                },
            ],
        },
        workbox: {
            clientsClaim: true,
            globPatterns: ['**/*.{html,js,css,svg,png,ttf,mp4}'],
            maximumFileSizeToCacheInBytes: 6_000_000,
            manifestTransforms: [setVideoAside],
            runtimeCaching: [videoRoute],
        },
    });
