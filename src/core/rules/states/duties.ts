import { forState, type StateCode } from './table';

export type Deadline = 'at once' | 'promptly' | { count: number; unit: 'day' | 'business day' | 'month' };

/** Whom something goes to, as they are named inside a sentence. */
export interface Recipient {
  to: string;
  within?: Deadline;
}

/** What a state asks of a journal beyond its entries. What is absent was not found, and may still exist. */
export interface Duties {
  copies?: {
    /** Who may have one, and of what. */
    who?: string;
    within?: Deadline;
    /** The deadline runs from payment, not from the request. */
    fromPayment?: true;
    fee?: { cents: number; per: 'page' | 'copy' | 'certified copy' };
    note?: string;
  };
  /** When a commission ends and is not renewed. */
  leaving?: {
    deliver?: Recipient;
    /** The notary keeps the journal, and tells this office where. */
    tellWhere?: Recipient;
    note?: string;
  };
  death?: { deliver?: Recipient; note?: string };
  loss?: { tell?: Recipient; police?: 'always' | 'if stolen'; onlyFor?: string; note?: string };
  /** The journal itself holds `TITLE_PAGE_ELEMENTS`. */
  titlePage?: true;
  /** The customer is due an itemized list of the fees. */
  receipt?: true;
}

export const TITLE_PAGE_ELEMENTS = [
  'your office address',
  'your signature',
  'a key to its abbreviations',
  'the date of any change to your details',
  'what to do with it if you die',
];

const SECRETARY = 'the Secretary of State';
const COUNTY_CLERK = 'the county clerk';

const days = (count: number): Deadline => ({ count, unit: 'day' });
const businessDays = (count: number): Deadline => ({ count, unit: 'business day' });
const THREE_MONTHS: Deadline = { count: 3, unit: 'month' };

