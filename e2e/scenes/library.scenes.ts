import { SAMPLE_WHEELS } from '../../dev/sampleWheels';
import { createLockFields, createWheel } from '../../test/factories';
import { pressButton } from '../support/actions';
import type { Scene } from './scene';

const LONGEST_NAME = 'Annual regional sales conference grand prize draw, day three';
const MINUTE_MS = 60_000;

function getTimestamp(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * MINUTE_MS).toISOString();
}

function createSampleWheels(): object[] {
  const overrides = [
    { ...createLockFields(), lastSpunAt: getTimestamp(-2) },
    { lastSpunAt: getTimestamp(-45) },
    {
      lastSpunAt: getTimestamp(-1440),
      options: SAMPLE_WHEELS[2].options.map((option, index) => ({ ...option, removed: index < 5 })),
    },
    { imported: true, updatedAt: getTimestamp(-2000) },
    { lastSpunAt: getTimestamp(-4400) },
  ];
  return SAMPLE_WHEELS.map((content, index) =>
    createWheel({ ...content, id: `wheel-${index}`, ...overrides[index] } as never),
  );
}

function createLongList(): object[] {
  const longestWheel = createWheel({
    ...createLockFields(),
    id: 'longest',
    name: LONGEST_NAME,
    theme: 3,
    lockExpiresAt: getTimestamp(42),
    lastSpunAt: getTimestamp(0),
    options: ['Ana', 'Ben', { removed: true }],
  } as never);
  return [longestWheel, ...createSampleWheels()];
}

export const scenes: Scene[] = [
  { name: 'library-empty' },
  { name: 'library-empty-themes', devices: ['phone'], themes: [1, 2, 3, 4, 6] },
  {
    name: 'library-empty-unreadable',
    devices: ['small', 'landscape'],
    createOptions: () => ({ entries: { 'spinlight/wheel/broken': '{' } }),
  },
  { name: 'library-list', createOptions: () => ({ wheels: createSampleWheels() }) },
  {
    name: 'library-long-list',
    createOptions: () => ({ wheels: createLongList() }),
  },
  {
    name: 'library-list-unreadable',
    devices: ['small'],
    createOptions: () => ({ wheels: createLongList(), entries: { 'spinlight/wheel/broken': '{' } }),
  },
  {
    name: 'library-no-matches',
    devices: ['small', 'phone', 'tabletLandscape'],
    createOptions: () => ({ wheels: createLongList() }),
    prepare: (page) => page.getByLabel('Search wheels').fill('bingo'),
  },
  {
    name: 'library-menu',
    devices: ['small', 'phone', 'landscape', 'tabletLandscape'],
    createOptions: () => ({ wheels: createLongList() }),
    prepare: (page) => pressButton(page, `More for ${LONGEST_NAME}`),
  },
  {
    name: 'library-delete',
    devices: ['small', 'phone', 'tabletLandscape'],
    createOptions: () => ({ wheels: createLongList() }),
    async prepare(page) {
      await pressButton(page, `More for ${LONGEST_NAME}`);
      await pressButton(page, 'Delete');
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'library-templates', prepare: (page) => pressButton(page, 'New wheel') },
];
