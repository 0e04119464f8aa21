import { createLockFields, createWheel } from '../test/factories';
import { readStoredWheels } from '../test/storedData';
import { enterPin, restartApp } from './lockActions';
import { openWheel, pressButton, readStorage, spinWheel } from './support/actions';
import { DEVICES } from './support/preview';
import { registerPreview } from './support/registerPreview';

const { openApp } = registerPreview();

async function openKeypad(options = {}) {
  const page = await openApp({ wheels: [createWheel(createLockFields())], ...options });
  await openWheel(page);
  await pressButton(page, 'Unlock');
  return page;
}

async function readIsLocked(page) {
  return readStoredWheels(await readStorage(page))[0].locked;
}

describe('the lock', () => {
  it('opens with the chosen PIN after a restart', async () => {
    const page = await openApp({ wheels: [createWheel()] });
    await openWheel(page);
    await pressButton(page, 'Lock');
    await enterPin(page, '24682468');
    await page.getByText('Wheel locked').waitFor();
    await restartApp(page);
    await openWheel(page);

    await pressButton(page, 'Unlock');
    await enterPin(page, '2468');

    await page.getByText('Wheel unlocked').waitFor();
    expect(await readIsLocked(page)).toBe(false);
  });

  it('allows a spin', async () => {
    const page = await openApp({ wheels: [createWheel(createLockFields())] });
    await openWheel(page);

    expect(['Ana', 'Ben', 'Chloé']).toContain(await spinWheel(page));
  });

  it('keeps the delay of five wrong PINs across a restart', async () => {
    const page = await openKeypad();
    await enterPin(page, '0000'.repeat(5));
    await page.getByText('Too many wrong PINs').waitFor();

    await restartApp(page);
    await openWheel(page);
    await pressButton(page, 'Unlock');

    expect(await page.getByRole('button', { name: '1', exact: true }).isDisabled()).toBe(true);
  });

  it('is released at the first launch an hour after Forgot PIN', async () => {
    const page = await openKeypad();
    await pressButton(page, 'Forgot PIN');
    await pressButton(page, 'Start countdown');
    await page.getByText('This wheel unlocks in one hour').waitFor();

    await page.clock.setSystemTime(Date.now() + 3_600_000);
    await restartApp(page);

    await page.getByRole('button', { name: /^Test wheel, 3 options, not spun yet$/ }).waitFor();
    expect(await readIsLocked(page)).toBe(false);
  });

  it.each(['small', 'landscape'])('fits its keypad on a %s screen', async (device) => {
    const page = await openKeypad({ device });

    for (const name of ['0', 'Forgot PIN']) {
      const button = page.getByRole('button', { name, exact: true });
      await button.click({ trial: true });
      const { y, height } = await button.boundingBox();
      expect(y + height).toBeLessThanOrEqual(DEVICES[device].height);
    }
    const scrollOffsets = await page
      .getByRole('dialog')
      .locator('div')
      .evaluateAll((elements) => elements.map(({ scrollTop }) => scrollTop));
    expect(Math.max(...scrollOffsets)).toBe(0);
  });
});
