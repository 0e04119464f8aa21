import { fitFontSize } from './fitFontSize';

// A Chinese character is about 1 em wide, and a line is 1.25 em tall.
describe('fitFontSize', () => {
  it('returns maxFontSize for a name that fits', () => {
    expect(fitFontSize('Ana', { width: 300, height: 100 }, 44)).toBe(44);
  });

  it('shrinks one line to the height of the box', () => {
    const fontSize = fitFontSize('Ana', { width: 1000, height: 50 }, 100);

    expect(fontSize).toBeGreaterThan(38);
    expect(fontSize).toBeLessThanOrEqual(40);
  });

  it('shrinks a short word instead of breaking it', () => {
    expect(fitFontSize('奖'.repeat(10), { width: 300, height: 1000 }, 100)).toBeLessThanOrEqual(30);
  });

  it.each([' ', '-'])('wraps at "%s" instead of shrinking', (separator) => {
    expect(fitFontSize(`奖奖奖${separator}奖奖奖`, { width: 200, height: 130 }, 50)).toBe(50);
  });

  it('breaks 40 characters without spaces into lines that fit', () => {
    const fontSize = fitFontSize('奖'.repeat(40), { width: 300, height: 150 }, 100);

    const lineCount = Math.ceil(40 / Math.floor(300 / fontSize));
    expect(lineCount).toBeGreaterThan(1);
    expect(lineCount * fontSize * 1.25).toBeLessThanOrEqual(150);
  });

  it('returns the minimum size for a box that is too small', () => {
    expect(fitFontSize('Maximiliana', { width: 5, height: 5 }, 44)).toBe(10);
  });
});
