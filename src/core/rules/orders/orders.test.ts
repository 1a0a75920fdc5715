import { CONFIRMATIONS } from './__tests__/confirmations';
import { splitName } from './people';
import { readOrder } from './read-order';
import { momentOf, parseTime } from './when';

const inSummer = (at) => at >= new Date('2027-03-14T10:00Z') && at < new Date('2027-11-07T09:00Z');
const clock = {
  now: () => new Date('2027-01-09T01:00:00Z'),
  utcOffsetMinutes: (at) => (inSummer(at) ? -420 : -480),
};
const read = (text, clients) => readOrder(text, clock, clients).value;

describe.each(Object.entries(CONFIRMATIONS))('%s', (_, [text, expected, stays]) => {
  test.each([
    ['as sent', text],
    ['with Windows line ends and hard spaces', text.replaceAll('\n', ' \r\n').replaceAll(': ', ':\u00A0')],
    ['quoted', text.replace(/^/gm, '> ')],
  ])('%s', (_how, pasted) => {
    const { unplaced, ...order } = read(pasted);
    expect(order).toEqual(expected);
    for (const words of stays) expect(unplaced.join('\n')).toContain(words);
  });
});

test('only lines that were not placed whole are left', () => {
  expect(read(CONFIRMATIONS['a signing service’s form'][0]).unplaced).toEqual([
    'Loan Amount: $412,000.00',
    'Scanbacks required',
  ]);
});

test.each([
  [
    'Sent: Wednesday, January 6, 2027 4:00 PM\n\nCan you go tomorrow at 9?',
    { date: '2027-01-07', minutes: 540 },
  ],
  [
    'Order Date: 1/7/2027\nDate of Signing: 1/13/2027\nTime of Signing: 1300\nAgent Fee $85.00',
    { date: '2027-01-13', minutes: 780, feeCents: 8500, unplaced: ['Order Date: 1/7/2027'] },
  ],
  [
    'Name of Signers: Li and Mei Wu\nHome Phone: 916-555-0100\nCell Phone: 916-555-0199',
    { unplaced: ['Cell Phone: 916-555-0199'] },
  ],
  ['Signer: Li Wu\nScanbacks Required\nRefinance', { signers: [{ name: 'Li Wu' }] }],
  ['When: 1/8 at 9am', { date: '2027-01-08' }],
  ['When: 1/5 at 9am', { date: '2027-01-05' }],
  ['When: Monday at 9am', { date: '2027-01-11' }],
  ['Fee: $1,250.00', { feeCents: undefined, unplaced: ['Fee: $1,250.00'] }],
  ['Fee: TBD\n\nWe hold back $25 for each slip.', { feeCents: undefined }],
  ['Signer: Li Wu\n\nA $25 deduction applies to errors.', { feeCents: undefined }],
  ['There is a cancellation fee of $40. The job pays $130.', { feeCents: 13000 }],
  ['Fee: $25/hr', { feeCents: undefined, unplaced: ['Fee: $25/hr'] }],
  ['Fee: $125 + $25 scanbacks', { feeCents: 15000 }],
  ['Fee: $125 + $25 if scanned', { feeCents: 12500, unplaced: ['Fee: $125 + $25 if scanned'] }],
  ['Client: Amrock\nSigner 1: Li Wu', { company: 'Amrock', signers: [{ name: 'Li Wu' }] }],
  ['Buyer: Blue Oak LLC by Sam Patel, Manager', { signers: [{ name: 'Sam Patel' }] }],
  ['Original appointment: 1/9/27 2 PM\nNew appointment: 1/11/27 4 PM', { date: '2027-01-11', minutes: 960 }],
  ['When: 1/22 at 7', { date: '2027-01-22', minutes: undefined, unplaced: ['When: 1/22 at 7'] }],
  ['When: tomorrow morning at 6', { minutes: 360 }],
  ['When: tonight at 7', { minutes: 1140 }],
  ['Date: Monday, January 12, 2027', { wrongWeekday: 'Monday, January 12, 2027' }],
  ['Go to 77 Geary St Apt 5 San Francisco 94108.', { place: '77 Geary St Apt 5 San Francisco 94108' }],
  ['Company: HARBOR TITLE, INC.', { company: 'Harbor Title' }],
  ['Client: Zephyr', { company: 'Zephyr', signers: [] }],
  ['Client: Ana Ruiz', { company: undefined, signers: [{ name: 'Ana Ruiz' }] }],
  ['Service: Refinance\nBorrower: N/A', { company: undefined, signers: [] }],
  [
    'Signer: Ana Ruiz\nLoan officer: Bo Lee\nPhone: 916-555-0100',
    { unplaced: ['Loan officer: Bo Lee', 'Phone: 916-555-0100'] },
  ],
  ['Deed of Trust\nNote', { signers: [], unplaced: ['Deed of Trust', 'Note'] }],
])('%j', (text, expected) => expect(read(text, ['Harbor Title', 'Zephyr'])).toMatchObject(expected));

test('PST in July is this phone’s own time', () => {
  const { date, minutes, elsewhere } = read('When: July 9, 2027 2:00 PM PST');
  expect([momentOf(date, minutes, clock), elsewhere]).toEqual(['2027-07-09T21:00:00.000Z', undefined]);
});

test('nothing is no order, and too much is refused', () => {
  expect(readOrder(' \n', clock)).toEqual({ value: undefined });
  expect(readOrder('a'.repeat(10_001), clock).error).toContain('10,000 characters');
});

test.each([
  ['2:30 PM', 870],
  ['230pm', 870],
  ['2', 840],
  ['9', 540],
  ['7:30', undefined],
  ['07:30', 450],
  ['6:00 AM', 360],
  ['noon', 720],
  ['soon', undefined],
])('the time %s', (typed, minutes) => expect(parseTime(typed).value).toBe(minutes));

test.each([
  ['Elena de la Cruz', ['Elena', undefined, 'de la Cruz']],
  ['Samuel T. O’Neil Jr.', ['Samuel', 'T.', 'O’Neil Jr.']],
  ['Ruiz', [undefined, undefined, 'Ruiz']],
])('the name %s', (name, parts) => expect(Object.values(splitName(name))).toEqual(parts));
