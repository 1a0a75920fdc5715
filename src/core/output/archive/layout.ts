import type { ImageRef } from '../../model/entry';

// docs/archive-format.md describes these. Archives that were saved must verify forever.

export const ARCHIVE_FORMAT = 1;

export const MANIFEST = 'archive.json';
export const README = 'README.txt';
export const READABLE_FOLDER = 'readable/';
export const UNSYNCED_FOLDER = 'unsynced/';
export const UNSYNCED_IMAGES = `${UNSYNCED_FOLDER}images/`;

const EXTENSIONS = { 'image/svg+xml': 'svg', 'image/png': 'png', 'image/jpeg': 'jpg' };

export const imageName = ({ key, type }: ImageRef): string => `${key}.${EXTENSIONS[type]}`;

/** Volumes count from 1. Line n of a volume's ledger file describes line n of its records file. */
export function volumePaths(volume: number): { ledger: string; records: string; images: string } {
  const name = String(volume).padStart(6, '0');
  return { ledger: `ledger/${name}.jsonl`, records: `records/${name}.jsonl`, images: `images/${name}/` };
}

export const NEWLINE = 0x0a;
