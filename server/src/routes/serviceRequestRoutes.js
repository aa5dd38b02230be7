import { z } from '@hono/zod-openapi';
import { idParamsSchema } from '../schemas/common.js';
import { requestBodySchema, requestResponseSchema } from '../schemas/serviceRequest.js';
import { cancelRequest, createRequest } from '../services/serviceRequests.js';
import { getUserId } from './requestContext.js';

export function addServiceRequestRoutes(addRoute, dependencies) {
  const { repositories } = dependencies;

  addRoute(
    {
      method: 'get',
      path: '/requests',
      summary: "List the user's partner requests, newest first",
      responses: { 200: z.strictObject({ requests: z.array(requestResponseSchema) }) },
    },
    async (context) => {
      const requests = await repositories.serviceRequests.listByUser(getUserId(context));
      return context.json({ requests });
    },
  );

  addRoute(
    {
      method: 'post',
      path: '/requests',
      summary: 'Create a partner request; a replayed id returns the stored one',
      body: requestBodySchema,
      responses: { 200: requestResponseSchema, 201: requestResponseSchema },
      errors: [
        'NOT_FOUND',
        'DUPLICATE_PENDING_REQUEST',
        'PARTNER_UNAVAILABLE',
        'CARE_TYPE_NOT_OFFERED',
        'TIME_SLOT_UNAVAILABLE',
      ],
    },
    async (context) => {
      const fields = context.req.valid('json');
      const { request, isCreated } = await createRequest(dependencies, getUserId(context), fields);
      return context.json(request, isCreated ? 201 : 200);
    },
  );

  addRoute(
    {
      method: 'post',
      path: '/requests/{id}/cancel',
      summary: 'Cancel a pending request',
      params: idParamsSchema,
      responses: { 200: requestResponseSchema },
      errors: ['REQUEST_NOT_PENDING'],
    },
    async (context) => {
      const { id } = context.req.valid('param');
      return context.json(await cancelRequest(dependencies, getUserId(context), id));
    },
  );
}
