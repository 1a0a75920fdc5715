import { test as base, expect, type Page } from '@playwright/test';

import { exportFolder } from './exports';
import { restored } from './journal';
import { emptyPhone, rememberingCryptography, signedInPhone, type PhoneOptions } from './phone-storage';
import { serveApp } from './serve-app';
import { windowLender, type WindowOptions } from './windows';
import { signUpNotary } from '../../dev/node/notary';
import { startScratchServer, type ScratchServer } from '../../dev/server/start';

export { expect };
export { checkScreen } from './check-screen';
export { panel } from './panel';

type Notary = Awaited<ReturnType<typeof signUpNotary>>;

interface TestFixtures {
  /** The state of `notary`'s commission: `test.use({ state: 'TX' })`. */
  state: string;
  /** A new account that has finished Setup, on a phone in Node. */
  notary: Notary;
  /** Syncs `notary`, and opens the app signed in as them, on the restored Journal. Each call is another phone. */
  openPhone(options?: PhoneOptions & { as?: Notary }): Promise<Page>;
  phone: Page;
  /** Opens the app on an empty phone, as `page` is. */
  newPhone(options?: PhoneOptions): Promise<Page>;
  /** The viewer's sign-in page, on a desktop. */
  viewer: Page;
  /** Opens an address in a browser with no past. An uncaught error there fails the test. */
  openWindow(url: string, options?: WindowOptions): Promise<Page>;
}

interface WorkerFixtures {
  server: ScratchServer;
  appUrl: string;
  windows: ReturnType<typeof windowLender>;
}

const email = 'notary@example.com';
const cryptography = rememberingCryptography();

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startScratchServer({ viewerDirectory: exportFolder('viewer') });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const app = await serveApp();
      await provide(app.url);
      app.stop();
    },
    { scope: 'worker' },
  ],

  windows: [
    async ({ playwright }, provide) => {
      const windows = windowLender(playwright.chromium);
      await provide(windows);
      await windows.closeAll();
    },
    { scope: 'worker' },
  ],

  state: ['CA', { option: true }],

  async notary({ server, state }, provide) {
    // Each takes over the last one's address, so that the password is stretched only once.
    await server.database.query(`UPDATE notaries SET email = id || '@example.com'`);
    server.mails?.splice(0);
    const notary = await signUpNotary(server.url, { state, email, cryptography });
    await provide(notary);
    await notary.close();
  },

  async openWindow({ windows, viewport, timezoneId }, provide) {
    const borrowed = [];
    const uncaught = [];
    const noteFault = (fault) => uncaught.push(fault.error().stack || fault.error().message);
    await provide(async (url, options) => {
      const { page, giveBack } = await windows.borrow({ baseURL: url, viewport, timezoneId, ...options });
      borrowed.push({ page, giveBack });
      page.context().on('weberror', noteFault);
      await page.goto(url);
      return page;
    });
    for (const { page } of borrowed) page.context().off('weberror', noteFault);
    await Promise.all(borrowed.map(({ giveBack }) => giveBack()));
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  newPhone: ({ openWindow, appUrl, server }, provide) =>
    provide((options) => openWindow(appUrl, { stored: emptyPhone(server.url, options) })),

  page: async ({ newPhone }, provide) => provide(await newPhone()),

  openPhone: ({ openWindow, appUrl, server, notary }, provide) =>
    provide(async ({ as = notary, ...options } = {}) => {
      await as.sync();
      const page = await openWindow(appUrl, { stored: await signedInPhone(server.url, as, options) });
      await restored(page);
      return page;
    }),

  phone: async ({ openPhone }, provide) => provide(await openPhone()),

  viewer: async ({ openWindow, server }, provide) =>
    provide(await openWindow(server.url, { viewport: { width: 1280, height: 800 } })),
});
