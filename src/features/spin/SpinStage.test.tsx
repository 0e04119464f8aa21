import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createNames, createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import {
  advanceTime,
  pressControl,
  renderApp,
  renderSpinScreen,
  reportLayout,
} from '../../../test/renderApp';
import {
  dragWheel,
  mockAppState,
  pressSpin,
  readPointerIndex,
  readRotation,
  SPIN_MS,
  spinToEnd,
} from '../../../test/spinScreen';
import { readStoredDraws } from '../../../test/storedData';

async function renderWheel(overrides = {}, options = {}) {
  const { services, stores } = await renderSpinScreen(createWheel(overrides), options);
  return {
    ...services,
    stores,
    forceIndex: (index) => services.crypto.random.enqueue(index),
    readDraws: () => readStoredDraws(services.storage.values),
  };
}

function countCues(playCue, cue) {
  return playCue.mock.calls.filter(([playedCue]) => playedCue === cue).length;
}

describe('a spin', () => {
  it('rests on the winner that the card names', async () => {
    const { forceIndex } = await renderWheel();
    forceIndex(2);

    await spinToEnd();

    expect([screen.getByTestId('winner-name').props.children, readPointerIndex(3)]).toEqual([
      'Chloé',
      2,
    ]);
  });

  it('shows no winner before its duration has passed', async () => {
    await renderWheel();

    await pressSpin();
    await advanceTime(1900);

    expect(screen.queryByTestId('winner-name')).toBeNull();
  });

  it('disables the Spin button', async () => {
    await renderWheel();

    await pressSpin();

    expect(screen.getByTestId('spin-button')).toBeDisabled();
  });

  it('announces the winner to a screen reader', async () => {
    const { forceIndex } = await renderWheel();
    forceIndex(1);

    await spinToEnd();

    const announce = Platform.select({
      ios: AccessibilityInfo.announceForAccessibilityWithOptions,
      android: AccessibilityInfo.announceForAccessibility,
    });
    expect(announce.mock.lastCall[0]).toBe('Winner: Ben');
  });

  it('makes full turns for its whole duration 20 times in a row, on the same winner', async () => {
    const { forceIndex } = await renderWheel();
    const spins = [];

    for (let spinIndex = 0; spinIndex < 20; spinIndex++) {
      forceIndex(0);
      await pressSpin();
      await advanceTime(20);
      const startRotation = readRotation();
      await advanceTime(1880);
      const wasStillSpinning = screen.queryByTestId('winner-name') === null;
      await advanceTime(200);
      spins.push({ wasStillSpinning, hasFullTurns: readRotation() - startRotation > 6 * 360 - 1 });
      await pressControl('Confirm');
    }

    expect(spins).toEqual(Array(20).fill({ wasStillSpinning: true, hasFullTurns: true }));
  });

  it('runs with one option left', async () => {
    await renderWheel({ options: [{ removed: true }, 'Ben'] });

    await spinToEnd();

    expect(screen.getByTestId('winner-name')).toHaveTextContent('Ben');
  });

  it('does not start when its draw cannot be stored', async () => {
    const { storage } = await renderWheel();
    const restRotation = readRotation();
    failWrites(storage);

    await spinToEnd();

    expect(readRotation()).toBe(restRotation);
  });

  it('starts from Retry after a failed write', async () => {
    const { storage, readDraws } = await renderWheel();
    const endFault = failWrites(storage);
    await pressSpin();
    endFault();

    await pressControl('Retry');
    await advanceTime(SPIN_MS);

    expect(readDraws()).toHaveLength(1);
  });

  it('withdraws Retry when the host opens another screen', async () => {
    const { storage } = await renderWheel();
    failWrites(storage);
    await pressSpin();

    await pressControl('Edit');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('withdraws Retry when the next spin starts', async () => {
    const { storage } = await renderWheel();
    const endFault = failWrites(storage);
    await pressSpin();
    endFault();

    await spinToEnd();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('is committed when the host leaves the screen', async () => {
    const { readDraws } = await renderWheel();
    await pressSpin();

    await pressControl('Back');

    expect(readDraws()).toHaveLength(1);
  });

  it('has one draw under the pointer after 30 s in the background', async () => {
    const setAppState = mockAppState();
    const { forceIndex, readDraws } = await renderWheel({ durationSec: 5 });
    forceIndex(1);
    await pressSpin();
    await advanceTime(1000);

    await setAppState('background');
    jest.setSystemTime(Date.now() + 30_000);
    await setAppState('active');
    await advanceTime(50);

    expect([readDraws().map(({ optionName }) => optionName), readPointerIndex(3)]).toEqual([
      ['Ben'],
      1,
    ]);
  });

  it('is revealed under the pointer at the launch after a force quit', async () => {
    const { forceIndex, storage } = await renderWheel();
    forceIndex(2);
    await pressSpin();
    const entries = Object.fromEntries(storage.values);
    screen.unmount();

    await renderApp({ entries });
    reportLayout();
    await advanceTime(400);

    expect([screen.getByTestId('winner-name').props.children, readPointerIndex(3)]).toEqual([
      'Chloé',
      2,
    ]);
  });
});

describe('the gesture', () => {
  it('only rotates the wheel for a slow drag', async () => {
    const { readDraws } = await renderWheel();

    await dragWheel({ distance: 100, velocityX: 50 });
    await advanceTime(SPIN_MS);

    // The wheel opens at 300°, and the drag sweeps 45°.
    expect([readRotation(), readDraws()]).toEqual([345, []]);
  });

  it('reads out the name under the pointer when a finger stops right after a tick', async () => {
    await renderWheel({ options: createNames(8) });
    const { handlers } = getByGestureTestId('wheel-gesture');
    const center = screen.getByTestId('wheel-gesture-area').props.style.width / 2;
    handlers.onStart({ x: center, y: center - 100 });

    // Each move sweeps 45°, which is one segment.
    for (const y of [center - 100, center]) {
      handlers.onUpdate({ x: center + 100, y });
      await advanceTime(20);
    }
    await advanceTime(200);

    const strip = screen.getByTestId('readout-strip', { includeHiddenElements: true });
    const rowHeight = 44;
    expect(-getAnimatedStyle(strip).transform[0].translateY / rowHeight).toBe(6);
  });

  it('spins counterclockwise onto the winner after a drag to a negative angle', async () => {
    const { forceIndex } = await renderWheel({ options: createNames(7) });
    for (let dragIndex = 0; dragIndex < 7; dragIndex++) await dragWheel({ distance: -100 });
    forceIndex(4);

    await dragWheel({ distance: -100, velocityX: -2000 });
    await advanceTime(SPIN_MS);

    expect([readRotation() < -5 * 360, readPointerIndex(7)]).toEqual([true, 4]);
  });

  it('starts nothing during a spin', async () => {
    const { readDraws } = await renderWheel();
    await pressSpin();
    await advanceTime(500);

    await dragWheel({ distance: 100, velocityX: 3000 });
    await advanceTime(2 * SPIN_MS);

    expect(readDraws()).toHaveLength(1);
  });
});

describe('the winner card', () => {
  it.each([
    ['removed', { removeWinners: true }],
    ['capped', { options: ['Ana', { name: 'Ben', maxWins: 1 }, 'Chloé'] }],
  ])('keeps the planned segments for a %s winner', async (_description, overrides) => {
    const { forceIndex } = await renderWheel(overrides);
    const readSegments = () =>
      screen.UNSAFE_root.find(({ props }) => props.rotation && props.wheelStyle).props.segments;
    const segmentsBefore = readSegments();
    forceIndex(1);

    await spinToEnd();

    expect(readSegments()).toBe(segmentsBefore);
  });

  it('keeps the draw on Spin again', async () => {
    const { readDraws } = await renderWheel();
    await spinToEnd();

    await pressControl('Spin again');
    await advanceTime(SPIN_MS);

    expect(readDraws()).toHaveLength(2);
  });

  it('returns the winner to the pool on Put back', async () => {
    await renderWheel({ removeWinners: true });
    await spinToEnd();

    await pressControl('Put back');

    expect(screen.getByTestId('pool-counter')).toHaveTextContent('3 of 3 left');
  });

  it('shows the chance', async () => {
    await renderWheel();

    await spinToEnd();

    expect(screen.getByText(/33\.3% chance/)).toBeOnTheScreen();
  });

  it('offers Retry when the commit failed', async () => {
    const { storage, readDraws } = await renderWheel();
    const endFault = failWrites(storage, 'spinlight/history');
    await spinToEnd();
    endFault();

    await pressControl('Retry');

    expect(readDraws()).toHaveLength(1);
  });
});

describe('the pool', () => {
  it('counts disabled options beside the counter', async () => {
    await renderWheel({ options: [{}, { removed: true }, { enabled: false }] });

    expect(screen.getByRole('button', { name: /1 of 2 left/ })).toHaveTextContent(/1 off/);
  });

  it('marks an option absent from the sheet', async () => {
    await renderWheel();
    await pressControl(/3 of 3 left/);

    await pressControl('Include Ben', 'switch');
    await pressControl('Close');

    expect(screen.getByTestId('pool-counter')).toHaveTextContent('2 of 2 left');
  });

  it('says how many wins Reset pool clears', async () => {
    await renderWheel({ options: [{ winCount: 2 }, { winCount: 1 }] });

    await pressControl('Reset pool');

    expect(screen.getByText(/This clears 3 wins/)).toBeOnTheScreen();
  });

  it('keeps the wins when Reset pool is cancelled', async () => {
    await renderWheel({ options: [{ winCount: 1, removed: true }, {}] });
    await pressControl('Reset pool');

    await pressControl('Cancel');

    expect(screen.getByTestId('pool-counter')).toHaveTextContent('1 of 2 left');
  });
});

describe('sound and haptics', () => {
  it('ticks at most 15 times a second with 100 options', async () => {
    const { feedback } = await renderWheel({ options: createNames(100), speed: 5 });

    await spinToEnd();

    expect(countCues(feedback.playSound, 'tick')).toBeGreaterThan(15);
    expect(countCues(feedback.playSound, 'tick')).toBeLessThanOrEqual(30);
  });

  it('plays nothing when the screen opens', async () => {
    const { feedback } = await renderWheel({ options: [{ maxWins: 1, winCount: 1 }, {}, {}] });

    expect(feedback.playSound).not.toHaveBeenCalled();
  });

  it.each([
    ['the wheel', { sound: false }, {}],
    ['Settings', {}, { sound: false }],
  ])('plays haptics only when sound is off in %s', async (_description, overrides, settings) => {
    const { feedback } = await renderWheel(overrides, { settings });

    await spinToEnd();

    expect([
      feedback.playSound.mock.calls.length,
      countCues(feedback.playHaptic, 'winner'),
    ]).toEqual([0, 1]);
  });

  it('plays no haptics when they are off in Settings', async () => {
    const { feedback } = await renderWheel({}, { settings: { haptics: false } });

    await spinToEnd();

    expect(feedback.playHaptic).not.toHaveBeenCalled();
  });
});
