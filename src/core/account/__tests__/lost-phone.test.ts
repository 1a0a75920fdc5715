import { randomUUID } from 'node:crypto';

import { testInterrupted } from './interruptions';
import { NEW_PASSWORD, newEmail, PASSWORD, phonesAndServer } from './phones';
import { accessOf } from '../../../../dev/node/access';
import { signInViewer } from '../../../../dev/node/viewer';
import { forgetNotary, snapshotNotary } from '../../../../dev/server/rollback';
import { EMPTY_LEDGER } from '../../formats/ledger/chain';
import { newDraft } from '../../model/draft';
import { imagesOf } from '../../model/parts';
import { checkJournal } from '../../output/verify/check-journal';
import { remoteSource } from '../../sync/remote-source';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn, reset, mailedCode, lastCodeTo } = world;

const FINDERS_PASSWORD = 'gravel pigeon walnut stove';

const backUp = ({ notaryId }) => snapshotNotary(world.server.database, notaryId);

/** The first phone is lost. A second fetches the journal and its images, reports it, and records an entry for Later. */
async function reported(notary) {
  const { phone: lost, ...rest } = notary ?? (await newNotary());
  const phone = await signedIn(rest.email);
  await phone.sync();
  await checkJournal(phone.journal, { cryptography: phone.device.cryptography, report() {} });
  await phone.session.reportLost(PASSWORD);
  const newKey = await phone.newRecoveryKey();
  const later = await phone.record('Later');
  await phone.sync();
  return { ...rest, lost, phone, newKey, later };
}

/** What a browser finds, after checking every record and image. */
async function inViewer({ device }, email, text = '') {
  const { source } = await signInViewer(device, email, PASSWORD);
  await checkJournal(source, { cryptography: device.cryptography, report() {} });
  const { items } = await source.entries({ text }, { limit: 50 });
  const images = items.flatMap(({ record }) => imagesOf(record));
  expect((await source.images(images)).size).toBe(images.length);
  return items.map(({ record }) => record.signers[0].lastName);
}

describe('a phone that was reported lost', () => {
  test('locks when it connects, and neither the mailbox nor the old recovery key lets it in', async () => {
    const { lost, phone, email, recoveryKey } = await reported();
    await lost.sync();
    expect((await lost.launch()).status.locked).toBe(true);

    const code = await mailedCode(lost, email);
    const resetWith = (key) => lost.account.resetPassword(email, code, FINDERS_PASSWORD, key);
    await expect(resetWith()).rejects.toThrow('set by email');
    await expect(resetWith(recoveryKey)).rejects.toThrow('Look for a newer one');
    await expect(lost.session.resume(FINDERS_PASSWORD)).rejects.toThrow('set by email');
    expect([await lost.names(), lost.status.locked]).toEqual([['First'], true]);

    await phone.sync();
    expect(phone.status.ended).toBe(false);
    expect(await (await signedIn(email)).names()).toEqual(['Later', 'First']);
  });

  test('has keys that open and find nothing later, even given all that the server holds', async () => {
    const { lost, phone, later } = await reported();
    const { keys } = await accessOf(lost.device);
    const source = remoteSource({ ...(await accessOf(phone.device)), keys });
    const found = async (text) => (await source.summaries({ text }, { limit: 5 })).items.length;

    expect((await source.ledger(EMPTY_LEDGER, 5)).map(({ bytes }) => bytes.length > 0)).toEqual([
      true,
      false,
    ]);
    expect((await source.images(imagesOf(later.record))).size).toBe(0);
    expect([await found('First'), await found('Later')]).toEqual([1, 0]);
  });

  test('cannot open images that another phone took before the report, and sent after it', async () => {
    const notary = await newNotary();
    const tablet = await signedIn(notary.email);
    await tablet.sync();
    const { record } = await tablet.record('Unsent');
    const draft = newDraft(randomUUID());
    const photo = await tablet.journal.drafts.addImage(draft.id, Uint8Array.of(7), 'image/jpeg');
    await tablet.journal.drafts.save({ ...draft, photo });
    const { lost, email } = await reported(notary);

    await tablet.session.resume(PASSWORD);
    const { transport } = tablet.device;
    tablet.device.transport = (request) =>
      request.path.startsWith('/entries/sync') ? Promise.reject(new Error('Dropped')) : transport(request);
    await tablet.sync();
    tablet.device.transport = transport;
    await tablet.sync();
    expect(await inViewer(tablet, email)).toEqual(['Unsent', 'Later', 'First']);

    const access = await accessOf(tablet.device);
    const openedBy = async ({ keys }) =>
      (await remoteSource({ ...access, keys }).images([photo, imagesOf(record)[0]])).size;
    expect([await openedBy(access), await openedBy(await accessOf(lost.device))]).toEqual([2, 0]);
  });

  test.each([
    ['the password', ({ lost }) => lost.session.resume(PASSWORD)],
    [
      'the password, where there is no passcode',
      ({ lost, phone }) =>
        phone.session
          .changePassword(PASSWORD, NEW_PASSWORD)
          .then(() => lost.session.checkPassword(NEW_PASSWORD))
          .then(() => lost.session.changePassword(NEW_PASSWORD, PASSWORD)),
    ],
    [
      'a reset and the new recovery key',
      async ({ lost, email, newKey }) => {
        await lost.account.resetPassword(email, await mailedCode(lost, email), NEW_PASSWORD, newKey);
        await lost.session.changePassword(NEW_PASSWORD, PASSWORD);
      },
    ],
  ])('carries on with %s, and sends the entry and images that it kept', async (_, unlock) => {
    const story = await reported();
    const { lost, email } = story;
    await lost.record('Unsent');
    await lost.sync();
    await unlock(story);
    expect(await lost.names()).toEqual(['Unsent', 'Later', 'First']);
    expect(lost.status).toMatchObject({ locked: false, ended: false, recoveryKey: 'in-effect' });
    expect(await inViewer(lost, email)).toEqual(['Unsent', 'Later', 'First']);
  });

  test('does not open with a password that was saved on it, when the report changed that too', async () => {
    const { phone: lost, email } = await newNotary();
    const phone = await signedIn(email);
    await expect(phone.session.reportLost(NEW_PASSWORD)).rejects.toMatchObject({ field: 'password' });
    await phone.session.reportLost(PASSWORD, NEW_PASSWORD);
    await expect(lost.session.resume(PASSWORD)).rejects.toThrow('different password');
    expect(lost.status.locked).toBe(true);
  });
});

