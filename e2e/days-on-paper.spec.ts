import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { arriveAt, choose, fill, openTab, row, tap } from './support/controls';
import {
  addDocuments,
  fillDetails,
  handOverAndSign,
  inSheet,
  inWhenAndHow,
  part,
  pickTime,
  scanId,
  sheet,
  startEntry,
  submit,
  typeSigner,
} from './support/editor';
import { checkScreen, expect, test as base } from './support/fixtures';
import { chooseDates, entryCards, expectListed, searchFor } from './support/journal';
import { recordShown } from './support/other-phone';
import { printFromSheet } from './support/print';
import { signInToViewer } from './support/viewer';

// Each day follows an entry from the editor to the viewer, which is in another time zone, and on to paper.

const timeZone = 'America/Los_Angeles';

const test = base.extend({
  timezoneId: timeZone,
  viewer: async ({ openWindow, server }, provide) =>
    provide(
      await openWindow(server.url, { viewport: { width: 1280, height: 800 }, timezoneId: 'Asia/Tokyo' }),
    ),
});

/** Expects the same words of entry 1 on the phone, in the viewer and on its printed page. */
async function follow({ phone, viewer, notary }, words: string[]) {
  await expect(phone.getByText('Received by Sealbook')).toBeVisible();
  await signInToViewer(viewer, notary);
  await entryCards(viewer).click();
  for (const page of [phone, viewer])
    for (const said of words) await expect(page.getByTestId('entry')).toContainText(said);
  await tap(viewer, 'Print this entry');
  const printed = await printFromSheet(viewer);
  for (const said of words) expect(printed.text).toContain(said);
  return printed;
}

async function copyOf(viewer, line?: RegExp, restored?: string) {
  await tap(viewer, 'Print this entry');
  await tap(viewer, /^Make a copy/);
  if (line) {
    await viewer.getByRole('checkbox', { name: line }).click();
    await tap(viewer, 'Continue');
  }
  if (restored) await viewer.getByRole('checkbox', { name: `Withhold ${restored}` }).uncheck();
  const { text } = await printFromSheet(viewer);
  await expect(viewer.getByRole('button', { name: 'Print or save as PDF' })).toBeVisible();
  await tap(viewer, 'Close');
  return text;
}

const onTheWall = (at: number, parts: Intl.DateTimeFormatOptions = {}) =>
  new Date(at)
    .toLocaleString('en-US', { timeZone, month: 'short', day: 'numeric', year: 'numeric', ...parts })
    .replace(/\s/g, ' ');
const TIME = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' } as const;

test('day: evening', async ({ phone, viewer, notary }) => {
  const evening = new Date(Date.now() + 2 * millisecondsInDay).setUTCHours(3, 5, 0, 0);
  const morning = evening + 13 * millisecondsInHour;
  await startEntry(phone);
  await scanId(phone);
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'State maximum $15.00');
  await phone.clock.setSystemTime(evening);
  await handOverAndSign(phone);
  await tap(phone, 'Save draft');

  await phone.clock.setSystemTime(morning);
  await openTab(phone, 'Journal');
  await expect(phone.getByText('1 signed entry is not submitted')).toBeVisible();
  await tap(phone, 'Finish');
  await submit(phone, 1);

  const { performed, submittedAt } = await recordShown(phone, notary);
  const [signed, recorded] = [performed.at, submittedAt].map((at) => onTheWall(Date.parse(at), TIME));
  expect([signed, recorded]).toEqual([evening, morning].map((at) => expect.stringContaining(onTheWall(at))));
  const { text } = await follow({ phone, viewer, notary }, [`Recorded ${recorded}`]);
  await expect(viewer.getByTestId('summary')).toContainText(`Date and time${signed}`);
  const dated = `1.1 ${signed.replace(/(?<=\d{4}),/, '')}`;
  expect(text).toContain(dated);
  expect(await copyOf(viewer)).toContain(dated);
  await chooseDates(viewer, onTheWall(morning), onTheWall(morning));
  await expectListed(viewer, []);
  await chooseDates(viewer, onTheWall(evening), onTheWall(evening));
  await expectListed(viewer, [1]);

  await tap(phone, 'Next customer');
  await arriveAt(phone, 'New entry');
  await expect(phone.getByTestId('entry')).toHaveCount(0);
});

