import { createWheel } from '../../../../test/factories';
import { computeSegments } from '../../../domain/segments';
import { getTheme } from '../../../theme';
import { STYLE_SPECS } from '../styleSpecs';
import { createWedges } from './faceColors';

const CAPPED = { maxWins: 1, winCount: 1 };

function getFills(options) {
  const segments = computeSegments(createWheel({ options }));
  return createWedges(segments, STYLE_SPECS.classic, getTheme(0)).map(({ fill }) => fill);
}

it("fills an eligible segment with the option's color", () => {
  expect(getFills([{ color: '#123456' }, 'Ben'])[0]).toBe('#123456');
});

it('fills adjacent ineligible segments with two greys', () => {
  expect(getFills([CAPPED, CAPPED, 'Chloé']).slice(0, 2)).toEqual(['#4B4E57', '#3E4149']);
});

it('draws a grey disc without segments', () => {
  expect(createWedges([], STYLE_SPECS.classic, getTheme(0))).toEqual([
    { startAngle: 0, endAngle: 360, fill: '#4B4E57' },
  ]);
});
