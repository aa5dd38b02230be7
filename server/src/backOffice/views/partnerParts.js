import { MAX_SEARCH_QUERY_LENGTH } from '@jemok/domain/limits.js';
import { formatRegion } from '@jemok/domain/regionLookup.js';
import { PROVINCES } from '@jemok/domain/regions.js';
import { html } from 'hono/html';
import { joinParts, renderEmptyState } from './components.js';
import { createForm, renderInput, renderSelect, renderSubmit } from './fields.js';

export const PARTNER_TILES = {
  hospital: { icon: 'hospital', tone: 'success' },
  repair: { icon: 'wrench', tone: 'warning' },
  rental: { icon: 'car-front', tone: 'warning' },
  adjuster: { icon: 'scale', tone: 'info' },
};

const REGION_CODES = PROVINCES.flatMap((province) =>
  [province, ...province.districts].map(({ code }) => code),
);

export function listRegionOptions(language) {
  return REGION_CODES.map((code) => [code, formatRegion(code, language)]);
}

/** Returns the properties of a partner's list row. */
export function describePartner({ texts, language }, partner) {
  return {
    tile: PARTNER_TILES[partner.type],
    title: partner.name,
    lines: [
      joinParts([texts.partnerTypes[partner.type], formatRegion(partner.region, language)]),
      partner.address,
      partner.phone,
    ],
  };
}

export function renderPartnerSearch(page, filter, { hasTypeFilter }) {
  const { common, partners, partnerFields, partnerTypes } = page.texts;
  const form = createForm(page, { values: filter });
  const renderFilter = (name, options) =>
    renderSelect(form, {
      name,
      label: partnerFields[name],
      options: [['', common.all], ...options],
    });
  return html`<form class="search-form" role="search">
    ${renderInput(form, {
      name: 'searchQuery',
      label: partners.searchLabel,
      attributes: { type: 'search', maxlength: MAX_SEARCH_QUERY_LENGTH },
    })}
    ${hasTypeFilter && renderFilter('type', Object.entries(partnerTypes))}
    ${renderFilter('region', listRegionOptions(page.language))} ${renderSubmit(common.search)}
  </form>`;
}

export function renderNoPartnerMatch({ texts }, action) {
  const { noMatchTitle: title, noMatchText: text } = texts.partners;
  return renderEmptyState({ icon: 'search-x', title, text, action });
}
