import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/launcher/prerequisites';
import type { FixtureOptions } from './test/support/browser/fixtures';
import { PHONE_SIZES, type PhoneSize } from './test/support/browser/phoneSizes';

const CONSOLE_SCREENS = 'console*.screens.ts';

export default defineConfig<FixtureOptions>({
  globalSetup: './test/support/browser/startBrowserStack.ts',
  workers: Number(process.env.DAYLIT_WORKERS ?? 1),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: [['list'], ['./test/support/browser/contactSheetReporter.ts']],
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    colorScheme: 'dark',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    ...(Object.keys(PHONE_SIZES) as PhoneSize[]).map((phoneSize) => ({
      name: `screens-${phoneSize}`,
      testDir: 'test/screens',
      testMatch: '*.screens.ts',
      testIgnore: CONSOLE_SCREENS,
      use: { phoneSize, hasIllustrations: true },
    })),
    {
      name: 'screens-desktop',
      testDir: 'test/screens',
      testMatch: CONSOLE_SCREENS,
      use: { hasIllustrations: true },
    },
  ],
});
