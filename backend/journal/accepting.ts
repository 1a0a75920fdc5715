import type { LedgerHead } from '../../src/core/ledger/chain';
import type { CorrectionUpload, EntryUpload, SyncReply } from '../../src/core/wire/journal';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { extendLedger, type Submission } from './extend-ledger';
import { findEntry, refuseFork } from './reading';
import type { NewItem } from './store';
import { imageKeysOf } from './uploads';

/** Billing has no say here: an entry that was submitted is always taken. */
export function createAccepting({ store, signer, now }: Services) {
  async function refuseMissingImages(notaryId: string, added: NewItem[]): Promise<void> {
    const entries = added.filter((item) => item.kind === 'entry');
    const missing = new Set(await store.media.missing(notaryId, entries.flatMap(imageKeysOf)));
    for (const entry of entries) {
      const keys = imageKeysOf(entry).filter((key) => missing.has(key));
      if (keys.length === 0) continue;
      throw new Refusal('media_missing', 'An image of this entry hasn’t been uploaded.', {
        id: entry.id,
        keys,
      });
    }
  }

  async function accept(notaryId: string, base: LedgerHead, submissions: Submission[]): Promise<SyncReply> {
    const ids = submissions.map(({ id }) => id);
    const { head: from, known } = await store.ledger.lookUp(notaryId, ids);
    await refuseFork(store.ledger, notaryId, from, base);
    const { items, added, head } = extendLedger(from, known, submissions, now());

    if (added.length > 0) {
      const outcome = await store.ledger.append(notaryId, { from, to: head, items: added });
      if (outcome === 'media_missing') await refuseMissingImages(notaryId, added);
      // Another request got in first, so this one is judged again on what that one left.
      if (outcome !== 'appended') return accept(notaryId, base, submissions);
    }
    return { items, receipt: signer.sign(notaryId, head) };
  }

  return {
    entries: (notaryId: string, base: LedgerHead, uploads: EntryUpload[]) =>
      accept(
        notaryId,
        base,
        uploads.map((upload) => ({ ...upload, kind: 'entry' })),
      ),

    async correction(
      notaryId: string,
      base: LedgerHead,
      entryId: string,
      upload: CorrectionUpload,
    ): Promise<SyncReply> {
      const { seq } = await findEntry(store.ledger, notaryId, entryId);
      return accept(notaryId, base, [{ ...upload, kind: 'correction', seq }]);
    },
  };
}
