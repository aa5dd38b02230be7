import { html } from 'hono/html';
import { describeProblem } from '../texts/index.js';
import { renderNotice } from './components.js';

/** Bundles what the field renderers need: the typed `values` and the `problems` with them. */
export function createForm({ texts }, { values = {}, problems = [] }) {
  return { texts, values, problems };
}

/** A false or undefined value omits the attribute. */
function renderAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => value !== false && value !== undefined)
    .map(([name, value]) => html` ${name}="${value === true ? '' : value}"`);
}

function renderField(form, { name, label, hint, unit, attributes }, renderControl) {
  const problem = form.problems.find(({ field }) => field === name);
  const message = problem && describeProblem(form.texts, problem);
  const controlAttributes = renderAttributes({
    id: name,
    name,
    'aria-invalid': problem && 'true',
    'aria-describedby': (message ?? hint) && `${name}-description`,
    // Focus scrolls the first invalid field into view.
    autofocus: Boolean(problem) && problem === form.problems[0],
    ...attributes,
  });
  const descriptionClass = problem ? 'field-error' : 'secondary';
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <div class="control">
      ${renderControl(controlAttributes, form.values[name] ?? '')}
      ${unit && html`<span class="secondary">${unit}</span>`}
    </div>
    ${
      (message ?? hint) &&
      html`<p id="${name}-description" class="${descriptionClass}">${message ?? hint}</p>`
    }
  </div>`;
}

/** @param {{ name, label, hint?, unit?, attributes? }} field */
export function renderInput(form, field) {
  return renderField(
    form,
    field,
    (attributes, value) => html`<input ${attributes} value="${value}" />`,
  );
}

export function renderEmailInput(form, { label, hint, autocomplete = 'off' }) {
  const attributes = { type: 'email', autocomplete, required: true };
  return renderInput(form, { name: 'email', label, hint, attributes });
}

export function renderTextArea(form, field) {
  return renderField(
    form,
    field,
    (attributes, value) => html`<textarea rows="3" ${attributes}>${value}</textarea>`,
  );
}

/** `field.options` are `[value, label]` pairs. */
export function renderSelect(form, field) {
  return renderField(form, field, (attributes, selectedValue) => {
    const options = field.options.map(
      ([value, label]) =>
        html`<option value="${value}" ${value === selectedValue && 'selected'}>${label}</option>`,
    );
    return html`<select ${attributes}>
      ${options}
    </select>`;
  });
}

/** A ticked box submits Y, as a partner file writes it. */
export function renderCheckbox(form, { name, label }) {
  return html`<label class="checkbox">
    <input type="checkbox" name="${name}" value="Y" ${form.values[name] === 'Y' && 'checked'} />
    ${label}
  </label>`;
}

export function renderHiddenInputs(values) {
  return Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

/** `intent` tells the route which of a page's actions was chosen. */
export function renderSubmit(label, { intent, style = '', attributes } = {}) {
  const buttonAttributes = { name: intent && 'intent', value: intent, ...attributes };
  return html`<button class="button ${style}" ${renderAttributes(buttonAttributes)}>
    ${label}
  </button>`;
}

/** Renders a form that posts to the current page. */
export function renderForm(content, attributes = {}) {
  return html`<form method="post" ${renderAttributes({ class: 'stack', ...attributes })}>
    ${content}
  </form>`;
}

/** Renders the problems that belong to no field. */
export function renderFormProblems({ texts, problems }) {
  return problems
    .filter(({ field }) => !field)
    .map((problem) => renderNotice('danger', describeProblem(texts, problem)));
}

/** For a long form, whose invalid fields may be out of view. */
export function renderErrorSummary({ texts, problems }) {
  return problems.length > 0 && renderNotice('danger', texts.common.fixErrors);
}
