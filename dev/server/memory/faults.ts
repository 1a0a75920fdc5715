import { json } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';

import express, { type Router } from 'express';

import { numberTaken } from '../../../backend/journal/extend-ledger';
import { parseUploads } from '../../../backend/journal/uploads';

export interface Faults {
  /** Holds every request this long, until set back to 0. */
  delay(milliseconds: number): void;
  /** Cuts off the next requests before they take effect. */
  dropRequests(count: number): void;
  /** Lets the next requests take effect, and cuts off their replies. */
  dropReplies(count: number): void;
  /** Answers the next sync with a 409 that names this number. The ledger stays as it is. */
  conflict(nextSeq: number): void;
}

export function createFaults(): { faults: Faults; inject: Router } {
  const due = { delayMs: 0, requests: 0, replies: 0, conflicts: [] as number[] };
  const inject = express.Router();

  inject.use(async (request, response, next) => {
    if (due.delayMs > 0) await wait(due.delayMs);
    if (due.requests > 0) {
      due.requests -= 1;
      return void request.socket.destroy();
    }
    if (due.replies > 0) {
      due.replies -= 1;
      response.end = () => response.destroy();
    }
    next();
  });

  inject.post('/entries/sync', async (request, response, next) => {
    const nextSeq = due.conflicts.shift();
    if (nextSeq === undefined) return next();
    const [first] = parseUploads(await json(request));
    const { code, message, details } = numberTaken(first!.id, nextSeq);
    response.status(409).json({ code, message, ...details });
  });

  return {
    inject,
    faults: {
      delay: (milliseconds) => (due.delayMs = milliseconds),
      dropRequests: (count) => (due.requests = count),
      dropReplies: (count) => (due.replies = count),
      conflict: (nextSeq) => due.conflicts.push(nextSeq),
    },
  };
}
