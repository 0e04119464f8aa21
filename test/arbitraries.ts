import fc from 'fast-check';

import { createWheel } from './factories';

const optionArbitrary = fc.record({
  weight: fc
    .oneof(fc.constantFrom(1, 10_000), fc.integer({ min: 1, max: 10_000 }))
    .map((tenths) => tenths / 10),
  enabled: fc.constantFrom(true, true, true, false),
  removed: fc.constantFrom(false, false, false, true),
  maxWins: fc.constantFrom(null, 1, 2),
  winCount: fc.constantFrom(0, 1),
});

/** Wheels in any pool state that has an eligible option. */
export const spinnableWheelArbitrary = fc
  .record({
    options: fc.array(optionArbitrary, { minLength: 2, maxLength: 100, size: 'max' }),
    oddsMode: fc.constantFrom('fair', 'weighted'),
    hiddenOdds: fc.boolean(),
    speed: fc.integer({ min: 1, max: 5 }),
    durationSec: fc.integer({ min: 2, max: 20 }),
  })
  .filter(({ options }) =>
    options.some(({ enabled, removed, winCount }) => enabled && !removed && winCount === 0),
  )
  .map(createWheel);
