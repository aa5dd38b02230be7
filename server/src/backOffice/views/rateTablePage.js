import { formatDate } from '@jemok/domain/dateText.js';
import { html } from 'hono/html';
import { CONSOLATION_FIELDS, GENERAL_RATE_FIELDS } from '../../services/rateTableFields.js';
import { createPath } from '../paths.js';
import {
  renderCard,
  renderChip,
  renderFacts,
  renderHint,
  renderLinkButton,
  renderList,
  renderListItem,
} from './components.js';
import { renderColumns, renderLayout } from './layout.js';
import { formatRate, getRateLabel } from './rateParts.js';

function formatPublishedTime({ texts, language }, { publishedAt }) {
  return texts.rateTables.published(formatDate(publishedAt, language, 'dateTime'));
}

function renderRates(page, rateTable, fields) {
  return renderFacts(
    fields.map((field) => [getRateLabel(page, field), formatRate(page, rateTable, field)]),
  );
}

export function renderRateTablePage(page, { history, rateTable }) {
  const { rateTables, rateFields } = page.texts;
  const renderCurrentChip = (table) =>
    table === history[0] && renderChip(rateTables.current, { tone: 'success', icon: 'check' });

  const summaryCard = html`<section class="card stack">
    <div>
      <div class="inline spread">
        <h2 class="amount">${rateTable.version}</h2>
        ${renderCurrentChip(rateTable)}
      </div>
      ${renderHint(formatPublishedTime(page, rateTable))}
    </div>
    ${renderRates(page, rateTable, GENERAL_RATE_FIELDS)}
    ${renderHint(`${rateFields.source}: ${rateTable.source}`)}
  </section>`;
  const consolationCard = renderCard(
    rateTables.consolation,
    html`<div class="two-column-facts">${renderRates(page, rateTable, CONSOLATION_FIELDS)}</div>`,
  );
  const historyItems = history.map((table) =>
    renderListItem({
      href: createPath('/rate-tables', { version: table.version }),
      title: table.version,
      lines: [formatPublishedTime(page, table)],
      aside: renderCurrentChip(table),
    }),
  );

  const actions = renderLinkButton(rateTables.create, createPath('/rate-tables/new'), {
    style: 'accent',
    icon: 'plus',
  });
  return renderLayout(
    page,
    { title: rateTables.title, section: 'rateTables', actions },
    renderColumns(
      [summaryCard, consolationCard],
      [html`<h2>${rateTables.history}</h2>`, renderList(historyItems)],
    ),
  );
}
