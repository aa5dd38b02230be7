import { html } from 'hono/html';
import { renderPublicLayout } from './publicLayout.js';
import { SHARE_PAGE_TEXTS } from './sharePageTexts.js';

const DOCUMENT_ICON = html`<svg
  viewBox="0 0 24 24"
  fill="none"
  stroke="currentColor"
  stroke-width="1.75"
  stroke-linecap="round"
  stroke-linejoin="round"
  aria-hidden="true"
>
  <path d="M5 2.5h9l5 5v14H5zM14 2.5v5h5M9 13h6M9 17h4" />
</svg>`;

function renderNotice(type, language) {
  const { title, body } = SHARE_PAGE_TEXTS[language].notices[type];
  return html`<section lang="${language}">
    <h1>${title}</h1>
    <p>${body}</p>
  </section>`;
}

/**
 * Renders a page in both languages that is the same for every link and every reader.
 * @param {'unavailable' | 'preview' | 'failure'} type
 */
export function renderNoticePage(type) {
  const { ko, en } = SHARE_PAGE_TEXTS;
  return renderPublicLayout({
    language: 'ko',
    brand: `${ko.brand} ${en.brand}`,
    title: `${ko.notices[type].title} · ${ko.brand}`,
    description: ko.notices[type].body,
    content: html`<div class="card status">
      ${DOCUMENT_ICON} ${renderNotice(type, 'ko')} ${renderNotice(type, 'en')}
    </div>`,
  });
}
