import { createNames, createWheel } from '../test/factories';
import { readStoredDraws } from '../test/storedData';
import { forceSelection, openWheel, pressButton, readStorage, spinWheel } from './support/actions';
import { FAST_ANIMATION } from './support/fastAnimation';
import { registerPreview } from './support/registerPreview';
import { findPointerIndex, readLabelAtPointer, readRotationTurns } from './support/wheelGeometry';

const { openApp } = registerPreview();

const FAKE_CLOCK = {
  context: { reducedMotion: 'reduce' },
  setUpPage: (page) => page.clock.install(),
};

async function openSpinScreen(overrides = {}, options = {}) {
  const page = await openApp({ wheels: [createWheel(overrides)], ...options });
  await openWheel(page);
  return page;
}

/** Spins from the button or the winner card, and returns the name on the card and in the Draw. */
async function runSpin(page) {
  await page
    .locator('[data-testid="spin-button"], [aria-label="Spin again"]')
    .dispatchEvent('click');
  const nameHandle = await page.waitForFunction(
    () => document.querySelector('[data-testid="winner-name"]')?.textContent,
  );
  const cardName = await nameHandle.jsonValue();
  return { cardName, drawName: (await readDraws(page)).at(-1).optionName };
}

async function readDraws(page) {
  return readStoredDraws(await readStorage(page));
}

/** Replaces the browser's random source with a linear congruential generator. */
function seedRandomSource(page, seed) {
  return page.evaluate((initialState) => {
    let state = initialState;
    crypto.getRandomValues = (array) => {
      state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
      new DataView(array.buffer).setUint32(0, state);
      return array;
    };
  }, seed);
}

