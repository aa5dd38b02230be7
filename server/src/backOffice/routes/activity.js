import { Hono } from 'hono';
import { numericCursorSchema, readQuery, renderView } from '../http.js';
import { renderActivityPage } from '../views/activityPage.js';

export function createActivityRoutes({ repositories }) {
  return new Hono().get('/', async (context) => {
    const { after } = readQuery(context, { after: numericCursorSchema });
    const result = await repositories.auditEvents.list({ after });
    return renderView(context, renderActivityPage, { result });
  });
}
