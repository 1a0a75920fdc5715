import { fromHex } from '../bytes';
import { fetchServerKeys } from './api/journal-requests';
import type { SyncedStore } from './context';
import { hashOf } from '../formats/encryption/hash';
import {
  linkInput,
  type LedgerHead,
  type LedgerItem,
  type Receipt,
  type ServerKeys,
} from '../formats/ledger/chain';
import { isSignedBy } from '../formats/ledger/check-receipt';
import { BadProofError } from '../store/ledger/append';
import { readServerState, saveServerState } from '../store/ledger/server-state';
import { addNotice } from '../store/notices';

/**
 * Keys are trusted because they come from the server's own address. An operator who replaces one goes on
 * publishing the old, so a server that drops the key of the kept receipt is pointed out to the notary.
 */
export async function refreshServerKeys(store: SyncedStore): Promise<ServerKeys> {
  const published = await fetchServerKeys(store.api);
  for (const { keyId, publicKey } of published.keys) {
    if (!(await hashOf(store, fromHex(publicKey))).startsWith(keyId)) throw new BadProofError();
  }
  const isIn = (list: ServerKeys | null, keyId?: string) => list?.keys.some((key) => key.keyId === keyId);

  const keys = await store.database.write(async (tables) => {
    const { keys: saved, receipt } = await readServerState(tables);
    const dropped =
      saved?.keys.filter(({ keyId }) => keyId === receipt?.keyId && !isIn(published, keyId)) ?? [];
    if (dropped.length > 0 && published.keys.some(({ keyId }) => !isIn(saved, keyId))) {
      await addNotice(tables, {
        title: 'The server has a new signing key',
        message:
          'It no longer lists the key that signed your earlier receipts. Your entries are unchanged. If you weren’t told to expect this, contact support.',
      });
    }
    const trusted = { keys: [...published.keys, ...dropped] };
    await saveServerState(tables, { keys: trusted });
    return trusted;
  });
  await store.changed();
  return keys;
}

export async function currentServerKeys(store: SyncedStore): Promise<ServerKeys> {
  try {
    return await refreshServerKeys(store);
  } catch (error) {
    const { keys } = await store.database.read(readServerState);
    if (keys) return keys;
    throw error;
  }
}

export async function checkReceipt(store: SyncedStore, receipt: Receipt, head: LedgerHead): Promise<void> {
  const { keys: saved } = await store.database.read(readServerState);
  const keys = saved?.keys.some(({ keyId }) => keyId === receipt.keyId)
    ? saved
    : await refreshServerKeys(store);
  const isForHead = receipt.position === head.position && receipt.link === head.link;
  if (!isForHead || receipt.notaryId !== store.notaryId || !isSignedBy(store.cryptography, keys, receipt))
    throw new BadProofError();
}

export const follows = async (store: SyncedStore, previous: LedgerHead, item: LedgerItem): Promise<boolean> =>
  item.position === previous.position + 1 &&
  (await hashOf(store, linkInput(previous.link, item))) === item.link;
