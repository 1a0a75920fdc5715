import * as z from 'zod';

// What this release writes. Frozen once released: it imports nothing that may change, and any addition, even
// one word of vocabulary, is a new format.

export const FORMAT = 2;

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

export const actType = z.enum([
  'acknowledgment',
  'jurat',
  'oath',
  'affirmation',
  'copy_cert',
  'signature_witnessing',
  'proof',
  'protest',
  'deposition',
  'fact_cert',
  'event_cert',
  'tangible_copy',
  'marriage',
  'vin_check',
  'safe_deposit',
  'other',
]);

const location = z.discriminatedUnion('status', [
  z.strictObject({
    status: z.literal('ok'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0).optional(),
  }),
  z.strictObject({ status: z.literal('unavailable') }),
]);

const zone = {
  utcOffsetMinutes: z.int().min(-720).max(840),
  /** Its IANA name, where the device gave one. */
  timeZone: fieldText.optional(),
};

const whereabouts = z.strictObject({ ...zone, location });

/** What a record keeps of the template: the fields that were on, in order. */
export const recordedField = z.strictObject({
  key: fieldText,
  label: fieldText,
  required: z.literal(true).optional(),
  partial: z.literal(true).optional(),
});

export const commission = z.strictObject({
  fullName: fieldText,
  state: z.string().regex(/^[A-Z]{2}$/),
  /** Some states issue no number, and some commissions run for life. */
  commissionNo: fieldText.optional(),
  commissionExpiry: isoDate.optional(),
});

/** By the key of a field of the notary's own. */
const customValues = z.record(fieldText, fieldText);

const person = z.strictObject({
  id,
  /** Only among `witnesses`, where one without it is a credible witness. */
  role: z
    .enum([
      'witness',
      'mark_witness',
      'document_witness',
      'subscribing_witness',
      'interpreter',
      'proxy',
      'requester',
    ])
    .optional(),
  /** Whom they are there for. */
  forIds: z.array(id).min(1).max(30).optional(),
  firstName: fieldText.optional(),
  middleName: fieldText.optional(),
  lastName: fieldText,
  street: fieldText.optional(),
  city: fieldText.optional(),
  region: fieldText.optional(),
  postal: fieldText.optional(),
  country: fieldText.optional(),
  protectedAddress: z.literal(true).optional(),
  dob: isoDate.optional(),
  phone: fieldText.optional(),
  email: fieldText.optional(),
  idMethod: z.enum(['id', 'personal_knowledge', 'credible_witnesses', 'subscribing_witness', 'none']),
  idType: z
    .enum([
      'drivers_license',
      'state_id',
      'passport',
      'passport_card',
      'military',
      'resident',
      'tribal',
      'consular',
      'inmate',
      'foreign',
      'other',
    ])
    .optional(),
  idTypeOther: fieldText.optional(),
  idNumber: fieldText.optional(),
  idIssuer: fieldText.optional(),
  idIssued: isoDate.optional(),
  idExpires: isoDate.optional(),
  notOnId: z
    .array(z.enum(['idIssued', 'idExpires']))
    .min(1)
    .max(2)
    .optional(),
  /** Says so where `idExpires` is not recorded. */
  idExpired: z.literal(true).optional(),
  idPhoto: imageRef.optional(),
  /** How the ID was read: its barcode, its machine-readable zone, typed, or copied from an earlier entry. */
  source: z.enum(['scan', 'mrz', 'manual', 'copied']),
  /** The signature in a California barcode. */
  idCheck: z.enum(['signed', 'mismatch', 'missing']).optional(),
  sworn: z.boolean().optional(),
  credential: fieldText.optional(),
  signerLocation: fieldText.optional(),
  identityProof: fieldText.optional(),
  customValues,
  signature: imageRef.optional(),
  signedAt: instant.optional(),
  signedWhere: whereabouts.optional(),
  /** Stands for the entry's `place` on this signer's lines. */
  signedPlace: fieldText.optional(),
  signedByMark: z.literal(true).optional(),
  /** The signature is a photo of their line in a paper journal. */
  signedOnPaper: z.literal(true).optional(),
  /** The name above the signature pad, where their ID later gave another form of it. */
  signedAs: fieldText.optional(),
  /** Of what they were shown as they signed. */
  language: z.enum(['en', 'es']).optional(),
  thumbprint: z
    .strictObject({
      image: imageRef,
      finger: z.enum(['right_thumb', 'left_thumb', 'right_index', 'left_index', 'other']),
      consentedAt: instant,
    })
    .optional(),
  noThumbprintReason: fieldText.optional(),
});

