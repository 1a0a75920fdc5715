import { once } from 'node:events';
import { createServer } from 'node:net';

// Lets several checkouts run side by side.
const offset = Number(process.env.PORT_OFFSET ?? 0);

export const PORTS = { api: 4000 + offset, app: 8081 + offset, viewer: 8082 + offset };

export const localUrl = (port: number) => `http://localhost:${port}`;

export async function requireFreePorts(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    const listener = createServer().listen(port);
    await once(listener, 'listening').catch(() => {
      throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT_OFFSET=${offset + 10}.`);
    });
    await once(listener.close(), 'close');
  }
}
