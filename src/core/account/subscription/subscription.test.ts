import { addDays } from 'date-fns/addDays';

import { accessOf, KNOWN_SUBSCRIPTION, mayRecord } from './access';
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
  ['accept', 'restore', 'The store has no current subscription'],
])('a store told to %s explains the failed %s', async (answer, choice, explanation) => {
  goToDay(31);
  await refreshSubscription(ports);
  billing.answerWith(answer);
  await expect(checkOut(ports, choice)).rejects.toThrow(explanation);
  expect(records()).toBe(false);
});

test('a purchase that missed the server reaches it with the next refresh', async () => {
  goToDay(31);
  phone.device.network.set(false);
  await expect(checkOut(ports, 'yearly')).rejects.toThrow('It takes effect once you are back online.');

  phone.device.network.set(true);
  expect(await refreshSubscription(ports)).toMatchObject({ status: 'active', plan: 'yearly' });
});

test('the store remembers a purchase for its buyer’s second phone, and for nobody else', async () => {
  const account = newStoreAccount();
  const [first, second] = [1, 2].map(() => createFakeBilling(phone.device.clock, account));
  expect(await first.purchase('yearly')).toEqual(await second.restore());
  expect(await billing.restore()).toEqual({ status: 'nothing_to_restore' });
});
