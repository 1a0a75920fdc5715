import { readEmail, readCode } from '../credentials';
import { passwordWeakness } from '../new-password';
import { readCommission, toTypedCommission } from '../typed-commission';

describe('a new password', () => {
  const weakness = (password) => passwordWeakness(password, 'rosalind.ferreira@example.com');

  test.each([
    'amber tulip river stone',
    'ambertulipriverstone',
    'xK9#mQ2$vL8@',
    'hupvEw-fodne1-qabjyg',
    'my notary bag is green plaid',
    'ñandú come pan los martes',
    '琥珀色的郁金香在河边的石头旁',
  ])('may be %s', (password) => expect(weakness(password)).resolves.toBeUndefined());

  test.each([
    ['', 'at least 12'],
    ['Tr0ub4dor&3', 'at least 12'],
    ['🔑🔒📕🖋🏠📜', 'at least 12'],
    ['x'.repeat(100_000), 'at most 256'],
    ['chocolate123', 'too easy'],
    ['harrypotter1', 'too easy'],
    ['Password1234!', 'too easy'],
    ['P@ssw0rd2027!!', 'too easy'],
    ['NotaryPublic2027', 'too easy'],
    ['123456789012', 'too easy'],
    ['qwertyuiopasdf', 'too easy'],
    ['1qaz2wsx3edc', 'too easy'],
    ['aaaaaaaaaaaaaaaa', 'too easy'],
    ['            ', 'too easy'],
    ['tulip tulip tulip ', 'too easy'],
    ['RosalindFerreira1!', 'email address'],
    ['rosalind.ferreira@example.com', 'email address'],
  ])('is refused, case %#', (password, reason) => expect(weakness(password)).resolves.toContain(reason));
});

test('an address is read in any case, and without what a paste brings along', () => {
  expect(readEmail('\u200B Ana@Example.COM\n')).toBe('ana@example.com');
  expect(() => readEmail(' ')).toThrow('Enter your email address.');
  expect(() => readEmail('ana@example')).toThrow('name@example.com');
});

test('a reset code is read with any separators', () => {
  expect([' 1234 5678 ', '1234-5678.', '１２３４５６７８'].map(readCode)).toEqual(Array(3).fill('12345678'));
  expect(readCode('1234 5678 9012 3456 7890')).toBe('12345678901234567890');
  expect(() => readCode('1234567')).toThrow('8 digits');
});

describe('a commission', () => {
  const typed = {
    fullName: '  Ana   Núñez ',
    state: 'ca',
    commissionNo: ' 2345678 ',
    commissionExpiry: 'Mar 7, 2031',
  };

  test('is tidied, and survives being edited again', () => {
    const { commission } = readCommission(typed);
    expect(commission).toEqual({
      fullName: 'Ana Núñez',
      state: 'CA',
      commissionNo: '2345678',
      commissionExpiry: '2031-03-07',
    });
    expect(readCommission(toTypedCommission(commission)).commission).toEqual(commission);
  });

  test('needs no number or expiry', () => {
    const { commission } = readCommission({ ...typed, commissionNo: ' ', commissionExpiry: '' });
    expect(commission).toStrictEqual({ fullName: 'Ana Núñez', state: 'CA' });
  });

  test('names every field at fault at once', () => {
    expect(
      readCommission({ fullName: ' ', state: '', commissionNo: '9'.repeat(201), commissionExpiry: '3/7/31' }),
    ).toEqual({
      errors: {
        fullName: 'Enter your name.',
        state: 'Enter the state that commissioned you.',
        commissionNo: 'Use at most 200 characters.',
        commissionExpiry: 'Write the year with four digits.',
      },
    });
  });
});
