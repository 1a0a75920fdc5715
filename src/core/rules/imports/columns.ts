import { dateIn, looksLikeDate } from './cells';
import { keysOf } from '../../lists';
import { plainWords } from '../typing/plain-words';

/** What a column can be taken for. Each of the last two may stand for many columns. */
export const COLUMN_ROLES = {
  date: 'Date of the act',
  name: 'Signer’s name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  act: 'Act',
  title: 'Document',
  idNumber: 'ID number',
  fee: 'Notarial fee',
  text: 'Kept as text',
  dropped: 'Left out',
};

export type ColumnRole = keyof typeof COLUMN_ROLES;
type Matched = Exclude<ColumnRole, 'text' | 'dropped'>;

const LONGEST_HEADING = 80;
const SOMEONE_ELSE =
  /notary|witness|agent|officer|company|business|lender|hired|user|doc|file|instrument|form/;

/** The headings of each, likeliest first, and the words that rule one out. */
const HEADINGS: Record<Matched, { likely: RegExp[]; never: RegExp }> = {
  date: {
    likely: [
      /^(?=.*(\bact\b|notari|sign|servic|perform|complet))(?=.*(date|time|\b(at|on)\b))/,
      /^(date|fecha)( (and )?time)?$/,
      /date|\b(when|fecha|dt)\b/,
      /\b(day|timestamp|time|created|completed|notarized|signed|appointment)\b/,
    ],
    never: /birth|\b(dob|id)\b|exp|issu|doc|instrument|due|paid|payment|invoice|commission|print|updat|modif/,
  },
  lastName: {
    likely: [/last ?name|surname|family name|\blname\b|apellido/, /^(signer |client )?last$/],
    never: new RegExp(`first|${SOMEONE_ELSE.source}`),
  },
  firstName: {
    likely: [/first ?name|given name|forename|\bfname\b/, /^(signer |client )?first$/],
    never: new RegExp(`last|${SOMEONE_ELSE.source}`),
  },
  middleName: { likely: [/middle|^mi$/], never: new RegExp(`first|last|${SOMEONE_ELSE.source}`) },
  name: {
    likely: [
      /^(?=.*(signer|signor|signatory|principal|affiant))(?=.*name)/,
      /^(signer|signor|signatory|principal|affiant|firmante)( ?s| 1)?$/,
      /name|nombre/,
      /^(client|customer|borrower|person|individual|party|grantor|who)( ?s)?$/,
    ],
    never: new RegExp(
      `^(?!.*first.*last|.*last.*first).*(first|last|middle|surname)|\\b(act|id)\\b|${SOMEONE_ELSE.source}`,
    ),
  },
  fee: {
    likely: [
      /^(?=.*(notar|\bact\b))(?=.*(fee|charge|amount))/,
      /^fees?( charged)?( usd)?$/,
      /\bfees?\b/,
      /amount|\bamt\b|charge|price|cost|tarifa/,
    ],
    never: /travel|mile|trip|other|extra|print|platform|tech|admin|tax|method|type|status|waived|paid by/,
  },
  idNumber: {
    likely: [
      /\b(id|identification|credential|license|dl|passport) (number|no|num|value|serial)\b|^idnumber$/,
    ],
    never: /session|entry|order|transaction|notary/,
  },
  act: {
    likely: [/\bact(s|o|type)?\b/, /notari[sz]ation|certificate/, /service|^type$/],
    never: /date|time|fee|\bid\b|number|count|place|location|address/,
  },
  title: {
    likely: [
      /^(?=.*(doc|instrument))(?=.*(title|name))/,
      /^(doc|document|documento|instrument)s?$|^title$/,
      /doc|instrument/,
      /description/,
    ],
    never: /date|\bid\b|number|count|pages|url|link|hash/,
  },
};

const MATCHED = keysOf(HEADINGS);

const wordsOf = (heading: string) =>
  heading.length > LONGEST_HEADING
    ? ''
    : plainWords(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/(?<=.)#/, ' number'));

const fits = (role: Matched, words: string, likely = HEADINGS[role].likely) =>
  !HEADINGS[role].never.test(words) && likely.some((pattern) => pattern.test(words));

/** How many of a journal's columns a row names. */
export function headingScore(cells: string[]): number {
  const words = cells.map(wordsOf);
  return new Set(words.flatMap((each) => MATCHED.find((role) => fits(role, each)) ?? [])).size;
}

/** By their headings. The dates must also be dates, and are found without a heading. */
export function guessRoles(headings: string[], sample: string[][]): ColumnRole[] {
  const roles = headings.map((): ColumnRole => 'text');
  const columns = headings.map((heading, at) => ({
    at,
    words: wordsOf(heading),
    cells: sample.map((cells) => cells[at] ?? ''),
  }));
  const dated = columns.filter(({ cells }) => cells.some((cell) => dateIn(cell) ?? dateIn(cell, true)));

  for (const role of MATCHED) {
    const free = (role === 'date' ? dated : columns).filter(({ at }) => roles[at] === 'text');
    const named = HEADINGS[role].likely.flatMap((pattern) =>
      free.filter(({ words }) => fits(role, words, [pattern])),
    );
    const unnamed =
      role === 'date'
        ? free.filter(({ words, cells }) => !HEADINGS.date.never.test(words) && cells.some(looksLikeDate))
        : [];
    const [best] = [...named, ...unnamed];
    if (best && !(role === 'name' && roles.includes('lastName') && roles.includes('firstName')))
      roles[best.at] = role;
  }
  return roles;
}

/** The column that had the role before is kept as text. */
export const withRole = (roles: ColumnRole[], column: number, role: ColumnRole): ColumnRole[] =>
  roles.map((before, at) => (at === column ? role : before === role && role !== 'dropped' ? 'text' : before));
