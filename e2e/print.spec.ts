import { PDFDocument } from 'pdf-lib';

import { alertSays, arriveAt, fill, openSetting, send, tap } from './support/controls';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { addToCopy, printFromSheet } from './support/print';
import { draw } from './support/signing';
import { signInToViewer } from './support/viewer';
import { REFINANCE_DOCUMENTS } from '../dev/samples/vocabulary';

const AWKWARD_NAME = `<b>Zoë</b> "O'Núñez" & <img src=x onerror=alert(1)> </td>`.padEnd(200, 'Wé');
/** A PDF's text has a space wherever a line wrapped. */
const unwrapped = (text) => text.replaceAll(' ', '');

test('the journal prints on Letter, with an awkward name as typed and every page whole in any font', async ({
  notary,
  openPhone,
}) => {
  const [{ record }] = await notary.recordSamples(11);
  await notary.record({
    commission: { ...record.commission, fullName: 'Wilhelmina '.repeat(18).trim() },
    signers: [{ firstName: undefined, middleName: undefined, lastName: AWKWARD_NAME }],
    documents: ['M'.repeat(200), 'fill '.repeat(40).trim()],
    notes: 'The signer’s daughter read each page aloud. '.repeat(220).trim(),
  });
  const phone = await openPhone();
  await expect(phone.getByText(AWKWARD_NAME)).toBeVisible();

  await tap(phone, 'Print the journal');
  await checkScreen(phone, 'Print the journal');
  const { html, pdf, pages, text } = await printFromSheet(phone);

  expect(unwrapped(text)).toContain(unwrapped(AWKWARD_NAME));
  expect(pages[0]).toContain('12 entries');
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  expect((await PDFDocument.load(pdf)).getPage(1).getSize()).toEqual({ width: 792, height: 612 });
  await expect(phone.locator('iframe')).toHaveCount(0);

  const paper = await phone.context().newPage();
  await paper.setContent(html);
  for (const font of ['Verdana, "DejaVu Sans"', 'Roboto, Inter, system-ui', 'serif']) {
    await paper.addStyleTag({ content: `body { font-family: ${font} }` });
    const heights = await paper.locator('.page').evaluateAll((all) => all.map((page) => page.scrollHeight));
    expect(new Set(heights).size, `page heights in ${font}: ${heights}`).toBe(1);
  }
});

test('a copy of one line of the refinance holds nothing of the other borrower', async ({
  notary,
  openPhone,
}) => {
  const jordan = {
    firstName: 'Jordan',
    middleName: 'Lee',
    lastName: 'Abara',
    street: '12 Elm St',
    city: 'Davis',
    postal: '95616',
  };
  const avery = {
    firstName: 'Avery',
    middleName: 'Simone',
    lastName: 'Quintero',
    street: '900 Harbor Way',
    city: 'Eureka',
    postal: '95501',
    phone: '555-0999',
    idNumber: 'Q9998887',
    idIssuer: 'Oregon',
  };
  const { record } = await notary.record({
    label: 'Abara and Quintero',
    location: { status: 'ok', lat: 38.5, lng: -121.7 },
    notes: 'Avery Quintero came late.',
    signers: [{ ...jordan, idNumber: 'J1112223' }, avery],
    documents: REFINANCE_DOCUMENTS,
  });
  await notary.journal.correct(record.id, { text: 'Avery lives at 900 Harbor Way.' });
  const phone = await openPhone();
  await tap(phone, /Jordan Lee Abara/);

  await tap(phone, 'Print/Share PDF');
  await checkScreen(phone, 'Print an entry');
  await tap(phone, /^Make a copy/);
  await phone.getByRole('checkbox', { name: /^Deed of Trust/ }).click();
  await checkScreen(phone, 'Choose lines');
  await tap(phone, 'Continue');
  const { html, pages, text } = await printFromSheet(phone);
  expect(pages).toHaveLength(1);
  for (const shown of [...Object.values(jordan), 'Deed of Trust', 'true and correct copy'])
    expect(text).toContain(shown);
  for (const hidden of [...Object.values(avery), 'J1112223', '-121.']) expect(text).not.toContain(hidden);
  expect(html.match(/<image/g)).toHaveLength(1);

  await tap(phone, 'Not yet');
  await addToCopy(phone, ['ID number', 'Notes']);
  const fuller = await printFromSheet(phone);
  expect(fuller.text).toMatch(/J1112223.*\[withheld\] came late/);

  await tap(phone, 'Log as given');
  await alertSays(phone, 'Enter who asked');
  await send(phone, { 'Who asked': 'Pat Reed' }, 'Log as given');
  await tap(phone, 'Back');
  await openSetting(phone, /^Requests/);
  await tap(phone, /^Pat Reed/);
  await tap(phone, /^Certified copy of line 1.1 Given/);
  await expect(phone.getByText('[withheld] came late')).toBeVisible();
  await checkScreen(phone, 'What you gave');
});

test('a long journal is shared a volume at a time, or saved all at once', async ({ notary, openPhone }) => {
  const documents = Array.from({ length: 145 }, (_, index) => `Deed ${index}`);
  await notary.record({ signers: Array(10).fill({}), documents, thumbprints: true });
  await notary.record({ signers: [{ lastName: 'Latecomer' }] });
  const phone = await openPhone();
  await expect(phone.getByText('Latecomer')).toBeVisible();

  await tap(phone, 'Print the journal');
  await panel(phone).set({ sheets: 'canceled' });
  await tap(phone, 'Share PDF');
  await expect(phone.getByText('Volume 2 is next')).toBeVisible();
  await checkScreen(phone, 'Volumes');
  expect((await printFromSheet(phone)).text).toMatch(/Last volume.*No. 2 of.*Latecomer/);

  await tap(phone, 'Go back to volume 2');
  await tap(phone, 'Go back to volume 1');
  await panel(phone).set({ sheets: 'completed' });
  await tap(phone, 'Save to a folder');
  await expect(phone.getByText('2 volumes are in the folder you chose')).toBeVisible();
});

test.describe(() => {
  test.use({ state: 'IL' });

  test('Illinois’s title page has the office and signature that were given on the phone', async ({
    notary,
    openPhone,
    viewer,
    server,
  }) => {
    await notary.record({});
    const phone = await openPhone();
    await tap(phone, 'Print the journal');
    await expect(phone.getByText('Illinois wants your office address')).toBeVisible();
    await tap(phone, 'Close');
    await openSetting(phone, 'Title page');
    await fill(phone, { 'Office address': '1 Lake St\nChicago, IL 60601', Phone: '3125550100' });
    await tap(phone, 'Save');
    await alertSays(phone, 'Sign your name');
    await draw(phone);
    await checkScreen(phone, 'Title page');
    await Promise.all([
      phone.waitForResponse((reply) => reply.request().method() === 'PUT'),
      tap(phone, 'Save'),
    ]);
    await arriveAt(phone, 'Settings');

    await signInToViewer(viewer, notary);
    await tap(viewer, 'Print the journal');
    const { html, pages } = await printFromSheet(viewer);
    expect(pages[0]).toContain('1 Lake St, Chicago, IL 60601 · (312) 555-0100');
    expect(pages[0]).toContain(`${server.url}/verify`);
    expect(html).toContain('<img class="signature"');
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  });
});
