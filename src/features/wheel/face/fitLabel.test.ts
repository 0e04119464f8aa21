import fc from 'fast-check';

import { fitLabel } from './fitLabel';

const LONG_NAME = 'A weekend for two in the Scottish Isles!';

function fit(name, overrides = {}) {
  return fitLabel({
    name,
    hasIcon: false,
    arc: 45,
    font: 'sans',
    innerRadius: 19,
    outerRadius: 78,
    minFontSize: 3.2,
    ...overrides,
  });
}

function getTexts(layout) {
  return layout.text.lines.map(({ text }) => text);
}

/** Returns each line's corners in polar form, for a line one em high. */
function getCorners({ text }) {
  return (text?.lines ?? []).flatMap(({ centerRadius, width, offset }) =>
    [-1, 1].flatMap((end) =>
      [-1, 1].map((side) => {
        const along = centerRadius + (end * width) / 2;
        const across = offset + (side * text.fontSize) / 2;
        return { along, angle: Math.abs((Math.atan2(across, along) * 180) / Math.PI) };
      }),
    ),
  );
}

function assertForAnyLabel(check) {
  const name = fc
    .array(fc.constantFrom('W', 'i', 'a', ' ', 'é', 'ع', '奖', '🎉'), {
      maxLength: 40,
      size: 'max',
    })
    .map((characters) => characters.join(''));
  const overrides = fc.record({
    arc: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 360 })),
    hasIcon: fc.boolean(),
    font: fc.constantFrom('sans', 'serif'),
    minFontSize: fc.constantFrom(3.2, 5.5, 9.2),
  });
  fc.assert(
    fc.property(name, overrides, (text, input) => check(fit(text, input), input)),
    { seed: 1, numRuns: 600 },
  );
}

it('gives a short name the full size', () => {
  expect(fit('Pen').text.fontSize).toBe(8.5);
});

it('wraps a 40-character name into two whole lines in a wide segment', () => {
  expect(fit(LONG_NAME).text.lines).toMatchObject([
    { text: 'A weekend for two', isTruncated: false },
    { text: 'in the Scottish Isles!', isTruncated: false },
  ]);
});

it('keeps a name on one line when wrapping would not enlarge it', () => {
  expect(getTexts(fit('Gift card'))).toEqual(['Gift card']);
});

it('wraps Arabic between words', () => {
  expect(getTexts(fit('عبد الرحمن بن محمد'))).toEqual(['عبد الرحمن', 'بن محمد']);
});

it('wraps Chinese between characters', () => {
  expect(getTexts(fit('一等奖豪华双人海岛游七天六晚'))).toEqual([
    '一等奖豪华双人',
    '海岛游七天六晚',
  ]);
});

it('passes a truncated name whole, so that the platform cuts between glyphs', () => {
  const name = '👨‍👩‍👧‍👦'.repeat(5);
  expect(fit(name, { arc: 4 }).text).toMatchObject({
    fontSize: 3.2,
    lines: [{ text: name, isTruncated: true }],
  });
});

it('labels every segment of the 1 to 100 wheel in full', () => {
  expect(fit('100', { arc: 3.6 }).text.lines).toMatchObject([{ isTruncated: false }]);
});

it('gives a 1° segment neither text nor icon', () => {
  expect(fit('Car', { arc: 1, hasIcon: true })).toEqual({ text: null, icon: null });
});

it.each(['', '   ', '\u200B'])('gives the blank name %j no text', (name) => {
  expect(fit(name).text).toBeNull();
});

it('keeps the icon of a blank name', () => {
  expect(fit('', { hasIcon: true }).icon).not.toBeNull();
});

it('drops the icon when it would leave no room for the name', () => {
  expect(fit('Maximilian', { arc: 4.2, hasIcon: true, innerRadius: 68 })).toMatchObject({
    text: { lines: [{ text: 'Maximilian' }] },
    icon: null,
  });
});

it('centers a short name between hub and rim in a half disc', () => {
  expect(fit('No', { arc: 180 }).text.lines[0].centerRadius).toBeCloseTo(48.5);
});

it('keeps any text inside the edges of its segment', () => {
  assertForAnyLabel((layout, { arc }) => getCorners(layout).every(({ angle }) => angle <= arc / 2));
});

it('keeps any text clear of the hub and the pointer', () => {
  assertForAnyLabel((layout) =>
    getCorners(layout).every(({ along }) => along > 18.999 && along < 78.001),
  );
});

it('keeps any text clear of its icon', () => {
  assertForAnyLabel(
    (layout) =>
      !layout.icon ||
      getCorners(layout).every(
        ({ along }) => along < layout.icon.centerRadius - layout.icon.size / 2,
      ),
  );
});

it('never goes below the minimum size', () => {
  assertForAnyLabel(({ text }, { minFontSize }) => !text || text.fontSize >= minFontSize);
});
