import { html, raw } from 'hono/html';
import { isOperator } from '../../services/staffAccounts.js';
import { LOGO_SVG } from '../../views/theme.js';
import { changeQuery, createPath } from '../paths.js';
import { renderHint, renderIcon, renderNotice } from './components.js';

const SECTIONS = [
  { name: 'requests', path: '/requests', icon: 'clipboard-list' },
  { name: 'partners', path: '/partners', icon: 'building-2' },
  { name: 'rateTables', path: '/rate-tables', icon: 'calculator' },
  { name: 'staff', path: '/staff', icon: 'users' },
  { name: 'activity', path: '/activity', icon: 'history' },
];

function renderNavigation({ texts }, currentSection) {
  return html`<nav class="navigation" aria-label="${texts.common.mainMenu}">
    ${SECTIONS.map(
      ({ name, path, icon }) =>
        html`<a href="${createPath(path)}" aria-current="${String(name === currentSection)}">
          ${renderIcon(icon)}${texts.sections[name]}
        </a>`,
    )}
  </nav>`;
}

function renderTopBar(page, section) {
  const { texts, staff } = page;
  const { code, name } = texts.otherLanguage;
  return html`<div class="top-bar">
    <a class="brand" href="${createPath('/requests')}"> ${raw(LOGO_SVG)}${texts.brand} </a>
    ${staff && isOperator(staff) && renderNavigation(page, section)}
    <div class="account">
      ${staff && html`<span class="secondary account-email">${staff.email}</span>`}
      <a class="header-link" lang="${code}" href="${changeQuery(page, { lang: code })}">${name}</a>
      ${
        staff &&
        html`<form method="post" action="${createPath('/sign-out')}">
          <button class="header-link">${texts.common.signOut}</button>
        </form>`
      }
    </div>
  </div>`;
}

function renderTitleBar({ texts }, { title, subtitle, backPath, actions }) {
  return html`<div class="title-bar">
    <div class="title-group">
      ${
        backPath &&
        html`<a class="header-link" href="${backPath}" aria-label="${texts.common.back}">
          ${renderIcon('chevron-left')}
        </a>`
      }
      <div>
        <h1>${title}</h1>
        ${subtitle && renderHint(subtitle)}
      </div>
    </div>
    ${actions && html`<div class="inline">${actions}</div>`}
  </div>`;
}

/**
 * @param {{ title, section?, subtitle?, backPath?, actions?, tabs?, hero? }} options `hero`
 * replaces the title bar and narrows the page.
 */
export function renderLayout(page, options, content) {
  const containerClass = options.hero ? 'container narrow' : 'container';
  return html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${options.title} · ${page.texts.brand}</title>
        <link rel="icon" href="${createPath('/assets/favicon.svg')}" />
        <link rel="stylesheet" href="${createPath('/assets/styles.css')}" />
        <script src="${createPath('/assets/submitOnce.js')}" defer></script>
      </head>
      <body>
        <header class="site-header">
          <div class="${containerClass}">
            ${renderTopBar(page, options.section)} ${options.hero ?? renderTitleBar(page, options)}
            ${options.tabs}
          </div>
        </header>
        <main class="${containerClass} stack">
          ${page.notice && renderNotice('success', page.notice)} ${content}
        </main>
      </body>
    </html>`;
}

/** Sets two stacks side by side on a desk, and one above the other on a phone. */
export function renderColumns(mainContent, sideContent) {
  return html`<div class="columns">
    <div class="stack">${mainContent}</div>
    <div class="stack">${sideContent}</div>
  </div>`;
}
