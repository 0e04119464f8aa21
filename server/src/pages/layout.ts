import { createHash } from 'node:crypto';

import { html, type Html } from './html';
import { STYLESHEET } from './stylesheet';

const stylesheetHash = createHash('sha256').update(STYLESHEET).digest('base64');

/** Allows the one inline stylesheet and nothing else. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${stylesheetHash}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

// Outside the html tag, whose white space Prettier reformats: the hash covers the exact text.
const STYLE_ELEMENT: Html = { markup: `<style>${STYLESHEET}</style>` };

/** A title with more UTF-16 code units than this is set in smaller type. */
const LONG_TITLE_LENGTH = 28;

interface PageContent {
  readonly title: string;
  readonly description: string;
  readonly illustration: Html;
  readonly sections: Html[];
}

export function renderPage({ title, description, illustration, sections }: PageContent): string {
  const titleClass = title.length > LONG_TITLE_LENGTH ? 'long' : '';
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#080A16" />
        <meta property="og:site_name" content="Spinlight" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title} · Spinlight</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>
          ${illustration}
          <div class="content">
            <header>
              <p class="label brand">Spinlight</p>
              <h1 class="${titleClass}" dir="auto">${title}</h1>
              <p>${description}</p>
            </header>
            ${sections}
          </div>
        </main>
      </body>
    </html>`.markup;
}
