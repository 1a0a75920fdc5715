import { keepingSignatures } from './coverage';
import { agreeOn, hasIdDetails, withScan, type ScanDetails } from './identity';
import { isBlankPerson, nameOf } from './parts';
import { addPerson, changePerson } from './person-edits';
import type { Draft, DraftPerson, Edit, PersonTextKey } from '../../model/draft';

/** Whether nothing tells this person from the one on the ID. */
export function isHolder(person: DraftPerson, onId: DraftPerson): boolean {
  const same = (key: PersonTextKey) => agreeOn(key, person, onId);
  const fits = (key: PersonTextKey) => !person.typed[key]?.trim() || same(key);
  if (!same('firstName') || !same('lastName') || !fits('idNumber') || !fits('dob')) return false;
  // Where no ID number is kept, the dates alone tell a father's card from his son's.
  return !!person.typed.idNumber || (['middleName', 'idIssued', 'idExpires'] as const).every(fits);
}

function mayBeHolder(person: DraftPerson, onId: DraftPerson): boolean {
  const same = (key: PersonTextKey) => !!person.typed[key] && agreeOn(key, person, onId);
  if (same('idNumber') || (same('firstName') && same('lastName'))) return true;
  if (person.role !== onId.role || isBlankPerson(person)) return false;
  const awaitsId = !!person.copiedFrom || (person.source === 'manual' && !hasIdDetails(person));
  return person.idMethod === 'id' ? awaitsId : same('lastName');
}

/** Whose a scanned ID is. Where `asks` is present, only the notary can say. */
export interface Match {
  /** Absent: someone new. */
  holder?: DraftPerson;
  asks?: { among: DraftPerson[]; mayBeNew: boolean };
}

/** `target` is the person whom the scan was meant to fill in. */
export function matchOf(draft: Draft, onId: DraftPerson, target?: DraftPerson): Match {
  const holders = draft.people.filter((person) => isHolder(person, onId));
  const expected = holders.filter(({ id, role }) => (target ? id === target.id : role === onId.role));
  if (expected.length === 1) return { holder: expected[0] };
  if (holders.length > 0) return { asks: { among: holders, mayBeNew: !holders.some(hasIdDetails) } };

  const holder = (target ? [target] : draft.people).find(
    (person) => person.role === onId.role && isBlankPerson(person),
  );
  const among = draft.people.filter(
    (person) => person !== holder && (person.id === target?.id || mayBeHolder(person, onId)),
  );
  return { holder, asks: among.length > 0 ? { among, mayBeNew: true } : undefined };
}

/** Gives the ID to `holder`, who is added unless already in the draft. Their signature and print stand. */
export const addScanned =
  (holder: DraftPerson, id: ScanDetails, today: string): Edit =>
  (draft) =>
    draft.people.some((person) => person.id === holder.id)
      ? keepingSignatures(
          draft,
          holder.id,
          changePerson(holder.id, (person) => {
            const scanned = withScan(person, id, today);
            return person.printedAs === nameOf(person) ? { ...scanned, printedAs: nameOf(scanned) } : scanned;
          }),
        )
      : addPerson(withScan(holder, id, today))(draft);
