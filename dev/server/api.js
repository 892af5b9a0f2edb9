import closeWithGrace from 'close-with-grace';
import { prepareDevDatabase } from './databases.js';
import { exitIfUnreachable } from './exitIfUnreachable.js';
import { printSignInCode } from './printSignInCode.js';
import { startDevServer } from './startDevServer.js';

const server = await startDevServer({
  databaseUrl: await prepareDevDatabase().catch(exitIfUnreachable),
  port: Number(process.env.PORT ?? 4000),
  onMail: printSignInCode,
});
closeWithGrace({ delay: 30_000 }, async ({ err }) => {
  if (err) console.error(err);
  await server.close();
});
console.log(`API: ${server.url}/api\nDev desk: ${server.url}/dev`);
