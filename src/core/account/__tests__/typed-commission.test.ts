import { SAMPLE_COMMISSION } from '../../../../dev/samples/entries';
import { toTypedRenewal } from '../typed-commission';

test('a renewal starts where the running term ends, unless that is far off', () => {
  const startAfter = (commissionExpiry) =>
    toTypedRenewal({ ...SAMPLE_COMMISSION, commissionExpiry }, '2027-01-07').startsOn;
  expect(['2026-12-01', '2027-02-28', '2030-01-01', undefined].map(startAfter)).toEqual([
    'Dec 2, 2026',
    'Mar 1, 2027',
    'Jan 7, 2027',
    'Jan 7, 2027',
  ]);
});
