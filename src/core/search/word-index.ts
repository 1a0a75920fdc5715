import { between, gte, sql, type SQL } from 'drizzle-orm';

import { type Database, type Tables } from '../database/database';
import { blocks, entries, terms } from '../database/schema';
import { distinct, groupBy } from '../journal/lists';
import type { DateRange } from '../journal/source';
import type { Reading } from './query';
import { startOf } from './words';

// Entries are indexed a block of numbers at a time, once the ledger has settled them all. The few that
// follow the last block are searched by reading them, so Submit and renumbering never touch the index.

const BLOCK_ENTRIES = 512;
const BLOCKS_PER_WRITE = 20;
/** Starts this short are terms of their own, since each stands for thousands of words. */
const SHORT_STARTS = [1, 2];
/** The longest few words of a reading narrow it enough. */
const WORDS_LOOKED_UP = 4;
const FIRST_MEMBER = 0x30;

export const blockOf = (seq: number): number => Math.floor((seq - 1) / BLOCK_ENTRIES);
export const firstSeqOf = (block: number): number => block * BLOCK_ENTRIES + 1;
export const inBlock = (block: number): SQL =>
  between(entries.seq, firstSeqOf(block), firstSeqOf(block + 1) - 1);

/** How `entries.words` keeps them: a space before each, so that a word's start is a substring. */
export const wordsColumn = (words: string[]): string => ` ${words.join(' ')}`;

/** `matches`, as SQL. */
export function wordsMatch(readings: Reading[]): SQL {
  const hasStart = (start: string) => sql`instr(words, ${` ${start}`})`;
  const hasAll = (reading: Reading) => sql.join(reading.map(hasStart), sql` and `);
  return sql`(${sql.join(readings.map(hasAll), sql` or `)})`;
}

/** How many blocks are indexed, and those of them that reach into the range, in order. */
export async function indexedBlocks(tables: Tables, { from, to }: DateRange) {
  const [count, inRange] = await tables.get<[number, string]>(sql`
    select count(*), json_group_array(block) filter (where lastDate >= ${from || ''} and firstDate <= ${to || '~'})
    from ${blocks}`);
  return { count, inRange: (JSON.parse(inRange) as number[]).sort((one, other) => one - other) };
}

/** For each of these blocks that has every word of the reading: the block, then each word's members. */
function lookUp(tables: Tables, within: number[], reading: Reading) {
  const lookups = reading.slice(0, WORDS_LOOKED_UP).map((start, at) => {
    const isShort = SHORT_STARTS.some((length) => startOf(start, length) === start);
    const term = isShort ? sql`= ${start}` : sql`between ${start} and ${start} || char(0x10ffff)`;
    const members = sql`(
      select block, group_concat(members, '') from terms
      where term ${term} and block between ${Math.min(...within)} and ${Math.max(...within)} group by block)`;
    return at === 0 ? members : sql` join ${members} using (block)`;
  });
  return tables.values<[number, ...string[]]>(sql`select * from ${sql.join(lookups)}`);
}

function seqsInAll([block, ...lists]: [number, ...string[]]): number[] {
  const [shortest = '', ...others] = lists.sort((one, other) => one.length - other.length);
  return shortest
    .split('')
    .filter((member) => others.every((list) => list.includes(member)))
    .map((member) => firstSeqOf(block) + member.charCodeAt(0) - FIRST_MEMBER);
}

/** Resolves to a function that gives, for one of these blocks, the numbers of the entries that may match. */
export async function candidatesIn(tables: Tables, within: number[], readings: Reading[]) {
  const rows = [];
  for (const reading of readings) rows.push(...(await lookUp(tables, within, reading)));
  const byBlock = groupBy(rows, ([block]) => block);
  return (block: number): number[] => distinct(byBlock.get(block)?.flatMap(seqsInAll) ?? []);
}

async function termsOf(tables: Tables, block: number) {
  const members = new Map<string, string>();
  const add = (term: string, more: string) => members.set(term, (members.get(term) ?? '') + more);

  const rows = await tables.values<[number, string]>(
    sql`select seq, words from ${entries} where ${inBlock(block)}`,
  );
  for (const [seq, words] of rows) {
    const member = String.fromCharCode(FIRST_MEMBER + seq - firstSeqOf(block));
    for (const word of words.split(' ')) if (word) add(word, member);
  }
  const shortStarts = new Set<string>();
  for (const [word, list] of [...members]) {
    for (const start of SHORT_STARTS.map((length) => startOf(word, length))) {
      shortStarts.add(start);
      add(start, list);
    }
  }
  return Array.from(members, ([term, list]) => ({
    term,
    block,
    members: shortStarts.has(term) ? distinct(list.split('')).join('') : list,
  }));
}

/** Indexes every block whose numbers are all settled. */
export async function indexThrough(database: Database, lastSeq: number, breathe: () => Promise<void>) {
  const complete = blockOf(lastSeq + 1);
  let { count: next } = await database.read((tables) => indexedBlocks(tables, {}));
  while (next < complete) {
    const first = next;
    const rows: (typeof terms.$inferInsert)[][] = [];
    for (; next < Math.min(complete, first + BLOCKS_PER_WRITE); next++) {
      rows.push(await database.read((tables) => termsOf(tables, next)));
      await breathe();
    }
    await database.write(async (tables) => {
      await tables.insertRows(terms, rows.flat());
      for (let block = first; block < next; block++) {
        // A block is empty when none of its entries could be opened.
        await tables.run(sql`
          insert into ${blocks} select ${block}, coalesce(min(localDate), ''), coalesce(max(localDate), '')
          from ${entries} where ${inBlock(block)}`);
      }
    });
  }
}

/** For when the numbers after `lastSeq` are no longer settled. */
export async function dropIndexAfter(tables: Tables, lastSeq: number): Promise<void> {
  await tables.delete(terms).where(gte(terms.block, blockOf(lastSeq + 1)));
  await tables.delete(blocks).where(gte(blocks.block, blockOf(lastSeq + 1)));
}
