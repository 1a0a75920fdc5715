import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import { dueDate, dutiesOf, rulesOf } from './states';
import type { Deadline } from './states/duties';
import { sentences } from './states/wording';
import { parseDate, toIsoDate } from './typing/date';
import type { Parsed } from './typing/parsed';
import type { KeptCommission } from '../model/commissions';
import { formatDate } from '../model/display';

export function parseLastDay(
  typed: string,
  { commissionExpiry }: KeptCommission,
  today: string,
): Parsed<string> {
  const { value, error } = parseDate(typed);
  if (!value) return { error: error ?? 'Enter your last day in office.' };
  if (value > today) return { error: 'Close it once that day has come, so that no entry is left out.' };
  if (commissionExpiry && value > commissionExpiry)
    return { error: `The commission had expired by then, on ${formatDate(commissionExpiry)}.` };
  return { value };
}

/** Who gets the journal and by when, or how long to keep it. The years are counted from the last day, to be safe. */
export function leavingDuty(state: string, lastDay: string): string {
  const { deliver, tellWhere, note } = dutiesOf(state).leaving ?? {};
  const years = rulesOf(state)?.keepYears;
  const by = (within?: Deadline) =>
    typeof within === 'object' ? ` by ${formatDate(dueDate(within, lastDay))}` : within ? ` ${within}` : '';
  const keeping = years
    ? `Keep the journal until at least ${formatDate(toIsoDate(addYears(parseISO(lastDay), years)))}.`
    : 'Keep the journal, and ask the office that commissions notaries for how long.';
  return sentences(
    deliver ? `Deliver the journal to ${deliver.to}${by(deliver.within)}.` : keeping,
    tellWhere && `Tell ${tellWhere.to}${by(tellWhere.within)} where it is.`,
    note,
  );
}
