import { STYLE_SPECS } from '../styleSpecs';
import { getCenterFadeRadius, getDividerWidth, getPegRadius } from './faceGeometry';

const WIDE = { startAngle: 0, endAngle: 90 };
const SLIVER = { startAngle: 90, endAngle: 91 };

it('thins the divider beside a 1° segment', () => {
  expect(getDividerWidth(WIDE, SLIVER)).toBe(0.15);
});

it('shrinks the pegs of a 1° segment so that they do not overlap', () => {
  // The pegs are 1.35 units apart.
  expect(2 * getPegRadius(WIDE, SLIVER, STYLE_SPECS.pegboard)).toBeLessThan(1.35);
});

it.each([
  [40, false],
  [41, true],
])('with %d segments, fades the center: %s', (segmentCount, expected) => {
  expect(getCenterFadeRadius(segmentCount, STYLE_SPECS.classic) > 0).toBe(expected);
});
