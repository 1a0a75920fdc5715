import { parseReceiptCode, parseServerKeys } from './trusted-input';

const CODE = '841c182d7e748c39c79f05edd1b0faae92be049ae7f5b07db6beff0cab9ec967';
const grouped = (separator) => CODE.match(/.{8}/g).join(separator);

test.each([
  CODE.toUpperCase(),
  grouped(' '),
  grouped('-'),
  grouped('\u00A0\n'),
  `Receipt code:  ${grouped(' ')} `,
  CODE.replace('ff', 'ﬀ'),
])('reads the receipt code %j', (typed) => expect(parseReceiptCode(typed)).toEqual({ value: CODE }));

test('a blank receipt code is none, and a mistyped one is refused', () => {
  expect(parseReceiptCode('  ')).toEqual({});
  for (const typed of [CODE.slice(1), CODE.replace('0', 'O')])
    expect(parseReceiptCode(typed).error).toMatch('64 characters');
});

test('reads a key file that Notepad saved, and refuses any other file', () => {
  const keys = { keys: [{ keyId: CODE.slice(0, 16), publicKey: CODE }] };
  expect(parseServerKeys(`\uFEFF${JSON.stringify(keys)}\r\n`)).toEqual(keys);
  for (const text of ['', '{"keys":[]}', '<html>'])
    expect(() => parseServerKeys(text)).toThrow('not a server-key.json');
});
