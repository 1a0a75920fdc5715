import type { EnteredCommission } from './commissions';
import { formatDate } from '../model/display';
import { stateName } from '../rules/commission';
import { dueDate, parseState } from '../rules/states';
import { parseDate, toTypedDate } from '../rules/typing/date';
import { parseLine } from '../rules/typing/text';

/** Only a renewal is asked when it starts. */
export type TypedCommission = Record<Exclude<keyof EnteredCommission, 'startsOn'>, string> & {
  startsOn?: string;
};
export type CommissionErrors = Partial<TypedCommission>;

export const toTypedCommission = (commission: Partial<EnteredCommission> = {}): TypedCommission => ({
  fullName: commission.fullName ?? '',
  state: stateName({ state: commission.state ?? '' }),
  commissionNo: commission.commissionNo ?? '',
  commissionExpiry: commission.commissionExpiry ? toTypedDate(commission.commissionExpiry) : '',
  startsOn: commission.startsOn && toTypedDate(commission.startsOn),
});

/** It starts where the last one ends. One that comes more than a year early replaces it today. */
export function toTypedRenewal(
  { commissionExpiry, ...last }: EnteredCommission,
  today: string,
): TypedCommission {
  const follows = commissionExpiry && commissionExpiry < dueDate({ count: 365, unit: 'day' }, today);
  const startsOn = follows ? dueDate({ count: 1, unit: 'day' }, commissionExpiry) : today;
  return toTypedCommission({ ...last, startsOn });
}

export function checkRenewal(
  last: EnteredCommission,
  { commissionExpiry = '' }: EnteredCommission,
): CommissionErrors {
  if (!last.commissionExpiry || commissionExpiry > last.commissionExpiry) return {};
  return { commissionExpiry: `Enter the new date, which comes after ${formatDate(last.commissionExpiry)}.` };
}

/** The commission, or what is wrong with each field that stands in its way. */
export function readCommission(typed: TypedCommission): {
  commission?: EnteredCommission;
  errors: CommissionErrors;
} {
  const fullName = parseLine(typed.fullName);
  const state = parseState(typed.state);
  const number = parseLine(typed.commissionNo);
  const expiry = parseDate(typed.commissionExpiry);
  const start = parseDate(typed.startsOn ?? '');
  const endsFirst = start.value && expiry.value && expiry.value < start.value;
  const errors = {
    fullName: fullName.value ? undefined : (fullName.error ?? 'Enter your name.'),
    state: state.value ? undefined : (state.error ?? 'Enter the state that commissioned you.'),
    commissionNo: number.error,
    commissionExpiry: endsFirst ? 'This is before the day that it starts.' : expiry.error,
    startsOn:
      typed.startsOn === undefined || start.value ? undefined : (start.error ?? 'Enter its first day.'),
  };
  if (!fullName.value || !state.value || Object.values(errors).some(Boolean)) return { errors };
  return {
    errors,
    commission: {
      fullName: fullName.value,
      state: state.value,
      ...(number.value && { commissionNo: number.value }),
      ...(expiry.value && { commissionExpiry: expiry.value }),
      ...(start.value && { startsOn: start.value }),
    },
  };
}
