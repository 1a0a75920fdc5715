import { millisecondsInMinute } from 'date-fns/constants';

import { zoneName } from './zones';
import type { Clock } from '../ports/clock';

export { formatName } from './name-case';

// An archive's pages are made again elsewhere and compared, so nothing here asks Intl or the device's time zone.

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const grouped = (value: number, decimals: number) =>
  value.toFixed(decimals).replace(/\B(?=(\d{3})+\b)/g, ',');

/** A date whose UTC fields read as the clock on the wall did. */
const wallClock = (at: Date | string, utcOffsetMinutes: number) =>
  new Date(new Date(at).getTime() + utcOffsetMinutes * millisecondsInMinute);

export const localDateOf = (at: Date | string, utcOffsetMinutes: number): string =>
  wallClock(at, utcOffsetMinutes).toISOString().slice(0, 10);

export function today(clock: Clock): string {
  const now = clock.now();
  return localDateOf(now, clock.utcOffsetMinutes(now));
}

export const formatMoney = (cents: number): string =>
  `${cents < 0 ? '-' : ''}$${grouped(Math.round(Math.abs(cents)) / 100, 2)}`;
export const formatMiles = (mileageTenths: number): string => grouped(mileageTenths / 10, 1);
export const formatDate = (isoDate: string): string =>
  `${MONTHS[Number(isoDate.slice(5, 7)) - 1]} ${Number(isoDate.slice(8, 10))}, ${isoDate.slice(0, 4)}`;

export const formatNumber = (count: number): string => grouped(count, 0);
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

/** For a moment that has no place of its own: the time where the device is. */
export const formatMomentOn = (clock: Clock, at: string): string =>
  formatMoment(at, clock.utcOffsetMinutes(new Date(at)), clock.timeZone());
