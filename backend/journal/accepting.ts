import type { LedgerHead } from '../../src/core/formats/ledger/chain';
import type {
  CorrectionUpload,
  EntryUpload,
  OtherUpload,
  SyncReply,
  TokenUpload,
} from '../../src/core/formats/wire/journal';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { extendLedger, type Submission } from './extend-ledger';
import { findEntry, refuseFork } from './reading';
import { isEntry, type JournalHead, type NewItem } from './store';
import { imageKeysOf } from './uploads';

/** What the head is, if `base` is the last link and these entries come next. */
function headImpliedBy(base: LedgerHead, entries: Submission[]): JournalHead | undefined {
  const nextSeq = entries[0]?.seq ?? 1;
  const couldBe = nextSeq <= base.position + 1 && entries.every(({ seq }, at) => seq === nextSeq + at);
  return couldBe ? { ...base, nextSeq } : undefined;
}

/** Billing has no say here: an entry that was submitted is always taken. */
export function createAccepting({ store, signer, now }: Services) {
  async function refuseMissingImages(notaryId: string, added: NewItem[]): Promise<void> {
    const entries = added.filter(isEntry);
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
    return { items, receipt: await signer.signInThreadPool(notaryId, head) };
  }

  /** Saves looking the head up. The store adds nothing unless the sender is right about it, and every id is new. */
  async function acceptIfUpToDate(notaryId: string, base: LedgerHead, entries: Submission[]) {
    const from = headImpliedBy(base, entries);
    if (!from) return undefined;
    const { items, added, head } = extendLedger(from, [], entries, now());
    const outcome = await store.ledger.append(notaryId, { from, to: head, items: added });
    if (outcome !== 'appended') return undefined;
    return { items, receipt: await signer.signInThreadPool(notaryId, head) };
  }

  return {
    async entries(notaryId: string, base: LedgerHead, uploads: EntryUpload[]): Promise<SyncReply> {
      const entries = uploads.map((upload): Submission => ({ ...upload, kind: 'entry' }));
      return (await acceptIfUpToDate(notaryId, base, entries)) ?? accept(notaryId, base, entries);
    },

    async correction(
      notaryId: string,
      base: LedgerHead,
      entryId: string,
      upload: CorrectionUpload,
    ): Promise<SyncReply> {
      const { seq } = await findEntry(store.ledger, notaryId, entryId);
      return accept(notaryId, base, [{ ...upload, kind: 'correction', seq }]);
    },

    other: (notaryId: string, base: LedgerHead, upload: OtherUpload) => accept(notaryId, base, [upload]),

    async tokens(notaryId: string, base: LedgerHead, uploads: TokenUpload[]): Promise<void> {
      const { head } = await store.ledger.lookUp(notaryId, []);
      await refuseFork(store.ledger, notaryId, head, base);
      await store.ledger.addTokens(notaryId, base.position, uploads);
    },
  };
}
