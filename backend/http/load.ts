import type { Request, Response } from 'express';

import { bodyBytes, jsonBody, type BodyReader } from './bodies';
import { callerOf } from './caller';
import { fairQueue } from './queue';
import { createTransfers, SLIGHT_BYTES } from './transfers';

const slightJson = jsonBody(SLIGHT_BYTES);
const smallJson = jsonBody(200_000);

export interface RouteOptions {
  status?: number;
  readBody?: BodyReader;
  /** The reply can run to megabytes. */
  bulky?: boolean;
}

export interface Exchange extends RouteOptions {
  request: Request;
  response: Response;
  /** Resolves to JSON, to bytes, or to nothing for a 204. */
  answer(): Promise<object | void>;
}

async function reply({ response, answer, status }: Exchange, weigh?: (bytes: number) => void) {
  const answered = await answer();
  if (!answered) return void response.status(status ?? 204).send();

  const isBytes = Buffer.isBuffer(answered);
  const body = isBytes ? answered : Buffer.from(JSON.stringify(answered));
  weigh?.(body.length);
  response.status(status ?? 200).type(isBytes ? 'bin' : 'json');
  response.send(body);
}

/** Reads and answers requests so that nobody can take an instance's memory, threads or connections for themselves. */
export function shareLoad() {
  const transfers = createTransfers();
  // Together they leave some of the ten connections to PostgreSQL for the requests that wait in neither.
  const bulkyWork = fairQueue({ atOnce: 4, atOnceForEach: 2, placesForEach: 100 });
  const strangers = fairQueue({ atOnce: 3, atOnceForEach: 1, placesForEach: 200 });

  return {
    /** All that a stranger can post costs a slow hash. */
    async serveStranger(exchange: Exchange): Promise<void> {
      const { request, response } = exchange;
      await slightJson.read(request, response);
      if (request.method !== 'POST') return reply(exchange);
      await strangers(callerOf(request), async () => request.socket.destroyed || reply(exchange));
    },

    async serveAccount(exchange: Exchange, { notaryId }: { notaryId: string }): Promise<void> {
      const { request, response, readBody = smallJson, bulky } = exchange;
      const hold = (bytes: number) => transfers.hold(notaryId, bytes, response);
      const sent = bodyBytes(request, readBody);
      hold(sent);
      await readBody.read(request, response);
      if (!bulky && sent <= SLIGHT_BYTES) return reply(exchange);

      // Its bytes stop counting when the caller leaves, so they must not stay in the queue.
      response.on('close', () => delete request.body);
      await bulkyWork(notaryId, async () => {
        if (request.socket.destroyed) return;
        if (bulky) transfers.refuseIfFull(notaryId);
        await reply(exchange, bulky ? hold : undefined);
      });
    },
  };
}
