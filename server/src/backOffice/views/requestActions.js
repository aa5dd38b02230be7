import { formatDate } from '@jemok/domain/dateText.js';
import { getKoreaDate } from '@jemok/domain/koreaTime.js';
import { isRequestOpen } from '@jemok/domain/requestStatus.js';
import { html } from 'hono/html';
import { isOperator } from '../../services/staffAccounts.js';
import { createPath } from '../paths.js';
import { renderCard, renderHint, renderLinkButton } from './components.js';
import { createForm, renderForm, renderInput, renderSubmit, renderTextArea } from './fields.js';

/** A second-choice action, which opens when it was just submitted with a problem. */
function renderDisclosure(form, label, content) {
  return html`<details ${form.problems.some(({ field }) => field) && 'open'}>
    <summary class="button outline">${label}</summary>
    ${content}
  </details>`;
}

function renderDeclineForm(form) {
  const { requests } = form.texts;
  return renderForm([
    renderTextArea(form, {
      name: 'reason',
      label: requests.declineReason,
      hint: requests.shownInApp,
      attributes: { required: true },
    }),
    renderSubmit(requests.declineConfirm, { intent: 'decline', style: 'danger' }),
  ]);
}

function renderScheduleForm(form, submitButton) {
  const { common, requests } = form.texts;
  const dateAttributes = { type: 'date', min: getKoreaDate(), required: true };
  const timeAttributes = { type: 'time', required: true };
  return renderForm([
    html`<div class="field-grid">
      ${renderInput(form, { name: 'date', label: requests.date, attributes: dateAttributes })}
      ${renderInput(form, { name: 'time', label: requests.time, attributes: timeAttributes })}
    </div>`,
    renderTextArea(form, {
      name: 'note',
      label: common.optional(requests.note),
      hint: requests.shownInApp,
    }),
    submitButton,
  ]);
}

function renderActions(form, request) {
  const { requests } = form.texts;
  if (request.status === 'accepted') {
    return renderScheduleForm(form, renderSubmit(requests.schedule, { intent: 'schedule' }));
  }
  if (request.status === 'scheduled') {
    const saveButton = renderSubmit(requests.rescheduleConfirm, { intent: 'reschedule' });
    return [
      renderForm(renderSubmit(requests.complete, { intent: 'complete' })),
      renderDisclosure(form, requests.reschedule, renderScheduleForm(form, saveButton)),
    ];
  }
  const assignPath = createPath(`/requests/${request.id}/assign`);
  return [
    request.partner
      ? renderForm(renderSubmit(requests.accept, { intent: 'accept' }))
      : [renderHint(requests.assignFirst), renderLinkButton(requests.assign, assignPath)],
    renderDisclosure(form, requests.decline, renderDeclineForm(form)),
  ];
}

/** Prefills the confirmed time, or else the one that the customer asked for. */
function getInitialValues({ scheduledAt, partnerNote, details }) {
  if (!scheduledAt) return { date: details.preferredDate, time: details.timeSlot };
  const time = formatDate(scheduledAt, 'en', 'time');
  return { date: getKoreaDate(scheduledAt), time, note: partnerNote };
}

export function renderRequestActions(page, { request, values, problems = [] }) {
  const { requests } = page.texts;
  if (!isRequestOpen(request)) return renderCard(requests.nextStep, renderHint(requests.closed));
  // After a conflict the typed values belong to a form that the page no longer offers.
  const hasFieldProblem = problems.some(({ field }) => field);
  const form = createForm(page, {
    values: hasFieldProblem ? values : getInitialValues(request),
    problems,
  });
  const isActingForPartner = isOperator(page.staff) && request.partner;
  return renderCard(requests.nextStep, [
    isActingForPartner && renderHint(requests.actingFor(request.partner.name)),
    renderActions(form, request),
  ]);
}
