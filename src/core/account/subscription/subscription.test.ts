import { addDays } from 'date-fns/addDays';

import { accessOf, KNOWN_SUBSCRIPTION, mayRecord, PENDING_PURCHASE } from './access';
import { checkOut } from './checkout';
import { refreshSubscription } from './refresh';
import { createFakeBilling, newStoreAccount } from '../../../../dev/billing.fake';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signUpNotary } from '../../../../dev/node/notary';
import { startMemoryServer } from '../../../../dev/server/memory/start';

const SIGN_UP = new Date('2031-05-01T12:00:00Z');

let serverNow, server, phone, billing, ports;

function goToDay(day) {
  serverNow = addDays(SIGN_UP, day);
  phone.device.clock.set(serverNow);
}

const known = () => phone.journal.device.read(KNOWN_SUBSCRIPTION);
const access = () => accessOf(known(), phone.device.clock.now());
const records = () => mayRecord(known(), phone.device.clock.now());

beforeEach(async () => {
  serverNow = SIGN_UP;
  server = await startMemoryServer({ now: () => serverNow });
  phone = await signUpNotary(server.url, { cryptography: quickCryptography });
  goToDay(0);
  const { clock } = phone.device;
  billing = createFakeBilling(clock);
  ports = { api: phone.session.api, billing, clock, device: phone.journal.device };
});

afterEach(() => phone.close().then(server.stop));

test('a phone that has not heard from the server may record', () => {
  expect(known()).toBeUndefined();
  expect(records()).toBe(true);
});

test('the trial counts down offline, warns in its last week, and then ends', async () => {
  await refreshSubscription(ports);
  const on = (day) => (goToDay(day), access());

  expect(on(0)).toMatchObject({ status: 'trial', daysLeft: 30, endingSoon: false });
  expect(on(22)).toMatchObject({ daysLeft: 8, endingSoon: false });
  expect(on(23)).toMatchObject({ daysLeft: 7, endingSoon: true });
  expect(records()).toBe(true);
  expect(on(30)).toMatchObject({ status: 'expired', daysLeft: 0 });
  expect(records()).toBe(false);
});

test('the server’s answer outweighs a wrong clock, in either direction', async () => {
  phone.device.clock.set(addDays(SIGN_UP, 400));
  await refreshSubscription(ports);
  expect(records()).toBe(true);

  goToDay(31);
  await refreshSubscription(ports);
  phone.device.clock.set(SIGN_UP);
  expect(records()).toBe(false);
});

test('a subscriber who is offline past the renewal date records until the server says otherwise', async () => {
  goToDay(20);
  await checkOut(ports, 'monthly');
  goToDay(49);
  expect(access()).toMatchObject({ status: 'active', endingSoon: false });
  goToDay(60);
  expect(records()).toBe(true);

  await refreshSubscription(ports);
  expect(access()).toMatchObject({ status: 'expired', everPaid: true });
});

test.each([
  ['refuse', 'yearly', 'The payment method was declined. Nothing was charged.'],
  ['cancel', 'monthly', 'You canceled, and nothing was charged.'],
  ['accept', 'restore', 'Neither your Sealbook account nor the store'],
])('a store told to %s explains the failed %s', async (answer, choice, explanation) => {
  goToDay(31);
  await refreshSubscription(ports);
  billing.answerWith(answer);
  await expect(checkOut(ports, choice)).rejects.toThrow(explanation);
  expect(records()).toBe(false);
});

test.each([
  ['cannot be reached', () => phone.device.network.set(false)],
  ['fails', () => vi.spyOn(ports.api, 'json').mockRejectedValue(new Error('500'))],
])(
  'when the server %s, a purchase stays pending, is not made again, and outlasts a relaunch',
  async (_, fail) => {
    goToDay(31);
    const purchase = vi.spyOn(billing, 'purchase');
    // The store does not report it again, so only what the phone kept can bring it.
    billing.getStatus = async () => ({ status: 'expired' });
    fail();
    for (const choice of ['yearly', 'monthly', 'restore'])
      expect(await checkOut(ports, choice)).toBe('pending');
    expect(purchase).toHaveBeenCalledTimes(1);

    vi.restoreAllMocks();
    phone.device.network.set(true);
    await phone.relaunch();
    const { api, journal } = phone.session;
    const refreshed = await refreshSubscription({ ...ports, api, device: journal.device });
    expect(refreshed).toMatchObject({ status: 'active', plan: 'yearly' });
    expect(journal.device.read(PENDING_PURCHASE)).toBeUndefined();
  },
);

test('a purchase that the server refuses is explained, and does not stay pending', async () => {
  billing.purchase = async () => ({ status: 'purchased', proof: 'not the store’s' });
  await expect(checkOut(ports, 'yearly')).rejects.toThrow('could not confirm');
  expect(ports.device.read(PENDING_PURCHASE)).toBeUndefined();
});

test.each(['restore', 'monthly'])('%s finds what another phone bought in another store', async (choice) => {
  goToDay(31);
  await checkOut({ ...ports, billing: createFakeBilling(ports.clock) }, 'yearly');
  await ports.device.write(KNOWN_SUBSCRIPTION, undefined);

  expect(await checkOut(ports, choice)).toBe('active');
  expect(access()).toMatchObject({ status: 'active', plan: 'yearly' });
  expect(await billing.restore()).toEqual({ status: 'nothing_to_restore' });
});

test('Restore does not deny a subscription that it could not ask the server about', async () => {
  phone.device.network.set(false);
  await expect(checkOut(ports, 'restore')).rejects.toThrow('Sealbook can’t be reached');
});

test('the store remembers a purchase for its buyer’s second phone, and for nobody else', async () => {
  const account = newStoreAccount();
  const [first, second] = [1, 2].map(() => createFakeBilling(phone.device.clock, account));
  expect(await first.purchase('yearly')).toEqual(await second.restore());
  expect(await billing.restore()).toEqual({ status: 'nothing_to_restore' });
});

test('a phone of another store is not sold a plan that is about to renew', async () => {
  await checkOut({ ...ports, billing: createFakeBilling(ports.clock) }, 'monthly');
  goToDay(28);
  const purchase = vi.spyOn(billing, 'purchase');
  await checkOut(ports, 'monthly');
  expect(purchase).not.toHaveBeenCalled();
  expect(access()).toMatchObject({ daysLeft: 3, endingSoon: false });
});
