import { runHistory } from './history';
import { startServers, type Servers } from './servers';

let servers: Servers;
beforeAll(async () => void (servers = await startServers()));
afterAll(() => servers.stop());

test.each([1, 2, 3, 4, 5])('history %i loses, doubles, changes and misnumbers nothing', async (seed) => {
  const { failure, tally } = await runHistory(servers, seed);
  expect(failure).toBeUndefined();
  expect(tally.entries).toBeGreaterThan(0);
});
