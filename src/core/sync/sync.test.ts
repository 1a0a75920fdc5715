import { startMemoryServer } from '../../../dev/server/memory/start';
import { imagesOf } from '../model/parts';
import {
  dropRequest,
  loseReply,
  on,
  openOffice,
  reply,
  rewrite,
  rowsOf,
  type Meddler,
} from './__tests__/office';

const { newPhone } = openOffice(startMemoryServer);

describe('offline', () => {
  test('entries made from a cold start wait, and go when the network returns', async () => {
    const phone = await newPhone();
    phone.device.network.set(false);
    await phone.relaunch();
    phone.journal.sync.start();
    await phone.notarize('Adams');
    await phone.notarize('Baker');
    await phone.journal.sync.now();
    expect(await phone.rows()).toEqual(['1 Adams local', '2 Baker local']);
    expect(phone.status()).toMatchObject({ online: false, unsyncedEntries: 2 });
    await expect(phone.account.signOut()).rejects.toThrow('2 entries');

    phone.device.network.set(true);
    await phone.roundEnds();
    expect(await phone.rows()).toEqual(['1 Adams synced', '2 Baker synced']);
    expect(phone.status()).toMatchObject({ unsyncedEntries: 0, error: undefined });
  });

  test('a failure says why, and is retried after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const phone = await newPhone();
    const { clock, lifecycle } = phone.device;
    const { record } = await phone.notarize('Adams');
    phone.line.meddle = async () => reply(503, { code: 'unavailable', message: 'Briefly unavailable.' });
    phone.journal.sync.start();
    await phone.roundEnds();
    for (const wait of [5_000, 30_000, 120_000, 600_000, 600_000]) {
      expect(clock.pending()).toEqual([wait]);
      clock.advance(wait);
      await phone.roundEnds();
    }
    expect(await phone.journal.entry(record.id)).toMatchObject({
      syncState: 'error',
      syncError: 'Briefly unavailable.',
    });

    phone.line.meddle = undefined;
    lifecycle.set('background');
    lifecycle.set('active');
    await phone.roundEnds();
    expect(await phone.rows()).toEqual(['1 Adams synced']);
    expect(clock.pending()).toEqual([60_000]);
  });

  test('a Wi-Fi sign-in page is not taken for the server', async () => {
    const phone = await newPhone();
    await phone.notarize('Adams');
    phone.line.meddle = on('POST', async () => ({ status: 200, body: Buffer.from('<h1>Welcome</h1>') }));
    await expect(phone.sync()).rejects.toThrow('can’t be reached');
    expect(phone.status().unsyncedEntries).toBe(1);
  });

  test('closing the journal does not wait for a reply', async () => {
    const phone = await newPhone();
    await phone.notarize('Adams');
    await new Promise((asked) => {
      phone.line.meddle = on('POST', (request) => new Promise(() => asked(request)), 1);
      void phone.journal.sync.now();
    });
    await phone.relaunch();
    await phone.sync();
    expect(await phone.rows()).toEqual(['1 Adams synced']);
  });
});

