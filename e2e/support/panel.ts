import type { Page } from '@playwright/test';

import type { Switches } from '../../dev/browser/switches';

/** The dev panel's controls. The panel itself stays hidden in tests. */
export const panel = (page: Page) => ({
  set: (changes: Partial<Switches>) => page.evaluate((given) => window.devPanel.set(given), changes),
  showLicense: (payload: string) => page.evaluate((given) => window.devPanel.showLicense(given), payload),
  showPassport: (lines: string[]) => page.evaluate((given) => window.devPanel.showPassport(given), lines),
  leaveFor: (milliseconds: number) => page.evaluate((given) => window.devPanel.leaveFor(given), milliseconds),
  endTrialIn: (days: number) => page.evaluate((given) => window.devPanel.endTrialIn(given), days),
  events: () => page.evaluate(() => window.devPanel.events()),
  damageDatabase: () => page.evaluate(() => window.devPanel.damageDatabase()),
  dumpDatabase: () => page.evaluate(() => window.devPanel.dumpDatabase()),
});
