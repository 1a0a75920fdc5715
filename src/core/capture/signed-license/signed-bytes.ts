import { sha256 } from '@noble/hashes/sha2';

import type { Credential } from './credential';
import { concatBytes, toBase64, toHex, toUtf8 } from '../../bytes';

// What the ecdsa-xi-2023 suite of W3C's Verifiable Credential Barcodes signs.

const TYPE = '<http://www.w3.org/1999/02/22-rdf-syntax-ns#type>';
const INTEGER = '<http://www.w3.org/2001/XMLSchema#integer>';
const security = (term: string) => `<https://w3id.org/security#${term}>`;
const credentials = (term: string) => `<https://www.w3.org/2018/credentials#${term}>`;
const barcodes = (term: string) => `<https://w3id.org/vc-barcodes#${term}>`;

const proofStatements = ({ keyId }: Credential) => [
  `_:proof ${TYPE} ${security('DataIntegrityProof')}`,
  `_:proof ${security('cryptosuite')} "ecdsa-xi-2023"^^${security('cryptosuiteString')}`,
  `_:proof ${security('proofPurpose')} ${security('assertionMethod')}`,
  `_:proof ${security('verificationMethod')} <${keyId}>`,
];

function credentialStatements({ issuer, statusList, statusIndex, signedElements }: Credential) {
  const base64Url = toBase64(signedElements).replaceAll('+', '-').replaceAll('/', '_');
  return [
    `_:card ${TYPE} ${credentials('VerifiableCredential')}`,
    `_:card ${TYPE} ${barcodes('OpticalBarcodeCredential')}`,
    `_:card ${credentials('issuer')} <${issuer}>`,
    `_:card ${credentials('credentialStatus')} _:status`,
    `_:card ${credentials('credentialSubject')} _:subject`,
    `_:status ${TYPE} ${barcodes('TerseBitstringStatusListEntry')}`,
    `_:status ${barcodes('terseStatusListBaseUrl')} <${statusList}>`,
    `_:status ${barcodes('terseStatusListIndex')} "${statusIndex}"^^${INTEGER}`,
    `_:subject ${TYPE} ${barcodes('AamvaDriversLicenseScannableInformation')}`,
    `_:subject ${barcodes('protectedComponentIndex')} "u${base64Url}"^^${security('multibase')}`,
  ];
}

/** The library's own needs WebCrypto, which Hermes lacks. */
function createMessageDigest() {
  const hash = sha256.create();
  return { update: (text: string) => void hash.update(toUtf8(text)), digest: () => toHex(hash.digest()) };
}

async function canonicalHash(statements: string[]): Promise<Uint8Array> {
  const { canonize } = await import('rdf-canonize');
  const canonical = await canonize(statements.map((statement) => `${statement} .\n`).join(''), {
    algorithm: 'RDFC-1.0',
    inputFormat: 'application/n-quads',
    createMessageDigest,
  });
  return sha256(toUtf8(canonical));
}

/** Each element is its code and value, padding and all. */
export async function signedBytes(credential: Credential, elements: string[]): Promise<Uint8Array> {
  const lines = elements.map((element) => `${element}\n`).sort();
  return concatBytes(
    await canonicalHash(proofStatements(credential)),
    await canonicalHash(credentialStatements(credential)),
    sha256(sha256(toUtf8(lines.join('')))),
  );
}
