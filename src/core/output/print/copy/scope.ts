import { distinct } from '../../../lists';
import type { EntryRecord, Person } from '../../../model/entry';
import type { Addition } from '../../../model/fields/shape';
import { linesOf, othersFor, type Line } from '../../../model/lines';
import { peopleOf } from '../../../model/parts';

/** A kind of detail, or one witness of whom the entry does not say whose they were. */
export type Added = Addition | `witness ${string}`;

export const witnessKey = ({ id }: Person): Added => `witness ${id}`;

/** These could give away a protected address, and no word can be taken out of them. */
const GIVE_AWAYS: Added[] = ['location', 'paperLine'];

/** Line 41.2 is number 2. After the acts come the signers who were declined before any document was named. */
export const copyableLines = (record: EntryRecord): (Line & { number: number })[] =>
  linesOf(record)
    .map((line, at) => ({ ...line, number: at + 1 }))
    .filter(({ person }) => record.signers.includes(person));

/** As it is printed. */
export const lineName = (seq: number, { act }: Line): string => (act ? `${seq}.${act.line}` : String(seq));

/** Whom and what a copy of these lines is about. */
export function copyScope(record: EntryRecord, numbers: number[], additions: Added[]) {
  const lines = copyableLines(record).filter(({ number }) => numbers.includes(number));
  const acts = lines.flatMap(({ act }) => act ?? []);
  const signers = distinct(lines.map(({ person }) => person));

  const around = distinct(signers.flatMap((signer) => othersFor(signer, record)));
  const ofTheRest = record.signers.flatMap((one) => (signers.includes(one) ? [] : othersFor(one, record)));
  const unclear = around.filter((person) => !person.forIds && ofTheRest.includes(person));
  const others = around.filter((person) => !unclear.includes(person));

  const guarded = peopleOf(record).filter(({ protectedAddress }) => protectedAddress);
  const mayAdd = (addition: Added) => guarded.length === 0 || !GIVE_AWAYS.includes(addition);
  const has = (addition: Added) => additions.includes(addition) && mayAdd(addition);
  const people = [
    ...signers,
    ...(has('witnesses') ? others : []),
    ...unclear.filter((person) => has(witnessKey(person))),
  ];
  return { lines, acts, signers, others, unclear, people, guarded, mayAdd, has };
}
