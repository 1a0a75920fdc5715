import { expect, test } from './support/fixtures';

test('the browser’s phone obeys the dev panel, and keeps its journal from one tab to the next', async ({
  notary,
  openPhone,
}) => {
  await notary.record({ signers: [{ firstName: 'Ada', lastName: 'Specimen' }] });
  const phone = await openPhone({ showsPanel: true });
  await expect(phone.getByText(/Ada.*Specimen/)).toBeVisible();

  await phone.getByRole('button', { name: 'Dev panel' }).click();
  await phone.getByRole('button', { name: '3 days left' }).click();
  await expect(phone.getByRole('main').getByText(/3 days/)).toBeVisible();
  await phone.getByRole('switch', { name: 'Airplane mode' }).click();

  const nextTab = await phone.context().newPage();
  await nextTab.goto('/');
  await expect(nextTab.getByText('This phone is open in another tab')).toBeVisible();
  await phone.close();
  await expect(nextTab.getByText(/Ada.*Specimen/)).toBeVisible();
});
