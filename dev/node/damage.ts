import { readFileSync, writeFileSync } from 'node:fs';

const PAGE_BYTES = 4096;

/** Pages count from 1, as SQLite's do. */
export function flipBit(path: string, page: number): void {
  const bytes = readFileSync(path);
  bytes[(page - 1) * PAGE_BYTES + 2000]! ^= 1;
  writeFileSync(path, bytes);
}
