import { linesOf, paragraphFrom, take, type Line, type Topic } from './lines';
import { PHONE, takeSigners, type OrderSigner } from './people';
import { takeWhen, type When } from './when';
import { LIMITS } from '../../limits';
import { sum } from '../../lists';
import { formatNumber } from '../../model/display';
import type { Clock } from '../../ports/clock';
import { clientKey, soundsLikeCompany } from '../business/clients';
import { isSignOff } from '../packages/email-lines';
import { parseMoney } from '../typing/amounts';
import type { Parsed } from '../typing/parsed';

export interface Order extends When {
  signers: OrderSigner[];
  place?: string;
  company?: string;
  orderNumber?: string;
  feeCents?: number;
  /** Each line that says more than was placed, whole. */
  unplaced: string[];
}

const MOST_LINES = 300;
const TOO_LONG = {
  error: `Paste just the part with the order: up to ${MOST_LINES} lines and ${formatNumber(LIMITS.noteCharacters)} characters.`,
};

const STREET_TYPE =
  'St|Street|Ave|Avenue|Rd|Road|Dr|Drive|Ln|Lane|Blvd|Boulevard|Ct|Court|Way|Pkwy|Parkway|Hwy|Highway|Cir|Circle|Pl|Place|Ter|Terrace|Trl|Trail|Loop|Plaza';
