import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { base58, hex } from '@scure/base';

import { SAMPLE_KEY } from '../dev/license-keys';

const DMV = 'did:web:credentials.dmv.ca.gov';
const BEFORE = { [`${DMV}#vm-vcb-1`]: 'old', [`${DMV}#vm-vcb-4`]: 'withdrawn' };

const key = (id, bytes = `8024${SAMPLE_KEY.point}`) => ({
  id,
  type: 'Multikey',
  publicKeyMultibase: `z${base58.encode(hex.decode(bytes))}`,
});

/** Runs the command against a server of the test's own. */
async function refreshFrom(document, status = 200) {
  const server = createServer((_, reply) => reply.writeHead(status).end(JSON.stringify(document)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const folder = mkdtempSync(join(tmpdir(), 'sealbook-keys-'));
  const file = join(folder, 'keys.json');
  writeFileSync(file, JSON.stringify(BEFORE));

  const options = ['--from', `http://127.0.0.1:${server.address().port}/did.json`, '--to', file];
  const result = await new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'tools/refresh-dmv-keys.ts', ...options],
      (error, out, err) =>
        resolve({ status: error?.code ?? 0, said: out + err, keys: JSON.parse(readFileSync(file, 'utf8')) }),
    ),
  );
  server.close();
  rmSync(folder, { recursive: true });
  return result;
}

test('the barcode keys that the DMV signs with replace the old ones, and each change is told', async () => {
  expect(key('').publicKeyMultibase).toMatch(/^zDn/);
  const { status, said, keys } = await refreshFrom({
    id: DMV,
    verificationMethod: [key(`${DMV}#vm-vcb-1`), key('#vm-vcb-3'), key('#vm-status-1')],
    assertionMethod: [
      '#vm-vcb-1',
      key('#vm-vcb-2'),
      '#vm-status-1',
      key('did:web:uat-credentials.dmv.ca.gov#vm-vcb-1'),
    ],
  });
  expect(status).toBe(0);
  expect(keys).toEqual({ [`${DMV}#vm-vcb-1`]: SAMPLE_KEY.point, [`${DMV}#vm-vcb-2`]: SAMPLE_KEY.point });
  expect(said).toMatch(/vcb-1: CHANGED\n.*vcb-4: removed\n.*vcb-2: added/);
});

test.each([
  ['answered 503', {}, 503],
  ['is not the document of', { id: 'did:web:example.com', assertionMethod: [key('#vm-vcb-1')] }, 200],
  ['lists no barcode key', { id: DMV, assertionMethod: [] }, 200],
  ['is not a P-256 key', { id: DMV, assertionMethod: [key('#vm-vcb-1', `ed01${'11'.repeat(32)}`)] }, 200],
])('the keys stay as they were when it says "%s"', async (message, document, status) => {
  expect(await refreshFrom(document, status)).toEqual({
    status: 1,
    said: expect.stringContaining(message),
    keys: BEFORE,
  });
});
