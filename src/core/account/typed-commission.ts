import type { Commission } from '../model/entry';
import { parseState, rulesOf } from '../rules/states';
import { parseDate, toTypedDate } from '../rules/typing/date';
import { parseLine } from '../rules/typing/text';

export type TypedCommission = Record<keyof Commission, string>;

export const toTypedCommission = (commission?: Commission): TypedCommission => ({
  fullName: commission?.fullName ?? '',
  state: commission ? (rulesOf(commission.state)?.name ?? commission.state) : '',
  commissionNo: commission?.commissionNo ?? '',
  commissionExpiry: commission?.commissionExpiry ? toTypedDate(commission.commissionExpiry) : '',
});

/** The commission, or what is wrong with each field that stands in its way. */
export function readCommission(typed: TypedCommission): {
  commission?: Commission;
  errors: Partial<TypedCommission>;
} {
  const fullName = parseLine(typed.fullName);
  const state = parseState(typed.state);
  const number = parseLine(typed.commissionNo);
  const expiry = parseDate(typed.commissionExpiry);
  const errors = {
    fullName: fullName.value ? undefined : (fullName.error ?? 'Enter your name.'),
    state: state.value ? undefined : (state.error ?? 'Enter the state that commissioned you.'),
    commissionNo: number.error,
    commissionExpiry: expiry.error,
  };
  if (!fullName.value || !state.value || number.error || expiry.error) return { errors };
  return {
    errors,
    commission: {
      fullName: fullName.value,
      state: state.value,
      ...(number.value && { commissionNo: number.value }),
      ...(expiry.value && { commissionExpiry: expiry.value }),
    },
  };
}