const DUTIES: Partial<Record<StateCode, Duties>> = {
  AZ: {
    copies: { who: 'Anyone may have a certified copy of a public entry.' },
    leaving: { deliver: { to: SECRETARY, within: THREE_MONTHS } },
    death: {
      deliver: { to: SECRETARY, within: THREE_MONTHS },
      note: 'That time starts when a personal representative is appointed.',
    },
    loss: {
      tell: { to: SECRETARY, within: days(10) },
      police: 'if stolen',
      note: 'A journal that someone else got into counts as lost.',
    },
  },
  CA: {
    copies: {
      who: 'Anyone who writes with the parties, the document and its month and year gets that line, or word that there is none.',
      within: businessDays(15),
      fee: { cents: 30, per: 'page' },
      note: 'Your employer may see the entries made for its business.',
    },
    leaving: { deliver: { to: COUNTY_CLERK, within: days(30) } },
    loss: { tell: { to: SECRETARY, within: 'at once' }, note: 'If the police seized it, you have 10 days.' },
  },
  CO: {
    leaving: {
      tellWhere: { to: SECRETARY },
      note: 'You may leave it with the State Archives or your employer instead.',
    },
    death: { note: 'The journal may go to the State Archives.' },
    loss: { tell: { to: SECRETARY, within: days(30) } },
    receipt: true,
  },
  DC: {
    leaving: { deliver: { to: 'the Mayor' } },
    death: { deliver: { to: 'the Mayor' } },
    loss: { tell: { to: 'the Mayor', within: 'promptly' } },
  },
  DE: { loss: { tell: { to: 'the state', within: 'promptly' } } },
  FL: {
    loss: {
      tell: { to: 'the Department of State', within: days(7) },
      police: 'always',
      onlyFor: 'online acts',
    },
  },
  HI: {
    leaving: { tellWhere: { to: 'the Attorney General', within: days(90) } },
    death: { deliver: { to: 'the Attorney General or a repository' } },
  },
  IL: {
    copies: {
      who: 'You may give one line, with barred details removed, to someone who writes with the parties, the document and its month and year.',
    },
    death: { deliver: { to: SECRETARY } },
    loss: { tell: { to: SECRETARY, within: businessDays(10) } },
    titlePage: true,
    receipt: true,
  },
  KS: {
    leaving: { tellWhere: { to: SECRETARY } },
    death: { note: `A representative keeps the journal, or sends it to a repository or ${SECRETARY}.` },
    loss: { tell: { to: SECRETARY, within: 'promptly' } },
  },
  MD: { copies: { fee: { cents: 600, per: 'certified copy' }, note: 'A plain copy is $2.00.' } },
  MO: {
    copies: {
      who: `The journal is open to the police, to a subpoena and to ${SECRETARY}.`,
      fee: { cents: 100, per: 'copy' },
      note: 'The Secretary of State pays nothing.',
    },
    leaving: { deliver: { to: SECRETARY, within: days(30) } },
    death: { deliver: { to: SECRETARY } },
    loss: { tell: { to: SECRETARY, within: days(10) }, police: 'if stolen' },
  },
  MS: {
    leaving: { deliver: { to: 'the circuit clerk' } },
    death: { deliver: { to: 'the circuit clerk' } },
    titlePage: true,
  },
  MT: {
    copies: {
      who: 'A signed request that names the signer, the document and its month and year gets that entry alone.',
    },
    leaving: { note: 'The journal may go to an approved repository.' },
  },
  NJ: {
    leaving: { note: 'You may send it to the Department of the Treasury instead.' },
    loss: { tell: { to: 'the State Treasurer', within: days(10) } },
  },
  NM: {
    copies: { who: 'The public and the State Ethics Commission may see the journal, as a PDF.' },
    leaving: { note: 'You may hand it over as a PDF instead.' },
    loss: { tell: { to: SECRETARY, within: 'promptly' } },
  },
  NV: {
    copies: {
      who: 'Anyone may have a certified copy.',
      fee: { cents: 750, per: 'certified copy' },
      note: `Entries of electronic acts go to ${SECRETARY} within 10 days of a request.`,
    },
    loss: { tell: { to: SECRETARY }, police: 'always' },
  },
  NY: { copies: { who: `The journal is open to ${SECRETARY}, and to others where necessary.` } },
  OR: {
    leaving: { note: `If your commission is revoked, deliver it to ${SECRETARY} within 30 days.` },
    death: { deliver: { to: SECRETARY } },
    loss: { note: `You may send ${SECRETARY} a sworn notice.` },
  },
  PA: {
    copies: {
      who: 'Anyone may have a certified copy, or ask aloud to read the journal while you are present.',
      within: days(15),
    },
    leaving: { deliver: { to: 'the recorder of deeds', within: days(30) } },
    loss: { tell: { to: 'the Department of State', within: 'promptly' } },
    titlePage: true,
    receipt: true,
  },
  TX: {
    copies: {
      who: 'Anyone may have a certified copy, with barred details removed.',
      within: businessDays(10),
      fromPayment: true,
      fee: { cents: 100, per: 'page' },
    },
    leaving: { note: `If you resign or are removed, ${COUNTY_CLERK} collects it.` },
    death: { deliver: { to: COUNTY_CLERK } },
    loss: { tell: { to: SECRETARY, within: 'at once' }, police: 'if stolen', onlyFor: 'online acts' },
  },
  UT: {
    copies: {
      who: 'Someone who proves who they are and names the act gets that entry alone.',
      note: 'They sign a journal entry for it.',
    },
  },
  VA: {
    leaving: { note: 'Keep the entries of electronic acts for 5 years.' },
    loss: {
      tell: { to: 'the Secretary of the Commonwealth', within: 'at once' },
      police: 'if stolen',
      onlyFor: 'electronic acts',
    },
  },
  WY: {
    copies: { who: `The journal is open to the police, to a subpoena and to ${SECRETARY}.` },
    death: { note: `The journal may go to ${SECRETARY}.` },
    loss: { tell: { to: SECRETARY, within: 'promptly' } },
  },
};

export const dutiesOf = (code: string): Duties => forState(DUTIES, code) ?? {};
