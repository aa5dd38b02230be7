import { createPath } from '../paths.js';
import {
  renderCard,
  renderChip,
  renderHint,
  renderListItem,
  renderPlainList,
} from './components.js';
import { createForm, renderEmailInput, renderForm, renderSubmit } from './fields.js';
import { renderColumns, renderLayout } from './layout.js';
import { renderPartnerForm } from './partnerForm.js';
import { describePartner } from './partnerParts.js';
import { renderRemoveLink } from './staffPage.js';

const LAYOUT_OPTIONS = { section: 'partners', backPath: createPath('/partners') };

function renderStaffCard(page, form, staffMembers) {
  const { staff, partners } = page.texts;
  const items = staffMembers.map((member) =>
    renderListItem({ title: member.email, aside: renderRemoveLink(page, member) }),
  );
  return renderCard(staff.partnerStaff, [
    items.length > 0 ? renderPlainList(items) : renderHint(partners.noStaff),
    renderForm([
      renderEmailInput(form, { label: staff.email, hint: staff.partnerStaffHint }),
      renderSubmit(staff.addPartnerStaff, { intent: 'addStaff', style: 'outline' }),
    ]),
  ]);
}

function renderListingCard({ texts }, { isActive }) {
  const { partners } = texts;
  const button = isActive
    ? renderSubmit(partners.deactivate, { intent: 'deactivate', style: 'danger' })
    : renderSubmit(partners.activate, { intent: 'activate', style: 'outline' });
  return renderCard(partners.listing, [
    renderHint(isActive ? partners.activeText : partners.inactiveText),
    renderForm(button),
  ]);
}

export function renderNewPartnerPage(page, data) {
  const { partners, staff } = page.texts;
  return renderLayout(
    page,
    { ...LAYOUT_OPTIONS, title: partners.add },
    renderColumns(
      renderPartnerForm(page, createForm(page, data)),
      renderCard(staff.partnerStaff, renderHint(partners.staffAfterSave)),
    ),
  );
}

export function renderPartnerPage(page, { partner, staffMembers, values, problems = [] }) {
  const isStaffProblem = ({ field }) => field === 'email';
  const staffForm = createForm(page, { values, problems: problems.filter(isStaffProblem) });
  const partnerForm = createForm(page, {
    values,
    problems: problems.filter((problem) => !isStaffProblem(problem)),
  });
  const options = {
    ...LAYOUT_OPTIONS,
    title: partner.name,
    subtitle: describePartner(page, partner).lines[0],
    actions: !partner.isActive && renderChip(page.texts.partners.inactive, { tone: 'danger' }),
  };
  return renderLayout(
    page,
    options,
    renderColumns(renderPartnerForm(page, partnerForm), [
      renderStaffCard(page, staffForm, staffMembers),
      renderListingCard(page, partner),
    ]),
  );
}
