import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatName } from '../model/display';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const nearDay = (date: string, today: string): string | undefined =>
  NEAR_DAYS[differenceInCalendarDays(parseISO(date), parseISO(today))];

/** "Today", "Tuesday, Jan 5", or in another year "Jan 5, 2026". */
export const formatDay = (date: string, today: string): string =>
  nearDay(date, today) ??
  (date.startsWith(today.slice(0, 4)) ? format(parseISO(date), 'EEEE, MMM d') : formatDate(date));

const GENERATION = /^(jr|sr|ii|iii|iv)\.?$/i;

/** Two who share a surname read "Jordan and Avery Specimen". */
export function formatNames(fullNames: string[]): string {
  const names = fullNames.map(formatName);
  if (names.length !== 2) return names.join(', ');

  const [[one, ...ones] = [], [other, ...others] = []] = names.map((name) => name.split(' '));
  const shared = [];
  while (ones.length > 0 && ones.at(-1) === others.pop()) shared.unshift(ones.pop());
  const surname = shared.join(' ');
  return surname && one !== other && !GENERATION.test(surname)
    ? `${one} and ${other} ${surname}`
    : names.join(' and ');
}

export interface Grouped<Item> {
  item: Item;
  group: string;
  first: boolean;
  last: boolean;
  /** Absent where the group may go on in a page that is not loaded yet. */
  size?: number;
}

/** Keeps the order, and groups neighbors. A late entry thus stays in its place among the numbers. */
export function inGroups<Item>(
  items: Item[],
  groupOf: (item: Item) => string,
  more = false,
): Grouped<Item>[] {
  const runs: { group: string; members: Item[] }[] = [];
  for (const item of items) {
    const group = groupOf(item);
    const run = runs.at(-1);
    if (run?.group === group) run.members.push(item);
    else runs.push({ group, members: [item] });
  }
  return runs.flatMap(({ group, members }, place) => {
    const size = more && place === runs.length - 1 ? undefined : members.length;
    return members.map((item, at) => ({
      item,
      group,
      first: at === 0,
      last: at === members.length - 1,
      size,
    }));
  });
}
