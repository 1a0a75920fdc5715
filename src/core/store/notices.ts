import { eq } from 'drizzle-orm';

import type { Notice } from '../model/journal';
import type { Tables } from './database/database';
import { notices } from './database/schema';

export async function readNotices(tables: Tables): Promise<Notice[]> {
  const rows = await tables.select().from(notices).orderBy(notices.id);
  return rows.map((notice) => ({ ...notice, id: String(notice.id) }));
}

/** Called in the transaction that does what it tells of, so that neither happens without the other. */
export async function addNotice(tables: Tables, notice: Omit<Notice, 'id'>): Promise<void> {
  await tables.insert(notices).values(notice);
}

export async function removeNotice(tables: Tables, id: string): Promise<void> {
  await tables.delete(notices).where(eq(notices.id, Number(id)));
}
