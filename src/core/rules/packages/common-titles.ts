import { keysOf } from '../../lists';
import type { ActType } from '../../model/vocabulary';
import { plainWords } from '../typing/plain-words';

/** Each with the act it usually takes. The most frequent come first, and are offered first. */
const COMMON_TITLES = {
  'Power of Attorney': 'acknowledgment',
  Affidavit: 'jurat',
  'Vehicle Title': 'acknowledgment',
  'Quitclaim Deed': 'acknowledgment',
  'Bill of Sale': 'acknowledgment',
  'Minor Travel Consent': 'acknowledgment',

  'Deed of Trust': 'acknowledgment',
  Mortgage: 'acknowledgment',
  'Grant Deed': 'acknowledgment',
  'Warranty Deed': 'acknowledgment',
  'Interspousal Transfer Deed': 'acknowledgment',
  'Transfer on Death Deed': 'acknowledgment',
  'Deed of Reconveyance': 'acknowledgment',
  'Subordination Agreement': 'acknowledgment',
  'Loan Modification Agreement': 'acknowledgment',
  'Declaration of Homestead': 'acknowledgment',
  'Release of Lien': 'acknowledgment',
  Easement: 'acknowledgment',
  'Lease Agreement': 'acknowledgment',

  'Compliance Agreement': 'acknowledgment',
  'Errors and Omissions Agreement': 'acknowledgment',
  'Correction Agreement': 'acknowledgment',
  'Indemnity Agreement': 'acknowledgment',
  'Signature and Name Affidavit': 'jurat',
  'Occupancy Affidavit': 'jurat',
  'Borrower’s Affidavit': 'jurat',
  'Owner’s Affidavit': 'jurat',
  'Seller’s Affidavit': 'jurat',
  'Identity Affidavit': 'jurat',
  'Marital Status Affidavit': 'jurat',
  'Financial Status Affidavit': 'jurat',
  'Survey Affidavit': 'jurat',
  'FIRPTA Affidavit': 'jurat',

  'Durable Power of Attorney': 'acknowledgment',
  'Medical Power of Attorney': 'acknowledgment',
  'Limited Power of Attorney': 'acknowledgment',
  'Advance Health Care Directive': 'acknowledgment',
  'HIPAA Authorization': 'acknowledgment',
  'Living Will': 'acknowledgment',
  'Living Trust': 'acknowledgment',
  'Certification of Trust': 'acknowledgment',
  'Self-Proving Affidavit': 'jurat',
  'Small Estate Affidavit': 'jurat',
  'Affidavit of Heirship': 'jurat',

  'Odometer Disclosure': 'jurat',
  'Affidavit of Residency': 'jurat',
  'Affidavit of Support': 'jurat',
  'Passport Consent (DS-3053)': 'jurat',
  'Spousal Consent': 'acknowledgment',
  'Prenuptial Agreement': 'acknowledgment',
  'Settlement Agreement': 'acknowledgment',
  'Certified Copy': 'copy_cert',
  'Oath of Office': 'oath',
} satisfies Record<string, ActType>;

export type CommonTitle = keyof typeof COMMON_TITLES;

export const commonDocument = (title: CommonTitle) => ({ title, actType: COMMON_TITLES[title] });

export const COMMON_DOCUMENTS = keysOf(COMMON_TITLES).map(commonDocument);

const BY_WORDS = new Map(COMMON_DOCUMENTS.map((document) => [plainWords(document.title), document]));

/** Takes a title as `plainWords` leaves it. */
export const commonDocumentCalled = (words: string) => BY_WORDS.get(words);
