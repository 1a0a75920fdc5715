import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { zoneName } from './zones';
import type { Clock } from '../ports/clock';

export { formatName } from './name-case';

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const tenths = new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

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

const US_PHONE = /^(?:\+?1)?[ .(-]*([2-9]\d\d)[ .)-]*([2-9]\d\d)[ .-]?(\d{4})(?!\d)/;

/** "(916) 555-0100". What follows the number, and a foreign number, stay as typed. */
export const formatPhone = (phone: string): string => phone.replace(US_PHONE, '($1) $2-$3');

/** Not by Intl, whose space before "PM" differs from engine to engine. */
export function formatTime(at: string, utcOffsetMinutes: number): string {
  const wall = wallClock(at, utcOffsetMinutes);
  const hour = wall.getUTCHours();
  return `${hour % 12 || 12}:${String(wall.getUTCMinutes()).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatOffset(utcOffsetMinutes: number): string {
  const span = new Date(Math.abs(utcOffsetMinutes) * millisecondsInMinute).toISOString().slice(11, 16);
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${span}`;
}

/** "PST" where the zone is known, or else "(UTC-08:00)". */
export const formatZone = (utcOffsetMinutes: number, timeZone?: string): string =>
  zoneName(utcOffsetMinutes, timeZone) ?? `(${formatOffset(utcOffsetMinutes)})`;

/** The time where it happened, wherever it is viewed: "Jan 7, 2027, 3:05 PM EST". */
export const formatMoment = (at: string, utcOffsetMinutes: number, timeZone?: string): string =>
  `${formatDate(localDateOf(at, utcOffsetMinutes))}, ${formatTime(at, utcOffsetMinutes)} ${formatZone(utcOffsetMinutes, timeZone)}`;
