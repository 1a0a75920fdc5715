import { button, openSetting, openTab, row, tap, tapInMenu } from './support/controls';
import {
  addPackage,
  fillDetails,
  handOverAndSign,
  lockedEntry,
  part,
  scanId,
  startEntry,
  submit,
  typeSigner,
} from './support/editor';
import { watchEffort } from './support/effort';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { recordShown } from './support/other-phone';
import { printFromSheet } from './support/print';
import { SIMULATED_READER } from '../dev/reader/simulator';
import { REFINANCE_DOCUMENTS } from '../dev/samples/vocabulary';
import { formatDate, today } from '../src/core/model/display';
import { actsOf } from '../src/core/model/parts';
import { STARTERS } from '../src/core/rules/packages/starters';

test('day: walk-in', async ({ phone, notary }) => {
  const effort = await watchEffort(phone);
  await startEntry(phone);
  await scanId(phone);
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'State maximum $15.00');
  await handOverAndSign(phone);
  await submit(phone, 1);

  expect(await effort()).toEqual({ taps: 8, typed: 0 });
  expect(await recordShown(phone, notary)).toMatchObject({
    actType: 'jurat',
    amounts: { feeCents: 1500 },
    signers: [{ idNumber: 'D1234567', source: 'scan' }],
    documents: [{ title: 'Affidavit' }],
  });
});

test.describe(() => {
  test.use({ state: 'CO' });

  test('day: refinance', async ({ openPhone, notary }) => {
    await notary.journal.saveSetting('packages', STARTERS.slice(0, 1));
    const phone = await openPhone();
    const effort = await watchEffort(phone);
    await startEntry(phone);
    await scanId(phone, 'borrower');
    await scanId(phone, 'coBorrower');
    await addPackage(phone, 'Refinance');
    await tap(phone, 'State maximum $360.00');
    await tap(phone, 'Signer’s address');
    await handOverAndSign(phone);
    await handOverAndSign(phone);
    await expect(phone.getByText('$360.00')).toBeInViewport();
    await checkScreen(phone, 'editor ready to submit');
    await submit(phone, 1);

    expect(await effort()).toEqual({ taps: 13, typed: 0 });
    await expect(phone.getByTestId('act')).toHaveCount(24);
    const record = await recordShown(phone, notary);
    expect(record.place).toMatch(/^2570 Alder Grove Way/i);
    expect(new Set(actsOf(record).map(({ signer }) => signer.signature.key)).size).toBe(2);
    expect(new Set(record.documents.map(({ actType }) => actType))).toEqual(
      new Set(['acknowledgment', 'jurat']),
    );
  });
});

test.describe(() => {
  test.use({ state: 'TX' });

  test('day: texas', async ({ phone, notary }) => {
    const places: Record<string, string> = {};
    await startEntry(phone);
    await scanId(phone, 'texas');
    await tap(phone, 'Add Vehicle Title');
    await tap(phone, 'Dated today');
    await handOverAndSign(phone);
    places.draft = await panel(phone).dumpDatabase();
    await submit(phone, 1);
    places.record = JSON.stringify(await recordShown(phone, notary));
    places.database = await panel(phone).dumpDatabase();
    await tap(phone, 'Print/Share PDF');
    places.pdf = (await printFromSheet(phone)).text;

    for (const [place, text] of Object.entries(places)) {
      expect(text, place).toMatch(/Sampleton/i);
      expect(text, place).not.toContain('48213975');
    }
  });

  for (const [day, spanish, mostTaps] of [
    ['counter', false, 7],
    ['spanish', true, 8],
  ] as const) {
    test(`day: ${day}`, async ({ openPhone, notary }) => {
      const docDate = today(notary.device.clock);
      const usual = { place: 'Front counter', amounts: { feeCents: 1000, stampCount: 1 } };
      for (const lastName of ['Abara', 'Nguyen']) {
        const documents = [{ title: 'Affidavit', actType: 'jurat', kind: 'other', docDate } as const];
        await notary.record({ ...usual, signers: [{ lastName }], documents });
      }
      const phone = await openPhone();
      await expect(phone.getByTestId('entry-card')).toHaveCount(2);

      const effort = await watchEffort(phone);
      await startEntry(phone);
      await scanId(phone, 'texas');
      await tap(phone, 'Add Affidavit');
      await handOverAndSign(phone, { spanish });
      await expect(row(phone, 'Place')).toContainText('Front counter');
      await expect(part(phone, 'document', 'Affidavit')).toContainText(`Dated ${formatDate(docDate)}`);
      await expect(phone.getByTestId('details')).toContainText(/\$10\.00.*1 stamp.*Usual/);
      await submit(phone, 3);

      expect(await effort()).toEqual({ taps: mostTaps, typed: 0 });
      expect(await recordShown(phone, notary)).toMatchObject({
        ...usual,
        signers: [{ language: spanish ? 'es' : 'en' }],
        documents: [{ docDate, acts: [{ feeCents: 1000 }] }],
      });
    });
  }
});

