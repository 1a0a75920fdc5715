import * as z from 'zod';

import { dayOfAct } from './timing';
import { commissionIn, type HeldCommission } from '../../model/commissions';
import { newDraft, type Draft } from '../../model/draft';
import type { DeviceValue, Journal } from '../../model/journal';

/** Where the notary last said that they were working. */
export const WORKING_STATE: DeviceValue<string> = { name: 'working-state', schema: z.string() };

/** That of the draft's state, on the day of the act. Its template does not depend on the day. */
export function commissionOfDraft(
  held: HeldCommission[],
  draft: Draft,
  today = '',
): HeldCommission | undefined {
  const usable = held.filter(({ fromEntries }) => !fromEntries);
  const { state } = usable.find((one) => one.state === draft.state) ?? usable[0] ?? {};
  return commissionIn(usable, state, dayOfAct(draft, today));
}

export function startDraft({ settings, device }: Journal, id: string): Draft {
  const { held } = settings.getState();
  const { state } =
    held.find((one) => one.open && one.state === device.read(WORKING_STATE)) ?? commissionIn(held) ?? {};
  const draft = newDraft(id);
  return state === commissionOfDraft(held, draft)?.state ? draft : { ...draft, state };
}
