import { between, gte, sql, type SQL } from 'drizzle-orm';

import { isTag, startOf, termsText } from '../../formats/search/words';
import { distinct, groupBy } from '../../lists';
import type { DateRange } from '../../model/source';
import type { Reading } from '../../rules/search';
import { type Database, type Tables } from '../database/database';
import { blocks, entries, terms } from '../database/schema';

// Entries are indexed a block of numbers at a time, once the ledger has settled them all. The few that
// follow the last block are searched by reading them, so Submit and renumbering never touch the index.

const BLOCK_ENTRIES = 512;
/** Stored in every phone's index, as is the size of a block: changing either means indexing again. */
const SHELF_BLOCKS = 24;
/** Starts this short are terms of their own, since each stands for thousands of words. */
const SHORT_STARTS = [1, 2];
/** The tags and the longest few words of a reading narrow it enough. */
const WORDS_LOOKED_UP = 6;
const FIRST_MEMBER = 0x30;

export const blockOf = (seq: number): number => Math.floor((seq - 1) / BLOCK_ENTRIES);
const shelfOf = (block: number): number => Math.floor(block / SHELF_BLOCKS);
export const firstSeqOf = (block: number): number => block * BLOCK_ENTRIES + 1;
export const lastSeqOf = (block: number): number => firstSeqOf(block + 1) - 1;

export async function indexedBlockCount(tables: Tables): Promise<number> {
  const [last] = await tables.selectRows<[number]>('select block from blocks order by block desc limit 1');
  return last ? last[0] + 1 : 0;
}

export async function blocksReaching(tables: Tables, { from, to }: Required<DateRange>): Promise<number[]> {
  const statement = 'select block from blocks where lastDate >= ? and firstDate <= ?';
  return (await tables.selectRows<[number]>(statement, [from, to])).flat();
}

/** One text for each range of terms, since handing over a row costs far more than reading it. */
const MEMBERS_OF_TERMS = `
  select (
    select group_concat(char(${FIRST_MEMBER} + block) || members, ' ') from terms
    where shelf in (select value from json_each(?))
      and term between sought.value ->> 0 and sought.value ->> 1 and block between ? and ?
  ) from json_each(?) as sought order by key`;

function termsStarting(start: string): [first: string, last: string] {
  const isShort = SHORT_STARTS.some((length) => startOf(start, length) === start);
  return [start, isShort ? start : `${start}\u{10ffff}`];
}

function membersByBlock(lists: string | null): string[] {
  const members: string[] = [];
  for (const list of lists?.split(' ') ?? []) {
    const block = list.charCodeAt(0) - FIRST_MEMBER;
    members[block] = (members[block] ?? '') + list.slice(1);
  }
  return members;
}

/** Resolves to a function that gives, for one of these blocks, the numbers of the entries that may match. */
export async function candidatesIn(tables: Tables, within: number[], readings: Reading[]) {
  const lookedUp = readings.map((reading) => reading.slice(0, WORDS_LOOKED_UP));
  const starts = distinct(lookedUp.flat());
  const rows = await tables.selectRows<[string | null]>(MEMBERS_OF_TERMS, [
    JSON.stringify(distinct(within.map(shelfOf))),
    Math.min(...within),
    Math.max(...within),
    JSON.stringify(starts.map(termsStarting)),
  ]);
  const members = rows.map(([lists]) => membersByBlock(lists));
  const possible = lookedUp
    .map((reading) => reading.map((start) => members[starts.indexOf(start)] ?? []))
    .filter((words) => words.every(({ length }) => length > 0));

  return (block: number): number[] => {
    const seqs: number[] = [];
    for (const words of possible) {
      if (!words.every((word) => word[block])) continue;
      const lists = words.map((word) => word[block] ?? '');
      const shortest = lists.reduce((one, other) => (one.length <= other.length ? one : other));
      for (const member of shortest) {
        if (lists.every((list) => list === shortest || list.includes(member))) {
          seqs.push(firstSeqOf(block) + member.charCodeAt(0) - FIRST_MEMBER);
        }
      }
    }
    return seqs;
  };
}

const inBlock = (block: number): SQL => between(entries.seq, firstSeqOf(block), lastSeqOf(block));

