import { computePosterLayout, fitCaption } from './posterLayout';

const FONT_SIZES = { min: 20, max: 50 };

describe('computePosterLayout', () => {
  it('centers an incomplete last row', () => {
    const { cards } = computePosterLayout(3);

    expect(cards[2].x).toBe((cards[0].x + cards[1].x) / 2);
  });

  it('keeps the largest wheel within the 4,096 pixels of an Android texture', () => {
    const { width, height } = computePosterLayout(41);

    expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
  });
});

describe('fitCaption', () => {
  it('gives a short name the largest size', () => {
    expect(fitCaption('Lunch', 250, FONT_SIZES)).toEqual({ text: 'Lunch', fontSize: 50 });
  });

  it('shrinks a longer name', () => {
    expect(fitCaption('奖'.repeat(8), 250, FONT_SIZES).fontSize).toBe(25);
  });

  it('shortens a name that does not fit at the smallest size', () => {
    expect(fitCaption('🎉'.repeat(60), 250, FONT_SIZES).text).toBe(`${'🎉'.repeat(9)}…`);
  });
});
