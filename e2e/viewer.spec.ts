import { arriveAt, button, fill, openTab, tap, tapInMenu } from './support/controls';
import { checkScreen, expect, test } from './support/fixtures';
import { chooseDates, entryCards, expectListed, searchFor } from './support/journal';
import { printFromSheet } from './support/print';
import { signInToViewer } from './support/viewer';
import { newerApp } from '../dev/node/newer-app';

test.beforeEach(async ({ notary }) => {
  const record = (at, firstName, lastName, idNumber, title) =>
    notary.record({
      at,
      signers: [{ firstName, middleName: undefined, lastName, idNumber }],
      documents: [title],
    });
  await record('2026-03-07T20:00:00Z', 'Avery', 'Specimen', 'D1234567', 'Grant Deed');
  await record('2026-04-11T20:00:00Z', 'Noor', 'Haddad', 'F7654321', 'Power of Attorney');
  await record('2026-05-02T20:00:00Z', 'Blake', 'Specimen', 'N5550001', 'Vehicle Title');
  await notary.sync();
});

test('acceptance 12: the viewer finds entries by a last name, and prints them', async ({
  viewer,
  notary,
}) => {
  const requests = [];
  const complaints = [];
  viewer.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  viewer.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  await checkScreen(viewer, 'viewer sign in');
  await signInToViewer(viewer, notary);
  await expectListed(viewer, [3, 2, 1]);

  await searchFor(viewer, 'Specimen');
  await expectListed(viewer, [3, 1]);
  await tap(viewer, 'Print the journal');
  const { text } = await printFromSheet(viewer);
  expect(text).toMatch(/Avery Specimen.*Blake Specimen/);
  expect(text).not.toContain('Haddad');

  await searchFor(viewer, 'f765');
  await expectListed(viewer, [2]);
  await searchFor(viewer, 'vehicle');
  await expectListed(viewer, [3]);
  await searchFor(viewer, '');
  await chooseDates(viewer, '3/1/2026', '3/31/2026');
  await expectListed(viewer, [1]);

  await entryCards(viewer).click();
  await expect(viewer.getByRole('img', { name: 'Signature of Avery Specimen' }).first()).toBeVisible();
  await expect(button(viewer, 'Add correction note')).toBeHidden();
  await checkScreen(viewer, 'viewer entry');

  expect(requests.filter((request) => request.startsWith('http')).join()).not.toMatch(
    new RegExp(`specimen|vehicle|${notary.password}`, 'i'),
  );
  expect(complaints).toEqual([]);
});

test('a sign-in whose downloads fail can be tried again', async ({ viewer, notary }) => {
  await viewer.context().route(/\/(worker|pages)-\w+\.js$/, (route) => route.abort());
  await fill(viewer, { Email: notary.email, Password: notary.password });
  await tap(viewer, 'Sign in');
  await expect(viewer.getByText('Check your connection and try again')).toBeVisible();

  await viewer.context().unrouteAll({ behavior: 'wait' });
  await signInToViewer(viewer, notary);
  await expectListed(viewer, [3, 2, 1]);
});

test('the viewer keeps its search through its other pages, and Back retraces them', async ({
  viewer,
  notary,
}) => {
  await signInToViewer(viewer, notary);
  await searchFor(viewer, 'Haddad');
  for (const [width, back, open] of [
    [1280, () => viewer.goBack(), tap],
    [390, () => tap(viewer, 'Back'), tapInMenu],
  ]) {
    await viewer.setViewportSize({ width, height: 800 });
    await expectListed(viewer, [2]);
    await entryCards(viewer).click();
    await arriveAt(viewer, 'Entry 2');
    await open(viewer, 'Check journal');
    await arriveAt(viewer, 'Check journal');
    await open(viewer, 'Export archive');
    await arriveAt(viewer, 'Export archive');
    for (const title of ['Check journal', 'Entry 2', 'Journal']) {
      await back();
      await arriveAt(viewer, title);
    }
    await expect(viewer).toHaveURL('/');
    await expect(viewer.getByRole('searchbox')).toHaveValue('Haddad');
  }
});

