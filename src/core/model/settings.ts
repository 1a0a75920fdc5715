import * as z from 'zod';

import { LIMITS } from '../limits';
import { keptCommission, type HeldCommission } from './commissions';
import { actType, commission } from './entry';
import { template, templates } from './template';
import { DOCUMENT_KINDS } from './vocabulary';
import { fieldText, id } from '../formats/values';
import { keysOf } from '../lists';

const profile = z.object({
  // Not strict, as a record's is: what a newer app adds is hidden here, and survives a save.
  commission: z.object(commission.shape),
  /** Tenths of a cent a mile, by year, entered where the app knows no IRS rate. */
  mileageRates: z.record(z.string(), z.int().positive()),
});

/** What the notary has said of titles that the app did not know, by their plain words. */
const titleKinds = z.record(z.string(), z.enum(keysOf(DOCUMENT_KINDS)));

const documentPackage = z.object({
  id,
  name: fieldText,
  documents: z.array(z.object({ title: fieldText, actType: actType.optional() })).max(LIMITS.documents),
});

/** The items that there is one of, which are read before the journal opens. */
export const SETTING_SCHEMAS = {
  profile,
  template,
  templates,
  commissions: z.array(keptCommission),
  earlierCommissions: z.array(keptCommission),
  packages: z.array(documentPackage),
  titleKinds,
};

export type SettingName = keyof typeof SETTING_SCHEMAS;
export type Settings = { [Name in SettingName]: z.infer<(typeof SETTING_SCHEMAS)[Name]> };
/** `held` is what the profile, templates and commissions come to, and the only one of them that screens read. */
export type LoadedSettings = Partial<Settings> & { held: HeldCommission[] };
export type Profile = z.infer<typeof profile>;
export type DocumentPackage = z.infer<typeof documentPackage>;
