import type { LedgerItem } from '../../formats/ledger/chain';
import type { ImageRef } from '../../model/entry';

// docs/archive-format.md describes these. Archives that were saved must verify forever.

export const ARCHIVE_FORMAT = 2;

export const MANIFEST = 'archive.json';
export const README = 'README.txt';
export const READABLE_FOLDER = 'readable/';
export const UNSYNCED_FOLDER = 'unsynced/';
export const UNSYNCED_IMAGES = `${UNSYNCED_FOLDER}images/`;

/** By rule rather than by list, so that an older app names a newer kind of image as a newer one would. */
const extensionOf = (type: string) => (type === 'image/jpeg' ? 'jpg' : type.split(/[/+]/)[1]);

export const imageName = ({ key, type }: ImageRef): string => `${key}.${extensionOf(type)}`;

const sixDigits = (number: number) => String(number).padStart(6, '0');

/** Volumes count from 1. Line n of a volume's ledger file describes line n of its records file. */
export function volumePaths(volume: number): { ledger: string; records: string; images: string } {
  const name = sixDigits(volume);
  return { ledger: `ledger/${name}.jsonl`, records: `records/${name}.jsonl`, images: `images/${name}/` };
}

export const supersededPath = (number: number): string => `superseded/${sixDigits(number)}.jsonl`;
export const unsyncedListPath = (number: number): string => `${UNSYNCED_FOLDER}${sixDigits(number)}.jsonl`;
export const unsyncedPath = ({ kind, seq, id }: Pick<LedgerItem, 'kind' | 'seq' | 'id'>): string =>
  `${UNSYNCED_FOLDER}${kind}-${seq}-${id}.json`;

export const NEWLINE = 0x0a;
