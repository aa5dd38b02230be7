import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { html, raw } from 'hono/html';
import { changeQuery } from '../paths.js';

const require = createRequire(import.meta.url);
const iconSvgs = new Map();

const NOTICE_ICONS = {
  success: 'circle-check',
  info: 'info',
  warning: 'triangle-alert',
  danger: 'circle-alert',
};

/** `name` is a lucide icon. Its file is read on first use, because the package holds thousands. */
export function renderIcon(name) {
  if (!iconSvgs.has(name)) {
    const svg = readFileSync(require.resolve(`lucide-static/icons/${name}.svg`), 'utf8');
    iconSvgs.set(name, svg.replace(/\s+/g, ' '));
  }
  return html`<span class="icon" aria-hidden="true">${raw(iconSvgs.get(name))}</span>`;
}

export function renderTile({ icon, tone }) {
  return html`<span class="tile tone-${tone}">${renderIcon(icon)}</span>`;
}

export function renderChip(label, { tone, icon }) {
  return html`<span class="chip tone-${tone}">${icon && renderIcon(icon)}${label}</span>`;
}

export function renderNotice(tone, text) {
  return html`<div class="notice tone-${tone}" role="${tone === 'danger' ? 'alert' : 'status'}">
    ${renderIcon(NOTICE_ICONS[tone])}
    <p>${text}</p>
  </div>`;
}

export function renderLinkButton(label, href, { style = '', icon } = {}) {
  return html`<a class="button ${style}" href="${href}">${icon && renderIcon(icon)}${label}</a>`;
}

export function renderCard(title, content) {
  return html`<section class="card stack">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderHint(text) {
  return html`<p class="secondary">${text}</p>`;
}

export function renderEmptyState({ icon, title, text, action }) {
  return html`<section class="card empty-state">
    ${renderTile({ icon, tone: 'info' })}
    <h2>${title}</h2>
    ${renderHint(text)} ${action}
  </section>`;
}

/** `facts` are `[label, value]` pairs; a falsy entry is left out. */
export function renderFacts(facts) {
  return html`<dl class="facts">
    ${facts.filter(Boolean).map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

export function renderList(items) {
  return html`<ul class="card list">
    ${items}
  </ul>`;
}

/** A list inside a card. */
export function renderPlainList(items) {
  return html`<ul class="plain-list">
    ${items}
  </ul>`;
}

/** Renders a list row, which is a link when `href` is given. Falsy `lines` are left out. */
export function renderListItem({ href, tile, title, lines = [], aside }) {
  const content = html`${tile && renderTile(tile)}
    <div class="list-content">
      <div class="list-text">
        <strong>${title}</strong> ${lines.filter(Boolean).map(renderHint)}
      </div>
      ${aside && html`<div class="inline">${aside}</div>`}
    </div>`;
  if (!href) return html`<li><div class="list-row">${content}</div></li>`;
  return html`<li>
    <a class="list-row" href="${href}">${content}${renderIcon('chevron-right')}</a>
  </li>`;
}

export function renderPager(page, { nextCursor }) {
  const { common } = page.texts;
  if (!page.query.after && !nextCursor) return null;
  const renderLink = (label, after) =>
    renderLinkButton(label, changeQuery(page, { after }), { style: 'outline compact' });
  return html`<nav class="inline pager" aria-label="${common.pages}">
    ${page.query.after && renderLink(common.firstPage, null)}
    ${nextCursor && renderLink(common.nextPage, nextCursor)}
  </nav>`;
}

export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}
