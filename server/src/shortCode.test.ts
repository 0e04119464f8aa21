import { generateShortCode, parseShortCode } from './shortCode';

describe('generateShortCode', () => {
  it('uses the whole RFC 4648 base32 alphabet and nothing else', () => {
    const characters = new Set(Array.from({ length: 1000 }, generateShortCode).join(''));
    expect([...characters].sort().join('')).toBe('234567ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  });
});

describe('parseShortCode', () => {
  it.each(['BOIK7QM2', 'boik7qm2', 'BOIK-7QM2', 'BOIK 7QM2', 'BOIK7QM2).', '801K7QM2'])(
    'reads %p as BOIK7QM2',
    (text) => {
      expect(parseShortCode(text)).toBe('BOIK7QM2');
    },
  );

  it.each(['', 'BOIK7QM', 'BOIK7QM22', 'BOIK7QM9', 'BOIK7QM\0'])('rejects %j', (text) => {
    expect(parseShortCode(text)).toBeNull();
  });
});
