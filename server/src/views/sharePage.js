import { formatDate } from '@jemok/domain/dateText.js';
import { describeEstimateLines } from '@jemok/domain/estimateText.js';
import { formatNumber, formatWon } from '@jemok/domain/money.js';
import { html } from 'hono/html';
import { renderPublicLayout } from './publicLayout.js';
import { SHARE_PAGE_TEXTS } from './sharePageTexts.js';

/** An SVG, because the Content-Security-Policy allows no style attribute. */
function renderPartsBar(lines) {
  const parts = lines.filter(({ isDeduction, amount }) => !isDeduction && amount > 0);
  const sumAmounts = (someParts) => someParts.reduce((sum, { amount }) => sum + amount, 0);
  const toPercent = (amount) => `${((amount / sumAmounts(parts)) * 100).toFixed(2)}%`;
  const segments = parts.map(({ type, amount }, index) => {
    const x = toPercent(sumAmounts(parts.slice(0, index)));
    return html`<rect class="${type}" x="${x}" width="${toPercent(amount)}" height="100%" />`;
  });
  return html`<svg class="bar" aria-hidden="true">${segments}</svg>`;
}

function renderLine({ type, label, basis, note, amount, isDeduction }) {
  return html`<li class="line ${isDeduction ? 'deduction' : type}">
    <p class="label">${label}</p>
    <p class="amount">${isDeduction ? '−' : ''}${formatNumber(amount)}</p>
    <p class="basis">${basis}${note && html`<br />${note}`}</p>
  </li>`;
}

function renderBreakdown({ estimate, rateTable }, language) {
  const texts = SHARE_PAGE_TEXTS[language];
  const lines = describeEstimateLines({ estimate, rateTable, language });
  const total = formatWon(estimate.total, language);
  return html`<section class="card">
    <h2>${texts.estimatedTotal}</h2>
    <p class="total">${total}</p>
    ${renderPartsBar(lines)}
    <ul>
      ${lines.map(renderLine)}
    </ul>
    <p class="sum"><span>${texts.total}</span> <span>${total}</span></p>
  </section>`;
}

function renderFact([label, value]) {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderFacts({ estimate, createdAt, expiresAt }, language) {
  const texts = SHARE_PAGE_TEXTS[language];
  const { injury, faultPct } = estimate.inputs;
  const facts = [
    [texts.grade, texts.formatGrade(injury.grade)],
    [texts.rateTableVersion, estimate.rateTableVersion],
    [texts.issuedOn, formatDate(createdAt, language)],
    [texts.expiresOn, formatDate(expiresAt, language)],
  ];
  return html`<dl class="card">
    ${facts.map(renderFact)}
    <div class="fault">
      <dt>${texts.fault}</dt>
      <dd>${texts.formatFault(faultPct)}</dd>
      <dd>${texts.faultNote}</dd>
    </div>
  </dl>`;
}

function renderMessage(message, texts) {
  return html`<section class="card">
    <h2>${texts.message}</h2>
    <p class="message">${message}</p>
  </section>`;
}

/** `share` holds only the link and its snapshot: no accident or user field can reach the page. */
export function renderSharePage(share, language) {
  const texts = SHARE_PAGE_TEXTS[language];
  return renderPublicLayout({
    language,
    brand: texts.brand,
    title: `${texts.title} · ${texts.brand}`,
    description: texts.notices.preview.body,
    heading: html`<h1>${texts.title}</h1>
      <p class="subtitle">${texts.subtitle}</p>`,
    content: [
      renderBreakdown(share, language),
      renderFacts(share, language),
      share.message && renderMessage(share.message, texts),
      html`<p class="notice"><strong>${texts.noticeTitle}</strong> ${texts.noticeBody}</p>`,
      html`<footer>${texts.footer}</footer>`,
    ],
  });
}
