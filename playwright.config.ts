import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/chromium';

export default defineConfig({
  globalSetup: './dev/buildPreview.ts',
  outputDir: 'build/browser-results',
  reporter: 'list',
  forbidOnly: true,
  timeout: 90000,
  expect: {timeout: 10000},
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 15000,
  },
  projects: [
    {name: 'browser', testDir: 'test/browser', fullyParallel: true},
    {name: 'bench', testDir: 'dev/bench/screens', testMatch: '*.bench.ts', timeout: 600000},
  ],
});
