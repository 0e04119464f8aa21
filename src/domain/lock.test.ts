import { createLockFields, createWheel } from '../../test/factories';
import {
  areOddsProtected,
  getPinDelayMs,
  isLockExpired,
  isValidPin,
  recordCorrectPin,
  recordWrongPin,
} from './lock';

const NOON = '2027-01-11T12:00:00.000Z';
const NOON_MS = Date.parse(NOON);

function createLockedWheel(overrides = {}) {
  return createWheel({ ...createLockFields(), ...overrides });
}

describe('isValidPin', () => {
  it.each(['0000', '0123', '9999'])('accepts %j', (pin) => {
    expect(isValidPin(pin)).toBe(true);
  });

  it.each(['', '123', '12345', '12a4', '12 4', '-123', '123\n', '١٢٣٤'])('rejects %j', (pin) => {
    expect(isValidPin(pin)).toBe(false);
  });
});

describe('areOddsProtected', () => {
  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])('for locked %s and hiddenOdds %s returns %s', (locked, hiddenOdds, expected) => {
    expect(areOddsProtected({ locked, hiddenOdds })).toBe(expected);
  });
});

describe('isLockExpired', () => {
  it('is false without a countdown', () => {
    expect(isLockExpired(createLockedWheel(), NOON_MS)).toBe(false);
  });

  it('is false 1 ms before lockExpiresAt', () => {
    expect(isLockExpired(createLockedWheel({ lockExpiresAt: NOON }), NOON_MS - 1)).toBe(false);
  });

  it('is true at lockExpiresAt', () => {
    expect(isLockExpired(createLockedWheel({ lockExpiresAt: NOON }), NOON_MS)).toBe(true);
  });
});

describe('getPinDelayMs', () => {
  const delayedWheel = createLockedWheel({ pinRetryAt: NOON });

  it('returns 0 without pinRetryAt', () => {
    expect(getPinDelayMs(createLockedWheel(), NOON_MS)).toBe(0);
  });

  it('returns the time until pinRetryAt', () => {
    expect(getPinDelayMs(delayedWheel, NOON_MS - 30_000)).toBe(30_000);
  });

  it('returns 0 after pinRetryAt', () => {
    expect(getPinDelayMs(delayedWheel, NOON_MS + 1)).toBe(0);
  });

  it('returns 0 after the device clock has moved back a day', () => {
    expect(getPinDelayMs(delayedWheel, NOON_MS - 86_400_000)).toBe(0);
  });
});

describe('recordWrongPin', () => {
  it('counts the fourth failure without a delay', () => {
    const wheel = recordWrongPin(createLockedWheel({ failedPinCount: 3 }), NOON_MS);

    expect(wheel).toMatchObject({ failedPinCount: 4, pinRetryAt: null });
  });

  it('starts a 30 s delay and a new count at the fifth failure', () => {
    const wheel = recordWrongPin(createLockedWheel({ failedPinCount: 4 }), NOON_MS);

    expect(wheel).toMatchObject({ failedPinCount: 0, pinRetryAt: '2027-01-11T12:00:30.000Z' });
  });

  it('keeps the countdown running', () => {
    const wheel = recordWrongPin(createLockedWheel({ lockExpiresAt: NOON }), NOON_MS - 1);

    expect(wheel.lockExpiresAt).toBe(NOON);
  });
});

describe('recordCorrectPin', () => {
  it('returns the wheel to a plain lock', () => {
    const wheel = createLockedWheel({ failedPinCount: 2, pinRetryAt: NOON, lockExpiresAt: NOON });

    expect(recordCorrectPin(wheel)).toEqual(createLockedWheel());
  });
});
