import { expect, panel, test } from './support/fixtures';

test('a new phone starts at sign-in', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a phone that was signed in opens its journal with no signal', async ({ notary, openPhone }) => {
  await notary.record({ signers: [{ firstName: 'Ada', lastName: 'Specimen' }] });
  const phone = await openPhone();
  await expect(phone.getByText(/Ada.*Specimen/)).toBeVisible();

  await panel(phone).set({ airplane: true });
  await phone.reload();
  await expect(phone.getByText(/Ada.*Specimen/)).toBeVisible();
});
