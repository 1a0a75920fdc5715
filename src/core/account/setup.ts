import type { Commission } from '../model/entry';
import type { Journal } from '../model/journal';
import { templateFor } from '../rules/states';

/** The first commission brings its state's template, saved first so that no entry can be made without it. */
export async function saveCommission(journal: Journal, commission: Commission): Promise<void> {
  const { profile } = journal.settings.getState();
  if (!profile) await journal.saveSetting('template', templateFor(commission.state));
  await journal.saveSetting('profile', { mileageRates: {}, ...profile, commission });
}
