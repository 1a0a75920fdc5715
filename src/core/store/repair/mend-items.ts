import { isNotNull } from 'drizzle-orm';

import { imagesIn } from '../../model/items/values';
import type { Tables } from '../database/database';
import { attachments, items } from '../database/schema';
import { forgetServerItems } from '../items/unsynced';
import { noteEveryJob } from '../jobs/unsettled';
import { saveServerState } from '../ledger/server-state';

/** Has sync fetch again whatever items and images the `damaged` tables lost. */
export async function mendItems(tables: Tables, damaged: string[]): Promise<void> {
  await noteEveryJob(tables);
  // Without its mark, this phone could not tell that the server has been restored from a backup meanwhile.
  if (damaged.includes('items') || damaged.includes('server')) await forgetServerItems(tables);
  if (!damaged.includes('images') && !damaged.includes('attachments')) return;

  await saveServerState(tables, { imagesFetchedThrough: 0 });
  const { kind, id, value } = items;
  const live = await tables.select({ kind, id, value }).from(items).where(isNotNull(value));
  await tables.insertRows(
    attachments,
    live.flatMap((item) => imagesIn(item.value).map((image) => ({ ...item, ...image, due: true }))),
    'do update set due = 1',
  );
}
