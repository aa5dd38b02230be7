import { OpenAPIHono } from '@hono/zod-openapi';
import { AppError } from './errors.js';
import { createErrorHandler, rejectInvalidInput } from './middleware/errorResponses.js';
import { addAccidentRoutes } from './routes/accidentRoutes.js';
import { addAuthRoutes } from './routes/authRoutes.js';
import { addCaseRoutes } from './routes/caseRoutes.js';
import { addEstimateRoutes } from './routes/estimateRoutes.js';
import { addHealthRoutes } from './routes/healthRoutes.js';
import { addHubRoutes } from './routes/hubRoutes.js';
import { addPartnerRoutes } from './routes/partnerRoutes.js';
import { addRateTableRoutes } from './routes/rateTableRoutes.js';
import { createRouteRegistrar } from './routes/routeRegistrar.js';
import { addServiceRequestRoutes } from './routes/serviceRequestRoutes.js';
import { addSharePageRoutes } from './routes/sharePageRoutes.js';
import { addShareRoutes } from './routes/shareRoutes.js';
import { addUserRoutes } from './routes/userRoutes.js';
import { createSignInCodeService } from './services/signInCodeService.js';

const JSON_ROUTE_GROUPS = [
  addHealthRoutes,
  addAuthRoutes,
  addUserRoutes,
  addRateTableRoutes,
  addAccidentRoutes,
  addEstimateRoutes,
  addCaseRoutes,
  addShareRoutes,
  addPartnerRoutes,
  addServiceRequestRoutes,
];

/**
 * Creates the app's API, the public page and the hub endpoint.
 * `notifyPartner({ event, partnerId })` runs after commit and is not awaited, so it must not reject.
 */
export function createApi({ repositories, configuration, senders, logger, hub, notifyPartner }) {
  const dependencies = {
    repositories,
    configuration,
    logger,
    hub,
    signInCodeService: createSignInCodeService({
      repositories,
      senders,
      configuration,
      audience: 'app',
    }),
    notifyPartner,
  };

  const api = new OpenAPIHono({ defaultHook: rejectInvalidInput });
  const addRoute = createRouteRegistrar(api, repositories);
  for (const addRoutes of JSON_ROUTE_GROUPS) addRoutes(addRoute, dependencies);
  addSharePageRoutes(api, dependencies);
  addHubRoutes(api, dependencies);

  // Hono ignores the notFound handler of a mounted app.
  api.all('*', () => {
    throw new AppError('NOT_FOUND', 'Route not found');
  });
  api.onError(createErrorHandler(logger));
  return api;
}
