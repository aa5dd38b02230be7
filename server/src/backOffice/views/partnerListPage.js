import { createPath } from '../paths.js';
import {
  renderChip,
  renderEmptyState,
  renderLinkButton,
  renderList,
  renderListItem,
  renderPager,
} from './components.js';
import { renderLayout } from './layout.js';
import { describePartner, renderNoPartnerMatch, renderPartnerSearch } from './partnerParts.js';

function renderPartnerItem(page, partner) {
  const { partners } = page.texts;
  const isUnlistedHospital = partner.type === 'hospital' && !partner.acceptsAutoInsurance;
  const chips = [
    !partner.isActive && renderChip(partners.inactive, { tone: 'danger' }),
    isUnlistedHospital && renderChip(partners.noInsurance, { tone: 'warning' }),
    partner.lat === null && renderChip(partners.noPin, { tone: 'neutral' }),
  ].filter(Boolean);
  return renderListItem({
    ...describePartner(page, partner),
    href: createPath(`/partners/${partner.id}`),
    aside: chips.length > 0 && chips,
  });
}

function renderResults(page, { filter, result }) {
  const { partners } = page.texts;
  if (result.items.length > 0) {
    return renderList(result.items.map((partner) => renderPartnerItem(page, partner)));
  }
  if (Object.values(filter).some(Boolean)) return renderNoPartnerMatch(page);
  return renderEmptyState({
    icon: 'building-2',
    title: partners.emptyTitle,
    text: partners.emptyText,
    action: renderLinkButton(page.texts.imports.title, createPath('/imports')),
  });
}

export function renderPartnerListPage(page, data) {
  const { partners, sections } = page.texts;
  const actions = [
    renderLinkButton(partners.import, createPath('/imports'), { style: 'on-dark', icon: 'upload' }),
    renderLinkButton(partners.add, createPath('/partners/new'), { style: 'accent', icon: 'plus' }),
  ];
  return renderLayout(page, { title: sections.partners, section: 'partners', actions }, [
    renderPartnerSearch(page, data.filter, { hasTypeFilter: true }),
    renderResults(page, data),
    renderPager(page, data.result),
  ]);
}
