import { hash } from 'node:crypto';

import { zipSync } from 'fflate';

import { createReceiptSigner } from '../../../../backend/signing/receipt-signer';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signUpNotary } from '../../../../dev/node/notary';
import { seededRandom } from '../../../../dev/samples/random';
import { startScratchServer } from '../../../../dev/server/start';
import { concatBytes, toUtf8 } from '../../bytes';
import { Fault } from '../verify/verify-ledger';
import { describeGap } from '../verify/wording';
import { archiveOf, verify, zipOf } from './__tests__/archives';
import { COVER_UPS, FORGERIES, putTogether, takeApart, withFlippedBit } from './__tests__/corruptions';

const HOUR_MS = 3_600_000;
let server, notary, keys, earlier, zip, files;

beforeAll(async () => {
  server = await startScratchServer();
  keys = server.keys;
  notary = await signUpNotary(server.url, { cryptography: quickCryptography });
  for (const [seed, hours] of [-72, -3, 0, 0, 0, 0, 0, 2].entries()) {
    const at = new Date(Date.now() + hours * HOUR_MS);
    const signers = [{ lastName: `Signer${'ABCDEFGH'[seed]}` }];
    const { record } = await notary.record({ seed, at, signers, thumbprints: seed < 2 });
    if (seed % 3 === 1) await notary.journal.correct(record.id, { text: 'Parking was left out.' });
    await notary.sync();
    if (seed === 5) earlier = await archiveOf(notary.journal);
  }
  ({ zip, files } = await archiveOf(notary.journal));
});
afterAll(() => notary.close().finally(server.stop));

const faultIn = (bytes, trusted = { keys }) =>
  verify(bytes, trusted).then(
    () => undefined,
    (error) => (error instanceof Fault ? error.message : Promise.reject(error)),
  );

function forged(change) {
  const archive = takeApart(files);
  change(archive);
  return putTogether(archive);
}

test('says whose journal it is, what it holds, and where the clocks disagree', async () => {
  const { findings } = await verify(zip, { keys });
  expect([...findings.notaries.values()]).toMatchObject([{ fullName: 'Dana Whitlock', state: 'CA' }]);
  expect(findings).toMatchObject({
    entries: 8,
    corrections: 3,
    images: 10,
    receipt: await notary.journal.receipt(),
  });
  expect(findings.clockGaps.map(describeGap)).toEqual([
    'Entry 1 reached the server 3 days after the time on it.',
    'Entry 8 reached the server 2 hours before the time on it.',
  ]);
});

test('catches every one of 1,000 different corruptions', async () => {
  expect(
    await faultIn(zipOf(forged((archive) => COVER_UPS.slice(0, -1).forEach((step) => step(archive))))),
  ).toBeUndefined();

  const random = seededRandom(7);
  const corruptions = Object.entries(FORGERIES).map(([name, forge]) => [
    name,
    () =>
      forged((archive) => {
        forge(archive, random);
        // Three steps leave it to the signature check, which is slow.
        const steps = random.chance(0.02) ? 3 : random.pick([0, 1, 2, 4]);
        for (const step of COVER_UPS.slice(0, steps)) step(archive, random);
      }),
  ]);
  corruptions.push([
    'a flipped bit',
    () => {
      const parts = forged(() => {});
      const path = random.pick(Object.keys(parts).slice(0, 3));
      return { ...parts, [path]: withFlippedBit(parts[path], random) };
    },
  ]);

  const [tried, missed] = [new Set(), []];
  while (tried.size < 1_000) {
    for (const [name, corrupt] of corruptions) {
      const corrupted = corrupt();
      const fingerprint = hash('sha256', concatBytes(...Object.values(corrupted)));
      if (!tried.has(fingerprint) && !(await faultIn(zipOf(corrupted)))) missed.push(name);
      tried.add(fingerprint);
    }
  }
  expect(missed).toEqual([]);
});

