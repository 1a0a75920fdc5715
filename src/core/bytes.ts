import { fromByteArray as toBase64, toByteArray as fromBase64 } from 'base64-js';

import type { Cryptography } from './ports/cryptography';

export { bytesToHex as toHex, concatBytes, hexToBytes as fromHex } from '@noble/hashes/utils';
export { fromBase64, toBase64 };

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toUtf8 = (text: string): Uint8Array => encoder.encode(text);
export const fromUtf8 = (bytes: Uint8Array): string => decoder.decode(bytes);

export const toDataUrl = (cryptography: Cryptography, type: string, bytes: Uint8Array): string =>
  `data:${type};base64,${cryptography.toBase64(bytes)}`;