describe('sending', () => {
  test('images go without waiting for the ledger, but not again while it keeps failing', async () => {
    const phone = await newPhone();
    await phone.notarize('Adams');
    const imagesSent = () => phone.line.requests.filter(({ path }) => path.startsWith('/media')).length;
    phone.line.meddle = on('GET /ledger', dropRequest, 2);
    for (let round = 0; round < 2; round++) {
      await expect(phone.sync()).rejects.toThrow('can’t be reached');
      expect(imagesSent()).toBe(1);
    }
    await phone.sync();

    await phone.notarize('Baker');
    await phone.sync();
    expect(imagesSent()).toBe(3);
    expect(await phone.rows()).toEqual(['1 Adams synced', '2 Baker synced']);
  });

  test.each(['PUT /media', 'POST /entries/sync', 'POST /entries/:id'])(
    'a lost reply to %s doubles nothing',
    async (route) => {
      const phone = await newPhone();
      const { id } = (await phone.notarize('Adams')).record;
      await phone.journal.correct(id, { text: 'Misspelled.' });
      phone.line.meddle = on(route.replace(':id', id), loseReply, 1);
      await expect(phone.sync()).rejects.toThrow('can’t be reached');
      await phone.sync();
      expect(await phone.journal.receipt()).toMatchObject({ position: 2 });
      expect(phone.status()).toMatchObject({ unsyncedEntries: 0, unsyncedChanges: 0, notices: [] });
    },
  );

  test('a backlog of 50 takes one request for its images and one for its entries', async () => {
    const phone = await newPhone();
    for (let made = 0; made < 50; made++) await phone.notarize('Adams');
    phone.line.requests.length = 0;
    await phone.journal.sync.now();
    expect(phone.status().unsyncedEntries).toBe(0);
    const { requests } = phone.line;
    expect(requests.map(({ path }) => path.split('?')[0])).toEqual([
      '/ledger',
      '/items',
      '/media',
      '/entries/sync',
    ]);
    expect(requests.every(({ timeoutMs }) => timeoutMs >= 30_000 && timeoutMs < 90_000)).toBe(true);
    expect(JSON.stringify(requests)).not.toMatch(/"Adams|Affidavit|<svg/i);
  });

  test('images too large for one request go up and come down in several', async () => {
    const phone = await newPhone();
    const id = '00000000-0000-4000-8000-000000000001';
    const signers = [];
    for (const size of [5_000_000, 100_000])
      signers.push({ idPhoto: await phone.journal.drafts.addImage(id, new Uint8Array(size), 'image/jpeg') });
    const { record } = await phone.record({ id, signers, thumbprints: false });
    await phone.sync();
    expect((await (await phone.viewer()).images(imagesOf(record))).size).toBe(4);
  });

  test('the viewer gets all of an entry’s corrections when they come in parts', async () => {
    const phone = await newPhone();
    const { record } = await phone.notarize('Adams');
    for (const text of ['One', 'Two', 'Three']) await phone.journal.correct(record.id, { text });
    await phone.sync();
    const keepOne = (entry) => (entry.moreCorrections = entry.corrections.splice(1).length > 0 || undefined);
    phone.line.meddle = on(
      'GET /entries',
      rewrite((body) => (body.entries ?? [body]).forEach(keepOne)),
    );
    const { items } = await (await phone.viewer()).entries({}, { order: 'oldest', limit: 1 });
    expect(items[0].corrections.map((each) => each.record.text)).toEqual(['One', 'Two', 'Three']);
    expect(phone.line.requests.at(-1).path).toBe(`/entries/${record.id}?after=3`);
  });

  test('a backlog gets through a signal too weak to carry it at once', async () => {
    const phone = await newPhone();
    for (const name of ['Adams', 'Baker', 'Clark', 'Davis']) await phone.notarize(name);
    phone.line.meddle = on('POST /entries/sync', (request, pass) =>
      JSON.parse(request.body as string).length > 2 ? dropRequest(request, pass) : pass(),
    );
    await phone.journal.sync.now();
    await phone.sync();
    expect(phone.status().unsyncedEntries).toBe(0);
  });
});

describe('two phones', () => {
  test('a 409 renumbers in order, keeps times and hashes, and is told until read', async () => {
    const office = await newPhone();
    const car = await newPhone(office);
    const baker = await car.notarize('Baker');
    await car.notarize('Clark');
    await office.notarize('Adams');
    car.line.meddle = on('POST /entries/sync', (_request, pass) => office.sync().then(() => pass()), 1);
    await car.sync();
    await office.sync();

    for (const source of [car.journal, office.journal, await office.viewer()]) {
      expect(await rowsOf(source)).toEqual(['1 Adams synced', '2 Baker synced', '3 Clark synced']);
      const { hash, record } = baker;
      expect(await source.entry(record.id)).toMatchObject({ seq: 2, formerSeqs: [1], hash, record });
    }
    await car.relaunch();
    const [notice] = car.status().notices;
    expect(notice?.message).toContain('Entries 1–2 are now 2–3.');
    await car.journal.sync.dismiss(notice!.id);
    expect([...car.notices(), ...office.notices()]).toEqual([]);
  });

  test('corrections from both apply field by field in the ledger’s order', async () => {
    const office = await newPhone();
    const { record } = await office.notarize('Adams', { amounts: { feeCents: 1000, stampCount: 1 } });
    await office.sync();
    const car = await newPhone(office);
    await car.sync();

    await car.journal.correct(record.id, { text: 'Car', amounts: { feeCents: 3000 } });
    await office.journal.correct(record.id, {
      text: 'Office',
      amounts: { feeCents: 2000, travelFeeCents: 500 },
    });
    for (const phone of [office, car, office]) await phone.sync();

    for (const { journal } of [office, car]) {
      expect((await journal.entry(record.id))?.corrections.map((each) => each.record.text)).toEqual([
        'Office',
        'Car',
      ]);
      expect(await journal.dayTotals({})).toMatchObject([
        { feeCents: 3000, travelFeeCents: 500, stampCount: 1 },
      ]);
    }
  });
});

describe('an entry that the server refuses', () => {
  const refusing =
    (id: string): Meddler =>
    async (request, pass) =>
      String(request.body).includes(id)
        ? reply(400, { code: 'invalid', message: 'It is malformed.' })
        : pass();

  test('is kept, flagged and exportable, while later ones go on', async () => {
    const phone = await newPhone();
    await phone.notarize('Adams');
    const { record, hash } = await phone.notarize('Baker');
    await phone.notarize('Clark');
    phone.line.meddle = refusing(record.id);
    await expect(phone.sync()).rejects.toThrow('It is malformed. It is safe on this phone.');

    expect(await phone.rows()).toEqual(['1 Adams synced', '2 Baker error', '2 Clark synced']);
    expect(await phone.journal.unsynced()).toMatchObject([{ id: record.id, hash }]);
    expect((await phone.journal.images(imagesOf(record))).size).toBe(1);
    expect((await phone.notarize('Davis')).seq).toBe(3);
  });

  test('joins the ledger once the server relents, with its corrections in order', async () => {
    const phone = await newPhone();
    const { record } = await phone.notarize('Adams');
    await phone.journal.correct(record.id, { text: 'First' });
    await phone.notarize('Baker');
    phone.line.meddle = refusing(record.id);
    await phone.journal.sync.now();

    await phone.journal.correct(record.id, { text: 'Second' });
    phone.line.meddle = undefined;
    await phone.sync();
    expect(await phone.rows()).toEqual(['1 Baker synced', '2 Adams synced']);
    expect((await phone.journal.entry(record.id))?.corrections.map((each) => each.record.text)).toEqual([
      'First',
      'Second',
    ]);
  });
});

describe('a new phone', () => {
  test('restores with progress, records meanwhile, and resumes where it was cut off', async () => {
    const lost = await newPhone();
    for (let made = 0; made < 53; made++) await lost.notarize('Adams', { declinedReason: 'No ID' });
    await lost.sync();

    const phone = await newPhone(lost);
    phone.line.meddle = on('GET /ledger?position=50', dropRequest);
    await phone.journal.sync.now();
    await phone.relaunch();
    expect(phone.status().restoring).toEqual({ done: 50, total: 53 });
    expect((await phone.notarize('Baker')).seq).toBe(54);

    phone.line.meddle = on('GET /ledger?position=0', dropRequest);
    await phone.sync();
    expect((await phone.rows()).slice(52)).toEqual(['53 Adams synced', '54 Baker synced']);
    expect(phone.status()).toMatchObject({ restoring: undefined, notices: [] });
  });

  test('fetches images on demand and in the background, and keeps them for offline', async () => {
    const lost = await newPhone();
    const [asked, unasked] = [await lost.notarize('Adams'), await lost.notarize('Baker')].map(({ record }) =>
      imagesOf(record),
    );
    await lost.sync();
    const phone = await newPhone(lost);
    await phone.sync();
    expect(await phone.journal.images(asked!)).toEqual(await lost.journal.images(asked!));

    phone.line.meddle = on('GET /media', (_request, pass) =>
      pass().finally(() => phone.device.network.set(false)),
    );
    phone.journal.sync.start();
    await new Promise((resolve) => phone.device.network.watch((online) => online || setImmediate(resolve)));
    expect(await phone.journal.images(unasked!)).toEqual(await lost.journal.images(unasked!));
  });
});