/** One signer on one document. Someone who signs in two capacities has two. */
const act = z.strictObject({
  signerId: id,
  /** Absent for someone who signs for themselves. */
  capacity: fieldText.optional(),
  principal: fieldText.optional(),
  /** Part of the entry's `feeCents`. */
  feeCents: cents.optional(),
  /** Present when this act alone was declined. */
  declinedReason: fieldText.optional(),
});

const entryDocument = z.strictObject({
  id,
  title: fieldText,
  /** There was no document, and the title says what the act was for. */
  oral: z.literal(true).optional(),
  actType,
  kind: z.enum(['real_property', 'power_of_attorney', 'other']),
  docDate: isoDate.optional(),
  pages: z.int().min(1).max(9_999).optional(),
  transaction: fieldText.optional(),
  oathGiven: z.boolean().optional(),
  grantee: fieldText.optional(),
  granteeAddress: fieldText.optional(),
  originalGrantee: fieldText.optional(),
  county: fieldText.optional(),
  customValues: customValues.optional(),
  acts: z.array(act).min(1).max(100),
});

export const amounts = z.strictObject({
  /** Notarial fees alone: they are taxed differently from the next two. */
  feeCents: cents.optional(),
  travelFeeCents: cents.optional(),
  otherFeeCents: cents.optional(),
  mileageTenths: z.int().min(0).max(99_999).optional(),
  stampCount: z.int().min(0).max(99).optional(),
});

/** What the editor hands to Submit. Its id is the draft's. */
export const entryContent = z.strictObject({
  id,
  commission,
  /** Which of the notary's commissions that is. */
  commissionId: fieldText.optional(),
  template: z.array(recordedField),
  actType,
  /** Names the act wherever the entry's or a document's type is `other`. */
  actTypeOther: fieldText.optional(),
  label: fieldText.optional(),
  appointmentAt: instant.optional(),
  /** Present when the notary declined to act. */
  declinedReason: noteText.optional(),
  mode: z.enum(['in_person', 'electronic', 'remote']).optional(),
  platform: fieldText.optional(),
  recording: fieldText.optional(),
  /** The first signing, or the time given for a late entry. Absent: when and where it was submitted. */
  performed: whereabouts.extend({ at: instant }).optional(),
  /** Present in a late entry. */
  lateReason: fieldText.optional(),
  /** Where it was submitted. */
  location,
  place: fieldText.optional(),
  amounts,
  notes: noteText.optional(),
  customValues,
  signers: z.array(person).min(1).max(20),
  /** Everyone else who took part. */
  witnesses: z.array(person).max(10),
  documents: z.array(entryDocument).max(200),
});

const recordHead = {
  format: z.literal(FORMAT),
  notaryId: id,
  /** Keeps the server from confirming a guess of the content against its hash. */
  nonce: z.string().regex(/^[0-9a-f]{32}$/),
  ...zone,
};

export const entryRecord = entryContent.extend({
  ...recordHead,
  kind: z.literal('entry'),
  /** Two phones can finish the same draft, so an entry has an id of its own. */
  draftId: id,
  /** The number the phone gave it. The final one is in the ledger. */
  deviceSeq: entryNumber,
  submittedAt: instant,
  /** The day of the act, where it took place. */
  localDate: isoDate,
});

/** A value of the entry itself, of the person or document `ownerId`, or of the act on `line`. */
const fieldChange = z.strictObject({
  ownerId: id.optional(),
  line: z.int().positive().optional(),
  /** The value's key in the record, or the key of a field of the notary's own. */
  key: fieldText,
  /** As text: an ISO date, a word of the vocabulary, digits, `yes` or `no`. Absent: there should be none. */
  value: noteText.optional(),
});

export const correctionContent = z.strictObject({
  text: noteText,
  fields: z.array(fieldChange).min(1).max(200).optional(),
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

export const record = z.discriminatedUnion('kind', [entryRecord, correctionRecord]);

/** A record of any format in the shape of this one. `format` still says how it was written. */
type Upgraded<Schema> = Omit<z.infer<Schema>, 'format'> & { format: number };
export type EntryRecord = Upgraded<typeof entryRecord>;
export type CorrectionRecord = Upgraded<typeof correctionRecord>;
export type JournalRecord = EntryRecord | CorrectionRecord;
