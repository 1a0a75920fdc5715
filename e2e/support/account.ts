import { expect, type Locator, type Page } from '@playwright/test';

import type { RunningServer } from '../../dev/server/serve';
import { fill, tap } from './editor';

export const NEW_PASSWORD = 'velvet harbor quince drum';

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const arriveAt = (page: Page, title: string) => expect(heading(page, title)).toBeVisible();
export const alertSays = (page: Page, text: string) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openSetting(page: Page, name: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export async function send(scope: Page | Locator, textByLabel: Record<string, string>, buttonName: string) {
  await fill(scope, textByLabel);
  await tap(scope, buttonName);
}

export const signIn = (page: Page, { email, password }: { email: string; password: string }) =>
  send(page, { Email: email, Password: password }, 'Sign in');

/** From "Email me a code" until the new password is sent. */
export async function resetByMail(page: Page, server: RunningServer, beforeTyping?: () => Promise<void>) {
  await tap(page, 'Email me a code');
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await beforeTyping?.();
  const [code] = /\d{8}/.exec(server.mails.at(-1).text);
  await send(page, { Code: code, 'New password': NEW_PASSWORD }, 'Set new password');
}

export const shownRecoveryKey = (page: Page) => page.getByTestId('recovery-key').textContent();
