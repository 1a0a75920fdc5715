// What a recognizer makes of the zone's 37 characters.

const SIGNS: [RegExp, string][] = [
  [/[«≪《]/g, '<<'],
  [/[‹≤〈]/g, '<'],
  [/¥/g, 'Y'],
  [/[$§]/g, 'S'],
  [/[|!l]/g, 'I'],
  [/Ø/g, 'O'],
];
const CYRILLIC_AND_GREEK = 'АВЕКМНОРСТУХІΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const THEIR_LATIN_TWINS = 'ABEKMHOPCTYXIABEZHIKMNOPTYX';

/** By digit, with the closest letter first. */
const LOOK_ALIKES = ['OQD', 'IL', 'Z', '', '', 'S', 'G', '', 'B', ''];
export const DIGIT_LIKE = `[\\d${LOOK_ALIKES.join('')}]`;
export const UNLIKE_A_DIGIT = DIGIT_LIKE.replace('[', '[^');
export const FILLER_LIKE = '[<KSCEX?]';

/** Without spaces, accents or specks. Any other sign becomes a question mark. */
export function plainLine(line: string): string {
  const latin = [...line].map((glyph) => THEIR_LATIN_TWINS[CYRILLIC_AND_GREEK.indexOf(glyph)] ?? glyph);
  return SIGNS.reduce((text, [sign, meant]) => text.replace(sign, meant), latin.join('').normalize('NFKD'))
    .replace(/[\s\p{M}.,:;'"`‘’“”_—-]/gu, '')
    .replace(/[^a-z\d<]/gi, '?');
}

export const asDigits = (text: string): string =>
  text.replace(/[A-Z]/g, (letter) => {
    const digit = LOOK_ALIKES.findIndex((letters) => letters.includes(letter));
    return digit < 0 ? letter : String(digit);
  });

export const asLetters = (text: string): string =>
  text.replace(/\d/g, (digit) => LOOK_ALIKES[Number(digit)]?.[0] ?? digit);

/** Every character that this one may have been, itself included. */
export function lookAlikesOf(glyph: string): string[] {
  const digit = asDigits(glyph);
  const filler = new RegExp(FILLER_LIKE).test(glyph) ? '<' : '';
  const letters = glyph === '<' ? 'K' : (LOOK_ALIKES[Number(digit)] ?? '');
  return [...new Set(glyph + digit + letters + filler)];
}
