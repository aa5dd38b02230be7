import { formatDate } from '@jemok/domain/dateText.js';
import { formatNumber } from '@jemok/domain/money.js';
import { html } from 'hono/html';
import { changeQuery, createPath } from '../paths.js';
import { describeChange, describeRowProblem, listImportWarnings } from '../texts/index.js';
import {
  joinParts,
  renderChip,
  renderEmptyState,
  renderLinkButton,
  renderList,
  renderListItem,
  renderNotice,
  renderPager,
} from './components.js';
import { renderForm, renderSubmit } from './fields.js';
import { renderLayout } from './layout.js';

const OUTCOME_TONES = {
  added: 'success',
  changed: 'info',
  unchanged: 'neutral',
  refused: 'danger',
};

function countWrittenRows({ summary }) {
  return summary.added + summary.changed;
}

function renderOutcomeCounts(page, { summary }, currentOutcome) {
  const { imports } = page.texts;
  const links = Object.entries(OUTCOME_TONES).map(([outcome, tone]) => {
    const href = changeQuery(page, { outcome, after: null });
    return html`<a class="card" href="${href}" aria-current="${String(outcome === currentOutcome)}">
      ${renderChip(imports.outcomes[outcome], { tone })}
      <span class="amount">${formatNumber(summary[outcome])}</span>
    </a>`;
  });
  return html`<nav class="stats" aria-label="${imports.outcomeFilter}">${links}</nav>`;
}

function renderStateNotice({ texts, language }, partnerImport) {
  const { imports } = texts;
  if (partnerImport.committedAt) {
    const time = formatDate(partnerImport.committedAt, language, 'dateTime');
    return renderNotice('success', imports.resultNotice(time));
  }
  const hasChanges = countWrittenRows(partnerImport) > 0;
  return renderNotice('info', hasChanges ? imports.previewNotice : imports.nothingToImport);
}

function renderActions({ texts }, partnerImport) {
  const { imports } = texts;
  const rowCount = countWrittenRows(partnerImport);
  return html`<div class="button-row">
    ${renderLinkButton(imports.chooseAnother, createPath('/imports'), { style: 'outline' })}
    ${
      partnerImport.committedAt
        ? renderLinkButton(imports.viewPartners, createPath('/partners'))
        : rowCount > 0 && renderForm(renderSubmit(imports.commit(rowCount)))
    }
  </div>`;
}

function renderRow(page, row) {
  const { texts, language } = page;
  return renderListItem({
    title: joinParts([texts.imports.row(row.rowNumber), row.name]),
    lines: [
      row.outcome === 'added' && row.values.address,
      ...row.changes.map((change) => describeChange(language, change)),
      ...row.problems.map((problem) => describeRowProblem(texts, problem)),
    ],
  });
}

export function renderImportReportPage(page, { partnerImport, outcome, result }) {
  const { imports } = page.texts;
  const options = {
    title: partnerImport.committedAt ? imports.resultTitle : imports.previewTitle,
    subtitle: joinParts([partnerImport.fileName, imports.formats[partnerImport.format]]),
    section: 'partners',
    backPath: createPath('/imports'),
  };
  return renderLayout(page, options, [
    renderStateNotice(page, partnerImport),
    renderOutcomeCounts(page, partnerImport, outcome),
    listImportWarnings(page.texts, partnerImport).map((text) => renderNotice('warning', text)),
    renderActions(page, partnerImport),
    html`<h2>${imports.outcomes[outcome]}</h2>`,
    result.items.length > 0
      ? renderList(result.items.map((row) => renderRow(page, row)))
      : renderEmptyState({ icon: 'inbox', title: imports.noRows, text: imports.noRowsText }),
    renderPager(page, result),
  ]);
}
