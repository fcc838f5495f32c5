import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.mjs';

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: launchOptions(),
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        serviceWorkers: 'block',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
    },
});
