import { formatDate } from '@jemok/domain/dateText.js';
import { createPath } from '../paths.js';
import {
  joinParts,
  renderEmptyState,
  renderList,
  renderListItem,
  renderPager,
} from './components.js';
import { renderLayout } from './layout.js';

// Keyed by the prefix of an action's name.
const ACTION_TILES = [
  ['request', { icon: 'clipboard-list', tone: 'info' }],
  ['partner', { icon: 'building-2', tone: 'success' }],
  ['rateTable', { icon: 'calculator', tone: 'warning' }],
  ['staff', { icon: 'users', tone: 'neutral' }],
];

export function formatActorAndTime({ texts, language }, { actorEmail, createdAt }) {
  const time = formatDate(createdAt, language, 'dateTime');
  return joinParts([actorEmail ?? texts.activity.commandLine, time]);
}

function renderEvent(page, event) {
  const [, tile] = ACTION_TILES.find(([prefix]) => event.action.startsWith(prefix));
  return renderListItem({
    href: event.requestId && createPath(`/requests/${event.requestId}`),
    tile,
    title: joinParts([page.texts.activity.actions[event.action], event.subject]),
    lines: [formatActorAndTime(page, event)],
  });
}

export function renderActivityPage(page, { result }) {
  const { activity, sections } = page.texts;
  const options = { title: sections.activity, subtitle: activity.subtitle, section: 'activity' };
  return renderLayout(page, options, [
    result.items.length > 0
      ? renderList(result.items.map((event) => renderEvent(page, event)))
      : renderEmptyState({ icon: 'history', title: activity.emptyTitle, text: activity.emptyText }),
    renderPager(page, result),
  ]);
}
