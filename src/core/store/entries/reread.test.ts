import { setImmediate } from 'node:timers/promises';

import { uploadSamples } from '../../../../dev/node/upload-samples';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { readSavedAccount } from '../../account/saved-account';
import { openOffice } from '../../sync/__tests__/office';

/** Makes this app stand in for an older or a newer one. */
const mockApp = vi.hoisted(() => ({ knowsFormat: true, knowsEnvelope: true, isUpdated: false }));

vi.mock('../../formats/records/shape', async (original) => {
  const { shapeCheck } = await original();
  return {
    shapeCheck(schema) {
      const fits = shapeCheck(schema);
      return (json) => mockApp.knowsFormat && fits(json);
    },
  };
});
vi.mock('../../formats/encryption/envelope', async (original) => ({
  ...(await original()),
  isNewerEnvelope: () => !mockApp.knowsEnvelope,
}));
vi.mock('./derived', async (original) => {
  const { READING_VERSION, UNCOUNTED, derivedFrom } = await original();
  const tag = (await import('../../formats/search/words')).tagOf('commission', 'NV');
  const wider = (rows, { seq }) => ({
    ...rows,
    words: `${rows.words} zz${seq}x ${tag}`,
    localDate: '1999-01-01',
  });
  return {
    UNCOUNTED,
    derivedFrom: (entry) => (mockApp.isUpdated ? wider(derivedFrom(entry), entry) : derivedFrom(entry)),
    get READING_VERSION() {
      return READING_VERSION + Number(mockApp.isUpdated);
    },
  };
});

const { newPhone } = openOffice(startMemoryServer);

async function inTheBackground(turns = 200) {
  while (turns-- > 0) await setImmediate();
}

const found = async ({ journal }, filter) =>
  (await journal.summaries(filter, { order: 'oldest', limit: 1_000 })).items.map(({ seq }) => seq);

test.each(['knowsFormat', 'knowsEnvelope'])(
  'an update that %s reads what was kept, with no signal',
  async (ability) => {
    const newer = await newPhone();
    const { record } = await newer.notarize('Adams', { amounts: { feeCents: 1000 } });
    await newer.journal.correct(record.id, { text: 'Undercharged.', amounts: { feeCents: 1500 } });
    await newer.sync();

    mockApp[ability] = false;
    const older = await newPhone(newer);
    await older.sync();
    expect([await older.rows(), await older.journal.dayTotals({})]).toEqual([['1 newer synced'], []]);
    expect(older.status().unread.newer).toBe(2);

    mockApp[ability] = true;
    older.device.network.set(false);
    await older.relaunch();
    await inTheBackground();
    expect(older.status().unread).toEqual({ newer: 0, damaged: 0 });
    expect(await older.journal.entry(record.id)).toEqual(await newer.journal.entry(record.id));
    expect(await older.journal.dayTotals({})).toEqual(await newer.journal.dayTotals({}));
    expect(await found(older, { text: 'Adams' })).toEqual([1]);
  },
);

test('records that release 1.0 listed but could not keep are fetched after the update', async () => {
  const phone = await newPhone();
  const { record } = await phone.notarize('Adams');
  await phone.journal.correct(record.id, { text: 'Entered twice.', void: true });
  await phone.sync();
  const whole = await phone.journal.entry(record.id);
  await phone.account.close();
  const { query, close } = await phone.device.sqlite.open(
    (await readSavedAccount(phone.device.secrets)).databaseKey,
  );
  for (const table of ['records', 'entries', 'corrections', 'days']) await query(`delete from ${table}`);
  await query('update ledger set ref = null').then(close);

  await phone.relaunch();
  await phone.sync();
  expect(await phone.journal.entry(record.id)).toEqual(whole);
});

test('a new reading reaches indexed entries and their totals, though the app is closed halfway', async () => {
  const phone = await newPhone();
  await uploadSamples(phone.device, { count: 520 });
  await phone.sync();
  const feeCents = (await phone.journal.dayTotals({})).reduce((sum, day) => sum + day.feeCents, 0);

  mockApp.isUpdated = true;
  await phone.relaunch();
  await new Promise((resolve) => phone.journal.onChange(resolve));
  expect(await found(phone, { text: 'zz7x' })).toEqual([]);
  await phone.relaunch();
  expect(await found(phone, { commission: 'NV' })).toHaveLength(520);

  expect([await found(phone, { text: 'zz7x' }), await found(phone, { text: 'zz520x' })]).toEqual([
    [7],
    [520],
  ]);
  expect(await found(phone, { text: 'zz', to: '1999-01-01' })).toHaveLength(520);
  expect(await phone.journal.dayTotals({})).toMatchObject([{ entries: 520, feeCents }]);
});
