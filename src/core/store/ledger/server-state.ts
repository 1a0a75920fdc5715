import { eq, gte } from 'drizzle-orm';

import type { Tables } from '../database/database';
import { server } from '../database/schema';

export type ServerState = Omit<typeof server.$inferSelect, 'one'>;

export const readServerState = async (tables: Tables): Promise<ServerState> =>
  (await tables.select().from(server).get()) ?? {
    position: 0,
    lastSeq: 0,
    imagesFetchedThrough: 0,
    receipt: null,
    keys: null,
    heard: false,
    itemsThrough: 0,
    itemsMark: null,
    moreItems: false,
  };

export async function saveServerState(tables: Tables, change: Partial<ServerState>): Promise<void> {
  await tables
    .insert(server)
    .values({ one: 1, ...change })
    .onConflictDoUpdate({ target: server.one, set: change });
}

/** Unless a fork has sent the mark back meanwhile. */
export async function noteImagesFetched(tables: Tables, after: number, through: number): Promise<void> {
  await tables
    .update(server)
    .set({ imagesFetchedThrough: through })
    .where(eq(server.imagesFetchedThrough, after));
}

export async function fetchImagesAgainFrom(tables: Tables, ref: number): Promise<void> {
  await tables
    .update(server)
    .set({ imagesFetchedThrough: ref - 1 })
    .where(gte(server.imagesFetchedThrough, ref));
}
