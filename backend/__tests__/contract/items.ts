import { randomBytes, randomUUID } from 'node:crypto';

import { newEntry, newItem, randomCiphertext, refused, signUp } from '../client';

const next = (item, changes?) => ({
  ...item,
  baseRevision: item.baseRevision + 1,
  sealed: randomCiphertext(),
  ...changes,
});

export function itemContract(server) {
  let notary;
  beforeEach(async () => (notary = await signUp(server)));
  const save = async (...changes) => (await notary.post('/items', changes)).body;
  const idsAt = async (path) => (await notary.get(path)).body.items.map(({ id }) => id);

  it('gives what changed since a position, each item once, and narrows it by kind and id', async () => {
    expect((await notary.get('/items')).body).toEqual({
      items: [],
      more: false,
      position: 0,
      mark: null,
      awaited: [],
    });
    const [draft, trip, other] = [newItem(), newItem({ kind: 'trip' }), newItem()];
    const { position, mark } = await save(draft, trip, other);
    expect(await idsAt(`/items?after=${position}&mark=${mark}`)).toEqual([]);

    const { id, kind, sealed } = next(draft);
    await save(next(draft, { sealed }));
    expect((await notary.get(`/items?after=${position}&mark=${mark}`)).body.items).toEqual([
      { kind, id, sealed, revision: 2, position: 4 },
    ]);
    expect(await idsAt('/items')).toEqual([trip.id, other.id, id]);
    expect(await idsAt('/items?kind=draft')).toEqual([other.id, id]);
    expect(await idsAt(`/items?kind=draft&id=${id}`)).toEqual([id]);
  });

  it('saves none of a batch that is stale in part, repeats an item, or names an unknown mark', async () => {
    const [item, fresh] = [newItem(), newItem()];
    const race = await Promise.all([1, 2].map(() => notary.post('/items', [item])));
    expect(race.map(({ status }) => status).sort()).toEqual([200, 409]);

    const { mark } = (await (await signUp(server)).post('/items', [item])).body;
    expect(await notary.post('/items', [fresh, item])).toMatchObject(refused(409, 'stale_revision'));
    expect(await notary.post('/items', [fresh, fresh])).toMatchObject(refused(400, 'invalid'));
    expect(await notary.post(`/items?mark=${mark}`, [fresh])).toMatchObject(refused(409, 'forked'));
    expect(await notary.get(`/items?mark=${mark}`)).toMatchObject(refused(409, 'forked'));
    expect(await idsAt('/items')).toEqual([item.id]);
  });

  it('stops a page at 1,000 items or near 5 MB', async () => {
    await save(...Array.from({ length: 1_000 }, () => newItem()));
    for (let count = 0; count < 3; count++) await save(newItem({ sealed: randomCiphertext(2_000_000) }));
    const pageAfter = async (position) => {
      const { items, more } = (await notary.get(`/items?after=${position}`)).body;
      return [items.length, more];
    };
    expect(await Promise.all([0, 1_000, 1_002].map(pageAfter))).toEqual([
      [1_000, true],
      [2, true],
      [1, false],
    ]);
  });

  it('keeps an attachment for as long as an item names it, and an entry’s image for good', async () => {
    const [shared, recorded, unnamed] = [randomUUID(), randomUUID(), randomUUID()];
    const bytes = randomBytes(80);
    const held = async () =>
      (await notary.get(`/media?keys=${[shared, recorded, unnamed]}`)).body.images.map(({ key }) => key);
    const [one, other] = [newItem({ attachments: [shared, recorded] }), newItem({ attachments: [shared] })];
    expect((await save(one, other)).awaited.sort()).toEqual([shared, recorded].sort());
    expect(await held()).toEqual([]);

    for (const key of [shared, recorded, unnamed]) await notary.put(`/attachments/${key}`, bytes);
    await notary.put(`/attachments/${shared}`, randomBytes(80));
    expect((await notary.get(`/media/${shared}`)).body).toEqual(bytes);
    expect((await (await signUp(server)).get(`/media/${shared}`)).status).toBe(404);

    const entry = newEntry(1, { images: { signatureKey: recorded } });
    expect(await notary.post('/entries/sync', entry)).toMatchObject(refused(422, 'media_missing'));
    await notary.put(`/media/${recorded}`, bytes);
    await notary.post('/entries/sync', entry);

    expect((await save(next(one, { attachments: [] }))).awaited).toEqual([]);
    expect(await held()).toEqual([shared, recorded]);
    await save(next(other, { attachments: [] }));
    expect(await held()).toEqual([recorded]);
  });

  it('shares three settings with /settings, and keeps any other from it', async () => {
    const template = { baseRevision: 0, sealed: randomCiphertext() };
    await notary.put('/settings/template', template);
    expect(await idsAt('/items?kind=setting')).toEqual(['template']);

    const changed = next(newItem({ kind: 'setting', id: 'template' }));
    await save(changed, newItem({ kind: 'setting', id: 'newer' }));
    expect((await notary.get('/settings')).body).toEqual({
      template: { revision: 2, sealed: changed.sealed },
    });
  });
}
