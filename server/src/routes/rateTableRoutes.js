import { etag } from 'hono/etag';
import { rateTableResponseSchema } from '../schemas/estimate.js';

export function addRateTableRoutes(addRoute, { repositories }) {
  addRoute(
    {
      method: 'get',
      path: '/rate-tables/current',
      summary: 'Get the most recently published rate table; honours If-None-Match',
      middleware: [etag()],
      responses: { 200: rateTableResponseSchema, 304: null },
    },
    async (context) => {
      const rateTable = await repositories.rateTables.findCurrent();
      // A published version never changes, so it identifies the body.
      context.header('ETag', `"${encodeURIComponent(rateTable.version)}"`);
      context.header('Cache-Control', 'private, no-cache');
      return context.json(rateTable);
    },
  );
}
