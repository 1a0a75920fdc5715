import { additionsFor, type CopyPart } from './additions';
import { copyRows } from './rows';
import { copyableLines, lineName, type Added } from './scope';
import { toPrinted, unmarked, WITHHELD, wordingOf, type Wording } from './words';
import { ExplainedError } from '../../../errors';
import { distinct } from '../../../lists';
import { formatCount } from '../../../model/display';
import { isSame } from '../../../model/items/values';
import { phrases } from '../../../model/lines';
import type { JournalEntry, JournalSource } from '../../../model/source';
import { unreadSentence } from '../../../model/unread';
import { listInWords } from '../../../rules/states/wording';
import { cell, COLUMNS, type Cell, type Paragraph, type Picture, type Row } from '../table';

export type { Added, CopyPart };

/**
 * Whether each word that the notary tapped is withheld, by its passage's key and its place there. The rest follow
 * the app's suggestions. A picture counts as the only word under its image's key.
 */
export type Taps = Record<string, Record<number, boolean>>;

export interface CopyChoice {
  parts: CopyPart[];
  additions: Added[];
  taps: Taps;
}

/** With these lines of the entry, in place of any that it had. */
export function withPart(choice: CopyChoice, part: CopyPart): CopyChoice {
  const others = choice.parts.filter(({ entry }) => entry.record.id !== part.entry.record.id);
  const parts = part.lines.length > 0 ? [...others, part] : others;
  return { ...choice, parts: parts.sort((one, other) => one.entry.seq - other.entry.seq) };
}

/** Rejects unless all that the entry now says can be read. */
export async function entryToCopy(source: JournalSource, id: string): Promise<JournalEntry> {
  const entry = await source.entry(id);
  if (!entry) throw new ExplainedError('No copy can be certified of an entry that is not in this journal.');
  if (!entry.unreadCorrection) return entry;
  const why = unreadSentence(entry.unreadCorrection, 'correction');
  throw new ExplainedError(`No copy can be certified from entry ${entry.seq}. ${why}`);
}

/** A paragraph, word by word. The same one on several lines has one key, and so is withheld once. */
export interface Passage extends Wording, Pick<Paragraph, 'style'> {
  key: string;
}

export interface CopyCell {
  heading: string;
  passages: Passage[];
  picture?: Picture & { withheld: boolean };
}

/** The cells that frame a row. A copy that hid a line's number or its void mark would not be a true one. */
const FRAME = { line: 1, remark: 2 };
const NUMBERS_NAMED = 12;

/** What the notary withheld from paragraphs that an addition or a correction has since reworded. It stays withheld. */
function withheldEarlier(rows: Row[], taps: Taps): string[] {
  const paragraphs = rows.flatMap(({ cells }) => cells.flatMap((each) => each.paragraphs));
  const present = new Set(paragraphs.map(({ text }) => unmarked(text)));
  return Object.entries(taps)
    .filter(([key]) => !present.has(key))
    .flatMap(([key, tapped]) => wordingOf(key).words.filter((_, at) => tapped[at]))
    .map(({ text }) => text);
}

function copyRow(row: Row, taps: Taps, earlier: string[]) {
  const frame = row.cells.slice(0, FRAME[row.kind]);
  const [number = '', ...marks] = frame.flatMap(({ paragraphs }) => paragraphs.map(({ text }) => text));

  function passageOf({ text, style }: Paragraph): Passage {
    const key = unmarked(text);
    const { opening, words } = wordingOf(text);
    for (const [at, word] of words.entries())
      word.withheld = taps[key]?.[at] ?? (word.withheld || earlier.includes(word.text));
    return { key, style, opening, words };
  }

  const contents = row.cells.slice(frame.length);
  const cells = contents.map(({ paragraphs, picture }, at): CopyCell => ({
    heading: (row.kind === 'line' ? COLUMNS[frame.length + at]?.heading : marks[0]) ?? '',
    passages: paragraphs.map(passageOf),
    picture: picture && { ...picture, withheld: !!taps[picture.image.key]?.[0] },
  }));
  const printed = cells.map(({ passages, picture }, at): Cell => ({
    ...cell(
      picture?.withheld && WITHHELD,
      ...passages.map((passage) => ({ style: passage.style, text: toPrinted(passage) })),
    ),
    span: contents[at]?.span,
    picture: picture?.withheld ? undefined : picture,
  }));
  return { kind: row.kind, number, marks, cells, printed: { ...row, cells: [...frame, ...printed] } };
}

