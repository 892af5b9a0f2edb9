import { after, afterEach } from 'node:test';
import { resetDesk } from '../../dev/server/client/index.js';
import { startTestServer } from './testServer.js';

export * from '../../dev/server/client/index.js';
export * from './testServer.js';

/** Starts one server for a test file, and resets its clock and switches after each test. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  afterEach(() => resetDesk(server));
  after(() => server.close());
  return server;
}
