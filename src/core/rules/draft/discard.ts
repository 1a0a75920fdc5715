import { forgetDraft, openDraft } from './open-draft';
import { imagesOfDraft } from './parts';
import type { Draft } from '../../model/draft';
import type { ImageRef } from '../../model/entry';
import type { Journal } from '../../model/journal';

function withImages(draft: Draft, byOldKey: Map<string, ImageRef>): Draft {
  const moved = (image: ImageRef) => byOldKey.get(image.key) ?? image;
  const people = draft.people.map(({ idPhoto, signing, thumbprint, ...person }) => ({
    ...person,
    idPhoto: idPhoto && moved(idPhoto),
    signing: signing && { ...signing, signature: moved(signing.signature) },
    thumbprint: thumbprint && { ...thumbprint, image: moved(thumbprint.image) },
  }));
  return { ...draft, people };
}

/** Deletes a draft at once. Resolves to a function that puts it back from memory, images and all. */
export async function discardDraft(journal: Journal, id: string): Promise<() => Promise<void>> {
  const open = await openDraft(journal, id);
  // A save still under way would bring the draft back. One that fails must not stop a delete that frees space.
  await open.save().catch(() => undefined);
  const { draft } = open.state.getState();
  const images = imagesOfDraft(draft);
  const bytesByKey = await journal.images(images);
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
