import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createLockFields, createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { BottomSheet } from '../../components';
import { getTheme } from '../../theme';
import { useRequestGrant, useToggleLock } from './LockProvider';

function HookProbe({ onRender }) {
  onRender({ requestGrant: useRequestGrant(), toggleLock: useToggleLock() });
  return null;
}

async function renderLock(overrides = {}, { children = null, otherWheels = [], ...options } = {}) {
  const renders = [];
  const app = await renderApp({
    ...options,
    wheels: [createWheel(overrides), ...otherWheels],
    children: (
      <>
        {children}
        <HookProbe onRender={(hooks) => renders.push(hooks)} />
      </>
    ),
  });
  const { requestGrant, toggleLock } = renders[0];
  return {
    ...app,
    requestGrant,
    getWheel: () => app.stores.data.getState().wheels['wheel-1'],
    /** Returns a mock that receives the result of the request. */
    async startRequest(wheelId = 'wheel-1') {
      const onResult = jest.fn();
      act(() => void requestGrant(wheelId, 'Reset pool').then(onResult));
      await advanceTime(400);
      return onResult;
    },
    async startToggle() {
      act(() => void toggleLock('wheel-1'));
      await advanceTime(400);
    },
  };
}

async function enterDigits(digits) {
  for (const digit of digits) await pressControl(digit);
}

describe('useRequestGrant', () => {
  it('resolves at once for an unlocked wheel', async () => {
    const { requestGrant } = await renderLock();

    expect(await requestGrant('wheel-1', 'Reset pool')).toEqual({ wheelId: 'wheel-1' });
  });

  it('names the action and the wheel', async () => {
    const { startRequest } = await renderLock(createLockFields());

    await startRequest();

    expect(within(screen.getByLabelText('Reset pool')).getByText('Test wheel')).toBeOnTheScreen();
  });

  it("uses the wheel's theme", async () => {
    const { startRequest } = await renderLock({ ...createLockFields(), theme: 5 });

    await startRequest();

    expect(screen.getByText('Enter the PIN')).toHaveStyle({ color: getTheme(5).colors.text });
  });

  it('resolves to a grant that the store accepts after the correct PIN', async () => {
    const { startRequest, stores, getWheel } = await renderLock(createLockFields());
    const onResult = await startRequest();

    await enterDigits('1234');
    await act(() => stores.actions.unlockWheel('wheel-1', onResult.mock.calls[0][0]));

    expect(getWheel().locked).toBe(false);
  });

  it('removes the last digit at Delete', async () => {
    const { startRequest } = await renderLock(createLockFields());
    const onResult = await startRequest();

    await enterDigits(['1', '9', 'Delete', '2', '3', '4']);

    expect(onResult).toHaveBeenCalledWith({ wheelId: 'wheel-1' });
  });

  it('resolves to null at Close', async () => {
    const { startRequest } = await renderLock(createLockFields());
    const onResult = await startRequest();

    await pressControl('Close');

    expect(onResult).toHaveBeenCalledWith(null);
  });

  it('asks for two wheels in a row', async () => {
    const otherWheels = [createWheel({ id: 'wheel-2', ...createLockFields('5678') })];
    const { requestGrant } = await renderLock(createLockFields(), { otherWheels });
    const grants = [];
    async function requestBoth() {
      grants.push(await requestGrant('wheel-1', 'Clear history'));
      grants.push(await requestGrant('wheel-2', 'Clear history'));
    }

    act(() => void requestBoth());
    await enterDigits('12345678');

    expect(grants).toEqual([{ wheelId: 'wheel-1' }, { wheelId: 'wheel-2' }]);
  });

  it('cancels an open request when another starts', async () => {
    const { startRequest } = await renderLock(createLockFields());
    const onFirstResult = await startRequest();

    await startRequest();

    expect(onFirstResult).toHaveBeenCalledWith(null);
  });

  it('opens above another sheet', async () => {
    const children = <BottomSheet visible title="Pool" onClose={() => {}} />;
    const { startRequest } = await renderLock(createLockFields(), { children });

    await startRequest();

    expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Reset pool')]);
  });

  it('cancels the request when the countdown releases the lock', async () => {
    const lockExpiresAt = new Date(Date.now() + 5000).toISOString();
    const { startRequest } = await renderLock({ ...createLockFields(), lockExpiresAt });
    const onResult = await startRequest();

    await advanceTime(5000);

    expect(onResult).toHaveBeenCalledWith(null);
  });

  it.each([
    ['Reset pool', { wheelId: 'wheel-1' }],
    ['Cancel', null],
  ])('for a lock without a PIN, resolves at %s to %j', async (label, expectedResult) => {
    const { startRequest } = await renderLock(createLockFields(null));
    const onResult = await startRequest();

    await pressControl(label);

    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });
});

