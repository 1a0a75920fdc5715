import { arriveAt, button, tap } from './support/controls';
import { checkScreen, expect, test } from './support/fixtures';
import { chooseDates, entryCards, expectListed, searchFor } from './support/journal';
import { printFromSheet } from './support/print';
import { signInToViewer } from './support/viewer';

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

test('the viewer signs out when left idle', async ({ viewer, notary }) => {
  await viewer.clock.install();
  await signInToViewer(viewer, notary);
  await expectListed(viewer, [3, 2, 1]);
  await viewer.clock.fastForward('14:00');
  await entryCards(viewer).first().click();
  await viewer.clock.fastForward('14:00');
  await arriveAt(viewer, 'Entry 3');

  await viewer.clock.fastForward('01:01');
  await expect(viewer.getByText('You were signed out after 15 idle minutes.')).toBeVisible();
  await expect(viewer.locator('body')).not.toContainText('Specimen');
  await expect
    .poll(async () => (await notary.session.devices()).map(({ client }) => client))
    .toEqual(['phone']);
});
