import type { HttpReply, HttpRequest, Transport } from '../core/ports/network';

async function exchange(url: string, request: HttpRequest, signal: AbortSignal): Promise<HttpReply> {
  const { method, headers, body } = request;
  const reply = await fetch(url, { method, headers, body: body as BodyInit, signal });
  return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
}

export const fetchTransport =
  (apiUrl: string): Transport =>
  (request) =>
    new Promise((resolve, reject) => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        // Aborting is not enough: on Android, Expo's fetch never settles a body that breaks off.
        reject(new Error('The request timed out.'));
        controller.abort();
      }, request.timeoutMs);
      exchange(apiUrl + request.path, request, controller.signal)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
