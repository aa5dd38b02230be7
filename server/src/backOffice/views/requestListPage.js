import { formatDate } from '@jemok/domain/dateText.js';
import { PARTNER_TYPE_BY_REQUEST_TYPE } from '@jemok/domain/sharedFields.js';
import { html } from 'hono/html';
import { needsPartner } from '../../services/requestHandling.js';
import { isOperator } from '../../services/staffAccounts.js';
import { changeQuery, createPath } from '../paths.js';
import {
  joinParts,
  renderChip,
  renderEmptyState,
  renderList,
  renderListItem,
  renderPager,
} from './components.js';
import { renderLayout } from './layout.js';
import { PARTNER_TILES } from './partnerParts.js';
import { formatDetail, formatReceivedTime, renderStatusChip } from './requestParts.js';

const SUMMARY_FIELDS = {
  hospitalBooking: ['careType', 'preferredDate', 'timeSlot'],
  repair: ['vehicleModel', 'pickupArea'],
  rental: ['vehicleModel', 'pickupArea'],
  adjuster: ['contactTime', 'region'],
};

function renderFilterLink(page, { label, changes, isCurrent }) {
  const href = changeQuery(page, { ...changes, after: null });
  return html`<a href="${href}" aria-current="${String(isCurrent)}">${label}</a>`;
}

function renderStatusTabs(page, filter) {
  const links = Object.entries(page.texts.statuses).map(([status, label]) =>
    renderFilterLink(page, {
      label,
      changes: { status, unassigned: null },
      isCurrent: status === filter.status,
    }),
  );
  return html`<nav class="tabs" aria-label="${page.texts.requests.statusFilter}">${links}</nav>`;
}

function renderTypeFilters(page, filter) {
  const { common, requests, requestTypes } = page.texts;
  const typeLinks = [[undefined, common.all], ...Object.entries(requestTypes)].map(
    ([type, label]) =>
      renderFilterLink(page, { label, changes: { type }, isCurrent: type === filter.type }),
  );
  const unassignedLink = renderFilterLink(page, {
    label: requests.onlyUnassigned,
    changes: { unassigned: filter.unassigned ? null : '1' },
    isCurrent: Boolean(filter.unassigned),
  });
  return html`<nav class="filters" aria-label="${requests.typeFilter}">
    ${typeLinks} ${filter.status === 'pending' && unassignedLink}
  </nav>`;
}

function summarizeRequest(page, request) {
  if (request.scheduledAt) {
    const time = formatDate(request.scheduledAt, page.language, 'weekdayDateTime');
    return `${page.texts.requests.confirmedTime} ${time}`;
  }
  return joinParts(SUMMARY_FIELDS[request.type].map((field) => formatDetail(page, request, field)));
}

function renderRequestItem(page, request) {
  const { texts, staff } = page;
  return renderListItem({
    href: createPath(`/requests/${request.id}`),
    tile: PARTNER_TILES[PARTNER_TYPE_BY_REQUEST_TYPE[request.type]],
    title: joinParts([request.details.name, texts.requestTypes[request.type]]),
    lines: [
      summarizeRequest(page, request),
      joinParts([isOperator(staff) && request.partner?.name, formatReceivedTime(page, request)]),
    ],
    aside: [
      needsPartner(request) && renderChip(texts.requests.onlyUnassigned, { tone: 'danger' }),
      renderStatusChip(page, request.status),
    ],
  });
}

export function renderRequestListPage(page, { filter, result }) {
  const { texts, staff } = page;
  const { emptyTitle: title, emptyText: text } = texts.requests;
  const options = {
    title: texts.sections.requests,
    subtitle: staff.partnerName,
    section: 'requests',
    tabs: renderStatusTabs(page, filter),
  };
  return renderLayout(page, options, [
    isOperator(staff) && renderTypeFilters(page, filter),
    result.items.length > 0
      ? renderList(result.items.map((request) => renderRequestItem(page, request)))
      : renderEmptyState({ icon: 'inbox', title, text }),
    renderPager(page, result),
  ]);
}
