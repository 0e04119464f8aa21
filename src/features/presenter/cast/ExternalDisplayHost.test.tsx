import { act, screen, within } from '@testing-library/react-native';

import { createFakeCastService } from '../../../../dev/cast/createFakeCastService';
import { createLockFields, createWheel } from '../../../../test/factories';
import {
  advanceTime,
  pressControl,
  renderApp,
  renderSpinScreen,
  reportLayout,
} from '../../../../test/renderApp';
import {
  mockAppState,
  pressSpin,
  readPointerIndex,
  SPIN_MS,
  spinToEnd,
} from '../../../../test/spinScreen';
import { readStoredDraws } from '../../../../test/storedData';

const DISCONNECT_MESSAGE = 'External display disconnected';

async function changeDisplay(change) {
  act(() => change());
  await advanceTime(0);
  reportLayout();
}

async function renderCasting(overrides = {}) {
  const { services } = await renderSpinScreen(createWheel(overrides));
  await changeDisplay(services.cast.connect);
  return services;
}

function getDisplay() {
  return within(screen.getByTestId('external-display'));
}

describe('a connected display', () => {
  it('turns the phone into the remote', async () => {
    await renderCasting();

    expect(screen.getByText('Showing on external display')).toBeOnTheScreen();
  });

  it('rests on the winner that it names', async () => {
    const { crypto } = await renderCasting();
    crypto.random.enqueue(1);

    await spinToEnd();

    expect([
      getDisplay().getByTestId('winner-name').props.children,
      readPointerIndex(3, getDisplay()),
    ]).toEqual(['Ben', 1]);
  });

  it('has no controls', async () => {
    await renderCasting();

    expect(getDisplay().queryAllByRole('button')).toEqual([]);
  });

  it('plays the winner sound once', async () => {
    const { feedback } = await renderCasting();

    await spinToEnd();

    expect(feedback.playSound.mock.calls.filter(([cue]) => cue === 'winner')).toHaveLength(1);
  });

  it('keeps the winner off the remote until the wheel stops', async () => {
    await renderCasting();

    await pressSpin();
    await advanceTime(1900);

    expect(screen.queryByText(/Ana|Ben|Chloé/)).toBeNull();
  });

  it('keeps the last winner on the remote after Confirm', async () => {
    const { crypto } = await renderCasting();
    crypto.random.enqueue(2);
    await spinToEnd();

    await pressControl('Confirm');

    expect(screen.getByText('Chloé')).toBeOnTheScreen();
  });

  it('keeps showing the saved wheel while the host edits', async () => {
    await renderCasting();

    await pressControl('More');
    await pressControl('Edit');

    expect(getDisplay().getByText('Test wheel')).toBeOnTheScreen();
  });

  it('does not show the PIN prompt of Reset pool', async () => {
    await renderCasting({ ...createLockFields(), options: [{ winCount: 1 }, {}] });

    await pressControl('Reset pool');
    await pressControl('Reset');

    expect([
      screen.queryAllByRole('button', { name: '7' }).length,
      getDisplay().queryByText(/PIN/),
    ]).toEqual([1, null]);
  });

  it('shows no names once the host is back at the tabs', async () => {
    await renderCasting();

    await pressControl('Back');

    expect(getDisplay().queryByText(/Ana|Test wheel/, { includeHiddenElements: true })).toBeNull();
  });

  it('shows the idle view when the app launches while connected', async () => {
    const cast = createFakeCastService();
    cast.connect();

    await renderApp({ services: { cast } });

    expect(getDisplay().getByText('Spinlight')).toBeOnTheScreen();
  });

  it('closes the help sheet', async () => {
    const { services } = await renderSpinScreen(createWheel());
    await pressControl('Show on a TV');

    await changeDisplay(services.cast.connect);

    expect(screen.queryByText('With a cable')).toBeNull();
  });

  it('takes over from Presenter', async () => {
    const { services } = await renderSpinScreen(createWheel());
    await pressControl('Presenter');

    await changeDisplay(services.cast.connect);

    expect(screen.getByText('Showing on external display')).toBeOnTheScreen();
  });
});

describe('a disconnect', () => {
  it('shows the toast', async () => {
    const { cast } = await renderCasting();

    await changeDisplay(cast.disconnect);

    expect(screen.getByText(DISCONNECT_MESSAGE)).toBeOnTheScreen();
  });

  it('continues a running spin in Presenter', async () => {
    const { cast, crypto } = await renderCasting();
    crypto.random.enqueue(2);
    await pressSpin();
    await advanceTime(700);

    await changeDisplay(cast.disconnect);
    await advanceTime(SPIN_MS);

    expect([
      screen.queryByRole('button', { name: 'Hold to exit' }) !== null,
      readPointerIndex(3),
    ]).toEqual([true, 2]);
  });

  it('shows no toast when the display returns with the app', async () => {
    const setAppState = mockAppState();
    const { cast } = await renderCasting();

    await setAppState('background');
    await changeDisplay(cast.disconnect);
    await setAppState('active');
    await advanceTime(500);
    await changeDisplay(cast.connect);
    await advanceTime(1500);

    expect(screen.queryByText(DISCONNECT_MESSAGE)).toBeNull();
  });

  it('shows the toast when the display does not return with the app', async () => {
    const setAppState = mockAppState();
    const { cast } = await renderCasting();

    await setAppState('inactive');
    await changeDisplay(cast.disconnect);
    await setAppState('active');
    await advanceTime(2000);

    expect(screen.getByText(DISCONNECT_MESSAGE)).toBeOnTheScreen();
  });
});

describe.each(['connect', 'disconnect'])('a %s', (change) => {
  it.each([
    ['idle', null],
    ['spinning', 700],
    ['revealed', SPIN_MS],
  ])('in the %s state leaves exactly one draw', async (_state, elapsedMs) => {
    const { services } = await renderSpinScreen(createWheel());
    if (change === 'disconnect') await changeDisplay(services.cast.connect);

    if (elapsedMs !== null) await pressSpin();
    await advanceTime(elapsedMs ?? 0);
    await changeDisplay(services.cast[change]);
    if (elapsedMs === null) await pressSpin();
    await advanceTime(2 * SPIN_MS);

    expect(readStoredDraws(services.storage.values)).toHaveLength(1);
  });
});
