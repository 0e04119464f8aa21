import { toBuffer as renderQrCode } from 'qrcode';

import { SAMPLE_PRIZES } from '../../dev/sampleWheels';
import { createLockFields, createWheel } from '../../test/factories';
import { createChineseWheel, createLargestWheel, getQrTexts } from '../../test/sharedWheels';
import { pressButton, runDevCommand } from '../support/actions';
import {
  getUrlPath,
  installCamera,
  openShare,
  pickImages,
  showToCamera,
  submitCode,
} from '../support/sharing';
import type { Scene } from './scene';

const LONGEST_NAME = 'Annual international customer appreciation gala prize draw 7';

function createPrizeWheel(theme, overrides = {}) {
  const fields = { name: 'Expo prizes', style: 'pegboard', oddsMode: 'weighted', durationSec: 5 };
  return createWheel({ ...fields, theme, options: SAMPLE_PRIZES, ...overrides });
}

function createShareScene(
  name,
  { overrides = {}, prepare = async (_page) => {}, ...scene } = {},
): Scene {
  return {
    name,
    createOptions: (theme) => ({ wheels: [createPrizeWheel(theme, overrides)] }),
    async prepare(page) {
      await openShare(page, overrides.name ?? 'Expo prizes');
      await prepare(page);
    },
    ...scene,
  };
}

const largeWheel = createChineseWheel({ optionCount: 30 });

export const scenes: Scene[] = [
  createShareScene('share'),
  createShareScene('share-link', {
    async prepare(page) {
      await pressButton(page, 'Create link');
      await page.getByRole('button', { name: 'Share link' }).scrollIntoViewIfNeeded();
    },
  }),
  createShareScene('share-parts', {
    overrides: { name: LONGEST_NAME, options: largeWheel.options, hiddenOdds: true },
    prepare: (page) => pressButton(page, 'Next part'),
  }),
  createShareScene('share-most-parts', {
    devices: ['small'],
    overrides: { options: createLargestWheel().options },
    prepare: (page) => pressButton(page, 'Previous part'),
  }),
  createShareScene('share-offline', {
    devices: ['phone', 'landscape'],
    prepare: (page) => page.context().setOffline(true),
  }),
  createShareScene('share-link-failed', {
    devices: ['phone', 'small'],
    async prepare(page) {
      await runDevCommand(page, 'Timeout');
      await pressButton(page, 'Create link');
    },
  }),
  createShareScene('share-locked', {
    devices: ['phone', 'landscape'],
    overrides: { hiddenOdds: true, ...createLockFields() },
    prepare: (page) =>
      page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click(),
  }),
  { name: 'import', prepare: (page) => pressButton(page, 'Import') },
  {
    name: 'import-scanning',
    devices: ['phone', 'small', 'landscape'],
    createOptions: () => ({
      urlPath: getUrlPath(getQrTexts(largeWheel)[0]),
      setUpPage: installCamera,
    }),
    async prepare(page) {
      await showToCamera(page, await renderQrCode(getQrTexts(largeWheel)[2], { scale: 5 }));
      await page.getByText(/^2 of \d+ parts read/).waitFor();
    },
  },
  {
    name: 'import-partial-image',
    devices: ['phone', 'small', 'landscape'],
    async prepare(page) {
      const qrTexts = getQrTexts(createChineseWheel()).slice(0, 10);
      await pressButton(page, 'Import');
      await pickImages(page, await Promise.all(qrTexts.map((text) => renderQrCode(text))));
      await page.getByRole('button', { name: 'Crop image' }).waitFor();
    },
  },
  {
    name: 'import-camera-denied',
    devices: ['phone', 'small'],
    async prepare(page) {
      await pressButton(page, 'Import');
      await pressButton(page, 'Scan QR');
      await page.getByText('No camera access').waitFor();
    },
  },
  {
    name: 'import-invalid',
    devices: ['phone', 'small', 'landscape'],
    async prepare(page) {
      await pressButton(page, 'Import');
      await submitCode(page, 'K7QM 2XRD');
    },
  },
  {
    name: 'import-preview',
    createOptions: (theme) => ({ urlPath: getUrlPath(getQrTexts(createPrizeWheel(theme))[0]) }),
  },
  {
    name: 'import-preview-longest',
    devices: ['phone', 'small', 'landscape'],
    createOptions(theme) {
      const options = [
        { name: 'Weekend for two at the lakeside spa lodge'.slice(0, 40), maxWins: 999 },
        { name: 'رحلة إلى الإسكندرية', icon: 'future-icon' },
        { name: '一等奖 🎉', enabled: false },
      ];
      const rules = { style: 'deluxe3d', hiddenOdds: true, removeWinners: true };
      const wheel = createPrizeWheel(theme, { name: LONGEST_NAME, options, ...rules });
      return { wheels: [wheel], urlPath: getUrlPath(getQrTexts(wheel)[0]) };
    },
  },
];
