import { createNames, createWheel } from '../test/factories';
import { readStoredDraws } from '../test/storedData';
import { openWheel, pressButton, readStorage, runDevCommand, spinWheel } from './support/actions';
import { registerPreview } from './support/registerPreview';
import { readLabelAtPointer, readRotationTurns } from './support/wheelGeometry';

const { openApp } = registerPreview();

const HIDDEN_ODDS = {
  oddsMode: 'weighted',
  hiddenOdds: true,
  options: [
    { name: 'Car', weight: 13.7 },
    { name: 'Pen', weight: 986.3 },
  ],
};

async function openSpinScreen(overrides = {}, device = 'phone') {
  const page = await openApp({ device, wheels: [createWheel(overrides)] });
  await openWheel(page);
  return page;
}

/** Returns the text and every accessible name of the page, hidden parts included. */
function readTextAndLabels(page) {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(
      (element) => element.ariaLabel,
    );
    return [document.getElementById('root').textContent, ...labels].join('\n');
  });
}

describe('Presenter and the external display', () => {
  it('Acceptance check 10: the display animates a spin from the phone, and a disconnect falls back to the phone', async () => {
    const page = await openSpinScreen({ options: createNames(7) });
    await runDevCommand(page, 'Connect display');
    const display = page.getByTestId('external-display');
    const restTurns = await readRotationTurns(display);

    await pressButton(page, 'Spin');
    const displayedName = await display.getByTestId('winner-name').innerText();
    expect(await readRotationTurns(display)).not.toBe(restTurns);
    expect(await readLabelAtPointer(display, { x: 1, y: 0 })).toBe(displayedName);

    await runDevCommand(page, 'Disconnect display');
    await page.getByText('External display disconnected').waitFor();
    await page.getByRole('button', { name: 'Hold to exit' }).waitFor();
    expect(readStoredDraws(await readStorage(page))).toMatchObject([{ optionName: displayedName }]);
  });

  it('shows the wheel name, not an option, on a display that connects mid-drag', async () => {
    const page = await openSpinScreen();
    await page.getByTestId('wheel-gesture-area').hover({ position: { x: 190, y: 40 } });
    await page.mouse.down();
    await page.mouse.move(320, 300, { steps: 10 });

    await runDevCommand(page, 'Connect display');

    const strip = page.getByTestId('external-display').getByTestId('readout-strip');
    expect(await strip.evaluate((element) => getComputedStyle(element).opacity)).toBe('0');
  });

  it('exits Presenter on a long press', async () => {
    const page = await openSpinScreen({}, 'landscape');
    await pressButton(page, 'Presenter');

    await page.getByRole('button', { name: 'Hold to exit' }).click({ delay: 1500 });

    expect(await page.getByRole('button', { name: 'Edit' }).isVisible()).toBe(true);
  });

  it.each([
    ['Spin', async () => {}],
    ['Presenter', (page) => pressButton(page, 'Presenter')],
    ['the remote and the external display', (page) => runDevCommand(page, 'Connect display')],
  ])('shows no percentage, weight or odds mode on %s with hidden odds', async (_view, openView) => {
    const page = await openSpinScreen(HIDDEN_ODDS);
    await openView(page);

    const textAtRest = await readTextAndLabels(page);
    await spinWheel(page);

    expect(textAtRest + (await readTextAndLabels(page))).not.toMatch(/%|13\.7|986|weight|chance/i);
  });

  it('shows no percentage in the pool sheet with hidden odds', async () => {
    const page = await openSpinScreen(HIDDEN_ODDS);

    await page.getByTestId('pool-counter').click();

    expect(await page.getByRole('dialog').innerText()).not.toContain('%');
  });

  it.each([
    'W'.repeat(40),
    '抽'.repeat(40),
    '🎁'.repeat(40),
    'محمد عبد الرحمن بن عبد العزيز آل سعود ال',
    'Q',
  ])('fits the revealed name %s above the Spin button', async (name) => {
    const page = await openSpinScreen({ options: [name, name] }, 'landscape');
    await pressButton(page, 'Presenter');
    await spinWheel(page);
    await page.waitForTimeout(800);

    const nameBox = await page.getByRole('heading', { name }).boundingBox();
    const buttonBox = await page.getByRole('button', { name: 'Spin', exact: true }).boundingBox();

    expect(nameBox.y + nameBox.height).toBeLessThanOrEqual(buttonBox.y);
  });
});
