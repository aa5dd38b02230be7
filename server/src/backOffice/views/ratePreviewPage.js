import { formatWon } from '@jemok/domain/money.js';
import { html } from 'hono/html';
import { CONSOLATION_FIELDS, RATE_FIELDS } from '../../services/rateTableFields.js';
import {
  joinParts,
  renderCard,
  renderChip,
  renderHint,
  renderListItem,
  renderNotice,
  renderPlainList,
} from './components.js';
import { renderForm, renderHiddenInputs, renderSubmit } from './fields.js';
import { renderColumns, renderLayout } from './layout.js';
import { formatRate, getRateLabel } from './rateParts.js';

function renderTransition(before, after) {
  return html`<span><span class="secondary">${before} →</span> <strong>${after}</strong></span>`;
}

function renderDifferenceChip({ texts, language }, difference) {
  if (difference === 0) return renderChip(texts.rateTables.noChange, { tone: 'neutral' });
  const amount = formatWon(Math.abs(difference), language);
  return difference > 0
    ? renderChip(`+${amount}`, { tone: 'success' })
    : renderChip(`−${amount}`, { tone: 'danger' });
}

function renderExample(page, { name, injury, before, after }) {
  const { texts, language } = page;
  return renderListItem({
    title: texts.rateTables.exampleNames[name],
    lines: [texts.rateTables.example(injury, formatWon(injury.monthlyIncome, language))],
    aside: [
      renderTransition(formatWon(before, language), formatWon(after, language)),
      renderDifferenceChip(page, after - before),
    ],
  });
}

function renderChanges(page, { currentTable, rateTable }) {
  const { rateTables } = page.texts;
  const items = RATE_FIELDS.flatMap((field) => {
    const before = formatRate(page, currentTable, field);
    const after = formatRate(page, rateTable, field);
    if (before === after) return [];
    const group = CONSOLATION_FIELDS.includes(field) && rateTables.consolation;
    const title = joinParts([group, getRateLabel(page, field)]);
    return [renderListItem({ title, aside: renderTransition(before, after) })];
  });
  return items.length > 0 ? renderPlainList(items) : renderHint(rateTables.noChanges);
}

export function renderRatePreviewPage(page, data) {
  const { rateTables } = page.texts;
  const examples = renderPlainList(data.examples.map((example) => renderExample(page, example)));
  const publishForm = renderForm([
    renderHiddenInputs(data.values),
    renderNotice('warning', rateTables.immutable),
    html`<div class="button-row">
      ${renderSubmit(rateTables.edit, { intent: 'edit', style: 'outline' })}
      ${renderSubmit(rateTables.publish, { intent: 'publish' })}
    </div>`,
  ]);
  return renderLayout(
    page,
    { title: rateTables.previewTitle(data.rateTable.version), section: 'rateTables' },
    renderColumns(renderCard(rateTables.examples, examples), [
      renderCard(rateTables.changes, renderChanges(page, data)),
      publishForm,
    ]),
  );
}
