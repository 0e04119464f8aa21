import type { Page } from 'playwright-core';

import { createDraw, createLockFields, createWheel } from '../../test/factories';
import { openWheel, pressButton } from '../support/actions';
import type { AppOptions } from '../support/preview';
import type { Scene } from './scene';

const NOW = '2027-01-11T19:00:00.000Z';
const LONG_WHEEL_NAME = 'The Annual Winter Gala Grand Prize Draw for Members & Guests';
const LONG_OPTION_NAME = 'A weekend for two at the Grand Spa Hotel';
const PRIZES = [
  { name: 'Headphones', icon: 'headphones' },
  { name: 'Coffee', icon: 'coffee' },
  { name: 'T-shirt', icon: 'tshirt-crew' },
  { name: 'Gift card', icon: 'gift' },
];
const SECONDARY_DEVICES: Scene['devices'] = ['small', 'phone', 'landscape', 'tablet'];

function createHistory(theme: number, prizeOverrides = {}): AppOptions {
  const prizes = createWheel({ name: 'Expo prizes', theme, options: PRIZES, ...prizeOverrides });
  const names = ['Amara', 'Chloé', 'ليلى', '李明', 'Diego'];
  const students = createWheel({ id: 'class', name: 'Class 4B', theme: 4, options: names });
  const gala = createWheel({
    id: 'gala',
    name: LONG_WHEEL_NAME,
    theme: 1,
    options: [LONG_OPTION_NAME, 'Pen'],
  });
  const deleted = createWheel({ id: 'lunch', name: 'Friday lunch', options: ['Tacos', 'Ramen'] });
  const wins = [
    [deleted, 0, '2026-12-18T12:05'],
    [students, 2, '2027-01-08T09:02'],
    [students, 3, '2027-01-08T09:14'],
    [deleted, 1, '2027-01-08T11:58'],
    [{ ...students, name: 'Class 3B' }, 1, '2027-01-10T10:30'],
    [gala, 0, '2027-01-10T21:45'],
    [prizes, 1, '2027-01-11T14:02'],
    [prizes, 2, '2027-01-11T14:09'],
    [prizes, 0, '2027-01-11T14:31', NOW],
    [prizes, 3, '2027-01-11T14:32'],
  ] as const;
  return {
    wheels: [{ ...prizes, lastSpunAt: NOW }, students, gala],
    draws: wins.map(([wheel, optionIndex, time, returnedAt = null], index) =>
      createDraw({
        id: `draw-${index}`,
        wheelId: wheel.id,
        wheelName: wheel.name,
        optionId: wheel.options[optionIndex].id,
        optionName: wheel.options[optionIndex].name,
        at: `${time}:00.000Z`,
        returnedAt,
      }),
    ),
    setUpPage: (page) => page.clock.setSystemTime(NOW),
  };
}

function createManyWheels(): AppOptions {
  const wheels = Array.from({ length: 40 }, (_, index) =>
    createWheel({
      id: `wheel-${index}`,
      name: `Class ${1 + (index >> 1)}`,
      theme: index % 7,
      createdAt: new Date(index * 1000).toISOString(),
    }),
  );
  const draws = wheels.map(({ id, name }) => createDraw({ id, wheelId: id, wheelName: name }));
  return { wheels, draws };
}

function openHistory(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'History' }).click();
}

async function openFilter(page: Page): Promise<void> {
  await openHistory(page);
  await pressButton(page, /^Filter/);
}

async function openExport(page: Page): Promise<void> {
  await openHistory(page);
  await pressButton(page, 'Export');
}

async function openWheelHistory(page: Page, wheelName: string): Promise<void> {
  await openWheel(page, wheelName);
  await pressButton(page, 'History');
}

function createDamagedHistory(theme: number): AppOptions {
  return { ...createHistory(theme), entries: { 'spinlight/history/1': '{' } };
}

export const scenes: Scene[] = [
  { name: 'history-empty', prepare: openHistory },
  { name: 'history-list', createOptions: createHistory, prepare: openHistory },
  {
    name: 'history-wheel',
    createOptions: (theme) => ({ ...createHistory(theme), settings: { defaultTheme: 2 } }),
    prepare: (page) => openWheelHistory(page, 'Expo prizes'),
  },
  {
    name: 'history-empty-filter',
    devices: SECONDARY_DEVICES,
    createOptions: (theme) => ({
      ...createHistory(theme),
      wheels: [createWheel({ id: 'new', name: LONG_WHEEL_NAME, theme })],
    }),
    prepare: (page) => openWheelHistory(page, LONG_WHEEL_NAME),
  },
  {
    name: 'history-filter',
    devices: ['small', 'phone'],
    createOptions: createHistory,
    prepare: openFilter,
  },
  {
    name: 'history-filter-search',
    devices: ['small', 'phone'],
    createOptions: createManyWheels,
    prepare: openFilter,
  },
  {
    name: 'history-filter-no-match',
    devices: ['phone'],
    createOptions: createManyWheels,
    async prepare(page) {
      await openFilter(page);
      await page.getByRole('textbox', { name: 'Search wheels' }).fill('Lunch');
    },
  },
  {
    name: 'history-sidebar-search',
    devices: ['landscape', 'tablet', 'tabletLandscape'],
    createOptions: createManyWheels,
    prepare: openHistory,
  },
  {
    name: 'history-clear',
    devices: SECONDARY_DEVICES,
    createOptions: createHistory,
    async prepare(page) {
      await openHistory(page);
      await pressButton(page, 'Clear history');
    },
  },
  {
    name: 'history-clear-locked',
    devices: ['phone'],
    createOptions: (theme) => createHistory(theme, createLockFields()),
    async prepare(page) {
      await openHistory(page);
      await pressButton(page, 'Clear history');
      await pressButton(page, 'Clear 10 draws');
    },
  },
  {
    name: 'history-export',
    devices: SECONDARY_DEVICES,
    createOptions: createHistory,
    prepare: openExport,
  },
  {
    name: 'history-export-progress',
    devices: SECONDARY_DEVICES,
    createOptions: createHistory,
    async prepare(page) {
      await page.evaluate('void (navigator.clipboard.writeText = () => new Promise(() => {}))');
      await openExport(page);
      await pressButton(page, 'Copy as CSV');
    },
  },
  {
    name: 'history-export-copy-failed',
    devices: SECONDARY_DEVICES,
    createOptions: createHistory,
    async prepare(page) {
      await page.evaluate(`void (navigator.clipboard.writeText = document.execCommand = () => {
        throw new Error('Clipboard is unavailable');
      })`);
      await openExport(page);
      await pressButton(page, 'Copy as CSV');
    },
  },
  {
    name: 'history-export-incomplete',
    devices: ['small', 'phone'],
    createOptions: createDamagedHistory,
    async prepare(page) {
      await openExport(page);
      await pressButton(page, 'Copy as CSV');
    },
  },
  {
    name: 'history-partly-unreadable',
    devices: SECONDARY_DEVICES,
    createOptions: createDamagedHistory,
    prepare: openHistory,
  },
  {
    name: 'history-unreadable',
    devices: SECONDARY_DEVICES,
    createOptions: () => ({ entries: { 'spinlight/history/0': '{' } }),
    prepare: openHistory,
  },
];
