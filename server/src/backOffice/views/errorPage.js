import { createPath } from '../paths.js';
import { renderEmptyState, renderLinkButton } from './components.js';
import { renderLayout } from './layout.js';

const ICONS = { 403: 'lock', 404: 'search-x' };

export function renderErrorPage(page, { status }) {
  const { errorPages } = page.texts;
  const [title, text] = errorPages[status] ?? errorPages[500];
  const action = renderLinkButton(errorPages.home, createPath('/requests'));
  return renderLayout(
    page,
    { title: errorPages.title(status) },
    renderEmptyState({ icon: ICONS[status] ?? 'circle-alert', title, text, action }),
  );
}
