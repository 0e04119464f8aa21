import { html } from './html';
import { renderPage } from './layout';
import { renderWheelIllustration } from './wheelIllustration';

const UNLIT_COLORS = Array.from({ length: 8 }, (_, index) => (index % 2 ? '#1E2239' : '#2B2F4A'));

// An empty href reloads the current URL.
const RETRY_BUTTON = html`<a class="button primary" href="">Try again</a>`;

const ERROR_PAGES = {
  notFound: {
    title: 'Wheel not found',
    description: 'This link may be mistyped or expired. Links work for one year.',
    sections: [
      html`<div class="details">
        <p class="label">What to do</p>
        <p>Ask the sender for a new link, or scan the wheel’s QR code in Spinlight.</p>
      </div>`,
    ],
  },
  rateLimited: {
    title: 'One moment',
    description: 'Lots of links were just opened from your network. Try again in a minute.',
    sections: [RETRY_BUTTON],
  },
  unavailable: {
    title: 'Back shortly',
    description: 'We can’t load this wheel right now. Keep the link and try again soon.',
    sections: [RETRY_BUTTON],
  },
};

export type ErrorPageKind = keyof typeof ERROR_PAGES;

export function renderErrorPage(kind: ErrorPageKind): string {
  const illustration = renderWheelIllustration(UNLIT_COLORS, { isLit: false });
  return renderPage({ ...ERROR_PAGES[kind], illustration });
}
