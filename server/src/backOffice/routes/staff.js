import { emailSchema } from '@jemok/domain/contact.js';
import { Hono } from 'hono';
import { requireFound } from '../../errors.js';
import { addStaff, removeStaff } from '../../services/staffAccounts.js';
import { readForm, readId, readQuery, redirectTo, renderView } from '../http.js';
import { renderRemoveStaffPage, renderStaffPage } from '../views/staffPage.js';

export function createStaffRoutes({ repositories }) {
  const routes = new Hono();

  async function showStaff(context, form = {}) {
    const operators = await repositories.staff.listOperators();
    const { after } = readQuery(context, { after: emailSchema });
    const partnerStaff = await repositories.staff.listPartnerStaff({ after });
    return renderView(context, renderStaffPage, { operators, partnerStaff, ...form });
  }

  async function loadMember(context) {
    return requireFound(await repositories.staff.findById(readId(context)), 'Staff member');
  }

  routes.get('/', (context) => showStaff(context));

  routes.post('/', async (context) => {
    const values = await readForm(context, ['email']);
    const account = { email: values.email, partnerId: null };
    const { problems } = await addStaff(repositories, context.get('staff'), account);
    if (problems.length > 0) return showStaff(context, { values, problems });
    return redirectTo(context, '/staff', 'staffAdded');
  });

  routes.get('/:id/remove', async (context) =>
    renderView(context, renderRemoveStaffPage, { member: await loadMember(context) }),
  );

  routes.post('/:id/remove', async (context) => {
    const member = await loadMember(context);
    const { problems } = await removeStaff(repositories, context.get('staff'), member);
    if (problems.length > 0)
      return renderView(context, renderRemoveStaffPage, { member, problems });
    return redirectTo(context, '/staff', 'staffRemoved');
  });

  return routes;
}
