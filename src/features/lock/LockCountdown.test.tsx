import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createLockFields, createWheel } from '../../../test/factories';
import { advanceTime } from '../../../test/renderApp';
import { launchStores, startSpin } from '../../../test/stores';
import { StoresContext } from '../../data';
import { LockCountdown } from './LockCountdown';

async function renderCountdown(remainingMs) {
  const lockExpiresAt = remainingMs && new Date(Date.now() + remainingMs).toISOString();
  const wheel = createWheel({ ...createLockFields(), lockExpiresAt });
  const stores = await launchStores({ wheels: [wheel] });
  const onRender = jest.fn();
  render(
    <StoresContext value={stores}>
      <Profiler id="countdown" onRender={onRender}>
        <LockCountdown wheel={wheel} />
      </Profiler>
    </StoresContext>,
  );
  await advanceTime(0);
  onRender.mockClear();
  return { stores, onRender };
}

describe('LockCountdown', () => {
  it('renders nothing without a countdown', async () => {
    await renderCountdown(null);

    expect(screen.toJSON()).toBeNull();
  });

  it('rounds the remaining minutes up', async () => {
    await renderCountdown(41 * 60_000 + 1);

    expect(screen.getByText('Unlocks in 42 min')).toBeOnTheScreen();
  });

  it('renders once a minute', async () => {
    const { onRender } = await renderCountdown(3_600_000);

    for (let second = 0; second < 180; second++) await advanceTime(1000);

    expect(onRender).toHaveBeenCalledTimes(3);
  });

  it('does not render during a spin', async () => {
    const { stores, onRender } = await renderCountdown(121_000);

    await act(() => startSpin(stores));
    await advanceTime(5000);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('catches up when the spin ends', async () => {
    const { stores } = await renderCountdown(121_000);
    const plan = await act(() => startSpin(stores));
    await advanceTime(5000);

    await act(() => stores.actions.finishSpin(plan.drawId));

    expect(screen.getByText('Unlocks in 2 min')).toBeOnTheScreen();
  });
});
