import { desc, eq } from 'drizzle-orm';

import type { LedgerItem } from '../../formats/ledger/chain';
import type { SupersededLedger } from '../../model/source';
import type { Tables } from '../database/database';
import { forks, supersededLedger } from '../database/schema';

export async function readSuperseded(tables: Tables): Promise<SupersededLedger[]> {
  const found: SupersededLedger[] = [];
  let branch: LedgerItem[] = [];
  for (const { fork, receipt } of await tables.select().from(forks).orderBy(desc(forks.fork))) {
    const own = await tables
      .select()
      .from(supersededLedger)
      .where(eq(supersededLedger.fork, fork))
      .orderBy(supersededLedger.position);
    // What it grew from may have been superseded in its turn.
    branch = [...branch.filter(({ position }) => position < (own[0]?.position ?? Infinity)), ...own];
    const items = branch.slice(0, branch.findIndex(({ link }) => link === receipt?.link) + 1);
    if (receipt && items.length > 0) found.unshift({ receipt, items });
  }
  return found;
}
