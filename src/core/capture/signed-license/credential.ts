import * as z from 'zod';

import { fromBase64 } from '../../bytes';

// California's credential is CBOR-LD of one fixed shape, in which numbers stand for terms and addresses.

export interface Credential {
  issuer: string;
  statusList: string;
  statusIndex: number;
  /** One bit for each mandatory element, set where it is signed. */
  signedElements: Uint8Array;
  keyId: string;
}

const CBOR_LD_TAG = 0xcb1d;
const CALIFORNIAS_REGISTRY_ENTRY = 31_000_000;

export const DMV = 'did:web:credentials.dmv.ca.gov';
const DMV_IN_TESTS = 'did:web:uat-credentials.dmv.ca.gov';

const statusList = (issuer: string, list: number) =>
  `${issuer.replace('did:web:', 'https://api.')}/status/dlid/${list}/status-lists`;
const keyIds = (issuer: string, count: number) =>
  Array.from({ length: count }, (_, at) => `${issuer}#vm-vcb-${at + 1}`);

/** The DMV numbers these from 1. */
export const ADDRESSES = [
  DMV,
  ...[1, 2, 3].map((list) => statusList(DMV, list)),
  ...keyIds(DMV, 15),
  DMV_IN_TESTS,
  statusList(DMV_IN_TESTS, 1),
  ...keyIds(DMV_IN_TESTS, 5),
  ...[2, 3].map((list) => statusList(DMV_IN_TESTS, list)),
];

function layout() {
  const terms = <Shape extends z.ZodRawShape>(shape: Shape) =>
    z.preprocess((map) => (map instanceof Map ? Object.fromEntries(map) : null), z.strictObject(shape));
  const bytes = (length: number) => z.instanceof(Uint8Array).refine((value) => value.length === length);
  const address = bytes(1)
    .transform(([number = 0]) => ADDRESSES[number - 1])
    .pipe(z.string());
  /** Its first byte names the base that it was written in. */
  const multibase = (base: string, length: number) =>
    bytes(1 + length)
      .refine(([first]) => first === base.charCodeAt(0))
      .transform((value) => value.slice(1));

  const credential = terms({
    1: z.tuple([z.literal(1), z.literal(2)]),
    157: z.tuple([z.literal(118), z.literal(164)]),
    174: terms({ 156: z.literal(166), 196: address, 198: z.int().nonnegative() }),
    176: terms({ 156: z.literal(160), 168: multibase('u', 3) }),
    180: address,
    182: terms({
      156: z.literal(108),
      204: z.literal(1),
      214: z.literal(220),
      216: multibase('z', 64),
      218: address,
    }),
  });
  return z.tuple([z.literal(CALIFORNIAS_REGISTRY_ENTRY), credential]);
}

/** Undefined for any other layout. */
export async function readCredential(
  base64: string,
): Promise<(Credential & { signature: Uint8Array }) | undefined> {
  const { decode } = await import('cborg');
  try {
    const [, { 174: status, 176: subject, 180: issuer, 182: proof }] = layout().parse(
      decode(fromBase64(base64), { useMaps: true, tags: { [CBOR_LD_TAG]: (content) => content() } }),
    );
    return {
      issuer,
      statusList: status[196],
      statusIndex: status[198],
      signedElements: subject[168],
      keyId: proof[218],
      signature: proof[216],
    };
  } catch {
    return undefined;
  }
}
