import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatName } from '../model/display';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const nearDay = (date: string, today: string): string | undefined =>
  NEAR_DAYS[differenceInCalendarDays(parseISO(date), parseISO(today))];

/** "Today", "Tuesday, Jan 5", or in another year "Jan 5, 2026". */
export function formatDay(date: string, today: string): string {
  // For a near day too, or else `format` would first be loaded in the middle of a scroll.
  const dated = date.startsWith(today.slice(0, 4)) ? format(parseISO(date), 'EEEE, MMM d') : formatDate(date);
  return nearDay(date, today) ?? dated;
}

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

export interface PlaceInGroup {
  first: boolean;
  last: boolean;
  /** Given with the first, unless the group may go on in a page that is not loaded yet. */
  size?: number;
}

/** Groups neighbors, so a late entry stays in its place among the numbers. It reads no further than the group. */
export function placeInGroup<Item>(
  items: Item[],
  at: number,
  groupOf: (item: Item) => string,
  more = false,
): PlaceInGroup {
  const groupAt = (index: number) => {
    const item = items[index];
    return item === undefined ? undefined : groupOf(item);
  };
  const group = groupAt(at);
  const last = groupAt(at + 1) !== group;
  if (groupAt(at - 1) === group) return { first: false, last };

  let end = at + 1;
  while (end < items.length && groupAt(end) === group) end++;
  return { first: true, last, size: more && end === items.length ? undefined : end - at };
}
