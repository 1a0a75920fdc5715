import { button, pick, tap } from './support/controls';
import { checkScreen, expect, test } from './support/fixtures';
import { dragAbove, expectOrder } from './support/sortable';

const EMAIL =
  'Hi Dana,\nRe: Lot 4\nFee: $150.00\n\nPlease notarize:\n 1. Note\n 2. Deed of Trust\n\n 3. Gift Affidavit\n 4. W-9\n\nThanks,\nKim';

test('a package is pasted from an email, put in order, and kept beside a starter', async ({
  notary,
  phone,
}) => {
  const titles = phone.getByRole('textbox', { name: 'Add documents' });
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await tap(phone, /^Packages/);
  await expect(phone.getByText('No packages yet')).toBeVisible();
  await tap(phone, 'Add Vehicle title');
  await tap(phone, 'Add HELOC');

  await tap(phone, 'New package');
  await titles.fill(EMAIL);
  await expect(phone.getByRole('checkbox', { name: 'Fee: $150.00' })).not.toBeChecked();
  await phone.getByRole('checkbox', { name: 'Re: Lot 4' }).click();
  await checkScreen(phone, 'pasted list');
  await tap(phone, 'Add 5 documents');
  await titles.fill('occ');
  await tap(phone, 'Occupancy Affidavit');
  await tap(phone, 'Remove W-9');
  await dragAbove(phone, 'Deed of Trust', 'Note');
  await tap(phone, /^Note/);
  await pick(phone, 'Act type', 'Oath');
  await tap(phone, 'Move down');
  await checkScreen(phone, 'package document');
  await tap(phone, 'Done');

  await tap(phone, 'Back');
  await tap(phone, 'Keep editing');
  await tap(phone, 'Save package');
  const name = phone.getByRole('textbox', { name: 'Package name' });
  await expect(name).toHaveAttribute('aria-invalid', 'true');
  await name.fill('Acme closing');
  await checkScreen(phone, 'package');
  await tap(phone, 'Save package');

  await dragAbove(phone, 'Acme closing', 'Vehicle title');
  await checkScreen(phone, 'packages');
  await tap(phone, 'Options for Acme closing');
  await checkScreen(phone, 'package options');
  await tap(phone, 'Delete package');
  await expect(button(phone, 'Options for Acme closing')).toBeHidden();
  await tap(phone, 'Undo');
  await expectOrder(phone, ['Acme closing', 'Vehicle title', 'HELOC']);
  await tap(phone, 'Options for Vehicle title');
  await tap(phone, 'Delete package');
  await expect(button(phone, 'Add Vehicle title')).toBeVisible();

  const onAnotherPhone = () => notary.sync().then(() => notary.journal.settings.getState().packages);
  await expect.poll(onAnotherPhone).toMatchObject([
    {
      name: 'Acme closing',
      documents: [
        { title: 'Re: Lot 4' },
        { title: 'Deed of Trust', actType: 'acknowledgment' },
        { title: 'Gift Affidavit', actType: 'jurat' },
        { title: 'Note', actType: 'oath' },
        { title: 'Occupancy Affidavit', actType: 'jurat' },
      ],
    },
    { name: 'HELOC' },
  ]);
});
