import { createHash } from 'node:crypto';

import { createSharePayload } from '../../../src/domain/sharePayload';
import { getTheme } from '../../../src/theme/themes';
import { createWheel } from '../../../test/factories';
import { CONTENT_SECURITY_POLICY } from './layout';
import { renderWheelPage } from './wheelPage';

function renderWheel(overrides = {}, storeUrls = {}) {
  return renderWheelPage(createSharePayload(createWheel(overrides)), 'K7QM2XRD', storeUrls);
}

describe('renderWheelPage', () => {
  it('links to the app', () => {
    expect(renderWheel()).toContain('href="spinlight://w/K7QM2XRD">Open in Spinlight</a>');
  });

  it('shows the code in two groups', () => {
    expect(renderWheel()).toContain('K7QM 2XRD');
  });

  it('escapes the name in text and in attributes', () => {
    const page = renderWheel({ name: `"><script>'&` });
    expect(page).not.toContain('<script');
    expect(page).toContain('content="&quot;&gt;&lt;script&gt;&#39;&amp;"');
  });

  it('draws a segment in the color of each option', () => {
    const page = renderWheel({ options: [{ color: '#112233' }, { color: '#445566' }] });
    expect(page).toMatch(/fill="#112233".*fill="#445566"/);
  });

  it('is the same for any weights', () => {
    const [evenPage, unevenPage] = [1, 1000].map((weight) =>
      renderWheel({ oddsMode: 'weighted', hiddenOdds: true, options: [{ weight }, { weight: 1 }] }),
    );
    expect(unevenPage).toBe(evenPage);
  });

  it('links only to the configured stores', () => {
    const page = renderWheel({}, { playStore: 'https://store.example/?id=1&hl=en' });
    expect(page).toContain('href="https://store.example/?id=1&amp;hl=en">Google Play</a>');
    expect(page).not.toContain('App Store');
  });

  it('omits the store section when no store is configured', () => {
    expect(renderWheel()).not.toContain('have Spinlight yet');
  });

  it('has the stylesheet that the content security policy allows', () => {
    const [, stylesheet] = /<style>(.*)<\/style>/s.exec(renderWheel());
    const expectedHash = createHash('sha256').update(stylesheet).digest('base64');
    expect(CONTENT_SECURITY_POLICY).toContain(`'sha256-${expectedHash}'`);
  });

  it.each(['background', 'surface', 'text', 'accent'])('uses the %s color of Gala', (name) => {
    expect(renderWheel()).toContain(`--${name}: ${getTheme(0).colors[name]};`);
  });
});
