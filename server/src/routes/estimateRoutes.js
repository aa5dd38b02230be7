import { z } from '@hono/zod-openapi';
import { createRequiredTextSchema } from '@jemok/domain/fieldSchemas.js';
import { idParamsSchema } from '../schemas/common.js';
import { estimateResponseSchema } from '../schemas/estimate.js';
import { saveEstimate } from '../services/estimates.js';
import { MAX_VERSION_LENGTH } from '../services/rateTableFields.js';
import { getAccidentKey } from './requestContext.js';

export function addEstimateRoutes(addRoute, { repositories }) {
  addRoute(
    {
      method: 'post',
      path: '/accidents/{id}/estimates',
      summary: 'Save an estimate from the stored records; 200 with the latest one if unchanged',
      params: idParamsSchema,
      body: z.object({ rateTableVersion: createRequiredTextSchema(MAX_VERSION_LENGTH).optional() }),
      isBodyOptional: true,
      responses: { 200: estimateResponseSchema, 201: estimateResponseSchema },
      errors: ['GRADE_REQUIRED', 'UNKNOWN_RATE_TABLE'],
    },
    async (context) => {
      const { rateTableVersion } = context.req.valid('json');
      const result = await saveEstimate(repositories, getAccidentKey(context), rateTableVersion);
      return context.json(result.estimate, result.isCreated ? 201 : 200);
    },
  );
}
