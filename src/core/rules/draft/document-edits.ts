import { actTypeOf, isAllDeclined, type Party } from './parts';
import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import type { Draft, DraftDocument, Edit } from '../../model/draft';
import type { ActType } from '../../model/vocabulary';
import { knownKind, usualActType } from '../packages';
import { fitting } from '../typing/text';

type Changes = (document: DraftDocument) => Partial<DraftDocument>;
type Listed = Pick<DraftDocument, 'actType' | 'oral'> & { title: string };

/** The act that the notary picked for the entry, or else the title's usual one. No other document has a say. */
const actFor = (draft: Draft, title: string): ActType =>
  draft.actTypePicked ? draft.actType : (usualActType(title) ?? 'acknowledgment');

/** The act types in a package are the notary's own choice, so they always stand. */
export const addPackage =
  (listed: Listed[], newId: () => string): Edit =>
  (draft) => {
    if (draft.documents.length + listed.length > LIMITS.documents) {
      throw new ExplainedError(`An entry holds up to ${LIMITS.documents} documents.`);
    }
    const added = listed.map(({ title, actType = actFor(draft, title), oral }) => ({
      id: newId(),
      typed: { title: fitting(title) },
      actType,
      oral,
      excludedSignerIds: [],
    }));
    return { ...draft, documents: [...draft.documents, ...added] };
  };

/** An act type that comes with a title is only a guess, so it yields to one that the notary picked. */
export const addTitles =
  (listed: Listed[], newId: () => string): Edit =>
  (draft) =>
    addPackage(draft.actTypePicked ? listed.map(({ title }) => ({ title })) : listed, newId)(draft);

export const addOralOath = (newId: () => string): Edit =>
  addPackage([{ title: 'Spoken oath', actType: 'oath', oral: true }], newId);

/** An act or a kind that came of the old title does not outlast it. */
export const retitle =
  (id: string, title: string): Edit =>
  (draft) =>
    changeDocument(id, ({ typed, actType, actTypePicked = draft.actTypePicked, kind, oral }) => {
      const [old = '', usual] = [typed.title, usualActType(title)];
      const follows = !oral && !actTypePicked && usual && usual !== usualActType(old);
      const known = knownKind(title);
      return {
        typed: { ...typed, title },
        actType: follows ? usual : actType,
        kind: known && known !== knownKind(old) ? undefined : kind,
      };
    })(draft);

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

/** For the entry and every document that goes ahead. With none, for the declined ones. */
export const pickActType =
  (actType: ActType): Edit =>
  (draft) => {
    const declined = draft.documents.filter((document) => isAllDeclined(draft, document));
    const spared = declined.length < draft.documents.length ? declined : [];
    return changeDocuments((document) => ({
      actType: spared.includes(document) ? actTypeOf(draft, document) : undefined,
    }))({ ...draft, actType, actTypePicked: true });
  };

export const assignParty = (
  documentId: string,
  { id, signsUnlessExcluded }: Party,
  assigned: boolean,
): Edit =>
  changeDocument(documentId, (document) => {
    const list = signsUnlessExcluded ? 'excludedSignerIds' : 'includedSignerIds';
    const others = (document[list] ?? []).filter((other) => other !== id);
    return { [list]: assigned === signsUnlessExcluded ? others : [...others, id] };
  });

export const lacksDate = ({ typed, undated, oral, declinedFor }: DraftDocument): boolean =>
  !typed.docDate?.trim() && !undated && !oral && declinedFor?.length !== 0;

/** Answers for every document that has no date yet. Without a date, they are marked as undated. */
export const dateTheRest = (docDate?: string): Edit =>
  changeDocuments((document) =>
    lacksDate(document) ? { typed: { ...document.typed, docDate }, undated: !docDate } : {},
  );
