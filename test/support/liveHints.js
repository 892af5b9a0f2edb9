import { io } from 'socket.io-client';
import { waitUntil } from '../../dev/server/client/index.js';

/** Opens a socket that closes with the test, and records what it receives. */
export function openHintSocket(testContext, { url }, token) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  testContext.after(() => socket.close());
  const listener = { hints: [], subscriptionCount: 0, disconnectReason: null };
  socket.on('changed', (hint) => listener.hints.push(hint));
  socket.on('subscribed', () => (listener.subscriptionCount += 1));
  socket.on('disconnect', (reason) => (listener.disconnectReason = reason));
  return listener;
}

export async function connectHintListener(testContext, server, { token }) {
  const listener = openHintSocket(testContext, server, token);
  await waitUntil(() => listener.subscriptionCount > 0);
  return listener;
}

export function listTopics(listener) {
  return [...new Set(listener.hints.map((hint) => hint.topic))].sort();
}

export function waitForHint(listener, topic) {
  return waitUntil(() => listener.hints.find((hint) => hint.topic === topic));
}
