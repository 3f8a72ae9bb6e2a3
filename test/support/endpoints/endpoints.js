import assert from 'node:assert/strict';
import querystring from 'node:querystring';
import { createApp } from '@perron/server/app';
import { createAccountRequests } from './accountRequests.js';
import { createBackOfficeRequests } from './backOfficeRequests.js';
import { createFixtures } from './fixtures.js';
import { createOrderRequests } from './orderRequests.js';
import { createPublicRequests } from './publicRequests.js';
import { createSwipeRequests } from './swipeRequests.js';

const RESPONSE_TIMEOUT_MS = 10_000;

function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRouteNames(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

/**
 * Returns `{ name, prepareRequest }` for every route of `server`, and fails for a route that has no
 * request. `prepareRequest` resolves to a valid `{ api, params, query, headers, body, form }`.
 */
export async function listEndpoints(server) {
  const fixtures = await createFixtures(server);
  const factories = {
    ...createPublicRequests(fixtures),
    ...createAccountRequests(fixtures),
    ...createOrderRequests(fixtures),
    ...createSwipeRequests(fixtures),
    ...createBackOfficeRequests(fixtures),
  };
  const routeNames = listRouteNames(createApp(server.context).router);
  assert.deepEqual(Object.keys(factories).sort(), routeNames.sort());

  return Object.entries(factories).map(([name, createRequest]) => ({
    name,
    prepareRequest: async () => ({ api: server.api, ...(await createRequest()) }),
  }));
}

export function sendRequest(endpoint, { api, params, query = {}, headers = {}, body, form }) {
  const [method, pathPattern] = endpoint.name.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const request = api[method.toLowerCase()](path).query(query).timeout(RESPONSE_TIMEOUT_MS);
  if (form) request.type('form').send(querystring.stringify(form));
  if (body !== undefined)
    request.type('json').send(typeof body === 'string' ? body : JSON.stringify(body));
  return request.set(headers);
}

export async function sendValidRequest(endpoint, request) {
  const { status, text } = await sendRequest(endpoint, request);
  assert.ok(
    status < 400 || status === request.expectedStatus,
    `${endpoint.name} answered ${status}: ${text}`,
  );
}
