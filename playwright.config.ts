import {defineConfig} from '@playwright/test';
import type {ScreenOptions} from './e2e/screens/support/fixtures';
import {findChromium} from './e2e/support/chromium';

const SMALL_PHONE = {width: 360, height: 640};
const LARGE_PHONE = {width: 390, height: 844};

export default defineConfig<ScreenOptions>({
  testDir: 'e2e/screens',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
    viewport: LARGE_PHONE,
  },
  projects: [
    {name: 'flows', testDir: 'e2e', testIgnore: 'screens/**'},
    {name: 'accessibility', use: {inspection: 'accessibility'}},
    {
      name: 'screenshots-small',
      use: {inspection: 'screenshots', viewport: SMALL_PHONE},
    },
    {
      name: 'screenshots-large',
      use: {inspection: 'screenshots', deviceScaleFactor: 2},
    },
  ],
});
