import { cell, quiet, strong, type Cell, type Row } from './table';
import { formatDate, formatTime, formatZone, localDateOf } from '../../model/display';
import type { EntryRecord, Occasion, Person } from '../../model/entry';
import { formatAddress, formerly, labeled } from '../../model/facts';
import {
  actDetails,
  describePerson,
  feeInWords,
  linesOf,
  phrases,
  roleInWords,
  signingInWords,
  type Line,
} from '../../model/lines';
import { dayOf, formatOccasion, occasionOf, placeOf, recordedOn } from '../../model/occasion';
import { actName, fullName, roleOf, standInFor } from '../../model/parts';
import { FINGERS, MODES } from '../../model/vocabulary';

/** The time alone, on the line's own day. */
function timeBeside(occasion: Occasion, at: string): string {
  const day = localDateOf(at, occasion.utcOffsetMinutes);
  return phrases(day !== dayOf(occasion) && formatDate(day), formatTime(at, occasion.utcOffsetMinutes)).join(
    ' ',
  );
}

function occasionCell(record: EntryRecord, person: Person): Cell {
  const [occasion, recorded] = [occasionOf(record, person), recordedOn(record)];
  const { at, utcOffsetMinutes, timeZone } = occasion;
  const sameDay = dayOf(recorded) === dayOf(occasion) && recorded.utcOffsetMinutes === utcOffsetMinutes;
  const { performed, mode = 'in_person' } = record;
  return cell(
    strong(formatDate(dayOf(occasion))),
    `${formatTime(at, utcOffsetMinutes)} ${formatZone(utcOffsetMinutes, timeZone)}`,
    placeOf(record, person),
    strong(mode !== 'in_person' && MODES[mode]),
    quiet(
      performed &&
        `Recorded ${sameDay ? formatTime(recorded.at, utcOffsetMinutes) : formatOccasion(recorded)}`,
    ),
  );
}

function subjectCell(record: EntryRecord, { person, act }: Line): Cell {
  if (roleOf(person, record) !== 'signer') return cell(strong(roleInWords(person, record)));
  if (!act) return cell(actName(record.actType, record), quiet('No document recorded'));
  return cell(
    strong(act.document.title),
    actName(act.document.actType, record),
    strong(act.declinedReason && `Declined: ${act.declinedReason}`),
    ...actDetails(act, record).map(quiet),
  );
}

function feeCell(record: EntryRecord, { person, act }: Line): Cell {
  if (roleOf(person, record) !== 'signer') return cell();
  const { amount, note } = feeInWords(act, record);
  return cell(amount, quiet(note));
}

function signatureCell(record: EntryRecord, person: Person): Cell {
  const { signedAt, signedOnPaper } = person;
  const image = person.signature ?? standInFor(person, record)?.signature;
  const time = signedAt && !signedOnPaper && timeBeside(occasionOf(record, person), signedAt);
  return {
    ...cell(quiet(phrases(signingInWords(person, record), time).join(' '))),
    picture: image && { kind: 'signature', image },
  };
}

function thumbprintCell({ thumbprint, noThumbprintReason }: Person): Cell {
  if (!thumbprint) return cell(quiet(noThumbprintReason && `None: ${noThumbprintReason}`));
  return {
    ...cell(quiet(FINGERS[thumbprint.finger])),
    picture: { kind: 'thumbprint', image: thumbprint.image },
  };
}

function personCells(record: EntryRecord, person: Person) {
  const { identifiedBy, ofTheId, check, expired, details } = describePerson(person, record);
  return {
    when: occasionCell(record, person),
    who: cell(strong(fullName(person)), formatAddress(person), ...details.map(labeled)),
    identification: cell(identifiedBy, ...ofTheId, check, strong(expired)),
    signature: signatureCell(record, person),
    thumbprint: thumbprintCell(person),
  };
}

/** The record's lines, and what gives the cells of one, after its number. */
function tableOf(record: EntryRecord) {
  const lines = linesOf(record);
  const people = new Map<Person, ReturnType<typeof personCells>>();
  const performed = record.declinedReason ? [] : lines.filter(({ act }) => act && !act.declinedReason);
  const served = new Set(performed.map(({ person }) => person));
  function cellsOf(line: Line): Cell[] {
    const cells = people.get(line.person) ?? personCells(record, line.person);
    people.set(line.person, cells);
    const { when, who, identification, signature, thumbprint } = cells;
    // They signed for their other acts.
    const inked =
      line.act?.declinedReason && served.has(line.person) ? [cell(), cell()] : [signature, thumbprint];
    return [when, subjectCell(record, line), who, identification, feeCell(record, line), ...inked];
  }
  return { lines, cellsOf };
}

const textsOf = ({ paragraphs }: Cell) => paragraphs.map(({ text }) => text);

const withOriginal = (content: Cell, original = content): Cell => ({
  ...content,
  ...cell(...content.paragraphs, quiet(formerly(textsOf(content), textsOf(original)))),
});

interface Lines {
  seq: number;
  /** Such as "VOID" or "Number pending". */
  marks: string[];
  /** As corrected. */
  record: EntryRecord;
  original: EntryRecord;
  only?(line: Line): boolean;
}

/** One complete row for each line. A corrected cell says what is right, and then what was first written. */
export function* lineRows({ seq, marks, record, original, only = () => true }: Lines): Generator<Row> {
  const { lines, cellsOf } = tableOf(record);
  const first = record === original ? undefined : tableOf(original);
  for (const [at, line] of lines.entries()) {
    if (!only(line)) continue;
    const { act } = line;
    const ownMarks = phrases(...marks, !record.declinedReason && act?.declinedReason && 'Declined');
    const number = cell(strong(act ? `${seq}.${act.line}` : String(seq)), ...ownMarks.map(strong));
    const originals = first?.lines[at] && first.cellsOf(first.lines[at]);
    const cells = cellsOf(line);
    const shown = originals
      ? cells.map((content, column) => withOriginal(content, originals[column]))
      : cells;
    yield { kind: 'line', cells: [number, ...shown] };
  }
}
