import { IDEOGRAPHS, toMarked, wordingOf, type Wording } from './words';
import type { Person } from '../../../model/entry';
import { titleWordKinds } from '../../../rules/packages/title-words';
import { plainWords } from '../../../rules/typing/plain-words';

/**
 * In a `title`, or a `subject` such as for whom someone signs, any word that is not known may be a name. In
 * `prose` it takes a capital or a number. Text that is `elsewhere` is all about lines outside the copy.
 */
export type Typed = 'title' | 'subject' | 'prose' | 'elsewhere';

/** What opens a notary's sentences or names a kind of place, and is rarely a name. */
const EVERYDAY = new Set(
  `about after again all also although am an another any appointment are arrived asked because before both brought but
  cafe called came canceled cancelled card cash charged checked client clients clinic confirmed corrected could county
  courthouse credible customer date daughter declined did didnt documents during each entered entry everyone expired
  explained facility father fee fees first friday gave had has have he her his hospice hospital house however husband i
  id if interpreter is it its jail jurat kitchen late later left lender library lobby loose met mileage missing misspelled monday
  mother mr mrs ms my needed neither no none not notarized notary nothing nursing once one only original our page
  pages paid parking per phone phones please pm presented prison read refused remote returned room said same saturday
  second see sent she should showed signed signer signers signing since son spelling spoke sunday that the their then
  there these they this three thumbprint thursday time today took tuesday two typing typo unable used verified void
  voided waited was we wednesday went were when while wife witnesses would wrong yes yesterday`.split(/\s+/),
);

const ALSO_SURNAMES = /^(banks?|powers?|small|parent|marriage|lease|sales?|sellers?|self|homes?)$/;
const BEFORE_A_SURNAME = /^(mrs?|ms|miss|dr)$/i;
const RELATION =
  /^((grand|step)?(son|daughter|mother|father)|husband|wife|spouse|brother|sister|niece|nephew|friend|neighbor)$/i;
const WILL_AS_A_WORD = /^(i|he|she|we|they|it|who|signer|her|his|their|the|a|free) will$/;

const PIECE = new RegExp(`[${IDEOGRAPHS}]|((?![${IDEOGRAPHS}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');
/** An initial identifies nobody, and would take every "a" with it. One ideograph can be a surname. */
const TOO_SHORT = /^[\p{Ll}\p{N}]?$/u;
const MONEY_OR_TIME = /^(\$[\d,.]+|\d\d?:\d\d\D*)$/;
/** With fewer digits, a number is a count. */
const PRIVATE_DIGITS = 3;

const closedUp = (text = '') => plainWords(text).replaceAll(' ', '');
const piecesOf = (text: string) => (text.match(PIECE) ?? []).map(closedUp);
const digitsIn = (text = '') => (MONEY_OR_TIME.test(text) ? 0 : text.replace(/\P{Nd}/gu, '').length);

function mentionsOf({ firstName, middleName, lastName, signedAs, ...details }: Person): string[] {
  const names = [firstName, middleName, lastName, signedAs];
  const { street, phone, email, idNumber } = details;
  return [...piecesOf(names.join(' ')), ...[...names, street, phone, email, idNumber].map(closedUp)];
}

/** Splits each word, and remembers which one each piece is of. */
const splitUp = ({ words }: Wording, split: (text: string) => string[]) =>
  words.flatMap(({ text }, word) => split(text).map((piece) => ({ piece, word })));

/** The words that spell any of these, in any case, accents, spacing and punctuation. */
function wordsMentioning(mentions: string[], wording: Wording): Set<number> {
  const pieces = splitUp(wording, piecesOf);
  const found = new Set<number>();
  pieces.forEach((_, first) => {
    let run = '';
    for (let at = first, next; (next = pieces[at]); at++) {
      run += next.piece;
      if (!mentions.some((mention) => mention.startsWith(run))) break;
      if (mentions.includes(run)) pieces.slice(first, at + 1).forEach(({ word }) => found.add(word));
    }
  });
  return found;
}

/**
 * Returns a function that marks the words of typed text that may be about someone who is not shown. No list of
 * names is whole, so it errs toward marking, and the notary restores. `secrets` go whoever shares them.
 */
export function suggesting(hidden: Person[], shown: Person[], secrets: string[] = []) {
  const shared = new Set(shown.flatMap(mentionsOf));
  const unshared = hidden.flatMap(mentionsOf).filter((mention) => !shared.has(mention));
  const mentions = [...unshared, ...secrets.map(closedUp)].filter((mention) => !TOO_SHORT.test(mention));
  const inTheCopy = new Set(
    shown.flatMap(({ firstName, middleName, lastName, city, region }) =>
      plainWords([firstName, middleName, lastName, city, region].join(' ')).split(' '),
    ),
  );
  const isInTheCopy = (piece: string) => inTheCopy.has(piece) || inTheCopy.has(piece.replace(/s$/, ''));

  return (text: string, typed: Typed): string => {
    const wording = wordingOf(text);
    const { words } = wording;
    const mentioned = wordsMentioning(mentions, wording);
    const pieces = splitUp(wording, (word) => plainWords(word).split(' ').filter(Boolean));
    const kinds = titleWordKinds(pieces.map(({ piece }) => piece));

    function standsOut(piece: string, at: number) {
      const [before, word = '', next] = [-1, 0, 1].map((step) => words[at + step]?.text);
      const digits = digitsIn(word) && digitsIn(before) + digitsIn(word) + digitsIn(next);
      // A name typed in haste has no capital: "daughter maria gomez".
      const followsRelation = RELATION.test(words[at - (words[at - 1]?.withheld ? 2 : 1)]?.text ?? '');
      return (
        digits >= PRIVATE_DIGITS || ((followsRelation || /[\p{Lu}@]/u.test(word)) && !EVERYDAY.has(piece))
      );
    }

    function isPrivate({ piece, word }: (typeof pieces)[number], at: number) {
      const kind = kinds[at];
      // A co-signer named Will is not mentioned by a Last Will and Testament. In a note, "SS 6789" is no form.
      if (kind === 'phrase' && (typed === 'title' || (pieces.length > 1 && !digitsIn(piece)))) return false;
      const [before, written = ''] = [words[word - 1], words[word]?.text];
      if (WILL_AS_A_WORD.test(`${before?.text.toLowerCase()} ${written}`)) return false;
      if (mentioned.has(word)) return true;
      const followsAName = before?.withheld && (before.after === ' ' || before.text.length === 1);
      if (followsAName && (isInTheCopy(piece) || /^\p{Lu}$/u.test(written) || ALSO_SURNAMES.test(piece)))
        return true;
      if (isInTheCopy(piece)) return false;
      if (BEFORE_A_SURNAME.test(before?.text ?? '')) return true;
      if (kind === 'common') return false;
      return typed !== 'prose' || standsOut(piece, word);
    }

    pieces.forEach((piece, at) => {
      const word = words[piece.word];
      if (word) word.withheld ||= typed === 'elsewhere' || isPrivate(piece, at);
    });
    return toMarked(wording);
  };
}
