import { findPerson } from './parts';
import { formatDate } from '../../model/display';
import type { Draft } from '../../model/draft';
import type { EntryContent, Person } from '../../model/entry';
import { fullName, peopleOf } from '../../model/parts';
import { cautionsFor, expiredIdVerdict } from '../states';

/** Something the notary must confirm before going on. None of them blocks an entry. */
export interface Warning {
  title: string;
  message: string;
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
  const message = `It expired on ${formatDate(commissionExpiry)}, and this entry will show that date. If you have renewed it, update it in Settings first.`;
  return [{ title: 'Your commission has expired', message }];
}

export function warningsBeforeSubmit(draft: Draft, entry: EntryContent, today: string): Warning[] {
  if (entry.declinedReason) return warningsAboutCommission(entry, today);
  return [
    ...warningsAboutCommission(entry, today),
    ...peopleOf(entry).flatMap((person) => warningsAboutIdentity(person, draft, entry, today)),
    ...cautionsFor(entry, today).filter(({ key }) => key === 'thumbprint' || key === 'fee'),
  ];
}