test('the viewer’s search finds entries from before and after each report', async () => {
  const { phone, email, notaryId } = await reported();
  await phone.session.reportLost(PASSWORD);
  await phone.record('Latest');
  await phone.sync();
  expect(await inViewer(phone, email, 'deed')).toEqual(['Latest', 'Later', 'First']);
  expect(await inViewer(phone, email, 'late')).toEqual(['Latest', 'Later']);
  expect((await signedIn(email)).journal.notaryId).toBe(notaryId);
});

test('an account as release 1.0 saved it can report, and be reported', async () => {
  const { phone: lost, email } = await newNotary();
  const phone = await signedIn(email);
  const names =
    `version account stage email accountKey databaseKey notaryId token keys byPassword byRecoveryKey
    expectsProfile recoveryKeyUnsent ended passwordRolledBack`.split(/\s+/);
  for (const each of [lost, phone]) {
    const { stored } = each.device.secrets;
    stored.set('account', JSON.stringify(JSON.parse(stored.get('account')), names));
    await each.launch();
  }
  await phone.session.reportLost(PASSWORD);
  await lost.sync();
  expect([lost.status.locked, await phone.names()]).toEqual([true, ['First']]);
});

test('the new recovery key opens everything', async () => {
  const { email, newKey } = await reported();
  const phone = await reset(await newPhone(), email);
  await phone.state.recovery.withRecoveryKey(newKey);
  expect(await phone.names()).toEqual(['Later', 'First']);
});

testInterrupted(
  'a report loses nothing, and leaves a recovery key that works or asks for one',
  async (cut) => {
    const { phone, email, recoveryKey } = await newNotary();
    await phone.record('Unsent');
    await cut(phone, () => phone.session.reportLost(PASSWORD));
    await phone.sync();
    if (phone.status.ended) await phone.session.resume(PASSWORD);
    const key = phone.status.recoveryKey === 'retired' ? await phone.newRecoveryKey() : recoveryKey;
    await phone.sync();

    expect(await inViewer(phone, email)).toEqual(['Unsent', 'First']);
    await (await signedIn(email)).session.checkRecoveryKey(key);
  },
);

