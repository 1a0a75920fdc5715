import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { nodeDevice, type NodeDevice } from '../../../dev/node/devices';
import { journalOn } from '../../../dev/node/journal';
import { sampleEntry, type SampleOptions } from '../../../dev/samples/entries';
import { newDraft, type Draft } from '../model/draft';
import type { EntryContent, ImageRef } from '../model/entry';
import type { Journal } from '../model/journal';
import { imagesOf } from '../model/parts';

let device: NodeDevice;
let journal: Journal;
let statementsLeft: number;

async function launch() {
  const open: NodeDevice['sqlite']['open'] = async (key) => {
    const { query, close } = await device.sqlite.open(key);
    return {
      close,
      query: (...asked) =>
        statementsLeft-- === 0 ? Promise.reject(new Error('Disk full')) : query(...asked),
    };
  };
  statementsLeft = Infinity;
  journal = await journalOn({ ...device, sqlite: { ...device.sqlite, open } });
}

const relaunch = () => journal.close().then(launch);
const signed = (options?: SampleOptions) =>
  sampleEntry(journal, 1, { id: randomUUID(), signers: [{}], documents: ['Affidavit'], ...options });
const listed = async () => (await journal.summaries({}, { order: 'oldest', limit: 50 })).items;
/** With no server, an image that the phone lacks cannot be had. */
const isHeld = (image: ImageRef) => journal.images([image]).then(Boolean, () => false);

beforeEach(() => {
  device = nodeDevice();
  return launch();
});
afterEach(() => journal.close().then(device.discard));

describe('Submit', () => {
  test('numbers and dates an entry where the act took place, and leaves nothing readable on disk', async () => {
    device.clock.set('2026-01-01T03:30:00Z', -480);
    const entry = await journal.submit(await signed({ signers: [{ lastName: 'Specimen' }] }));
    expect(entry).toMatchObject({
      seq: 1,
      record: { submittedAt: '2026-01-01T03:30:00.000Z', localDate: '2025-12-31' },
    });
    await relaunch();
    expect(await journal.entry(entry.record.id)).toEqual(entry);
    expect(readFileSync(device.databasePath, 'latin1')).not.toMatch(/specimen|SQLite format/i);
  });

  test('makes one entry of a double tap, which a late autosave cannot turn back into a draft', async () => {
    const [content, other] = [await signed(), await signed()];
    const entries = await Promise.all([content, content, other].map(journal.submit));
    await journal.drafts.save(newDraft(content.id));
    expect(entries.map(({ seq }) => seq)).toEqual([1, 1, 2]);
    expect(await journal.submit({ ...content, notes: 'Changed' })).toEqual(entries[0]);
    expect(await journal.drafts.list()).toEqual([]);
  });

  test('leaves the draft whole and uses no number, whichever statement fails', async () => {
    const content = await signed({ amounts: { feeCents: 1500 } });
    await journal.drafts.save(newDraft(content.id));
    let failing = 0;
    for (; ; failing++) {
      statementsLeft = failing;
      const outcome = await journal.submit(content).catch((error: Error) => error.message);
      statementsLeft = Infinity;
      if (typeof outcome !== 'string') break;
      expect(outcome).toContain('free space');
      expect([await journal.drafts.list(), await listed()]).toEqual([[newDraft(content.id)], []]);
    }
    expect(failing).toBeGreaterThan(10);
    expect(await journal.unsynced()).toMatchObject([{ seq: 1 }]);
    expect(await journal.dayTotals({})).toMatchObject([{ entries: 1, feeCents: 1500 }]);
    expect(await isHeld(imagesOf(content)[0]!)).toBe(true);
  });

  test('refuses what must not be locked, and takes an entry at the limits', async () => {
    const content = await signed();
    const [signer] = content.signers;
    const faulty: [Partial<EntryContent>, string][] = [
      [{ signers: [] }, 'Add a signer'],
      [{ documents: [] }, 'Add a document'],
      [{ signers: Array(21).fill(signer) }, 'up to 20 signers'],
      [{ documents: Array(201).fill(content.documents[0]) }, 'up to 200 documents'],
      [{ signers: [signer!, signer!] }, 'twice'],
      [{ signers: [{ ...signer!, id: randomUUID() }] }, 'needs a signer'],
      [{ signers: [{ ...signer!, signature: undefined }] }, 'must sign'],
      [{ signers: [{ ...signer!, signature: { ...signer!.signature!, key: randomUUID() } }] }, 'missing'],
      [{ place: 'x'.repeat(201) }, 'too long'],
      [{ notes: 'x'.repeat(10_001) }, 'too long'],
      [
        { customValues: Object.fromEntries(Array.from({ length: 5_000 }, (_, at) => [at, 'x'.repeat(200)])) },
        '1 MB',
      ],
    ];
    for (const [change, message] of faulty)
      await expect(journal.submit({ ...content, ...change })).rejects.toThrow(message);
    await expect(journal.drafts.addImage(content.id, new Uint8Array(5_000_001), 'image/png')).rejects.toThrow(
      '5 MB',
    );

    const largest = await signed({
      signers: Array(20).fill({}),
      documents: Array(200).fill('x'.repeat(200)),
      notes: 'x'.repeat(10_000),
    });
    expect((await journal.submit(largest)).seq).toBe(1);
  });
});

