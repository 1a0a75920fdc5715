import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { establishedNotary, FROM_THE_START, newEntry, refused } from './client';
import { until } from './waiting';
import { startMemoryServer } from '../../dev/server/memory/start';
import { stalledUpload, unreadDownloads } from '../../dev/server/stalling';
import { fairQueue } from '../http/queue';

const BUSY = refused(429, 'busy', { retryAfterSeconds: 5 });
const LARGEST = Buffer.alloc(5_000_000);
const PHOTO = Buffer.alloc(300_000);

let server, hog, other, sockets;
beforeEach(async () => {
  server = await startMemoryServer();
  [hog, other] = await Promise.all([establishedNotary(server), establishedNotary(server)]);
  sockets = [];
});
afterEach(() => (hangUp(), server.stop()));

const hangUp = () => sockets.forEach((socket) => socket.destroy());
const upload = (notary, image) => notary.put(`/media/${randomUUID()}`, image);
const stallThree = ({ token }) => [1, 2, 3].map(() => stalledUpload(server.url, token, LARGEST.length));

async function leaveUnread(connections, each) {
  const path = `/media/${randomUUID()}`;
  await hog.put(path, LARGEST);
  return Array.from({ length: connections }, () => unreadDownloads(server.url, hog.token, path, each));
}

it.each([
  ['uploads stall', () => stallThree(hog)],
  ['downloads go unread', () => leaveUnread(10, 2)],
  ['downloads wait behind each other on one connection', () => leaveUnread(1, 10)],
])('turns away only the account whose %s, and only until it hangs up', async (_what, stall) => {
  for (let round = 0; round < 3; round++) {
    let replies;
    // The last round's connections may still be closing, and have this round's turned away.
    await until(async () => {
      sockets.push(...(await stall()));
      replies = [await upload(hog, PHOTO), await hog.get(`/media/${hog.image.key}`)];
      return replies.every(({ status }) => status === 429);
    });
    expect(replies).toMatchObject([BUSY, BUSY]);
    expect((await hog.get('/sessions')).status).toBe(200);
    expect((await upload(other, LARGEST)).status).toBe(204);

    hangUp();
    await until(async () => (await upload(hog, LARGEST)).status === 204);
  }
});

it('still syncs an entry with its photo when many accounts have filled the instance', async () => {
  const hogs = await Promise.all(Array.from({ length: 12 }, () => establishedNotary(server)));
  sockets = hogs.flatMap(stallThree);
  await Promise.any(sockets.map((socket) => once(socket, 'data')));

  expect(await upload(other, LARGEST)).toMatchObject(BUSY);
  expect((await upload(other, PHOTO)).status).toBe(204);
  expect((await other.post('/entries/sync', newEntry(2))).status).toBe(200);
  expect((await other.get(FROM_THE_START)).status).toBe(200);
});

it('lets a newcomer past another party’s long line, and refuses the end of that line', async () => {
  const inTurn = fairQueue({ atOnce: 1, atOnceForEach: 1, placesForEach: 3 });
  const served = [];
  const join = (party) => inTurn(party, async () => served.push(party));
  const outcomes = await Promise.allSettled(['flood', 'flood', 'flood', 'flood', 'notary'].map(join));
  expect(served).toEqual(['flood', 'notary', 'flood', 'flood']);
  expect(outcomes[3].reason.code).toBe('busy');
  await expect(join('flood')).resolves.toBe(5);
});
