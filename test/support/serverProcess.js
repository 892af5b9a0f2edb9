import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from '../../dev/server/client/index.js';

const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)\D/;

/** Runs a server entry file as a child process. In `environment`, undefined unsets a variable. */
export function spawnServer(entryUrl, environment) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const closePromise = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function waitForExit() {
    const [exitCode] = await closePromise;
    return exitCode;
  }

  return {
    isRunning,
    waitForExit,
    getOutput: () => output,
    sendMessage: (message) => child.send(message),
    addMessageListener: (listener) => child.on('message', listener),
    waitForUrl: () =>
      waitUntil(() => {
        if (!isRunning()) throw new Error(`Server exited before listening:\n${output}`);
        return output.match(LISTENING_PATTERN)?.[1];
      }),
    /** Resolves to the exit code. */
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return waitForExit();
    },
  };
}
