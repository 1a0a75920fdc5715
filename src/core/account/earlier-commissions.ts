import type { KeptCommission } from '../model/commissions';
import type { Journal } from '../model/journal';

const byExpiry = (one: KeptCommission, other: KeptCommission) =>
  (one.commissionExpiry ?? '') < (other.commissionExpiry ?? '') ? -1 : 1;

/** Release 1.0 kept no past commission. Those that entries name are saved, so that the viewer can list them too. */
export async function keepEarlierCommissions(journal: Journal): Promise<void> {
  const named = await journal.commissionTotals({});
  const { held } = journal.settings.getState();
  if (held.length === 0) return;

  const found: KeptCommission[] = [];
  for (const { commissionId: id } of named) {
    if (held.some((one) => one.id === id)) continue;
    const [newest] = (await journal.entries({ commission: id }, { order: 'newest', limit: 1 })).items;
    if (newest) found.push({ ...newest.record.commission, id });
  }
  if (found.length === 0) return;
  await journal.changeSettings(({ earlierCommissions: kept = [] }) => ({
    earlierCommissions: [...kept, ...found.filter(({ id }) => !kept.some((one) => one.id === id))].sort(
      byExpiry,
    ),
  }));
}
