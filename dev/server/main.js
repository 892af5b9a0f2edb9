import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { registerShutdownHandlers } from '../../server/core/shutdown.js';
import { connectToServer, HttpError } from './client/index.js';
import { prepareDevDatabase } from './databases.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/catalog.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { exitIfUnreachable } from './exitIfUnreachable.js';
import { printSignInCode } from './printSignInCode.js';
import { startDevServer } from './startDevServer.js';

// This machine's address on the local network. Unset, everything listens on loopback only.
const lanHost = process.env.LAN_HOST;
const apiPort = Number(process.env.PORT ?? 4000);
const appPort = process.env.APP_PORT ?? '8081';
const apiUrl = `http://${lanHost ?? '127.0.0.1'}:${apiPort}`;
const appUrl = `http://${lanHost ?? 'localhost'}:${appPort}`;

function startBundler() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCli, 'start', '--port', appPort, lanHost ? '--lan' : '--localhost', 'dev'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}

// Demo data that was edited by hand, such as a deleted table, must not keep the app from starting.
function reportSeedFailure(error) {
  if (!(error instanceof HttpError)) throw error;
  console.warn(`Demo data is incomplete: ${error.requestLine} failed: ${error.message}`);
}

function printSummary() {
  const loginLines = Object.values(DEMO_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(32)}${description}`,
  );
  const phoneLines = lanHost ? [`Phone:    exp://${lanHost}:${appPort}`] : [];
  const addressLines = [
    `App:      ${appUrl}`,
    ...phoneLines,
    `API:      ${apiUrl}/api`,
    `Dev desk: ${apiUrl}/dev`,
  ];
  console.log(
    ['', ...addressLines, '', `Test logins, password "${DEMO_PASSWORD}":`, ...loginLines, ''].join(
      '\n',
    ),
  );
}

let isSeeded = false;
const server = await startDevServer({
  databaseUrl: await prepareDevDatabase().catch(exitIfUnreachable),
  port: apiPort,
  host: lanHost ? '0.0.0.0' : '127.0.0.1',
  settings: {
    publicUrl: appUrl,
    appOrigins: [appUrl, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  },
  onMail: (mail) => isSeeded && printSignInCode(mail),
});
console.log('Preparing demo data…');
await seedDemoData(connectToServer(server.url)).catch(reportSeedFailure);
isSeeded = true;
printSummary();

const bundler = startBundler();
const shutDown = registerShutdownHandlers({
  log: console,
  close() {
    bundler.off('exit', shutDown).kill();
    return server.close();
  },
});
bundler.on('exit', shutDown);
