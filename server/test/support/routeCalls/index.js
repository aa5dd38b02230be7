// A valid call for every route. The invalid-input test corrupts them, and a benchmark times them.
import { API_CALLS } from './apiCalls.js';
import { BACK_OFFICE_CALLS } from './backOfficeCalls.js';

/**
 * Each key is a route, optionally followed by a variant: `GET /partners nearest`. Its function takes
 * a server handle with an `operator`, creates the records that the call needs, and returns the call:
 * `{ headers, params, query, json, form, multipart }`, all optional.
 */
export const ROUTE_CALLS = { ...API_CALLS, ...BACK_OFFICE_CALLS };

export function parseCallName(callName) {
  const [method, pathPattern] = callName.split(' ');
  return { method, pathPattern };
}

function encodeBody({ json, form, multipart }) {
  if (json) return new Blob([JSON.stringify(json)], { type: 'application/json' });
  if (form) return new URLSearchParams(form);
  if (!multipart) return undefined;
  const body = new FormData();
  for (const [name, value] of Object.entries(multipart)) body.set(name, value);
  return body;
}

/** @returns `{ method, path, headers, body }` for sendRequest. */
export function encodeCall(callName, call) {
  const { method, pathPattern } = parseCallName(callName);
  const path = pathPattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(call.params[name]).toWellFormed()),
  );
  const queryString = call.query ? `?${new URLSearchParams(call.query)}` : '';
  return { method, path: path + queryString, headers: call.headers, body: encodeBody(call) };
}

/** Returns the status, after reading the whole response. */
export async function sendRequest(baseUrl, { path, ...options }) {
  const response = await fetch(baseUrl + path, { ...options, redirect: 'manual' });
  await response.arrayBuffer();
  return response.status;
}
