import { createTextSchema } from '@jemok/domain/fieldSchemas.js';
import { MAX_SEARCH_QUERY_LENGTH } from '@jemok/domain/limits.js';
import { regionCodeSchema } from '@jemok/domain/regionLookup.js';
import { PARTNER_TYPES } from '@jemok/domain/sharedFields.js';
import { Hono } from 'hono';
import { z } from 'zod';
import { requireFound } from '../../errors.js';
import { idSchema } from '../../schemas/common.js';
import { savePartner, setPartnerActive } from '../../services/partnerDirectory.js';
import { formatPartnerFields, PARTNER_FIELDS } from '../../services/partnerFields.js';
import { addStaff } from '../../services/staffAccounts.js';
import { readForm, readId, readQuery, redirectTo, renderView } from '../http.js';
import { renderPartnerListPage } from '../views/partnerListPage.js';
import { renderNewPartnerPage, renderPartnerPage } from '../views/partnerPage.js';

export const PARTNER_SEARCH_SCHEMAS = {
  searchQuery: createTextSchema(MAX_SEARCH_QUERY_LENGTH),
  type: z.enum(PARTNER_TYPES),
  region: regionCodeSchema,
  after: idSchema,
};

export function createPartnerRoutes({ repositories }) {
  const routes = new Hono();

  async function loadPartner(context) {
    return requireFound(await repositories.partners.findById(readId(context)), 'Partner');
  }

  async function showPartner(context, partner, { values, problems } = {}) {
    return renderView(context, renderPartnerPage, {
      partner,
      staffMembers: await repositories.staff.listByPartner(partner.id),
      values: { ...formatPartnerFields(partner), ...values },
      problems,
    });
  }

  async function addPartnerStaff(context, partner) {
    const values = await readForm(context, ['email']);
    const account = { email: values.email, partnerId: partner.id };
    const { problems } = await addStaff(repositories, context.get('staff'), account);
    if (problems.length > 0) return showPartner(context, partner, { values, problems });
    return redirectTo(context, `/partners/${partner.id}`, 'staffAdded');
  }

  async function changeActivation(context, partner, isActive) {
    await setPartnerActive(repositories, context.get('staff'), partner.id, isActive);
    return redirectTo(context, `/partners/${partner.id}`, 'partnerSaved');
  }

  async function updatePartner(context, partner) {
    const values = await readForm(context, PARTNER_FIELDS);
    const { problems } = await savePartner(repositories, context.get('staff'), values, partner.id);
    if (problems.length > 0) return showPartner(context, partner, { values, problems });
    return redirectTo(context, `/partners/${partner.id}`, 'partnerSaved');
  }

  routes.get('/', async (context) => {
    const filter = readQuery(context, PARTNER_SEARCH_SCHEMAS);
    const result = await repositories.partnerDirectory.search(filter);
    return renderView(context, renderPartnerListPage, { filter, result });
  });

  routes.get('/new', (context) => renderView(context, renderNewPartnerPage));

  routes.post('/new', async (context) => {
    const values = await readForm(context, PARTNER_FIELDS);
    const { id, problems } = await savePartner(repositories, context.get('staff'), values);
    if (problems.length > 0) return renderView(context, renderNewPartnerPage, { values, problems });
    return redirectTo(context, `/partners/${id}`, 'partnerSaved');
  });

  routes.get('/:id', async (context) => showPartner(context, await loadPartner(context)));

  routes.post('/:id', async (context) => {
    const partner = await loadPartner(context);
    const { intent } = await readForm(context, ['intent']);
    if (intent === 'addStaff') return addPartnerStaff(context, partner);
    if (intent === 'activate') return changeActivation(context, partner, true);
    if (intent === 'deactivate') return changeActivation(context, partner, false);
    return updatePartner(context, partner);
  });

  return routes;
}
