import { oncePerObject } from '../../lists';
import { formatName } from '../../model/display';
import type { Draft, DraftCapacity, DraftDocument, DraftPerson } from '../../model/draft';
import { formatAddress } from '../../model/facts';
import { actName, fullName, signsJournal, standsIn } from '../../model/parts';
import type { ActType, DocumentKind, IdMethod, Role } from '../../model/vocabulary';
import { suggestKind } from '../packages';
import { barsSignature, wantsRemoteSignature } from '../states';
import { cleanLine } from '../typing/text';

export const peopleIn = (draft: Draft, role: Role): DraftPerson[] =>
  draft.people.filter((person) => person.role === role);

export const othersIn = (draft: Draft): DraftPerson[] => draft.people.filter(({ role }) => role !== 'signer');

export const findPerson = (draft: Draft, id: string): DraftPerson | undefined =>
  draft.people.find((person) => person.id === id);

export const findDocument = (draft: Draft, id: string): DraftDocument | undefined =>
  draft.documents.find((document) => document.id === id);

export const nameOf = (person: DraftPerson): string => cleanLine(fullName(person.typed));

export const addressOf = (person?: DraftPerson): string => cleanLine(formatAddress(person?.typed ?? {}));

export const shortNameOf = ({ typed }: DraftPerson): string =>
  formatName(cleanLine(typed.firstName) || cleanLine(typed.lastName));

/** A signer for themselves, or in one capacity. Each has a line on every document that it signs. */
export interface Party {
  /** The capacity's, or else the signer's. */
  id: string;
  signer: DraftPerson;
  capacity?: DraftCapacity;
  signsUnlessExcluded: boolean;
}

export const capacityInWords = ({ typed }: DraftCapacity): string =>
  `${cleanLine(typed.capacity) || 'Signs'} for ${cleanLine(typed.principal) || 'someone else'}`;

export function partiesOf(signer: DraftPerson): Party[] {
  const { id, role, capacities = [], alsoForSelf } = signer;
  if (role !== 'signer') return [];
  return [
    { id, signer, signsUnlessExcluded: capacities.length === 0 || !!alsoForSelf },
    ...capacities.map((capacity) => ({ id: capacity.id, signer, capacity, signsUnlessExcluded: true })),
  ];
}

/** Who a document is for, and for whom it is declined. */
export type Assignment = Pick<DraftDocument, 'excludedSignerIds' | 'includedSignerIds' | 'declinedFor'>;

export const isOn = (document: Assignment, { id, signsUnlessExcluded }: Party): boolean =>
  signsUnlessExcluded ? !document.excludedSignerIds.includes(id) : !!document.includedSignerIds?.includes(id);

export const isDeclined = ({ declinedFor }: Assignment, { id }: Party): boolean =>
  !!declinedFor && (declinedFor.length === 0 || declinedFor.includes(id));

export const partiesOn = (draft: Draft, document: DraftDocument): Party[] =>
  draft.people.flatMap(partiesOf).filter((party) => isOn(document, party));

/** Declined for everyone who brought it. */
export const isAllDeclined = (draft: Draft, document: DraftDocument): boolean =>
  !!document.declinedFor && partiesOn(draft, document).every((party) => isDeclined(document, party));

/** The ways in which a person signs this document. */
export const partiesSigning = (document: DraftDocument, person: DraftPerson): Party[] =>
  partiesOf(person).filter((party) => isOn(document, party) && !isDeclined(document, party));

/** What they brought, the declined ones too. */
export function documentsBroughtBy(draft: Draft, person: DraftPerson): DraftDocument[] {
  const parties = partiesOf(person);
  return draft.documents.filter((document) => parties.some((party) => isOn(document, party)));
}

/** What their signature is for. */
export const documentsOf = (draft: Draft, person: DraftPerson): DraftDocument[] =>
  draft.documents.filter((document) => partiesSigning(document, person).length > 0);

/** Every act of theirs was declined, while others in the entry go ahead. */
export const isTurnedAway = (draft: Draft, person: DraftPerson): boolean =>
  documentsOf(draft, person).length === 0 && documentsBroughtBy(draft, person).length > 0;

/** Those that go ahead. */
export const countActs = (draft: Draft): number =>
  draft.people
    .flatMap(partiesOf)
    .flatMap((party) =>
      draft.documents.filter((document) => isOn(document, party) && !isDeclined(document, party)),
    ).length;

export const actTypeOf = (draft: Draft, document: DraftDocument): ActType =>
  document.actType ?? draft.actType;

export const actNameOf = (draft: Draft, document: DraftDocument): string =>
  actName(actTypeOf(draft, document), {
    actTypeOther: draft.typed.actTypeOther && cleanLine(draft.typed.actTypeOther),
  });

