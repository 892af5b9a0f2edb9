import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { NotFoundError } from '../core/errors.js';

export const PRODUCTION_WEB_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url));

// Expo puts a content hash in the name of every file under these two directories.
const HASHED_FILE_PATH = /^(_expo|assets)\//;
const APP_LINK_PATHS = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
const RESERVED_PATH = /^(api|dev)(\/|$)/;
const FILE_EXTENSION = /\.\w+$/;

/** Serves the web export. Any path that is not a file is a screen, and gets index.html. */
export async function registerWebApp(app, { webDirectory, paymentOrigins = [] }) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The browser's QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...paymentOrigins],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...paymentOrigins],
        frameSrc: ["'self'", ...paymentOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await app.register(fastifyStatic, { root: webDirectory, serve: false, preCompressed: true });
  // Apple's file has no extension, and must be served as JSON.
  APP_LINK_PATHS.forEach((path) =>
    app.get(path, (_request, reply) =>
      reply.type('application/json').sendFile(path, { dotfiles: 'allow', contentType: false }),
    ),
  );
  app.get('/*', (request, reply) => {
    const path = request.params['*'];
    if (RESERVED_PATH.test(path)) throw new NotFoundError();
    if (HASHED_FILE_PATH.test(path))
      return reply.sendFile(path, { maxAge: '365d', immutable: true });
    return reply.sendFile(FILE_EXTENSION.test(path) ? path : 'index.html');
  });
}
