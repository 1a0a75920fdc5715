import { changeDocument, retitle } from './document-edits';
import type { Input } from './fields';
import { withText } from './identity';
import { addressOf, findDocument, findPerson } from './parts';
import { changePerson } from './person-edits';
import { ENTRY, type Spot } from './problems';
import type {
  DocumentTextKey,
  Draft,
  DraftCapacity,
  Edit,
  EntryTextKey,
  PersonTextKey,
} from '../../model/draft';
import { valuesIn } from '../../model/fields/values';
import { fitting, parseLine, parseNote } from '../typing/text';

/** A place in a draft that holds typed text. */
export interface Slot extends Spot {
  read(draft: Draft): string | undefined;
  write(text: string): Edit;
}

const isNote = (key: string) => valuesIn('entry').some((value) => value.key === key && value.type === 'note');

export const entrySlot = (key: EntryTextKey): Slot => ({
  ownerId: ENTRY,
  key,
  read: ({ typed }) => typed[key],
  write: (text) => (draft) => ({
    ...draft,
    typed: { ...draft.typed, [key]: fitting(text, isNote(key) ? parseNote : parseLine) },
  }),
});

/** A place that is this person's address follows it as it is put right. */
const withPlace =
  (personId: string, edit: Edit): Edit =>
  (draft) => {
    const edited = edit(draft);
    const [before, after] = [draft, edited].map((one) => addressOf(findPerson(one, personId)));
    const follows = before && before !== after && before === draft.typed.place;
    return follows ? entrySlot('place').write(after ?? '')(edited) : edited;
  };

export const personSlot = (ownerId: string, key: PersonTextKey): Slot => ({
  ownerId,
  key,
  read: (draft) => findPerson(draft, ownerId)?.typed[key],
  write: (text) =>
    withPlace(
      ownerId,
      changePerson(ownerId, (person) => withText(person, key, fitting(text))),
    ),
});

export const documentSlot = (ownerId: string, key: DocumentTextKey): Slot => ({
  ownerId,
  key,
  read: (draft) => findDocument(draft, ownerId)?.typed[key],
  write: (text) => (draft) =>
    key === 'title'
      ? retitle(ownerId, fitting(text))(draft)
      : changeDocument(ownerId, ({ typed }) => ({ typed: { ...typed, [key]: fitting(text) } }))(draft),
});

export const capacitySlot = (
  ownerId: string,
  capacityId: string,
  key: keyof DraftCapacity['typed'],
): Slot => ({
  ownerId,
  key: `${key} ${capacityId}`,
  read: (draft) => findPerson(draft, ownerId)?.capacities?.find(({ id }) => id === capacityId)?.typed[key],
  write: (text) =>
    changePerson(ownerId, ({ capacities }) => ({
      capacities: capacities?.map((one) =>
        one.id === capacityId ? { ...one, typed: { ...one.typed, [key]: fitting(text) } } : one,
      ),
    })),
});

/** A field of the notary's own, on the entry, a person or a document. */
export function ownSlot(ownerId: string, key: string): Slot {
  const ownerIn = (draft: Draft) =>
    ownerId === ENTRY ? draft : (findPerson(draft, ownerId) ?? findDocument(draft, ownerId));
  return {
    ownerId,
    key,
    read: (draft) => ownerIn(draft)?.customValues?.[key],
    write: (text) => (draft) => {
      const changes = { customValues: { ...ownerIn(draft)?.customValues, [key]: fitting(text) } };
      if (ownerId === ENTRY) return { ...draft, ...changes };
      return (findPerson(draft, ownerId) ? changePerson : changeDocument)(ownerId, () => changes)(draft);
    },
  };
}

/** Where each input of one owner keeps its text. */
export type Slots = (input: Input) => Slot;

export const entrySlots: Slots = ({ key, own }) =>
  own ? ownSlot(ENTRY, key) : entrySlot(key as EntryTextKey);

export const personSlots =
  (id: string): Slots =>
  ({ key, own }) =>
    own ? ownSlot(id, key) : personSlot(id, key as PersonTextKey);

export const documentSlots =
  (id: string): Slots =>
  ({ key, own }) =>
    own ? ownSlot(id, key) : documentSlot(id, key as DocumentTextKey);

export const capacitySlots =
  (personId: string, id: string): Slots =>
  ({ key }) =>
    capacitySlot(personId, id, key as keyof DraftCapacity['typed']);
