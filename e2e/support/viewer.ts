import type { Page } from '@playwright/test';

import { arriveAt, fill } from './controls';

export async function signInToViewer(viewer: Page, { email, password }, landsOn = 'Journal') {
  await fill(viewer, { Email: email, Password: password });
  await viewer.keyboard.press('Enter');
  await arriveAt(viewer, landsOn);
}
