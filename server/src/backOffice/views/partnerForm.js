import { WEEKDAYS } from '@jemok/domain/openingHours.js';
import { html } from 'hono/html';
import { renderCard, renderHint } from './components.js';
import {
  renderCheckbox,
  renderErrorSummary,
  renderForm,
  renderInput,
  renderSelect,
  renderSubmit,
  renderTextArea,
} from './fields.js';
import { listRegionOptions } from './partnerParts.js';

const CARE_FIELDS = ['acceptsAutoInsurance', 'inpatient', 'outpatient'];

function describeField({ texts }, name, properties) {
  return { name, label: texts.partnerFields[name], ...properties };
}

function renderPartnerInput(form, name, properties) {
  return renderInput(form, describeField(form, name, properties));
}

function renderBasics(form) {
  const { partners, partnerTypes } = form.texts;
  return renderCard(partners.basics, [
    renderPartnerInput(form, 'name', { attributes: { required: true, autocomplete: 'off' } }),
    html`<div class="field-grid">
      ${renderSelect(form, describeField(form, 'type', { options: Object.entries(partnerTypes) }))}
      ${renderPartnerInput(form, 'phone', { attributes: { type: 'tel', autocomplete: 'off' } })}
    </div>`,
    renderPartnerInput(form, 'externalId', { hint: partners.externalIdHint }),
  ]);
}

function renderLocation(form, language) {
  const { partners } = form.texts;
  const options = [['', partners.regionFromAddress], ...listRegionOptions(language)];
  const attributes = { inputmode: 'decimal' };
  return renderCard(partners.location, [
    renderPartnerInput(form, 'address'),
    renderSelect(form, describeField(form, 'region', { options })),
    html`<div class="field-grid">
      ${['lat', 'lng'].map((name) => renderPartnerInput(form, name, { attributes }))}
    </div>`,
    renderHint(partners.coordinatesHint),
  ]);
}

function renderCare(form) {
  const { partners } = form.texts;
  return renderCard(partners.care, [
    renderHint(partners.careHint),
    html`<div class="checkbox-row">
      ${CARE_FIELDS.map((name) => renderCheckbox(form, describeField(form, name)))}
    </div>`,
    renderPartnerInput(form, 'departments', { hint: partners.departmentsHint }),
  ]);
}

function renderHours(form) {
  const { partners, partnerFields } = form.texts;
  return renderCard(partnerFields.weeklyHours, [
    renderHint(partners.weeklyHoursHint),
    html`<div class="field-grid dense">
      ${WEEKDAYS.map((weekday) => renderPartnerInput(form, weekday))}
    </div>`,
    renderTextArea(form, describeField(form, 'hours', { hint: partners.hoursHint })),
  ]);
}

export function renderPartnerForm({ language }, form) {
  return renderForm([
    renderErrorSummary(form),
    renderBasics(form),
    renderLocation(form, language),
    renderCare(form),
    renderHours(form),
    renderSubmit(form.texts.partners.save),
  ]);
}
