import { STATES, type StateCode } from './table';
import { listInWords } from './wording';
import { keysOf } from '../../lists';
import { tidy, type Parsed } from '../typing/parsed';

/** Two letters are a code, never the start of a name. */
const SHORTEST_ABBREVIATION = 3;

const fold = (text: string) =>
  tidy(text)
    .toLowerCase()
    .replace(/[\s.,()–-]/g, '');

function spellingsOf(code: StateCode): string[] {
  const { name, aliases = [] } = STATES[code];
  const withInitial = name.replace(/^(\w)\w+ /, '$1');
  const titled = [`State of ${name}`, `Commonwealth of ${name}`, `${name} State`];
  return [code, name, code + name, name + code, withInitial, ...titled, ...aliases].map(fold);
}

const BY_SPELLING = new Map(keysOf(STATES).flatMap((code) => spellingsOf(code).map((text) => [text, code])));

/** By its code or whole name alone, for text that may be foreign: India is not short for Indiana. */
export const stateNamed = (text: string): StateCode | undefined => BY_SPELLING.get(fold(text));

/** Reads a state's code, its name, or an abbreviation that fits no other state. */
export function parseState(typed = ''): Parsed<StateCode> {
  if (!tidy(typed)) return { value: undefined };

  const exact = stateNamed(typed);
  if (exact) return { value: exact };

  const text = fold(typed);
  const started = keysOf(STATES).filter(
    (code) => text.length >= SHORTEST_ABBREVIATION && fold(STATES[code].name).startsWith(text),
  );
  if (started.length === 0) return { error: 'Enter the name or two-letter code of a US state.' };
  if (started.length === 1) return { value: started[0] };
  const names = started.map((code) => STATES[code].name);
  return { error: `That could be ${listInWords(names, 'or')}.` };
}
