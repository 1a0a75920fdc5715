import type { ImageRef } from '../entry/record';

// docs/archive-format.md describes these. Archives that were saved must verify for ever.

export const ARCHIVE_FORMAT = 1;

export const MANIFEST = 'archive.json';
export const README = 'README.txt';
export const READABLE_FOLDER = 'readable/';
export const UNSYNCED_FOLDER = 'unsynced/';

const EXTENSIONS = { 'image/svg+xml': 'svg', 'image/png': 'png', 'image/jpeg': 'jpg' };

export const imagePath = ({ key, type }: ImageRef): string => `images/${key}.${EXTENSIONS[type]}`;

/** Volumes count from 1. Line n of a volume's ledger file describes line n of its records file. */
export function volumePaths(volume: number): { ledger: string; records: string } {
  const name = `${String(volume).padStart(6, '0')}.jsonl`;
  return { ledger: `ledger/${name}`, records: `records/${name}` };
}

export const NEWLINE = 0x0a;
