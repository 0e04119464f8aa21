import { parseHexColor } from './colors';

describe('parseHexColor', () => {
  it.each(['#FF8800', 'ff8800', ' #f80 ', '# ff 88 00'])('reads %j', (text) => {
    expect(parseHexColor(text)).toBe('#FF8800');
  });

  it.each(['', '#FF88', '#FF880080', '#GG8800', 'orange'])('refuses %j', (text) => {
    expect(parseHexColor(text)).toBeNull();
  });
});
