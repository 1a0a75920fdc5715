import fc from 'fast-check';

import { feeCapCents, lineCapsCents, splitFee, STATES } from '.';
import { sum } from '../../lists';
import { ACT_TYPES } from '../../model/vocabulary';

const DECLINED = { declinedReason: 'Blank spaces' };
const document = (actType, ...acts) => ({ actType, kind: 'other', acts });
const deed = (...acts) => ({ actType: 'acknowledgment', kind: 'real_property', acts });
const couple = deed({}, {});

test.each([
  ['TX', [couple], 1100],
  ['TX', [couple, couple], 2200],
  ['TX', [document('jurat', {}, {})], 2000],
  ['TX', [deed(DECLINED, {})], 1000],
  ['PA', [deed({}, {}, {})], 900],
  ['NV', [couple], 2250],
  ['CA', [couple], 3000],
  ['NJ', [deed(DECLINED)], 0],
  ['CA', [couple, document('other', {})], undefined],
  ['CA', [], undefined],
])('the maximum in %s (%#)', (state, documents, cents) => expect(feeCapCents(state, documents)).toBe(cents));

test.each([
  ['a signing’s fee is notarial up to the caps', 'CA', 12500, [couple], [[1500, 1500]], 9500],
  ['a further signature has its lower cap', 'TX', 12500, [couple], [[1000, 100]], 11400],
  ['a fee below the caps is all notarial', 'TX', 600, [couple], [[500, 100]], 0],
  ['an odd cent goes first', 'CA', 1000, [deed({}, {}, {})], [[334, 333, 333]], 0],
  ['a line’s own fee stands', 'CA', 2000, [deed({ feeCents: 0 }), deed({})], [[0], [1500]], 500],
  ['a declined line gets nothing', 'TX', 5000, [deed({ ...DECLINED, feeCents: 900 }, {})], [[0, 1000]], 4000],
  ['a job with no act is all other services', 'CA', 5000, [deed(DECLINED)], [[0]], 5000],
  ['an act with no cap does not swallow the rest', 'CA', 12500, [document('copy_cert', {})], [[1500]], 11000],
  ['with no cap in the state, all is notarial', 'IA', 5000, [couple], [[2500, 2500]], 0],
  ['a closing’s flat fee is notarial', 'NJ', 1500, [couple], [[750, 750]], 0],
  [
    'a closing has no more than its flat fee',
    'NJ',
    15000,
    Array(10).fill(couple),
    Array(10).fill([125, 125]),
    12500,
  ],
])('%s', (_, state, cents, documents, lines, otherCents) => {
  expect(splitFee(state, cents, documents).value).toEqual({
    lines,
    notarialCents: cents - otherCents,
    otherCents,
  });
});

test('the notary’s own rate stands in for a cap that is not known, and for no other', () => {
  expect(splitFee('IA', 15000, [couple], 500).value.lines).toEqual([[500, 500]]);
  expect(splitFee('TX', 15000, [couple], 500).value.lines).toEqual([[1000, 100]]);
});

test('lines that cost more than the job are refused', () => {
  expect(splitFee('CA', 1000, [deed({ feeCents: 1500 })]).error).toMatch(/add up to \$15\.00/);
});

test('any split adds up to the cent, and passes the state’s own check', () => {
  const acts = fc.array(fc.constantFrom({}, {}, DECLINED), { minLength: 1, maxLength: 4 });
  const actType = fc.constantFrom('acknowledgment', 'acknowledgment', 'jurat', ...Object.keys(ACT_TYPES));
  const entry = fc.array(fc.record({ actType, kind: fc.constantFrom('other', 'real_property'), acts }), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(STATES)), fc.nat(20_000), entry, (state, cents, documents) => {
      const { lines, notarialCents, otherCents } = splitFee(state, cents, documents).value;
      expect([sum(lines.flat()), notarialCents + otherCents]).toEqual([notarialCents, cents]);
      expect([...lines.flat(), otherCents].every((part) => Number.isInteger(part) && part >= 0)).toBe(true);
      expect(notarialCents).toBeLessThanOrEqual(feeCapCents(state, documents) ?? cents);
      if (STATES[state].closingFee) return;
      const caps = documents.flatMap((one) => lineCapsCents(state, one));
      expect(lines.flat().filter((fee, at) => fee > caps[at])).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
