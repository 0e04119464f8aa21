import fc from 'fast-check';

import { computePegContact } from './pegContact';

const QUARTERS = [90, 180, 270, 360];

it.each([
  ['half way into a clockwise peg', 88, 1, 0.5],
  ['half way into a counterclockwise peg', -88, -1, 0.5],
  ['half way into the peg at 0°', -2, 1, 0.5],
  ['just after a peg has passed', 91, 1, 0],
  ['in the middle of a segment', 45, 1, 0],
])('measures the contact %s', (_, rotation, direction, expected) => {
  expect(computePegContact(QUARTERS, rotation, direction)).toBeCloseTo(expected);
});

it('finds no peg on a wheel of one segment', () => {
  expect(computePegContact([360], -1, 1)).toBe(0);
});

it('leaves the flapper straight wherever a spin can end', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 359 }),
      fc.double({ min: 0.1, max: 0.9, noNaN: true }),
      fc.constantFrom(1, -1),
      (arc, share, direction) => computePegContact([arc, 360], -arc * share, direction) < 1e-9,
    ),
    { seed: 1 },
  );
});
