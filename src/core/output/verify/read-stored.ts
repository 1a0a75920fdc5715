import type { LedgerHead } from '../../formats/ledger/chain';
import { chunksOf } from '../../lists';
import type { ImageRef } from '../../model/entry';
import type { JournalSource, LedgerRecord } from '../../model/source';

// Small batches keep memory the same for any size of journal.
const RECORDS_AT_A_TIME = 200;
const IMAGES_AT_A_TIME = 50;

export interface StoredRecord extends Pick<LedgerRecord, 'kind' | 'id' | 'seq' | 'hash' | 'bytes'> {
  /** Absent until it has synced. */
  receivedAt?: string;
}

/** The ledger's records that follow `after`, up to a position. */
export async function* readLedger(
  source: JournalSource,
  after: LedgerHead,
  through = Infinity,
): AsyncGenerator<LedgerRecord[]> {
  for (let head: LedgerHead | undefined = after; head && head.position < through;) {
    const page: LedgerRecord[] = await source.ledger(
      { position: head.position, link: head.link },
      Math.min(RECORDS_AT_A_TIME, through - head.position),
    );
    head = page[page.length - 1];
    if (head) yield page;
  }
}

/** The records that a receipt for `covered` says nothing about. */
export async function* readUncovered(
  source: JournalSource,
  covered: LedgerHead,
): AsyncGenerator<StoredRecord[]> {
  // In this order, a record that syncs meanwhile is seen twice rather than never.
  const unsynced = await source.unsynced();
  const seen = new Set(unsynced.map(({ id }) => id));
  for await (const page of readLedger(source, covered)) yield page.filter(({ id }) => !seen.has(id));
  yield* chunksOf(unsynced, RECORDS_AT_A_TIME);
}

/** Each image with its bytes, which are absent when it is lost. */
export async function* readImages<Image extends ImageRef>(
  source: Pick<JournalSource, 'images'>,
  images: Image[],
): AsyncGenerator<[Image, Uint8Array | undefined]> {
  for (const batch of chunksOf(images, IMAGES_AT_A_TIME)) {
    const found = await source.images(batch);
    for (const image of batch) yield [image, found.get(image.key)];
  }
}
