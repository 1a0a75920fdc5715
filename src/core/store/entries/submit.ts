import { addRecords, rowsFor } from './add-records';
import { findEntry } from './read-entries';
import { refreshEntries } from './refresh';
import { toHex } from '../../bytes';
import { ExplainedError } from '../../errors';
import { hashOf } from '../../formats/encryption/hash';
import { keysOfImages } from '../../formats/encryption/images';
import { entryUpload } from '../../formats/wire/journal';
import { LIMITS } from '../../limits';
import { formatNumber } from '../../model/display';
import {
  correctionContent,
  RECORD_FORMAT,
  type CorrectionContent,
  type EntryContent,
  type JournalRecord,
} from '../../model/entry';
import { dayOf, occasionOf, zoneAt } from '../../model/occasion';
import { imagesOf } from '../../model/parts';
import { encodeRecord } from '../../model/record-bytes';
import type { HashedRecord } from '../../model/record-bytes';
import { entryUploadOf } from '../../model/uploads';
import { faultIn } from '../../rules/check-entry';
import type { Tables } from '../database/database';
import { entryInPlaceOfDraft, replaceDraft } from '../drafts';
import { lackingImages } from '../images';
import { nextSeq } from '../ledger/numbering';
import { enqueue } from '../ledger/outbox';
import type { Store } from '../store';

export class MissingImageError extends ExplainedError {
  constructor() {
    super(
      'A signature or photo is missing: it hasn’t reached this phone. Let both devices sync, or capture it again.',
    );
  }
}

function stamp({ clock, cryptography, notaryId }: Store) {
  const now = clock.now();
  const nonce = toHex(cryptography.randomBytes(16));
  const head = {
    format: RECORD_FORMAT,
    notaryId,
    nonce,
    ...zoneAt(clock, now),
  } as const;
  return { head, at: now.toISOString() };
}

async function hashed<Record extends JournalRecord>(
  store: Store,
  record: Record,
): Promise<HashedRecord<Record>> {
  const bytes = encodeRecord(record);
  return { record, bytes, hash: await hashOf(store, bytes) };
}

async function lock(tables: Tables, { record, bytes, hash }: HashedRecord, seq: number, entryRef?: number) {
  const { kind, id } = record;
  const rows = rowsFor({ kind, id, seq, hash }, { bytes, decoded: { status: 'read', record } });
  const ref = await addRecords(tables, [{ ...rows, entryRef }]);
  await enqueue(tables, kind, ref, bytes);
  return ref;
}

/** Resolves to the entry's `ref`. */
export async function submitEntry(store: Store, tables: Tables, content: EntryContent): Promise<number> {
  const earlier = await entryInPlaceOfDraft(tables, content.id);
  if (earlier) return earlier.ref;

  const fault = faultIn(content);
  if (fault) throw new ExplainedError(fault);
  const images = imagesOf(content);
  if ((await lackingImages(tables, images)).length > 0) throw new MissingImageError();

  const seq = await nextSeq(tables);
  const { head, at } = stamp(store);
  const localDate = dayOf(occasionOf({ ...content, ...head, submittedAt: at }));
  const entry = await hashed(store, {
    ...content,
    ...head,
    kind: 'entry',
    id: store.cryptography.randomId(),
    draftId: content.id,
    deviceSeq: seq,
    submittedAt: at,
    localDate,
  });

  // Once locked, an entry that the server would refuse could not be mended. Its tokens can wait.
  const imageKeys = keysOfImages(images);
  if (!entryUpload.safeParse(await entryUploadOf({ keys: store.keys }, entry, seq, imageKeys)).success) {
    throw new ExplainedError(
      'This entry can’t be synced as it is. Check the phone’s date, or split the entry in two.',
    );
  }

  const ref = await lock(tables, entry, seq);
  await replaceDraft(store, tables, content.id, localDate);
  return ref;
}

export async function submitCorrection(
  store: Store,
  tables: Tables,
  entryId: string,
  content: CorrectionContent,
): Promise<void> {
  const entry = await findEntry(tables, entryId);
  if (!entry)
    throw new ExplainedError(
      'This entry isn’t on this phone. If your journal is still restoring, save again once it has finished.',
    );
  const checked = correctionContent.safeParse(content);
  if (!checked.success) {
    throw new ExplainedError(
      `A correction needs a note of up to ${formatNumber(LIMITS.noteCharacters)} characters, and amounts within their limits.`,
    );
  }

  const { head, at } = stamp(store);
  const correction = await hashed(store, {
    ...checked.data,
    ...head,
    kind: 'correction',
    id: store.cryptography.randomId(),
    entryId,
    entryHash: entry.hash,
    createdAt: at,
  });
  await lock(tables, correction, entry.seq, entry.ref);
  await refreshEntries(tables, [entry.ref]);
}
