import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import { fetchItems, openItem } from './encrypted-item';
import { accessOf } from '../../../../dev/node/access';
import { snapshotNotary } from '../../../../dev/server/rollback';
import { startScratchServer } from '../../../../dev/server/start';
import { saveCommission } from '../../account/setup';
import { fromUtf8, toBase64, toUtf8 } from '../../bytes';
import { encrypt } from '../../formats/encryption/envelope';
import { edited } from '../../model/items/versioned';
import { shapeOf } from '../../rules/merge-item';
import { dropRequest, on, openOffice } from '../__tests__/office';

const { newPhone, server } = openOffice(startScratchServer);

const trip = z.object({ id: z.string(), date: z.iso.date(), to: z.string(), by: z.enum(['car']).optional() });
const TRIP = { name: 'trip', schema: trip, sortKey: ({ date }) => date };
const NEWER_TRIP = {
  ...TRIP,
  schema: trip.extend({ by: z.enum(['car', 'ferry']).optional(), toll: z.int().optional() }),
};
const newTrip = (to, date = '2027-01-05') => ({ id: randomUUID(), date, to });

let office, car;
beforeEach(async () => {
  office = await newPhone();
  car = await newPhone(office);
  await car.sync();
});

const syncAll = (...phones) => phones.reduce((done, each) => done.then(each.sync), Promise.resolve());
const placesIn = async ({ items }, range?) => (await items.list(TRIP, range)).items.map(({ to }) => to);

test('the phones and the viewer list a kind alike: in order, between two keys and up to a limit', async () => {
  const trips = ['03', '01', '02', '04'].map((day) => newTrip(`Day ${day}`, `2027-01-${day}`));
  const viewer = await car.viewer();
  await office.journal.items.saveAll(TRIP, [...trips, newTrip('Day 05')]);
  await syncAll(office, car);
  expect(await placesIn(viewer)).toHaveLength(5);
  await car.journal.items.remove(TRIP, [trips[3].id]);
  await syncAll(car, office);

  for (const source of [office.journal, car.journal, viewer]) {
    expect(await placesIn(source)).toEqual(['Day 01', 'Day 02', 'Day 03', 'Day 05']);
    expect(await placesIn(source, { from: '2027-01-02', to: '2027-01-03' })).toEqual(['Day 02', 'Day 03']);
    expect(await source.items.list(TRIP, { to: '2027-01-03', descending: true, limit: 2 })).toEqual({
      items: [trips[0], trips[2]],
      unread: 0,
      more: true,
    });
    expect((await source.items.list(TRIP, { limit: 4 })).more).toBe(false);
    expect([await source.items.find(TRIP, trips[0].id), await source.items.find(TRIP, trips[3].id)]).toEqual([
      trips[0],
      undefined,
    ]);
  }
});

test('a form saves only what was changed in it, and a clash quotes what it set aside', async () => {
  const opened = newTrip('Davis');
  await office.journal.items.save(TRIP, opened);
  await office.journal.items.save(TRIP, { ...opened, date: '2027-02-02' });
  await syncAll(office, car);
  await car.journal.items.save(TRIP, { ...opened, to: 'Dixon' }, opened);
  expect(await car.journal.items.find(TRIP, opened.id)).toMatchObject({ date: '2027-02-02', to: 'Dixon' });

  await office.journal.items.save(TRIP, { ...opened, to: 'Winters' }, opened);
  await syncAll(office, car);
  expect(await placesIn(car.journal)).toEqual(['Winters']);
  expect(car.status().notices).toMatchObject([
    { title: 'Check your trip', message: expect.stringContaining('“Dixon”') },
  ]);
});

test('one bad value saves none of its batch', async () => {
  const trips = [...Array.from({ length: 150 }, () => newTrip('Davis')), newTrip('Dixon', 'someday')];
  await expect(office.journal.items.saveAll(TRIP, trips)).rejects.toThrow('can’t be saved');
  await expect(office.journal.items.save(TRIP, newTrip('x'.repeat(3_000_000)))).rejects.toThrow('too large');
  expect(await placesIn(office.journal)).toEqual([]);
});

test('many travel in batches, a restore resumes with the settings first, and a quiet round fetches none', async () => {
  await office.journal.items.saveAll(
    TRIP,
    Array.from({ length: 1_200 }, () => newTrip('Davis')),
  );
  await office.journal.saveSetting('packages', []);
  office.line.requests.length = 0;
  await office.sync();
  expect(office.line.requests.filter(({ method }) => method === 'POST')).toHaveLength(2);

  const replacement = await newPhone(office);
  replacement.line.meddle = on('GET /items?after=1000', dropRequest, 1);
  await replacement.journal.sync.now();
  expect(replacement.journal.settings.getState()).toEqual(office.journal.settings.getState());
  await replacement.relaunch();
  expect(replacement.status().restoring).toBeDefined();
  await replacement.sync();
  expect(replacement.status().restoring).toBeUndefined();
  expect(await placesIn(replacement.journal)).toHaveLength(1_200);

  for (const phone of [office, replacement]) {
    const pages = [];
    phone.line.meddle = on('GET /items', async (_request, pass) => pages[pages.push(await pass()) - 1]);
    await phone.sync();
    expect(pages.map(({ body }) => JSON.parse(fromUtf8(body)).items)).toEqual([[]]);
  }
});