test('day: jail', async ({ phone, viewer, notary }) => {
  await startEntry(phone);
  await inWhenAndHow(phone, async (opened) => {
    await opened.getByRole('switch', { name: 'Late entry' }).click();
    await pickTime(phone, '2025-12-05T14:00');
    await tap(opened, 'Phones were not allowed');
  });
  // It has expired since, but had not on the day.
  const card = { 'ID number': 'K70012', 'ID issuer': 'CDCR', 'ID expiration date': '12/31/2025' };
  await typeSigner(phone, { 'First name': 'Sam', 'Last name': 'Okafor', ...card }, 'Inmate ID');
  await tap(phone, 'Add Power of Attorney');
  await tap(phone, 'State maximum $15.00');
  await inSheet(row(phone, 'Place'), (opened) => fill(opened, { Place: 'County jail' }));
  await tap(phone, 'Photograph the line');
  await expect(part(phone, 'signer', 'Okafor')).toContainText('Signed');
  await submit(phone, 1);

  const words = [
    'Late entry',
    'Dec 5, 2025',
    '2:00 PM PST',
    'Phones were not allowed',
    'County jail',
    'Signed on paper',
    'Inmate ID',
  ];
  const { text, html } = await follow({ phone, viewer, notary }, words);
  await expect(viewer.getByRole('img', { name: 'Paper line signed by Sam Okafor' })).toBeVisible();
  await expect(entryCards(viewer)).toContainText('Late');
  await checkScreen(viewer, 'late entry');
  expect(text).not.toContain('expired');
  expect(html).toContain('data:image/jpeg');
  expect(await copyOf(viewer)).toMatch(/1\.1 Late entry Dec 5, 2025.*Recorded/);
});

test.describe(() => {
  test.use({ state: 'FL' });

  test('day: remote', async ({ phone, viewer, notary }) => {
    const session = { Platform: 'Proofline', 'Recording reference': 'Session 88213' };
    await startEntry(phone);
    await inWhenAndHow(phone, async (opened) => {
      await choose(opened, 'Remote');
      await fill(opened, session);
    });
    const signer = {
      'First name': 'Noor',
      'Last name': 'Haddad',
      'ID number': '561200934',
      'ID issuer': 'U.S. Department of State',
      'ID expiration date': 'Jan 2, 2061',
      'Signer’s location': 'Lisbon, Portugal',
      'How identity was proved': 'Credential analysis passed',
    };
    await typeSigner(phone, signer);
    await tap(phone, 'Add Affidavit');
    await fillDetails(phone, { 'Fee for the job': '25' });
    await submit(phone, 1);

    const words = [...Object.values({ ...session, ...signer }), 'Remote: not signed in this journal'];
    const { html } = await follow({ phone, viewer, notary }, words);
    expect(html).not.toContain('<image');
  });
});

test('day: trustee', async ({ phone, viewer, notary }) => {
  await startEntry(phone);
  await scanId(phone, 'coBorrower');
  await inSheet(part(phone, 'signer', 'Robert'), async (opened) => {
    await tap(opened, 'Signs for someone else');
    await tap(opened, 'Trustee');
    await fill(opened, { 'For whom': 'Oak Family Trust' });
    await opened.getByRole('switch', { name: 'Also signs for themselves' }).click();
  });
  await addDocuments(phone, 'Grant Deed', 'Name Affidavit');
  await inSheet(part(phone, 'document', 'Name Affidavit'), async (opened) => {
    await opened.getByRole('checkbox', { name: /Oak Family Trust/ }).click();
    await opened.getByRole('switch', { name: 'Decline this document' }).click();
    await tap(opened, 'Document was incomplete');
  });
  await fillDetails(phone, { 'Fee for the job': '125' });
  await handOverAndSign(phone, { thumbprint: 'photo' });
  await submit(phone, 1);

  const words = ['As trustee for Oak Family Trust', 'Document was incomplete', '$30.00', '$95.00'];
  const { text } = await follow({ phone, viewer, notary }, words);
  await expect(viewer.getByTestId('act')).toHaveText([
    /^1\.1(?!.*trustee).*\$15/,
    /^1\.2.*trustee.*\$15/,
    /^1\.3[^$]*Declined$/,
  ]);
  expect(text).toMatch(/1\.1 .*\$15\.00.*1\.2 .*As trustee.*\$15\.00.*1\.3 Declined.*No fee/);
  const copy = await copyOf(viewer, /As trustee/, 'Oak');
  expect(copy).toContain('As trustee for Oak Family Trust');
  expect(copy.match(/\$[\d.]+/g)).toEqual(['$15.00']);
});

