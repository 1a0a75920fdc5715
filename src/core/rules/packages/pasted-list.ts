import { isSignOff, isTalk } from './email-lines';
import { cleanLine } from '../typing/text';

const ITEM_BREAK = /[\n\r\v\f\u0085\u2028\u2029•;]/;

/** What can only be list dressing at the start of a line. */
const MARKERS = [
  /^[[(] ?[x✓✔]? ?[\])]/i,
  // Bullets, ticks and arrows. Word's second-level bullet is a plain "o".
  /^([^\p{L}\p{N}([#$"“'‘]+|o (?![a-z]))/u,
  /^[①-⒛]/,
  /^(#|no\. ?)\d{1,3}\b/i,
  /^[[(]?(\d{1,3}[a-z]?|[a-z]|[ivx]+)\.?[\])]/i,
  /^\d{1,3}(\.\d\d?)*[.:](?!\d\d?\b)|^\d{1,2}(\.\d\d?)+ |^\d{1,3} [-–—] (?!4 Family)/,
  /^([a-z]|[ivx]+|[IVX]+)\. /,
];

/** These may be part of a title: "3 Day Right to Cancel", "1-4 Family Rider", "J. Smith Affidavit". */
const POSSIBLE_COUNTER = /^(?:(\d{1,3})[ _–—-]+|([A-Z])\. )(?=.)/;

function withoutMarkers(line: string): string {
  let text = line;
  for (let before = ''; before !== text;) {
    before = text;
    for (const marker of MARKERS) text = text.replace(marker, '').trimStart();
  }
  return text;
}

function counterOf(line = ''): number {
  const [, number, letter] = POSSIBLE_COUNTER.exec(line) ?? [];
  return letter?.charCodeAt(0) ?? Number(number);
}

/** A possible counter is one when a line beside it continues the count. */
function withoutCounter(line: string, index: number, lines: string[]): string {
  const counter = counterOf(line);
  const counts = counterOf(lines[index - 1]) === counter - 1 || counterOf(lines[index + 1]) === counter + 1;
  return counts ? line.replace(POSSIBLE_COUNTER, '') : line;
}

/** A list can lose its line breaks on the way: "1. Deed 2. Note". */
const splitAtNumbers = (line: string) =>
  /^1[.)] .* 2[.)] /.test(line) ? line.split(/ (?=\d{1,3}[.)] )/) : [line];

const bareTitle = (item: string) =>
  item
    .replace(/^and |(, and|[ ,:*]){1,9}$/g, '')
    .replace(/^["“]([^"”]+)["”]$/, '$1')
    .replace(/^(.+)\.(pdf|docx?)$/i, (_, name: string) => cleanLine(name.replace(/_/g, ' ')));

/** One title for each item of a pasted list, without bullets, numbering, checkboxes or the email around it. */
export function titlesFromText(pasted: string): string[] {
  const lines = pasted
    .split(ITEM_BREAK)
    .flatMap((line) => splitAtNumbers(cleanLine(line.replace(/^[>\s]+|\p{Cc}/gu, ' '))))
    .map((line) => ({ line, item: withoutMarkers(line) }))
    .filter(({ item }) => /[\p{L}\p{N}]/u.test(item) && item !== 'and');
  const lastMarked = lines.map(({ line, item }) => item !== line && /\p{L}/u.test(item)).lastIndexOf(true);

  const items: string[] = [];
  for (const [index, { line, item }] of lines.entries()) {
    if (items.length > 0 && index > lastMarked && isSignOff(line)) break;
    if (item !== line || !isTalk(line)) items.push(item);
  }
  return items.map(withoutCounter).map(bareTitle).filter(Boolean);
}
