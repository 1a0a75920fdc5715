import { randomBytes, randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  KEY_ID_DIGITS,
  type Grant,
  type ProveRequest,
  type SignedInDevice,
} from '../../src/core/formats/wire/accounts';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { changeAccount, type Decide } from './change-account';
import { quickHash } from './hashes';
import { passwordChangedMail } from './mails';
import type { Account, Session } from './store';

const LIFETIMES = {
  phone: { idleMs: 180 * millisecondsInDay, totalMs: Infinity },
  viewer: { idleMs: millisecondsInHour, totalMs: 12 * millisecondsInHour },
};

/** Spares nearly every request a write. */
const RENEW_AFTER_MS = 5 * millisecondsInMinute;

function expiryOf(client: Session['client'], createdAt: Date, seenAt: Date): Date {
  const { idleMs, totalMs } = LIFETIMES[client];
  const age = seenAt.getTime() - createdAt.getTime();
  return addMilliseconds(seenAt, Math.min(idleMs, totalMs - age));
}

const sessionEnded = () => new Refusal('session_ended', 'You’ve been signed out. Sign in again to continue.');

export const keyIdOf = ({ proofHash }: Account): string => proofHash.slice(0, KEY_ID_DIGITS);

type Device = Pick<Session, 'client' | 'deviceName' | 'proven'> & Partial<Pick<Session, 'resetLoginHash'>>;

export function createSessions(services: Services) {
  const { store, mailer, now } = services;

  async function accountOf({ notaryId }: Session): Promise<Account> {
    const account = await store.accounts.byId(notaryId);
    if (!account) throw sessionEnded();
    return account;
  }

  const exists = async (notaryId: string, sessionId: string) =>
    (await store.sessions.ofNotary(notaryId)).some(({ id }) => id === sessionId);

  /** A request can be admitted and then held back, so the session is looked for again at the change itself. */
  function changeAccountOf(session: Session, decide: Decide) {
    async function read() {
      const account = await accountOf(session);
      if (!(await exists(account.id, session.id))) throw sessionEnded();
      return account;
    }
    return changeAccount(services, read, decide);
  }

  return {
    accountOf,
    changeAccountOf,

    async open(account: Account, device: Device): Promise<Grant> {
      const token = randomBytes(32).toString('base64url');
      const at = now();
      const times = { createdAt: at, lastSeenAt: at, expiresAt: expiryOf(device.client, at, at) };
      const fresh = { notaryId: account.id, id: randomUUID(), used: false, resetLoginHash: null };
      if (!(await store.sessions.add({ ...fresh, ...device, ...times }, quickHash(token), account))) {
        throw new Refusal('wrong_credentials', 'Your password was just changed. Sign in with the new one.');
      }
      return { token, notaryId: account.id, keys: account.keys, keyId: keyIdOf(account) };
    },

    async resume(token: string | undefined): Promise<Session> {
      const session = token && (await store.sessions.byToken(quickHash(token)));
      const at = now();
      if (!session || session.expiresAt <= at) throw sessionEnded();
      if (!session.used || addMilliseconds(session.lastSeenAt, RENEW_AFTER_MS) <= at) {
        await store.sessions.renew(session, at, expiryOf(session.client, session.createdAt, at));
      }
      return session;
    },

    /** Puts into effect the reset that the session came from, if any. */
    async prove(session: Session, { ownerProof, keyId }: ProveRequest): Promise<void> {
      const { id, resetLoginHash } = session;
      const reset = await changeAccountOf(session, ({ proofHash, loginHash, keys }) => {
        // It would take the newest key for the first, and no other device could open what it recorded.
        if (keys.earlier && !keyId) {
          throw new Refusal(
            'invalid',
            'Your journal has new keys. Update Sealbook on this phone to sign in.',
          );
        }
        if (quickHash(ownerProof) !== proofHash) {
          throw new Refusal('wrong_credentials', 'That key belongs to a different journal.');
        }
        if (!resetLoginHash || resetLoginHash === loginHash) return undefined;
        return { loginHash: resetLoginHash, emailConfirmed: true, signOut: { except: id } };
      });
      if (reset) mailer.send(passwordChangedMail(reset.after.email));
      await store.sessions.markProven(session);
    },

    /** Counts as a change of the account, so that a phone notices a restore that brings the session back. */
    async revoke(session: Session, id: string): Promise<void> {
      const { notaryId } = session;
      if (!(await exists(notaryId, id))) return;
      await changeAccountOf(session, () => ({}));
      await store.sessions.remove({ notaryId, id });
    },

    async devices(current: Session): Promise<SignedInDevice[]> {
      const sessions = await store.sessions.ofNotary(current.notaryId);
      return sessions
        .filter(({ proven, used, expiresAt }) => proven && used && expiresAt > now())
        .sort((a, b) => b.lastSeenAt.getTime() - a.lastSeenAt.getTime())
        .map(({ id, deviceName, client, createdAt, lastSeenAt }) => ({
          id,
          deviceName,
          client,
          createdAt: createdAt.toISOString(),
          lastSeenAt: lastSeenAt.toISOString(),
          current: id === current.id,
        }));
    },
  };
}

export type Sessions = ReturnType<typeof createSessions>;
