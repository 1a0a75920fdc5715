import { randomUUID } from 'node:crypto';
import { connect, type Socket } from 'node:net';

const requestHead = (line: string, token: string, ...headers: string[]) =>
  [`${line} HTTP/1.1`, 'Host: localhost', `Authorization: Bearer ${token}`, ...headers, '', ''].join('\r\n');

function sendAndWait(url: string, ...parts: (string | Buffer)[]): Socket {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname).on('error', () => {});
  for (const part of parts) socket.write(part);
  return socket;
}

/** Sends an image but for its last byte. */
export function stalledUpload(url: string, token: string, bytes: number): Socket {
  const headers = ['Content-Type: application/octet-stream', `Content-Length: ${bytes}`];
  return sendAndWait(
    url,
    requestHead(`PUT /media/${randomUUID()}`, token, ...headers),
    Buffer.alloc(bytes - 1),
  );
}

/** Asks so many times on one connection, and reads nothing. */
export const unreadDownloads = (url: string, token: string, path: string, times = 1): Socket =>
  sendAndWait(url, requestHead(`GET ${path}`, token).repeat(times));
