import { readCredential } from './credential';
import { signedBytes } from './signed-bytes';
import { fromHex } from '../../bytes';
import { isSame } from '../../model/items/values';
import type { IdCheck } from '../../model/vocabulary';
import { parseLicenseBarcode } from '../license';
import { readValues } from '../license/data-elements';
import { readHeader } from '../license/header';
import { valuesOf } from '../license/subfile';

/** Compressed P-256 points in hex, by verification method. */
export type LicenseKeys = Record<string, string>;

const SIGNED_SINCE = '2025-09-29';
const CREDENTIAL = /^(?:ZC)?ZCE(\S+)/m;
const MANDATORY_ELEMENTS =
  'DAC DAD DAG DAI DAJ DAK DAQ DAU DAY DBA DBB DBC DBD DCA DCB DCD DCF DCG DCS DDE DDF DDG'.split(' ');

const isSet = (bits: Uint8Array, at: number) => ((bits[at >> 3] ?? 0) & (0x80 >> (at % 8))) !== 0;

/** Checks the signature of California's DMV, offline. It rejects only if a library fails to load. */
export async function checkLicenseSignature(
  payload: string,
  keys: LicenseKeys,
): Promise<IdCheck | 'unchecked'> {
  const card = parseLicenseBarcode(payload);
  const header = card.ok && card.fields.idIssuer === 'CA' && readHeader(payload.trimStart());
  if (!header) return 'unchecked';

  const { idIssued = '' } = card.fields;
  const [, encoded] = CREDENTIAL.exec(header.body) ?? [];
  if (!encoded) return idIssued >= SIGNED_SINCE ? 'missing' : 'unchecked';
  const credential = await readCredential(encoded);
  const key = credential && keys[credential.keyId];
  if (!key) return 'unchecked';

  const codes = MANDATORY_ELEMENTS.filter((_, at) => isSet(credential.signedElements, at));
  const elements = header.body.split(/[\r\n]/).filter((element) => codes.includes(element.slice(0, 3)));
  const message = await signedBytes(credential, elements);
  const { p256 } = await import('@noble/curves/nist');
  // The default table would hold up a phone for a second, to speed up checks that never follow.
  p256.Point.BASE.precompute(1);
  const options = { prehash: true, lowS: false, format: 'compact' } as const;
  if (!p256.verify(credential.signature, message, fromHex(key), options)) return 'mismatch';

  // An element that is not signed must not supply a name, number or address under a good signature.
  const signed = readValues(valuesOf(elements), header);
  const vouched = signed.ok && isSame({ ...signed.fields, idIssued }, { ...card.fields, idIssued });
  return vouched ? 'signed' : 'unchecked';
}
