import { measureTextWidth } from './measureText';

it.each([
  ['an accented letter as its base letter', 'Chloé', 'Chloe'],
  ['a joined emoji as one glyph', '👨‍👩‍👧‍👦', '👨'],
  ['an emoji with a skin tone as one glyph', '👍🏽', '👍'],
  ['Arabic without its vowel marks', 'مُحَمَّد', 'محمد'],
  ['a Hangul syllable as one full-width character', '한', '奖'],
])('measures %s', (_, text, equivalent) => {
  expect(measureTextWidth(text, 'sans')).toBeCloseTo(measureTextWidth(equivalent, 'sans'));
});

it('measures wide letters as wider than narrow ones', () => {
  expect(measureTextWidth('W', 'serif')).toBeGreaterThan(2 * measureTextWidth('i', 'serif'));
});
