import { p256 } from '@noble/curves/nist';

import { concatBytes, toBase64, toUtf8 } from '../../src/core/bytes';
import { ADDRESSES } from '../../src/core/capture/signed-license/credential';
import { signedBytes } from '../../src/core/capture/signed-license/signed-bytes';
import { SAMPLE_KEY } from '../license-keys';

/** The elements that the DMV signs, as bits and by name. */
const SIGNED_BITS = Uint8Array.of(0xff, 0x70, 0x60);
const SIGNED = /(?<=^|\dDL|\dID)(DA[CDGIJKQU]|DB[ABC]|DC[GS]).*/gm;

const terms = (values: Record<number, unknown>) =>
  new Map(Object.entries(values).map(([term, value]) => [Number(term), value]));
const address = (text: string) => Uint8Array.of(ADDRESSES.indexOf(text) + 1);

/** Element ZCE for a made-up card, signed with the sample key. */
export async function credentialFor(payload: string, statusIndex = 1): Promise<string> {
  const { encode, Tagged } = await import('cborg');
  const issuer = SAMPLE_KEY.id.replace(/#.*/, '');
  const statusList = 'https://api.uat-credentials.dmv.ca.gov/status/dlid/1/status-lists';
  const message = await signedBytes(
    { issuer, statusList, statusIndex, signedElements: SIGNED_BITS, keyId: SAMPLE_KEY.id },
    payload.match(SIGNED) ?? [],
  );
  const signature = p256.sign(message, SAMPLE_KEY.secret, { prehash: true }).toBytes('compact');
  const credential = terms({
    1: [1, 2],
    157: [118, 164],
    174: terms({ 156: 166, 196: address(statusList), 198: statusIndex }),
    176: terms({ 156: 160, 168: concatBytes(toUtf8('u'), SIGNED_BITS) }),
    180: address(issuer),
    182: terms({
      156: 108,
      204: 1,
      214: 220,
      216: concatBytes(toUtf8('z'), signature),
      218: address(SAMPLE_KEY.id),
    }),
  });
  return toBase64(encode(new Tagged(0xcb1d, [31_000_000, credential])));
}
