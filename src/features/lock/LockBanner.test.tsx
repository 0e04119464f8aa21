import { screen } from '@testing-library/react-native';

import { createLockFields, createWheel } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { useWheel } from '../../data';
import { LockBanner } from './LockBanner';

function StoredWheelBanner() {
  return <LockBanner wheel={useWheel('wheel-1')} />;
}

function renderBanner(overrides) {
  return renderApp({ wheels: [createWheel(overrides)], children: <StoredWheelBanner /> });
}

describe('LockBanner', () => {
  it('says that the wheel is locked', async () => {
    await renderBanner(createLockFields());

    expect(screen.getByText('This wheel is locked')).toBeOnTheScreen();
  });

  it('shows the countdown', async () => {
    const lockExpiresAt = new Date(Date.now() + 600_000).toISOString();

    await renderBanner({ ...createLockFields(), lockExpiresAt });

    expect(screen.getByText('Unlocks in 10 min. The PIN cancels this.')).toBeOnTheScreen();
  });

  it('disappears after Unlock and the PIN', async () => {
    await renderBanner(createLockFields());

    for (const label of ['Unlock', '1', '2', '3', '4']) await pressControl(label);

    expect(screen.queryByText('This wheel is locked')).toBeNull();
  });
});
