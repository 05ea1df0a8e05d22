import type { ServerContext } from '@daylit/functions/core/context';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { deleteApp } from 'firebase-admin/app';
import { createAdminApp } from '../../../dev/createAdminApp';
import { createDevContext } from '../../../dev/functions/createDevContext';
import { getFunctionUrl, getPageUrl } from '../../../dev/stackPorts';
import { createStorageState } from '../../../dev/web/createStorageState';
import type { DeviceState } from '../../../dev/web/deviceState';
import { createIpAddress } from '../createIpAddress';
import { testStack } from '../testStack';
import { createStackServer } from './createStackServer';
import { setAirplaneMode } from './device';
import { createErrorMonitor } from './errorMonitor';
import { trackPendingRequests } from './pendingRequests';
import { PHONE_SIZES, type PhoneSize } from './phoneSizes';

const APP_URL = getPageUrl(testStack.ports.app);
const CONSOLE_URL = getPageUrl(testStack.ports.console);
const DISCONNECT_TIMEOUT_MS = 1000;
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export interface FixtureOptions {
  phoneSize: PhoneSize;
  /** Gives members drawn portraits instead of tiny noise images, which are quicker to save. */
  hasIllustrations: boolean;
}

interface PhoneOptions {
  size?: PhoneSize;
  device?: Partial<DeviceState>;
  reducedMotion?: 'reduce';
}

interface TestFixtures {
  server: ReturnType<typeof createStackServer>;
  /** Opens the app in a new browser context, signed in as `member` if one is given. */
  openPhone: (member?: { id: string } | null, options?: PhoneOptions) => Promise<Page>;
  /** Opens the moderation console or the app with its dev panel, signed out. */
  openDesktop: (site: 'console' | 'workbench') => Promise<Page>;
  allowConsoleErrors: (pattern: RegExp) => void;
  errorMonitor: ReturnType<typeof createErrorMonitor>;
  createPage: (options: BrowserContextOptions) => Promise<Page>;
}

/** Sign-in is rate-limited by client address, and every test connects from loopback. */
function assignClientAddress(context: BrowserContext) {
  const ipAddress = createIpAddress();
  return context.route(getFunctionUrl(testStack.ports, 'signIn'), (route) =>
    route.fallback({ headers: { ...route.request().headers(), 'x-forwarded-for': ipAddress } }),
  );
}

/** The emulator keeps re-running the queries of a page that closes without disconnecting. */
async function closeContext(context: BrowserContext) {
  for (const page of context.pages().filter((page) => page.url().startsWith(APP_URL))) {
    const termination = page.waitForRequest(/Listen.*TYPE=terminate/, {
      timeout: DISCONNECT_TIMEOUT_MS,
    });
    // A page that is signed out or offline has nothing to terminate.
    await Promise.allSettled([
      termination.then((request) => request.response()),
      setAirplaneMode(page, true),
    ]);
  }
  await context.close();
}

export const test = base.extend<TestFixtures & FixtureOptions, { serverContext: ServerContext }>({
  phoneSize: ['390x844', { option: true }],
  hasIllustrations: [false, { option: true }],

  serverContext: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const adminApp = createAdminApp(testStack.ports);
      await use(createDevContext(adminApp, testStack));
      await deleteApp(adminApp);
    },
    { scope: 'worker' },
  ],

  server: ({ serverContext, hasIllustrations }, use) =>
    use(createStackServer(serverContext, hasIllustrations)),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  errorMonitor: ({}, use) => use(createErrorMonitor()),

  allowConsoleErrors: ({ errorMonitor }, use) => use(errorMonitor.allowErrors),

  createPage: async ({ browser, errorMonitor }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await errorMonitor.watchContext(context);
      await assignClientAddress(context);
      context.on('page', trackPendingRequests);
      return context.newPage();
    });
    expect.soft(errorMonitor.listUndeclaredErrors(), 'undeclared browser errors').toEqual([]);
    await Promise.all(contexts.map(closeContext));
  },

  openPhone: ({ createPage, phoneSize, server }, use) =>
    use(async (member, { size = phoneSize, device, reducedMotion } = {}) => {
      const { viewport, insets } = PHONE_SIZES[size];
      const storageState = createStorageState(APP_URL, {
        position: server.position,
        camera: 'portrait',
        customToken: member ? await server.context.auth.createCustomToken(member.id) : null,
        ...device,
      });
      const page = await createPage({ viewport, storageState, reducedMotion });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.goto(APP_URL);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
      return page;
    }),

  openDesktop: ({ createPage }, use) =>
    use(async (site) => {
      const page = await createPage({ viewport: DESKTOP_VIEWPORT });
      await page.goto(site === 'console' ? CONSOLE_URL : APP_URL);
      return page;
    }),
});

export { expect };
