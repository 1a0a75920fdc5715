import { isNotNull } from 'drizzle-orm';

import { holdForEntries } from './attachments';
import { changeItems } from './change';
import { copyOf, markRows, replaceCopies, withRows, type Row } from './rows';
import type { Versioned } from '../../formats/item';
import type { ItemName } from '../../formats/wire/items';
import { distinct } from '../../lists';
import { isSame } from '../../model/items/values';
import { includes, NEVER_SAVED } from '../../model/items/versioned';
import { isUsable, mergeItem } from '../../rules/merge-item';
import type { Tables } from '../database/database';
import { items } from '../database/schema';
import { addNotice } from '../notices';
import type { Store } from '../store';

/** An item as the server has it. */
export interface ServerCopy extends ItemName {
  revision: number;
  sealed: string;
  copy: Versioned | 'newer' | 'damaged';
}

async function mergeInto(store: Store, tables: Tables, ours: Row, theirs: Versioned): Promise<Versioned> {
  const merger = { nextEdit: store.nextEdit, randomId: store.cryptography.randomId };
  const { copy, apart, notice } = mergeItem(ours, theirs, copyOf(ours), merger);
  if (apart) await changeItems(store, tables, [{ kind: ours.kind, id: apart.id, revise: () => apart }]);
  if (notice) await addNotice(tables, notice);
  return copy;
}

const needsUpdate = (ours: Row, { value }: Versioned) => !isUsable(ours, value) && !isSame(ours.value, value);

async function askForUpdateOnce(tables: Tables): Promise<void> {
  if (await tables.select({ id: items.id }).from(items).where(isNotNull(items.unopened)).limit(1).get())
    return;
  await addNotice(tables, {
    title: 'Update Sealbook',
    message:
      'Another device saved changes that this version can’t read. They are kept, and will show once you update.',
  });
}

/** Merges the server's copies into this phone's, and marks what the server lacks. Resolves to the kinds that changed. */
export async function takeIn(store: Store, tables: Tables, copies: ServerCopy[]): Promise<string[]> {
  const marked: Row[] = [];
  const replaced: [Row, Versioned][] = [];
  for (const [{ copy: theirs, revision, sealed }, held] of await withRows(tables, copies)) {
    const ours = { ...held, revision, unopened: null };
    if (theirs === 'damaged') marked.push({ ...ours, unsynced: !includes(NEVER_SAVED, ours) });
    else if (theirs === 'newer' || needsUpdate(ours, theirs)) marked.push({ ...ours, unopened: sealed });
    else if (includes(theirs, ours)) {
      // Two phones can merge the same saves differently. The server's result then stands.
      const isNews = !includes(ours, theirs) || JSON.stringify(theirs.value) !== JSON.stringify(ours.value);
      if (isNews) replaced.push([{ ...ours, unsynced: false }, theirs]);
      else marked.push({ ...ours, unsynced: false });
    } else if (includes(ours, theirs)) marked.push({ ...ours, unsynced: true });
    else replaced.push([{ ...ours, unsynced: true }, await mergeInto(store, tables, ours, theirs)]);
  }
  if (marked.some(({ unopened }) => unopened)) await askForUpdateOnce(tables);
  await markRows(tables, marked);
  const dropped = await replaceCopies(tables, replaced);
  if (dropped.length > 0) await holdForEntries(tables, dropped);
  return distinct(replaced.map(([{ kind }]) => kind));
}