test('a server restored from a backup gets back each change and deletion, though it gives out the same revisions', async () => {
  const [changed, deleted] = [newTrip('Davis', '2027-01-01'), newTrip('Dixon')];
  await office.journal.items.saveAll(TRIP, [changed, deleted]);
  await syncAll(office, car);
  const restore = await snapshotNotary(server().database, office.journal.notaryId);
  await office.journal.items.saveAll(TRIP, [
    { ...changed, to: 'Winters' },
    newTrip('Woodland', '2027-01-03'),
  ]);
  await office.journal.items.remove(TRIP, [deleted.id]);
  await office.sync();

  await restore();
  await car.journal.items.saveAll(TRIP, [
    { ...changed, date: '2027-01-09' },
    newTrip('Lodi', '2027-01-04'),
    newTrip('Galt'),
  ]);
  await syncAll(car, office, car);
  for (const source of [office.journal, car.journal, await car.viewer()]) {
    expect(await placesIn(source)).toEqual(['Woodland', 'Lodi', 'Galt', 'Winters']);
  }
});

test('a damaged copy is replaced by a phone that has a good one, and not by one that has none', async () => {
  await server().database.query(
    "UPDATE items SET sealed = overlay(sealed PLACING 'AAAAAAAA' FROM 9), position = 4 WHERE id = 'profile' AND notary_id = $1",
    [office.journal.notaryId],
  );
  await server().database.query('UPDATE item_writes SET position = 4 WHERE notary_id = $1', [
    office.journal.notaryId,
  ]);
  const replacement = await newPhone(office);
  await syncAll(replacement, office, replacement);
  expect([await replacement.journal.commission(), office.notices()]).toEqual([
    await office.journal.commission(),
    [],
  ]);
});

describe('what a newer app saved', () => {
  async function storedSetting(id) {
    const access = await accessOf(office.device);
    const [stored] = (await fetchItems(access.api, { kind: 'setting', id })).items;
    return { access, stored, copy: await openItem(access, stored) };
  }

  async function saveAsNewerApp(id, change, format = 1) {
    const { access, stored, copy } = await storedSetting(id);
    const next = { format, ...edited(shapeOf(stored), copy, change(copy.value), ['newer', 1]) };
    const sealed = toBase64(await encrypt(access.keys.content, stored, toUtf8(JSON.stringify(next))));
    await access.api.send('PUT', `/settings/${id}`, { body: { baseRevision: stored.revision, sealed } });
    return sealed;
  }

  test('in the commission survives a mileage rate and a new name', async () => {
    await saveAsNewerApp('profile', (profile) => ({
      ...profile,
      commission: { ...profile.commission, county: 'Yolo' },
      seal: 7,
    }));
    await car.journal.saveSetting('profile', {
      ...car.journal.settings.getState().profile,
      mileageRates: { 2031: 800 },
    });
    await car.sync();
    const { commission } = car.journal.settings.getState().profile;
    await saveCommission(car.journal, { ...commission, fullName: 'Dana Reyes' });
    await car.notarize('Adams');
    await car.sync();
    expect((await storedSetting('profile')).copy.value).toMatchObject({
      commission: { fullName: 'Dana Reyes', county: 'Yolo' },
      mileageRates: { 2031: 800 },
      seal: 7,
    });
  });

  test('as a field, a value or a kind is kept, and sent back to a server that lost it', async () => {
    const restore = await snapshotNotary(server().database, office.journal.notaryId);
    const [known, tolled, ferried] = [
      newTrip('Davis'),
      { toll: 700 },
      { ...newTrip('Angel Island'), by: 'ferry' },
    ];
    const LEASE = { ...TRIP, name: 'lease' };
    await office.journal.items.saveAll(NEWER_TRIP, [{ ...known, ...tolled }, ferried]);
    await office.journal.items.save(LEASE, known);
    await syncAll(office, car);

    expect(await car.journal.items.list(TRIP)).toEqual({ items: [known], unread: 1, more: false });
    await expect(car.journal.items.save(TRIP, { ...ferried, by: 'car' })).rejects.toThrow('Update the app');
    await car.journal.items.save(TRIP, { ...known, to: 'Dixon' });
    await restore();
    await car.sync();
    const { items } = await car.viewer();
    expect(await items.find(NEWER_TRIP, known.id)).toEqual({ ...known, ...tolled, to: 'Dixon' });
    expect([await items.find(NEWER_TRIP, ferried.id), await items.find(LEASE, known.id)]).toEqual([
      ferried,
      known,
    ]);
  });

  test.each([
    ['format', (fields) => fields, 2],
    ['value', (fields) => fields.map((field) => ({ ...field, scope: 'galaxy' })), 1],
  ])(
    'as a template of an unknown %s is left alone, while this phone goes on with its own',
    async (_what, change, format) => {
      const { template } = car.journal.settings.getState();
      const sealed = await saveAsNewerApp('template', change, format);
      await car.sync();
      await car.relaunch();
      await car.sync();
      expect([car.notices(), car.journal.settings.getState().template]).toEqual([
        ['Update Sealbook'],
        template,
      ]);

      await car.journal.saveSetting('template', [...template].reverse());
      await car.notarize('Adams');
      await expect(car.sync()).rejects.toThrow('Update the app');
      expect([await car.rows(), (await storedSetting('template')).stored.sealed]).toEqual([
        ['1 Adams synced'],
        sealed,
      ]);
    },
  );
});
