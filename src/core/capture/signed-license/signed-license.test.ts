import { checkLicenseSignature } from '.';
import SHIPPED_KEYS from './dmv-keys.json';
import { DEV_LICENSE_KEYS, SAMPLE_KEY } from '../../../../dev/license-keys';
import { SAMPLE_LICENSES } from '../../../../dev/samples/licenses';
import { credentialFor } from '../../../../dev/samples/sign-license';
import { fromBase64, toBase64 } from '../../bytes';
import { card, IIN } from '../license/__tests__/cards';

const SIGNED = SAMPLE_LICENSES.signed.payload;
const CREDENTIAL = /(?<=ZCE)\S+/;
const check = (payload, keys = DEV_LICENSE_KEYS) => checkLicenseSignature(payload, keys);
const signedAgain = async (payload, index) =>
  payload.replace(CREDENTIAL, await credentialFor(payload, index));

test('a signed card passes, whatever order its values give the blank nodes', async () => {
  expect(await check(SIGNED)).toBe('signed');
  for (const index of [0, 7, 300, 70_000, 3_866_524_935])
    expect(await check(await signedAgain(SIGNED, index))).toBe('signed');
});

test.each([
  ['a first name', 'CLARA', 'CARLA'],
  ['a last name', 'MODELLO', 'MODELLA'],
  ['a number', 'Y3058214', 'Y3058215'],
  ['a street', '2570 ALDER', '2571 ALDER'],
  ['a birth date', '07191986', '07191976'],
  ['an expiry', '07192046', '07192047'],
  ['a name put before the signed one', '\nDCS', '\nDCSOTHER\nDCS'],
])('%s that the DMV did not sign is a mismatch', async (_, from, to) => {
  expect(await check(SIGNED.replace(from, to))).toBe('mismatch');
});

test('a good signature does not vouch for a name from an element that is not signed', async () => {
  const oneName = await signedAgain(SIGNED.replace('DACCLARA', 'DACNONE'));
  expect(await check(oneName)).toBe('signed');
  expect(await check(oneName.replace('\nDCA', '\nDCTOTHER\nDCA'))).toBe('unchecked');
});

test('no changed byte of what the credential says passes, or throws', async () => {
  const bytes = fromBase64(SIGNED.match(CREDENTIAL)[0]);
  const results = new Set();
  for (const at of bytes.keys()) {
    const changed = bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));
    results.add(await check(SIGNED.replace(CREDENTIAL, toBase64(changed))));
  }
  expect(results).toEqual(new Set(['mismatch', 'unchecked']));
});

test.each([
  ['missing', 'a card of the first day of signing', card({ DBD: '09292025' })],
  ['missing', 'a card whose signature was taken out', SIGNED.replace(CREDENTIAL, '')],
  ['unchecked', 'a card of the day before', card({ DBD: '09282025' })],
  ['unchecked', 'another state’s card', card({ DBD: '09292025' }, { iin: IIN.CO })],
  ['unchecked', 'a layout that is not known', SIGNED.replace(CREDENTIAL, 'v2:abc')],
  ['unchecked', 'what is no license', SAMPLE_LICENSES.notALicense.payload],
])('%s: %s', async (result, _, payload) => expect(await check(payload)).toBe(result));

test('only the key that the card names will do, and no test key ships', async () => {
  expect(await check(SIGNED, SHIPPED_KEYS)).toBe('unchecked');
  expect(await check(SIGNED, { [SAMPLE_KEY.id]: Object.values(SHIPPED_KEYS)[0] })).toBe('mismatch');
  for (const id of Object.keys(SHIPPED_KEYS)) expect(id).toMatch(/^did:web:credentials\.dmv\.ca\.gov#/);
});
