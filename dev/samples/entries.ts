import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { fullSizeThumbprintPng, photoSizedBytes, signatureSvg, thumbprintPng } from './images';
import { seededRandom, type Random } from './random';
import {
  DECLINED_REASONS,
  FIRST_NAMES,
  LAST_NAMES,
  NOTES,
  PLACES_AWAY,
  REFINANCE_DOCUMENTS,
  SINGLE_DOCUMENTS,
  STREETS,
  TOWNS,
  type SampleDocument,
} from './vocabulary';
import type { Commission, EntryContent, Person } from '../../src/core/model/entry';
import type { Journal } from '../../src/core/model/journal';
import type { JournalEntry } from '../../src/core/model/source';
import { DEFAULT_TEMPLATE, snapshotOf } from '../../src/core/model/template';
import type { SettableClock } from '../node/clock';

const FEE_PER_ACT_CENTS = 1_500;

export const SAMPLE_COMMISSION: Commission = {
  fullName: 'Dana Whitlock',
  state: 'CA',
  commissionNo: '2468013',
  commissionExpiry: `${new Date().getFullYear() + 3}-06-30`,
};

/** What to fix about a sample. The seed decides the rest. */
export interface SampleOptions extends Partial<Omit<EntryContent, 'signers' | 'documents'>> {
  signers?: Partial<Person>[];
  /** Titles, or documents. Every signer signs each. */
  documents?: (string | SampleDocument)[];
  thumbprints?: boolean;
  /** Thumbprints weigh what real ones do. */
  fullSize?: boolean;
  /** The share of signers with an ID photo. At full size it is a tenth unless given. */
  photoShare?: number;
  /** Each line has its own fee, as the editor gives it. */
  lineFees?: boolean;
}

type ImageStore = Pick<Journal, 'commission'> & { drafts: Pick<Journal['drafts'], 'addImage'> };

function samplePerson(random: Random): Person {
  const { city, postal } = random.pick(TOWNS);
  const issued = new Date().getFullYear() - random.int(2, 4);
  const day = `0${random.int(1, 9)}-${random.int(10, 28)}`;
  const hasLicense = random.chance(0.88);
  return {
    id: random.id(),
    firstName: random.pick(FIRST_NAMES),
    middleName: random.chance(0.3) ? random.pick(FIRST_NAMES) : undefined,
    lastName: random.pick(LAST_NAMES),
    street: `${random.int(12, 9800)} ${random.pick(STREETS)}`,
    city,
    region: 'CA',
    postal,
    phone: random.chance(0.6) ? `(916) 555-01${random.digits(2)}` : undefined,
    idMethod: 'id',
    idType: hasLicense ? 'drivers_license' : 'passport',
    idNumber: hasLicense ? random.pick([...'ABCDEFNY']) + random.digits(7) : random.digits(9),
    idIssuer: hasLicense ? 'CA' : 'U.S. Department of State',
    idIssued: `${issued}-${day}`,
    idExpires: `${issued + (hasLicense ? 5 : 10)}-${day}`,
    source: hasLicense ? 'scan' : 'manual',
    customValues: {},
  };
}

function sampleDocuments(random: Random): SampleDocument[] {
  if (random.chance(0.12)) return REFINANCE_DOCUMENTS.slice(0, random.int(4, 8));
  return [
    ...new Set(Array.from({ length: random.pick([1, 1, 1, 2, 3]) }, () => random.pick(SINGLE_DOCUMENTS))),
  ];
}

