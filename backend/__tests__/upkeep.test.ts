import { pino } from 'pino';

import { startScratchServer, startServer } from '../../dev/server/start';

const logged = [];
let first, second, chore;
beforeAll(async () => {
  first = await startScratchServer({ log: pino({}, { write: (line) => logged.push(JSON.parse(line)) }) });
  second = await startServer({ databaseUrl: first.database.url });
  chore = vi.spyOn(first.store.media, 'removeUnnamed');
});
afterAll(() => second.stop().then(first.stop));

it('leaves the chores to the instance that is at them', async () => {
  await second.store.unlessBusyElsewhere(first.upkeep);
  expect(chore).not.toHaveBeenCalled();
  await first.upkeep();
  expect(chore).toHaveBeenCalledTimes(1);
});

it('logs a chore that fails, and does not fail itself', async () => {
  chore.mockRejectedValueOnce(new Error());
  await first.upkeep();
  expect(logged).toMatchObject([{ level: 50, msg: 'upkeep failed', chore: 'expireImages' }]);
});
