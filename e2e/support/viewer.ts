import type { Page } from '@playwright/test';

import { arriveAt } from './controls';

export async function signInToViewer(viewer: Page, { email, password }, landsOn = 'Journal') {
  await viewer.getByLabel('Email').fill(email);
  await viewer.getByLabel('Password', { exact: true }).fill(password);
  await viewer.keyboard.press('Enter');
  await arriveAt(viewer, landsOn);
}
