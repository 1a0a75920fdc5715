import { formatDate } from '../entry/format';
import { fullName, peopleOf } from '../entry/parts';
import type { EntryContent, Person } from '../entry/record';
import { cautionsFor, expiredIdVerdict } from '../states';
import type { Draft } from './draft';
import { findPerson } from './parts';

/** Something the notary must confirm before going on. None of them blocks an entry. */
export interface Doubt {
  title: string;
  message: string;
}

export function doubtsAboutIdentity(
  person: Person,
  draft: Draft,
  entry: EntryContent,
  today: string,
): Doubt[] {
  const cautions = cautionsFor({ ...entry, signers: [person], witnesses: [] }, today);
  const verdict = expiredIdVerdict(entry.commission.state, person, today);
  if (!verdict || !person.idExpires) return cautions.filter(({ key }) => key === 'personal_knowledge');

  const confirmedAtScan = findPerson(draft, person.id)?.acceptedExpiry === person.idExpires;
  if (confirmedAtScan && !cautions.some(({ key }) => key === 'expired_id')) return [];
  const expired = `The ID of ${fullName(person)} expired on ${formatDate(person.idExpires)}.`;
  return [{ title: 'ID expired', message: `${expired} ${verdict.message}` }];
}

function doubtsAboutCommission({ commission: { commissionExpiry } }: EntryContent, today: string): Doubt[] {
  if (!commissionExpiry || commissionExpiry >= today) return [];
  const message = `It expired on ${formatDate(commissionExpiry)}, and this entry will show that date. If you have renewed it, update it in Settings first.`;
  return [{ title: 'Your commission has expired', message }];
}

export function doubtsBeforeSubmit(draft: Draft, entry: EntryContent, today: string): Doubt[] {
  if (entry.declinedReason) return doubtsAboutCommission(entry, today);
  return [
    ...doubtsAboutCommission(entry, today),
    ...peopleOf(entry).flatMap((person) => doubtsAboutIdentity(person, draft, entry, today)),
    ...cautionsFor(entry, today).filter(({ key }) => key === 'thumbprint' || key === 'fee'),
  ];
}
