import { forgetDraft, openDraft } from './open-draft';
import type { Draft } from '../../model/draft';
import type { ImageRef } from '../../model/entry';
import { imagesIn, isImage } from '../../model/items/values';
import type { Journal } from '../../model/journal';

const withImages = (draft: Draft, byOldKey: Map<string, ImageRef>): Draft =>
  JSON.parse(JSON.stringify(draft), (_name, value) => (isImage(value) && byOldKey.get(value.key)) || value);

/** Deletes a draft at once. Resolves to a function that puts it back from memory, images and all. */
export async function discardDraft(journal: Journal, id: string): Promise<() => Promise<void>> {
  const open = await openDraft(journal, id);
  // A save still under way would bring the draft back. One that fails must not stop a delete that frees space.
  await open.save().catch(() => undefined);
  const { draft } = open.state.getState();
  const images = imagesIn(draft);
  // One that has yet to arrive from another device must not stop it either.
  const held = await Promise.all(images.map((image) => journal.images([image]).catch(() => [])));
  const bytesByKey = new Map(held.flatMap((found) => [...found]));
  await journal.drafts.remove(id);
  forgetDraft(journal, id);

  return async () => {
    const restored = new Map<string, ImageRef>();
    for (const { key, type } of images) {
      const bytes = bytesByKey.get(key);
      if (bytes) restored.set(key, await journal.drafts.addImage(id, bytes, type));
    }
    const reopened = await openDraft(journal, id);
    reopened.change(() => withImages(draft, restored));
    await reopened.save();
  };
}
