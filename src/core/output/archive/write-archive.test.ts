import { parse } from 'papaparse';

import { archiveOf, exporting, verify, zipOf } from './__tests__/archives';
import { writeArchive } from './write-archive';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signUpNotary } from '../../../../dev/node/notary';
import { signInViewer } from '../../../../dev/node/viewer';
import { startScratchServer } from '../../../../dev/server/start';
import { fromUtf8, toUtf8 } from '../../bytes';

let server, notary, journal;

beforeAll(async () => void (server = await startScratchServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  notary = await signUpNotary(server.url, { cryptography: quickCryptography });
  journal = notary.journal;
});
afterEach(() => notary.close());

const actsIn = (files) =>
  parse(fromUtf8(files['readable/acts.csv']), { header: true, skipEmptyLines: true }).data;

test('the phone and the viewer write the same files', async () => {
  await notary.recordSamples(11);
  await notary.sync();
  const viewer = await signInViewer(notary.device, notary.email, notary.password);
  const [fromPhone, fromViewer] = [await archiveOf(journal), await archiveOf(viewer.source)];
  const asText = ({ files }) =>
    Object.entries(files).map(([path, bytes]) => [path, Buffer.from(bytes).toString('latin1')]);
  expect(fromPhone.contents).toEqual({ entries: 11, uncovered: 0, damaged: 0, newer: 0 });
  expect(asText(fromViewer)).toEqual(asText(fromPhone));
});

test('the spreadsheet has a row for each act, amounts that add up, and no formulas', async () => {
  const signers = [{ firstName: '=1+1', middleName: undefined, lastName: 'Núñez, "Zoë"' }, {}];
  const loan = await notary.record({ signers, documents: ['Deed', 'Note'], amounts: { feeCents: 6_000 } });
  const mistake = await notary.record({ signers: [{}], documents: ['Will'], amounts: { feeCents: 1_500 } });
  await journal.correct(loan.record.id, { text: 'Discount', amounts: { feeCents: 4_550 } });
  await journal.correct(mistake.record.id, { text: 'Entered twice', void: true });
  await notary.sync();

  const acts = actsIn((await archiveOf(journal)).files);
  expect(
    acts.map((act) => [act.Entry, act.Line, act.Document, act.Status, act['Entry notarial fee']]),
  ).toEqual([
    ['1', '1', 'Deed', 'Corrected', '45.50'],
    ['1', '2', 'Note', 'Corrected', ''],
    ['1', '3', 'Deed', 'Corrected', ''],
    ['1', '4', 'Note', 'Corrected', ''],
    ['2', '1', 'Will', 'VOID', ''],
  ]);
  expect(acts[0].Signer).toBe(`'=1+1 Núñez, "Zoë"`);
});

test('with no signal, what has not synced is exported apart, and the rest verifies', async () => {
  await notary.record({ signers: [{}], documents: ['Deed'] });
  await notary.sync();
  notary.device.network.set(false);
  const { record } = await notary.record({ signers: [{}], documents: ['Will'], thumbprints: true });

  const { zip, files, contents } = await archiveOf(journal);
  expect(contents).toEqual({ entries: 2, uncovered: 1, damaged: 0, newer: 0 });
  expect(JSON.parse(fromUtf8(files[`unsynced/entry-2-${record.id}.json`]))).toEqual(record);
  expect(actsIn(files).map(({ Status }) => Status)).toEqual(['', 'Number pending']);
  const linked = [...fromUtf8(files['readable/part-2.html']).matchAll(/src="\.\.\/(.*?)"/g)];
  expect(linked.map(([, path]) => path in files)).toEqual([true, true]);
  expect(await verify(zip, server)).toMatchObject({ findings: { entries: 1 }, uncovered: 1 });
});

test('a damaged record or a lost image does not keep the rest from being exported', async () => {
  for (const title of ['Deed', 'Will']) await notary.record({ signers: [{}], documents: [title] });
  await notary.sync();
  const damaged = {
    ...journal,
    images: async () => new Map(),
    ledger: async (...page) =>
      (await journal.ledger(...page)).map((item) =>
        item.seq === 1 ? { ...item, bytes: new Uint8Array() } : item,
      ),
  };

  const { zip, files, contents } = await archiveOf(damaged);
  expect(contents).toEqual({ entries: 1, uncovered: 0, damaged: 2, newer: 0 });
  expect(fromUtf8(files['readable/part-1.html'])).toMatch(/Will[^]*Signature missing or damaged/);
  await expect(verify(zip, server)).rejects.toThrow('Entry 1 is missing');
});

test('the pages show nothing of a record that breaks a limit of its format', async () => {
  await notary.record({ documents: ['Deed'] });
  await notary.sync();
  const overlong = (item) => ({
    ...item,
    bytes: toUtf8(fromUtf8(item.bytes).replace('"Deed"', `"${'Deed'.repeat(500)}"`)),
  });
  const ledger = async (...page) => (await journal.ledger(...page)).map(overlong);

  const { files, contents } = await archiveOf({ ...journal, ledger });
  expect(contents.newer).toBe(1);
  expect(fromUtf8(files['readable/part-1.html'])).toContain('Not shown');
});

test('a long journal streams in volumes, holds still while entries arrive, and can be canceled', async () => {
  const record = () => notary.record({ signers: [{}], documents: ['Deed'] });
  for (let count = 0; count < 205; count++) await record();
  await notary.sync();

  let [written, writtenAtCancel] = [0, 0];
  const cancelInSecondVolume = ({ done }) => {
    writtenAtCancel = written;
    if (done > 0) throw new Error('Canceled');
  };
  const writing = writeArchive(journal, async (chunk) => void (written += chunk.length), {
    ...exporting,
    report: cancelInSecondVolume,
  });
  await expect(writing).rejects.toThrow('Canceled');
  expect(writtenAtCancel).toBeGreaterThan(0);
  expect(written).toBe(writtenAtCancel);

  const busy = {
    ...journal,
    images: (refs) =>
      record()
        .then(notary.sync)
        .then(() => journal.images(refs)),
  };
  const { zip, files } = await archiveOf(busy);
  expect(actsIn(files)).toHaveLength(205);
  expect((await verify(zip, server)).findings).toMatchObject({ entries: 205, images: 205 });

  const firstVolume = Object.entries(files).filter(([path]) => !path.includes('/000002'));
  await expect(verify(zipOf(Object.fromEntries(firstVolume)), server)).rejects.toThrow(
    'stops after entry 200',
  );
});
