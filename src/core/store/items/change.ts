import { deleteImages, deleteImagesMadeFor } from './attachments';
import { replaceCopies, withRows, type Row } from './rows';
import { ExplainedError } from '../../errors';
import { encodeItem, type Versioned } from '../../formats/item';
import { ATTACHMENTS_PER_ITEM, itemName, type ItemName } from '../../formats/wire/items';
import { SETTING } from '../../formats/wire/settings';
import { LIMITS } from '../../limits';
import { imagesIn } from '../../model/items/values';
import { edited } from '../../model/items/versioned';
import { shapeOf } from '../../rules/merge-item';
import type { Tables } from '../database/database';
import type { Store } from '../store';

export interface Change extends ItemName {
  /** From the stored value to the next. Null stands for none. */
  revise(stored: unknown): unknown;
}

/** One that the server would refuse would hold up its whole batch. */
function checkSendable(name: ItemName, copy: Versioned): void {
  itemName.parse(name);
  const limit = name.kind === SETTING ? LIMITS.recordBytes : LIMITS.itemBytes;
  if (encodeItem(copy).length > limit || imagesIn(copy.value).length > ATTACHMENTS_PER_ITEM) {
    throw new ExplainedError('This is too large to save.');
  }
}

/** Every change that this phone makes to an item goes through here. Resolves to whether the sync status changes. */
export async function changeItems(store: Store, tables: Tables, changes: Change[]): Promise<boolean> {
  const edit = store.nextEdit();
  const replaced: [Row, Versioned][] = [];
  const deleted: string[] = [];
  let wasSynced = false;
  for (const [{ revise }, row] of await withRows(tables, changes)) {
    const value = revise(row.value);
    if (value === null) deleted.push(row.id);
    if (JSON.stringify(value) === JSON.stringify(row.value)) continue;

    const copy = edited(shapeOf(row), row, value, edit);
    checkSendable(row, copy);
    wasSynced ||= !row.unsynced;
    replaced.push([{ ...row, unsynced: true }, copy]);
  }
  const dropped = await replaceCopies(tables, replaced);
  if (dropped.length > 0) await deleteImages(tables, dropped);
  if (deleted.length > 0) await deleteImagesMadeFor(tables, deleted);
  return wasSynced;
}
