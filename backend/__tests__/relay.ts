import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

/** Stands between the server and a database, so that a test can take PostgreSQL away without stopping it. */
export async function relayTo(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
  });
  const open = (at) => once(relay.listen(at, '127.0.0.1'), 'listening');

  await open(0);
  const relayPort = relay.address().port;
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relayPort}` });
  for (const name of ['host', 'port']) url.searchParams.delete(name);
  return {
    url: url.href,
    reopen: () => open(relayPort),
    async cut() {
      for (const socket of sockets) socket.destroy();
      await once(relay.close(), 'close');
    },
  };
}
