import { randomBytes, randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Grant, SignedInDevice } from '../../src/core/formats/wire/accounts';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { quickHash } from './hashes';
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

export function createSessions({ store, now }: Services) {
  async function accountOf({ notaryId }: Session): Promise<Account> {
    const account = await store.accounts.byId(notaryId);
    if (!account) throw sessionEnded();
    return account;
  }

  return {
    accountOf,

    async open(account: Account, device: Pick<Session, 'client' | 'deviceName' | 'proven'>): Promise<Grant> {
      const token = randomBytes(32).toString('base64url');
      const at = now();
      const times = { createdAt: at, lastSeenAt: at, expiresAt: expiryOf(device.client, at, at) };
      const session = { notaryId: account.id, id: randomUUID(), ...device, ...times };
      if (!(await store.sessions.add(session, quickHash(token), account.loginHash))) {
        throw new Refusal('wrong_credentials', 'Your password was just changed. Sign in with the new one.');
      }
      return { token, notaryId: account.id, keys: account.keys };
    },

    async resume(token: string | undefined): Promise<Session> {
      const session = token && (await store.sessions.byToken(quickHash(token)));
      const at = now();
      if (!session || session.expiresAt <= at) throw sessionEnded();
      if (addMilliseconds(session.lastSeenAt, RENEW_AFTER_MS) <= at) {
        await store.sessions.renew(session, at, expiryOf(session.client, session.createdAt, at));
      }
      return session;
    },

    async prove(session: Session, ownerProof: string): Promise<void> {
      const { proofHash } = await accountOf(session);
      if (quickHash(ownerProof) !== proofHash) {
        throw new Refusal('wrong_credentials', 'That key belongs to a different journal.');
      }
      await store.sessions.markProven(session);
    },

    async devices(current: Session): Promise<SignedInDevice[]> {
      const sessions = await store.sessions.ofNotary(current.notaryId);
      return sessions
        .filter(({ expiresAt }) => expiresAt > now())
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
