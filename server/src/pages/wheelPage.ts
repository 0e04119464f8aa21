import type { SharePayload } from '../../../src/domain/sharePayload';
import type { Config } from '../config';
import { html, type Html } from './html';
import { renderPage } from './layout';
import { renderWheelIllustration } from './wheelIllustration';

function renderStoreLinks({ appStore, playStore }: Config['storeUrls']): Html {
  const links = [
    { label: 'App Store', url: appStore },
    { label: 'Google Play', url: playStore },
  ].flatMap(({ label, url }) => (url ? html`<a class="button" href="${url}">${label}</a>` : []));
  if (links.length === 0) return html``;
  return html`<div class="stores">
    <p class="hint">Don’t have Spinlight yet?</p>
    ${links}
  </div>`;
}

export function renderWheelPage(
  { name, options }: SharePayload,
  code: string,
  storeUrls: Config['storeUrls'],
): string {
  const colors = options.map((option) => option.color);
  return renderPage({
    title: name,
    description: `Shared with you · ${options.length} options`,
    illustration: renderWheelIllustration(colors, { isLit: true }),
    sections: [
      html`<a class="button primary" href="spinlight://w/${code}">Open in Spinlight</a>`,
      html`<div class="details">
        <p class="label">Short code</p>
        <p class="code" translate="no">${code.slice(0, 4)} ${code.slice(4)}</p>
        <p class="hint">Or tap Import in the app and enter this code.</p>
      </div>`,
      renderStoreLinks(storeUrls),
    ],
  });
}
