import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import type { StateRules } from './rules';
import { rulesOf } from './table';
import { formatCount } from '../../model/display';
import type { Person } from '../../model/entry';
import { toIsoDate } from '../typing/date';

interface ExpiredIdVerdict {
  /** Undefined where no rule is confirmed, or the rule needs a date that is missing. */
  accepted: boolean | undefined;
  message: string;
}

export function expiredIdRule(name: string, expiredId: Required<StateRules>['expiredId']): string {
  if (expiredId === 'never') return `${name} does not accept an expired ID.`;
  const event = expiredId.from === 'idIssued' ? 'was issued' : 'expired';
  return `${name} accepts an expired ID for ${formatCount(expiredId.years, 'year')} after it ${event}.`;
}

/** What the state makes of an ID that expired before today. Undefined for any other ID. */
export function expiredIdVerdict(
  code: string,
  id: Pick<Person, 'idIssued' | 'idExpires'>,
  today: string,
): ExpiredIdVerdict | undefined {
  if (!id.idExpires || id.idExpires >= today) return undefined;

  const { name = 'your state', expiredId } = rulesOf(code) ?? {};
  if (!expiredId) return { accepted: undefined, message: `Check whether ${name} accepts an expired ID.` };

  const rule = expiredIdRule(name, expiredId);
  if (expiredId === 'never') return { accepted: false, message: rule };

  const start = id[expiredId.from];
  if (!start) return { accepted: undefined, message: `${rule} Check this one’s issue date.` };

  const accepted = toIsoDate(addYears(parseISO(start), expiredId.years)) >= today;
  return { accepted, message: `${rule} This one is ${accepted ? 'within' : 'past'} that limit.` };
}
