import type { Page } from 'playwright-core';

import { openWheel, pressButton } from './support/actions';

export async function openEditor(page: Page, wheelName?: string): Promise<void> {
  await openWheel(page, wheelName);
  await pressButton(page, /^Edit/);
  await page.getByLabel('Wheel name').waitFor();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Copies `text` to the clipboard, then presses Paste list. */
export async function openPasteList(page: Page, text: string): Promise<void> {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await pressButton(page, 'Paste list');
  await page.getByRole('dialog', { name: 'Paste list' }).waitFor();
}
