import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createReceiptSigner } from '../backend/signing/receipt-signer';
import { quickCryptography } from '../dev/node/cryptography';
import { signUpNotary } from '../dev/node/notary';
import { startMemoryServer } from '../dev/server/memory/start';
import { archiveOf } from '../src/core/output/archive/__tests__/archives';

const folder = mkdtempSync(join(tmpdir(), 'sealbook-verify-'));

beforeAll(async () => {
  const server = await startMemoryServer();
  const commission = { fullName: 'Dana \u202EWhitlock' };
  const notary = await signUpNotary(server.url, { commission, cryptography: quickCryptography });
  await notary.record({ at: '2026-03-02T12:00:00', signers: [{ lastName: 'Abara' }], documents: ['Deed'] });
  await notary.sync();
  const { zip } = await archiveOf(notary.journal);
  await notary.close().finally(server.stop);

  writeFileSync(join(folder, 'journal.zip'), zip);
  zip[Buffer.from(zip).indexOf('Abara')]++;
  writeFileSync(join(folder, 'changed.zip'), zip);
  writeFileSync(join(folder, 'key.json'), JSON.stringify(server.keys));
  writeFileSync(
    join(folder, 'other.json'),
    JSON.stringify({ keys: [createReceiptSigner('7'.repeat(64)).key] }),
  );
});
afterAll(() => rmSync(folder, { recursive: true }));

function verify(line) {
  const command = ['--import', 'tsx', join(__dirname, 'verify.ts'), ...line.split(' ')];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, {
    env: { ...process.env, INIT_CWD: folder },
  });
  return { status, output: `${stdout}${stderr}` };
}

test('reports on a genuine archive, and exits with 0', () => {
  const { status, output } = verify('journal.zip --key key.json');
  expect(output).toMatch(/^VERIFIED\./);
  for (const fact of [
    'Dana \uFFFDWhitlock',
    '1 entry',
    'Mar 2, 2026',
    'Entry 1 reached the server',
    'pages, spreadsheet and README match',
    'https://sealbook.example/verify',
  ]) {
    expect(output).toContain(fact);
  }
  expect(status).toBe(0);
});

test('says first that only the records of a 1.0 archive were checked, and exits with 0', () => {
  for (const name of ['archive.zip', 'server-key.json'])
    copyFileSync(`dev/fixtures/1.0/${name}`, join(folder, name));
  expect(verify('archive.zip --key server-key.json')).toEqual({
    status: 0,
    output: expect.stringMatching(/^ONLY THE RECORDS WERE CHECKED\./),
  });
});

test.each([
  ['changed.zip --key key.json', 1, 'NOT VERIFIED. Entry 1 is missing, or was changed'],
  ['journal.zip --key other.json', 1, 'NOT VERIFIED. The receipt was not signed'],
  [`journal.zip --key key.json --receipt ${'a'.repeat(64)}`, 1, 'without reaching that receipt code'],
  ['missing.zip --key key.json', 2, 'missing.zip is not a file that can be read'],
  ['key.json --key journal.zip', 2, 'not a server-key.json'],
  ['journal.zip', 2, 'Usage:'],
])('%s exits with %i', (line, status, message) => {
  expect(verify(line)).toEqual({ status, output: expect.stringContaining(message) });
});
