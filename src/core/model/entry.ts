import * as z from 'zod';

import { LIMITS } from '../limits';
import { keysOf } from '../lists';
import { recordedField } from './template';
import { ACT_TYPES, DOCUMENT_KINDS, FINGERS, ID_METHODS, ID_TYPES } from './vocabulary';
import {
  cents,
  digest,
  entryNumber,
  fieldText,
  id,
  imageRef,
  instant,
  isoDate,
  noteText,
} from '../formats/values';

export const RECORD_FORMAT = 1;

export const actType = z.enum(keysOf(ACT_TYPES));

export const commission = z.object({
  fullName: fieldText,
  state: z.string().regex(/^[A-Z]{2}$/),
  /** Some states issue no number, and some commissions run for life. */
  commissionNo: fieldText.optional(),
  commissionExpiry: isoDate.optional(),
});

/** By the key of a field of the notary's own. */
const customValues = z.record(fieldText, fieldText);

/** A signer or a credible witness. */
const person = z.object({
  id,
  firstName: fieldText.optional(),
  middleName: fieldText.optional(),
  lastName: fieldText,
  street: fieldText.optional(),
  city: fieldText.optional(),
  region: fieldText.optional(),
  postal: fieldText.optional(),
  dob: isoDate.optional(),
  phone: fieldText.optional(),
  email: fieldText.optional(),
  idMethod: z.enum(keysOf(ID_METHODS)),
  idType: z.enum(keysOf(ID_TYPES)).optional(),
  idNumber: fieldText.optional(),
  idIssuer: fieldText.optional(),
  idIssued: isoDate.optional(),
  idExpires: isoDate.optional(),
  idPhoto: imageRef.optional(),
  source: z.enum(['scan', 'manual']),
  customValues,
  /** Absent only in a declined entry. */
  signature: imageRef.optional(),
  signedAt: instant.optional(),
  signedByMark: z.literal(true).optional(),
  thumbprint: z.object({ image: imageRef, finger: z.enum(keysOf(FINGERS)), consentedAt: instant }).optional(),
  noThumbprintReason: fieldText.optional(),
});

const entryDocument = z.object({
  id,
  title: fieldText,
  actType,
  kind: z.enum(keysOf(DOCUMENT_KINDS)),
  docDate: isoDate.optional(),
  pages: z.int().min(1).max(LIMITS.pages).optional(),
  /** The fee for each act on this document. It is part of the entry's `feeCents`. */
  actFeeCents: cents.optional(),
  signerIds: z.array(id).min(1).max(LIMITS.signers),
});

export const amounts = z.object({
  /** Notarial fees alone: they are taxed differently from the next two. */
  feeCents: cents.optional(),
  travelFeeCents: cents.optional(),
  otherFeeCents: cents.optional(),
  mileageTenths: z.int().min(0).max(LIMITS.mileageTenths).optional(),
  stampCount: z.int().min(0).max(LIMITS.stamps).optional(),
});

const location = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0).optional(),
  }),
  z.object({ status: z.literal('unavailable') }),
]);

/** What the editor hands to Submit. Its id is the draft's. */
export const entryContent = z.object({
  id,
  commission,
  template: z.array(recordedField),
  actType,
  /** Names the act wherever the entry's or a document's type is `other`. */
  actTypeOther: fieldText.optional(),
  label: fieldText.optional(),
  appointmentAt: instant.optional(),
  /** Present when the notary declined to act. */
  declinedReason: noteText.optional(),
  location,
  place: fieldText.optional(),
  amounts,
  notes: noteText.optional(),
  customValues,
  signers: z.array(person).min(1).max(LIMITS.signers),
  witnesses: z.array(person).max(LIMITS.witnesses),
  documents: z.array(entryDocument).max(LIMITS.documents),
});

const recordHead = {
  format: z.literal(RECORD_FORMAT),
  notaryId: id,
  /** Keeps the server from confirming a guess of the content against its hash. */
  nonce: z.string().regex(/^[0-9a-f]{32}$/),
  utcOffsetMinutes: z.int().min(-720).max(840),
};

export const entryRecord = entryContent.extend({
  ...recordHead,
  kind: z.literal('entry'),
  /** The number the phone gave it. The final one is in the ledger. */
  deviceSeq: entryNumber,
  submittedAt: instant,
  localDate: isoDate,
});

export const correctionContent = z.object({
  text: noteText,
  /** Each amount named here replaces the entry's. */
  amounts: amounts.optional(),
  /** True voids the entry; false lifts an earlier void mark. */
  void: z.boolean().optional(),
});

export const correctionRecord = correctionContent.extend({
  ...recordHead,
  kind: z.literal('correction'),
  id,
  entryId: id,
  entryHash: digest,
  createdAt: instant,
});

export const journalRecord = z.discriminatedUnion('kind', [entryRecord, correctionRecord]);

export type { ImageRef } from '../formats/values';
export type Commission = z.infer<typeof commission>;
export type Person = z.infer<typeof person>;
export type EntryDocument = z.infer<typeof entryDocument>;
export type Amounts = z.infer<typeof amounts>;
export type EntryLocation = z.infer<typeof location>;
export type EntryContent = z.infer<typeof entryContent>;
export type EntryRecord = z.infer<typeof entryRecord>;
export type CorrectionContent = z.infer<typeof correctionContent>;
export type CorrectionRecord = z.infer<typeof correctionRecord>;
export type JournalRecord = z.infer<typeof journalRecord>;
