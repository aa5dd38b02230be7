import { html } from 'hono/html';
import { isOperator } from '../../services/staffAccounts.js';
import { createPath } from '../paths.js';
import {
  renderCard,
  renderEmptyState,
  renderHint,
  renderLinkButton,
  renderList,
  renderListItem,
  renderPager,
} from './components.js';
import {
  createForm,
  renderEmailInput,
  renderForm,
  renderFormProblems,
  renderSubmit,
} from './fields.js';
import { renderColumns, renderLayout } from './layout.js';

export function renderRemoveLink({ texts }, member) {
  const href = createPath(`/staff/${member.id}/remove`);
  const label = texts.staff.removeLabel(member.email);
  return html`<a class="button danger compact" href="${href}" aria-label="${label}">
    ${texts.staff.remove}
  </a>`;
}

function renderMembers(page, members) {
  return renderList(
    members.map((member) =>
      renderListItem({
        tile: { icon: isOperator(member) ? 'shield-check' : 'user', tone: 'info' },
        title: member.email,
        lines: [member.partnerName, member.id === page.staff.id && page.texts.staff.you],
        aside: renderRemoveLink(page, member),
      }),
    ),
  );
}

export function renderStaffPage(page, data) {
  const { staff, sections } = page.texts;
  const { operators, partnerStaff } = data;
  const lists = [
    html`<h2>${staff.operators}</h2>`,
    renderMembers(page, operators),
    html`<h2>${staff.partnerStaff}</h2>`,
    partnerStaff.items.length > 0
      ? renderMembers(page, partnerStaff.items)
      : renderEmptyState({
          icon: 'users',
          title: staff.noPartnerStaff,
          text: staff.addOnPartnerPage,
        }),
    renderPager(page, partnerStaff),
  ];
  const addOperatorForm = renderForm([
    renderEmailInput(createForm(page, data), { label: staff.email, hint: staff.operatorHint }),
    renderSubmit(staff.addOperator),
  ]);
  const cards = [
    renderCard(staff.addOperator, addOperatorForm),
    renderCard(staff.addPartnerStaff, [
      renderHint(staff.addOnPartnerPage),
      renderLinkButton(staff.findPartner, createPath('/partners'), { style: 'outline' }),
    ]),
  ];
  return renderLayout(
    page,
    { title: sections.staff, section: 'staff' },
    renderColumns(lists, cards),
  );
}

export function renderRemoveStaffPage(page, data) {
  const { staff } = page.texts;
  const backPath = createPath('/staff');
  const action = renderForm(
    [
      renderLinkButton(staff.keep, backPath, { style: 'outline' }),
      renderSubmit(staff.remove, { style: 'danger' }),
    ],
    { class: 'inline' },
  );
  return renderLayout(page, { title: staff.removeTitle, section: 'staff', backPath }, [
    renderFormProblems(createForm(page, data)),
    renderEmptyState({ icon: 'user-x', title: data.member.email, text: staff.removeText, action }),
  ]);
}