export const titleOf = (document: Pick<DraftDocument, 'typed'>): string => cleanLine(document.typed.title);

const suggestedKind = oncePerObject((typed: DraftDocument['typed']) => suggestKind(titleOf({ typed })));

export const kindOf = (document: Pick<DraftDocument, 'typed' | 'kind' | 'oral'>): DocumentKind =>
  document.oral ? 'other' : (document.kind ?? suggestedKind(document.typed));

/** A declined document has a say only where no other goes ahead. */
function actTypesIn(draft: Draft): ActType[] {
  const going = draft.documents.filter((document) => !isAllDeclined(draft, document));
  return (going.length > 0 ? going : draft.documents).map((document) => actTypeOf(draft, document));
}

export const hasMixedActs = (draft: Draft): boolean => new Set(actTypesIn(draft)).size > 1;

/** An entry is never named for an act that none of its documents has. */
export function mainActType(draft: Draft): ActType {
  const actTypes = actTypesIn(draft);
  return actTypes.includes(draft.actType) ? draft.actType : (actTypes[0] ?? draft.actType);
}

export const hasOtherAct = (draft: Draft): boolean =>
  mainActType(draft) === 'other' || draft.documents.some(({ actType }) => actType === 'other');

/** The role of whoever identifies a person in that way. */
export const IDENTIFIERS: Partial<Record<IdMethod, Role>> = {
  credible_witnesses: 'witness',
  subscribing_witness: 'subscribing_witness',
};

export const identifies = (role: Role): boolean => Object.values(IDENTIFIERS).includes(role);

/** Those for whom someone in this role could be there. */
export const inNeedOf = (draft: Draft, role: Role): DraftPerson[] =>
  identifies(role)
    ? draft.people.filter(({ idMethod }) => IDENTIFIERS[idMethod] === role)
    : peopleIn(draft, 'signer');

export const servedBy = (draft: Draft, { role, forIds }: DraftPerson): DraftPerson[] =>
  role === 'signer' ? [] : inNeedOf(draft, role).filter(({ id }) => forIds?.includes(id) ?? true);

const helpersOf = (draft: Draft, { id }: DraftPerson) =>
  draft.people.filter((other) => servedBy(draft, other).some((served) => served.id === id));

/** They are said to be identified by a witness, and none is there for them. */
export function lacksWitness(draft: Draft, person: DraftPerson): boolean {
  const wanted = IDENTIFIERS[person.idMethod];
  return !!wanted && !helpersOf(draft, person).some(({ role }) => role === wanted);
}

/** Why someone leaves no signature in the journal, if they leave none. */
export function excusedFromSigning(draft: Draft, person: DraftPerson, state: string) {
  if (!signsJournal(person.role)) return 'role';
  if (isTurnedAway(draft, person)) return 'declined';
  if (person.idMethod === 'subscribing_witness') return 'absent';
  if (draft.mode === 'remote') return 'remote';
  if (barsSignature(state, person.role, draft.mode)) return 'barred';
  return helpersOf(draft, person).some(({ role }) => standsIn(role)) ? 'proxy' : undefined;
}

/** The state wants the signature that they made in a remote session. */
export const owesRemoteSignature = (draft: Draft, person: DraftPerson, state: string): boolean =>
  wantsRemoteSignature(state) &&
  person.role === 'signer' &&
  excusedFromSigning(draft, person, state) === 'remote';

/** They signed the screen, which the state does not allow in an entry such as this has become. */
export const hasBarredSignature = ({ mode }: Draft, { role, signing }: DraftPerson, state: string): boolean =>
  !!signing && !signing.signedOnPaper && barsSignature(state, role, mode);

export const nextToSign = (draft: Draft, state: string): DraftPerson | undefined =>
  [...peopleIn(draft, 'signer'), ...othersIn(draft)].find(
    (person) => !person.signing && !excusedFromSigning(draft, person, state),
  );

const hasText = ({ typed, customValues = {} }: { typed: object; customValues?: object }) =>
  [...Object.values(typed), ...Object.values(customValues)].some((text?: string) => text?.trim());

export const isBlankPerson = (person: DraftPerson): boolean =>
  !hasText(person) &&
  !person.capacities?.some(hasText) &&
  !person.idPhoto &&
  !person.signing &&
  !person.remoteSignature &&
  !person.thumbprint;

/** Nothing in it is worth keeping. */
export const isBlank = (draft: Draft): boolean =>
  !hasText(draft) &&
  !draft.appointmentAt &&
  !draft.job &&
  !draft.late &&
  draft.documents.length === 0 &&
  draft.people.every(isBlankPerson);
