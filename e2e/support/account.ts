import { expect, type Page } from '@playwright/test';

import { send, tap } from './controls';
import type { RunningServer } from '../../dev/server/serve';

export const NEW_PASSWORD = 'velvet harbor quince drum';

export const signIn = (page: Page, { email, password }: { email: string; password: string }) =>
  send(page, { Email: email, Password: password }, 'Sign in');

export async function codeByMail(page: Page, server: RunningServer) {
  await tap(page, 'Email me a code');
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  return /\d{8}/.exec(server.mails.at(-1).text)[0];
}

/** From "Email me a code" until the new password is sent. */
export async function resetByMail(page: Page, server: RunningServer, beforeTyping?: () => Promise<void>) {
  const code = await codeByMail(page, server);
  await beforeTyping?.();
  await send(page, { Code: code, 'New password': NEW_PASSWORD }, 'Set new password');
}

export const shownRecoveryKey = (page: Page) => page.getByTestId('recovery-key').textContent();
