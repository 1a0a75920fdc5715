import { checkScreen, expect, test } from './support/fixtures';
import { dragAbove, expectOrder } from './support/sortable';

const EMAIL =
  'Hi Dana,\n\nPlease notarize:\n 1. Note\n 2. Deed of Trust\n\n 3. Gift Affidavit\n 4. W-9\n\nThanks,\nKim';

test('a package is pasted from an email, put in order, and kept beside a starter', async ({
  notary,
  phone,
}) => {
  const button = (name: string | RegExp) => phone.getByRole('button', { name, exact: true });
  const titles = phone.getByRole('textbox', { name: 'Add documents' });
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await button(/^Packages/).click();
  await expect(phone.getByText('No packages yet')).toBeVisible();
  await button('Add Vehicle title').click();
  await button('Add HELOC').click();

  await button('New package').click();
  await titles.fill(EMAIL);
  await button('Add 4 documents').click();
  await titles.fill('occ');
  await button('Occupancy Affidavit').click();
  await button('Remove W-9').click();
  await dragAbove(phone, 'Deed of Trust', 'Note');
  await button(/^Note/).click();
  await phone.getByRole('radio', { name: 'Oath' }).click();
  await button('Move down').click();
  await checkScreen(phone, 'package document');
  await button('Done').click();

  await button('Back').click();
  await button('Keep editing').click();
  await button('Save package').click();
  const name = phone.getByRole('textbox', { name: 'Package name' });
  await expect(name).toHaveAttribute('aria-invalid', 'true');
  await name.fill('Acme closing');
  await checkScreen(phone, 'package');
  await button('Save package').click();

  await dragAbove(phone, 'Acme closing', 'Vehicle title');
  await checkScreen(phone, 'packages');
  await button('Options for Acme closing').click();
  await checkScreen(phone, 'package options');
  await button('Delete package').click();
  await expect(button('Options for Acme closing')).toBeHidden();
  await button('Undo').click();
  await expectOrder(phone, ['Acme closing', 'Vehicle title', 'HELOC']);
  await button('Options for Vehicle title').click();
  await button('Delete package').click();
  await expect(button('Add Vehicle title')).toBeVisible();

  const onAnotherPhone = () => notary.sync().then(() => notary.journal.settings.getState().packages);
  await expect.poll(onAnotherPhone).toMatchObject([
    {
      name: 'Acme closing',
      documents: [
        { title: 'Deed of Trust', actType: 'acknowledgment' },
        { title: 'Gift Affidavit', actType: 'jurat' },
        { title: 'Note', actType: 'oath' },
        { title: 'Occupancy Affidavit', actType: 'jurat' },
      ],
    },
    { name: 'HELOC' },
  ]);
});
