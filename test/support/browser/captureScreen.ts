import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SCREENS_DIRECTORY, SCREENSHOT_ANNOTATION } from './contactSheetReporter';
import { hasPendingRequests } from './pendingRequests';

const FRAME_INTERVAL_MS = 150;
/** A looping animation never settles, so the comparison of frames is bounded. */
const MAX_FRAME_COUNT = 8;
const NETWORK_IDLE_MS = 300;
/** Bounded, because a test may hold a request open to capture a loading state. */
const NETWORK_TIMEOUT_MS = 15_000;

async function waitForNetworkIdle(page: Page) {
  const deadline = Date.now() + NETWORK_TIMEOUT_MS;
  let idleAt = Date.now() + NETWORK_IDLE_MS;
  while (Date.now() < Math.min(idleAt, deadline)) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    if (hasPendingRequests(page)) idleAt = Date.now() + NETWORK_IDLE_MS;
  }
}

async function takeSettledScreenshot(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

function waitForImages(page: Page) {
  return page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    for (const image of images) image.loading = 'eager';
    return images.every((image) => image.complete);
  });
}

async function findSevereViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], preload: false })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 240)}\n${failureSummary}`),
    );
}

/** Saves screens/<size>/<name>.png and fails the test on serious or critical axe violations. */
export async function captureScreen(page: Page, name: string, { waitsForNetwork = true } = {}) {
  const { project, annotations } = test.info();
  const file = path.join(SCREENS_DIRECTORY, project.name.replace('screens-', ''), `${name}.png`);
  if (waitsForNetwork) await waitForNetworkIdle(page);
  await waitForImages(page);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await takeSettledScreenshot(page));
  annotations.push({ type: SCREENSHOT_ANNOTATION, description: file });
  expect.soft(await findSevereViolations(page), `axe violations on ${name}`).toEqual([]);
}