/** An entry ready for Submit, with its images stored in the journal. A seed gives one entry id. */
export async function sampleEntry(
  journal: ImageStore,
  seed: number,
  options: SampleOptions = {},
): Promise<EntryContent> {
  const random = seededRandom(seed);
  const {
    id = random.id(),
    signers: named,
    documents: titled,
    thumbprints,
    fullSize,
    photoShare = fullSize ? 0.1 : 0,
    lineFees,
    ...fixed
  } = options;
  const documents = (titled ?? sampleDocuments(random)).map((one): SampleDocument =>
    typeof one === 'string' ? { title: one, actType: 'acknowledgment', kind: 'other' } : one,
  );
  const signedAt = fixed.appointmentAt ?? new Date().toISOString();

  const signers: Person[] = [];
  for (const given of named ?? (random.chance(0.25) ? [{}, {}] : [{}])) {
    const signer = { ...samplePerson(random), ...given };
    signers.push(signer);
    if (fixed.declinedReason) continue;

    const svg = signatureSvg(`${signer.firstName ?? ''} ${signer.lastName}`.trim(), random);
    signer.signature = await journal.drafts.addImage(id, svg, 'image/svg+xml');
    signer.signedAt = signedAt;
    if (thumbprints ?? documents.some(({ kind }) => kind !== 'other')) {
      const png = (fullSize ? fullSizeThumbprintPng : thumbprintPng)(random);
      const image = await journal.drafts.addImage(id, png, 'image/png');
      signer.thumbprint = { image, finger: 'right_thumb', consentedAt: signedAt };
    }
    if (photoShare && random.chance(photoShare))
      signer.idPhoto = await journal.drafts.addImage(id, photoSizedBytes(random), 'image/jpeg');
  }

  const town = random.pick(TOWNS);
  const nearby = (degrees: number) => Number((degrees + random.between(-0.02, 0.02)).toFixed(6));
  const isAway = random.chance(0.6);
  const acts = fixed.declinedReason ? 0 : Math.min(signers.length * documents.length, 60);
  const lineFee = lineFees && acts > 0 && { feeCents: FEE_PER_ACT_CENTS };
  return {
    id,
    commission: (await journal.commission()) ?? SAMPLE_COMMISSION,
    template: snapshotOf(DEFAULT_TEMPLATE),
    actType: documents[0]?.actType ?? 'acknowledgment',
    location: { status: 'ok', lat: nearby(town.lat), lng: nearby(town.lng), accuracyM: random.int(4, 35) },
    place: `${isAway ? random.pick(PLACES_AWAY) : 'Office'}, ${town.city}`,
    amounts: {
      feeCents: acts * FEE_PER_ACT_CENTS,
      stampCount: acts,
      ...(isAway && { travelFeeCents: 500 * random.int(4, 15), mileageTenths: random.int(18, 460) }),
    },
    notes: random.chance(0.2) ? random.pick(NOTES) : undefined,
    customValues: {},
    signers,
    witnesses: [],
    documents: documents.map(({ act, ...one }) => ({
      ...one,
      id: random.id(),
      acts: signers.map((signer) => ({ signerId: signer.id, ...lineFee, ...act })),
    })),
    ...fixed,
  };
}

/** Two borrowers and twelve documents: 24 acts. */
export const sampleRefinance = (journal: ImageStore, seed: number, options: SampleOptions = {}) =>
  sampleEntry(journal, seed, {
    label: 'Refinance',
    signers: [
      { firstName: 'Jordan', middleName: undefined, lastName: 'Specimen' },
      { firstName: 'Avery', middleName: undefined, lastName: 'Specimen' },
    ],
    documents: REFINANCE_DOCUMENTS,
    ...options,
  });

export interface SampleJournal {
  count: number;
  seed?: number;
  /** The journal's clock. With it, the entries are spread over the office hours of the last `days`. */
  clock?: SettableClock;
  days?: number;
}

/** Submits varied entries, oldest first. Of every 25, one is the refinance, one declined and one corrected. */
export async function recordSamples(journal: Journal, { count, seed = 1, clock, days = 150 }: SampleJournal) {
  const random = seededRandom(seed);
  const moments = Array.from({ length: count }, () =>
    new Date(Date.now() - random.int(1, days) * millisecondsInDay).setHours(
      random.int(9, 17),
      random.int(0, 59),
    ),
  ).sort((one, other) => one - other);

  const entries: JournalEntry[] = [];
  for (const [index, moment] of moments.entries()) {
    clock?.set(new Date(moment));
    const place = index % 25;
    const content = await (place === 2 ? sampleRefinance : sampleEntry)(journal, random.int(0, 2 ** 31), {
      id: random.id(),
      lineFees: true,
      ...(clock && { appointmentAt: new Date(moment - 5 * millisecondsInMinute).toISOString() }),
      ...(place === 0 && { signers: [{ lastName: 'Specimen' }] }),
      ...(place === 10 && { declinedReason: random.pick(DECLINED_REASONS) }),
    });
    const entry = await journal.submit(content);
    entries.push(entry);
    if (place === 7) {
      await journal.correct(entry.record.id, {
        text: 'Parking was left out.',
        amounts: { otherFeeCents: 600 },
      });
    }
  }
  clock?.set();
  return entries;
}
