import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PUBLIC } from '../core/access.js';
import { RateLimitError } from '../core/errors.js';
import { idSchema } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { authorizeRequest } from './authorize.js';
import { configureJsonBodies } from './jsonBodies.js';

// Per process and per second. A whole club shares one address, so the address limit is far higher.
const ACCOUNT_REQUEST_LIMIT = 2000;
const ADDRESS_REQUEST_LIMIT = 10_000;

// Constant, because helmet's plugin rebuilds its policy on every request. Only pages need that policy.
const REPLY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

function replyWithNoContent(handler) {
  return async (request, reply) => {
    await handler(request);
    return reply.code(204).send();
  };
}

// A route without an access rule stops the server from starting. Path parameters default to UUIDs.
function completeRoute(route) {
  const access = route.config?.access;
  if (!access) throw new Error(`Route ${route.method} ${route.url} has no config.access`);
  const parameterEntries = [...route.url.matchAll(/:(\w+)/g)].map(([, name]) => [name, idSchema]);
  if (route.schema?.response?.[204]) route.handler = replyWithNoContent(route.handler);
  route.schema = {
    ...(parameterEntries.length > 0 && { params: z.object(Object.fromEntries(parameterEntries)) }),
    security: ['public', 'optional'].includes(access.type) ? [] : [{ session: [] }],
    ...route.schema,
  };
}

export async function registerApi(api, { context }) {
  api.addHook('onRoute', completeRoute);
  await api.register(swagger, {
    openapi: {
      info: { title: 'Handstamp API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await api.register(rateLimit, {
    keyGenerator: (request) => request.user?.id ?? request.ip,
    max: (request) => (request.user ? ACCOUNT_REQUEST_LIMIT : ADDRESS_REQUEST_LIMIT),
    timeWindow: 1000,
    errorResponseBuilder: () => new RateLimitError('Too many requests. Wait a moment.'),
  });
  configureJsonBodies(api);
  api.decorateRequest('user', null);
  api.addHook('onRequest', async (request, reply) => {
    // The app's countdowns follow this header, never the phone's clock.
    reply.header('server-time', context.clock.now().getTime());
    reply.headers(REPLY_HEADERS);
    await authorizeRequest(context.db, request);
  });

  api.get(
    '/health',
    {
      config: { access: PUBLIC },
      schema: { summary: 'Check readiness', response: { 200: z.object({ ready: z.boolean() }) } },
    },
    () => context.db.queryRow(sql`select true as ready`),
  );
  api.get(
    '/openapi.json',
    { config: { access: PUBLIC }, schema: { summary: 'Get this OpenAPI document' } },
    () => api.swagger(),
  );
  for (const registerRoutes of context.features.flatMap((feature) => feature.routes ?? [])) {
    await api.register(async (scope) => registerRoutes(scope, context));
  }
}
