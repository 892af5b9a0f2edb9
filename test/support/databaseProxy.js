import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

function getSocketAddress(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A TCP proxy on loopback that simulates an outage for the clients of its `databaseUrl` only. */
export async function startDatabaseProxy(upstreamUrl) {
  const upstreamAddress = getSocketAddress(upstreamUrl);
  const clientSockets = new Set();
  let isReachable = true;
  let shouldDropQuery = () => false;

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    if (!isReachable) {
      clientSocket.resetAndDestroy();
      return;
    }
    clientSockets.add(clientSocket);
    const upstreamSocket = connect({ ...upstreamAddress, noDelay: true });
    clientSocket.on('data', (bytes) => {
      if (shouldDropQuery(bytes)) clientSocket.destroy();
    });
    // An error on either socket reaches the other peer as a closed connection.
    pipeline(clientSocket, upstreamSocket, clientSocket, () => {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      upstreamSocket.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(upstreamUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  proxyUrl.searchParams.delete('host');
  proxyUrl.searchParams.delete('port');

  function dropConnections() {
    for (const clientSocket of clientSockets) clientSocket.destroy();
  }

  return {
    databaseUrl: proxyUrl.href,
    dropConnections,
    /** From now on, closes a connection when it sends bytes for which `predicate` is true. */
    dropQueries(predicate) {
      shouldDropQuery = predicate;
    },
    startOutage() {
      isReachable = false;
      dropConnections();
    },
    endOutage() {
      isReachable = true;
    },
    async close() {
      dropConnections();
      await once(proxy.close(), 'close');
    },
  };
}
