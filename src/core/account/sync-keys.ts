import { keyNamed, withEarlier } from './key-chain';
import type { Keyring } from './keyring';
import { decryptEarlierKeys } from '../formats/encryption/earlier-keys';
import { isNewer } from '../formats/encryption/wrapped-key';
import { accountDetails, checkInReply } from '../formats/wire/accounts';
import { createApi, isRefusal, type Api } from '../sync/api/api';

export async function fetchAccount(api: Api) {
  const { email, keys, displacedKeys, ...details } = await api.json(accountDetails, 'GET', '/account');
  return { email, keys, displacedKeys, details };
}

/** Needs no session. Puts back what a restored server has forgotten, and learns of a report or a deletion. */
export async function checkIn({ ports, saved, update }: Keyring): Promise<void> {
  const body = { notaryId: saved().notaryId, snapshot: saved().details?.snapshot };
  const { keyId, deleted } = await createApi(ports.transport).json(checkInReply, 'POST', '/auth/check-in', {
    body,
  });
  const isReported = keyId && !keyNamed(saved(), keyId);
  // A restore could bring the token back to life.
  await update(({ reported = 'locked' }) =>
    isReported ? { deleted, reported, ended: true, token: '' } : { deleted },
  );
}

async function fetchCurrentAccount(keyring: Keyring) {
  const account = await fetchAccount(keyring.api).catch(async (error: unknown) => {
    if (isRefusal(error, 'session_ended') || isRefusal(error, 'proof_needed')) await checkIn(keyring);
    throw error;
  });
  if (account.details.changedAt >= (keyring.saved().details?.changedAt ?? 0)) return account;
  await checkIn(keyring);
  return fetchAccount(keyring.api);
}

/** An unsent key yields to one that reached the server first, whose maker was told to shred any other. */
async function syncRecoveryKey({ api, saved, update }: Keyring, theirs: string | null) {
  const { keys, recoveryKeyUnsent, recoveryKeyReplaces = keys.byRecoveryKey } = saved();
  const ours = keys.byRecoveryKey;
  const isOvertaken = recoveryKeyUnsent && theirs !== ours && isNewer(theirs, recoveryKeyReplaces);
  const byRecoveryKey = !isOvertaken && isNewer(ours, theirs) ? ours : theirs;
  if (byRecoveryKey !== theirs)
    await api.send('PUT', '/account/recovery-key', { body: { byRecoveryKey, replaces: theirs } });

  await update(({ recoveryKeyOvertaken, proposedRecoveryKey }) => ({
    keys: { ...keys, byRecoveryKey },
    proposedRecoveryKey: byRecoveryKey ? undefined : proposedRecoveryKey,
    recoveryKeyUnsent: false,
    recoveryKeyReplaces: undefined,
    // A key that was only shown may be on paper too.
    recoveryKeyOvertaken: recoveryKeyOvertaken || isOvertaken || !!(byRecoveryKey && proposedRecoveryKey),
  }));
  return byRecoveryKey !== theirs;
}

/** Takes what was changed elsewhere, and sends what the server lacks or has lost. */
export async function syncKeys(keyring: Keyring): Promise<void> {
  const { ports, api, saved, update } = keyring;
  const found = await fetchCurrentAccount(keyring);
  const hasSent = await syncRecoveryKey(keyring, found.keys.byRecoveryKey);
  const {
    email,
    details,
    keys: { byPassword, earlier },
  } = hasSent ? await fetchAccount(api) : found;

  const { accountKey, keys } = saved();
  const isRolledBack = isNewer(keys.byPassword, byPassword);
  const chain =
    earlier !== keys.earlier &&
    withEarlier(saved(), await decryptEarlierKeys(ports.cryptography, accountKey, earlier));
  await update(() => ({
    ...chain,
    ...(!isRolledBack && { email, details, keys: { ...keys, byPassword, earlier } }),
    passwordRolledBack: isRolledBack,
  }));
}
