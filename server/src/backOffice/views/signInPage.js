import { html } from 'hono/html';
import { createPath } from '../paths.js';
import { renderHint, renderLinkButton, renderNotice } from './components.js';
import {
  createForm,
  renderEmailInput,
  renderForm,
  renderFormProblems,
  renderHiddenInputs,
  renderInput,
  renderSubmit,
} from './fields.js';
import { renderLayout } from './layout.js';

function renderEmailStep(form) {
  const { signIn } = form.texts;
  return [
    renderEmailInput(form, { label: signIn.email, autocomplete: 'email' }),
    renderSubmit(signIn.sendCode),
    renderHint(signIn.noAccount),
  ];
}

function renderCodeStep(form) {
  const { signIn } = form.texts;
  const { email } = form.values;
  const style = 'outline compact';
  return [
    renderNotice('info', signIn.codeSent(email)),
    renderHiddenInputs({ email }),
    renderInput(form, {
      name: 'code',
      label: signIn.code,
      attributes: { inputmode: 'numeric', autocomplete: 'one-time-code', autofocus: true },
    }),
    renderSubmit(signIn.title, { intent: 'verify' }),
    html`<div class="button-row">
      ${renderSubmit(signIn.resend, { intent: 'resend', style })}
      ${renderLinkButton(signIn.changeEmail, createPath('/sign-in'), { style })}
    </div>`,
  ];
}

export function renderSignInPage(page, data) {
  const { signIn } = page.texts;
  const form = createForm(page, data);
  const hero = html`<div class="hero stack">
    <h1>${signIn.headline[0]} <em>${signIn.headline[1]}</em></h1>
    ${renderHint(signIn.audience)}
  </div>`;
  const step = data.isCodeSent ? renderCodeStep(form) : renderEmailStep(form);
  return renderLayout(
    page,
    { title: signIn.title, hero },
    renderForm([renderFormProblems(form), step]),
  );
}
