import type { Page } from 'playwright-core';

import { createSampleNames, SAMPLE_PRIZES } from '../../dev/sampleWheels';
import { createLockFields, createWheel } from '../../test/factories';
import { openEditor, openPasteList, selectTab } from '../editorActions';
import { pressButton } from '../support/actions';
import type { DeviceName } from '../support/preview';
import type { Scene } from './scene';

const MAIN_DEVICES: DeviceName[] = ['small', 'phone', 'tabletLandscape'];
const PRIZE_WHEEL = {
  name: 'Expo prizes',
  style: 'pegboard',
  oddsMode: 'weighted',
  options: SAMPLE_PRIZES,
};
const CLASS_WHEEL = { name: 'Class 4B', removeWinners: true, options: createSampleNames(12) };
const LONG_OPTION_NAME = 'Weekend for two at the Grand Hotel Wiens';

function createScene(
  name: string,
  wheel: { name: string; [field: string]: unknown },
  { prepare, devices, settings }: Pick<Scene, 'prepare' | 'devices'> & { settings?: object } = {},
): Scene {
  return {
    name: `editor-${name}`,
    devices,
    createOptions: (theme) => ({ wheels: [createWheel({ ...wheel, theme })], settings }),
    async prepare(page) {
      await openEditor(page, wheel.name);
      await prepare?.(page);
    },
  };
}

async function openIconPicker(page: Page): Promise<void> {
  await pressButton(page, 'Option 1 color and icon');
  await selectTab(page, 'Icon');
}

export const scenes: Scene[] = [
  createScene('weighted', PRIZE_WHEEL),
  createScene('fair', CLASS_WHEEL),
  {
    name: 'editor-blank',
    devices: MAIN_DEVICES,
    async prepare(page) {
      await pressButton(page, 'New wheel');
      await pressButton(page, /^Blank/);
    },
  },
  createScene(
    'statuses',
    {
      name: 'The annual charity gala and silent auction grand prize wheel',
      style: 'retro',
      removeWinners: true,
      options: [
        { name: LONG_OPTION_NAME, maxWins: 2, winCount: 2 },
        { name: 'Coffee', weight: 1000, maxWins: 999, winCount: 1, removed: true },
        { name: 'Coffee' },
        { name: 'Sold out', enabled: false },
        { name: 'Sticker' },
      ],
    },
    {
      devices: MAIN_DEVICES,
      prepare: (page) => page.getByLabel('Option 3 name').scrollIntoViewIfNeeded(),
    },
  ),
  createScene('errors', PRIZE_WHEEL, {
    devices: MAIN_DEVICES,
    async prepare(page) {
      await page.getByLabel('Option 4 name').fill('');
      await page.getByLabel('Option 5 weight').fill('1,000');
      await page.getByLabel('Option 5 max wins').fill('0');
      await pressButton(page, 'Save');
    },
  }),
  createScene('deleted', CLASS_WHEEL, {
    devices: MAIN_DEVICES,
    prepare: (page) => pressButton(page, 'Delete option 1'),
  }),
  createScene('discard', CLASS_WHEEL, {
    devices: MAIN_DEVICES,
    async prepare(page) {
      await page.getByLabel('Wheel name').fill('Class 5B');
      await pressButton(page, 'Back');
    },
  }),
  createScene('locked', { ...PRIZE_WHEEL, ...createLockFields(), hiddenOdds: true }),
  createScene(
    'rules',
    { ...PRIZE_WHEEL, removeWinners: true },
    { settings: { sound: false }, prepare: (page) => selectTab(page, 'Rules') },
  ),
  createScene('speed', PRIZE_WHEEL, {
    async prepare(page) {
      await selectTab(page, 'Rules');
      await pressButton(page, /^Speed/);
    },
  }),
  createScene('look', PRIZE_WHEEL, { prepare: (page) => selectTab(page, 'Look') }),
  createScene('color', PRIZE_WHEEL, {
    prepare: (page) => pressButton(page, 'Option 1 color and icon'),
  }),
  createScene('icon', PRIZE_WHEEL, { prepare: openIconPicker }),
  createScene('icon-no-match', PRIZE_WHEEL, {
    devices: MAIN_DEVICES,
    async prepare(page) {
      await openIconPicker(page);
      await page.getByLabel('Search icons').fill('zeppelin');
    },
  }),
  createScene('paste-empty', CLASS_WHEEL, {
    devices: MAIN_DEVICES,
    prepare: (page) => openPasteList(page, ''),
  }),
  createScene('paste', CLASS_WHEEL, {
    prepare: (page) =>
      openPasteList(
        page,
        createSampleNames(30)
          .slice(4)
          .map(({ name }, index) => `${index + 1}. ${name}`)
          .join('\n'),
      ),
  }),
  createScene('paste-table', CLASS_WHEEL, {
    async prepare(page) {
      await openPasteList(page, `Prize\tStock\nMug\t20\n${LONG_OPTION_NAME} too\t1\nPen\t50`);
      await page.getByRole('radio', { name: 'Max wins' }).click();
    },
  }),
  createScene('paste-refused', CLASS_WHEEL, {
    prepare: (page) => openPasteList(page, 'Ana\n'.repeat(2000)),
  }),
];
