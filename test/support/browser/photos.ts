import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openMyProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  return page;
}

export async function openCamera(page: Page) {
  await getButton(await openMyProfile(page), 'Take a fresh photo').click();
  return page;
}

export async function pickGalleryFiles(page: Page, buffers: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add from gallery').click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

/** Waits until the file from the media store has loaded, not only its placeholder. */
export function expectLoadedPhoto(container: Locator) {
  const image = container.locator('img[src*="/media/"]').last();
  return expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}
