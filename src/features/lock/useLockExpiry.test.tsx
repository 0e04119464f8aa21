import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createLockFields, createWheel } from '../../../test/factories';
import { advanceTime, renderApp } from '../../../test/renderApp';

/** Renders one locked wheel for each entry of `remainingTimesMs`. */
async function renderCountdowns(...remainingTimesMs) {
  const wheels = remainingTimesMs.map((remainingMs, index) =>
    createWheel({
      ...createLockFields(),
      id: `wheel-${index}`,
      lockExpiresAt: new Date(Date.now() + remainingMs).toISOString(),
    }),
  );
  const { stores } = await renderApp({ wheels });
  const getLockedStates = () => wheels.map(({ id }) => stores.data.getState().wheels[id].locked);
  return { stores, getLockedStates };
}

describe('useLockExpiry', () => {
  it('releases at launch a countdown that ended while the app was closed', async () => {
    const { getLockedStates } = await renderCountdowns(-1);

    expect(getLockedStates()).toEqual([false]);
  });

  it('releases each wheel at its own time', async () => {
    const { getLockedStates } = await renderCountdowns(90_000, 30_000);

    await advanceTime(30_000);
    expect(getLockedStates()).toEqual([true, false]);
    await advanceTime(60_000);
    expect(getLockedStates()).toEqual([false, false]);
  });

  it('releases on return to the foreground, although no timer has fired', async () => {
    AppState.addEventListener.mockClear();
    const { getLockedStates } = await renderCountdowns(3_600_000);

    jest.setSystemTime(Date.now() + 3_600_000);
    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    });

    expect(getLockedStates()).toEqual([false]);
  });
});
