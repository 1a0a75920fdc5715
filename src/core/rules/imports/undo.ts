import { IMPORT, IMPORT_PART, UNDONE_IMPORT, type Import } from '../../model/earlier';
import type { Items } from '../../model/items';

/** An import is saved before its parts and removed after them, so that a crash strands no rows out of sight. */
export async function removeImport(items: Items, { id, partIds }: Import): Promise<void> {
  await items.remove(IMPORT_PART, partIds);
  await items.remove(IMPORT, [id]);
}

export async function undoImport(items: Items, fingerprint: string): Promise<void> {
  for (const file of (await items.list(IMPORT)).items) {
    if (file.fingerprint !== fingerprint) continue;
    await items.save(UNDONE_IMPORT, file);
    await removeImport(items, file);
  }
}

export async function removeUndoneParts(items: Items): Promise<void> {
  const undone = (await items.list(UNDONE_IMPORT)).items.flatMap(({ partIds }) => partIds);
  for (const id of undone) if (await items.find(IMPORT_PART, id)) await items.remove(IMPORT_PART, [id]);
}
