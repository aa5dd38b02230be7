import { html } from 'hono/html';
import { createPath } from '../paths.js';
import { renderCard, renderFacts, renderHint, renderLinkButton } from './components.js';
import {
  createForm,
  renderCheckbox,
  renderForm,
  renderInput,
  renderSelect,
  renderSubmit,
} from './fields.js';
import { renderColumns, renderLayout } from './layout.js';

function renderUploadForm(form) {
  const { imports } = form.texts;
  const fields = [
    renderInput(form, {
      name: 'file',
      label: imports.file,
      hint: imports.fileHint,
      attributes: { type: 'file', accept: '.csv,.tsv,.txt,.xlsx', required: true },
    }),
    renderSelect(form, {
      name: 'encoding',
      label: imports.encoding,
      hint: imports.encodingHint,
      options: Object.entries(imports.encodings),
    }),
    html`<div>
      ${renderCheckbox(form, { name: 'acceptsAutoInsurance', label: imports.insuranceStatement })}
      ${renderHint(imports.insuranceHint)}
    </div>`,
    renderSubmit(imports.check),
    renderHint(imports.checkHint),
  ];
  return renderForm(fields, { class: 'card stack', enctype: 'multipart/form-data' });
}

export function renderImportFormPage(page, data) {
  const { imports } = page.texts;
  const templateLink = renderLinkButton(
    imports.downloadTemplate,
    createPath('/imports/template.csv'),
    { style: 'outline', icon: 'download' },
  );
  return renderLayout(
    page,
    { title: imports.title, section: 'partners', backPath: createPath('/partners') },
    renderColumns(renderUploadForm(createForm(page, data)), [
      renderCard(imports.formats.template, [
        renderHint(imports.templateText),
        renderFacts(imports.templateExamples),
        templateLink,
      ]),
      renderCard(imports.formats.hira, renderHint(imports.hiraText)),
    ]),
  );
}
