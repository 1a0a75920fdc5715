import { setImmediate } from 'node:timers/promises';

import { createRightOfWay } from './right-of-way';
import { settableClock } from '../../../dev/node/clock';

test('the way is clear once the work has ended, failed or taken three seconds', async () => {
  const clock = settableClock();
  const { takeFor, give } = createRightOfWay(clock);
  const isClear = () => Promise.race([give().then(() => true), setImmediate(false)]);

  takeFor(Promise.resolve());
  takeFor(Promise.reject(new Error('No signal')));
  expect(await isClear()).toBe(true);
  expect(clock.pending()).toEqual([]);

  takeFor(new Promise(() => {}));
  takeFor(Promise.resolve());
  expect(await isClear()).toBe(false);
  clock.advance(3_000);
  expect(await isClear()).toBe(true);
});
