// Some readers drop the separators between elements, or print something else in their place. Since names
// and streets contain element codes too (ADAMS, CEDAR), every way of splitting is scored by how well
// the values fit their codes.

const NAME = /^[^\d\s]\D*$/;
const STREET = /^(\S*\d\S* +\S.*|P\.? ?O\b.*|(RR|RT|HC|BOX)\b.*)$/;

/** Each row: codes, the shape of their values, and how strongly a fit speaks for a split there. */
const SHAPES: [codes: string, shape: RegExp, weight: number][] = [
  ['DCS DCT DAB DAC', NAME, 4],
  ['DAD', /^\D*$/, 4],
  ['DAA', /^\D+[ ,$@]\D+(\d(ST|ND|RD|TH))?$/, 4],
  ['DAG', STREET, 5],
  ['DAG', /^(\D.*)?$/, 3],
  ['DAL', STREET, 3],
  ['DAI DAN', /^\S.+$/, 4],
  ['DAJ DAO', /^[A-Z]{2}$/, 4],
  ['DAK DAP', /^(\d{5}[\d -]*|[A-Z]\d[A-Z] ?\d[A-Z]\d)$/, 4],
  ['DAQ DBJ', /^(?=.*\d)(?!.*\d *D[A-D][A-Z]).{4,25}$/, 4],
  ['DBA DBB DBD', /^((\d[-/]?){8})?$/, 4],
  ['DDB DDC DDH DDI DDJ', /^(\d{8})?$/, 1],
  ['DAH DAM', /^(NONE|UNAVL|(APT|UNIT|STE|SUITE|LOT|BLDG|PO BOX|#|\d).*)?$/, 1],
  ['DCU DAE', /^(NONE|[JS]R\.?|[IV]{1,4}|\d(ST|ND|RD|TH))?$/, 1],
  ['DCA DCB DCD DCH', /^.{0,12}$/, 1],
  ['DCF DCJ DCK', /^(NONE|.*\d.*)?$/, 1],
  ['DCG', /^(USA|CAN)$/, 1],
  ['DDE DDF DDG', /^[NTU]$/, 1],
  ['DBC DCE DDD DDK DDL', /^[\dMFNY]?$/, 1],
  ['DAU DAV DAW', /^\d[\d-]+ ?([a-z]{2})?$/i, 1],
  ['DAY DAZ', /^(BL[KNOU]?|BR[NO]?|BROWN|GR[NY]|HAZ|RED|WHI|UNK|NONE)$/, 1],
  ['DAR DAS DAT', /^\S{0,4}$/, 0.5],
];
/** Class, restrictions and endorsements on the oldest cards, where they usually stand. */
const LIKELY_PAIR = /^DA[KPQRS]DA[RST]$/;
/** A second address line never follows a name, so JUDAH and ADAM stay whole. */
const UNLIKELY_PAIR = /^(DA[A-D]|DC[ST])DA[HM]$/;
const MISFIT = -2;
const STARTS_A_WORD = -1.5;

const SPLITS_KEPT = 64;
const MOST_CODES_IN_AN_ELEMENT = 8;
const MOST_CODES = 150;

interface Split {
  elements: string[];
  score: number;
}

/** What the reader printed between elements. A date has a known end, so it shows after one. */
const fillerIn = (text: string) => /DB[AB](?:\d[-/]?){8}(.{0,6}?)D[A-D][A-Z]/.exec(text)?.[1] ?? '';

/** Puts line breaks back where a reader printed a sign, such as | or <LF> and <CR>, that no value holds. */
export function withLineBreaks(text: string): string {
  const filler = fillerIn(text);
  if (!/[^\w\0- ]/.test(filler)) return text;
  const anyLikeIt = filler.replace(/\W/g, '\\$&').replace(/[a-z]/gi, '[a-z]');
  return text.replace(new RegExp(anyLikeIt, 'gi'), '\n');
}

/** The elements, each with its code. Undefined when two ways of splitting are equally likely. */
export function splitRunTogether(subfile: string): string[] | undefined {
  const text = subfile.replace(/[\0-\x1f]/g, '');
  const filler = fillerIn(text);
  const starts = [...text.matchAll(/D(?=[A-D][A-Z])/g)]
    .map(({ index }) => index)
    .filter((index) => index === 0 || text.endsWith(filler, index));
  if (starts.length > MOST_CODES) return undefined;

  const unlikely = unlikelyCodes(text);
  const bestUpTo = new Map<number, Split[]>([[0, [{ elements: [], score: 0 }]]]);
  for (const end of [...starts.slice(1), text.length]) {
    const valueEnd = text.endsWith(filler, end) ? end - filler.length : end;
    const splits = starts
      .filter((start) => start + 3 <= valueEnd)
      .slice(-MOST_CODES_IN_AN_ELEMENT)
      .flatMap((start) => {
        const element = text.slice(start, valueEnd);
        const startsAWord = !filler && /\S $/.test(text.slice(Math.max(0, start - 2), start));
        const score = fitOf(element, unlikely) + (startsAWord ? STARTS_A_WORD : 0);
        return (bestUpTo.get(start) ?? []).flatMap((split) => extend(split, element, score));
      });
    bestUpTo.set(end, splits.sort((a, b) => b.score - a.score).slice(0, SPLITS_KEPT));
  }

  const [best, ...rivals] = bestUpTo.get(text.length) ?? [];
  if (!best) return [];
  const tied = rivals.some((rival) => rival.score === best.score && freeText(rival) !== freeText(best));
  return tied ? undefined : best.elements;
}

/** Codes that this card's layout does not use, so that HADDAD and JORDAN stay whole. */
function unlikelyCodes(text: string): string {
  const splitName = /DAB\D+DAC/.test(text);
  const has = (...codes: string[]) => codes.every((code) => text.includes(code));
  return [
    has('DCS') && 'DAA',
    (has('DCS') || !has('DAR', 'DAS', 'DAT')) && 'DAR DAS DAT',
    !has('DDE', 'DDF') && 'DDE DDF DDG',
    !splitName && 'DAB DAE',
    !splitName && (has('DCT') || !has('DCS')) && 'DAC DAD',
    !/DAL.+DAN.+DAO.+DAP/.test(text) && 'DAM DAN DAO DAP',
  ].join(' ');
}

function fitOf(element: string, unlikely: string): number {
  const code = element.slice(0, 3);
  const value = element.slice(3).trim();
  if (unlikely.includes(code)) return MISFIT;
  return SHAPES.find(([codes, shape]) => codes.includes(code) && shape.test(value))?.[2] ?? MISFIT;
}

function extend({ elements, score }: Split, element: string, fit: number): Split[] {
  const code = element.slice(0, 3);
  const pair = `${elements.at(-1)?.slice(0, 3)}${code}`;
  if (UNLIKELY_PAIR.test(pair) || elements.some((other) => other.startsWith(code))) return [];
  return [{ elements: [...elements, element], score: score + (LIKELY_PAIR.test(pair) ? 1 : fit) }];
}

/** The names, address and number: where a wrong split would go unnoticed. */
const freeText = ({ elements }: Split) => elements.filter((one) => /^(DA[A-DGILNQ]|DC[ST])/.test(one)).join();
