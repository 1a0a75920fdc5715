import * as z from 'zod';

import { formatPhone } from './display';
import type { ItemKind } from './items';
import { fieldText, id, imageRef, isoDate } from '../formats/values';

/** As much as its printed page has room for. */
export const ABBREVIATION_CHARACTERS = 1_000;

const officeAddress = z.object({
  /** The day from which it holds. */
  id: isoDate,
  address: fieldText,
  phone: fieldText.optional(),
});

const office = z.object({
  /** The notary's. */
  id,
  addresses: z.array(officeAddress),
  signature: imageRef.optional(),
  abbreviations: z.string().min(1).max(ABBREVIATION_CHARACTERS).optional(),
});

export type Office = z.infer<typeof office>;
export type OfficeAddress = z.infer<typeof officeAddress>;

/** What some states want at the front of a journal. */
export const OFFICE: ItemKind<Office> = { name: 'office', schema: office };

/** Oldest first. */
export const officeHistory = (stored?: Office): OfficeAddress[] =>
  [...(stored?.addresses ?? [])].sort((one, other) => (one.id < other.id ? -1 : 1));

export const formatOfficeAddress = ({ address, phone }: OfficeAddress): string =>
  phone ? `${address} · ${formatPhone(phone)}` : address;
