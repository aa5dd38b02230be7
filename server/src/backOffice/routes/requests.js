import { REQUEST_STATUSES } from '@jemok/domain/requestStatus.js';
import { PARTNER_TYPE_BY_REQUEST_TYPE, REQUEST_TYPES } from '@jemok/domain/sharedFields.js';
import { Hono } from 'hono';
import { z } from 'zod';
import { requireFound } from '../../errors.js';
import { idSchema } from '../../schemas/common.js';
import {
  answerRequest,
  assignRequest,
  needsPartner,
  requireAccess,
} from '../../services/requestHandling.js';
import {
  numericCursorSchema,
  readForm,
  readId,
  readQuery,
  redirectTo,
  renderView,
} from '../http.js';
import { requireOperator } from '../staffSession.js';
import { renderAssignPage } from '../views/assignPage.js';
import { renderRequestListPage } from '../views/requestListPage.js';
import { renderRequestPage } from '../views/requestPage.js';
import { PARTNER_SEARCH_SCHEMAS } from './partners.js';

const QUEUE_SCHEMAS = {
  status: z.enum(REQUEST_STATUSES).catch('pending'),
  type: z.enum(REQUEST_TYPES),
  unassigned: z.literal('1'),
  after: numericCursorSchema,
};

export function createRequestRoutes({ repositories, notifyPartner }) {
  const routes = new Hono();

  async function loadRequest(context) {
    const request = await repositories.requestQueue.findById(readId(context));
    return requireAccess(context.get('staff'), request);
  }

  async function showRequest(context, form = {}) {
    const request = await loadRequest(context);
    const events = await repositories.auditEvents.listByRequest(request.id);
    return renderView(context, renderRequestPage, { request, events, ...form });
  }

  async function showAssignment(context, problems) {
    const request = await loadRequest(context);
    if (!needsPartner(request)) return redirectTo(context, `/requests/${request.id}`);
    const filter = readQuery(context, PARTNER_SEARCH_SCHEMAS);
    if (context.req.query('region') === undefined) filter.region = request.details.region;
    const result = await repositories.partnerDirectory.search({
      ...filter,
      type: PARTNER_TYPE_BY_REQUEST_TYPE[request.type],
      isActive: true,
    });
    return renderView(context, renderAssignPage, { request, filter, result, problems });
  }

  routes.get('/', async (context) => {
    const filter = readQuery(context, QUEUE_SCHEMAS);
    const { partnerId } = context.get('staff');
    const result = await repositories.requestQueue.list({ ...filter, partnerId });
    return renderView(context, renderRequestListPage, { filter, result });
  });

  routes.get('/:id', (context) => showRequest(context));

  routes.post('/:id', async (context) => {
    const id = readId(context);
    const values = await readForm(context, ['intent', 'reason', 'date', 'time', 'note']);
    const { problems } = await answerRequest(repositories, context.get('staff'), id, values);
    if (problems.length > 0) return showRequest(context, { values, problems });
    return redirectTo(context, `/requests/${id}`, 'requestUpdated');
  });

  routes.get('/:id/assign', requireOperator, (context) => showAssignment(context, []));

  routes.post('/:id/assign', requireOperator, async (context) => {
    const requestId = readId(context);
    const values = await readForm(context, ['partnerId']);
    const partnerId = requireFound(idSchema.safeParse(values.partnerId).data, 'Partner');
    const { problems } = await assignRequest(
      { repositories, notifyPartner },
      context.get('staff'),
      {
        requestId,
        partnerId,
      },
    );
    if (problems.length > 0) return showAssignment(context, problems);
    return redirectTo(context, `/requests/${requestId}`, 'requestAssigned');
  });

  return routes;
}
