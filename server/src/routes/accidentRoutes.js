import { z } from '@hono/zod-openapi';
import { accidentSchema, injurySchema } from '@jemok/domain/accident.js';
import { accidentResponseSchema, injuryResponseSchema } from '../schemas/accident.js';
import { idParamsSchema, idSchema } from '../schemas/common.js';
import {
  createAccident,
  deleteAccident,
  saveInjury,
  updateAccident,
} from '../services/accidents.js';
import { getAccidentKey, getUserId } from './requestContext.js';

export function addAccidentRoutes(addRoute, dependencies) {
  const { repositories } = dependencies;

  addRoute(
    {
      method: 'get',
      path: '/accidents',
      summary: "List the user's accidents, latest date first",
      responses: { 200: z.strictObject({ accidents: z.array(accidentResponseSchema) }) },
    },
    async (context) => {
      const accidents = await repositories.accidents.listByUser(getUserId(context));
      return context.json({ accidents });
    },
  );

  addRoute(
    {
      method: 'post',
      path: '/accidents',
      summary: 'Create an accident; a replayed id returns the stored one, or 404 once deleted',
      body: accidentSchema.extend({ id: idSchema.optional() }),
      responses: { 200: accidentResponseSchema, 201: accidentResponseSchema },
      errors: ['NOT_FOUND', 'ACCIDENT_LIMIT_REACHED'],
    },
    async (context) => {
      const fields = context.req.valid('json');
      const result = await createAccident(repositories, getUserId(context), fields);
      return context.json(result.accident, result.isCreated ? 201 : 200);
    },
  );

  addRoute(
    {
      method: 'patch',
      path: '/accidents/{id}',
      summary: 'Change the given fields of an accident',
      params: idParamsSchema,
      body: accidentSchema.partial(),
      responses: { 200: accidentResponseSchema },
    },
    async (context) => {
      const changes = context.req.valid('json');
      return context.json(await updateAccident(repositories, getAccidentKey(context), changes));
    },
  );

  addRoute(
    {
      method: 'delete',
      path: '/accidents/{id}',
      summary: 'Delete an accident with its injury, estimates, links and requests',
      params: idParamsSchema,
      responses: { 204: null },
    },
    async (context) => {
      await deleteAccident(dependencies, getAccidentKey(context));
      return context.body(null, 204);
    },
  );

  addRoute(
    {
      method: 'put',
      path: '/accidents/{id}/injury',
      summary: "Replace an accident's injury",
      params: idParamsSchema,
      body: injurySchema,
      responses: { 200: injuryResponseSchema },
    },
    async (context) => {
      const injury = context.req.valid('json');
      return context.json(await saveInjury(repositories, getAccidentKey(context), injury));
    },
  );
}