/** A block's thousands of terms go as one text, since handing over a value costs more than storing it. */
const addMembers = (tables: Tables, block: number, membersJson: string) =>
  tables.run(sql`
    insert into ${terms} (shelf, term, block, members)
    select ${shelfOf(block)}, substr(value, 1, instr(value, ' ') - 1), ${block}, substr(value, instr(value, ' ') + 1)
    from json_each(${membersJson}) where true
    on conflict do update set members = members || excluded.members`);

type NumberedWords = [seq: number, words: string];

const wordsIn = (tables: Tables, block: number) =>
  tables.values<NumberedWords>(sql`select seq, words from ${entries} where ${inBlock(block)}`);

interface TermRow {
  text: string;
  lastMember: string;
  /** Its longest short start, which has every member that it has. */
  start?: TermRow;
}

/** A list with a text for each term: the term, a space and its members. */
function membersJsonOf(block: number, rows: NumberedWords[]): string {
  const known = new Map<string, TermRow>();

  function rowOf(term: string): TermRow {
    let row = known.get(term);
    if (row) return row;
    const starts = isTag(term) ? [] : SHORT_STARTS.map((length) => startOf(term, length));
    const start = starts.findLast((start) => start !== term);
    row = { text: `${term} `, lastMember: '', start: start ? rowOf(start) : undefined };
    known.set(term, row);
    return row;
  }

  for (const [seq, words] of rows) {
    const member = String.fromCharCode(FIRST_MEMBER + seq - firstSeqOf(block));
    for (const word of words.split(' ')) {
      for (let row = word ? rowOf(word) : undefined; row && row.lastMember !== member; row = row.start) {
        row.text += member;
        row.lastMember = member;
      }
    }
  }
  return JSON.stringify(Array.from(known.values(), ({ text }) => text));
}

/** Indexes every block whose numbers are all settled. */
export async function indexThrough(database: Database, lastSeq: number, breathe: () => Promise<void>) {
  const complete = blockOf(lastSeq + 1);
  let next = await database.read(indexedBlockCount);
  while (next < complete) {
    const first = next;
    const byBlock = new Map<number, string>();
    for (; next < Math.min(complete, (shelfOf(first) + 1) * SHELF_BLOCKS); next++) {
      byBlock.set(next, membersJsonOf(next, await database.read((tables) => wordsIn(tables, next))));
      await breathe();
    }
    await database.write(async (tables) => {
      for (const [block, membersJson] of byBlock) {
        await addMembers(tables, block, membersJson);
        // A block is empty when none of its entries could be opened.
        await tables.run(sql`
          insert into ${blocks} select ${block}, coalesce(min(day), ''), coalesce(max(day), '') from (
            select localDate as day from ${entries} where ${inBlock(block)}
            union all select value from ${entries}, json_each(otherDates) where ${inBlock(block)})`);
      }
    });
  }
}

type Indexed = Pick<typeof entries.$inferSelect, 'seq' | 'words' | 'localDate' | 'otherDates'>;

const datesOf = ({ localDate, otherDates }: Indexed) => [localDate, ...(otherDates ?? [])];

/**
 * Adds the words and dates that entries have gained, even to a block that is only now being indexed. Nothing is
 * taken out: a search checks each candidate against its row.
 */
export async function addToIndex(
  tables: Tables,
  changes: { before: Indexed; after: Indexed }[],
): Promise<void> {
  const gained: NumberedWords[] = [];
  for (const { before, after } of changes) {
    const { seq, words } = after;
    if (words !== before.words) {
      const known = new Set(before.words.split(' '));
      gained.push([seq, termsText(words.split(' ').filter((word) => !known.has(word)))]);
    }
    for (const localDate of datesOf(after).filter((date) => !datesOf(before).includes(date))) {
      await tables.run(sql`
        update ${blocks} set firstDate = min(firstDate, ${localDate}), lastDate = max(lastDate, ${localDate})
        where block = ${blockOf(seq)}`);
    }
  }
  for (const [block, rows] of groupBy(gained, ([seq]) => blockOf(seq)))
    await addMembers(tables, block, membersJsonOf(block, rows));
}

/** For when the numbers after `lastSeq` are no longer settled. */
export async function dropIndexAfter(tables: Tables, lastSeq: number): Promise<void> {
  await tables.delete(terms).where(gte(terms.block, blockOf(lastSeq + 1)));
  await tables.delete(blocks).where(gte(blocks.block, blockOf(lastSeq + 1)));
}
