import Papa from 'papaparse';

import { createNames } from '../test/factories';
import { readStoredDraws, readStoredWheels } from '../test/storedData';
import { openPasteList, selectTab } from './editorActions';
import { enterPin, restartApp } from './lockActions';
import { openWheel, pressButton, readStorage, runDevCommand, spinWheel } from './support/actions';
import { FAST_ANIMATION } from './support/fastAnimation';
import { registerPreview } from './support/registerPreview';

const { openApp } = registerPreview();

const JOURNEY_TIMEOUT_MS = 300_000;
const DAY_MS = 86_400_000;

/** Spins `spinCount` times, confirming each winner, and returns their names. */
async function drawWinners(page, spinCount) {
  const winners = [];
  while (winners.length < spinCount) {
    winners.push(await spinWheel(page));
    await pressButton(page, 'Confirm');
  }
  return winners;
}

async function replaceOptions(page, names) {
  await openPasteList(page, names.join('\r\n'));
  await pressButton(page, 'Replace list');
  await pressButton(page, 'Save');
}

function countOccurrences(names, name) {
  return names.filter((candidate) => candidate === name).length;
}

describe('an everyday user', () => {
  it.each([
    ['Yes / No', /^(Yes|No)$/],
    ['Dice', /^[1-6]$/],
    ['1–100', /^([1-9]\d?|100)$/],
    ['Roll-call', /^(Amara|Ben|Chloé|Diego|Elif|Farah|Hana|Kofi)$/],
    ['Team roles', /^(Leader|Note taker|Timekeeper|Presenter|Researcher|Reviewer)$/],
    ['Prize wheel', /^(Grand prize|Coffee|Gift card|Tote bag|Headphones|T-shirt|Sticker)$/],
  ])(
    'gets from the first launch to a result of %s in three taps',
    async (template, expectedName) => {
      const page = await openApp(FAST_ANIMATION);

      await pressButton(page, template);
      await pressButton(page, 'Save');

      expect(await spinWheel(page)).toMatch(expectedName);
    },
  );
});

describe('a teacher', () => {
  it(
    'calls a class of 30 once each, and updates the list the next day without losing picks',
    async () => {
      const names = createNames(30);
      const page = await openApp(FAST_ANIMATION);
      await pressButton(page, 'Roll-call');
      await replaceOptions(page, names);

      expect((await drawWinners(page, 30)).sort()).toEqual([...names].sort());
      await pressButton(page, 'Everyone has been picked — Reset pool');
      await pressButton(page, 'Reset');
      await page.getByTestId('pool-counter').getByText('30 of 30 left').waitFor();

      await page.addInitScript(
        `{ const getNow = Date.now; Date.now = () => getNow() + ${DAY_MS}; }`,
      );
      await restartApp(page);
      await page.getByText('30 options · spun yesterday').waitFor();
      await openWheel(page, 'Roll-call');
      const pickedNames = await drawWinners(page, 2);

      const departedName = names.find((name) => !pickedNames.includes(name));
      const updatedNames = ['Zoë', 'Yusuf', ...names.filter((name) => name !== departedName)];
      await pressButton(page, 'Edit');
      await replaceOptions(page, updatedNames);

      await page.getByTestId('pool-counter').getByText('29 of 31 left').waitFor();
      const [{ options }] = readStoredWheels(await readStorage(page));
      const removedNames = options.filter(({ removed }) => removed).map(({ name }) => name);
      expect(removedNames.sort()).toEqual(pickedNames.sort());
    },
    JOURNEY_TIMEOUT_MS,
  );
});

describe('a host', () => {
  it(
    'casts 50 spins of a locked, weighted and capped wheel, and exports what the display showed',
    async () => {
      const page = await openApp(FAST_ANIMATION);
      await pressButton(page, 'New wheel');
      await pressButton(page, 'Blank wheel');
      await page.getByLabel('Wheel name').fill('Expo');
      await openPasteList(page, 'Prize\tOdds\tStock\nBike\t500\t1\nMug\t250,5\t3\nSticker\t1\t');
      await page.getByRole('checkbox', { name: /^Line 1,/ }).click();
      await page.getByLabel('Column 2').getByRole('radio', { name: 'Weight' }).click();
      await page.getByLabel('Column 3').getByRole('radio', { name: 'Max wins' }).click();
      await pressButton(page, 'Add to wheel');
      await pressButton(page, 'Save');

      await pressButton(page, 'Lock');
      await enterPin(page, '2468');
      await enterPin(page, '2468');
      await page.getByText('Wheel locked').waitFor();
      await runDevCommand(page, 'Connect display');

      const displayedWinner = page.getByTestId('external-display').getByTestId('winner-name');
      const winners = [];
      while (winners.length < 50) {
        await pressButton(page, 'Spin');
        while (readStoredDraws(await readStorage(page)).length === winners.length) {
          await page.waitForTimeout(50);
        }
        winners.push(await displayedWinner.innerText());
      }
      // The weights make it all but certain that both capped prizes run out.
      expect(['Bike', 'Mug', 'Sticker'].map((name) => countOccurrences(winners, name))).toEqual([
        1, 3, 46,
      ]);

      await restartApp(page);
      await selectTab(page, 'History');
      await pressButton(page, 'Export');
      await pressButton(page, 'Copy as CSV');
      await page.getByText('Copied 50 draws as CSV').waitFor();
      const csv = await page.evaluate('navigator.clipboard.readText()');
      const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
      expect(rows.map(({ winner }) => winner).reverse()).toEqual(winners);
    },
    JOURNEY_TIMEOUT_MS,
  );
});
