import { openOffice } from './__tests__/office';
import { accessOf } from '../../../dev/node/access';
import { newerApp } from '../../../dev/node/newer-app';
import { snapshotNotary } from '../../../dev/server/rollback';
import { startScratchServer } from '../../../dev/server/start';
import { fromUtf8 } from '../bytes';
import { archiveOf, checking, verify, zipOf } from '../output/archive/__tests__/archives';
import { businessCsv } from '../output/business-csv';
import { preparePrintout } from '../output/print';
import { copyRequest } from '../output/print/__tests__/printed';
import { checkJournal } from '../output/verify/check-journal';
import { Fault } from '../output/verify/verify-ledger';
import { booksFrom } from '../rules/business/books';

const { newPhone, server } = openOffice(startScratchServer);

const UPDATE = 'Update Sealbook to read this';

/** The older phone holds entry 1, and has entry 2 of its own waiting. */
async function twoVersions() {
  const phone = await newPhone();
  const adams = await phone.notarize('Adams', { amounts: { feeCents: 1000 } });
  await phone.sync();
  const restore = await snapshotNotary(server().database, phone.journal.notaryId);
  await phone.notarize('Clark', { amounts: { feeCents: 500 } });
  const sources = [phone.journal, await phone.viewer()];
  return {
    phone,
    sources,
    restore,
    adams: { ...adams, id: adams.record.id },
    newer: await newerApp(phone.device),
  };
}

async function listed(source, filter = {}) {
  const { items } = await source.summaries(filter, { order: 'oldest', limit: 9 });
  return items.map(({ seq, unread, signerNames, unreadCorrection }) =>
    [seq, unread ?? signerNames, unreadCorrection].filter(Boolean).join(' '),
  );
}

async function printed(phone, source, request) {
  const { parts } = await preparePrintout(request, { ...phone.device, source, report() {} });
  let text = '';
  for await (const part of parts) text += part;
  return text;
}

async function spreadsheet(source) {
  let text = '';
  await businessCsv(source.jobs ? source : booksFrom(source, source.items), {}).produce(
    async (chunk) => void (text += fromUtf8(chunk)),
  );
  return text;
}

const withSigner = (record, change) => ({ ...record, signers: [{ ...record.signers[0], ...change }] });

const NEWER_ENTRIES = {
  'one more ID type': (record) => withSigner(record, { idType: 'lunar_permit' }),
  'one more field': (record) => withSigner(record, { eyeColor: 'Green' }),
  'format 3': (_record, portrait) => ({ parties: [{ name: { lastName: 'Baker' }, portrait }] }),
};

test.each(Object.entries(NEWER_ENTRIES))(
  'an entry with %s, and its correction, are kept, listed, printed, verified and archived',
  async (_name, made) => {
    const { phone, sources, adams, newer } = await twoVersions();
    const entry = await newer.entry(made(adams.record, await newer.image('image/avif')));
    const { format, nonce, utcOffsetMinutes, submittedAt: createdAt } = adams.record;
    await newer.correct(entry, { format, nonce, utcOffsetMinutes, createdAt, text: 'Misspelled.' });
    await phone.sync();
    expect(phone.status()).toMatchObject({ unsyncedEntries: 0, unread: { newer: 1, damaged: 0 } });
    expect(await phone.journal.dayTotals({})).toMatchObject([{ entries: 2, feeCents: 1500 }]);

    for (const source of sources) {
      expect(await listed(source)).toEqual(['1 Adams', '2 newer', '3 Clark']);
      await expect(source.entry(entry.id)).rejects.toThrow(UPDATE);
      expect(await printed(phone, source, { kind: 'journal', filter: {} })).toMatch(
        new RegExp(`1 entry could not be read[^]*Adams[^]*${UPDATE}[^]*Clark`),
      );
      expect(await spreadsheet(source)).toContain(`2,,${UPDATE},,`);

      const findings = { entries: 3, corrections: 1, newer: 1 };
      expect(await checkJournal(source, checking)).toMatchObject({ findings });
      const { zip, files, contents } = await archiveOf(source);
      expect(contents).toMatchObject({ entries: 3, newer: 1, damaged: 0 });
      expect(fromUtf8(files['records/000001.jsonl'])).toContain(fromUtf8(entry.bytes));
      for (const file of ['acts.csv', 'part-1.html'])
        expect(fromUtf8(files[`readable/${file}`])).toContain(UPDATE);
      const verified = await verify(zip, { keys: await source.serverKeys() });
      expect(verified).toMatchObject({ findings });
      expect(await listed(verified.source)).toEqual(await listed(source));
    }
  },
);

