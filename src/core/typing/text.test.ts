import { readCommission } from '../account/typed-commission';
import { parseLine } from './text';

const READERS = {
  'an entry’s field': (typed) => parseLine(typed).value,
  'a notary’s name': (fullName) => readCommission({ fullName, state: 'CA' }).commission?.fullName,
};

describe.each(Object.entries(READERS))('%s', (_name, read) => {
  test('keeps what the notary meant', () => {
    expect(read('Mª José, 12½ Oak™')).toBe('Mª José, 12½ Oak™');
  });

  test('loses what a paste brought along', () => {
    expect(read('\u200E Ｏａｋ\u00A0 O\uFB03ce\u200B ')).toBe('Oak Office');
  });

  test('is refused past the limit', () => {
    expect(read('a'.repeat(201))).toBeUndefined();
  });
});