test('a chain rebuilt under another key fails on the key alone, even when the archive offers that key', async () => {
  const forger = createReceiptSigner('7'.repeat(64));
  const rebuilt = forged((archive) => {
    archive.rows.shift();
    for (const step of COVER_UPS.slice(0, -1)) step(archive);
    archive.manifest.receipt = forger.sign(notary.journal.notaryId, archive.manifest.receipt);
  });
  const offering = zipOf({
    ...rebuilt,
    'readable/server-key.json': toUtf8(JSON.stringify({ keys: [forger.key] })),
  });
  expect(await faultIn(offering, { keys: { keys: [forger.key] } })).toBeUndefined();
  expect(await faultIn(offering)).toMatch('not signed by any of the server’s keys');
});

test.each([
  [
    'Entry 3 is missing, or was changed after it was recorded.',
    ({ rows }) => [3, 5].forEach((at) => (rows[at].record.notes = 'Added')),
  ],
  ['Something was removed, added or moved after entry 2.', ({ rows }) => rows.splice(2, 1)],
  ['The journal stops after entry 3, but its receipt covers more.', ({ rows }) => rows.splice(4)],
  [
    'Entry 1 has a signature, thumbprint or ID photo that is missing or changed.',
    ({ images, rows }) => delete images[Object.keys(images)[0]] && rows.splice(4, 1),
  ],
  [
    'This archive has no receipt, so nothing in it can be verified.',
    ({ manifest }) => (manifest.receipt = null),
  ],
  ['This archive comes from a newer version of Sealbook.', ({ manifest }) => (manifest.format = 3)],
])('names the first fault: %s', async (message, change) => {
  expect(await faultIn(zipOf(forged(change)))).toBe(message);
});

test('refuses what is not a whole archive', async () => {
  for (const length of [0, 10, zip.length >> 1, zip.length - 1]) {
    expect(await faultIn(zip.slice(0, length))).toBe('This is not a ZIP file, or it is cut off.');
  }
  expect(await faultIn(zipOf({ 'notes.txt': toUtf8('Hello') }))).toBe(
    'This ZIP file is not a Sealbook archive.',
  );
});

test('accepts an archive that was unzipped, and compressed again on a Mac', async () => {
  const clutter = toUtf8('x');
  const again = zipSync({
    Journal: { ...files, '.DS_Store': clutter },
    __MACOSX: { '._archive.json': clutter },
  });
  expect(await faultIn(again)).toBeUndefined();
});

test('an older archive is genuine, and shows as cut short only against a later receipt', async () => {
  const codeOf = (archive) => takeApart(archive).manifest.receipt.link;
  expect(await faultIn(earlier.zip)).toBeUndefined();
  expect(await faultIn(earlier.zip, { keys, receiptCode: codeOf(files) })).toMatch('ends at entry 6');
  expect(await faultIn(zip, { keys, receiptCode: codeOf(earlier.files) })).toBeUndefined();
});

test('shows the entries as the phone does', async () => {
  const { source } = await verify(zip, { keys });
  for (const filter of [{}, { text: 'signerb' }, { to: '2000-01-01' }]) {
    const page = { order: 'newest', limit: 20 };
    expect(await source.entries(filter, page)).toEqual(await notary.journal.entries(filter, page));
    expect(await source.summaries(filter, page)).toEqual(await notary.journal.summaries(filter, page));
  }
  const { next } = await source.entries({}, { order: 'oldest', limit: 5 });
  const rest = await source.entries({}, { order: 'oldest', limit: 5, after: next });
  expect([rest.items.map(({ seq }) => seq), rest.next]).toEqual([[6, 7, 8], undefined]);
});

test('shows nothing that changed on disk after it was verified', async () => {
  const onDisk = zip.slice();
  const { source } = await verify(onDisk, { keys });
  onDisk[Buffer.from(onDisk).indexOf('SignerA')]++;
  await expect(source.entries({}, { order: 'oldest', limit: 1 })).rejects.toThrow(
    'changed since it was verified',
  );
});
