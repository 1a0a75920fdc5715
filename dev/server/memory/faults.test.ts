import { startMemoryServer } from './start';
import { newEntry, refused, signUp } from '../../../backend/__tests__/client';

let server, notary;
beforeAll(async () => (server = await startMemoryServer()));
afterAll(() => server.stop());
beforeEach(async () => (notary = await signUp(server)));

const sync = (entry = newEntry(1)) => notary.post('/entries/sync', entry);
const stored = async () => (await notary.get('/entries')).body.entries;

it.each([
  ['dropRequests', 0],
  ['dropReplies', 1],
])('cuts off a sync after %s, and has stored %i', async (fault, count) => {
  server.faults[fault](1);
  await expect(sync()).rejects.toThrow('fetch failed');
  expect(await stored()).toHaveLength(count);
});

it('answers one sync with a conflict', async () => {
  const entry = newEntry(1);
  server.faults.conflict(5);
  expect(await sync(entry)).toMatchObject(refused(409, 'seq_taken', { id: entry.id, nextSeq: 5 }));
  expect((await sync(entry)).status).toBe(200);
});

it('holds a request back', async () => {
  server.faults.delay(60);
  const start = performance.now();
  await sync().finally(() => server.faults.delay(0));
  expect(performance.now() - start).toBeGreaterThan(50);
});
