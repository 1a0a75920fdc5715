import { leavingDuty, parseLastDay } from './closing';

test.each([
  ['CA', 'Deliver the journal to the county clerk by Mar 2, 2027.'],
  ['AZ', 'Deliver the journal to the Secretary of State by Apr 30, 2027.'],
  ['DC', 'Deliver the journal to the Mayor.'],
  ['NV', 'Keep the journal until at least Jan 31, 2034.'],
  [
    'HI',
    'Keep the journal until at least Jan 31, 2037. Tell the Attorney General by May 1, 2027 where it is.',
  ],
  ['GA', 'Keep the journal, and ask the office that commissions notaries for how long.'],
])('leaving office in %s on January 31, 2027', (state, duty) => {
  expect(leavingDuty(state, '2027-01-31')).toBe(duty);
});

test.each([
  ['1/5/2027', { value: '2027-01-05' }],
  ['1/6/2027', { error: expect.stringContaining('had expired') }],
  ['1/8/2027', { error: expect.stringContaining('once that day has come') }],
  ['', { error: expect.stringContaining('Enter') }],
])('a last day of “%s”, typed two days after the commission expired', (typed, parsed) => {
  expect(parseLastDay(typed, { commissionExpiry: '2027-01-05' }, '2027-01-07')).toEqual(parsed);
});
