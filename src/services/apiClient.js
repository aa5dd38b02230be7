/** @import { paths } from '../api/schema' */
import createClient from 'openapi-fetch';
import { ApiError, NETWORK_ERROR, SESSION_CHANGED } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

// A captive portal answers any address with HTML, often with status 200.
function isApiResponse({ response, error }) {
  if (!response.ok) return typeof error?.error?.code === 'string';
  return response.status === 204 || /^application\/json/.test(response.headers.get('Content-Type'));
}

/**
 * Each method takes an OpenAPI path and openapi-fetch's `{ params, body }`. It resolves to the
 * response body or rejects with an ApiError.
 */
export function createApiClient({ baseUrl, getToken, onUnauthorized, onReachabilityChange }) {
  /** @type {import('openapi-fetch').Client<paths>} */
  const client = createClient({ baseUrl });

  /** Resolves to null when the API did not answer. */
  async function fetchResult(method, path, options) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const result = await client[method](path, { ...options, signal: controller.signal });
      return isApiResponse(result) ? result : null;
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest(method, path, options) {
    const token = getToken();
    const headers = { ...options?.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const result = await fetchResult(method, path, { ...options, headers });

    if (getToken() !== token) {
      throw new ApiError({ code: SESSION_CHANGED, message: `${method} ${path}: session changed` });
    }
    onReachabilityChange(result !== null);
    if (result === null) {
      throw new ApiError({ code: NETWORK_ERROR, message: `${method} ${path}: no API response` });
    }

    const { response, data, error } = result;
    if (response.ok) return data;
    if (response.status === 401 && token) await onUnauthorized();
    throw new ApiError({
      ...error.error,
      status: response.status,
      retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
    });
  }

  return {
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, options) => sendRequest('POST', path, options),
    put: (path, options) => sendRequest('PUT', path, options),
    patch: (path, options) => sendRequest('PATCH', path, options),
    delete: (path, options) => sendRequest('DELETE', path, options),
  };
}
