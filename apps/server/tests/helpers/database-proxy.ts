import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of the test database, to simulate outages and to count traffic. */
export async function setUpDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isAccepting = true;
  let packetCount = 0;

  const server = createServer((client) => {
    if (!isAccepting) return void client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    client.on('data', () => packetCount++);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => peer.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    cutConnections();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    cutConnections,
    getPacketCount: () => packetCount,
    /** The open connections stay open but carry nothing, as after a silent network failure. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    startOutage() {
      isAccepting = false;
      cutConnections();
    },
    endOutage() {
      isAccepting = true;
    },
  };
}
