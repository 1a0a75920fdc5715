import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';

import { exportFolder } from './support/exports';
import { test as onDevServer, expect } from './support/fixtures';
import { startMailCatcher } from '../dev/runner/mail-catcher';
import { scratchDatabase } from '../dev/server/database';
import { productionBuild } from '../dev/server/production';

const test = onDevServer.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const [build, database] = await Promise.all([productionBuild(), scratchDatabase()]);
      await cp(exportFolder('viewer'), build.viewerDirectory, { recursive: true });
      const SIGNING_KEY = randomBytes(32).toString('hex');
      const settings = { DATABASE_URL: database.url, SMTP_URL: await startMailCatcher(), SIGNING_KEY };
      await provide({ ...(await build.start(settings)), database });
      await build.discard().then(database.drop);
    },
    { scope: 'worker' },
  ],
});

test('the production build shows a journal, and runs no script but its own', async ({ notary, viewer }) => {
  const { record } = await notary.record({ documents: ['Quitclaim Deed'] });
  await notary.sync();
  const errors = [];
  viewer.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await viewer.goto(`/entry/${record.id}`);
  await viewer.getByLabel('Email', { exact: true }).fill(notary.email);
  await viewer.getByLabel('Password', { exact: true }).fill(notary.password);
  await viewer.getByRole('button', { name: 'Sign in' }).click();
  await expect(viewer.getByRole('img', { name: /signature/i }).first()).toBeVisible();
  await expect(viewer.getByText('Quitclaim Deed').first()).toBeVisible();
  expect(errors).toEqual([]);

  await expect(viewer.addScriptTag({ content: 'document.title = "injected"' })).rejects.toThrow(
    /Content Security Policy/,
  );
});
