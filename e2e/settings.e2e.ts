import { createDraws, createLockFields, createWheel } from '../test/factories';
import { pressButton, readStorage } from './support/actions';
import { registerPreview } from './support/registerPreview';

const { openApp } = registerPreview();

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

describe('Settings', () => {
  it('keeps the theme and the sound setting after a restart', async () => {
    const page = await openApp();
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: 'Lagoon' }).click();
    await page.getByRole('switch', { name: 'Sound' }).click();
    await page.getByRole('switch', { name: 'Sound', checked: false }).waitFor();

    await page.reload();
    await openTab(page, 'Settings');

    expect(await page.getByRole('radio', { name: 'Lagoon' }).isChecked()).toBe(true);
    expect(await page.getByRole('switch', { name: 'Sound' }).isChecked()).toBe(false);
  });

  it('clears every key and every tab once the locked wheel is unlocked', async () => {
    const page = await openApp({
      wheels: [createWheel(createLockFields('1234'))],
      draws: createDraws(3),
      settings: { defaultTheme: 3 },
    });
    await openTab(page, 'History');
    await openTab(page, 'Settings');

    await pressButton(page, 'Clear all data');
    await pressButton(page, 'Test wheel, Unlock');
    for (const digit of '1234') await pressButton(page, digit);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Delete everything');

    await page.getByText('All data cleared').waitFor();
    expect(await readStorage(page)).toEqual([]);
    await openTab(page, 'History');
    await page.getByText('No spins yet').waitFor();
    await openTab(page, 'Wheels');
    await page.getByText('No wheels yet').waitFor();
  });
});
