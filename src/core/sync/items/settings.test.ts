import { v5 as uuid } from 'uuid';

import type { NotaryPhone } from '../../../../dev/node/notary';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { loseReply, on, openOffice } from '../__tests__/office';

const { newPhone } = openOffice(startMemoryServer);

const savePackages = ({ journal }: NotaryPhone, titles: Record<string, string>) =>
  journal.saveSetting(
    'packages',
    Object.entries(titles).map(([name, title]) => ({
      id: uuid(name, uuid.URL),
      name,
      documents: [{ title }],
    })),
  );

const packagesOn = ({ journal }: NotaryPhone) =>
  Object.fromEntries(
    journal.settings.getState().packages!.map(({ name, documents }) => [name, documents[0]?.title]),
  );

async function twoPhonesWith(packages: Record<string, string>) {
  const office = await newPhone();
  await savePackages(office, packages);
  await office.sync();
  const car = await newPhone(office);
  await car.sync();
  const syncBoth = async () => {
    for (const phone of [office, car, office]) await phone.sync();
    expect(car.journal.settings.getState()).toEqual(office.journal.settings.getState());
  };
  return { office, car, syncBoth };
}

test('changes to different packages are all kept, and a deleted one stays deleted', async () => {
  const { office, car, syncBoth } = await twoPhonesWith({ Sale: 'Deed', Loan: 'Note' });
  await savePackages(office, { Sale: 'Deed', Estate: 'Will' });
  await savePackages(car, { Sale: 'Grant Deed', Loan: 'Note' });
  await car.relaunch();
  expect(car.status().unsyncedChanges).toBe(1);
  await syncBoth();
  expect(packagesOn(car)).toEqual({ Sale: 'Grant Deed', Estate: 'Will' });
  expect(car.notices()).toEqual([]);
});

test('where both changed the same one, the first to sync stands and the other phone is told', async () => {
  const { office, car, syncBoth } = await twoPhonesWith({ Sale: 'Deed' });
  await savePackages(car, { Sale: 'Quitclaim Deed' });
  await savePackages(office, { Sale: 'Grant Deed' });
  await syncBoth();
  expect(packagesOn(car)).toEqual({ Sale: 'Grant Deed' });
  expect(car.status().notices).toMatchObject([{ message: expect.stringContaining('both changed “Sale”') }]);
});

test('a change that lands between reading and writing is merged, not overwritten', async () => {
  const { office, car, syncBoth } = await twoPhonesWith({});
  const switchOn = ({ journal }: NotaryPhone, key: string) =>
    journal.saveSetting(
      'template',
      journal.settings
        .getState()
        .template!.map((field) => (field.key === key ? { ...field, enabled: true } : field)),
    );
  await switchOn(office, 'email');
  await switchOn(car, 'pages');
  car.line.meddle = on('POST /items', (_request, pass) => office.sync().then(() => pass()), 1);
  await car.sync();
  await syncBoth();
  const enabled = office.journal.settings.getState().template!.filter((field) => field.enabled);
  expect(enabled.map(({ key }) => key)).toEqual(expect.arrayContaining(['email', 'pages']));
});

test('a phone does not clash with its own change after a lost reply', async () => {
  const { office, car, syncBoth } = await twoPhonesWith({ Sale: 'Deed' });
  await savePackages(car, { Sale: 'Grant Deed' });
  car.line.meddle = on('POST /items', loseReply, 1);
  await car.journal.sync.now();
  await savePackages(car, { Sale: 'Warranty Deed' });
  await syncBoth();
  expect(packagesOn(office)).toEqual({ Sale: 'Warranty Deed' });
  expect(car.notices()).toEqual([]);
});

test('a setting past its limits is refused, and the saved one stays', async () => {
  const phone = await newPhone();
  await savePackages(phone, { Sale: 'Deed' });
  await expect(savePackages(phone, { Sale: 'x'.repeat(201) })).rejects.toThrow('too long');
  expect(packagesOn(phone)).toEqual({ Sale: 'Deed' });
});
