import { formatDate } from '@jemok/domain/dateText.js';
import { listShareableFields } from '@jemok/domain/sharedFields.js';
import { html } from 'hono/html';
import { createPath } from '../paths.js';
import { formatActorAndTime } from './activityPage.js';
import {
  renderCard,
  renderFacts,
  renderHint,
  renderIcon,
  renderListItem,
  renderPlainList,
} from './components.js';
import { createForm, renderFormProblems } from './fields.js';
import { renderColumns, renderLayout } from './layout.js';
import { renderRequestActions } from './requestActions.js';
import { formatDetail, formatReceivedTime, renderStatusChip } from './requestParts.js';

const PROGRESS_STATUSES = ['pending', 'accepted', 'scheduled', 'completed'];

function renderProgress({ texts }, currentStatus) {
  const currentIndex = PROGRESS_STATUSES.indexOf(currentStatus);
  if (currentIndex === -1) return null;
  const steps = PROGRESS_STATUSES.map((status, index) => {
    const isDone = index < currentIndex || currentStatus === 'completed';
    const ariaCurrent = index === currentIndex && !isDone ? 'step' : 'false';
    return html`<li class="${isDone && 'done'}" aria-current="${ariaCurrent}">
      <span class="progress-marker">${isDone && renderIcon('check')}</span>${texts.statuses[status]}
    </li>`;
  });
  return html`<ol class="progress">
    ${steps}
  </ol>`;
}

function renderMultiline(text) {
  return html`<span class="multiline">${text}</span>`;
}

function renderStatusCard(page, request) {
  const { texts, language } = page;
  const { requests } = texts;
  const { partner, scheduledAt, partnerNote, status } = request;
  return html`<section class="card stack">
    <div class="inline spread">
      <h2>${requests.progress}</h2>
      ${renderStatusChip(page, status)}
    </div>
    ${renderProgress(page, status)}
    ${renderFacts([
      [requests.partner, partner?.name ?? requests.unassigned],
      partner?.phone && [requests.partnerPhone, partner.phone],
      scheduledAt && [requests.confirmedTime, formatDate(scheduledAt, language, 'weekdayDateTime')],
      partnerNote && [requests.sentNote, renderMultiline(partnerNote)],
    ])}
  </section>`;
}

function renderDetailsCard(page, request) {
  const { texts, language } = page;
  const facts = listShareableFields(request.type).map((field) => {
    const text = formatDetail(page, request, field);
    if (text === null) return null;
    const phoneLink = html`<a href="tel:${request.details.phone}">${text}</a>`;
    return [texts.sharedFields[field], field === 'phone' ? phoneLink : renderMultiline(text)];
  });
  return renderCard(texts.requests.shared, [
    renderHint(texts.requests.consented(formatDate(request.consentAt, language, 'dateTime'))),
    renderFacts(facts),
  ]);
}

function renderHistoryCard(page, events) {
  const { requests, activity } = page.texts;
  if (events.length === 0) return renderCard(requests.history, renderHint(requests.noHistory));
  const items = events.map((event) =>
    renderListItem({
      title: activity.actions[event.action],
      lines: [formatActorAndTime(page, event)],
    }),
  );
  return renderCard(requests.history, renderPlainList(items));
}

export function renderRequestPage(page, data) {
  const { request, events } = data;
  const options = {
    title: page.texts.requestTypes[request.type],
    subtitle: formatReceivedTime(page, request),
    section: 'requests',
    backPath: createPath('/requests', { status: request.status }),
  };
  return renderLayout(page, options, [
    renderFormProblems(createForm(page, data)),
    renderColumns(
      [renderStatusCard(page, request), renderDetailsCard(page, request)],
      [renderRequestActions(page, data), renderHistoryCard(page, events)],
    ),
  ]);
}
