import { createHash } from 'node:crypto';
import { html, raw } from 'hono/html';
import { PUBLIC_CSS } from './publicStyles.js';
import { LOGO_SVG } from './theme.js';

const STYLE_ELEMENT = raw(`<style>${PUBLIC_CSS}</style>`);

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(PUBLIC_CSS).digest('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** `title` and `description` appear in link previews and browser history: no personal data. */
export function renderPublicLayout({ language, brand, title, description, heading, content }) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div>
            <p class="brand">${raw(LOGO_SVG)} ${brand}</p>
            ${heading}
          </div>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}
