import { readFile } from 'node:fs/promises';

import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { SAMPLE_PRIZES } from '../dev/sampleWheels';
import { createDraws, createLockFields, createWheel } from '../test/factories';
import fixtures from '../test/fixtures/shareVersion1.json';
import { createChineseWheel, createLargestWheel } from '../test/sharedWheels';
import { readStoredDraws, readStoredWheels } from '../test/storedData';
import { pressButton, readStorage } from './support/actions';
import { registerPreview } from './support/registerPreview';
import {
  getUrlPath,
  installCamera,
  openShare,
  pickImages,
  showToCamera,
  submitCode,
} from './support/sharing';

const { openApp } = registerPreview();

const prizeWheel = createWheel({
  name: 'Expo prizes',
  theme: 2,
  style: 'retro',
  oddsMode: 'weighted',
  options: SAMPLE_PRIZES.map((prize) => ({ ...prize, winCount: 1 })),
  ...createLockFields(),
});
const chineseWheel = createChineseWheel();

/** What an import of `wheel` must store. */
function getExpectedWheel(wheel, name = wheel.name) {
  const { theme, style, speed, durationSec, oddsMode, hiddenOdds, removeWinners } = wheel;
  const options = wheel.options.map(({ name, color, icon, weight, enabled, maxWins }) => ({
    ...{ name, color, icon, weight, enabled, maxWins },
    winCount: 0,
    removed: false,
  }));
  const settings = { theme, style, speed, durationSec, oddsMode, hiddenOdds, removeWinners };
  return { ...settings, name, options, locked: false, lockPinHash: null };
}

/** Opens Share, offline, on the narrowest phone. */
async function openSender(wheel) {
  const context = { deviceScaleFactor: 2 };
  const page = await openApp({ device: 'small', wheels: [wheel], draws: createDraws(3), context });
  await page.context().setOffline(true);
  await openShare(page, wheel.name);
  return page;
}

async function openRecipient(wheels = []) {
  const page = await openApp({ wheels, setUpPage: installCamera });
  await page.context().setOffline(true);
  await pressButton(page, 'Import');
  return page;
}

/** Returns a screenshot of each QR code on the Share screen. */
async function captureQrCodes(page) {
  const qrCode = page.getByRole('img', { name: /^QR code/ });
  const partCount = Number(/of (\d+)/.exec(await qrCode.getAttribute('aria-label'))?.[1] ?? 1);
  const screenshots = [];
  while (screenshots.length < partCount) {
    if (partCount > 1) await pressButton(page, 'Next part');
    screenshots.push(await qrCode.screenshot());
  }
  return screenshots;
}

async function scanQrCodes(page, screenshots) {
  await pressButton(page, 'Scan QR');
  for (const [index, screenshot] of screenshots.entries()) {
    if (index > 0)
      await page
        .getByText(`${index} of ${screenshots.length} parts read`, { exact: true })
        .waitFor();
    await showToCamera(page, screenshot);
  }
}

/** Presses Add wheel, waits for Spin, and returns the stored wheel. */
async function addWheel(page) {
  await pressButton(page, 'Add wheel');
  await page.getByTestId('spin-button').filter({ visible: true }).waitFor();
  return readStoredWheels(await readStorage(page)).find(({ imported }) => imported);
}

async function downloadQrImage(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share QR'),
  ]);
  return readFile(await download.path());
}

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

describe.each([
  ['a prize wheel', prizeWheel],
  ['100 Chinese and emoji names', chineseWheel],
])('Acceptance check 9: %s, scanned offline on another device', (_description, wheel) => {
  it('arrives identical with "(imported)" and no history when the name is taken', async () => {
    const screenshots = await captureQrCodes(await openSender(wheel));
    const recipient = await openRecipient([createWheel({ name: wheel.name })]);

    await scanQrCodes(recipient, screenshots.toReversed());

    expect(await addWheel(recipient)).toMatchObject(
      getExpectedWheel(wheel, `${wheel.name} (imported)`),
    );
    expect(readStoredDraws(await readStorage(recipient))).toEqual([]);
  });

  it('arrives identical with an Imported pill when the name is free', async () => {
    const screenshots = await captureQrCodes(await openSender(wheel));
    const recipient = await openRecipient();

    await scanQrCodes(recipient, screenshots);

    expect(await addWheel(recipient)).toMatchObject(getExpectedWheel(wheel));
    await pressButton(recipient, 'Back');
    await recipient.getByText('Imported', { exact: true }).waitFor();
  });
});

