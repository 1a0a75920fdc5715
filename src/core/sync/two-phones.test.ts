import { dropRequest, on, openOffice } from './__tests__/office';
import { startMemoryServer } from '../../../dev/server/memory/start';
import { currentStanding } from '../model/parts';
import { syncStateOf } from '../model/summary';

const { newPhone } = openOffice(startMemoryServer);

async function twoPhones() {
  const office = await newPhone();
  const { id } = (await office.notarize('Adams')).record;
  await office.sync();
  const car = await newPhone(office);
  await car.sync();
  function correct(phone, at, change) {
    phone.device.clock.set(`2026-05-01T${at}:00Z`, 0);
    return phone.journal.correct(id, { text: 'Put right.', ...change });
  }
  return { office, car, id, correct };
}

const fee = (feeCents) => ({ amounts: { feeCents } });
const place = (value) => ({ fields: [{ key: 'place', value }] });

test('an entry waits to sync while its void does, and keeps its number', async () => {
  const { office, id, correct } = await twoPhones();
  await correct(office, '09:00', { void: true });
  const { items } = await office.journal.summaries({}, { order: 'newest', limit: 1 });
  expect(items).toMatchObject([{ syncState: 'local', numberPending: false }]);
  expect(syncStateOf(await office.journal.entry(id))).toBe('local');
  expect(office.status().unsyncedCorrections).toBe(1);
  await office.sync();
  expect([await office.rows(), office.status().unsyncedCorrections]).toEqual([['1 Adams synced'], 0]);
});

test.each([
  [fee(100), fee(200)],
  [{ void: true }, { void: false }],
  [place('Bank'), place('Home')],
])('both phones are told once when %j, made earlier offline, overrules %j', async (earlier, later) => {
  const { office, car, id, correct } = await twoPhones();
  await correct(car, '09:00', earlier);
  await correct(office, '10:00', later);
  for (const phone of [office, car, office, car]) await phone.sync();
  for (const phone of [office, car]) {
    expect(phone.status().notices).toMatchObject([
      { title: 'Two corrections to entry 1 disagree', message: expect.stringContaining('9:00') },
    ]);
  }
  if (earlier.amounts) expect(currentStanding(await office.journal.entry(id))).toMatchObject(earlier);
});

test('corrections that agree, touch different things, or follow one another are no clash', async () => {
  const { office, car, correct } = await twoPhones();
  await correct(car, '09:00', { ...fee(100), ...place('Bank') });
  await correct(office, '10:00', { amounts: { feeCents: 100, stampCount: 2 } });
  for (const phone of [office, car, office]) await phone.sync();
  await correct(office, '11:00', fee(300));
  for (const phone of [office, car]) await phone.sync();
  expect([...office.notices(), ...car.notices()]).toEqual([]);
});

test('a phone left open learns of another’s entry within a minute, and stops asking out of view', async () => {
  const other = await newPhone();
  const phone = await newPhone(other);
  const { clock, lifecycle } = phone.device;
  phone.journal.sync.start();
  await phone.roundEnds();
  await other.notarize('Adams');
  await other.sync();
  clock.advance(60_000);
  await phone.roundEnds();
  expect(await phone.rows()).toEqual(['1 Adams synced']);

  lifecycle.set('background');
  await phone.sync();
  expect(clock.pending()).toEqual([]);
});

test('a new phone is restoring until the server has answered, even if the journal is empty', async () => {
  const phone = await newPhone(await newPhone());
  phone.line.meddle = on('GET /ledger', dropRequest, 1);
  await phone.journal.sync.now();
  await phone.relaunch();
  expect(phone.status().restoring).toEqual({ done: 0, total: 0 });
  await phone.sync();
  await phone.relaunch();
  expect(phone.status().restoring).toBeUndefined();
});
