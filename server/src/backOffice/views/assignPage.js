import { createPath } from '../paths.js';
import {
  joinParts,
  renderLinkButton,
  renderList,
  renderListItem,
  renderPager,
} from './components.js';
import {
  createForm,
  renderForm,
  renderFormProblems,
  renderHiddenInputs,
  renderSubmit,
} from './fields.js';
import { renderLayout } from './layout.js';
import { describePartner, renderNoPartnerMatch, renderPartnerSearch } from './partnerParts.js';
import { formatDetail } from './requestParts.js';

function renderCandidate(page, partner) {
  const { requests } = page.texts;
  const assignForm = renderForm([
    renderHiddenInputs({ partnerId: partner.id }),
    renderSubmit(requests.assignShort, {
      style: 'outline compact',
      attributes: { 'aria-label': requests.assignTo(partner.name) },
    }),
  ]);
  return renderListItem({ ...describePartner(page, partner), aside: assignForm });
}

export function renderAssignPage(page, { request, filter, result, problems }) {
  const { texts } = page;
  const options = {
    title: texts.requests.assign,
    subtitle: joinParts([
      texts.requestTypes[request.type],
      formatDetail(page, request, 'pickupArea'),
      formatDetail(page, request, 'region'),
    ]),
    section: 'requests',
    backPath: createPath(`/requests/${request.id}`),
  };
  return renderLayout(page, options, [
    renderFormProblems(createForm(page, { problems })),
    renderPartnerSearch(page, filter, { hasTypeFilter: false }),
    result.items.length > 0
      ? renderList(result.items.map((partner) => renderCandidate(page, partner)))
      : renderNoPartnerMatch(
          page,
          renderLinkButton(texts.partners.add, createPath('/partners/new')),
        ),
    renderPager(page, result),
  ]);
}
