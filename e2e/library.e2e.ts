import { createNames, createWheel } from '../test/factories';
import { readStoredWheels } from '../test/storedData';
import { restartApp } from './lockActions';
import { openWheel, pressButton, readStorage } from './support/actions';
import { registerPreview } from './support/registerPreview';

const { openApp } = registerPreview();

const TEMPLATE_NAMES = ['Yes / No', 'Dice', '1–100', 'Roll-call', 'Team roles', 'Prize wheel'];

function getCards(page) {
  return page.getByRole('button', { name: /, \d+ options, / });
}

function createWheels(count) {
  return createNames(count).map((name, index) => createWheel({ id: `wheel-${index}`, name }));
}

function readFieldValues(page) {
  return page.getByRole('textbox').evaluateAll((fields) => fields.map(({ value }) => value));
}

async function countColumns(page) {
  const offsets = await getCards(page).evaluateAll((cards) =>
    cards.map((card) => Math.round(card.getBoundingClientRect().left)),
  );
  return new Set(offsets).size;
}

describe('templates', () => {
  it('Acceptance check 1: a fresh install shows "No wheels yet" and the template chips', async () => {
    const page = await openApp();

    await page.getByRole('heading', { name: 'No wheels yet' }).waitFor();
    for (const name of TEMPLATE_NAMES) {
      expect(await page.getByRole('button', { name, exact: true }).isVisible()).toBe(true);
    }
  });

  it('Acceptance check 2: yes/no opens a two-option wheel in the Editor and is saved to the list', async () => {
    const page = await openApp();

    await pressButton(page, 'Yes / No');

    await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
    expect(await readFieldValues(page)).toEqual(expect.arrayContaining(['Yes', 'No']));
    await pressButton(page, 'Back');
    expect(await getCards(page).getAttribute('aria-label')).toBe(
      'Yes / No, 2 options, not spun yet',
    );
  });

  it('lists a wheel from the Template picker after a restart', async () => {
    const page = await openApp();
    await pressButton(page, 'New wheel');
    await pressButton(page, '1–100');
    await page.getByRole('button', { name: 'Save', exact: true }).waitFor();

    await restartApp(page);

    expect(await getCards(page).getAttribute('aria-label')).toBe(
      '1–100, 100 options, not spun yet',
    );
  });

  it('opens an unsaved wheel in the Editor for Blank wheel', async () => {
    const page = await openApp();
    await pressButton(page, 'New wheel');

    await pressButton(page, 'Blank wheel');

    await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
    expect(readStoredWheels(await readStorage(page))).toEqual([]);
  });
});

describe('the wheel list', () => {
  it("opens a card's wheel on the Spin screen", async () => {
    const page = await openApp({ wheels: createWheels(3) });

    await openWheel(page, 'Name 2');

    expect(await page.getByRole('heading', { name: 'Name 2' }).isVisible()).toBe(true);
  });

  it('opens the menu, and not the wheel, at a long press', async () => {
    const page = await openApp({ wheels: [createWheel()] });

    await getCards(page).click({ delay: 900 });

    await page.getByRole('button', { name: 'Duplicate' }).waitFor();
    expect(await page.getByTestId('spin-button').count()).toBe(0);
  });

  it('returns to the empty state after the last wheel is deleted', async () => {
    const page = await openApp({ wheels: [createWheel()] });

    await pressButton(page, 'More for Test wheel');
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete wheel');

    await page.getByRole('heading', { name: 'No wheels yet' }).waitFor();
    expect(readStoredWheels(await readStorage(page))).toEqual([]);
  });

  it.each([
    ['phone', 1],
    ['landscape', 2],
    ['tablet', 3],
    ['tabletLandscape', 4],
  ])('at the %s size has a column count of %i', async (device, expectedCount) => {
    const page = await openApp({ device, wheels: createWheels(6) });

    expect(await countColumns(page)).toBe(expectedCount);
  });

  it('keeps the search when the phone rotates', async () => {
    const page = await openApp({ wheels: createWheels(30) });
    await page.getByLabel('Search wheels').fill('name 2');

    await page.setViewportSize({ width: 844, height: 390 });

    expect(await page.getByLabel('Search wheels').inputValue()).toBe('name 2');
  });

  it('finds the last of 1,000 wheels', async () => {
    const page = await openApp({ wheels: createWheels(1000) });

    await page.getByLabel('Search wheels').fill('1000');

    expect(await getCards(page).getAttribute('aria-label')).toMatch(/^Name 1000,/);
  });
});
