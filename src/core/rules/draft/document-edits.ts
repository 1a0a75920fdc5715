import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import type { Draft, DraftDocument, Edit } from '../../model/draft';
import type { ActType } from '../../model/vocabulary';
import { usualActType, type PackageDocument } from '../packages';
import { fitting, sameness } from '../typing/text';

type Changes = (document: DraftDocument) => Partial<DraftDocument>;

function appended(draft: Draft, listed: PackageDocument[], newId: () => string): Draft {
  if (draft.documents.length + listed.length > LIMITS.documents) {
    throw new ExplainedError(`An entry holds up to ${LIMITS.documents} documents.`);
  }
  const added = listed.map(({ title, actType }) => ({
    id: newId(),
    typed: { title: fitting(title) },
    actType,
    excludedSignerIds: [],
  }));
  return { ...draft, documents: [...draft.documents, ...added] };
}

export function notYetIn(draft: Draft, listed: PackageDocument[]): PackageDocument[] {
  const present = new Set(draft.documents.map(({ typed }) => sameness(typed.title)));
  return listed.filter(({ title }) => !present.has(sameness(title)));
}

/** The act types in a package are the notary's own choice, so they always stand. */
export const addPackage =
  (listed: PackageDocument[], newId: () => string): Edit =>
  (draft) =>
    appended(draft, notYetIn(draft, listed), newId);

/** A title's usual act type is only a guess, so it yields to one that the notary picked. */
export const addTitles =
  (listed: PackageDocument[], newId: () => string): Edit =>
  (draft) => {
    const guesses = listed.map(({ title, actType }) =>
      draft.actTypePicked ? undefined : (actType ?? usualActType(title)),
    );
    const alone = draft.documents.length + listed.length === 1;
    const actType = (alone && guesses[0]) || draft.actType;
    const typed = listed.map(({ title }, index) => ({
      title,
      actType: guesses[index] === actType ? undefined : guesses[index],
    }));
    return appended({ ...draft, actType }, typed, newId);
  };

export const changeDocuments =
  (changes: Changes): Edit =>
  (draft) => ({
    ...draft,
    documents: draft.documents.map((document) => ({ ...document, ...changes(document) })),
  });

export const changeDocument =
  (id: string, changes: Changes): Edit =>
  (draft) => ({
    ...draft,
    documents: draft.documents.map((document) =>
      document.id === id ? { ...document, ...changes(document) } : document,
    ),
  });

export const removeDocument =
  (id: string): Edit =>
  (draft) => ({ ...draft, documents: draft.documents.filter((document) => document.id !== id) });

/** Undoes a removal from the draft as it was before. */
export const restoreDocument =
  (before: Draft, id: string): Edit =>
  (draft) => {
    const index = before.documents.findIndex((document) => document.id === id);
    const { documents } = removeDocument(id)(draft);
    documents.splice(index, 0, ...before.documents.slice(index, index + 1));
    return { ...draft, documents };
  };

export const removeAllDocuments: Edit = (draft) => ({ ...draft, documents: [] });

/** For the entry and every document in it. */
export const pickActType =
  (actType: ActType): Edit =>
  (draft) =>
    changeDocuments(() => ({ actType: undefined }))({ ...draft, actType, actTypePicked: true });

export const assignSigner = (documentId: string, signerId: string, assigned: boolean): Edit =>
  changeDocument(documentId, ({ excludedSignerIds }) => {
    const others = excludedSignerIds.filter((id) => id !== signerId);
    return { excludedSignerIds: assigned ? others : [...others, signerId] };
  });

export const lacksDate = ({ typed, undated }: DraftDocument): boolean => !typed.docDate?.trim() && !undated;

/** Answers for every document that has no date yet. Without a date, they are marked as undated. */
export const dateTheRest = (docDate?: string): Edit =>
  changeDocuments((document) =>
    lacksDate(document) ? { typed: { ...document.typed, docDate }, undated: !docDate } : {},
  );