export type CopyRow = ReturnType<typeof copyRow>;

function copyEntry({ entry, lines }: CopyPart, additions: Added[]) {
  const { seq, record } = entry;
  const all = copyableLines(record);
  const chosen = all.filter(({ number }) => lines.includes(number));
  return {
    id: record.id,
    seq,
    commission: record.commission,
    lineNames: chosen.map((line) => lineName(seq, line)),
    hasOtherLines: chosen.length < all.length,
    rows: copyRows(entry, lines, additions),
  };
}

const cellsOf = ({ rows }: { rows: CopyRow[] }) => rows.flatMap(({ cells }) => cells);

const named = (names: string[], one: string, many: string) =>
  names.length > NUMBERS_NAMED
    ? formatCount(names.length, one, many)
    : `${names.length > 1 ? many : one} ${listInWords(distinct(names))}`;

/** Everything that a copy says, both as the notary reads it and as it is printed. */
export function makeCopy({ parts, additions, taps }: CopyChoice) {
  const suggested = parts.map((part) => copyEntry(part, additions));
  const earlier = withheldEarlier(
    suggested.flatMap(({ rows }) => rows),
    taps,
  );
  const entries = suggested.map((entry) => ({
    ...entry,
    rows: entry.rows.map((row) => copyRow(row, taps, earlier)),
  }));
  const cells = entries.flatMap(cellsOf);
  const passages = new Map(cells.flatMap((each) => each.passages).map(({ key, words }) => [key, words]));
  const words = [...passages.values()].flat().filter(({ withheld }) => withheld).length;
  const pictures = distinct(
    cells.flatMap(({ picture }) => (picture?.withheld ? picture.image.key : [])),
  ).length;
  const lineNames = entries.flatMap((entry) => entry.lineNames);
  const ofEntries = named(
    entries.map(({ seq }) => String(seq)),
    'entry',
    'entries',
  );
  return {
    ...additionsFor(parts, additions),
    entries,
    lineNames,
    /** "entries 41 and 57" */
    ofEntries,
    /** "lines 41.2 and 57.1", or "24 lines of entry 41" */
    ofLines: named(lineNames, 'line', 'lines') + (lineNames.length > NUMBERS_NAMED ? ` of ${ofEntries}` : ''),
    /** "3 words and 1 picture", or empty. */
    withheld: listInWords(
      phrases(words > 0 && formatCount(words, 'word'), pictures > 0 && formatCount(pictures, 'picture')),
    ),
  };
}

export type Copy = ReturnType<typeof makeCopy>;

/** Refuses a copy with any word that the notary has not had before them. */
export function copyAsSeen(current: CopyChoice, seen: CopyChoice): Copy {
  const copy = makeCopy(current);
  if (copy.lineNames.length === 0) throw new ExplainedError('Choose at least one line to copy.');
  const read = makeCopy(seen).entries.map(cellsOf);
  const changed = copy.entries.find((entry, at) => !isSame(cellsOf(entry), read[at]));
  if (changed) throw new CopyChanged(changed.seq, current.parts);
  return copy;
}

export class CopyChanged extends ExplainedError {
  constructor(
    seq: number,
    /** As they now stand. */
    readonly parts: CopyPart[],
  ) {
    super(`Entry ${seq} has changed since you opened this copy. Read the copy again.`);
  }
}