test('the viewer works by keyboard, with Back and Forward, and keeps nothing', async ({ viewer, notary }) => {
  await signInToViewer(viewer, notary);
  await expectListed(viewer, [3, 2, 1]);
  await viewer.getByRole('searchbox').focus();
  for (const key of ['Tab', 'Tab', 'Enter']) await viewer.keyboard.press(key);
  await arriveAt(viewer, 'Entry 3');
  for (const key of ['Tab', 'Enter']) await viewer.keyboard.press(key);
  await arriveAt(viewer, 'Entry 2');

  await viewer.goBack();
  await arriveAt(viewer, 'Entry 3');
  await viewer.goForward();
  await arriveAt(viewer, 'Entry 2');

  expect(await viewer.context().storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
  await viewer.reload();
  await signInToViewer(viewer, notary, 'Entry 2');
});

test('the viewer signs out when left idle, even at a password prompt', async ({ viewer, notary }) => {
  await viewer.clock.install();
  await signInToViewer(viewer, notary);
  await expectListed(viewer, [3, 2, 1]);
  await viewer.clock.fastForward('14:00');
  await entryCards(viewer).first().click();
  await viewer.clock.fastForward('14:00');
  await arriveAt(viewer, 'Entry 3');

  await tap(viewer, 'Export archive');
  await tap(viewer, 'Unlock and export');
  await expect(viewer.getByText('Enter your password')).toBeVisible();
  await viewer.clock.fastForward('14:00');
  await viewer.clock.fastForward('01:01');
  await expect(viewer.getByText('You were signed out after 15 idle minutes.')).toBeVisible();
  await expect(viewer.locator('body')).not.toContainText('Specimen');
  await expect
    .poll(async () => (await notary.session.devices()).map(({ client }) => client))
    .toEqual(['phone']);
});

test('an open entry prints with a later correction, and is cleared once a phone signs the viewer out', async ({
  viewer,
  notary,
}) => {
  await viewer.clock.install();
  await signInToViewer(viewer, notary);
  await entryCards(viewer).first().click();
  await arriveAt(viewer, 'Entry 3');
  await notary.journal.correct(viewer.url().split('/').at(-1), { text: 'Entered twice.', void: true });
  await notary.sync();
  await tap(viewer, 'Print this entry');
  expect((await printFromSheet(viewer)).text).toContain('Entered twice.');
  await viewer.clock.fastForward('00:21');
  await expect(viewer.getByText('Entered twice.')).toBeVisible();

  // Some browsers never say that printing has ended.
  await viewer.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => target.contentWindow && (target.contentWindow.print = () => {}),
      true,
    ),
  );
  await tap(viewer, 'Print this entry');
  await tap(viewer, 'Print or save as PDF');
  await expect(viewer.locator('iframe')).toHaveCount(1);
  const { id } = (await notary.session.devices()).find(({ client }) => client === 'viewer');
  await notary.session.signOutDevice(id);
  await viewer.clock.fastForward('00:21');
  await expect(viewer.getByText('Your session has ended.')).toBeVisible();
  await expect(viewer.locator('body')).not.toContainText('Specimen');
  await expect(viewer.locator('iframe')).toHaveCount(0);
});

test('records from a newer app keep their places on the phone and in the viewer', async ({
  phone,
  viewer,
  notary,
}) => {
  const newer = await newerApp(notary.device);
  const [{ record, hash }] = (await notary.journal.entries({}, { order: 'newest', limit: 1 })).items;
  await newer.correct({ id: record.id, hash }, {});
  await newer.entry({ localDate: '2026-05-04' });
  await phone.reload();
  await signInToViewer(viewer, notary);

  await expect(phone.getByText('2 records were saved by a newer version')).toBeVisible();
  await checkScreen(phone, 'journal with newer records');
  await openTab(phone, 'Business');
  await expect(phone.getByText('These totals leave them out.')).toBeVisible();
  await openTab(phone, 'Journal');
  for (const page of [phone, viewer]) {
    await expectListed(page, [4, 3, 2, 1]);
    await tap(page, /^Entry 4,/);
    await expect(page.getByText('This entry was saved by a newer version')).toBeVisible();
  }
  await checkScreen(phone, 'newer entry');
  await tap(viewer, /^Entry 3,/);
  await expect(viewer.getByText('may change or void this entry')).toBeVisible();
});
