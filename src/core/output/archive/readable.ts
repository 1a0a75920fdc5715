import { ACT_COLUMNS, actRows } from './acts-csv';
import { imageName, READABLE_FOLDER, README } from './layout';
import { indexPage, journalPages, linkTo, type Link } from './readable-pages';
import { readmeText } from './readme';
import { decodeOwnRecord, decodeRecord, type Decoded } from '../../formats/records/decode';
import type { Commission, ImageRef } from '../../model/entry';
import { entryFrom, type Listing } from '../../model/listed-entry';
import type { AnyEntry } from '../../model/unread';
import { csvHeader, csvLines } from '../csv';
import type { StoredRecord } from '../verify/read-stored';

/** A volume, or a list of records that have not synced. */
export interface StoredPart {
  records: StoredRecord[];
  /** The folder of their images. */
  images: string;
}

export interface ReadableFile {
  path: string;
  pieces: Iterable<string> | AsyncIterable<string>;
}

interface Archived {
  verifyAt: string;
  readParts(purpose: 'pages' | 'spreadsheet'): AsyncIterable<StoredPart>;
  has(imagePath: string): boolean;
}

/**
 * Makes the files that people read. An export stores them and a verifier makes them again, so they must follow
 * from the archive's other files alone: no clock, locale or setting may have a say.
 */
export function readableCopy() {
  const correctionsOf = new Map<string, Listing[]>();
  const unreadHashes = new Set<string>();
  let notary: Commission | undefined;

  /** One at a time, so that each is garbage before the collector moves it to the part of the heap that grows. */
  function* entriesIn(records: StoredRecord[]): Generator<AnyEntry> {
    for (const stored of records.filter(({ kind }) => kind === 'entry')) {
      const corrections = [stored.id, String(stored.seq)].flatMap((key) => correctionsOf.get(key) ?? []);
      // One that has passed the whole check needs only the quick one.
      const decode = unreadHashes.has(stored.hash) ? decodeRecord : decodeOwnRecord;
      yield entryFrom({ decoded: decode(stored.bytes), ...stored }, corrections);
    }
  }

  async function* spreadsheet(parts: AsyncIterable<StoredPart>) {
    yield csvHeader(ACT_COLUMNS);
    for await (const { records } of parts) {
      for (const entry of entriesIn(records)) for (const row of actRows(entry)) yield csvLines([row]);
    }
  }

  return {
    /** Takes every record in order, before `files`: a correction comes later than its entry. */
    note({ kind, seq, hash, receivedAt }: StoredRecord, decoded: Decoded): void {
      const { record } = decoded;
      if (!record) unreadHashes.add(hash);
      if (record?.kind === 'entry' && (receivedAt || !notary)) notary = record.commission;
      if (kind !== 'correction') return;
      // Two entries can share a pending number, so it is used only where the correction cannot be read.
      const key = record?.kind === 'correction' ? record.entryId : String(seq);
      correctionsOf.set(key, [...(correctionsOf.get(key) ?? []), { hash, receivedAt, decoded }]);
    },

    async *files({ verifyAt, readParts, has }: Archived): AsyncGenerator<ReadableFile> {
      const links: Link[] = [];
      for await (const part of readParts('pages')) {
        const [first] = entriesIn(part.records);
        const [last] = entriesIn([...part.records].reverse());
        if (!first || !last) continue;
        const link = linkTo(`part-${links.length + 1}.html`, first, last);
        links.push(link);
        const pathOf = (image: ImageRef) => [part.images + imageName(image)].find(has);
        yield {
          path: READABLE_FOLDER + link.name,
          pieces: journalPages({ entries: entriesIn(part.records), pathOf }, link, verifyAt),
        };
      }
      yield { path: `${READABLE_FOLDER}index.html`, pieces: [indexPage(notary, links, verifyAt)] };
      yield { path: `${READABLE_FOLDER}acts.csv`, pieces: spreadsheet(readParts('spreadsheet')) };
      yield { path: README, pieces: [readmeText(verifyAt)] };
    },
  };
}

export type ReadableCopy = ReturnType<typeof readableCopy>;
