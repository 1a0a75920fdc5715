import { soundsLikeCompany } from './clients';
import { distinct } from '../../lists';
import { stateNamed } from '../states';
import { plainWords } from '../typing/plain-words';

// What goes to an accountant names no signer and no street.

const STREET =
  /\d|(?<!^(port|east|bay|lake)) (st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|ct|court|cir|circle|way|pkwy|hwy)\b|^(apt|unit|suite|ste)\b/i;
const SOMEONES_HOME = /['’]s? (house|home|place|apartment|office)|\bresidence\b/i;
const PERSONS_TITLE = /^(mr|mrs|ms|miss)\b/i;
const TOWN_AND_STATE = /(?:^|, )([^,]+),? ([A-Z]{2})(?:,? \d{5}(?:-?\d{4})?)?(?:, USA?)?$/;

const wordsOf = (name: string) =>
  plainWords(name.replace(/['’]s\b/g, ''))
    .split(' ')
    .filter((word) => word.length > 1);

const sharedWords = (text: string, name: string) =>
  wordsOf(name).filter((word) => wordsOf(text).includes(word)).length;

const isMoreThanATown = (text: string) => STREET.test(text) || SOMEONES_HOME.test(text);

/** "Sacramento, CA" from an address. Any other place may be "Ana’s house", and gives nothing. */
export function townOf(place = '', signerNames: string[] = []): string | undefined {
  const [, town, state = ''] = TOWN_AND_STATE.exec(place) ?? [];
  if (!town || !stateNamed(state) || isMoreThanATown(town)) return undefined;
  return signerNames.some((name) => sharedWords(town, name) > 0) ? undefined : `${town}, ${state}`;
}

/** What was typed as a town, unless it is more than that. */
export const typedTown = (typed = '', signerNames: string[] = []): string | undefined =>
  typed.split(', ').some(isMoreThanATown) || signerNames.some((name) => sharedWords(typed, name) > 0)
    ? townOf(typed, signerNames)
    : typed || undefined;

/** A signer who pays later is a client too. Smith Title is not, for having sent a Smith. */
export const isSigner = (clientName: string, signerNames: string[]): boolean =>
  signerNames.some((name) => sharedWords(clientName, name) > (soundsLikeCompany(clientName) ? 1 : 0));

/** For what has no entry to compare with. One word is not enough, or a signer named Davis would hide that town. */
export function namesSomeoneOf(signerNames: string[]): (text?: string) => boolean {
  const endsOf = (words: string[]) => `${words[0]} ${words.at(-1)}`;
  const names = new Set(distinct(signerNames).map((name) => endsOf(wordsOf(name))));
  return (text = '') => PERSONS_TITLE.test(text) || names.has(endsOf(wordsOf(text)));
}
