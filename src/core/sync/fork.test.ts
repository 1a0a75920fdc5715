import { dropRequest, on, openOffice, rowsOf } from './__tests__/office';
import { nodeCryptography } from '../../../dev/node/cryptography';
import type { NotaryPhone } from '../../../dev/node/notary';
import { forgetNotary, snapshotNotary } from '../../../dev/server/rollback';
import { startScratchServer } from '../../../dev/server/start';
import { imagesOf } from '../model/parts';
import type { JournalSource } from '../model/source';
import { checkJournal } from '../output/verify/check-journal';

const { newPhone, server } = openOffice(startScratchServer);

const backUp = ({ journal }: NotaryPhone) => snapshotNotary(server().database, journal.notaryId);
const verify = (source: JournalSource) =>
  checkJournal(source, { cryptography: nodeCryptography, report() {} });

test('a phone says that the server was rolled back, and sends back entries, images, corrections and settings', async () => {
  const phone = await newPhone();
  const { record } = await phone.notarize('Adams');
  await phone.sync();
  const restore = await backUp(phone);
  await phone.notarize('Baker');
  await phone.journal.correct(record.id, { text: 'Misspelled.' });
  const commission = { fullName: 'Dana Reyes', state: 'CA' };
  await phone.journal.saveSetting('profile', { commission, mileageRates: {} });
  await phone.sync();

  await restore();
  await phone.sync();
  expect(phone.status().notices).toMatchObject([{ message: expect.stringContaining('after entry 1') }]);
  const viewer = await phone.viewer();
  expect(await rowsOf(viewer)).toEqual(['1 Adams synced', '2 Baker synced']);
  expect((await viewer.entry(record.id))?.corrections).toHaveLength(1);
  expect(await viewer.commission()).toEqual(commission);
  expect(await verify(viewer)).toEqual(await verify(phone.journal));
});

test('two histories that grew apart merge into one sequence', async () => {
  const office = await newPhone();
  const car = await newPhone(office);
  const restore = await backUp(office);
  const adams = await office.notarize('Adams');
  await office.sync();

  await restore();
  await car.notarize('Baker');
  await office.notarize('Clark');
  for (const phone of [car, office, car]) await phone.sync();
  for (const phone of [office, car]) {
    expect(await phone.rows()).toEqual(['1 Baker synced', '2 Adams synced', '3 Clark synced']);
    expect(await phone.journal.entry(adams.record.id)).toMatchObject({ formerSeqs: [1], hash: adams.hash });
  }
});

test('an entry sent back without its images gets them from the phone that has them, each time they are lost', async () => {
  const office = await newPhone();
  const car = await newPhone(office);
  const restoreEmpty = await backUp(office);
  const images = imagesOf((await office.notarize('Adams')).record);
  await office.sync();
  await car.sync();
  await restoreEmpty();
  await car.sync();
  const restoreWithoutImages = await backUp(office);
  await office.sync();
  await restoreWithoutImages();

  office.line.meddle = on('PUT /media', dropRequest, 1);
  await office.journal.sync.now();
  expect(office.status().unsyncedChanges).toBe(1);
  await office.sync();
  expect(office.status().unsyncedChanges).toBe(0);
  expect(await car.journal.images(images)).toEqual(await office.journal.images(images));
});

test.each(['POST /entries/sync', 'POST /entries/:id'])(
  'a rollback just before %s is mended in the same round',
  async (route) => {
    const phone = await newPhone();
    const restore = await backUp(phone);
    const { id } = (await phone.notarize('Adams')).record;
    await phone.journal.correct(id, { text: 'Misspelled.' });
    phone.line.meddle = on(route.replace(':id', id), (_request, pass) => restore().then(() => pass()), 1);
    await phone.sync();
    expect(await (await phone.viewer()).receipt()).toMatchObject({ position: 2 });
  },
);

test('a correction does not land ahead of one that the server has just lost', async () => {
  const phone = await newPhone();
  const { record } = await phone.notarize('Adams');
  await phone.sync();
  const restore = await backUp(phone);
  await phone.journal.correct(record.id, { text: 'First', amounts: { feeCents: 100 } });
  await phone.sync();
  await phone.journal.correct(record.id, { text: 'Second', amounts: { feeCents: 200 } });
  phone.line.meddle = on('POST /entries', (_request, pass) => restore().then(() => pass()), 1);
  await phone.sync();
  expect(await phone.journal.dayTotals({})).toMatchObject([{ feeCents: 200 }]);
});

test('a server that forgot the account gets it back for the password, and recording goes on meanwhile', async () => {
  const phone = await newPhone();
  await phone.notarize('Adams');
  await phone.sync();
  await forgetNotary(server().database, phone.journal.notaryId);
  await phone.journal.sync.now();
  expect(phone.session.status.getState().ended).toBe(true);

  await phone.notarize('Baker');
  await phone.session.resume(phone.password);
  await phone.sync();
  const other = await newPhone(phone);
  await other.sync();
  expect(await other.rows()).toEqual(['1 Adams synced', '2 Baker synced']);
  expect(other.journal.settings.getState()).toEqual(phone.journal.settings.getState());
  expect(await verify(other.journal)).toMatchObject({ uncovered: 0 });
});

test('an entry keeps its turn when the server loses its images again and again', async () => {
  const phone = await newPhone();
  const restore = await backUp(phone);
  await phone.notarize('Adams');
  await phone.notarize('Baker');
  phone.line.meddle = on('POST /entries/sync', (_request, pass) => restore().then(() => pass()), 3);

  await phone.sync();
  expect(await phone.rows()).toEqual(['1 Adams synced', '2 Baker synced']);
});
