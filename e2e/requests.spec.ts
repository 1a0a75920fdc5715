import { alertSays, arriveAt, button, fill, openSetting, openTab, pick, send, tap } from './support/controls';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { addToCopy, printFromSheet } from './support/print';
import { signInToViewer } from './support/viewer';
import { PAPER_BOOK } from '../src/core/model/earlier';

const ANN = {
  firstName: 'Ann',
  middleName: undefined,
  lastName: 'Abara',
  street: '12 Elm St',
  idNumber: 'A1112223',
};
const WILL = { firstName: 'Will', middleName: undefined, lastName: 'Turner', idNumber: 'T9998887' };

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const sees = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

test('day: subpoena', async ({ notary, openPhone, viewer }) => {
  test.slow();
  const { record } = await notary.record({
    at: '2026-03-02T15:05:00',
    signers: [ANN, WILL],
    documents: ['Power of Attorney for Margaret Chen', 'Last Will and Testament'],
    notes: 'Her husband also showed passport 548812345. Met at Starbucks.',
  });
  await notary.record({ at: '2026-03-05T10:00:00', signers: [{ lastName: 'Okafor' }] });
  await notary.record({
    at: '2026-03-09T11:00:00',
    signers: [ANN],
    documents: [],
    notes: undefined,
    declinedReason: 'Document was incomplete',
  });
  const book = { id: crypto.randomUUID(), name: 'Spare', from: '2025-01-01', keptAt: 'Office safe' };
  await notary.journal.items.save(PAPER_BOOK, book);
  const phone = await openPhone();

  await test.step('the subpoena is noted, and the Journal warns of its date', async () => {
    await openSetting(phone, /^Requests/);
    await tap(phone, 'New request');
    await phone.getByRole('switch', { name: /^Subpoena/ }).click();
    await send(
      phone,
      { 'Case number': '26-PR-0412', Due: 'tomorrow', Signer: 'Ann M. Abara', When: 'March 2026' },
      'Save',
    );
    await alertSays(phone, 'Enter who asked');
    await fill(phone, { 'Who asked': 'Yolo Superior Court' });
    await checkScreen(phone, 'New request');
    await tap(phone, 'Save');
    await arriveAt(phone, 'Yolo Superior Court');
    await tap(phone, 'Back');
    await tap(phone, 'Back');
    await openTab(phone, 'Journal');
    await sees(phone, 'A request for copies is due tomorrow');
    await tap(phone, 'Answer');
  });

  await test.step('lines of two entries are chosen and read', async () => {
    await tap(phone, 'Make a certified copy');
    await expect(button(phone, /^Entry \d,/)).toHaveCount(2);
    await checkScreen(phone, 'Choose an entry');
    await tap(phone, /^Entry 1,/);
    await tick(phone, 'All of this signer’s lines').click();
    await tap(phone, 'Continue');
    await tap(phone, 'Add another entry');
    await tap(phone, /^Entry 3,/);
    await addToCopy(phone, ['ID number', 'Notes', 'Reason for declining']);
    await expect(tick(phone, 'Withhold Margaret')).toBeChecked();
    await tick(phone, 'Withhold Starbucks').uncheck();
    await button(phone, /^Name and address/)
      .first()
      .click();
    await tick(phone, 'Withhold Elm').check();
    await checkScreen(phone, 'Read the copy');
  });

  await test.step('a canceled share is not logged as given, and a printed copy is once the notary says so', async () => {
    await panel(phone).set({ sheets: 'canceled' });
    await tap(phone, 'Share PDF');
    await arriveAt(phone, 'Have you given it?');
    await checkScreen(phone, 'Have you given it');
    await tap(phone, 'Not yet');

    const { text, html, pages } = await printFromSheet(phone);
    expect(text).toMatch(/1\.1 .*Power of Attorney for \[withheld\].*12 \[withheld\] St.*A1112223/);
    expect(text).toMatch(/1\.2 .*Last Will and Testament.*passport \[withheld\]\. Met at Starbucks/);
    expect(text).toMatch(/3 Declined.*Document was incomplete.*copy of lines 1\.1, 1\.2 and 3 in my journal/);
    expect(html.replace(/base64,[^"]*/g, '')).not.toMatch(/Margaret|Chen|Turner|548812345|T9998887|Okafor/);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
    await tap(phone, 'Log as given');
    await expect(button(phone, /^Certified copy/)).toHaveText([
      /lines 1\.1, 1\.2 and 3Given .*4 words withheld/,
    ]);
    await checkScreen(phone, 'Request');
    await tap(phone, 'Back');
  });

  await test.step('someone else asks for an act that never took place', async () => {
    await openSetting(phone, /^Requests/);
    await tap(phone, 'New request');
    const asked = {
      'Who asked': 'Pat Reed',
      Received: '4/1/2026',
      Signer: 'Ann Abara',
      Document: 'Grant Deed',
      When: '3/2026',
    };
    await send(phone, asked, 'Save');
    await sees(phone, 'Apr 22, 2026');
    await sees(phone, '$0.30 a page');
    await tap(phone, /^Write that there is no such entry/);
    await expect(button(phone, /^Entry \d: Ann Abara/)).toHaveCount(2);
    await sees(phone, 'Paper book: Spare');
    await expect(button(phone, 'Print')).toHaveCount(0);
    await tick(phone, 'I looked, and it is not there').click();
    await checkScreen(phone, 'No such entry');
    const { pages } = await printFromSheet(phone);
    expect(pages).toEqual([
      expect.stringMatching(
        /^Dana Whitlock.*Pat Reed.*found no entry.*Ann Abara.*Grant Deed.*Mar 1, 2026 – Mar 31, 2026/,
      ),
    ]);
    await tap(phone, 'Not yet');
    await arriveAt(phone, 'No such entry');
    await tap(phone, 'Close');
    await expect(button(phone, /^Letter that/)).toContainText('Not given yet');
    await tap(phone, 'Back');
    await expect(button(phone, /^Pat Reed/)).toContainText('Overdue');
    await checkScreen(phone, 'Requests');
  });

  await test.step('the viewer makes the same copy, logs nothing, and prints no correction unread', async () => {
    await signInToViewer(viewer, notary);
    await tap(viewer, /^Entry 1,/);
    await tap(viewer, 'Print this entry');
    await tap(viewer, /^Make a copy/);
    await pick(viewer, 'Signer', 'Will Turner');
    await tick(viewer, /^Last Will/).click();
    await tap(viewer, 'Continue');
    await sees(viewer, 'A copy made here is not logged');
    await notary.journal.correct(record.id, { text: 'Discount.', amounts: { feeCents: 4_000 } });
    await notary.sync();
    await tap(viewer, 'Print or save as PDF');
    await sees(viewer, 'Entry 1 has changed since you opened this copy');
    await checkScreen(viewer, 'Read the copy in the viewer');
    const { text } = await printFromSheet(viewer);
    expect(text).toMatch(/1\.4 Corrected.*Will Turner.*\$40\.00 for the whole entry/);
    expect(text).not.toContain('Abara');
  });
});
