import { z } from '@hono/zod-openapi';
import { getShareStatus } from '@jemok/domain/settlementRequest.js';
import { idParamsSchema } from '../schemas/common.js';
import { shareBodySchema, shareResponseSchema } from '../schemas/share.js';
import { createShare, listShares, revokeShare } from '../services/shares.js';
import { getAccidentKey, getUserId } from './requestContext.js';

export function addShareRoutes(addRoute, { repositories, configuration }) {
  function toShareResponse({ token, estimate, rateTable, ...share }) {
    return {
      ...share,
      url: `${configuration.publicUrl}/r/${token}`,
      status: getShareStatus(share),
      snapshot: { estimate, rateTable },
    };
  }

  addRoute(
    {
      method: 'post',
      path: '/accidents/{id}/share',
      summary: "Create a link to an estimate, revoking the accident's active link",
      params: idParamsSchema,
      body: shareBodySchema,
      responses: { 200: shareResponseSchema, 201: shareResponseSchema },
      errors: ['ESTIMATE_OUTDATED'],
    },
    async (context) => {
      const fields = context.req.valid('json');
      const { share, isCreated } = await createShare(repositories, getAccidentKey(context), fields);
      return context.json(toShareResponse(share), isCreated ? 201 : 200);
    },
  );

  addRoute(
    {
      method: 'get',
      path: '/accidents/{id}/shares',
      summary: "List an accident's links, newest first",
      params: idParamsSchema,
      responses: { 200: z.strictObject({ shares: z.array(shareResponseSchema) }) },
    },
    async (context) => {
      const shares = await listShares(repositories, getAccidentKey(context));
      return context.json({ shares: shares.map(toShareResponse) });
    },
  );

  addRoute(
    {
      method: 'delete',
      path: '/share/{id}',
      summary: 'Revoke a link',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async (context) => {
      await revokeShare(repositories, getUserId(context), context.req.valid('param').id);
      return context.body(null, 204);
    },
  );
}
