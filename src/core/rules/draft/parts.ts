import type { Draft, DraftDocument, DraftPerson, Role } from '../../model/draft';
import type { ImageRef } from '../../model/entry';
import { actName, fullName } from '../../model/parts';
import type { ActType, DocumentKind } from '../../model/vocabulary';
import { suggestKind } from '../packages';
import { cleanLine } from '../typing/text';

export const peopleIn = (draft: Draft, role: Role): DraftPerson[] =>
  draft.people.filter((person) => person.role === role);

export const findPerson = (draft: Draft, id: string): DraftPerson | undefined =>
  draft.people.find((person) => person.id === id);

export const findDocument = (draft: Draft, id: string): DraftDocument | undefined =>
  draft.documents.find((document) => document.id === id);

export const nameOf = (person: DraftPerson): string => cleanLine(fullName(person.typed));

const signs = (person: DraftPerson, document: DraftDocument): boolean =>
  person.role === 'signer' && !document.excludedSignerIds.includes(person.id);

export const signersOf = (draft: Draft, document: DraftDocument): DraftPerson[] =>
  draft.people.filter((person) => signs(person, document));

export const documentsOf = (draft: Draft, person: DraftPerson): DraftDocument[] =>
  draft.documents.filter((document) => signs(person, document));

export const countActs = (draft: Draft): number =>
  draft.documents.reduce((acts, document) => acts + signersOf(draft, document).length, 0);

export const actTypeOf = (draft: Draft, document: DraftDocument): ActType =>
  document.actType ?? draft.actType;

export const actNameOf = (draft: Draft, document: DraftDocument): string =>
  actName(actTypeOf(draft, document), { actTypeOther: cleanLine(draft.typed.actTypeOther) });

export const titleOf = (document: DraftDocument): string => cleanLine(document.typed.title);

export const kindOf = (document: DraftDocument): DocumentKind =>
  document.kind ?? suggestKind(titleOf(document));

export const hasMixedActs = (draft: Draft): boolean =>
  new Set(draft.documents.map((document) => actTypeOf(draft, document))).size > 1;

/** An entry is never named for an act that none of its documents has. */
export function mainActType(draft: Draft): ActType {
  const actTypes = draft.documents.map((document) => actTypeOf(draft, document));
  return actTypes.includes(draft.actType) ? draft.actType : (actTypes[0] ?? draft.actType);
}

export const hasOtherAct = (draft: Draft): boolean =>
  mainActType(draft) === 'other' || draft.documents.some(({ actType }) => actType === 'other');

/** The signers whom the witnesses identify. */
export const vouchedFor = (draft: Draft): DraftPerson[] =>
  draft.people.filter(({ idMethod }) => idMethod === 'credible_witnesses');

export const nextToSign = (draft: Draft): DraftPerson | undefined =>
  [...peopleIn(draft, 'signer'), ...peopleIn(draft, 'witness')].find(({ signing }) => !signing);

export const imagesOfDraft = (draft: Draft): ImageRef[] =>
  draft.people
    .flatMap(({ idPhoto, signing, thumbprint }) => [idPhoto, signing?.signature, thumbprint?.image])
    .filter((image) => image !== undefined);

const hasText = ({ typed, customValues }: Draft | DraftPerson) =>
  [...Object.values(typed), ...Object.values(customValues)].some((text) => text?.trim());

export const isBlankPerson = (person: DraftPerson): boolean =>
  !hasText(person) && !person.idPhoto && !person.signing && !person.thumbprint;

/** Nothing in it is worth keeping. */
export const isBlank = (draft: Draft): boolean =>
  !hasText(draft) &&
  !draft.appointmentAt &&
  draft.documents.length === 0 &&
  draft.people.every(isBlankPerson);
