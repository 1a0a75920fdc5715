import { commonDocument, type CommonTitle } from './common-titles';
import type { DocumentPackage } from '../../model/settings';
import { plainWords } from '../typing/plain-words';

// A starter keeps its id once added, so that it is not offered again under a new name.
const starter = (id: string, name: string, titles: CommonTitle[]): DocumentPackage => ({
  id,
  name,
  documents: titles.map(commonDocument),
});

export const STARTERS = [
  starter('71835f1a-9f3d-4d52-beea-dead60ae219d', 'Refinance', [
    'Deed of Trust',
    'Signature and Name Affidavit',
    'Occupancy Affidavit',
    'Compliance Agreement',
    'Errors and Omissions Agreement',
    'Correction Agreement',
    'Borrower’s Affidavit',
    'Owner’s Affidavit',
    'Identity Affidavit',
    'Marital Status Affidavit',
    'Financial Status Affidavit',
    'Survey Affidavit',
  ]),
  starter('948d33c3-8435-4926-b21b-dcf413f348eb', 'Purchase', [
    'Deed of Trust',
    'Signature and Name Affidavit',
    'Occupancy Affidavit',
    'Compliance Agreement',
    'Errors and Omissions Agreement',
    'Borrower’s Affidavit',
    'Identity Affidavit',
  ]),
  starter('effd4c5d-633d-4858-b620-4f974de45bfe', 'Sale', [
    'Warranty Deed',
    'Seller’s Affidavit',
    'FIRPTA Affidavit',
    'Signature and Name Affidavit',
    'Compliance Agreement',
    'Bill of Sale',
  ]),
  starter('7edd85a5-e1ab-475d-a067-fd3d41702e65', 'HELOC', [
    'Deed of Trust',
    'Signature and Name Affidavit',
    'Owner’s Affidavit',
    'Compliance Agreement',
  ]),
  starter('7b69cdb1-f19f-42cf-94ae-28c742eaedff', 'Power of attorney', [
    'Durable Power of Attorney',
    'Medical Power of Attorney',
    'HIPAA Authorization',
  ]),
  starter('84699806-9aa4-4b75-8466-abfba3f8fc35', 'Vehicle title', [
    'Vehicle Title',
    'Bill of Sale',
    'Odometer Disclosure',
  ]),
];

export const startersToOffer = (packages: DocumentPackage[] = []): DocumentPackage[] =>
  STARTERS.filter(
    ({ id, name }) => !packages.some((own) => own.id === id || plainWords(own.name) === plainWords(name)),
  );
