import { checkJournal } from './check-journal';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signUpNotary } from '../../../../dev/node/notary';
import { signInViewer } from '../../../../dev/node/viewer';
import { startScratchServer } from '../../../../dev/server/start';
import { fromUtf8, toUtf8 } from '../../bytes';
import { UnreachableError } from '../../sync/api/api';
import { checking } from '../archive/__tests__/archives';

let server, notary, journal, viewer, entries;

beforeAll(async () => void (server = await startScratchServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  notary = await signUpNotary(server.url, { cryptography: quickCryptography });
  journal = notary.journal;
  entries = [];
  for (const lastName of ['Abara', 'Brook', 'Chen']) {
    entries.push(await notary.record({ signers: [{ lastName }], documents: ['Deed'] }));
  }
  await journal.correct(entries[0].record.id, { text: 'Parking was left out.' });
  await notary.sync();
  viewer = (await signInViewer(notary.device, notary.email, notary.password)).source;
});
afterEach(() => notary.close());

/** As the database's owner could, past the triggers that refuse it. */
const tamper = (table, change, where) =>
  server.database.query(`alter table ${table} disable trigger user;
    update ${table} set ${change} where notary_id = '${journal.notaryId}' and ${where}`);

const edited = (item) => ({ ...item, bytes: toUtf8(fromUtf8(item.bytes).replace(/Brook|Chen/, 'Other')) });

test('passes an intact journal, on the web and on a phone with no signal', async () => {
  const findings = { entries: 3, corrections: 1, images: 3, clockGaps: [] };
  expect(await checkJournal(viewer, checking)).toMatchObject({ findings, uncovered: 0 });
  notary.device.network.set(false);
  await notary.record();
  expect(await checkJournal(journal, checking)).toMatchObject({ findings, uncovered: 1 });
});

test('names the first of the entries that changed on the phone', async () => {
  const changed = { ...journal, ledger: async (...page) => (await journal.ledger(...page)).map(edited) };
  await expect(checkJournal(changed, checking)).rejects.toThrow('Entry 2 is missing, or was changed');
});

test('checks an entry that has not synced against its own hash', async () => {
  await notary.record({ signers: [{ lastName: 'Chen' }] });
  const changed = { ...journal, unsynced: async () => (await journal.unsynced()).map(edited) };
  await expect(checkJournal(changed, checking)).rejects.toThrow('Entry 4 is missing, or was changed');
});

test('names the first entry that changed on the server, while the phone’s copy still passes', async () => {
  await tamper('ledger', `received_at = received_at - interval '1 day'`, 'seq = 3');
  await expect(checkJournal(viewer, checking)).rejects.toThrow(
    'Entry 3 is not the record that Sealbook received',
  );
  await tamper('media', `sealed = sealed || 'x'`, `key = '${entries[1].record.signers[0].signature.key}'`);
  await expect(checkJournal(viewer, checking)).rejects.toThrow('Entry 2 has a signature');
  expect((await checkJournal(journal, checking)).findings.entries).toBe(3);
});

test('a lost signal is not reported as a fault in the journal', async () => {
  const report = () => notary.device.network.set(false);
  await expect(checkJournal(viewer, { ...checking, report })).rejects.toBeInstanceOf(UnreachableError);
});
