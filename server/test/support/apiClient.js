import { createDescriptiveApi } from '../../dev/fakeBackend/descriptiveApi.js';

export const API_ROUTES = createDescriptiveApi()
  .openAPIRegistry.definitions.filter(({ type }) => type === 'route')
  .map(({ route }) => route);

function findRoute(method, path) {
  return API_ROUTES.find(
    (route) =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/{\w+}/, '[^/?]+')}(\\?|$)`).test(path),
  );
}

/** The server does not check its responses, so every test does: status, error code and schema. */
function assertDocumented(route, { status, body }) {
  const documentedResponse = route.responses[status];
  const errorCode = body?.error?.code ?? '';
  if (!documentedResponse?.description.includes(errorCode)) {
    throw new Error(`${route.method} ${route.path} gave an undocumented ${status} ${errorCode}`);
  }
  documentedResponse.content?.['application/json']?.schema.parse(body);
}

/** Each method takes `(path, body, headers)` and returns `{ status, headers, body }`. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const result = {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
    const route = findRoute(method, path);
    if (route) assertDocumented(route, result);
    return result;
  }

  return Object.fromEntries(
    ['get', 'head', 'post', 'put', 'patch', 'delete'].map((method) => [
      method,
      (path, body, headers) => sendRequest(method, path, body, headers),
    ]),
  );
}
