import { setUpServer } from '../support/index.js';

/** Starts a test server and returns it with its API routes, each named like `GET /events/:id`. */
export async function setUpServerWithRoutes() {
  const registeredRoutes = [];
  const server = await setUpServer({
    configureApp: (app) => app.addHook('onRoute', (route) => registeredRoutes.push(route)),
  });
  // Fastify derives each HEAD route from a GET route, with the same hooks.
  const routes = registeredRoutes
    .filter(({ method, url }) => method !== 'HEAD' && !url.startsWith('/dev/'))
    .map(({ method, url, schema, bodyLimit }) => {
      const path = url.replace(/^\/api/, '');
      return { name: `${method} ${path}`, method, path, schema, bodyLimit };
    });
  return { server, routes };
}
