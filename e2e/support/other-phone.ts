import { expect, type Page } from '@playwright/test';

import type { NotaryPhone } from '../../dev/node/notary';
import { saveTemplate } from '../../src/core/account/commissions';
import type { TemplateField } from '../../src/core/model/template';

/** The record of the entry on the screen, as another phone gets it from the server. */
export async function recordShown(page: Page, notary: NotaryPhone) {
  await expect(page.getByText('Received by Sealbook')).toBeVisible();
  await notary.sync();
  return (await notary.journal.entry(page.url().split('/').pop())).record;
}

/** The newest entry, as the notary's other phone receives it. */
export async function syncedRecord(notary: NotaryPhone) {
  const newest = async () => (await notary.journal.entries({}, { order: 'newest', limit: 1 })).items[0];
  await expect.poll(() => notary.sync().then(newest), { intervals: [100] }).toBeDefined();
  return (await newest())!.record;
}

/** Call it before the phone is opened. */
export function changeTemplate({ journal }: NotaryPhone, changes: Record<string, Partial<TemplateField>>) {
  return saveTemplate(journal, journal.settings.getState().held[0].state, (template) =>
    template.map((field) => ({ ...field, ...changes[field.key] })),
  );
}
