import { expect, type Page } from '@playwright/test';

import type { NotaryPhone } from '../../dev/node/notary';
import type { TemplateField } from '../../src/core/entry/template';

/** The record of the entry on the screen, as another phone gets it from the server. */
export async function recordShown(page: Page, notary: NotaryPhone) {
  await expect(page.getByText('Received by Sealbook')).toBeVisible();
  await notary.sync();
  return (await notary.journal.entry(page.url().split('/').pop())).record;
}

/** Call it before the phone is opened. */
export function changeTemplate({ journal }: NotaryPhone, changes: Record<string, Partial<TemplateField>>) {
  const { template } = journal.settings.getState();
  return journal.saveSetting(
    'template',
    template.map((field) => ({ ...field, ...changes[field.key] })),
  );
}
