import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { clientOf, establishedNotary, newEntry, randomCiphertext, refused } from './client';
import { requestsAbout } from './every-route';
import { startScratchServer } from '../../dev/server/start';

const AWKWARD = ['', ' ', '\ud800', "'; --", '0000-01-01', '2031-02-30', 2 ** 31 - 1, 2 ** 31, -1, 0.5, 1e21];
const NEVER_ALLOWED = /^(PUT \/entries|(PATCH|DELETE) \/(entries|media))/;

let server, notary, requests, jsonRequests;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  notary = await establishedNotary(server);
  requests = await requestsAbout(server, notary);
  jsonRequests = requests.filter(({ body }) => body && !Buffer.isBuffer(body));
});

/** A copy for each part, however deep, with that part replaced. */
function withEachPart(whole, replace) {
  if (typeof whole !== 'object' || whole === null) return [];
  return Object.entries(whole).flatMap(([name, part]) =>
    [replace(part), ...withEachPart(part, replace)].map((changed) =>
      Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [name]: changed }),
    ),
  );
}

/** A copy for each id and query value in the path. */
const withEachValue = (path, value) =>
  [...path.matchAll(/(?<==)[^&]+|[\da-f-]{36}|template/g)].map(
    ({ 0: old, index }) => path.slice(0, index) + value + path.slice(index + old.length),
  );

async function expectRefusal(request, status, code, message) {
  const reply = await notary.send(request.method, request.path, request.body);
  expect({ request, ...reply }).toMatchObject(
    refused(status, code, { message: expect.stringMatching(message) }),
  );
}

it('refuses a body that is not JSON, or not the JSON it takes', async () => {
  for (const request of jsonRequests) {
    await expectRefusal({ ...request, body: '{"email": ' }, 400, 'invalid', 'not valid JSON');
    for (const body of ['', '[]', 'null'])
      await expectRefusal({ ...request, body }, 400, 'invalid', 'not valid');
  }
});

it('says so when JSON is sent as something else', async () => {
  const form = clientOf(server, undefined, { 'content-type': 'application/x-www-form-urlencoded' });
  const { status, body } = await form.post('/auth/reset', { email: notary.email });
  expect([status, body.message]).toEqual([400, 'Send the request as application/json.']);
});

it('refuses a NUL byte anywhere in a body, path or query', async () => {
  for (const request of jsonRequests) {
    for (const body of withEachPart(request.body, (part) => `${part}\0`)) {
      await expectRefusal({ ...request, body }, 400, 'invalid', /^“.+” in the request is not valid/);
    }
  }
  for (const request of requests.filter(({ route }) => !NEVER_ALLOWED.test(route))) {
    for (const path of ['%00', '%ff'].flatMap((byte) => withEachValue(request.path, byte))) {
      await expectRefusal({ ...request, path }, 400, 'invalid', 'request');
    }
  }
});

it('refuses an oversize body, and names the limit', async () => {
  const bytes = Buffer.alloc(7_000_001, ' ');
  for (const { method, path } of jsonRequests) {
    const reply = await clientOf(server, notary.token, { 'content-type': 'application/json' }).send(
      method,
      path,
      bytes,
    );
    expect(reply).toMatchObject(refused(413, 'too_large', { message: expect.stringMatching(/\d+ bytes/) }));
  }
});

it('names the entry of a batch that is past a limit', async () => {
  const { signers, documents } = newEntry(2);
  const many = (length, [one]) => Array.from({ length }, () => ({ ...one, id: randomUUID() }));
  for (const excess of [
    { sealed: randomCiphertext(1_000_100) },
    { signers: many(200, signers), documents: [] },
    { signers, documents: many(201, documents) },
  ]) {
    const entry = newEntry(3, excess);
    const reply = await notary.post('/entries/sync', [newEntry(2), entry]);
    expect(reply).toMatchObject(refused(413, 'too_large', { id: entry.id }));
  }
  expect(await notary.post('/entries/sync', many(101, [newEntry(2)]))).toMatchObject(
    refused(413, 'too_large'),
  );
});

it('never fails on its own side, whatever stands in for a value', async () => {
  const inUrl = (value) => encodeURIComponent(JSON.stringify(value).replace(/^"|"$/g, ''));
  const changesOf = ({ method, path, body }, value) => [
    ...withEachValue(path, inUrl(value)).map((each) => [method, each, body]),
    ...(Buffer.isBuffer(body) ? [] : withEachPart(body, () => value)).map((each) => [method, path, each]),
  ];
  const signedIn = requests.filter(({ route }) => route !== 'POST /auth/reset/confirm');
  const anyValue = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue());
  await fc.assert(
    fc.asyncProperty(anyValue, fc.nat(), async (value, pick) => {
      const changes = signedIn.flatMap((request) => changesOf(request, value));
      const { status, body } = await notary.send(...changes[pick % changes.length]);
      expect(status).toBeLessThan(500);
      expect(body.code).not.toBe('session_ended');
    }),
    { seed: 4, numRuns: 200 },
  );
});
