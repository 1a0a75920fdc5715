import { plainWords } from '../typing/plain-words';
import { cleanLine } from '../typing/text';

const SIGNER =
  '(primary |second |additional |co ?)?(borrower|signer|signor|buyer|seller|consumer|customer|applicant|grantor|principal|patient|homeowner|spouse)(s| s)?( ?\\d)?';
const EVENT = '(signing|closing|appointment|appt|scheduled|meeting)';
const PHONE =
  '(phones?|[chmw]|ph|tel|telephone|cell|mobile|home|work|contact (number|phone))( phone)?( number| no)?( \\d)?';

/** What a label introduces, as `plainWords` leaves it. The first that fits decides. */
const LABELS = {
  signers: `${SIGNER}( (full )?name(s| s)?| info| information| details)?|names?( of ${SIGNER})?|who|(client|consumer) name`,
  phone: `(${SIGNER} )?${PHONE}`,
  when: `(new |updated )?((${EVENT} )?(date|time|date (and )?time|day)( of ${EVENT})?|(signing )?(appointment|appt))|when|(re)?scheduled (for|to)`,
  place: `((${EVENT}|${SIGNER}) )?(location|address|place)( of ${EVENT})?|where|city state zip`,
  property: '(subject )?property( address)?',
  company:
    '(hiring |signing )?company( name)?|signing service|ordered by|requested by|bill to|invoice to|vendor',
  // A signing service names the title company too, and is the one that pays.
  titleCompany: '(title|escrow|settlement)( company| co| agency)|law firm|firm',
  client: 'client',
  sender: 'from',
  subject: 'subject',
  order:
    '(work |signing )?(order|confirmation|conf|job|assignment)( no| number| id| num)?|signing (no|number|id)',
  file: '(our )?(file|escrow|reference|ref|matter)( no| number| id| num)?',
  fee: '(your |agreed |total |notary |signing |closing |agent )*(fee|pay|payment|rate|compensation|offer)( amount)?|total',
  // These hold dates, names and numbers that are not the signing's.
  aside: 'to|cc|bcc|sent|reply to',
};

export type Topic = keyof typeof LABELS | 'other';

const PATTERNS = Object.entries(LABELS).map(
  ([topic, label]) => [topic as Topic, new RegExp(`^(${label})$`)] as const,
);
const topicOf = (label: string) => PATTERNS.find(([, pattern]) => pattern.test(plainWords(label)))?.[0];

export interface Line {
  /** As it was pasted. */
  whole: string;
  label?: string;
  /** Absent for running text. */
  topic?: Topic;
  /** What has not been placed yet. */
  rest: string;
  used?: boolean;
  /** A blank line came before it. */
  apart: boolean;
}

const LABELLED = /^([a-z][^:,!?]{0,39}?) ?(?::(?!\/\/|\d\d\b ?([ap]|$))| [-–—] )\s*(.*)$/i;
const NUMBERED = /^([a-z ]{3,20}?(?: ?#| no\.?| number| id|(?= \$))) ?(\S*\d.*)$/i;

function labelled(whole: string): Pick<Line, 'label' | 'topic' | 'rest'> {
  if (topicOf(whole)) return { label: whole, topic: topicOf(whole), rest: '' };
  const [, label = '', , rest = ''] = LABELLED.exec(whole) ?? [];
  if (topicOf(label)) return { label, topic: topicOf(label), rest };
  const [, counter = '', number = ''] = NUMBERED.exec(whole) ?? [];
  if (topicOf(counter) && !number.includes(' '))
    return { label: counter, topic: topicOf(counter), rest: number };
  const isLabel = label && whole[label.length] === ':' && label.split(' ').length <= 4 && !/\d/.test(label);
  return isLabel ? { label, topic: 'other', rest } : { rest: whole };
}

/** A table's row can hold a label and its value, or several such pairs. */
function cellsOf(row: string): string[] {
  const pairs: string[] = [];
  const cells = row
    .split(/\t| {3,}|\|/)
    .map(cleanLine)
    .filter(Boolean);
  for (let at = 0; at < cells.length; at++) {
    const [cell = '', next] = cells.slice(at);
    const isLabel =
      next && (topicOf(cell) || cell.endsWith(':') || (cells.length === 2 && !/[:\d]/.test(cell)));
    pairs.push(isLabel ? `${cell.replace(/:$/, '')}: ${cells[++at]}` : cell);
  }
  return pairs;
}

const HEADERS: (Topic | undefined)[] = ['sender', 'subject', 'aside'];

export function linesOf(pasted: string): Line[] {
  const lines: Line[] = [];
  let apart = true;
  for (const row of pasted.split(/\r\n|[\n\r\u2028\u2029]/)) {
    const cells = cellsOf(row.replace(/^[>\s•·*-]+|\*/g, '')).filter((cell) => /[\p{L}\p{N}]/u.test(cell));
    for (const whole of cells) {
      const line = { whole, apart, ...labelled(whole) };
      const before = lines.at(-1);
      // A label on a line of its own has its value on the next.
      if (before?.topic && !before.rest && !line.topic && !(apart && before.topic === 'other')) {
        Object.assign(before, { whole: `${before.whole} ${whole}`, rest: whole });
      } else lines.push(line);
      apart = false;
    }
    apart ||= cells.length === 0;
  }

  const inHeader = (at: number) => HEADERS.includes(lines[at]?.topic);
  return lines.map((line, at) =>
    line.label === 'Date' && !line.apart && inHeader(at - 1) ? { ...line, topic: 'aside' } : line,
  );
}

/** Marks a piece of a line as placed. The gap keeps what was on either side of it apart. */
export function take(line: Line, piece = line.rest): string {
  line.rest = line.rest.replace(piece, ' … ');
  line.used = true;
  return piece;
}

/** The line with the unlabelled ones that go on from it. */
export function paragraphFrom(lines: Line[], line: Line): Line[] {
  const following = lines.slice(lines.indexOf(line) + 1);
  const end = following.findIndex(({ topic, apart }) => apart || (topic && topic !== line.topic));
  return [line, ...(end < 0 ? following : following.slice(0, end))];
}
