import { defineConfig } from '@playwright/test';
import { getLoopbackUrl } from './dev/ports.js';
import { findChromium } from './dev/processes/prerequisites.js';
import { ports, TEST_PORT_OFFSET } from './test/support/environment.js';

const VITE_OPTIONS = '--config dev/preview/vite.config.js';
const REALTIME_TAG = /@realtime/;

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: `test-results/${TEST_PORT_OFFSET}`,
  globalSetup: './test/acceptance/support/globalSetup.js',
  ...(process.env.TILLTHEN_TEST_REALTIME ? { grep: REALTIME_TAG } : { grepInvert: REALTIME_TAG }),
  fullyParallel: true,
  workers: 2,
  timeout: 180000,
  expect: { timeout: 60000 },
  reporter: 'list',
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    env: { TILLTHEN_PORT_OFFSET: String(TEST_PORT_OFFSET) },
    url: getLoopbackUrl(ports.preview),
    timeout: 300000,
  },
  use: {
    baseURL: getLoopbackUrl(ports.preview),
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    actionTimeout: 60000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        '--disable-quic',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
});
