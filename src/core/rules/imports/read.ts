import { centsIn, dateIn, eveningBefore, orderOf, surnameIn, withoutTime } from './cells';
import { guessRoles, type ColumnRole } from './columns';
import { tableOf, type Table } from './table';
import { LIMITS } from '../../limits';
import { remembering } from '../../lists';
import { formatDate, formatNumber } from '../../model/display';
import type { ImportedRow } from '../../model/earlier';
import { cleanLine } from '../typing/text';

/** What the notary can change in the preview. */
export interface Layout {
  roles: ColumnRole[];
  /** Absent where no date could be read both ways. */
  dayFirst?: boolean;
}

export interface Remark {
  row: number;
  reason: string;
}

export interface EarlierJournal extends Layout {
  table: Table;
  /** Of the columns that are kept. */
  headings: string[];
  rows: ImportedRow[];
  unreadable: Remark[];
  /** Rows that are no acts, and fees that are no amounts. */
  remarks: Remark[];
}

interface Circumstances {
  today?: string;
  /** Its column then starts as left out. */
  barsIdNumber?: boolean;
  /** Awaited between steps. */
  onProgress?(done: number, total: number): Promise<void>;
}

const SAMPLE_LINES = 30;
const LINES_PER_STEP = 100;
const QUOTED_CHARACTERS = 40;

const DITTO = /^(["“”„〃]{1,2}|['’]{2}|-["”]-|ditto\.?|same as above)$/i;
const TOTAL = /^((\w+ ){0,2}(sub-?)?totals?( fees?| for .*| \d.*)?|sum):?$/i;
const WHO_AND_WHAT: ColumnRole[] = ['name', 'firstName', 'lastName', 'title', 'act'];

const quoted = (cell: string) =>
  `“${cleanLine(cell.slice(0, QUOTED_CHARACTERS))}${cell.length > QUOTED_CHARACTERS ? '…' : ''}”`;

export function exampleOf({ lines }: Table, column: number): string | undefined {
  const cell = lines.slice(0, SAMPLE_LINES).find(({ cells }) => cells[column])?.cells[column];
  return cell && quoted(cell);
}

/** The month comes first, unless more of the dates can only be read the other way. */
export function layoutOf({ lines }: Table, roles: ColumnRole[]): Layout {
  const column = roles.indexOf('date');
  const orders = lines.map(({ cells }) => orderOf(cells[column] ?? ''));
  const count = (order: string) => orders.filter((each) => each === order).length;
  return { roles, dayFirst: orders.some(Boolean) ? count('day') > count('month') : undefined };
}

function withoutDittos(written: string[], above: string[], roles: ColumnRole[]): string[] {
  // Ditto is a surname too, so there it repeats only in a row that repeats something else.
  const repeats = written.some(
    (cell, at) => DITTO.test(cell) && !(roles[at] === 'lastName' && /^D/.test(cell)),
  );
  return roles.map((_, at) => (repeats && DITTO.test(written[at] ?? '') && above[at]) || (written[at] ?? ''));
}

type CellOf = (role: ColumnRole) => string;

/** A total, a note, a line numbered ahead of its use, or the headings again. */
function isNoAct(cells: string[], cellOf: CellOf, isDated: boolean, headings: string[]): boolean {
  const filled = cells.filter(Boolean);
  const namesNothing = WHO_AND_WHAT.map(cellOf).every(
    (cell) => !/^[^\p{N}\p{L}]*\p{L}/u.test(cell) || TOTAL.test(cell),
  );
  if (namesNothing && (filled.length === 1 || filled.some((cell) => TOTAL.test(cell)))) return true;
  if (isDated) return false;
  const isOnlyFigures = !cellOf('date') && !/\p{L}/u.test(filled.join(''));
  return isOnlyFigures || cells.every((cell, at) => !cell || cleanLine(cell) === headings[at]);
}

function personIn(cellOf: CellOf): Pick<ImportedRow, 'name' | 'lastName'> {
  // An address often follows the name on a second line.
  const [whole, last] = [cleanLine(cellOf('name').split('\n')[0]), cleanLine(cellOf('lastName'))];
  const parts = [cellOf('firstName'), whole, cellOf('middleName'), whole.includes(last) ? '' : last];
  return { name: cleanLine(parts.join(' ')), lastName: surnameIn(last || whole, !!last) };
}

export async function readTable(
  table: Table,
  layout: Layout,
  { today, onProgress }: Circumstances = {},
): Promise<EarlierJournal> {
  const { roles, dayFirst } = layout;
  const kept = (cells: string[]) => cells.filter((_, at) => roles[at] !== 'dropped');
  const dateOf = remembering((text) => dateIn(text, dayFirst));
  const centsOf = remembering(centsIn);
  const passedOver = (row: number, cells: string[]) => ({
    row,
    reason: `Skipped as a title, note or total: ${quoted(cells.filter(Boolean).join(', '))}`,
  });

  const rows: ImportedRow[] = [];
  const unreadable: Remark[] = [];
  const remarks = table.titles.map(({ row, cells }) => passedOver(row, cells));
  let above: string[] = [];
  for (const [done, { row, cells: written }] of table.lines.entries()) {
    if (done % LINES_PER_STEP === 0) await onProgress?.(done, table.lines.length);
    const cells = withoutDittos(written, above, roles);
    const cellOf: CellOf = (role) => cells[roles.indexOf(role)] ?? '';
    const date = cellOf('date');
    const localDate = dateOf(withoutTime(date));
    const refuse = (reason: string) => unreadable.push({ row, reason });

    if (cells.join('').length > LIMITS.importRowCharacters) {
      refuse(`It is longer than ${formatNumber(LIMITS.importRowCharacters)} characters.`);
    } else if (isNoAct(cells, cellOf, !!localDate, table.headings)) {
      remarks.push(passedOver(row, written));
      continue;
    } else if (written.slice(roles.length).some(Boolean)) {
      refuse('It has more cells than there are headings. A comma may need quotation marks around it.');
    } else if (!localDate) {
      refuse(date ? `${quoted(date)} is not a date.` : 'It has no date.');
    } else {
      const maybeDate = eveningBefore(date, table.headings[roles.indexOf('date')] ?? '', localDate);
      const feeCents = centsOf(cellOf('fee'));
      const texts = { title: cellOf('title'), act: cellOf('act'), idNumber: cellOf('idNumber') };
      if (feeCents === undefined)
        remarks.push({ row, reason: `Its fee, ${quoted(cellOf('fee'))}, is kept as text.` });
      if (today && (maybeDate ?? localDate) > today) refuse(`${formatDate(localDate)} is in the future.`);
      else
        rows.push({
          row,
          localDate,
          maybeDate,
          ...personIn(cellOf),
          ...texts,
          feeCents: feeCents ?? 0,
          cells: kept(cells),
        });
    }
    above = cells;
  }
  return { table, roles, dayFirst, headings: kept(table.headings), rows, unreadable, remarks };
}

/** Reads a CSV file with its columns guessed. Rejects, with the reason, for one that cannot be read at all. */
export async function readEarlierJournal(
  text: string,
  circumstances?: Circumstances,
): Promise<EarlierJournal> {
  const table = tableOf(text);
  const sample = table.lines.slice(0, SAMPLE_LINES).map(({ cells }) => cells);
  const roles = guessRoles(table.headings, sample).map((role) =>
    role === 'idNumber' && circumstances?.barsIdNumber ? 'dropped' : role,
  );
  return readTable(table, layoutOf(table, roles), circumstances);
}
