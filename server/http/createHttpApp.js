import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { NotFoundError } from '../core/errors.js';
import { handleError } from './errorHandler.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

// PostgreSQL errors quote row values in `detail`, so only these fields are logged.
function serializeError({ name, message, code, stack }) {
  return { type: name, message, code, stack };
}

// URLs can hold link tokens and searched names, so only the route's pattern is logged.
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

// Parsing drops every field that the reply schema does not name.
function compileSerializer({ schema }) {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
}

// Closing the server closes only idle connections. One with a request in flight would otherwise be
// kept alive afterwards, and delay the shutdown until its keep-alive timeout.
function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

export async function createHttpApp(settings) {
  const app = Fastify({
    logger: {
      level: settings.logLevel,
      stream: settings.logStream,
      serializers: { err: serializeError, req: serializeRequest },
    },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
  });
  closeConnectionsOnShutdown(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError();
  });
  await app.register(cors, {
    origin: settings.appOrigins ?? [settings.publicUrl],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['server-time', 'content-disposition'],
    maxAge: 3600,
  });
  return app;
}
