import { copyFileSync, readdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { flipBit } from '../../../../dev/node/damage';
import { nodeDevice } from '../../../../dev/node/devices';
import { snapshotNotary } from '../../../../dev/server/rollback';
import { startScratchServer } from '../../../../dev/server/start';
import { createAccount, sessionOf } from '../../account/account';
import { readSavedAccount } from '../../account/saved-account';
import { newDraft } from '../../model/draft';
import { checking } from '../../output/archive/__tests__/archives';
import { checkJournal } from '../../output/verify/check-journal';
import { openOffice } from '../../sync/__tests__/office';

const { newPhone, server } = openOffice(startScratchServer);

const EVERYTHING = { order: 'oldest', limit: 100 };
const DRAFT = { ...newDraft('00000000-0000-4000-8000-000000000001'), typed: { label: 'Closing' } };

async function contentsOf(journal) {
  const { items } = await journal.entries({}, EVERYTHING);
  return {
    entries: items.map(({ seq, hash, corrections }) =>
      [seq, hash, ...corrections.map((each) => each.hash)].join(),
    ),
    found: (await journal.summaries({ text: 'Signer' }, EVERYTHING)).items.map(({ seq, voided }) => [
      seq,
      voided,
    ]),
    totals: await journal.dayTotals({}),
  };
}

/** As on a phone, where one bad page leaves the connection useless. `fails` stands for a kill or a full disk. */
function strictly(sqlite, fails = (_sql) => false) {
  async function open(...file) {
    const { query, close } = await sqlite.open(...file);
    let isDead = false;
    async function run(sql, values) {
      if (isDead) throw new Error('Error code 1: SQL logic error');
      if (fails(sql)) throw new Error('database or disk is full');
      return query(sql.replace('synchronous = full', 'synchronous = off'), values).catch((error) => {
        isDead = /CORRUPT|NOTADB/.test(error.code);
        throw error;
      });
    }
    return { query: run, close };
  }
  return { ...sqlite, open };
}

/** A closed phone with 12 entries synced, and 4 entries, a void and a draft waiting. */
let original, expected, pages, restore;
const opened = [];

beforeAll(async () => {
  const phone = await newPhone();
  const notarize = (at) => phone.notarize(`Signer${at}`, { thumbprints: false });
  const entries = [];
  for (let at = 1; at <= 12; at++) entries.push(await notarize(at));
  await phone.journal.correct(entries[0].record.id, { text: 'Undercharged.', amounts: { feeCents: 9900 } });
  await phone.sync();
  restore = await snapshotNotary(server().database, phone.journal.notaryId);

  phone.device.network.set(false);
  for (let at = 13; at <= 16; at++) await notarize(at);
  await phone.journal.correct(entries[1].record.id, { text: 'Entered twice.', void: true });
  await phone.journal.drafts.save(DRAFT);
  await phone.journal.sync.now();
  expected = await contentsOf(phone.journal);
  await phone.account.close();

  original = copyOf(phone.device);
  const connection = await original.sqlite.open((await readSavedAccount(original.secrets)).databaseKey);
  const rows = await connection.query('select name, pageno from dbstat').finally(connection.close);
  pages = (table) => rows.filter(([name]) => name === table).map(([name, page]) => ({ name, page }));
});
afterEach(() => Promise.all(opened.splice(0).map((close) => close())));
afterAll(() => original.discard());

function copyOf({ databasePath, secrets }) {
  const device = nodeDevice({ server: server().url });
  copyFileSync(databasePath, device.databasePath);
  for (const [name, value] of secrets.stored) device.secrets.stored.set(name, value);
  return device;
}

async function launched(page, fails?) {
  await restore();
  const device = copyOf(original);
  if (page) flipBit(device.databasePath, page);
  const account = createAccount({ ...device, sqlite: strictly(device.sqlite, fails) });
  opened.push(() => account.close().finally(device.discard));
  await account.start();
  return { account, device, files: () => readdirSync(dirname(device.databasePath)) };
}

/** Uses the journal as a notary would, trying once more when told to. Resolves to what they were told. */
async function workUntilWhole(journal) {
  async function work() {
    await journal.sync.now();
    const { error } = journal.sync.status.getState();
    if (error) throw new Error(error);
    await checkJournal(journal, checking);
    return { ...(await contentsOf(journal)), drafts: await journal.drafts.list() };
  }
  const { drafts, ...contents } = await work().catch((error) => {
    expect(error.message).toContain('file on this phone is damaged');
    return work();
  });
  expect(contents).toEqual(expected);
  return {
    drafts,
    told: journal.sync.status
      .getState()
      .notices.map(({ message }) => message)
      .join(),
  };
}

test('no entry or signature is lost to a flipped bit in any table', async () => {
  const tables = [
    'outbox',
    'ledger',
    'entries',
    'corrections',
    'days',
    'server',
    'items',
    'images',
    'records',
  ];
  const roots = [...tables, 'entries_by_seq'].map((table) => pages(table)[0]);
  let repairs = 0;
  for (const { name, page } of [
    ...roots,
    pages('records')[1],
    pages('records').at(-1),
    pages('images').at(-1),
  ]) {
    const { account } = await launched(page);
    const { drafts, told } = await workUntilWhole(sessionOf(account).journal).catch((cause) => {
      throw new Error(`With page ${page} of ${name} damaged`, { cause });
    });
    expect([name, drafts]).toEqual([name, told.includes('your latest work on 1 draft') ? [] : [DRAFT]]);
    expect(told).not.toMatch(/entry \d/i);
    if (told.includes('has repaired it')) repairs++;
  }
  expect(repairs).toBe(13);
});

test('what only the damaged page held is named', async () => {
  const { account, device } = await launched();
  await account.close();
  // As release 1.0 left them, with no second copies.
  const connection = await device.sqlite.open((await readSavedAccount(device.secrets)).databaseKey);
  for (const sql of ['update outbox set spare = null', 'delete from spare_images'])
    await connection.query(sql);
  await connection.close();
  for (const { page } of [pages('records').at(-2), pages('images')[0]]) flipBit(device.databasePath, page);

  await account.start();
  const { sync } = sessionOf(account).journal;
  await sync.now().then(sync.now);
  const { notices, error, unsyncedEntries } = sync.status.getState();
  expect(notices[0].message).toMatch(
    /is gone: entry (1[4-6]) \(Signer\1, .*1 signature or image of entry 13/,
  );
  expect([error, unsyncedEntries]).toEqual([undefined, 0]);
});

test('a phone whose settings were damaged still checks its backup before it is wiped', async () => {
  const { account, device } = await launched();
  const { journal } = sessionOf(account);
  await journal.sync.now();
  await journal.correct((await journal.entries({}, EVERYTHING)).items[0].record.id, { text: 'Unsent.' });
  await journal.drafts.remove(DRAFT.id);
  await account.close();
  flipBit(device.databasePath, pages('items')[0].page);
  device.network.set(false);

  await account.start();
  const [{ message }] = sessionOf(account).journal.sync.status.getState().notices;
  await expect(account.signOut()).rejects.toThrow('only on this phone');
  expect(message).not.toContain('your latest work');
});

test('a file that will not open at all is kept, and the notary stays signed in and is told', async () => {
  for (const { page } of pages('sqlite_schema')) {
    const { account, files } = await launched(page);
    const { journal } = sessionOf(account);
    expect(journal.sync.status.getState()).toMatchObject({
      restoring: { total: 0 },
      notices: [{ message: expect.stringContaining('None of it could be read') }],
    });
    await journal.sync.now();
    expect((await checkJournal(journal, checking)).findings.entries).toBe(12);
    expect(files().join()).toContain('.damaged-');
  }
});

test('a repair that is cut off says so, and is done whole at the next launch', async () => {
  for (const statement of ['CREATE TABLE', 'into "records"', 'into "notices"']) {
    let isFull = true;
    const { account, files } = await launched(
      pages('server')[0].page,
      (sql) => isFull && sql.includes(statement),
    );
    expect(account.state.getState()).toEqual({ status: 'failed', fault: 'journal-damaged' });
    isFull = false;
    await account.start();
    const { drafts, told } = await workUntilWhole(sessionOf(account).journal);
    expect([drafts, told]).toEqual([[DRAFT], expect.stringContaining('Nothing else was lost')]);
    expect(files().join()).not.toMatch(/repair|damaged/);
  }
});

test('a full phone launches and reads, and says why it cannot save', async () => {
  const { account } = await launched(undefined, (sql) => /^\s*(begin|insert|update|delete)/i.test(sql));
  const { journal } = sessionOf(account);
  expect(await contentsOf(journal)).toEqual(expected);
  await expect(journal.drafts.remove(DRAFT.id)).rejects.toThrow('free space');
});
