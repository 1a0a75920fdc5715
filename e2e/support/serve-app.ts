import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { exportFolder, type ExportName } from './exports';

/** Serves the exported phone app on a free port. */
export async function serveApp(name: ExportName = 'app') {
  const root = exportFolder(name);
  const listener = express()
    .use(express.static(root))
    .use((_, reply) => reply.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => listener.close(),
  };
}
