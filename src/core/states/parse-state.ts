import { keysOf } from '../entry/vocabulary';
import { tidy, type Parsed } from '../typing/parsed';
import { STATES, type StateCode } from './table';
import { listInWords } from './wording';

/** Two letters are a code, never the start of a name. */
const SHORTEST_ABBREVIATION = 3;

const fold = (text: string) =>
  tidy(text)
    .toLowerCase()
    .replace(/[\s.,()–-]/g, '');

function spellingsOf(code: StateCode): string[] {
  const { name, aliases = [] } = STATES[code];
  return [code, name, code + name, name + code, ...aliases].map(fold);
}

/** Reads a state's code, its name, or an abbreviation that fits no other state. */
export function parseState(typed = ''): Parsed<StateCode> {
  if (!tidy(typed)) return { value: undefined };

  const text = fold(typed);
  const exact = keysOf(STATES).find((code) => spellingsOf(code).includes(text));
  if (exact) return { value: exact };

  const started = keysOf(STATES).filter(
    (code) => text.length >= SHORTEST_ABBREVIATION && fold(STATES[code].name).startsWith(text),
  );
  if (started.length === 0) return { error: 'Enter the name or two-letter code of a US state.' };
  if (started.length === 1) return { value: started[0] };
  const names = started.map((code) => STATES[code].name);
  return { error: `That could be ${listInWords(names, 'or')}.` };
}
