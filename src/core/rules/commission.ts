import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { rulesOf } from './states/table';
import { statesOf, type KeptCommission } from '../model/commissions';
import { formatCount, formatDate } from '../model/display';
import type { Commission } from '../model/entry';

/** Renewals take states weeks. */
const WARNING_DAYS = 60;

export const stateName = ({ state }: { state: string }): string => rulesOf(state)?.name ?? state;

/** What tells a commission from the others in its state. */
export const termInWords = ({ commissionNo, commissionExpiry }: Commission, between = ' · '): string =>
  [
    commissionNo && `No. ${commissionNo}`,
    commissionExpiry ? `Through ${formatDate(commissionExpiry)}` : 'No expiration date',
  ]
    .filter(Boolean)
    .join(between);

/** What a journal can be narrowed to: a state, by its code, or one of its terms. Empty with one commission. */
export function commissionChoices(commissions: KeptCommission[]): Record<string, string> {
  const newestFirst = [...commissions].reverse();
  const states = statesOf(newestFirst);
  return Object.fromEntries(
    states.flatMap((state) => {
      const terms = newestFirst.filter((one) => one.state === state);
      return [
        ...(states.length > 1 ? [[state, stateName({ state })]] : []),
        ...(terms.length > 1 ? terms.map((one) => [one.id, `${state} · ${termInWords(one)}`]) : []),
      ];
    }),
  );
}

/** Which of those choices stands for this commission alone. */
export const choiceFor = (commissions: KeptCommission[], { id, state }: KeptCommission): string | undefined =>
  [id, state].find((value) => value in commissionChoices(commissions));

/** A commission is good through its last day. */
export function commissionWarning(
  { commissionExpiry }: Commission,
  today: string,
  called = 'Your commission',
): { expired: boolean; text: string } | undefined {
  if (!commissionExpiry) return undefined;
  const days = differenceInCalendarDays(parseISO(commissionExpiry), parseISO(today));
  if (days > WARNING_DAYS) return undefined;
  if (days < 0) return { expired: true, text: `${called} expired on ${formatDate(commissionExpiry)}` };
  return {
    expired: false,
    text: `${called} expires ${days === 0 ? 'today' : `in ${formatCount(days, 'day')}`}`,
  };
}
