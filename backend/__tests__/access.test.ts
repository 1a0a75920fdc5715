import { clientOf, establishedNotary, randomHex, signIn } from './client';
import { requestsAbout } from './every-route';
import { rowsOfNotary } from '../../dev/server/rollback';
import { startScratchServer } from '../../dev/server/start';

const PUBLIC = [
  'GET /health',
  'GET /keys',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/check-in',
  'POST /auth/reset/confirm',
  'POST /auth/reset',
];

let server, owner, requests;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await establishedNotary(server);
  requests = await requestsAbout(server, owner);
});

const rowsOfOwner = () => rowsOfNotary(server.database, owner.notaryId);
const routesIn = (replies) => replies.map(({ route }) => route);
const admitted = (replies, refusal) => routesIn(replies.filter(({ body }) => body.code !== refusal));

async function walk(client, chosen = requests.filter(({ route }) => !PUBLIC.includes(route))) {
  const replies = [];
  for (const { route, method, path, body } of chosen) {
    replies.push({ route, method, ...(await client.send(method, path, body)) });
  }
  return replies;
}

it('has no route that the walk cannot see', () => {
  expect(server.app.router.stack.filter(({ handle }) => handle.stack)).toEqual([]);
});

it('gives the owner everything but a change to what was submitted', async () => {
  const refusals = (await walk(await signIn(server, owner), requests)).filter(({ status }) => status >= 300);
  expect(routesIn(refusals)).toEqual(
    routesIn(requests).filter((route) => /^(PUT|PATCH|DELETE) \/(entries|media|account$)/.test(route)),
  );
  expect(admitted(refusals, 'immutable')).toEqual([]);
});

it.each([
  ['no token', undefined],
  ['a made-up token', randomHex()],
])('answers %s on the public routes alone', async (_caller, token) => {
  expect(admitted(await walk(clientOf(server, token), requests), 'session_ended')).toEqual(PUBLIC);
});

it('gives a session without the owner proof nothing but the wrapped keys', async () => {
  const unproven = await signIn(server, owner, { prove: false });
  const others = requests.filter(({ route }) => ![...PUBLIC, 'POST /auth/prove'].includes(route));
  const replies = await walk(unproven, others);
  expect(admitted(replies, 'proof_needed')).toEqual([
    'GET /account/keys',
    'DELETE /account',
    'POST /auth/logout',
  ]);
  expect((await owner.get('/entries')).body.entries).toHaveLength(1);
});

it('lets a viewer read everything, and write only to its own session', async () => {
  const before = await rowsOfOwner();
  const replies = await walk(await signIn(server, owner, { client: 'viewer' }));
  const reads = replies.filter(({ method, status }) => method === 'GET' && status === 200);
  expect(admitted(replies, 'read_only')).toEqual([
    ...routesIn(reads),
    'DELETE /account',
    'POST /auth/prove',
    'POST /auth/logout',
  ]);
  expect(await rowsOfOwner()).toEqual(before);
});

it('neither gives nor changes anything of another notary’s', async () => {
  const before = await rowsOfOwner();
  const replies = await walk(await establishedNotary(server));
  expect(await rowsOfOwner()).toEqual(before);

  const seen = replies
    .map(({ body }) => (Buffer.isBuffer(body) ? body.toString('base64') : JSON.stringify(body)))
    .join();
  const { notaryId, email, keys, entry, correction, image, template } = owner;
  const sealed = [entry, correction, image, template].map((each) => each.sealed);
  const owned = [notaryId, email, entry.hash, JSON.parse(before.sessions)[0].id, ...Object.values(keys)];
  expect([...owned, ...sealed].filter((value) => seen.includes(value))).toEqual([]);

  const borrowingAnImage = replies.find(({ route }) => route === 'POST /entries/sync');
  expect(borrowingAnImage.body.code).toBe('media_missing');
});