const TOWN = "[A-Z][A-Za-z'’-]+(?: [A-Z][A-Za-z'’-]+){0,2}";
const ADDRESS = new RegExp(
  `\\b\\d{1,6} (?![AP]M\\b)(?:(?:[A-Z]|\\d+(?:st|nd|rd|th))[\\w.'’-]* ){1,4}(?:${STREET_TYPE}|${STREET_TYPE.toUpperCase()})\\b(?: [NS][EW]\\b)?` +
    `(?:\\.?,? (?:(?:Apt|Unit|Suite|Ste|Room|Rm)\\.? |#)[\\w-]+)?` +
    `(?:\\.?,? ${TOWN},? [A-Z]{2}\\b(?: \\d{5}(?:-\\d{4})?)?|\\.?(?:,| in) ${TOWN}(?: \\d{5})?|\\.? ${TOWN} \\d{5})?`,
);
const ADDRESS_ALONE = /^\d+ [A-Z].*, [A-Z]{2},? \d{5}(-\d{4})?$/;
const GOES_ON = /^\d+ \D|^(apt|unit|suite|ste|room|#)|\b[A-Z]{2},? \d{5}|, [A-Z]{2}$/i;
const AT_THE_PROPERTY = /^(same as |at )?(the )?(subject )?property|^same$/i;

function takeParagraph(lines: Line[], first: Line): string {
  const [, ...following] = paragraphFrom(lines, first);
  const end = following.findIndex(({ rest }) => !GOES_ON.test(rest) || PHONE.test(rest));
  const parts = [first, ...(end < 0 ? following : following.slice(0, end))];
  return parts.map((line) => take(line).replace(/[,.]$/, '')).join(', ');
}

/** The property is often not where the signing is, so it counts only where the order says so. */
function takePlace(lines: Line[], prose: Line[]): string | undefined {
  const about = (topic: Topic) => lines.filter((line) => line.topic === topic && line.rest);
  const [property] = about('property');
  const given =
    about('place').find(({ label = '' }) => /signing|closing|app|meeting|location|where/i.test(label)) ??
    about('place')[0];
  if (given && property && AT_THE_PROPERTY.test(given.rest))
    return take(given) && takeParagraph(lines, property);
  if (given) return takeParagraph(lines, given);

  const alone = prose.find(({ rest }) => ADDRESS_ALONE.test(rest));
  if (alone) return take(alone);
  const line = prose.find(({ rest }) => ADDRESS.test(rest));
  const [address] = ADDRESS.exec(line?.rest ?? '') ?? [];
  return (
    line && (address === line.rest ? takeParagraph(lines, line) : take(line, address).replace(' in ', ', '))
  );
}

function takeFirst(lines: Line[], pattern: RegExp, accepts = (_found: string) => true): string | undefined {
  for (const line of lines) {
    const [whole, found] = pattern.exec(line.rest) ?? [];
    if (found && accepts(found)) return take(line, whole) && found;
  }
  return undefined;
}

const NUMBER = /#? ?([\w./-]*\d(?:[\w./-]*\w)?)/;
const NAMED_NUMBER =
  /\b(?:order|file|job|ref|confirmation|signing)(?: (?:no\.?|number|id))?(?: ?\(?[#:]+ ?| (?=[\w-]*\d{4}))([\w-]*\d[\w-]*)/i;
const DOLLARS = /\$ ?\d[\d,]*(?:\.\d\d)?/;
/** "$125 + $25 scanbacks" is one fee. */
const FEE = new RegExp(
  `(${DOLLARS.source}(?:[a-z ]*(?:\\+|plus) ?${DOLLARS.source}(?![\\d,.]*[^$]*\\bif\\b))*)`,
  'i',
);
const BY_THE_UNIT = /\d ?(\/ ?(h|mi|sig|page|stamp|doc)|per |an hour|each)/i;
const NOT_THE_FEE = /\b(deduct\w*|reduc\w*|penalty|errors?|missed|cancel\w*|collect|funds|loan amount)\b/i;

function centsOf(text: string): number | undefined {
  const parts = (text.match(/\d(?:[\d,]*\d)?(?:\.\d\d)?/g) ?? []).map(
    (part) => parseMoney(part).value ?? NaN,
  );
  return parts.some(Number.isNaN) ? undefined : sum(parts);
}

/** Running text is read only where no line gives the fee, since its amounts may be a loan or a penalty. */
function takeFee(labelled: Line[], prose: Line[]): number | undefined {
  const first = (lines: Line[], pattern: RegExp) =>
    takeFirst(
      lines.filter(({ rest }) => !BY_THE_UNIT.test(rest)),
      pattern,
      (found) => centsOf(found) !== undefined,
    );
  const totalFirst = [...labelled.filter(({ label = '' }) => /total/i.test(label)), ...labelled];
  const amounts = prose.flatMap(({ rest }) => rest.match(new RegExp(DOLLARS, 'g')) ?? []);
  const alone = amounts.length === 1 ? prose.filter(({ rest }) => !NOT_THE_FEE.test(rest)) : [];
  const named = new RegExp(
    `(?<!(?:cancellation|trip|print|late|show) )\\b(?:fee|pays?|paying|pay you)(?: is| of| will be|:)? ${FEE.source}`,
    'i',
  );
  const fee =
    labelled.length > 0
      ? (first(totalFirst, FEE) ?? first(totalFirst, /^(\d+(?:\.\d\d)?)(?: ?(?:usd|dollars))?$/i))
      : (first(prose, named) ?? first(alone, FEE));
  return fee ? centsOf(fee) : undefined;
}

const PROPER_NAME = /(?:[A-Z][\w'’-]*|&)(?:,? (?:Inc|LLC|LLP|PC|Co)\b\.?| (?:of )?(?:[A-Z][\w'’-]*|&))+/g;
const HEADING =
  /\b(confirm\w*|contact|details|information|instructions|order|request|appointment|assign\w*|new|available|officer|assistant|coordinator|agent|team|dear|hi|hello)\b/i;

/** Whoever the order says pays, then its sender, then a client that it names. */
function takeCompany(
  about: (...topics: Topic[]) => Line[],
  text: Line[],
  clientNames: string[],
): string | undefined {
  const known = (name: string) => clientNames.find((client) => clientKey(client) === clientKey(name));
  const namesIn = (lines: Line[]) =>
    lines.flatMap((line) => (line.rest.match(PROPER_NAME) ?? []).map((name) => ({ line, name })));
  const whole = (lines: Line[]) =>
    lines.map((line) => ({ line, name: line.rest.replace(/ ?[<([].*|"/g, '') }));
  const isCompany = ({ name }: { name: string }) =>
    !!known(name) || (soundsLikeCompany(name) && !HEADING.test(name) && !name.includes('@'));

  const [found] = [
    ...whole(about('company')).filter(({ name }) => name && !name.includes('@')),
    ...[...namesIn(about('sender')), ...whole(about('sender'))].filter(isCompany),
    ...namesIn(text).filter(({ name }) => known(name)),
    ...whole(about('client')),
    ...namesIn(text).filter(isCompany),
    ...whole(about('titleCompany')),
  ];
  return found && take(found.line, found.name) && (known(found.name) ?? found.name);
}

/** Words that only join what was placed. */
const FILLER = /\b(at|on|for|with|and|is|the|in|cell|home|mobile|phone|usd)\b|<.*@.*>|[^\p{L}\p{N}]/giu;

/** Reads an order's email or text. It takes only what is plainly said, and leaves the rest for the notary. */
export function readOrder(pasted: string, clock: Clock, clientNames: string[] = []): Parsed<Order> {
  if (pasted.length > LIMITS.noteCharacters) return TOO_LONG;
  const lines = linesOf(pasted);
  if (lines.length > MOST_LINES) return TOO_LONG;
  const [first] = lines;
  if (!first) return { value: undefined };
  // A text message starts with who sent it, or with what it is about.
  if (first.topic && first.topic !== 'subject' && lines.length <= 2 && first.rest.split(' ').length > 8)
    Object.assign(first, { topic: undefined, rest: first.whole });
  // "Client" is the signer only in an order that has no other word for them.
  for (const line of lines.some(({ topic }) => topic === 'signers') ? [] : lines) {
    const isKnown = clientNames.some((name) => clientKey(name) === clientKey(line.rest));
    if (line.topic === 'client' && !isKnown && !soundsLikeCompany(line.rest)) line.topic = 'signers';
  }

  // The sender's own phone and address follow their sign-off.
  const signOff = lines.findIndex(({ whole }, at) => at > 1 && isSignOff(whole));
  const body = signOff < 0 ? lines : lines.slice(0, signOff);
  const about = (...topics: Topic[]) =>
    topics.flatMap((topic) => body.filter((line) => line.topic === topic && line.rest));
  const goesOnFromOther = body
    .filter(({ topic }) => topic === 'other' || topic === 'property')
    .flatMap((line) => paragraphFrom(body, line));
  const prose = [
    ...body.filter((line) => !line.topic && !goesOnFromOther.includes(line)),
    ...about('subject'),
  ];

  // Numbers and addresses go first, so that none of their digits is read as a date.
  const orderNumber =
    takeFirst(about('order'), NUMBER) ?? takeFirst(prose, NAMED_NUMBER) ?? takeFirst(about('file'), NUMBER);
  const feeCents = takeFee(about('fee'), prose);
  const place = takePlace(body, prose);
  const company = takeCompany(about, [...lines.slice(body.length), ...prose], clientNames);
  const whenLines = about('when').flatMap((line) => paragraphFrom(body, line));
  const sent = about('aside').find(({ label = '' }) => /^(date|sent)$/i.test(label))?.rest;
  const when = takeWhen(
    whenLines.length > 0 ? whenLines : prose.filter(({ whole }) => !whole.endsWith('wrote:')),
    clock,
    sent,
  );
  const signers = takeSigners(body, prose);

  const unplaced = lines.filter(({ rest }) => rest.replace(FILLER, '')).map(({ whole }) => whole);
  return { value: { signers, ...when, place, company, orderNumber, feeCents, unplaced } };
}
