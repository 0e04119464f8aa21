import type { Page } from 'playwright-core';

import { pressButton, runDevCommand } from '../support/actions';
import type { Scene } from './scene';
import {
  createSpinScene,
  EMPTY_POOL_FIELDS,
  LONG_NAME_FIELDS,
  spinToFirstOption,
} from './spin.scenes';

type Step = (page: Page) => Promise<unknown>;

function createPresenterScene(name: string, fields: object, step?: Step): Scene {
  return createSpinScene(`presenter-${name}`, fields, async (page) => {
    await pressButton(page, 'Presenter');
    await page.getByLabel('Hold to exit').waitFor();
    await step?.(page);
  });
}

function createRemoteScene(name: string, fields: object, step?: Step): Scene {
  return createSpinScene(`remote-${name}`, fields, async (page) => {
    await runDevCommand(page, 'Connect display');
    await page.addStyleTag({
      content: 'div:has(> div > [data-testid="external-display"]) { visibility: hidden }',
    });
    await step?.(page);
  });
}

/** The simulated display covers the whole window and passes clicks to the remote behind it. */
function createExternalScene(name: string, fields: object, step?: Step): Scene {
  const scene = createSpinScene(`external-${name}`, fields, async (page) => {
    await runDevCommand(page, 'Connect window-sized display');
    await step?.(page);
  });
  return { ...scene, devices: ['display360', 'display768', 'display1080'] };
}

export const scenes: Scene[] = [
  createPresenterScene('rest', { style: 'retro' }),
  createPresenterScene('winner', { style: 'pegboard' }, spinToFirstOption),
  createPresenterScene('one-character', { options: [...'123456'] }, spinToFirstOption),
  createPresenterScene('long-name', LONG_NAME_FIELDS, spinToFirstOption),
  createPresenterScene('empty-pool', EMPTY_POOL_FIELDS),
  createSpinScene('cast-help', {}, (page) => pressButton(page, 'Show on a TV')),
  createRemoteScene('rest', LONG_NAME_FIELDS, async (page) => {
    await spinToFirstOption(page);
    await pressButton(page, 'Confirm');
  }),
  createRemoteScene('winner', {}, spinToFirstOption),
  createRemoteScene('empty-pool', EMPTY_POOL_FIELDS),
  createRemoteScene('menu', {}, (page) => pressButton(page, 'More')),
  createRemoteScene('disconnected', {}, (page) => runDevCommand(page, 'Disconnect display')),
  createExternalScene('rest', { style: 'deluxe3d' }),
  createExternalScene('winner', { style: 'pegboard' }, spinToFirstOption),
  createExternalScene('long-name', LONG_NAME_FIELDS, spinToFirstOption),
  createExternalScene('idle', {}, (page) => pressButton(page, 'Back')),
];
