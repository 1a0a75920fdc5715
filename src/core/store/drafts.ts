import type { Tables } from './database/database';
import { findEntriesOfDrafts } from './entries/read-entries';
import { forgetTwins, readTwins } from './entries/twins';
import { addImage } from './items/attachments';
import { changeItems, type Change } from './items/change';
import { readValue, readValues } from './items/rows';
import type { Store } from './store';
import { apartFrom } from '../formats/encryption/images';
import { JOB } from '../model/business';
import { DRAFT, upgradeDraft, type Draft } from '../model/draft';
import { imagesIn, withChanges } from '../model/items/values';
import type { Journal } from '../model/journal';

/** Sorts after any moment. */
const NO_APPOINTMENT = 'none';

const draftOf = (stored: unknown) => upgradeDraft(stored as Draft);

async function findDraft(tables: Tables, id: string): Promise<Draft | undefined> {
  const stored = await readValue(tables, { kind: DRAFT, id });
  return stored ? draftOf(stored) : undefined;
}

/** None while the draft lives on, as it does when one phone changed it and another submitted it. */
export async function entryInPlaceOfDraft(tables: Tables, id: string) {
  const entry = (await findEntriesOfDrafts(tables, [id])).at(-1);
  return entry && !(await findDraft(tables, id)) ? entry : undefined;
}

/** Its images go too, except those that the entry has taken over. Its job lives on under its id. */
export async function replaceDraft(store: Store, tables: Tables, id: string, date: string): Promise<void> {
  const changes: Change[] = [{ kind: DRAFT, id, revise: () => null }];
  const terms = (await findDraft(tables, id))?.job;
  if (terms)
    changes.push({
      kind: JOB.name,
      id,
      revise: (job) => ({ id, date, ...(job as object), ...terms }),
    });
  await changeItems(store, tables, changes);
}

interface DraftSync {
  soon(): void;
  afterPause(): void;
}

export function draftsOf(store: Store, sync: DraftSync, announce: () => void): Journal['drafts'] {
  const { database } = store;
  const change = (tables: Tables, id: string, revise: Change['revise']) =>
    changeItems(store, tables, [{ kind: DRAFT, id, revise }]);

  return {
    async list() {
      const rows = await database.read((tables) => readValues(tables, DRAFT));
      const when = ({ appointmentAt = NO_APPOINTMENT }: Draft) => appointmentAt;
      return rows
        .map(({ value }) => draftOf(value))
        .sort((one, other) => Number(when(one) > when(other)) - Number(when(one) < when(other)));
    },

    find: (id) => database.read((tables) => findDraft(tables, id)),
    entriesOf: (ids) => database.read((tables) => findEntriesOfDrafts(tables, ids)),
    twins: () => database.read(readTwins),

    async keepTwins(id) {
      await database.write((tables) => forgetTwins(tables, id));
      await store.changed('entries');
    },

    async save(draft, opened) {
      const wasSynced = await database.write(async (tables) => {
        if (await entryInPlaceOfDraft(tables, draft.id)) return false;
        return change(tables, draft.id, (stored) =>
          stored && opened ? withChanges(draftOf(stored), opened, draft) : draft,
        );
      });
      if (wasSynced) await store.changed();
      announce();
      // A signature cannot be typed again, so it does not wait.
      if (apartFrom(imagesIn(draft), imagesIn(opened)).length > 0) sync.soon();
      else sync.afterPause();
    },

    async remove(id) {
      await database.write((tables) => change(tables, id, () => null));
      await store.changed('drafts');
      sync.afterPause();
    },

    addImage: (...image) => addImage(store, ...image),
  };
}
