import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Logger } from 'pino';

import { loggable } from '../loggable';
import type { Store } from '../store';
import type { Mail, UnsentMail } from './store';

const TRY_FOR_HOURS = 72;
const LONGEST_WAIT_MINUTES = 60;
const RETRIES_PER_ROUND = 20;

export type Delivery = (mail: Mail) => Promise<unknown>;

export interface Mailer {
  /** In the background, so that a reply's timing and status say nothing of whether a mail went out. */
  send(mail: Mail): void;
  /** Tries again those that failed, on this instance or another. */
  retry(): Promise<void>;
  /** Resolves once each mail under way has gone, or is kept for later. */
  finish(): Promise<void>;
}

export const unsentMail = (mail: Mail, now: Date): UnsentMail => ({
  id: randomUUID(),
  tries: 0,
  dueAt: now,
  expiresAt: addHours(now, TRY_FOR_HOURS),
  ...mail,
});

export function createMailer(
  deliver: Delivery,
  { store: { unsentMails }, log, now }: { store: Store; log: Logger; now(): Date },
): Mailer {
  const underWay = new Set<Promise<void>>();

  // Only a mail that has failed is stored, so a code does not otherwise reach the database.
  function keepForLater(mail: UnsentMail, error: unknown) {
    log.error(loggable(error), 'mail not sent');
    const dueAt = addMinutes(now(), Math.min(mail.tries, LONGEST_WAIT_MINUTES));
    return unsentMails.put({ ...mail, tries: mail.tries + 1, dueAt });
  }

  function tryAgain(mail: UnsentMail) {
    const forget = () => unsentMails.remove(mail.id);
    return mail.expiresAt <= now()
      ? forget()
      : deliver(mail).then(forget, (error) => keepForLater(mail, error));
  }

  return {
    send(mail) {
      const sending: Promise<void> = deliver(mail)
        .catch((error) => keepForLater(unsentMail(mail, now()), error))
        .catch((error) => log.error(loggable(error), 'mail lost'))
        .then(() => void underWay.delete(sending));
      underWay.add(sending);
    },
    async retry() {
      await Promise.all((await unsentMails.due(now(), RETRIES_PER_ROUND)).map(tryAgain));
    },
    async finish() {
      await Promise.all(underWay);
    },
  };
}
