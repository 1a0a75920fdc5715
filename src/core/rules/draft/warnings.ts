import { findPerson, hasBarredSignature, nameOf, owesRemoteSignature } from './parts';
import { groupBy } from '../../lists';
import type { KeptCommission } from '../../model/commissions';
import { formatDate } from '../../model/display';
import type { Draft, DraftPerson } from '../../model/draft';
import type { EntryContent, Person } from '../../model/entry';
import { dayOf, signedOn } from '../../model/occasion';
import { fullName, peopleOf } from '../../model/parts';
import { stateName } from '../commission';
import { cautionsFor, expiredIdVerdict } from '../states';
import { sameness } from '../typing/text';

/** Something the notary must confirm before going on. None of them blocks an entry. */
export interface Warning {
  title: string;
  message: string;
  /** Warnings about the same thing are confirmed once, though their words may change. */
  about?: string;
  /** The answer that goes on, where the title is a plain question. */
  yes?: string;
}

export function warningsAboutIdentity(
  person: Person,
  draft: Draft,
  entry: EntryContent,
  today: string,
): Warning[] {
  const cautions = cautionsFor({ ...entry, signers: [person], witnesses: [] }, today);
  const verdict = expiredIdVerdict(entry.commission.state, person, today);
  if (!verdict || !person.idExpires) return cautions.filter(({ key }) => key === 'personal_knowledge');

  const confirmedAtScan = findPerson(draft, person.id)?.acceptedExpiry === person.idExpires;
  if (confirmedAtScan && !cautions.some(({ key }) => key === 'expired_id')) return [];
  const expired = `The ID of ${fullName(person)} expired on ${formatDate(person.idExpires)}.`;
  return [{ title: 'ID expired', message: `${expired} ${verdict.message}` }];
}

function warningsAboutCommission(
  { commission: { commissionExpiry } }: EntryContent,
  today: string,
): Warning[] {
  if (!commissionExpiry || commissionExpiry >= today) return [];
  const message = `It expired on ${formatDate(commissionExpiry)}, and this entry will show that date. If you have renewed it, enter the renewal in Settings first.`;
  return [{ title: 'Your commission has expired', message }];
}

/** Even on its last day, since the closing statement may already name a last entry. */
export function warningsAboutClosing(commission: KeptCommission): Warning[] {
  if (!commission.closed) return [];
  const message = `It ended on ${formatDate(commission.closed.on)}. An entry made now is not in any closing statement or journal that you have handed over.`;
  return [{ title: `Your ${stateName(commission)} commission is closed`, message }];
}

/** Two people with one name, and nothing recorded that tells them apart. */
function warningsAboutNamesakes(entry: EntryContent): Warning[] {
  const marks = ['dob', 'idNumber', 'idIssued', 'idExpires'] as const;
  const differ = (one: Person, other: Person) =>
    marks.some((key) => one[key] && other[key] && one[key] !== other[key]);
  return [...groupBy(peopleOf(entry), (person) => sameness(fullName(person))).values()].flatMap(
    ([one, other]) =>
      one && other && !differ(one, other)
        ? {
            title: 'Two people have the same name',
            message: `${fullName(one)} is in this entry twice. Go on only if they are two people.`,
          }
        : [],
  );
}

/** What a person gave that the entry will not hold, or that may be someone else's. */
function warningsAboutMarks(person: DraftPerson, draft: Draft, entry: EntryContent): Warning[] {
  const { state } = entry.commission;
  const [name, law] = [nameOf(person), stateName(entry.commission)];
  const { printedAs = name } = person;
  const keepsPrint = entry.signers.some(({ id, thumbprint }) => id === person.id && thumbprint);
  return [
    hasBarredSignature(draft, person, state) && {
      title: 'A signature will be left out',
      message: `${name} signed on the screen, and ${law} does not allow that signature in this entry.`,
    },
    !entry.declinedReason &&
      owesRemoteSignature(draft, person, state) &&
      !person.remoteSignature && {
        title: 'A signature is missing',
        message: `${law} requires a remote signer’s electronic signature in the journal, and there is no photo of it for ${name}.`,
      },
    keepsPrint &&
      sameness(printedAs) !== sameness(name) && {
        title: 'Whose thumbprint is this?',
        message: `It was taken under the name ${printedAs}. Unless that is ${name}, open the signer and retake it.`,
      },
  ].filter((warning) => !!warning);
}

/** An ID or a commission is judged by the day of the act, however much later it is submitted. */
export function warningsBeforeSubmit(draft: Draft, entry: EntryContent, today: string): Warning[] {
  const day = entry.performed ? dayOf(entry.performed) : today;
  const always = [
    ...warningsAboutCommission(entry, day),
    ...draft.people.flatMap((person) => warningsAboutMarks(person, draft, entry)),
  ];
  if (entry.declinedReason) return always;

  const dayFor = (person: Person) => {
    const own = signedOn(person);
    return own && !draft.late ? dayOf(own) : day;
  };
  // A late entry's prints are on its paper lines, and a remote signer can give none.
  const takesPrints = !draft.late && draft.mode !== 'remote';
  return [
    ...always,
    ...warningsAboutNamesakes(entry),
    ...peopleOf(entry).flatMap((person) => warningsAboutIdentity(person, draft, entry, dayFor(person))),
    ...cautionsFor(entry, day).filter(
      ({ key }) =>
        (key === 'fee' && draft.mode !== 'remote') || key === 'act' || (key === 'thumbprint' && takesPrints),
    ),
  ];
}
