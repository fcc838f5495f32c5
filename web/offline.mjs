import { VitePWA } from 'vite-plugin-pwa';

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
        workbox: { clientsClaim: true, globPatterns: ['**/*.{html,js,css,svg,png,ttf}'] },
    });
