import { commissionWarning } from './commission';

test.each([
  ['2027-03-09', undefined],
  ['2027-03-08', { expired: false, text: 'Your commission expires in 60 days' }],
  ['2027-01-07', { expired: false, text: 'Your commission expires today' }],
  ['2027-01-06', { expired: true, text: 'Your commission expired on Jan 6, 2027' }],
  [undefined, undefined],
])('a commission through %s, seen on January 7, 2027', (commissionExpiry, warning) => {
  expect(commissionWarning({ fullName: 'Nora Quill', state: 'OR', commissionExpiry }, '2027-01-07')).toEqual(
    warning,
  );
});
