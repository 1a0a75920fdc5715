import type { ActDetails, EntryDocument } from '../../src/core/model/entry';

const list = (text: string) => text.split(/,\s*/);

export const FIRST_NAMES = list(`James, Maria, Robert, Linda, Michael, Aisha, David, Mei, José, Susan, Daniel,
  Priya, Thomas, Elena, Marcus, Grace, Andre, Hannah, Luis, Naomi, Kevin, Fatima, Samuel, Ingrid, Victor, Rosa,
  Henry, Yuki, Omar, Claire, Walter, Denise, Tuan, Olivia, Raymond, Zoë, Arjun, Beatrice, Caleb, Dolores, Emeka,
  Frances, Gustavo, Harriet, Isaac, Joyce, Keoni, Lucía, Malik, Nora, Patrick, Renée, Søren, Tamara, Wesley`);

export const LAST_NAMES = list(`Smith, Garcia, Johnson, Nguyen, Williams, Patel, Brown, Kim, Martínez, Davis,
  Chen, Miller, O’Brien, Wilson, Okafor, Anderson, de la Cruz, Taylor, Hernández, Moore, Smith-Jones, Jackson,
  Yamamoto, Thompson, Kowalski, White, Haddad, Lewis, Van der Berg, Robinson, Singh, Walker, McAllister, Young,
  Petrosyan, Allen, Rivera, Wright, Goldberg, Torres, Abernathy, Baptiste, Castellanos, Delgado, Eriksen,
  Fitzgerald, Gutiérrez, Holloway, Ibrahim, Jefferson, Kealoha, Lindqvist, Montgomery, Novak, Ortega, Pham,
  Quintero, Rosenthal, St. Clair, Tanaka, Underwood, Vasquez, Whitfield, Xiong, Yazzie, Zimmerman`);

export const STREETS = list(`Maple Ave, Oak St, Cedar Ln, Mission Blvd, Lakeview Dr, Juniper Ct, Orchard Rd,
  Sycamore Way, Ridgecrest Dr, Alder St, Vineyard Ln, Camino Real, Harbor View Pl, Larkspur Cir`);

export const TOWNS = [
  { city: 'Sacramento', postal: '95818', lat: 38.5566, lng: -121.4927 },
  { city: 'Davis', postal: '95616', lat: 38.5449, lng: -121.7405 },
  { city: 'Roseville', postal: '95661', lat: 38.7521, lng: -121.288 },
  { city: 'Elk Grove', postal: '95624', lat: 38.4088, lng: -121.3716 },
  { city: 'Folsom', postal: '95630', lat: 38.678, lng: -121.1761 },
  { city: 'Woodland', postal: '95695', lat: 38.6785, lng: -121.7733 },
  { city: 'Rancho Cordova', postal: '95670', lat: 38.5891, lng: -121.3027 },
  { city: 'Citrus Heights', postal: '95610', lat: 38.7071, lng: -121.2811 },
];

export const PLACES_AWAY = list(
  'Signer’s home, Title office, Law office, Public library, Care home, Credit union',
);

export const NOTES = [
  'Signer read each page before signing.',
  'Originals returned to the title company by courier.',
  'Daughter present, did not take part.',
  'Loose certificate attached.',
];

export const DECLINED_REASONS = [
  'The name on the ID did not match the document.',
  'The document had blank spaces.',
  'The signer did not seem to understand the document.',
];

export type SampleDocument = Omit<EntryDocument, 'id' | 'acts'> & {
  /** What each of its lines says. */
  act?: Omit<ActDetails, 'signerId'>;
};

const acknowledged = (title: string, kind: SampleDocument['kind'] = 'other'): SampleDocument => ({
  title,
  actType: 'acknowledgment',
  kind,
});
const sworn = (title: string): SampleDocument => ({ title, actType: 'jurat', kind: 'other' });

export const REFINANCE_DOCUMENTS = [
  acknowledged('Deed of Trust', 'real_property'),
  sworn('Signature and Name Affidavit'),
  sworn('Occupancy Affidavit'),
  acknowledged('Compliance Agreement'),
  acknowledged('Errors and Omissions Agreement'),
  sworn('Owner’s Affidavit'),
  sworn('Borrower’s Affidavit'),
  acknowledged('Limited Power of Attorney', 'power_of_attorney'),
  sworn('Survey Affidavit'),
  sworn('Marital Status Affidavit'),
  sworn('Identity Affidavit'),
  acknowledged('Subordination Agreement', 'real_property'),
];

export const SINGLE_DOCUMENTS: SampleDocument[] = [
  acknowledged('Grant Deed', 'real_property'),
  acknowledged('Quitclaim Deed', 'real_property'),
  acknowledged('Durable Power of Attorney', 'power_of_attorney'),
  acknowledged('Advance Health Care Directive'),
  acknowledged('Certification of Trust'),
  acknowledged('Vehicle Title'),
  acknowledged('Bill of Sale'),
  acknowledged('Minor Travel Consent'),
  acknowledged('401(k) Spousal Waiver'),
  acknowledged('Lien Release'),
  sworn('Affidavit of Residency'),
  sworn('Small Estate Affidavit'),
  sworn('DS-3053 Statement of Consent'),
  { title: 'Oath of Office', actType: 'oath', kind: 'other' },
  { title: 'Deposition', actType: 'affirmation', kind: 'other' },
  { title: 'Power of Attorney', actType: 'copy_cert', kind: 'power_of_attorney' },
];
