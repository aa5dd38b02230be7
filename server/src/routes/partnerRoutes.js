import { z } from '@hono/zod-openapi';
import { requireFound } from '../errors.js';
import { idParamsSchema } from '../schemas/common.js';
import { partnerResponseSchema, partnersQuerySchema } from '../schemas/partner.js';
import { searchPartners } from '../services/partnerSearch.js';

export function addPartnerRoutes(addRoute, { repositories }) {
  addRoute(
    {
      method: 'get',
      path: '/partners',
      summary: 'List active partners, by distance from lat and lng or by name within a region',
      query: partnersQuerySchema,
      responses: {
        200: z.strictObject({ partners: z.array(partnerResponseSchema), hasMore: z.boolean() }),
      },
    },
    async (context) => context.json(await searchPartners(repositories, context.req.valid('query'))),
  );

  addRoute(
    {
      method: 'get',
      path: '/partners/{id}',
      summary: 'Get a partner, even a deactivated one',
      params: idParamsSchema,
      responses: { 200: partnerResponseSchema },
    },
    async (context) => {
      const partner = await repositories.partners.findById(context.req.valid('param').id);
      return context.json(requireFound(partner, 'Partner'));
    },
  );
}
