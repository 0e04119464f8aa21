import { createHash } from 'node:crypto';

import { UNLOCKED_STATE } from '../src/domain/lock';
import { fillColors } from '../src/domain/palette';
import { getTheme } from '../src/theme/themes';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

export function createOption(overrides = {}) {
  return {
    id: 'option-0',
    wheelId: 'wheel-1',
    order: 0,
    name: 'Option',
    color: '#5B3FD9',
    icon: null,
    weight: 1,
    enabled: true,
    maxWins: null,
    winCount: 0,
    removed: false,
    ...overrides,
  };
}

/** Each entry of `options` is a name or an object of option overrides. Ids are `option-<index>`. */
export function createWheel({
  id = 'wheel-1',
  theme = 0,
  options = ['Ana', 'Ben', 'Chloé'],
  ...overrides
} = {}) {
  const colors = fillColors(
    options.map(() => null),
    getTheme(theme).palette,
  );
  return {
    ...UNLOCKED_STATE,
    id,
    name: 'Test wheel',
    theme,
    style: 'classic',
    speed: 3,
    durationSec: 2,
    oddsMode: 'fair',
    hiddenOdds: false,
    removeWinners: false,
    sound: true,
    haptics: true,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    lastSpunAt: null,
    lastDrawId: null,
    lastWin: null,
    imported: false,
    shareLink: null,
    options: options.map((option, index) =>
      createOption({
        id: `option-${index}`,
        wheelId: id,
        order: index,
        name: `Option ${index + 1}`,
        color: colors[index],
        ...(typeof option === 'string' ? { name: option } : option),
      }),
    ),
    ...overrides,
  };
}

export function createNames(count) {
  return Array.from({ length: count }, (_, index) => `Name ${index + 1}`);
}

export function createDraw(overrides = {}) {
  return {
    id: 'draw-1',
    wheelId: 'wheel-1',
    wheelName: 'Test wheel',
    optionId: 'option-0',
    optionName: 'Ana',
    at: CREATED_AT,
    mode: 'fair',
    probability: 0.5,
    returnedAt: null,
    ...overrides,
  };
}

/** Returns `count` draws a minute apart, oldest first, that rotate through `wheelIds`. */
export function createDraws(count, wheelIds = ['wheel-1']) {
  return Array.from({ length: count }, (_, index) =>
    createDraw({
      id: `draw-${index}`,
      wheelId: wheelIds[index % wheelIds.length],
      optionName: `Name ${index}`,
      at: new Date(Date.parse(CREATED_AT) - (count - index) * 60_000).toISOString(),
    }),
  );
}

/** Wheel overrides for a lock with `pin`, or without one if null. */
export function createLockFields(pin = '1234') {
  if (pin === null) return { locked: true };
  const lockPinHash = createHash('sha256').update(`salt:${pin}`).digest('hex');
  return { locked: true, lockPinSalt: 'salt', lockPinHash };
}
