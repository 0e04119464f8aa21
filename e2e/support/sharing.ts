import type { Page } from 'playwright-core';

import { openWheel, pressButton } from './actions';

export async function openShare(page: Page, wheelName = 'Test wheel'): Promise<void> {
  await openWheel(page, wheelName);
  await pressButton(page, 'Share');
}

/** Returns the preview's path for a `spinlight://` link. */
export function getUrlPath(appLink: string): string {
  return appLink.replace('spinlight:/', '');
}

export async function submitCode(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code or link' }).fill(text);
  await pressButton(page, 'Continue');
}

export async function pickImages(page: Page, images: Buffer[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Pick image'),
  ]);
  await chooser.setFiles(
    images.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })),
  );
}

/** Replaces the webcam with a canvas. Pass it as `setUpPage`. */
export async function installCamera(page: Page): Promise<void> {
  await page.addInitScript(`
    window.cameraCanvas = Object.assign(document.createElement('canvas'), { width: 720, height: 720 });
    navigator.mediaDevices.getUserMedia = async () => cameraCanvas.captureStream();
  `);
}

/** Holds a PNG in front of the camera that `installCamera` added. */
export async function showToCamera(page: Page, png: Buffer): Promise<void> {
  await page.waitForFunction(`document.querySelector('video')?.srcObject`);
  await page.evaluate(`(async () => {
    const image = Object.assign(new Image(), { src: 'data:image/png;base64,${png.toString('base64')}' });
    await image.decode();
    const context = cameraCanvas.getContext('2d');
    context.fillStyle = '#30343c';
    context.fillRect(0, 0, 720, 720);
    context.drawImage(image, (720 - image.width) / 2, (720 - image.height) / 2);
  })()`);
}
