import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { createTestAdmin } from './test-admin';

// A route in neither list must be for administrators under /admin, and else for approved dealers.

const PUBLIC_ROUTES = [
  'GET /openapi.json',
  'GET /health/live',
  'GET /health/ready',
  'POST /auth/code',
  'POST /auth/session',
  'POST /admin/api/auth/code',
  'POST /admin/api/auth/session',
  'GET /',
  'GET /admin',
  'GET /admin/{*}',
  'GET /admin/assets/{fileName}',
  // A signature in the URL authorizes these two.
  'GET /media/file',
  'PUT /media/file',
];

const SIGNED_IN_ROUTES = [
  'GET /profile',
  'POST /profile',
  'DELETE /auth/session',
  'DELETE /account',
];

const CALLERS = [
  'signedOut',
  'unregistered',
  'pending',
  'rejected',
  'suspended',
  'approved',
  'administrator',
];

const createOutcomes = (outcome) => Object.fromEntries(CALLERS.map((caller) => [caller, outcome]));

const EXPECTED_OUTCOMES = {
  public: createOutcomes('allowed'),
  signedIn: {
    ...createOutcomes('allowed'),
    signedOut: 'unauthenticated',
    administrator: 'unauthenticated',
  },
  approved: {
    signedOut: 'unauthenticated',
    unregistered: 'forbidden',
    pending: 'forbidden',
    rejected: 'forbidden',
    suspended: 'suspended',
    approved: 'allowed',
    administrator: 'unauthenticated',
  },
  admin: { ...createOutcomes('unauthenticated'), administrator: 'allowed' },
};

/** Fastify derives HEAD from GET, and the CORS plugin answers OPTIONS. */
const DERIVED_ROUTE = /^(HEAD|OPTIONS) /;

const registeredRoutes: string[] = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    const path = url.replace(/:(\w+)|(\*)/g, '{$1$2}');
    registeredRoutes.push(...[method].flat().map((name) => `${name} ${path}`));
  });
});

const server = await startTestServer();
afterAll(() => server.stop());

const { paths } = (await server.app.inject('/openapi.json')).json();
const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

function getExpectedAccess(route: string) {
  if (PUBLIC_ROUTES.includes(route)) return 'public';
  if (SIGNED_IN_ROUTES.includes(route)) return 'signedIn';
  return route.includes(' /admin') ? 'admin' : 'approved';
}

/** Creates a new session each time, because some routes end it. */
async function createHeaders(caller) {
  if (caller === 'signedOut') return {};
  if (caller === 'administrator') return (await createTestAdmin(server)).headers;
  return (await createTestUser(server.context, caller === 'unregistered' ? null : caller)).headers;
}

/** The request has no valid input, so a 400 or 404 also means that access control let it through. */
async function getOutcome(route: string, caller: string) {
  const [method, url] = route.replace(/{.+?}/g, randomUUID()).split(' ');
  const response = await server.app.inject({ method, url, headers: await createHeaders(caller) });
  return [401, 403, 429, 500].includes(response.statusCode) ? response.json().code : 'allowed';
}

it.each(documentedRoutes.map((route) => [route, getExpectedAccess(route)]))(
  '%s has %s access',
  async (route, access) => {
    const outcomes = await Promise.all(
      CALLERS.map(async (caller) => [caller, await getOutcome(route, caller)]),
    );
    expect(Object.fromEntries(outcomes)).toEqual(EXPECTED_OUTCOMES[access]);
  },
);

it('every listed exception is an existing route', () => {
  const listedRoutes = [...PUBLIC_ROUTES, ...SIGNED_IN_ROUTES];
  expect(listedRoutes.filter((route) => !documentedRoutes.includes(route))).toEqual([]);
});

it('no route is hidden from the reference', () => {
  const declaredRoutes = registeredRoutes.filter((route) => !DERIVED_ROUTE.test(route));
  expect(new Set(documentedRoutes)).toEqual(new Set(declaredRoutes));
});
