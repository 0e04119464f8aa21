import { createLockFields, createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import { completeSpin, launchStores, startSpin } from '../../../test/stores';

const WHEEL_ID = 'wheel-1';
const PIN = '1234';
const WRONG_PIN = '0000';
const HOUR_MS = 3_600_000;
const LOCKED_ERROR = { code: 'wheelLocked' };

const PROTECTED_ACTIONS = Object.entries({
  unlockWheel: ({ actions }, grant) => actions.unlockWheel(WHEEL_ID, grant),
  saveWheel: ({ actions }, grant) =>
    actions.saveWheel(WHEEL_ID, createWheel({ name: 'Renamed', hiddenOdds: true }), grant),
  duplicateWheel: ({ actions }, grant) => actions.duplicateWheel(WHEEL_ID, grant),
  deleteWheel: ({ actions }, grant) => actions.deleteWheel(WHEEL_ID, grant),
  resetPool: ({ actions }, grant) => actions.resetPool(WHEEL_ID, grant),
  putBackWin: ({ actions, getWheel }, grant) =>
    actions.putBackWin(WHEEL_ID, getWheel().lastDrawId, grant),
  setOptionEnabled: ({ actions }, grant) =>
    actions.setOptionEnabled(WHEEL_ID, 'option-0', false, grant),
  'clearHistory of the wheel': ({ actions }, grant) => actions.clearHistory(WHEEL_ID, [grant]),
  'clearHistory of all wheels': ({ actions }, grant) => actions.clearHistory(null, [grant]),
  exportHistory: ({ actions }, grant) => actions.exportHistory(null, [grant], () => {}),
  exportSharePayload: ({ actions }, grant) => actions.exportSharePayload(WHEEL_ID, grant),
});

function launchLocked(overrides = {}, pin = PIN) {
  return launchStores({ wheels: [createWheel({ ...createLockFields(pin), ...overrides })] });
}

/** Hidden odds and one draw make every protected action apply. */
async function launchLockedWithDraw() {
  const stores = await launchLocked({ hiddenOdds: true });
  await completeSpin(stores);
  return stores;
}

async function obtainGrant({ actions }, wheelId = WHEEL_ID) {
  return (await actions.verifyPin(wheelId, PIN)).grant;
}

async function enterWrongPins({ actions }, count) {
  for (let index = 0; index < count; index++) await actions.verifyPin(WHEEL_ID, WRONG_PIN);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00.000Z') });
});

describe.each(PROTECTED_ACTIONS)('%s on a locked wheel', (_name, runAction) => {
  it('is refused without a grant, and stores nothing', async () => {
    const stores = await launchLockedWithDraw();
    const expectedValues = new Map(stores.storage.values);

    await expect(runAction(stores, undefined)).rejects.toMatchObject(LOCKED_ERROR);

    expect(stores.storage.values).toEqual(expectedValues);
  });

  it('runs with a grant', async () => {
    const stores = await launchLockedWithDraw();

    await expect(runAction(stores, await obtainGrant(stores))).resolves.not.toThrow();
  });
});