async function findHub(page) {
  const { x, y, width, height } = await page.getByTestId('wheel-gesture-area').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

describe('Spin', () => {
  it.each([
    ['classic', 'fair', Array(100).fill(1)],
    ['deluxe3d', 'weighted', [1, 1, 2]],
    ['retro', 'weighted', [0.5, 12, 3.3, 40, 1, 1, 7.2]],
    ['pegboard', 'fair', Array(19).fill(1)],
  ])(
    'Acceptance check 5: 50 seeded spins of a %s wheel with %s odds stop inside the recorded winner',
    async (style, oddsMode, weights) => {
      const page = await openSpinScreen(
        {
          style,
          oddsMode,
          options: weights.map((weight) => ({ weight })),
        },
        FAST_ANIMATION,
      );
      await seedRandomSource(page, weights.length);
      const pointerNames = [];

      for (let spinIndex = 0; spinIndex < 50; spinIndex++) {
        await runSpin(page);
        pointerNames.push(`Option ${(await findPointerIndex(page, weights)) + 1}`);
      }

      expect((await readDraws(page)).map(({ optionName }) => optionName)).toEqual(pointerNames);
    },
    300_000,
  );

  it.each([7, 19, 97, 100])(
    'has the pointer, card and Draw agree for each of %i options',
    async (optionCount) => {
      const names = Array.from({ length: optionCount }, (_, index) => `${index + 1}`);
      const page = await openSpinScreen({ options: names }, FAST_ANIMATION);
      const results = [];

      for (const index of names.keys()) {
        await forceSelection(page, index);
        results.push({
          ...(await runSpin(page)),
          pointerName: await readLabelAtPointer(page),
        });
      }

      expect(results).toEqual(
        names.map((name) => ({ cardName: name, drawName: name, pointerName: name })),
      );
    },
    300_000,
  );

  it('Acceptance check 6: Remove winners picks everyone once, then Reset pool enables Spin again', async () => {
    const page = await openSpinScreen({ removeWinners: true });
    const winners = [];

    for (let spinIndex = 0; spinIndex < 3; spinIndex++) {
      winners.push(await spinWheel(page));
      await pressButton(page, 'Confirm');
    }
    expect(winners.sort()).toEqual(['Ana', 'Ben', 'Chloé']);
    expect(await page.getByTestId('spin-button').isDisabled()).toBe(true);

    await pressButton(page, 'Everyone has been picked — Reset pool');
    await pressButton(page, 'Reset');
    await page.getByText('3 of 3 left').waitFor();
    expect(await page.getByTestId('spin-button').isEnabled()).toBe(true);
  });

  it('Acceptance check 7: a capped option is greyed out and not picked until the pool is reset', async () => {
    const page = await openSpinScreen({
      hiddenOdds: true,
      options: [{ name: 'Ana', maxWins: 1, color: '#FF0000' }, 'Ben'],
    });
    const redWedge = page.getByTestId('wheel-face').locator('[fill="#FF0000" i]');
    const spinToFirstEligible = async () => {
      await forceSelection(page, 0);
      const name = await spinWheel(page);
      await pressButton(page, 'Confirm');
      return name;
    };
    await redWedge.first().waitFor();

    expect(await spinToFirstEligible()).toBe('Ana');
    await redWedge.waitFor({ state: 'detached' });
    expect(await spinToFirstEligible()).toBe('Ben');

    await pressButton(page, 'Reset pool');
    await pressButton(page, 'Reset');
    expect(await spinToFirstEligible()).toBe('Ana');
  });

  it('Acceptance check 11: stalled frames reveal the winner within 2 s, with one Draw', async () => {
    const page = await openSpinScreen({ durationSec: 20 }, FAKE_CLOCK);
    await pressButton(page, 'Spin');
    await page.clock.runFor(1000);

    await page.evaluate('window.requestAnimationFrame = () => 0');
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 200);
    await page.clock.runFor(1700);

    const cardName = await page.getByTestId('winner-name').textContent();
    await page.clock.runFor(25_000);
    expect(await readDraws(page)).toMatchObject([{ optionName: cardName }]);
  });

  it('finds the pool as it was after a restart', async () => {
    const page = await openSpinScreen({ removeWinners: true });
    await spinWheel(page);

    await page.goto(new URL('/', page.url()).href);
    await openWheel(page);

    expect(await page.getByTestId('pool-counter').innerText()).toBe('2 of 3 left');
  });

  it('keeps a removed winner under the pointer until the card closes', async () => {
    const page = await openSpinScreen({ removeWinners: true });

    const cardName = await spinWheel(page);
    await page.waitForTimeout(800);

    expect(await readLabelAtPointer(page)).toBe(cardName);
  });

  it('keeps the spin and its winner through a rotation to landscape', async () => {
    const page = await openSpinScreen({ options: createNames(7) });
    await pressButton(page, 'Spin');

    await page.setViewportSize({ width: 844, height: 390 });

    const cardName = await page.getByTestId('winner-name').innerText();
    expect(await readLabelAtPointer(page, { x: 1, y: 0 })).toBe(cardName);
  });

  it('points at the winner in a right-to-left page', async () => {
    const page = await openSpinScreen(
      { options: createNames(7) },
      { context: { locale: 'ar-EG' } },
    );
    await page.evaluate(() => (document.documentElement.dir = 'rtl'));
    await forceSelection(page, 2);

    await spinWheel(page);

    expect([await readLabelAtPointer(page), (await findHub(page)).x]).toEqual(['Name 3', 195]);
  });

  it('shows the name under the pointer in the readout during a drag', async () => {
    const page = await openSpinScreen({ options: ['Ana', 'Ben', 'Chloé', 'Diego'] });
    const hub = await findHub(page);

    await page.mouse.move(hub.x, hub.y - 150);
    await page.mouse.down();
    await page.mouse.move(hub.x - 150, hub.y, { steps: 12 });
    await page.waitForTimeout(200);

    const strip = page.getByTestId('readout-strip');
    const windowBox = await strip.locator('..').boundingBox();
    const rowBox = await strip.getByText('Ben').locator('..').boundingBox();
    expect([await readLabelAtPointer(page), rowBox.y]).toEqual([
      'Ben',
      expect.closeTo(windowBox.y, 0),
    ]);
  });

  it('spins onto the winner from a flick', async () => {
    const page = await openSpinScreen({ options: createNames(7) });
    const hub = await findHub(page);
    const session = await page.context().newCDPSession(page);
    const startTime = Date.now() / 1000;

    // Explicit timestamps give the release a velocity that does not depend on the machine's load.
    for (const [step, type] of [
      'mousePressed',
      ...Array(8).fill('mouseMoved'),
      'mouseReleased',
    ].entries()) {
      const position = { x: hub.x + 80 - 20 * Math.min(step, 8), y: hub.y - 140 };
      await session.send('Input.dispatchMouseEvent', {
        type,
        ...position,
        button: 'left',
        buttons: 1,
        timestamp: startTime + step * 0.01,
      });
    }

    const cardName = await page.getByTestId('winner-name').innerText();
    expect(await readLabelAtPointer(page)).toBe(cardName);
  });

  it('turns for its full duration under Reduce Motion', async () => {
    const page = await openSpinScreen({ durationSec: 20 }, FAKE_CLOCK);
    await pressButton(page, 'Spin');
    await page.clock.runFor(1500);
    const earlierTurns = await readRotationTurns(page);

    await page.clock.runFor(100);

    expect(await readRotationTurns(page)).not.toBe(earlierTurns);
  });
});
