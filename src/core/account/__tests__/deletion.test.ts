import { addDays } from 'date-fns/addDays';

import { NEW_PASSWORD, PASSWORD, phonesAndServer } from './phones';
import { rowsOfNotary, snapshotNotary } from '../../../../dev/server/rollback';

let days = 0;
const world = phonesAndServer({ now: () => addDays(new Date(), days) });
const { newNotary, signedIn } = world;

function passDays(count) {
  days += count;
  return world.server.upkeep();
}

async function deleted() {
  const notary = await newNotary();
  const { phone } = notary;
  await phone.session.reportLost(PASSWORD);
  const { record } = await phone.record('Second');
  await phone.journal.correct(record.id, { text: 'A note' });
  await phone.sync();
  await phone.session.requestDeletion(PASSWORD);
  await passDays(31);
  await phone.sync();
  return notary;
}

test('a deletion shows on every phone, and any can call it off, even across a restore', async () => {
  const { phone, email, notaryId } = await newNotary();
  await expect(phone.session.requestDeletion(NEW_PASSWORD)).rejects.toMatchObject({ field: 'password' });
  await phone.session.requestDeletion(PASSWORD);
  const tablet = await signedIn(email);
  expect([tablet.status.deleteAt, typeof phone.status.deleteAt]).toEqual([phone.status.deleteAt, 'string']);

  const restoreBackup = await snapshotNotary(world.server.database, notaryId);
  await tablet.session.cancelDeletion();
  await restoreBackup();
  await tablet.sync();
  await passDays(31);
  expect(await (await signedIn(email)).names()).toEqual(['First']);
});

test('it erases every row of that notary’s and none of another’s, and leaves the phone its copy until it signs out', async () => {
  const other = await newNotary();
  const rowsOf = ({ notaryId }) => rowsOfNotary(world.server.database, notaryId);
  await passDays(31);
  const before = await rowsOf(other);
  const notary = await deleted();
  expect(Object.values(await rowsOf(notary)).filter(Boolean)).toEqual([]);
  expect(await rowsOf(other)).toEqual(before);

  const { phone } = notary;
  expect([(await phone.launch()).status.deleted, await phone.names()]).toEqual([true, ['Second', 'First']]);
  await phone.account.signOut();
  expect([phone.device.secrets.stored.size, await phone.device.sqlite.exists()]).toEqual([0, false]);
});

test('a phone that still has the journal can bring the account back with the password', async () => {
  const { phone, email, notaryId } = await deleted();
  await phone.session.resume(PASSWORD);
  await phone.sync();
  await passDays(31);
  const fresh = await signedIn(email);
  expect([fresh.journal.notaryId, await fresh.names()]).toEqual([notaryId, ['Second', 'First']]);
  expect(phone.status).toMatchObject({ deleted: false, deleteAt: undefined });
});

test('while it is still being erased, bringing it back says to wait', async () => {
  const { phone, notaryId } = await newNotary();
  const { accounts } = world.server.store;
  await accounts.close(await accounts.byId(notaryId), addDays(new Date(), days + 1));
  await expect(phone.session.resume(PASSWORD)).rejects.toThrow('still being erased');
});
