import fc from 'fast-check';

import { formatRecoveryKey, newRecoveryKey, readRecoveryKey } from './recovery-key';

const keyFrom = (bytes) => newRecoveryKey({ randomBytes: () => bytes });
const anyKey = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(keyFrom);
const forSomeKeys = (check) => fc.assert(fc.property(anyKey, check), { seed: 4, numRuns: 40 });
const EXAMPLE = keyFrom(Uint8Array.from({ length: 32 }, (_, index) => index));

test('the format is the one in docs/security.md', () => {
  expect(formatRecoveryKey(EXAMPLE)).toBe('JT63-836Y-20R0-CANW-EWFN-JKNN-W807-C2NF');
});

test.each([
  ['as printed', (text) => text],
  ['in lower case', (text) => text.toLowerCase()],
  ['with no dashes', (text) => text.replaceAll('-', '')],
  [
    'with spaces, line breaks and long dashes',
    (text) => ` ${text.replace('-', '\n').replaceAll('-', ' – ')}\u200B `,
  ],
  [
    'in full-width characters',
    (text) => text.replace(/\w/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
  ],
  ['with look-alike letters', (text) => text.replace(/[012568V]/g, (c) => 'olZSGBu'['012568V'.indexOf(c)])],
])('a key is read %s', (_, retype) => {
  forSomeKeys((key) => {
    expect(readRecoveryKey(retype(formatRecoveryKey(key)))).toBe(key);
  });
});

test('every wrong, swapped, missing or doubled character is called a typo', () => {
  const typos = [...EXAMPLE].flatMap((character, index) => {
    const [before, after] = [EXAMPLE.slice(0, index), EXAMPLE.slice(index + 1)];
    return [
      ...[...'0123456789ACEFHJKMNPRTVWXY'].map((other) => before + other + after),
      before + after.charAt(0) + character + after.slice(1),
      before + after,
      before + character + character + after,
    ];
  });
  for (const typed of typos.filter((text) => text !== EXAMPLE)) {
    expect(() => readRecoveryKey(typed)).toThrow('typo');
  }
});

test('nothing typed is not a typo', () => {
  expect(() => readRecoveryKey(' - ')).toThrow('Enter your recovery key.');
});
