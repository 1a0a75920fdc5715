import { callsForLock } from './absence';

test.each([
  ['a glance at another app', 5, 5, false],
  ['just under two minutes', 119, 119, false],
  ['a small correction from the network', 29, 30, false],
  ['two minutes', 120, 120, true],
  ['an hour, most of it asleep', 3_600, 10, true],
  ['a clock set back to before leaving', -60, 10, true],
  ['a clock set back to just after leaving', 30, 3_600, true],
  ['the same on a phone that slept', 30, 90, true],
])('%s', (_, wallSeconds, steadySeconds, locks) => {
  const left = { wall: 1_800_000_000_000, steady: 500 };
  const returned = { wall: left.wall + wallSeconds * 1_000, steady: left.steady + steadySeconds * 1_000 };
  expect(callsForLock(left, returned)).toBe(locks);
});