describe('drafts', () => {
  async function saveWithPhoto(id: string = randomUUID()) {
    const idPhoto = await journal.drafts.addImage(id, Uint8Array.of(1, 2, 3), 'image/jpeg');
    const person = {
      id,
      role: 'signer',
      source: 'manual',
      idMethod: 'id',
      typed: {},
      customValues: {},
      idPhoto,
    } as const;
    await journal.drafts.save({ ...newDraft(id), people: [person] });
    return { id, idPhoto };
  }

  test('outlive the app, soonest appointment first and then the last changed', async () => {
    const drafts: Draft[] = [
      newDraft('older'),
      { ...newDraft('later'), appointmentAt: '2026-05-02T16:00:00.000Z' },
      { ...newDraft('sooner'), appointmentAt: '2026-05-01T16:00:00.000Z' },
      newDraft('newer'),
    ];
    for (const draft of drafts) await journal.drafts.save(draft);
    await relaunch();
    expect((await journal.drafts.list()).map(({ id }) => id)).toEqual(['sooner', 'later', 'newer', 'older']);
  });

  test('leave behind no image that nothing names', async () => {
    const [kept, cleared, removed, submitted] = [
      await saveWithPhoto(),
      await saveWithPhoto(),
      await saveWithPhoto(),
      await saveWithPhoto(),
    ];
    const neverSaved = await journal.drafts.addImage(randomUUID(), Uint8Array.of(4), 'image/jpeg');
    await journal.drafts.save(newDraft(cleared.id));
    await journal.drafts.remove(removed.id);
    await journal.submit(await signed({ id: submitted.id }));
    await relaunch();
    const photos = [kept, cleared, removed, submitted].map(({ idPhoto }) => idPhoto);
    expect(await Promise.all([...photos, neverSaved].map(isHeld))).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });

  test('cannot take an entry’s images with them', async () => {
    const { record } = await journal.submit(await signed());
    await journal.drafts.remove(record.id);
    await relaunch();
    expect(await isHeld(imagesOf(record)[0]!)).toBe(true);
  });
});

test('corrections change the totals of the act’s own day, and never the entry', async () => {
  device.clock.set('2026-03-31T12:00:00Z', 0);
  const { record, hash } = await journal.submit(
    await signed({ amounts: { feeCents: 1500, mileageTenths: 120 } }),
  );
  device.clock.set('2026-04-01T12:00:00Z', 0);
  await journal.submit(await signed({ amounts: { feeCents: 700 } }));
  const march = () => journal.dayTotals({ from: '2026-03-01', to: '2026-03-31' });

  await journal.correct(record.id, { text: 'Waived.', amounts: { feeCents: 0, mileageTenths: undefined } });
  expect(await march()).toMatchObject([{ entries: 1, feeCents: 0, mileageTenths: 120 }]);
  await journal.correct(record.id, { text: 'Made in error.', void: true });
  expect(await march()).toEqual([]);
  expect(await listed()).toMatchObject([{ voided: true, corrected: true }, { corrected: false }]);
  await journal.correct(record.id, { text: 'It stands.', void: false });
  expect(await journal.dayTotals({})).toMatchObject([{ feeCents: 0, mileageTenths: 120 }, { feeCents: 700 }]);

  await expect(journal.correct(record.id, { text: '' })).rejects.toThrow('needs a note');
  await expect(journal.correct(randomUUID(), { text: 'Note' })).rejects.toThrow('isn’t on this phone');
  expect(await journal.entry(record.id)).toMatchObject({ record, hash, corrections: [{}, {}, {}] });
});
