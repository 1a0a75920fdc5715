import { take, type Line } from './lines';
import { formatName, formatPhone } from '../../model/display';
import { soundsLikeCompany } from '../business/clients';

export interface OrderSigner {
  name: string;
  phone?: string;
}

export const PHONE = /(?:\+?1[ .-]?)?(?:\(\d{3}\) ?|\b\d{3}[ .-]?)\d{3}[ .-]?\d{4}\b/;

const TITLE = /\b(mr|mrs|ms|miss|dr)\.? (?:(?:&|and) mrs\.? )?/gi;
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE = /^(de|del|la|las|los|da|dos|van|von|der|den|bin|al|st\.?)$/i;
const NAME_WORD = /^\p{Lu}[\p{L}\p{M}'’.-]*$/u;
const NOT_A_NAME =
  /\b(trust|trustees?|manager|member|president|owner|partner|executor|guardian|conservator|poa|aif|estate|tbd|husband|wife|spouse|married|unmarried|single|cell|home|phone|mobile|same|see|none|required|scanbacks|refinance|purchase|instructions|documents|docs|speaking)\b/i;

const isName = (text: string) =>
  text.split(' ').length <= 6 &&
  text.split(' ').every((word) => NAME_WORD.test(word) || PARTICLE.test(word)) &&
  !NOT_A_NAME.test(text) &&
  !(soundsLikeCompany(text) && !/^\S+ law$/i.test(text));

/** "Ana & Luis Ruiz", "RUIZ, ANA", "Ana Ruiz, Trustee". What is no name stays in the line. */
function takeNames(line: Line, text = line.rest): string[] {
  const names = text
    .replace(/\(.*?\)|\S+@\S+/g, '…')
    .split(/ and | AND | by |[&;/+…]| [-–—] /)
    .flatMap((group) => {
      const parts = group.split(',').map((part) => part.trim().replace(/(\w{3})\.$/, '$1'));
      const found = parts
        .filter((part) => part && isName(part))
        .map((part) => take(line, part).replace(TITLE, ''));
      const joined = found
        .join(',')
        .replace(/,(?=(jr|sr|ii|iii|iv)\b)/gi, ' ')
        .split(',')
        .filter(Boolean);
      const [last = '', first] = joined;
      const isReversed =
        joined.length === 2 && last.split(' ').filter((word) => !PARTICLE.test(word)).length === 1;
      return isReversed ? `${first} ${last}` : joined;
    })
    .filter((name) => !/^(mr|mrs|ms|n|a)\.?$/i.test(name))
    .map(formatName);
  const surname = splitName(names.at(-1) ?? '');
  return names.map((name) =>
    name.includes(' ') || !surname.firstName ? name : `${name} ${surname.lastName}`,
  );
}

export function splitName(name: string): { firstName?: string; middleName?: string; lastName: string } {
  const words = name.split(' ');
  let last = words.length - (words.length > 2 && SUFFIX.test(words.at(-1) ?? '') ? 2 : 1);
  while (last > 1 && PARTICLE.test(words[last - 1] ?? '')) last--;
  const [firstName, ...middle] = words.slice(0, last);
  return { firstName, middleName: middle.join(' ') || undefined, lastName: words.slice(last).join(' ') };
}

const WORD = "(?:\\p{Lu}\\.|(?:Mrs?|Ms|Dr)\\.|\\p{Lu}[\\p{L}\\p{M}'’-]+)";
const IN_A_SENTENCE = new RegExp(
  `(?:\\b(?:[Ss]igners?|[Bb]orrowers?|[Ss]ellers?|[Bb]uyers?|clients?|mother|father|mom|dad)(?: is| are|[:,])?|\\b(?:with|for)|w/) (${WORD}(?: (?:(?:&|and|de|la|van|von) )*${WORD})+)`,
  'gu',
);

/** Gives each number in these lines to the first of the signers who has none. */
function takePhones(lines: Line[], signers: OrderSigner[]): void {
  for (const line of lines) {
    for (const signer of signers.filter(({ phone }) => !phone)) {
      const [number] = PHONE.exec(line.rest) ?? [];
      if (number) signer.phone = formatPhone(take(line, number));
    }
  }
}

/** A phone is a signer's only where it follows their name. Any other is as likely the scheduler's. */
export function takeSigners(lines: Line[], prose: Line[]): OrderSigner[] {
  const signers: OrderSigner[] = [];
  let latest: OrderSigner[] = [];
  let listing = false;
  lines.forEach((line, at) => {
    const label = line.label ?? '';
    const isAnothers =
      /^name$/i.test(label) &&
      /contact|officer|lender|title|escrow|notary|agent/i.test(lines[at - 1]?.whole ?? '');
    listing =
      line.topic === 'signers' ? !isAnothers : listing && !line.apart && (line.topic ?? 'phone') === 'phone';
    if (line.topic === 'phone') {
      // A home and a cell number are one person's.
      takePhones([line], /\b(co|second|spouse|2)\b/i.test(label) || !latest[0]?.phone ? latest : []);
    } else if (listing) {
      const names = takeNames(line, line.rest.split(PHONE).join('…').replace(/\d.*/, ''));
      if (names.length > 0) signers.push(...(latest = names.map((name) => ({ name }))));
      takePhones([line], latest);
    } else if (!line.used && line.topic !== 'place' && line.topic !== 'when' && !/mail|language/i.test(label))
      latest = [];
  });
  if (signers.length > 0)
    return signers.filter(({ name }, at) => signers.findIndex((one) => one.name === name) === at);

  for (const line of prose) {
    for (const [, names = ''] of [...line.rest.matchAll(IN_A_SENTENCE)]) {
      const after = line.rest.slice(line.rest.indexOf(names) + names.length);
      const named = takeNames(line, names).map((name): OrderSigner => ({ name }));
      const [first] = named;
      if (!first) continue;
      const [number] = PHONE.exec(after) ?? [];
      const isSenders = /\b(me|us|my|our|office|questions?|reply|accept)\b[^.]*$/i.test(
        after.split(PHONE)[0] ?? '',
      );
      if (number && !isSenders) first.phone = formatPhone(take(line, number));
      return named;
    }
  }
  return [];
}
