import type { Commission } from '../model/entry';
import type { Journal } from '../model/journal';
import { templateFor } from '../rules/states';
import { sharedPartOf } from '../rules/template/stored';

/** Setup's commission, which is stored as release 1.0 stored it: a profile, and its state's template. */
export const saveCommission = (journal: Journal, commission: Commission): Promise<void> =>
  journal.changeSettings(({ profile }) => ({
    ...(!profile && { template: sharedPartOf(templateFor(commission.state)) }),
    profile: { mileageRates: {}, ...profile, commission },
  }));
