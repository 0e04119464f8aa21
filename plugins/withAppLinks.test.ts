import withAppLinks from './withAppLinks';

const config = { name: 'Spinlight', slug: 'spinlight' };

describe('withAppLinks', () => {
  it.each([undefined, ''])('claims no links when shareUrl is %p', (shareUrl) => {
    expect(withAppLinks(config, { shareUrl })).toEqual({ name: 'Spinlight', slug: 'spinlight' });
  });

  it.each([
    'https://share.example.com/',
    'HTTPS://Share.Example.com',
    'https://share.example.com:443',
  ])('normalizes %s to its host', (shareUrl) => {
    const { ios } = withAppLinks(config, { shareUrl });
    expect(ios.associatedDomains).toEqual(['applinks:share.example.com']);
  });

  it('separates the port from the host in the Android intent filter', () => {
    const { android } = withAppLinks(config, { shareUrl: 'https://share.example.com:8443' });
    expect(android.intentFilters[0].data).toMatchObject({
      host: 'share.example.com',
      port: '8443',
    });
  });

  it.each([
    'share.example.com',
    'http://share.example.com',
    'https://share.example.com/w',
    'https://share.example.com?code=1',
    'https://user@share.example.com',
  ])('rejects %s', (shareUrl) => {
    expect(() => withAppLinks(config, { shareUrl })).toThrow(
      'EXPO_PUBLIC_SHARE_URL must be an HTTPS origin',
    );
  });
});
