import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from './pool.js';
import { getUserRoom } from './rooms.js';

// Hints are batched so that a busy door costs one NOTIFY per interval instead of one per scan.
const FLUSH_INTERVAL_MS = 25;
const MAX_CLIENT_MESSAGE_BYTES = 1024;

// The adapter calls connect() only for its LISTEN connection. It never releases one that was lost, and
// reconnects twice if that happened during LISTEN. Either would exhaust the pool, so this wrapper
// releases a lost connection and leaves a duplicate attempt pending forever.
function limitToOneListener(pool) {
  let hasListener = false;
  return {
    query: (text, values) => pool.query(text, values),
    async connect() {
      if (hasListener || pool.ending) return new Promise(() => {});
      hasListener = true;
      try {
        const client = await pool.connect();
        client.on('end', () => {
          hasListener = false;
          client.release(true);
        });
        return client;
      } catch (error) {
        hasListener = false;
        throw error;
      }
    },
  };
}

/**
 * Sends `changed` events that carry only a topic; clients then refetch through the API.
 * `findRooms(token)` resolves to the rooms that the session may join, or null if it is signed out.
 */
export function createLiveServer({ httpServer, databaseUrl, log, findRooms }) {
  const pool = createPool({ databaseUrl, log, max: 3 });
  const logError = (error) => log.warn(`Live updates failed: ${error.message}`);
  const io = new Server(httpServer, {
    adapter: createAdapter(limitToOneListener(pool), { errorHandler: logError }),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const roomsByTopic = new Map();
  let flushTimer;

  async function assignRooms(socket) {
    const rooms = await findRooms(String(socket.handshake.auth.token));
    if (!rooms) return socket.disconnect(true);
    for (const room of socket.rooms) {
      if (room !== socket.id && !rooms.includes(room)) socket.leave(room);
    }
    socket.join(rooms);
    return socket.emit('subscribed');
  }

  function subscribeSocket(socket) {
    assignRooms(socket).catch((error) => {
      logError(error);
      // Closing the transport makes the client reconnect, which retries the subscription.
      socket.conn.close();
    });
  }

  function refreshLocalRooms(userId) {
    const socketIds = io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [];
    for (const socketId of socketIds) subscribeSocket(io.sockets.sockets.get(socketId));
  }

  function flushHints() {
    for (const [topic, rooms] of roomsByTopic) io.to([...rooms]).emit('changed', { topic });
    roomsByTopic.clear();
    flushTimer = undefined;
  }

  io.on('connection', subscribeSocket);
  io.on('refresh-rooms', refreshLocalRooms);

  return {
    sendHint(room, topic) {
      if (!roomsByTopic.has(topic)) roomsByTopic.set(topic, new Set());
      roomsByTopic.get(topic).add(room);
      flushTimer ??= setTimeout(flushHints, FLUSH_INTERVAL_MS);
    },
    /** Re-evaluates a user's rooms, in every process, after their sessions or access change. */
    refreshRooms(userId) {
      refreshLocalRooms(userId);
      io.serverSideEmit('refresh-rooms', userId);
    },
    disconnectClients: () => io.engine.close(),
    async close() {
      clearTimeout(flushTimer);
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
