import { registerShutdownHandlers } from '../../server/core/shutdown.js';
import { prepareDevDatabase } from './databases.js';
import { exitIfUnreachable } from './exitIfUnreachable.js';
import { printSignInCode } from './printSignInCode.js';
import { startDevServer } from './startDevServer.js';

const server = await startDevServer({
  databaseUrl: await prepareDevDatabase().catch(exitIfUnreachable),
  port: Number(process.env.PORT ?? 4000),
  onMail: printSignInCode,
});
registerShutdownHandlers({ log: console, close: server.close });
console.log(`API: ${server.url}/api\nDev desk: ${server.url}/dev`);
