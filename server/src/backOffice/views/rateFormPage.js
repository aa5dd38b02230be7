import { html } from 'hono/html';
import { CONSOLATION_FIELDS, GENERAL_RATE_FIELDS } from '../../services/rateTableFields.js';
import { createPath } from '../paths.js';
import { renderCard, renderHint } from './components.js';
import {
  createForm,
  renderCheckbox,
  renderErrorSummary,
  renderForm,
  renderInput,
  renderSubmit,
  renderTextArea,
} from './fields.js';
import { renderColumns, renderLayout } from './layout.js';
import { getRateLabel } from './rateParts.js';

function renderRateInput(form, name) {
  const { common, rateTables } = form.texts;
  const properties =
    name === 'lostIncomeRate'
      ? { hint: rateTables.rateHint, attributes: { inputmode: 'decimal', required: true } }
      : { unit: common.won, attributes: { inputmode: 'numeric', required: true } };
  return renderInput(form, { name, label: getRateLabel(form, name), ...properties });
}

function renderLargeChangeCheckbox(form) {
  const name = 'isLargeChangeConfirmed';
  const isNeeded = form.values[name] || form.problems.some(({ code }) => code === 'LARGE_CHANGE');
  return (
    isNeeded && renderCheckbox(form, { name, label: form.texts.rateTables.confirmLargeChange })
  );
}

function renderPublicationCard(form) {
  const { rateTables, rateFields } = form.texts;
  const attributes = { required: true };
  return renderCard(rateTables.publication, [
    renderInput(form, {
      name: 'version',
      label: rateFields.version,
      hint: rateTables.versionHint,
      attributes,
    }),
    renderTextArea(form, {
      name: 'source',
      label: rateFields.source,
      hint: rateTables.sourceHint,
      attributes,
    }),
    renderLargeChangeCheckbox(form),
    renderSubmit(rateTables.preview, { intent: 'preview' }),
  ]);
}

export function renderRateFormPage(page, data) {
  const { rateTables } = page.texts;
  const form = createForm(page, data);
  const renderInputs = (fields) => fields.map((name) => renderRateInput(form, name));
  const rateCards = [
    renderCard(
      rateTables.rates,
      html`<div class="field-grid">${renderInputs(GENERAL_RATE_FIELDS)}</div>`,
    ),
    renderCard(rateTables.consolation, [
      renderHint(rateTables.consolationHint),
      html`<div class="field-grid dense">${renderInputs(CONSOLATION_FIELDS)}</div>`,
    ]),
  ];
  const options = {
    title: rateTables.create,
    subtitle: rateTables.prefilled(data.currentTable.version),
    section: 'rateTables',
    backPath: createPath('/rate-tables'),
  };
  return renderLayout(
    page,
    options,
    renderForm([renderErrorSummary(form), renderColumns(rateCards, renderPublicationCard(form))]),
  );
}
