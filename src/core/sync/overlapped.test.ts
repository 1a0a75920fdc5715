import { setImmediate } from 'node:timers/promises';

import { overlapped } from './overlapped';

const inTwos = { mostWaiting: 2, join: (earlier: number[], later: number[]) => [...earlier, ...later] };

function numbers(count: number, failure?: Error) {
  const made: number[] = [];
  async function* batches() {
    while (made.length < count) yield [made.push(made.length + 1)];
    if (failure) throw failure;
  }
  return { made, batches: batches() };
}

test('batches that wait for a slow store share a commit, and no more than two wait', async () => {
  const { made, batches } = numbers(7);
  const stored: number[][] = [];
  await overlapped(batches, inTwos, async (batch) => {
    await setImmediate();
    stored.push(batch);
    expect(made.length - stored.flat().length).toBeLessThanOrEqual(2);
  });
  expect(stored).toEqual([[1], [2, 3], [4, 5], [6, 7]]);
});

test('nothing is stored after a batch that failed, and the making stops', async () => {
  const { made, batches } = numbers(100);
  const store = vi.fn(() => Promise.reject(new Error('Full')));
  await expect(overlapped(batches, inTwos, store)).rejects.toThrow('Full');
  expect(store).toHaveBeenCalledTimes(1);
  expect(made).toEqual([1, 2, 3]);
});

test('what was made before a failure is still stored', async () => {
  const stored: number[] = [];
  const storing = overlapped(numbers(4, new Error('No signal')).batches, inTwos, async (batch) => {
    await setImmediate();
    stored.push(...batch);
  });
  await expect(storing).rejects.toThrow('No signal');
  expect(stored).toEqual([1, 2, 3, 4]);
});
