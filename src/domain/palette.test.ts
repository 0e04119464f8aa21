import fc from 'fast-check';

import { convertColor, fillColors } from './palette';

const PALETTE = ['#AA0000', '#00AA00', '#0000AA', '#AAAA00'];

describe('fillColors', () => {
  it('takes the palette in order', () => {
    expect(fillColors([null, null, null], PALETTE)).toEqual(['#AA0000', '#00AA00', '#0000AA']);
  });

  it('keeps the colors that are set', () => {
    expect(fillColors(['#123456', null, '#0000AA'], PALETTE)).toEqual([
      '#123456',
      '#00AA00',
      '#0000AA',
    ]);
  });

  it('gives a new color that differs from both neighbors, last and first included', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(null, null, ...PALETTE), { minLength: 2, maxLength: 100 }),
        (colors) => {
          const filled = fillColors(colors, PALETTE);

          const repeatedColors = filled.filter(
            (color, index) =>
              colors[index] === null &&
              [filled.at(index - 1), filled[(index + 1) % filled.length]].includes(color),
          );
          expect(repeatedColors).toEqual([]);
        },
      ),
    );
  });
});

describe('convertColor', () => {
  const newPalette = ['#111111', '#222222', '#333333', '#444444'];

  it('maps a palette color in any letter case', () => {
    expect(convertColor('#00aa00', PALETTE, newPalette)).toBe('#222222');
  });

  it('keeps a custom color', () => {
    expect(convertColor('#123456', PALETTE, newPalette)).toBe('#123456');
  });
});
