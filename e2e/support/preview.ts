import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { BrowserContextOptions, Page } from 'playwright-core';
import sirv from 'sirv';

import { createStorageEntries } from '../../test/storedData';
import { launchBrowser } from './browser';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dist/preview');

/** Window sizes in points, with the safe-area insets of a typical device of that size. */
export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  display360: { width: 640, height: 360, insets: {} },
  display768: { width: 1024, height: 768, insets: {} },
  display1080: { width: 1920, height: 1080, insets: {} },
};
export type DeviceName = keyof typeof DEVICES;

export interface AppOptions {
  device?: DeviceName;
  /** The stored data at the first launch. `entries` are raw storage values. */
  wheels?: object[];
  draws?: object[];
  settings?: object;
  entries?: Record<string, string>;
  urlPath?: string;
  context?: BrowserContextOptions;
  /** Runs before the page loads. */
  setUpPage?(page: Page): Promise<unknown>;
}

export interface Preview {
  /** Opens the app in a new browser profile, which stands for a separate device. */
  openApp(options?: AppOptions): Promise<Page>;
  /** Closes every page, and returns the uncaught errors that they raised. */
  closePages(): Promise<Error[]>;
  stop(): Promise<void>;
}

/** Serves the output of `npm run build:preview` on loopback and starts a browser for it. */
export async function startPreview(): Promise<Preview> {
  if (!existsSync(PREVIEW_DIRECTORY))
    throw new Error('dist/preview is missing. Run `npm run build:preview`.');
  const browser = await launchBrowser();
  const server = createServer(
    sirv(PREVIEW_DIRECTORY, { single: true, dev: true, ignores: false }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const pageErrors: Error[] = [];

  return {
    async openApp({
      device = 'phone',
      urlPath = '/',
      context: contextOptions,
      setUpPage,
      ...storedData
    } = {}) {
      const { insets, ...viewport } = DEVICES[device];
      const entries = Object.entries(createStorageEntries(storedData as never));
      const context = await browser.newContext({
        viewport,
        locale: 'en-US',
        timezoneId: 'UTC',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: {
          cookies: [],
          origins: [{ origin, localStorage: entries.map(([name, value]) => ({ name, value })) }],
        },
        ...contextOptions,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await setUpPage?.(page);
      await page.goto(origin + urlPath);
      await page.getByTestId('dev-panel-handle').waitFor();
      return page;
    },

    async closePages() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      return pageErrors.splice(0);
    },

    async stop() {
      await browser.close();
      server.close();
    },
  };
}