test('day: california refinance', async ({ openPhone, notary }) => {
  await notary.journal.saveSetting('packages', STARTERS.slice(0, 1));
  for (const street of ['12 Elm St', '9 Oak Ave']) {
    const amounts = { feeCents: 15_000 };
    await notary.record({
      signers: [{ street }],
      place: street,
      documents: REFINANCE_DOCUMENTS,
      amounts,
      thumbprints: false,
    });
  }
  const phone = await openPhone();
  await expect(phone.getByTestId('entry-card')).toHaveCount(2);
  await openSetting(phone, /reader/i);
  for (const step of ['Pair a reader', SIMULATED_READER.name]) await tap(phone, step);
  await expect(button(phone, 'Forget this reader')).toBeVisible();
  await tap(phone, 'Back');
  await openTab(phone, 'Journal');

  const effort = await watchEffort(phone);
  await startEntry(phone);
  await scanId(phone, 'borrower');
  await scanId(phone, 'coBorrower');
  await addPackage(phone, 'Refinance');
  await handOverAndSign(phone, { thumbprint: 'reader' });
  await handOverAndSign(phone, { thumbprint: 'reader' });
  await expect(phone.getByText('$150.00')).toBeInViewport();
  await submit(phone, 3);

  expect(await effort()).toEqual({ taps: 13, typed: 0 });
  const record = await recordShown(phone, notary);
  const printed = { thumbprint: { finger: 'right_thumb' }, signedWhere: { location: { status: 'ok' } } };
  expect(record).toMatchObject({ amounts: { feeCents: 15_000 }, signers: [printed, printed] });
  expect(record.place).toMatch(/^2570 Alder Grove Way/i);
  expect(actsOf(record).map(({ feeCents }) => feeCents)).toEqual(Array(24).fill(625));
});

test('day: hospital', async ({ phone, notary }) => {
  await startEntry(phone);
  await typeSigner(phone, { 'First name': 'Edith', 'Last name': 'Marlowe' }, 'Credible witnesses');
  await scanId(phone, 'borrower', 'Scan witness’s ID');
  await scanId(phone, 'stateId', 'Scan witness’s ID');
  await expect(button(phone, 'Scan witness’s ID')).toBeHidden();
  await tap(phone, 'Add Power of Attorney');
  await tap(phone, 'No charge');
  await handOverAndSign(phone, { byMark: true, thumbprint: 'none' });
  await handOverAndSign(phone);
  await handOverAndSign(phone);
  await submit(phone, 1);

  const record = await recordShown(phone, notary);
  const signature = { type: 'image/svg+xml' };
  expect(record).toMatchObject({
    signers: [
      {
        lastName: 'Marlowe',
        idMethod: 'credible_witnesses',
        signature,
        signedByMark: true,
        noThumbprintReason: 'Physically unable',
      },
    ],
    witnesses: [
      { idNumber: 'D1234567', signature },
      { idNumber: 'F9081726', signature },
    ],
    documents: [{ kind: 'power_of_attorney', acts: [{ signerId: record.signers[0].id }] }],
  });
  await expect(phone.getByTestId('act')).toHaveCount(1);
});

test('day: declined', async ({ phone, notary }) => {
  await startEntry(phone);
  await scanId(phone, 'expired');
  await tap(phone, 'Add Quitclaim Deed');
  await fillDetails(phone, { 'Notarial fee': '15', 'Travel fee': '$40', Mileage: ' 12.5 ' });
  await tapInMenu(phone, 'Record as declined');
  await tap(phone, 'Lock as declined');
  await expect(phone.getByText('Say why you declined.')).toBeVisible();
  await checkScreen(phone, 'decline sheet');
  await tap(phone, 'No acceptable ID');

  await expect.poll(panel(phone).dumpDatabase).toContain('No acceptable ID');
  await phone.reload();
  await tapInMenu(phone, 'Record as declined');
  await tap(phone, 'Lock as declined');
  await lockedEntry(phone, 1);

  const { declinedReason, amounts, signers } = await recordShown(phone, notary);
  expect(declinedReason).toBe('No acceptable ID');
  expect(amounts).toEqual({ travelFeeCents: 4000, mileageTenths: 125 });
  expect(signers[0].signature).toBeUndefined();
});
