import type { Page } from 'playwright-core';

import { pressButton } from './support/actions';

export async function enterPin(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await pressButton(page, digit);
}

/** Launches the app again on the same storage. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto(new URL(page.url()).origin);
}
