import type { Page } from 'playwright-core';

import { createSampleNames, SAMPLE_PRIZES } from '../../dev/sampleWheels';
import { createWheel } from '../../test/factories';
import {
  forceSelection,
  openWheel,
  pressButton,
  runDevCommand,
  spinWheel,
} from '../support/actions';
import type { Scene } from './scene';

const ALL_THEMES = [0, 1, 2, 3, 4, 5, 6];
const WHEEL_NAME = 'Summer fair';
export const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein-Hausenber';

const OPTION_SETS = {
  2: [
    { name: 'Yes', icon: 'check-bold' },
    { name: 'No', icon: 'close-thick' },
  ],
  8: SAMPLE_PRIZES,
  30: createSampleNames(30),
  100: createSampleNames(100),
};

/** A scene that starts on the Spin screen of a prize wheel with these `fields`. */
export function createSpinScene(
  name: string,
  fields: object,
  prepare?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    createOptions: (theme) => ({
      wheels: [createWheel({ name: WHEEL_NAME, theme, options: SAMPLE_PRIZES, ...fields })],
    }),
    async prepare(page) {
      await openWheel(page, WHEEL_NAME);
      await prepare?.(page);
    },
  };
}

export async function spinToFirstOption(page: Page): Promise<void> {
  await forceSelection(page, 0);
  await spinWheel(page);
}

export const LONG_NAME_FIELDS = {
  name: `${WHEEL_NAME} of the Northern Districts Volunteer Association`,
  options: [LONGEST_NAME, 'Pen', 'محمد عبد الرحمن', '一等奖 智能手表', '🎉 Party pack 🎁', 'Zoë'],
};

export const EMPTY_POOL_FIELDS = {
  removeWinners: true,
  options: createSampleNames(6).map((option) => ({ ...option, winCount: 1, removed: true })),
};

const USED_POOL_FIELDS = {
  oddsMode: 'weighted',
  lastDrawId: 'draw-1',
  lastWin: { optionId: 'option-5', pageNumber: 0 },
  options: SAMPLE_PRIZES.map((prize, index) => ({
    ...prize,
    winCount: index % 2,
    enabled: index !== 2,
  })),
};

const themeScenes = Object.entries(OPTION_SETS).flatMap(([count, options]) =>
  [
    createSpinScene(`theme-${count}-rest`, { options }),
    createSpinScene(`theme-${count}-winner`, { options }, spinToFirstOption),
  ].map((scene): Scene => ({ ...scene, devices: ['phone'], themes: ALL_THEMES })),
);

const styleScenes = ['deluxe3d', 'retro', 'pegboard'].map((style): Scene => ({
  ...createSpinScene(`style-${style}`, { style }),
  devices: ['phone'],
  themes: ALL_THEMES,
}));

export const scenes: Scene[] = [
  ...themeScenes,
  ...styleScenes,
  createSpinScene('spin-rest', { style: 'pegboard' }),
  createSpinScene(
    'spin-turning',
    { durationSec: 20, speed: 1, options: OPTION_SETS[100] },
    (page) => pressButton(page, 'Spin'),
  ),
  createSpinScene('spin-winner', { style: 'pegboard' }, spinToFirstOption),
  createSpinScene('spin-long-names', LONG_NAME_FIELDS, spinToFirstOption),
  createSpinScene('spin-empty-pool', EMPTY_POOL_FIELDS),
  createSpinScene('spin-one-left', {
    options: ['Amara', { enabled: false }, { winCount: 1, removed: true }],
  }),
  createSpinScene('spin-pool-sheet', USED_POOL_FIELDS, (page) =>
    page.getByTestId('pool-counter').click(),
  ),
  createSpinScene('spin-reset-dialog', USED_POOL_FIELDS, (page) => pressButton(page, 'Reset pool')),
  createSpinScene('spin-save-failed', USED_POOL_FIELDS, async (page) => {
    await runDevCommand(page, 'Fail storage writes');
    await pressButton(page, 'Spin');
  }),
];
