import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { FROM_THE_START, newCorrection, newEntry, randomCiphertext, refused, signUp } from './client';
import { startMemoryServer } from '../../dev/server/memory/start';
import { startScratchServer } from '../../dev/server/start';

const quota = { trialBytes: 100_000, subscriberBytes: 300_000, dailyBytes: 20_000 };
const FULL = refused(507, 'over_quota', { message: expect.stringContaining('GB') });
const BYTES = 60_000;

describe.each([
  ['PostgreSQL', startScratchServer],
  ['memory', startMemoryServer],
])('the quota on %s', (_store, start) => {
  let server, notary, entry, seq;
  let today = new Date();
  beforeAll(async () => (server = await start({ quota, now: () => today })));
  afterAll(() => server.stop());
  beforeEach(async () => {
    notary = await signUp(server);
    await notary.post('/entries/sync', (entry = newEntry((seq = 1))));
  });

  const sealed = randomCiphertext(BYTES);
  const saveDraft = (change) =>
    notary.post('/items', [
      {
        kind: 'draft',
        id: randomUUID(),
        baseRevision: 0,
        sealed: randomCiphertext(),
        attachments: [],
        ...change,
      },
    ]);
  const send = {
    items: () => saveDraft({ sealed }),
    images: () => notary.put(`/media/${randomUUID()}`, Buffer.alloc(BYTES)),
    batches: () => notary.post('/media', { images: [{ key: randomUUID(), sealed }] }),
    entries: () => notary.post('/entries/sync', newEntry(++seq, { sealed })),
    corrections: () => notary.post(`/entries/${entry.id}/corrections`, { ...newCorrection(), sealed }),
  };
  async function fillWith(kind) {
    expect((await send[kind]()).status).toBeLessThan(300);
    expect((await send[kind]()).status).toBeLessThan(300);
    expect(await send[kind]()).toMatchObject(FULL);
  }

  it.each(Object.keys(send))('counts and refuses %s, and leaves the journal readable', async (kind) => {
    await fillWith(kind);
    expect((await notary.get(FROM_THE_START)).status).toBe(200);
  });

  it('takes a day’s entries from an account that is full', async () => {
    await fillWith('items');
    const signatureKey = randomUUID();
    expect((await notary.put(`/media/${signatureKey}`, Buffer.alloc(5_000))).status).toBe(204);
    expect((await notary.post('/entries/sync', newEntry(2, { images: { signatureKey } }))).status).toBe(200);
    expect(await send.images()).toMatchObject(FULL);
  });

  it('counts an item’s attachments until the item drops them', async () => {
    const [id, key] = [randomUUID(), randomUUID()];
    await saveDraft({ id });
    const stored = () => server.store.storedBytes(notary.notaryId);
    const before = await stored();
    await saveDraft({ id, baseRevision: 1, attachments: [key] });
    await notary.put(`/attachments/${key}`, Buffer.alloc(BYTES));
    expect(await stored()).toBeGreaterThanOrEqual(before + BYTES);
    await saveDraft({ id, baseRevision: 2 });
    expect(await stored()).toBe(before);
  });

  it('keeps a subscriber’s room after the subscription ends', async () => {
    await fillWith('images');
    await server.store.subscriptions.extend(notary.notaryId, 'monthly', addDays(today, -1));
    expect((await send.images()).status).toBe(204);
  });

  it('gives back the room of images that expire', async () => {
    const before = await server.store.storedBytes(notary.notaryId);
    await fillWith('images');
    today = addDays(today, 8);
    await server.upkeep();
    expect(await server.store.storedBytes(notary.notaryId)).toBe(before);
  });
});
