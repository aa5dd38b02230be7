import { STATUS_CODES } from 'node:http';
import { bodyLimit } from 'hono/body-limit';
import { AppError, STATUS_BY_ERROR_CODE } from '../errors.js';
import { requireSession } from '../middleware/requireSession.js';
import { errorResponseSchema } from '../schemas/common.js';

const MAX_BODY_BYTES = 64 * 1024;

const limitBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError() {
    throw new AppError('PAYLOAD_TOO_LARGE', `The body exceeds ${MAX_BODY_BYTES} bytes`);
  },
});

function toJsonContent(schema) {
  return { 'application/json': { schema } };
}

function describeBody({ body, isBodyOptional }) {
  return { required: !isBodyOptional, content: toJsonContent(body) };
}

function listErrorCodes({ isPublic, params, query, body, errors = [] }) {
  return [
    (params || query || body) && 'INVALID_INPUT',
    !isPublic && 'UNAUTHORIZED',
    params && 'NOT_FOUND',
    body && 'PAYLOAD_TOO_LARGE',
    ...errors,
    'INTERNAL_ERROR',
    'SERVICE_UNAVAILABLE',
  ].filter(Boolean);
}

function describeResponses(route) {
  const responses = {};
  for (const [status, schema] of Object.entries(route.responses)) {
    const content = schema ? toJsonContent(schema) : undefined;
    responses[status] = { description: STATUS_CODES[status], content };
  }
  for (const code of listErrorCodes(route)) {
    const status = STATUS_BY_ERROR_CODE[code];
    const description = [responses[status]?.description, code].filter(Boolean).join(', ');
    responses[status] = { description, content: toJsonContent(errorResponseSchema) };
  }
  return responses;
}

/**
 * Returns `addRoute(route, handler)`. The route's schemas both validate and document it:
 * - `params`, `query`, `body`: zod schemas of the input; a body is required unless `isBodyOptional`;
 * - `responses`: a schema for each success status, or null when it has no body;
 * - `errors`: its error codes, beyond those that every such route has;
 * - `isPublic`: skips the session check, which is otherwise on.
 */
export function createRouteRegistrar(api, repositories) {
  api.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  const checkSession = requireSession(repositories);

  return function addRoute(route, handler) {
    const { method, path, summary, isPublic, params, query, body, middleware = [] } = route;
    api.openapi(
      {
        method,
        path,
        summary,
        security: isPublic ? [] : [{ session: [] }],
        middleware: [!isPublic && checkSession, body && limitBody, ...middleware].filter(Boolean),
        request: { params, query, body: body && describeBody(route) },
        responses: describeResponses(route),
      },
      handler,
    );
  };
}
