import { parseConfig } from './config';

const DATABASE_URL = 'postgresql://spinlight@localhost/spinlight';

describe('parseConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: undefined,
    });
  });

  it('treats a blank variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: ' ' }).port).toBe(3000);
  });

  it('splits TRUSTED_PROXIES at commas', () => {
    const config = parseConfig({ DATABASE_URL, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,::1' });
    expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/spinlight'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['TRUSTED_PROXIES', 'true'],
    ['READ_LIMIT_PER_MINUTE', '0'],
    ['PUBLISH_LIMIT_PER_MINUTE', '1.5'],
    ['LOG_LEVEL', 'verbose'],
    ['APP_STORE_URL', 'javascript:alert(1)'],
    ['PLAY_STORE_URL', 'store.example'],
  ])('names %s when its value is %p', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
  });

  it('omits an invalid DATABASE_URL from the error', () => {
    expect(() => parseConfig({ DATABASE_URL: 'user:secret@localhost' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('secret') }),
    );
  });
});