describe('a grant', () => {
  it('allows only one action', async () => {
    const stores = await launchLocked();
    const grant = await obtainGrant(stores);
    await stores.actions.resetPool(WHEEL_ID, grant);

    await expect(stores.actions.deleteWheel(WHEEL_ID, grant)).rejects.toMatchObject(LOCKED_ERROR);
  });

  it('allows only one of two concurrent actions', async () => {
    const stores = await launchLocked();
    const grant = await obtainGrant(stores);

    const results = await Promise.allSettled([
      stores.actions.duplicateWheel(WHEEL_ID, grant),
      stores.actions.duplicateWheel(WHEEL_ID, grant),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('stays valid for a retry after a failed write', async () => {
    const stores = await launchLocked();
    const grant = await obtainGrant(stores);
    const restoreWrites = failWrites(stores.storage);
    await expect(stores.actions.unlockWheel(WHEEL_ID, grant)).rejects.toThrow();
    restoreWrites();

    await stores.actions.unlockWheel(WHEEL_ID, grant);

    expect(stores.getWheel().locked).toBe(false);
  });

  it('is refused for another wheel with the same PIN', async () => {
    const wheels = [WHEEL_ID, 'wheel-2'].map((id) => createWheel({ id, ...createLockFields() }));
    const stores = await launchStores({ wheels });
    const grant = await obtainGrant(stores, 'wheel-2');

    await expect(stores.actions.resetPool(WHEEL_ID, grant)).rejects.toMatchObject(LOCKED_ERROR);
  });

  it('is refused if it was issued before the wheel was locked', async () => {
    const stores = await launchStores({ wheels: [createWheel()] });
    const grant = await obtainGrant(stores);
    await stores.actions.lockWheel(WHEEL_ID, PIN);

    await expect(stores.actions.resetPool(WHEEL_ID, grant)).rejects.toMatchObject(LOCKED_ERROR);
  });

  it('is refused if the store did not issue it', async () => {
    const { actions } = await launchLocked();

    await expect(actions.resetPool(WHEEL_ID, { wheelId: WHEEL_ID })).rejects.toMatchObject(
      LOCKED_ERROR,
    );
  });
});

describe('a locked wheel', () => {
  it('spins without a grant', async () => {
    const stores = await launchLocked();

    const plan = await completeSpin(stores);

    expect(stores.getWheel().lastDrawId).toBe(plan.drawId);
  });

  it('is shared without a grant while its odds are visible', async () => {
    const { actions } = await launchLocked();

    expect(await actions.exportSharePayload(WHEEL_ID)).toMatchObject({ name: 'Test wheel' });
  });

  it('blocks clearAllData', async () => {
    const { actions } = await launchLocked();

    await expect(actions.clearAllData()).rejects.toMatchObject(LOCKED_ERROR);
  });

  it('cannot be locked again with another PIN', async () => {
    const { actions } = await launchLocked();

    await expect(actions.lockWheel(WHEEL_ID, '9999')).rejects.toMatchObject(LOCKED_ERROR);
  });

  it('has an unlocked duplicate', async () => {
    const stores = await launchLocked();

    const copy = await stores.actions.duplicateWheel(WHEEL_ID, await obtainGrant(stores));

    expect(copy).toMatchObject({ locked: false, lockPinHash: null });
  });
});

describe('a lock without a PIN', () => {
  it('refuses an action without a grant', async () => {
    const { actions } = await launchLocked({}, null);

    await expect(actions.resetPool(WHEEL_ID)).rejects.toMatchObject(LOCKED_ERROR);
  });

  it('issues a grant for a null PIN', async () => {
    const { actions } = await launchLocked({}, null);

    expect((await actions.verifyPin(WHEEL_ID, null)).status).toBe('granted');
  });
});

describe('lockWheel', () => {
  it('hashes the same PIN differently for two wheels', async () => {
    const stores = await launchStores({ wheels: [createWheel(), createWheel({ id: 'wheel-2' })] });

    await stores.actions.lockWheel(WHEEL_ID, PIN);
    await stores.actions.lockWheel('wheel-2', PIN);

    expect(stores.getWheel().lockPinHash).not.toBe(stores.getWheel('wheel-2').lockPinHash);
  });

  it('does not store the PIN', async () => {
    const { actions, getWheel } = await launchStores({ wheels: [createWheel()] });

    await actions.lockWheel(WHEEL_ID, PIN);

    expect(Object.values(getWheel())).not.toContain(PIN);
  });

  it('rejects a PIN that is not 4 digits', async () => {
    const { actions } = await launchStores({ wheels: [createWheel()] });

    await expect(actions.lockWheel(WHEEL_ID, '12')).rejects.toThrow('pin must be 4 digits');
  });

  it.each([
    [PIN, 'granted'],
    [WRONG_PIN, 'wrongPin'],
    [null, 'wrongPin'],
  ])('answers PIN %j with %s after a restart', async (pin, expectedStatus) => {
    const { actions, storage } = await launchStores({ wheels: [createWheel()] });
    await actions.lockWheel(WHEEL_ID, PIN);

    const restarted = await launchStores({ storage });

    expect((await restarted.actions.verifyPin(WHEEL_ID, pin)).status).toBe(expectedStatus);
  });
});

describe('wrong PINs', () => {
  it.each([
    [4, 0, 'granted'],
    [5, 0, 'delayed'],
    [5, 29_999, 'delayed'],
    [5, 30_000, 'granted'],
  ])('after %i of them and %i ms, the correct PIN is %s', async (count, elapsedMs, expected) => {
    const stores = await launchLocked();
    await enterWrongPins(stores, count);

    jest.advanceTimersByTime(elapsedMs);

    expect((await stores.actions.verifyPin(WHEEL_ID, PIN)).status).toBe(expected);
  });

  it('keep their count across a restart', async () => {
    const stores = await launchLocked();
    await enterWrongPins(stores, 3);

    const restarted = await launchStores({ storage: stores.storage });

    expect(restarted.getWheel().failedPinCount).toBe(3);
  });

  it('keep their delay across a restart', async () => {
    const stores = await launchLocked();
    await enterWrongPins(stores, 5);

    const restarted = await launchStores({ storage: stores.storage });

    expect((await restarted.actions.verifyPin(WHEEL_ID, PIN)).status).toBe('delayed');
  });

  it('are counted from zero after the correct PIN', async () => {
    const stores = await launchLocked();
    await enterWrongPins(stores, 4);

    await obtainGrant(stores);

    expect(stores.getWheel().failedPinCount).toBe(0);
  });
});

describe('the Forgot PIN countdown', () => {
  it.each([
    [HOUR_MS - 1, true],
    [HOUR_MS, false],
  ])('after %i ms and a restart leaves locked %s', async (elapsedMs, expectedLocked) => {
    const { actions, storage } = await launchLocked();
    await actions.startLockCountdown(WHEEL_ID);
    jest.advanceTimersByTime(elapsedMs);
    const restarted = await launchStores({ storage });

    await restarted.actions.releaseExpiredLocks();

    expect(restarted.getWheel().locked).toBe(expectedLocked);
  });

  it('keeps its end when started a second time', async () => {
    const { actions, getWheel } = await launchLocked();
    await actions.startLockCountdown(WHEEL_ID);
    jest.advanceTimersByTime(60_000);

    await actions.startLockCountdown(WHEEL_ID);

    expect(getWheel().lockExpiresAt).toBe('2027-01-11T13:00:00.000Z');
  });

  it('is cancelled by the correct PIN', async () => {
    const stores = await launchLocked();
    await stores.actions.startLockCountdown(WHEEL_ID);
    await obtainGrant(stores);
    jest.advanceTimersByTime(HOUR_MS);

    await stores.actions.releaseExpiredLocks();

    expect(stores.getWheel().locked).toBe(true);
  });

  it('does not start for an unlocked wheel', async () => {
    const { actions, getWheel } = await launchStores({ wheels: [createWheel()] });

    await actions.startLockCountdown(WHEEL_ID);

    expect(getWheel().lockExpiresAt).toBeNull();
  });

  it('is not released during a spin', async () => {
    const stores = await launchLocked({ lockExpiresAt: '2027-01-11T11:00:00.000Z' });
    await startSpin(stores);

    await expect(stores.actions.releaseExpiredLocks()).rejects.toMatchObject({
      code: 'spinRunning',
    });
  });
});
