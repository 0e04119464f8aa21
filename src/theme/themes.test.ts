import { computeContrast, getLabelColor } from './colors';
import { THEMES } from './themes';

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'danger'];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceRaised', 'accentSoft', 'dangerSoft'];

describe.each(THEMES)('$name', ({ colors, palette }) => {
  it('has a contrast of 4.5 for every text color on every surface', () => {
    const weakPairs = TEXT_COLORS.flatMap((text) =>
      BACKGROUND_COLORS.filter(
        (background) => computeContrast(colors[text], colors[background]) < 4.5,
      ).map((background) => `${text} on ${background}`),
    );

    expect(weakPairs).toEqual([]);
  });

  it("has a contrast of 4.5 across the primary button's gradient", () => {
    const contrasts = [colors.accent, colors.accentLight].map((color) =>
      computeContrast(colors.onAccent, color),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 4.5 for the label of every segment', () => {
    const contrasts = palette.map((color) => computeContrast(getLabelColor(color), color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