describe('a wrong PIN', () => {
  it('shows the attempts left', async () => {
    const { startRequest } = await renderLock(createLockFields());
    await startRequest();

    await enterDigits('0000');

    expect(screen.getByText('4 attempts left before a short wait.')).toBeOnTheScreen();
  });

  it('from an earlier request is not shown as an error', async () => {
    const { startRequest } = await renderLock({ ...createLockFields(), failedPinCount: 2 });

    await startRequest();

    expect(screen.queryByText('Wrong PIN')).toBeNull();
  });

  it('is announced to screen readers', async () => {
    const { startRequest } = await renderLock({ ...createLockFields(), failedPinCount: 3 });
    await startRequest();

    await enterDigits('0000');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wrong PIN. 1 attempt left before a short wait.',
    );
  });

  it.each([
    [true, [['error']]],
    [false, []],
  ])('with haptics %s plays %j', async (haptics, expectedCalls) => {
    const { startRequest, services } = await renderLock(createLockFields(), {
      settings: { haptics },
    });
    await startRequest();

    await enterDigits('0000');

    expect(services.feedback.playHaptic.mock.calls).toEqual(expectedCalls);
  });

  it('disables the keypad and counts down after the fifth', async () => {
    const { startRequest } = await renderLock({ ...createLockFields(), failedPinCount: 4 });
    await startRequest();

    await enterDigits('0000');
    await advanceTime(10_000);

    expect(screen.getByText('Try again in 20 seconds.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  it('accepts the PIN again after the 30 s delay', async () => {
    const { startRequest } = await renderLock({ ...createLockFields(), failedPinCount: 4 });
    const onResult = await startRequest();
    await enterDigits('0000');

    await advanceTime(30_000);
    await enterDigits('1234');

    expect(onResult).toHaveBeenCalledWith({ wheelId: 'wheel-1' });
  });
});

describe('Forgot PIN', () => {
  it.each([
    ['Start countdown', false],
    ['Cancel', true],
  ])('one hour after %s leaves locked %s', async (label, expectedLocked) => {
    const { startRequest, getWheel } = await renderLock(createLockFields());
    await startRequest();
    await pressControl('Forgot PIN');

    await pressControl(label);
    await advanceTime(3_600_000);

    expect(getWheel().locked).toBe(expectedLocked);
  });

  it('does not grant the action', async () => {
    const { startRequest } = await renderLock(createLockFields());
    const onResult = await startRequest();

    await pressControl('Forgot PIN');
    await pressControl('Start countdown');

    expect(onResult).toHaveBeenCalledWith(null);
  });
});

describe('useToggleLock', () => {
  it('locks with a PIN that was entered twice', async () => {
    const { startToggle, stores } = await renderLock();
    await startToggle();

    await enterDigits('24682468');

    expect((await act(() => stores.actions.verifyPin('wheel-1', '1111'))).status).toBe('wrongPin');
    expect((await act(() => stores.actions.verifyPin('wheel-1', '2468'))).status).toBe('granted');
  });

  it('stays unlocked and says why when the two PINs differ', async () => {
    const { startToggle, getWheel } = await renderLock();
    await startToggle();

    await enterDigits('24682469');

    expect(screen.getByText("The PINs didn't match")).toBeOnTheScreen();
    expect(getWheel().locked).toBe(false);
  });

  it('discards the entered digits at Start over', async () => {
    const { startToggle } = await renderLock();
    await startToggle();
    await enterDigits('246824');

    await pressControl('Start over');

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  it('locks without a PIN', async () => {
    const { startToggle, getWheel } = await renderLock();
    await startToggle();

    await pressControl('Lock without a PIN');

    expect(getWheel()).toMatchObject({ locked: true, lockPinHash: null });
  });

  it('locks at Retry after a failed write', async () => {
    const { startToggle, getWheel, services } = await renderLock();
    await startToggle();
    const restoreWrites = failWrites(services.storage);
    await enterDigits('24682468');
    restoreWrites();

    await pressControl('Retry');

    expect(getWheel().locked).toBe(true);
  });

  it.each([
    ['1234', false],
    ['0000', true],
  ])('after PIN %s leaves locked %s', async (pin, expectedLocked) => {
    const { startToggle, getWheel } = await renderLock(createLockFields());
    await startToggle();

    await enterDigits(pin);

    expect(getWheel().locked).toBe(expectedLocked);
  });
});