describe.each([
  ['is restored to before the report', backUp],
  [
    'forgets the account',
    async ({ notaryId }) =>
      () =>
        forgetNotary(world.server.database, notaryId),
  ],
])('when the server %s', (_, prepare) => {
  async function restored() {
    const notary = await newNotary();
    const restore = await prepare(notary);
    return { ...(await reported(notary)), restore };
  }

  async function expectNotaryBack({ phone, lost, email, notaryId, newKey }) {
    await phone.session.resume(PASSWORD);
    await phone.sync();
    expect(await inViewer(phone, email)).toEqual(['Later', 'First']);
    const fresh = await signedIn(email);
    await fresh.session.checkRecoveryKey(newKey);
    expect(fresh.journal.notaryId).toBe(notaryId);
    expect([await lost.names(), lost.status.locked]).toEqual([['First'], true]);
  }

  test('the notary’s phone puts the keys back unasked, whatever the lost one has changed meanwhile', async () => {
    const story = await restored();
    const { phone, lost, email } = story;
    await story.restore();
    await lost.sync();
    await reset(lost, email, FINDERS_PASSWORD);
    await lost.session.reportLost(FINDERS_PASSWORD);
    await lost.session.reportLost(FINDERS_PASSWORD);
    const elsewhere = newEmail();
    await lost.session.mailAddressCode(elsewhere);
    await lost.session.changeEmail(elsewhere, lastCodeTo(elsewhere), FINDERS_PASSWORD);
    await lost.session.requestDeletion(FINDERS_PASSWORD);

    await phone.sync();
    await lost.sync();
    expect([phone.status.locked, lost.status.locked]).toEqual([false, true]);
    await expectNotaryBack(story);
    expect(phone.status.deleteAt).toBeUndefined();
  });

  test('the password puts them back if the server no longer knows its own signature', async () => {
    const story = await restored();
    await story.restore();
    await story.phone.spoilSnapshot();
    await expectNotaryBack(story);
  });

  test('a phone that has locked stays locked to the mailbox, and opens to the password', async () => {
    const { lost, email, restore } = await restored();
    await lost.sync();
    await restore();
    await lost.sync();
    await expect(reset(lost, email, FINDERS_PASSWORD)).rejects.toThrow('set by email');
    expect(lost.status).toMatchObject({ locked: true, ended: true });
    await lost.session.resume(PASSWORD);
    expect(lost.status.locked).toBe(false);
  });
});

test('a setting that a finder saved under a key of their own on a restored server is replaced', async () => {
  const notary = await newNotary();
  const restore = await backUp(notary);
  const { phone, lost, email } = await reported(notary);
  await restore();
  await (await reset(lost, email, FINDERS_PASSWORD)).session.reportLost(FINDERS_PASSWORD);
  const { profile } = lost.journal.settings.getState();
  await lost.journal.saveSetting('profile', { ...profile, mileageRates: { 2031: 1 } });
  await lost.sync();

  await phone.session.resume(PASSWORD);
  await phone.sync();
  expect(phone.journal.sync.status.getState().error).toBeUndefined();
  const fresh = await signedIn(email);
  await fresh.sync();
  expect(fresh.journal.settings.getState().profile).toEqual(profile);
});

test('a report made again on a restored server loses no entry to the first, even with its phone gone', async () => {
  const notary = await newNotary();
  const restore = await backUp(notary);
  const { phone, email } = await reported(notary);
  await restore();
  const tablet = await signedIn(email);
  await tablet.sync();
  await tablet.session.reportLost(PASSWORD);
  await tablet.record('Meanwhile');
  await tablet.journal.drafts.save(newDraft(randomUUID()));
  await tablet.account.signOut();

  await phone.session.resume(PASSWORD);
  expect(await phone.names()).toEqual(['Later', 'Meanwhile', 'First']);
  expect(await inViewer(phone, email, 'deed')).toEqual(['Later', 'Meanwhile', 'First']);
  expect(await phone.journal.drafts.list()).toHaveLength(1);
});

test('if the finder reports first, the notary’s other phone opens its copy to the password and recovery key together', async () => {
  const { phone: lost, email, recoveryKey } = await newNotary();
  const tablet = await signedIn(email);
  await tablet.sync();
  await (await reset(lost, email, FINDERS_PASSWORD)).session.reportLost(FINDERS_PASSWORD);
  await tablet.sync();

  await expect(tablet.session.disputeReport(FINDERS_PASSWORD, recoveryKey)).rejects.toThrow('isn’t right');
  await expect(tablet.session.disputeReport(PASSWORD, await lost.newRecoveryKey())).rejects.toThrow(
    'doesn’t open',
  );
  expect(tablet.status.locked).toBe(true);
  await tablet.session.disputeReport(PASSWORD, recoveryKey);
  expect(await tablet.names()).toEqual(['First']);
  expect(tablet.status).toMatchObject({ locked: false, ended: true });
});
