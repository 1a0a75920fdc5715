import { isOrderDetail, isSignOff, isTalk } from './email-lines';
import { cleanLine } from '../typing/text';

const ITEM_BREAK = /[\n\r\v\f\u0085\u2028\u2029•]/;
/** A list can lose its line breaks on the way: "1. Deed 2. Note". */
const NUMBERED_RUN = /^1[.)] .* 2[.)] /;
const NAMED_RUN = /^(documents?|docs)( to (be )?(notarized?|sign(ed)?))?: (?=.)/i;

/** What can only be list dressing at the start of a line. */
const MARKERS = [
  /^[[(] ?[x✓✔]? ?[\])]/i,
  // Bullets, ticks and arrows. Word's second-level bullet is a plain "o".
  /^([^\p{L}\p{N}([#$"“'‘]+|o (?![a-z]))/u,
  /^[①-⒛]/,
  /^(#|no\. ?)\d{1,3}\b/i,
  // Not a phone number's area code.
  /^[[(]?(\d{1,3}[a-z]?|[a-z]|[ivx]+)\.?[\])](?! ?\d{3}\W\d{4})/i,
  /^\d{1,3}(\.\d\d?)*[.:](?!\d\d?\b)|^\d{1,3} [-–—] (?!4 Family)/,
  /^([a-z]|[ivx]+|[IVX]+)\. /,
];

/** These may be part of a title: "3 Day Right to Cancel", "2.5 Acre Grant Deed", "J. Smith Affidavit". */
const POSSIBLE_COUNTER = /^(?:(?:\d\d?\.)*(\d{1,3})[ _–—-]+|([A-Z])\. )(?=.)/;

function withoutMarkers(line: string): string {
  let text = line;
  for (let before = ''; before !== text;) {
    before = text;
    for (const marker of MARKERS) text = text.replace(marker, '').trimStart();
  }
  return text;
}

function counterOf(line = ''): number {
  const [counter = '', number, letter] = POSSIBLE_COUNTER.exec(line) ?? [];
  // An outline's 2.5 continues 2.4, and not 4.
  const section = counter.includes('.') ? parseInt(counter, 10) * 1000 : 0;
  return letter?.charCodeAt(0) ?? section + Number(number);
}

/** A possible counter is one when a line beside it continues the count. */
function withoutCounter(line: string, index: number, lines: string[]): string {
  const counter = counterOf(line);
  const counts = counterOf(lines[index - 1]) === counter - 1 || counterOf(lines[index + 1]) === counter + 1;
  return counts ? line.replace(POSSIBLE_COUNTER, '') : line;
}

function splitRun(line: string): string[] {
  if (NUMBERED_RUN.test(line)) return line.split(/ (?=\d{1,3}[.)] )/);
  return NAMED_RUN.test(line) ? line.replace(NAMED_RUN, '').split(/[,;] /) : [line];
}

const bareTitle = (item: string) =>
  item
    .replace(/^and |([,;] and|[ ,;:*]){1,9}$/g, '')
    .replace(/^["“]([^"”]+)["”]$/, '$1')
    .replace(/^(.+)\.(pdf|docx?)$/i, (_, name: string) => cleanLine(name.replace(/_/g, ' ')));

export const isList = (text: string): boolean =>
  text.split(ITEM_BREAK).filter((line) => line.trim()).length > 1 || NUMBERED_RUN.test(cleanLine(text));

/** Every line that says anything, without its bullet, number or checkbox. The email around a list is doubtful. */
export function itemsOfList(pasted: string): { title: string; doubtful: boolean }[] {
  const lines = pasted
    .split(ITEM_BREAK)
    .flatMap((line) => splitRun(cleanLine(line.replace(/^[>\s]+|\p{Cc}/gu, ' '))))
    .map((line) => ({ line, item: withoutMarkers(line) }))
    .filter(({ item }) => /[\p{L}\p{N}]/u.test(item) && item !== 'and');
  const lastMarked = lines.map(({ line, item }) => item !== line && !isOrderDetail(item)).lastIndexOf(true);
  const titles = lines
    .map(({ item }) => item)
    .map(withoutCounter)
    .map(bareTitle);

  let begun = false;
  let ended = false;
  return lines.map(({ line, item }, index) => {
    const title = titles[index] || item;
    ended ||= begun && index > lastMarked && isSignOff(line);
    const doubtful = ended || isOrderDetail(title) || (item === line && isTalk(line));
    begun ||= !doubtful;
    return { title: doubtful && item === line ? line : title, doubtful };
  });
}
