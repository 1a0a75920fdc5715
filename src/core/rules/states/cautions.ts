import { actsAllowed } from './acts';
import { expiredIdVerdict } from './expired-id';
import { feeCapCents, lineCapsCents } from './fee-cap';
import { whyNotRemote } from './remote';
import type { StateRules } from './rules';
import { rulesOf } from './table';
import { stateWantsThumbprint } from './thumbprint';
import { inSentence, listInWords } from './wording';
import { distinct, groupBy } from '../../lists';
import { formatCount, formatMoney } from '../../model/display';
import type { EntryContent, Person } from '../../model/entry';
import { actsOf, fullName, peopleOf, performedActsOf } from '../../model/parts';
import { ACT_TYPES } from '../../model/vocabulary';

interface Caution {
  key: 'act' | 'fee' | 'thumbprint' | 'personal_knowledge' | 'expired_id';
  title: string;
  message: string;
}

type Check = (entry: EntryContent, rules: StateRules, today: string) => Caution[];

const namesOf = (people: Person[]) => listInWords(people.map(fullName));

/** Those on whose identity an act rests: not a signer who was declined, nor a bystander. */
function reliedOn(entry: EntryContent): Person[] {
  const lines = groupBy(actsOf(entry), ({ signer }) => signer.id);
  return peopleOf(entry).filter(({ id, role }) =>
    role
      ? role === 'witness' || role === 'subscribing_witness'
      : !lines.get(id)?.every((act) => act.declinedReason),
  );
}

const unlistedActs: Check = (entry, { name }) => {
  const allowed = actsAllowed(entry.commission.state);
  const unlisted = distinct(performedActsOf(entry).map(({ document }) => document.actType))
    .filter((act) => !allowed.includes(act))
    .map((act) => inSentence(ACT_TYPES[act]));
  if (unlisted.length === 0) return [];
  const message = `We did not find ${listInWords(unlisted, 'or')} among the notarial acts of ${name}.`;
  return [{ key: 'act', title: 'This act may not be allowed', message }];
};

const remoteAct: Check = ({ mode, commission }) => {
  const message = mode === 'remote' && whyNotRemote(commission.state);
  return message ? [{ key: 'act', title: 'A remote act may not be allowed', message }] : [];
};

const expiredIds: Check = (entry, rules, today) =>
  reliedOn(entry).flatMap((person) => {
    const verdict = rules.expiredId && expiredIdVerdict(entry.commission.state, person, today);
    if (person.idMethod !== 'id' || !verdict || verdict.accepted) return [];
    const message = `${fullName(person)} showed an expired ID. ${verdict.message}`;
    return [{ key: 'expired_id', title: 'This ID may not be accepted', message }];
  });

const personalKnowledge: Check = (entry, { name, rejectsPersonalKnowledge }) => {
  const known = reliedOn(entry).filter(({ idMethod }) => idMethod === 'personal_knowledge');
  if (!rejectsPersonalKnowledge || known.length === 0) return [];
  const message = `${name} does not accept personal knowledge as identification, and this entry relies on it for ${namesOf(known)}.`;
  return [{ key: 'personal_knowledge', title: 'Personal knowledge is not enough', message }];
};

const missingThumbprints: Check = (entry, { name }) => {
  if (entry.mode === 'remote') return [];
  const wanting = performedActsOf(entry).filter(({ document }) =>
    stateWantsThumbprint(entry.commission.state, [document]),
  );
  const missing = distinct(wanting.map(({ signer }) => signer)).filter(
    ({ thumbprint, noThumbprintReason }) => !thumbprint && !noThumbprintReason,
  );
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
      acts: performedActsOf(entry).length,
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
  return [unlistedActs, remoteAct, expiredIds, personalKnowledge, missingThumbprints, feeAboveCap].flatMap(
    (check) => check(entry, rules, today),
  );
}
