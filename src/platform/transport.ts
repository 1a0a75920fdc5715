import type { Transport } from '../core/ports/network';

export const fetchTransport =
  (apiUrl: string): Transport =>
  async ({ method, path, headers, body, timeoutMs }) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const reply = await fetch(apiUrl + path, {
        method,
        headers,
        body: body as BodyInit,
        signal: timeout.signal,
      });
      return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
    } finally {
      clearTimeout(timer);
    }
  };