describe('Share and import', () => {
  it('shows a QR code whose link opens the preview at launch', async () => {
    const [screenshot] = await captureQrCodes(await openSender(prizeWheel));
    const { data, width, height } = PNG.sync.read(screenshot);
    const link = decodeQrCode(new Uint8ClampedArray(data), width, height).data;

    const recipient = await openApp({ urlPath: getUrlPath(link) });

    expect(link).toMatch(/^spinlight:\/\/import\/[\w-]+$/);
    expect(await addWheel(recipient)).toMatchObject(getExpectedWheel(prizeWheel));
  });

  it.each([
    ['one code', { ...prizeWheel, name: 'سحب <الجوائز> & "100%"' }],
    ['100 Chinese and emoji names', chineseWheel],
    ['the largest wheel', createLargestWheel()],
  ])('imports the shared image of %s', async (_description, wheel) => {
    const image = await downloadQrImage(await openSender(wheel));
    const recipient = await openRecipient();

    await pickImages(recipient, [image]);

    expect(await addWheel(recipient)).toMatchObject(getExpectedWheel(wheel));
  });

  it('imports a screenshot of the whole Share screen', async () => {
    const sender = await openSender(prizeWheel);
    await sender.getByRole('img', { name: 'QR code' }).waitFor();
    const recipient = await openRecipient();

    await pickImages(recipient, [await sender.screenshot()]);

    expect(await addWheel(recipient)).toMatchObject(getExpectedWheel(prizeWheel));
  });

  it('imports a copied code from inside a chat message', async () => {
    const sender = await openSender(chineseWheel);
    await pressButton(sender, 'Copy code');
    await sender.getByText('Code copied').waitFor();
    const message = `Try this:\n${(await readClipboard(sender)).replace(/.{70}/g, '$&\n')}. Enjoy`;
    const recipient = await openRecipient();
    await recipient.evaluate((text) => navigator.clipboard.writeText(text), message);

    await pressButton(recipient, 'Paste');

    expect(await addWheel(recipient)).toMatchObject(getExpectedWheel(chineseWheel));
  });

  it('imports a created link', async () => {
    // The fake share service lives in the page, so one device plays both roles.
    const page = await openApp({ wheels: [prizeWheel] });
    await openShare(page, prizeWheel.name);
    await pressButton(page, 'Create link');
    await pressButton(page, 'Copy link');
    await page.getByText('Link copied').waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, 'Import');

    await submitCode(page, await readClipboard(page));

    expect(await addWheel(page)).toMatchObject(
      getExpectedWheel(prizeWheel, 'Expo prizes (imported)'),
    );
  });

  it('offers the link again when the connection returns', async () => {
    const page = await openSender(prizeWheel);
    await page.getByText('Link needs internet — use QR instead').waitFor();

    await page.context().setOffline(false);

    await page.getByRole('button', { name: 'Create link' }).waitFor();
  });

  it('starts the camera for the other parts when a part opens the app', async () => {
    const page = await openApp({
      urlPath: getUrlPath(fixtures.multiPart.qrTexts[1]),
      setUpPage: installCamera,
    });

    await page.getByRole('button', { name: 'Stop camera' }).waitFor();
    await page.getByText(/^1 of \d parts read$/).waitFor();
  });

  it('keeps the typed text when the device rotates', async () => {
    const page = await openRecipient();
    const field = page.getByRole('textbox', { name: 'Code or link' });
    await field.fill('K7QM');

    await page.setViewportSize({ width: 844, height: 390 });

    expect(await field.inputValue()).toBe('K7QM');
  });
});
