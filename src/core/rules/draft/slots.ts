import { changeDocument } from './document-edits';
import { findDocument, findPerson } from './parts';
import { changePerson } from './person-edits';
import { ENTRY, type Spot } from './problems';
import type { DocumentTextKey, Draft, Edit, EntryTextKey, PersonTextKey } from '../../model/draft';
import { fitting, parseLine, parseNote } from '../typing/text';

/** A place in a draft that holds typed text. */
export interface Slot extends Spot {
  read(draft: Draft): string | undefined;
  write(text: string): Edit;
}

export const entrySlot = (key: EntryTextKey): Slot => ({
  ownerId: ENTRY,
  key,
  read: ({ typed }) => typed[key],
  write: (text) => (draft) => ({
    ...draft,
    typed: { ...draft.typed, [key]: fitting(text, key === 'notes' ? parseNote : parseLine) },
  }),
});

export const customEntrySlot = (key: string): Slot => ({
  ownerId: ENTRY,
  key,
  read: ({ customValues }) => customValues[key],
  write: (text) => (draft) => ({ ...draft, customValues: { ...draft.customValues, [key]: fitting(text) } }),
});

export const personSlot = (ownerId: string, key: PersonTextKey): Slot => ({
  ownerId,
  key,
  read: (draft) => findPerson(draft, ownerId)?.typed[key],
  write: (text) => changePerson(ownerId, ({ typed }) => ({ typed: { ...typed, [key]: fitting(text) } })),
});

export const customPersonSlot = (ownerId: string, key: string): Slot => ({
  ownerId,
  key,
  read: (draft) => findPerson(draft, ownerId)?.customValues[key],
  write: (text) =>
    changePerson(ownerId, ({ customValues }) => ({
      customValues: { ...customValues, [key]: fitting(text) },
    })),
});

export const documentSlot = (ownerId: string, key: DocumentTextKey): Slot => ({
  ownerId,
  key,
  read: (draft) => findDocument(draft, ownerId)?.typed[key],
  write: (text) => changeDocument(ownerId, ({ typed }) => ({ typed: { ...typed, [key]: fitting(text) } })),
});
