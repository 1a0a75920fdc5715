import type { Commission } from '../model/entry';
import { withChanges } from '../model/items/values';
import type { Journal } from '../model/journal';
import { templateFor } from '../rules/states';

/**
 * Saves what differs from the commission that a form `opened` with. The first brings its state's template,
 * saved first so that no entry can be made without it.
 */
export async function saveCommission(
  journal: Journal,
  edited: Commission,
  opened?: Commission,
): Promise<void> {
  const { profile } = journal.settings.getState();
  const commission = withChanges(profile?.commission, opened, edited);
  if (!profile) await journal.saveSetting('template', templateFor(commission.state));
  await journal.saveSetting('profile', { mileageRates: {}, ...profile, commission });
}
