import type { Page, Request } from '@playwright/test';
import { MEDIA_URL_PREFIX } from '../../../dev/fakes/diskMediaStore';
import { testStack } from '../testStack';

const pendingRequestsByPage = new WeakMap<Page, Set<Request>>();

/** Firestore's stream and the push long poll never finish, so they are not tracked. */
function isCallableOrMedia(request: Request) {
  const { port, pathname } = new URL(request.url());
  return Number(port) === testStack.ports.functions || pathname.startsWith(MEDIA_URL_PREFIX);
}

export function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  pendingRequestsByPage.set(page, requests);
  page.on('request', (request) => isCallableOrMedia(request) && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('framenavigated', () => requests.clear());
}

export function hasPendingRequests(page: Page) {
  return Boolean(pendingRequestsByPage.get(page)?.size);
}
