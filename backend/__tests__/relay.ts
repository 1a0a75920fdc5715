import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between the server and a database, so that a test can take PostgreSQL away without stopping it. */
export async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
  });
  const open = (at) => once(relay.listen(at, '127.0.0.1'), 'listening');

  await open(0);
  const relayPort = relay.address().port;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relayPort}` }).href,
    reopen: () => open(relayPort),
    async cut() {
      for (const socket of sockets) socket.destroy();
      await once(relay.close(), 'close');
    },
  };
}