test.describe(() => {
  test.use({ state: 'TX' });

  test('day: texas deed', async ({ phone, viewer, notary }) => {
    const conveyance = {
      'Document date': 'Jan 5, 2026',
      Grantee: 'Lone Oak LLC',
      'Grantee’s address': '9 Congress Ave, Austin',
      'Original grantee': 'Thomas Hawkins',
      'County of the land': 'Travis',
    };
    await startEntry(phone);
    await scanId(phone, 'borrower');
    await scanId(phone, 'coBorrower');
    await addDocuments(phone, 'Special Warranty Deed');
    await inSheet(part(phone, 'document', 'Special Warranty Deed'), (opened) => fill(opened, conveyance));
    await tap(phone, 'State maximum $11.00');
    await handOverAndSign(phone);
    await handOverAndSign(phone, { spanish: true });
    await submit(phone, 1);

    const { text } = await follow({ phone, viewer, notary }, [
      ...Object.values(conveyance),
      'Spanish',
      '$11.00',
    ]);
    expect(text).toMatch(/1\.1 .*Acknowledgment.*JANE.*\$10\.00.*1\.2 .*ROBERT.*\$1\.00/);
    expect(text).not.toContain('D1234567');
  });
});

test('day: misspelled', async ({ phone, viewer, notary }) => {
  await phone.setViewportSize({ width: 375, height: 667 });
  await startEntry(phone);
  const card = { 'ID number': 'C4410987', 'ID issuer': 'CA', 'ID expiration date': '1/2/2061' };
  await typeSigner(phone, { 'First name': 'Ann', 'Last name': 'Smyth', ...card }, 'Driver’s license');
  await addDocuments(phone, 'Name Affidavit', 'Occupancy Affidavit');
  await tap(phone, 'State maximum $30.00');
  await handOverAndSign(phone);
  await submit(phone, 1);

  async function correct(owner: string, label: string, text: string) {
    await tap(phone, /^Correct (a|another) field/);
    await tap(sheet(phone), owner);
    if (label === 'Last name') await checkScreen(phone, 'what was wrong');
    await row(sheet(phone), label).click();
    await fill(phone, { [label]: text });
  }
  await tap(phone, 'Add correction note');
  await correct('Ann Smyth', 'Last name', 'Smyth');
  await correct('Ann Smyth', 'ID number', 'C4410978');
  await correct('Name Affidavit', 'Fee for this act', 'N/C');
  await expect(phone.getByTestId('following')).toContainText('$15.00 (was $30.00)');
  for (const [error, mended] of [
    ['The entry already says this', { 'Last name': 'Smithe' }],
    ['Say what you are correcting', { 'Correction note': 'I misread the license.' }],
  ] as const) {
    await tap(sheet(phone), 'Add correction');
    await expect(phone.getByText(error)).toBeInViewport({ ratio: 1 });
    await fill(phone, mended);
  }
  await checkScreen(phone, 'correction of fields');
  await tap(sheet(phone), 'Add correction');
  await expect(phone.getByTestId('correction')).toContainText('Synced');

  await follow({ phone, viewer, notary }, [
    'Ann Smithe',
    'Corrected from: Ann Smyth',
    'No. C4410978',
    'Corrected from: No. C4410987',
    '$15.00 (corrected from $30.00)',
    'I misread the license.',
  ]);
  const copy = await copyOf(viewer, /Occupancy/);
  expect(copy).toContain('changed to Smithe, from Smyth');
  expect(copy).not.toMatch(/C4410|\$0|\$30/);
  for (const text of ['Smyth', 'Smithe', 'C4410987', 'C4410978']) {
    await searchFor(viewer, 'nobody');
    await expectListed(viewer, []);
    await searchFor(viewer, text);
    await expectListed(viewer, [1]);
  }
});
