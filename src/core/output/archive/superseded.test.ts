import { archiveOf, claiming, edited, verify, zipOf } from './__tests__/archives';
import { verdictOn } from './verdict';
import { snapshotNotary } from '../../../../dev/server/rollback';
import { startScratchServer } from '../../../../dev/server/start';
import { openOffice } from '../../sync/__tests__/office';

const { newPhone, server } = openOffice(startScratchServer);

const FIRST = 'superseded/000001.jsonl';
const codes = {};
let short, whole, files;

beforeAll(async () => {
  const office = await newPhone();
  const car = await newPhone(office);
  const backUp = () => snapshotNotary(server().database, office.journal.notaryId);
  async function print(name) {
    await office.notarize(name);
    await office.sync();
    codes[name] = (await office.journal.receipt()).link;
    return (await archiveOf(office.journal)).files;
  }
  short = await print('Adams');
  const restoreOlder = await backUp();
  await print('Baker');
  const restoreNewer = await backUp();
  whole = await print('Clark');

  await restoreNewer();
  await print('Davis');
  await restoreOlder();
  await car.notarize('Evans');
  await car.sync();
  files = await print('Flynn');
});

const verdict = async (archive, receiptCode?) =>
  verdictOn(
    await verify(zipOf(archive), { keys: server().keys, receiptCode }),
    'https://sealbook.example/verify',
  );
const withReceipt = (change) =>
  claiming(files, (manifest) => (Object.assign(manifest.supersededReceipts[0], change), manifest));

test('every earlier printout’s code still passes after two restores, and the verdict says why', async () => {
  for (const name of ['Adams', 'Flynn'])
    expect((await verdict(files, codes[name])).message).toContain('It reaches the receipt code');
  for (const name of ['Baker', 'Clark', 'Davis']) {
    expect(await verdict(files, codes[name])).toMatchObject({
      whole: true,
      message: expect.stringContaining('from before the server lost part'),
    });
  }
  expect((await verdict(files)).notes[1].message).toMatch(
    /3 records.*backup.*Nothing is missing.*entry 2 \(now 3\) and 2 more/,
  );
});

test('a code that is nowhere fails, with a restore among the reasons', async () => {
  await expect(verdict(files, 'a'.repeat(64))).rejects.toThrow('restored from a backup');
});

test('entries cannot be dropped by calling them superseded', async () => {
  const { receipt } = JSON.parse(Buffer.from(whole['archive.json']));
  const ledger = edited(whole, 'ledger/000001.jsonl', (text) => text.replace(/.*\n/, ''))[
    'ledger/000001.jsonl'
  ];
  const cut = claiming({ ...short, [FIRST]: ledger }, (manifest) => ({
    ...manifest,
    supersededReceipts: [receipt],
  }));
  await expect(verdict(cut, codes.Clark)).rejects.toThrow('Entry 2, as that receipt code covered it, is not');
  expect(await verdict(cut)).toMatchObject({ title: 'Verified in part' });
});

test.each([
  [
    'an earlier time',
    () => edited(files, FIRST, (text) => text.replace('"receivedAt":"2', '"receivedAt":"1')),
  ],
  ['its first line gone', () => edited(files, FIRST, (text) => text.replace(/.*\n/, ''))],
  ['its last line gone', () => edited(files, FIRST, (text) => text.replace(/.*\n$/, ''))],
  ['no lines', () => edited(files, FIRST, () => '')],
  ['a forged signature', () => withReceipt({ signature: 'a'.repeat(128) })],
  ['another notary', () => withReceipt({ notaryId: crypto.randomUUID(), keyId: 'a'.repeat(16) })],
])('refuses a superseded ledger with %s', async (_what, forge) => {
  await expect(verdict(forge())).rejects.toThrow(`${FIRST} is not a ledger that the server signed`);
});

test('one signed by a withdrawn key fails nothing, and vouches for nothing', async () => {
  const { notes } = await verdict(withReceipt({ keyId: 'a'.repeat(16) }), codes.Clark);
  expect(notes[0].title).toBe('An earlier receipt can’t be checked');
});
