import { fetchUnindexed } from './remote-entries';
import { breather } from '../../breather';
import { ENTRY_TOKENS, type TokenUpload } from '../../formats/wire/journal';
import { LIMITS } from '../../limits';
import { isUnread } from '../../model/unread';
import { searchTokensOf } from '../../model/uploads';
import { readEntries } from '../../store/entries/read-entries';
import { findSettled } from '../../store/ledger/append';
import { ledgerHead } from '../../store/ledger/read-ledger';
import type { SyncedStore } from '../context';

/**
 * The server lacks tokens for what release 1.0 sent and for corrections. Each call of the result sends some,
 * and resolves to whether more may be due.
 */
export function tokenSender(store: SyncedStore): () => Promise<boolean> {
  const { api, database } = store;
  /** A ledger position. What this phone had to pass over is left to others, and to the next launch. */
  let through = 0;

  return async () => {
    const { position: last } = await database.read(ledgerHead);
    if (through >= last) return false;
    const unindexed = await fetchUnindexed(store, through, LIMITS.entriesPerRequest);
    const due = unindexed.entries.filter(({ position }) => position <= last);
    const { head, entries } = await database.read(async (tables) => {
      const settled = await findSettled(
        tables,
        due.map(({ seq }) => seq),
      );
      return {
        head: await ledgerHead(tables),
        entries: await readEntries(
          tables,
          settled.map(({ ref }) => ref),
        ),
      };
    });

    const breathe = breather(store.clock);
    const uploads: TokenUpload[] = [];
    const send = () => api.send('POST', '/search/tokens', { query: head, body: uploads.splice(0) });
    for (const entry of entries) {
      if (isUnread(entry) || entry.unreadCorrection) continue;
      const corrections = entry.corrections.filter(({ syncState }) => syncState === 'synced');
      const { searchTokens, allTokens } = searchTokensOf(store, { ...entry, corrections });
      if (allTokens) uploads.push({ seq: entry.seq, searchTokens });
      if (uploads.reduce((count, upload) => count + upload.searchTokens.length, 0) > ENTRY_TOKENS)
        await send();
      await breathe();
    }
    if (uploads.length > 0) await send();
    through = (unindexed.more && due.at(-1)?.position) || last;
    return true;
  };
}
