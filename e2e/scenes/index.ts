import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from 'playwright-core';

import type { DeviceName, Preview } from '../support/preview';
import type { Scene } from './scene';

const TRANSITION_MS = 600;

/** Returns the `scenes` export of every `*.scenes.ts` file in this directory. */
export function loadScenes(): Scene[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.scenes.ts'))
    .flatMap((fileName) => createRequire(__filename)(`./${fileName}`).scenes);
}

export async function openScene(
  { openApp }: Pick<Preview, 'openApp'>,
  scene: Scene,
  { device, theme, scale = 1 }: { device: DeviceName; theme: number; scale?: number },
): Promise<Page> {
  const options = scene.createOptions?.(theme) ?? {};
  const page = await openApp({
    ...options,
    device,
    settings: { defaultTheme: theme, ...options.settings },
    context: { deviceScaleFactor: scale, ...options.context },
  });
  await scene.prepare?.(page);
  await page.addStyleTag({ content: '[data-testid="dev-panel-handle"] { display: none }' });
  await page.waitForTimeout(TRANSITION_MS);
  return page;
}
