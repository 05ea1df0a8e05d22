import type { BrowserContext } from '@playwright/test';

const NON_LOOPBACK_URL = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

/** Collects console errors, uncaught errors and requests that try to leave the machine. */
export function createErrorMonitor() {
  const errors: string[] = [];
  const blockedRequests: string[] = [];
  const allowedPatterns: RegExp[] = [];

  return {
    allowErrors(pattern: RegExp) {
      allowedPatterns.push(pattern);
    },

    async watchContext(context: BrowserContext) {
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (webError) => errors.push(`Uncaught: ${webError.error().stack}`));
      await context.route(NON_LOOPBACK_URL, (route) => {
        blockedRequests.push(`Non-loopback request: ${route.request().url()}`);
        return route.abort();
      });
    },

    listUndeclaredErrors: () => [
      ...blockedRequests,
      ...errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
    ],
  };
}
