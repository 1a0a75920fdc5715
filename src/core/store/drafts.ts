import { desc, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';

import { ExplainedError } from '../errors';
import { among, type Tables } from './database/database';
import { draftImages, drafts, images } from './database/schema';
import { findEntriesOfDrafts } from './entries/read-entries';
import type { Store } from './store';
import { encrypt } from '../formats/encryption/envelope';
import { hashOf } from '../formats/encryption/hash';
import { apartFrom, keysOfImages } from '../formats/encryption/images';
import { LIMITS } from '../limits';
import { upgradeDraft, type Draft } from '../model/draft';
import type { Journal } from '../model/journal';
import { imagesOfDraft } from '../rules/draft/parts';

async function deleteDraftImages(tables: Tables, which: SQL): Promise<void> {
  const keys = tables.select({ key: draftImages.key }).from(draftImages).where(which);
  await tables.delete(images).where(inArray(images.key, keys));
  await tables.delete(draftImages).where(which);
}

/** Its images go too, except those that an entry has taken over. */
export async function deleteDraft(tables: Tables, id: string, keptImageKeys: string[] = []): Promise<void> {
  await tables.delete(draftImages).where(among(draftImages.key, keptImageKeys));
  await deleteDraftImages(tables, eq(draftImages.draftId, id));
  await tables.delete(drafts).where(eq(drafts.id, id));
}

/** A signature that was cleared, or a photo whose field was switched off, leaves the phone at once. */
async function deleteDroppedImages(tables: Tables, draft: Draft): Promise<void> {
  const before = await tables.select().from(drafts).where(eq(drafts.id, draft.id)).get();
  const dropped = before ? apartFrom(imagesOfDraft(before.content), imagesOfDraft(draft)) : [];
  if (dropped.length > 0) await deleteDraftImages(tables, among(draftImages.key, keysOfImages(dropped)));
}

/** An app killed between taking a photo and first saving its draft leaves one behind. */
export const deleteOrphanImages = (tables: Tables): Promise<void> =>
  deleteDraftImages(tables, notInArray(draftImages.draftId, tables.select({ id: drafts.id }).from(drafts)));

export function draftsOf(store: Store, onChange: () => void): Journal['drafts'] {
  const { database } = store;
  const read = async (which?: SQL) => {
    const rows = await database.read((tables) =>
      tables
        .select({ content: drafts.content })
        .from(drafts)
        .where(which)
        .orderBy(sql`${drafts.appointmentAt} nulls last`, desc(drafts.changed)),
    );
    return rows.map(({ content }) => upgradeDraft(content));
  };

  return {
    list: () => read(),
    find: async (id) => (await read(eq(drafts.id, id)))[0],

    async save(draft) {
      const row = {
        appointmentAt: draft.appointmentAt ?? null,
        changed: sql`(select coalesce(max(changed), 0) + 1 from ${drafts})`,
        content: draft,
      };
      await database.write(async (tables) => {
        if ((await findEntriesOfDrafts(tables, [draft.id])).length > 0) return;
        await deleteDroppedImages(tables, draft);
        await tables
          .insert(drafts)
          .values({ id: draft.id, ...row })
          .onConflictDoUpdate({ target: drafts.id, set: row });
      });
      onChange();
    },

    async remove(id) {
      await database.write((tables) => deleteDraft(tables, id));
      onChange();
    },

    addImage: (draftId, bytes, type) =>
      database.write(async (tables) => {
        if (bytes.length > LIMITS.imageBytes) throw new ExplainedError('This image is larger than 5 MB.');
        const key = store.cryptography.randomId();
        const sealed = await encrypt(store.keys.content, { kind: 'image', id: key }, bytes);
        await tables.insertRows(images, [{ key, sealed }]);
        await tables.insertRows(draftImages, [{ key, draftId }]);
        return { key, sha256: await hashOf(store, bytes), type };
      }),
  };
}
