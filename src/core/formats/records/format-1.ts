import * as z from 'zod';

// What release 1.0 wrote. Frozen: it has its own vocabulary and limits, and imports nothing that may change.

// A value that was switched off or left empty is absent from a record, never an empty string.
const fieldText = z.string().min(1).max(200);
const noteText = z.string().min(1).max(10_000);
const id = z.uuid().lowercase();
const digest = z.string().regex(/^[0-9a-f]{64}$/);
const isoDate = z.iso.date();
const instant = z.iso.datetime({ precision: 3 });
const entryNumber = z.int32().positive();
const cents = z.int().min(0).max(100_000);

/** `sha256` is of the plain image. */
const imageRef = z.strictObject({
  key: id,
  sha256: digest,
  type: z.enum(['image/svg+xml', 'image/png', 'image/jpeg']),
});

const actType = z.enum(['acknowledgment', 'jurat', 'oath', 'affirmation', 'copy_cert', 'other']);

/** What a record keeps of the template: the fields that were on, in order. */
const recordedField = z.strictObject({
  key: fieldText,
  label: fieldText,
  required: z.literal(true).optional(),
  partial: z.literal(true).optional(),
});

const commission = z.strictObject({
  fullName: fieldText,
  state: z.string().regex(/^[A-Z]{2}$/),
  /** Some states issue no number, and some commissions run for life. */
  commissionNo: fieldText.optional(),
  commissionExpiry: isoDate.optional(),
});

/** By the key of a field of the notary's own. */
const customValues = z.record(fieldText, fieldText);

/** A signer or a credible witness. */
const person = z.strictObject({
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
  idMethod: z.enum(['id', 'personal_knowledge', 'credible_witnesses']),
  idType: z.enum(['drivers_license', 'state_id', 'passport', 'other']).optional(),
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
  thumbprint: z
    .strictObject({
      image: imageRef,
      finger: z.enum(['right_thumb', 'left_thumb', 'right_index', 'left_index', 'other']),
      consentedAt: instant,
    })
    .optional(),
  noThumbprintReason: fieldText.optional(),
});

const entryDocument = z.strictObject({
  id,
  title: fieldText,
  actType,
  kind: z.enum(['real_property', 'power_of_attorney', 'other']),
  docDate: isoDate.optional(),
  pages: z.int().min(1).max(9_999).optional(),
  /** The fee for each act on this document. It is part of the entry's `feeCents`. */
  actFeeCents: cents.optional(),
  signerIds: z.array(id).min(1).max(20),
});

const amounts = z.strictObject({
  /** Notarial fees alone: they are taxed differently from the next two. */
  feeCents: cents.optional(),
  travelFeeCents: cents.optional(),
  otherFeeCents: cents.optional(),
  mileageTenths: z.int().min(0).max(99_999).optional(),
  stampCount: z.int().min(0).max(99).optional(),
});

const location = z.discriminatedUnion('status', [
  z.strictObject({
    status: z.literal('ok'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0).optional(),
  }),
  z.strictObject({ status: z.literal('unavailable') }),
]);

/** Its id was the draft's. */
const entryContent = z.strictObject({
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
  signers: z.array(person).min(1).max(20),
  witnesses: z.array(person).max(2),
  documents: z.array(entryDocument).max(200),
});

const recordHead = {
  format: z.literal(1),
  notaryId: id,
  /** Keeps the server from confirming a guess of the content against its hash. */
  nonce: z.string().regex(/^[0-9a-f]{32}$/),
  utcOffsetMinutes: z.int().min(-720).max(840),
};

const entryRecord = entryContent.extend({
  ...recordHead,
  kind: z.literal('entry'),
  /** The number the phone gave it. The final one is in the ledger. */
  deviceSeq: entryNumber,
  submittedAt: instant,
  localDate: isoDate,
});

const correctionContent = z.strictObject({
  text: noteText,
  /** Each amount named here replaces the entry's. */
  amounts: amounts.optional(),
  /** True voids the entry; false lifts an earlier void mark. */
  void: z.boolean().optional(),
});

const correctionRecord = correctionContent.extend({
  ...recordHead,
  kind: z.literal('correction'),
  id,
  entryId: id,
  entryHash: digest,
  createdAt: instant,
});

export const record = z.discriminatedUnion('kind', [entryRecord, correctionRecord]);
