import { casesQuerySchema, casesResponseSchema } from '../schemas/similarCases.js';
import { findSimilarCases } from '../services/similarCases.js';

export function addCaseRoutes(addRoute, { repositories }) {
  addRoute(
    {
      method: 'get',
      path: '/cases',
      summary: 'Summarize the anonymous samples of a grade within 3 hospital days',
      query: casesQuerySchema,
      responses: { 200: casesResponseSchema },
    },
    async (context) =>
      context.json(await findSimilarCases(repositories, context.req.valid('query'))),
  );
}
