import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { p256 } from '@noble/curves/nist';
import { base58 } from '@scure/base';
import * as z from 'zod';

import { fromRoot } from './expo';
import { runCommand } from '../backend/run-command';
import { toHex } from '../src/core/bytes';
import type { LicenseKeys } from '../src/core/capture/signed-license';
import { ADDRESSES, DMV } from '../src/core/capture/signed-license/credential';

// Replaces the keys that ship with those in the DID document that California's DMV publishes.

const OPTIONS = {
  from: { type: 'string', default: 'https://credentials.dmv.ca.gov/.well-known/did.json' },
  to: { type: 'string', default: fromRoot('src/core/capture/signed-license/dmv-keys.json') },
} as const;

const TIMEOUT_MS = 30_000;
const P256_MULTICODEC = '8024';

const method = z.object({ id: z.string(), publicKeyMultibase: z.string().optional() });
const didDocument = z.object({
  id: z.literal(DMV),
  verificationMethod: z.array(method).default([]),
  assertionMethod: z.array(z.union([z.string(), method])),
});

async function download(address: string) {
  const reply = await fetch(address, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (error: Error) => {
      throw new Error(`${address} could not be fetched: ${((error.cause ?? error) as Error).message}`);
    },
  );
  if (!reply.ok) throw new Error(`${address} answered ${reply.status}.`);
  const { data } = didDocument.safeParse(await reply.json().catch(() => undefined));
  if (!data) throw new Error(`${address} is not the document of ${DMV}.`);
  return data;
}

function pointOf(id: string, multibase = ''): string {
  try {
    const [, point = ''] =
      toHex(base58.decode(multibase.replace(/^z/, ''))).match(`^${P256_MULTICODEC}(.+)`) ?? [];
    return p256.Point.fromHex(point).toHex(true);
  } catch {
    throw new Error(`${id} is not a P-256 key.`);
  }
}

/** Only those that the DMV lists for signing, and names as barcode keys. */
function keysIn({ verificationMethod, assertionMethod }: z.infer<typeof didDocument>): LicenseKeys {
  const whole = (id: string) => id.replace(/^#/, `${DMV}#`);
  const keys = assertionMethod
    .map((each) =>
      typeof each === 'string'
        ? { ...verificationMethod.find(({ id }) => whole(id) === whole(each)), id: each }
        : each,
    )
    .filter(({ id }) => whole(id).startsWith(`${DMV}#vm-vcb-`))
    .map(({ id, publicKeyMultibase }) => [whole(id), pointOf(id, publicKeyMultibase)]);
  if (keys.length === 0) throw new Error('The document lists no barcode key.');
  return Object.fromEntries(keys);
}

function change(id: string, before?: string, after?: string): string {
  if (!after) return 'removed';
  if (!ADDRESSES.includes(id)) return 'unused until credential.ts has its number';
  if (!before) return 'added';
  return before === after ? 'unchanged' : 'CHANGED';
}

runCommand(async () => {
  const { from, to } = parseArgs({ options: OPTIONS }).values;
  const before: LicenseKeys = JSON.parse(await readFile(to, 'utf8'));
  const after = keysIn(await download(from));
  await writeFile(to, `${JSON.stringify(after, null, 2)}\n`);
  for (const id of Object.keys({ ...before, ...after }))
    console.log(`${id}: ${change(id, before[id], after[id])}`);
});
