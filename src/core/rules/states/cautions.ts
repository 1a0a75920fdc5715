import { expiredIdVerdict } from './expired-id';
import { feeCapCents, lineCapsCents } from './fee-cap';
import type { StateRules } from './rules';
import { rulesOf } from './table';
import { stateWantsThumbprint } from './thumbprint';
import { listInWords } from './wording';
import { formatCount, formatMoney } from '../../model/display';
import type { EntryContent, Person } from '../../model/entry';
import { actsOf, fullName, peopleOf, signerIdsOf } from '../../model/parts';

interface Caution {
  key: 'fee' | 'thumbprint' | 'personal_knowledge' | 'expired_id';
  title: string;
  message: string;
}

type Check = (entry: EntryContent, rules: StateRules, today: string) => Caution[];

const namesOf = (people: Person[]) => listInWords(people.map(fullName));

const expiredIds: Check = (entry, rules, today) =>
  peopleOf(entry).flatMap((person) => {
    const verdict = rules.expiredId && expiredIdVerdict(entry.commission.state, person, today);
    if (person.idMethod !== 'id' || !verdict || verdict.accepted) return [];
    const message = `${fullName(person)} showed an expired ID. ${verdict.message}`;
    return [{ key: 'expired_id', title: 'This ID may not be accepted', message }];
  });

const personalKnowledge: Check = (entry, { name, rejectsPersonalKnowledge }) => {
  const known = peopleOf(entry).filter(({ idMethod }) => idMethod === 'personal_knowledge');
  if (!rejectsPersonalKnowledge || known.length === 0) return [];
  const message = `${name} does not accept personal knowledge as identification, and this entry relies on it for ${namesOf(known)}.`;
  return [{ key: 'personal_knowledge', title: 'Personal knowledge is not enough', message }];
};

const missingThumbprints: Check = ({ commission, signers, documents }, { name }) => {
  const missing = signers.filter(({ id, thumbprint, noThumbprintReason }) => {
    const signed = documents.filter((document) => signerIdsOf(document).includes(id));
    return !thumbprint && !noThumbprintReason && stateWantsThumbprint(commission.state, signed);
  });
  if (missing.length === 0) return [];
  const message = `${name} requires a thumbprint for a real property document or a power of attorney. There is no print, and no reason why not, for ${namesOf(missing)}.`;
  return [{ key: 'thumbprint', title: 'A thumbprint is missing', message }];
};

const feeAboveCap: Check = (entry, { name }) => {
  const { commission, documents, amounts } = entry;
  const charges = [
    {
      fee: amounts.feeCents,
      cap: feeCapCents(commission.state, documents),
      acts: actsOf(entry).length,
    },
    ...documents.flatMap((document) =>
      lineCapsCents(commission.state, document).map((cap, at) => ({
        fee: document.acts[at]?.feeCents,
        cap,
        acts: 1,
      })),
    ),
  ];
  for (const { fee = 0, cap = Infinity, acts } of charges) {
    if (fee <= cap) continue;
    const message = `${name} allows at most ${formatMoney(cap)} for ${formatCount(acts, 'act')}, and you entered ${formatMoney(fee)}. Travel and other charges have their own fields.`;
    return [{ key: 'fee', title: 'The fee is above the state maximum', message }];
  }
  return [];
};

/** What to ask the notary before an entry is locked. None of it blocks Submit. */
export function cautionsFor(entry: EntryContent, today: string): Caution[] {
  const rules = rulesOf(entry.commission.state);
  if (!rules || entry.declinedReason) return [];
  return [expiredIds, personalKnowledge, missingThumbprints, feeAboveCap].flatMap((check) =>
    check(entry, rules, today),
  );
}