test('a change to a newer record, or to its image, fails the archive', async () => {
  const { phone, newer } = await twoVersions();
  const portrait = await newer.image('image/avif');
  await newer.entry({ lastName: 'Baker', portrait });
  await phone.sync();
  const { files } = await archiveOf(phone.journal);
  const trusted = { keys: await phone.journal.serverKeys() };
  for (const path of ['records/000001.jsonl', `images/000001/${portrait.key}.avif`]) {
    const changed = Buffer.from(fromUtf8(files[path]).replace(/Baker|picture/, 'Other'));
    await expect(verify(zipOf({ ...files, [path]: changed }), trusted)).rejects.toThrow(/Entry 2 .*changed/);
  }
});

test.each([undefined, 9])(
  'an entry with a newer correction says so, and cannot be certified',
  async (envelope) => {
    const { phone, sources, adams, newer } = await twoVersions();
    await newer.correct(adams, { rescinded: true }, envelope);
    await phone.sync();
    for (const source of sources) {
      expect(await listed(source)).toEqual(['1 Adams newer', '2 Clark']);
      expect(await printed(phone, source, { kind: 'entry', entry: adams })).toContain(UPDATE);
      expect(await spreadsheet(source)).toContain('lacks a correction');
      const copy = copyRequest(adams, [1]);
      await expect(printed(phone, source, copy)).rejects.toThrow('No copy can be certified');
    }
  },
);

test('a kind of record that this app does not know is kept, verified and sent back', async () => {
  const { phone, sources, restore, newer } = await twoVersions();
  const { bytes } = await newer.other('inspection');
  await phone.sync();
  await restore();
  await phone.sync();
  for (const source of sources) {
    expect(await listed(source)).toEqual(['1 Adams', '2 Clark']);
    const { zip, files } = await archiveOf(source);
    expect(fromUtf8(files['records/000001.jsonl'])).toContain(fromUtf8(bytes));
    const { findings } = await verify(zip, { keys: await source.serverKeys() });
    expect(findings).toMatchObject({ entries: 2, corrections: 0, newer: 1 });
  }
});

test('a restored server gets back a newer entry, with its image, correction and search words', async () => {
  const { phone, sources, restore, newer } = await twoVersions();
  const portrait = await newer.image('image/avif');
  await newer.correct(await newer.entry({ parties: [{ lastName: 'Baker', portrait }] }), {});
  await phone.sync();
  await phone.journal.images([portrait]);
  await restore();
  await phone.sync();

  const [own, viewed] = await Promise.all(sources.map((source) => checkJournal(source, checking)));
  expect(viewed).toEqual(own);
  expect(viewed.findings).toMatchObject({ entries: 3, corrections: 1, newer: 2 });
  expect(await listed(sources[1], { text: 'Baker', to: '2026-03-09' })).toEqual(['2 newer']);
});

test('a newer envelope is kept and sent back as it came, and is called neither changed nor verified', async () => {
  const { phone, sources, restore, newer } = await twoVersions();
  const { id, sealed } = await newer.entry({}, 9);
  await phone.sync();
  await restore();
  await phone.sync();
  const { api } = await accessOf(phone.device);
  expect(fromUtf8(await api.send('GET', `/entries/${id}`))).toContain(sealed);

  for (const source of sources) {
    expect(await listed(source)).toEqual(['1 Adams', '2 newer', '3 Clark']);
    const { zip, files } = await archiveOf(source);
    expect(fromUtf8(files['records/000001.jsonl'])).toContain(sealed);
    const keys = await source.serverKeys();
    for (const check of [() => checkJournal(source, checking), () => verify(zip, { keys })]) {
      const error = await check().catch((thrown) => thrown);
      expect(error.message).toContain('Entry 2 can’t be checked');
      expect(error).not.toBeInstanceOf(Fault);
    }
  }
});

test('one damaged record leaves the rest of the viewer’s list', async () => {
  const { phone, sources, adams } = await twoVersions();
  await phone.journal.correct(adams.id, { text: 'Misspelled.' });
  await phone.sync();
  await server().database.query(`alter table ledger disable trigger user;
    update ledger set sealed = 'AQID' where notary_id = '${phone.journal.notaryId}' and position > 1`);
  expect(await listed(sources[1])).toEqual(['1 Adams damaged', '2 damaged']);
});
