import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '../ports/clock';

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const tenths = new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 });
const wallTime = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });

/** A date whose UTC fields read as the clock on the wall did. */
const wallClock = (at: Date | string, utcOffsetMinutes: number) =>
  new Date(new Date(at).getTime() + utcOffsetMinutes * millisecondsInMinute);

export const localDateOf = (at: Date | string, utcOffsetMinutes: number): string =>
  wallClock(at, utcOffsetMinutes).toISOString().slice(0, 10);

export function today(clock: Clock): string {
  const now = clock.now();
  return localDateOf(now, clock.utcOffsetMinutes(now));
}

export const formatMoney = (cents: number): string => dollars.format(cents / 100);
export const formatMiles = (mileageTenths: number): string => tenths.format(mileageTenths / 10);
export const formatDate = (isoDate: string): string => format(parseISO(isoDate), 'MMM d, yyyy');

export const formatNumber = (count: number): string => count.toLocaleString('en-US');
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "Deed of Trust and 11 more" */
export const formatFirstOf = (first: string, count: number): string =>
  count > 1 ? `${first} and ${count - 1} more` : first;

/** In groups, so that it can be read aloud and compared. */
export const formatHex = (hex: string): string => hex.replace(/.{8}(?!$)/g, '$& ');

export const formatTime = (at: string, utcOffsetMinutes: number): string =>
  wallTime.format(wallClock(at, utcOffsetMinutes));

export function formatOffset(utcOffsetMinutes: number): string {
  const span = new Date(Math.abs(utcOffsetMinutes) * millisecondsInMinute).toISOString().slice(11, 16);
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${span}`;
}

/** The time where it happened, wherever it is viewed: "Jan 7, 2027, 3:05 PM (UTC-05:00)". */
export const formatMoment = (at: string, utcOffsetMinutes: number): string =>
  `${formatDate(localDateOf(at, utcOffsetMinutes))}, ${formatTime(at, utcOffsetMinutes)} (${formatOffset(utcOffsetMinutes)})`;
