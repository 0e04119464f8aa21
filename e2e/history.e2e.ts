import { readFile } from 'node:fs/promises';

import { createDraw, createDraws, createWheel } from '../test/factories';
import { readStoredDraws } from '../test/storedData';
import { forceSelection, openWheel, pressButton, readStorage, spinWheel } from './support/actions';
import { registerPreview } from './support/registerPreview';

const { openApp } = registerPreview();

async function openHistory(options) {
  const page = await openApp(options);
  await page.getByRole('tab', { name: 'History' }).click();
  return page;
}

async function listWinners(page) {
  const rows = page.getByRole('article');
  await rows.first().waitFor();
  return rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.split(',')[0]));
}

describe('History', () => {
  it('Acceptance check 12: lists 3 spins newest first, and Clear empties it after confirmation', async () => {
    const page = await openHistory({ wheels: [createWheel({ options: ['Ana', 'Ben', 'Chloé'] })] });
    await page.getByText('No spins yet').waitFor();
    await pressButton(page, 'Spin a wheel');
    await openWheel(page);
    for (const optionIndex of [1, 2, 0]) {
      await forceSelection(page, optionIndex);
      await spinWheel(page);
      await pressButton(page, 'Confirm');
    }
    await pressButton(page, 'Back');

    await page.getByRole('tab', { name: 'History' }).click();
    expect(await listWinners(page)).toEqual(['Ana', 'Chloé', 'Ben']);

    await pressButton(page, 'Clear history');
    expect(readStoredDraws(await readStorage(page))).toHaveLength(3);

    await pressButton(page, 'Clear 3 draws');
    await page.getByText('No spins yet').waitFor();
    expect(readStoredDraws(await readStorage(page))).toEqual([]);
  });

  it('scrolls across a page boundary to the oldest draw', async () => {
    const page = await openHistory({ draws: createDraws(540), device: 'tablet' });
    const oldestRow = page.getByRole('article', { name: /^Name 0,/ });

    while ((await oldestRow.count()) === 0) {
      await page.getByTestId('draw-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
      await page.waitForTimeout(100);
    }

    expect((await listWinners(page)).slice(-2)).toEqual(['Name 1', 'Name 0']);
  });

  it("groups and formats in the device's locale and time zone", async () => {
    const page = await openHistory({
      draws: [createDraw({ at: '2020-03-01T23:30:00.000Z' })],
      context: { locale: 'de-DE', timezoneId: 'Europe/Berlin' },
    });

    const text = await page.getByTestId('draw-list').textContent();

    expect(text).toMatch(/^Montag, 2\. März 2020.*AnaTest wheel0?0:30$/u);
  });

  it("copies CSV with the device's UTC offset at the time of each draw", async () => {
    const page = await openHistory({
      draws: [
        createDraw({ id: 'summer', at: '2026-07-01T12:00:00.000Z', optionName: '=1+1' }),
        createDraw({ id: 'winter', at: '2027-01-04T12:00:00.000Z', optionName: 'Smith, Jo' }),
      ],
      context: { timezoneId: 'America/St_Johns' },
    });

    await pressButton(page, 'Export');
    await pressButton(page, 'Copy as CSV');

    await page.getByText('Copied 2 draws as CSV').waitFor();
    const text = await page.evaluate('navigator.clipboard.readText()');
    expect(text.split(/\r?\n/)).toEqual([
      'time,winner,wheel,mode,probability,returned',
      '2027-01-04T08:30:00-03:30,"Smith, Jo",Test wheel,fair,0.5,',
      `2026-07-01T09:30:00-02:30,"'=1+1",Test wheel,fair,0.5,`,
      '',
    ]);
  });

  it('shares a UTF-8 file with a byte order mark', async () => {
    const page = await openHistory({ draws: [createDraw({ optionName: '李明 ليلى 🎉' })] });
    await pressButton(page, 'Export');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share as a file'),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toBe(
      '\uFEFFtime,winner,wheel,mode,probability,returned\r\n' +
        '2027-01-04T09:00:00Z,李明 ليلى 🎉,Test wheel,fair,0.5,\r\n',
    );
  });
});
