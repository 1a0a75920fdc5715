import { asLetters, FILLER_LIKE } from './glyphs';
import type { Zone } from './zone';
import { distinct } from '../../lists';

// A name has no check digit, and filler beside it is often read as a letter. Only the printed page can bear it out.

interface Name {
  lastName: string;
  givenNames: string;
}

/** These bound the search of the printed page. */
const MOST_WORDS = 6;
const MOST_PHRASES = 16;

const JUNK_WORD = /^[KSCX]{2,}$|^[KSCEX]*KK[KSCEX]*$/;

/** Filler is read in lower case far more often than a letter is. */
const inCapitals = (text: string) =>
  asLetters(text)
    .replace(/[ceksxy?][ceksxy?KX]*(?=<|$)/g, (junk) => '<'.repeat(junk.length))
    .toUpperCase();

function fromZoneAlone(text: string, { nameWidth, idType }: Zone): Name {
  const undamaged = text.length === nameWidth && !/<<<.*[^<]/.test(text);
  const plain = text
    .replace(/K{3,}.*|<{4,}.*/, '')
    .replace(/[^<]+/g, (word) => (JUNK_WORD.test(word) || (!undamaged && /^[KSX]$/.test(word)) ? '' : word));
  const [lastName = '', givenNames = ''] = plain
    .split(/<{2,}/)
    .map((part) => part.replaceAll('<', ' ').trim());
  // A resident card may end with the initials of the holder's parents.
  return { lastName, givenNames: idType === 'resident' ? givenNames.replace(/( \w){2}$/, '') : givenNames };
}

/** The longest printed names that the zone holds with nothing but filler around them. */
function fromPage(text: string, printedLines: string[][], mayBeSingle: boolean): Name | undefined {
  const spelled = (name: string) => name.replaceAll(' ', `${FILLER_LIKE}{1,3}`);
  // A label may share a name's line.
  const lineEnds = printedLines
    .flatMap((words) => words.map((_, at) => words.slice(at)).slice(-MOST_WORDS))
    .filter((words) => words.every((word) => text.includes(word)))
    .map((words) => words.join(' '));
  const phrases = distinct(lineEnds)
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_PHRASES);
  const length = ({ lastName, givenNames }: Name) => lastName.length + givenNames.length;
  return phrases
    .filter((lastName) => new RegExp(`^${spelled(lastName)}`).test(text))
    .flatMap((lastName) =>
      [...phrases, ...(mayBeSingle ? [''] : [])].map((givenNames) => ({ lastName, givenNames })),
    )
    .filter(({ lastName, givenNames }) => {
      const given = givenNames && `${FILLER_LIKE}{2,4}${spelled(givenNames)}`;
      return new RegExp(`^${spelled(lastName)}${given}${FILLER_LIKE}*(<<<|$)`).test(text);
    })
    .sort((one, other) => length(other) - length(one))[0];
}

export function readName(
  zone: Zone,
  printedLines: string[][],
): (Name & { sure: boolean; cutShort: boolean }) | undefined {
  const text = inCapitals(zone.name);
  const alone = fromZoneAlone(text, zone);
  const printed = fromPage(text, printedLines, !alone.givenNames);
  if (zone.nameUnended && !printed?.givenNames) return undefined;
  const { lastName, givenNames } = printed ?? alone;
  if (!lastName || /[^A-Z ]/.test(lastName + givenNames)) return undefined;
  const agreed = printed?.lastName === alone.lastName && printed.givenNames === alone.givenNames;
  return {
    lastName,
    givenNames,
    sure: agreed && !!givenNames && !zone.nameUnended,
    // ICAO marks a truncated name only by ending the field in a letter.
    cutShort: [lastName, givenNames].filter(Boolean).join('<<').length >= zone.nameWidth,
  };
}
