import { defineConfig } from '@playwright/test';
import { BROWSER, PAGE } from './test/phones/support/browser.js';

export default defineConfig({
  testDir: 'test/phones',
  outputDir: 'build/phone-tests',
  globalSetup: './test/phones/support/export-preview.js',
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { ...PAGE, launchOptions: BROWSER, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
