import { z } from '@hono/zod-openapi';

export function addHealthRoutes(addRoute, { repositories }) {
  addRoute(
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the database answers',
      isPublic: true,
      responses: { 200: z.strictObject({ status: z.literal('ok') }) },
    },
    async (context) => {
      await repositories.health.checkConnection();
      return context.json({ status: 'ok' });
    },
  );
}
