import { randomUUID } from 'node:crypto';

import {
  FROM_THE_START,
  newCorrection,
  newEntry,
  newItem,
  newSignUp,
  randomCiphertext,
  requestAddressCode,
  requestCode,
} from './client';
import { createFakeBilling } from '../../dev/billing.fake';

/** As “GET /entries/:id”, read from Express itself. */
const routesOf = ({ app }) =>
  app.router.stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((method) => `${method.toUpperCase()} ${route.path}`),
  );

/** A well-formed request for each route, about this notary's own things. Those that end sessions come last. */
export async function requestsAbout(server, notary) {
  const { email, loginSecret, ownerProof, entry, correction, image } = notary;
  const [session] = (await notary.get('/sessions')).body.sessions.filter(({ current }) => current);
  const { proof } = await createFakeBilling({ now: () => new Date() }).purchase('monthly');
  const { snapshot } = (await notary.get('/account')).body;
  const code = await requestCode(server, notary);
  const addressCode = await requestAddressCode(server, notary);
  const sameLogin = { currentLoginSecret: loginSecret, loginSecret };
  const login = { email, loginSecret, deviceName: 'Phone' };
  const entryPath = `/entries/${entry.id}`;
  const imagePath = `/media/${image.key}`;

  const requests = {
    'GET /health': {},
    'GET /keys': {},
    'GET /ledger': { path: FROM_THE_START },
    'GET /entries': {
      path: `/entries?q=${entry.searchTokens}&from=2031-01-01&to=2031-12-31&after=9&limit=9`,
    },
    'GET /entries/:id': { path: entryPath },
    'GET /search/unindexed': { path: '/search/unindexed?after=0&limit=9' },
    'GET /media': { path: `/media?keys=${image.key}` },
    'GET /media/:key': { path: imagePath },
    'GET /items': {},
    'GET /settings': {},
    'GET /subscription': {},
    'GET /sessions': {},
    'GET /account': {},
    'GET /account/keys': {},
    'POST /entries/sync': { body: newEntry(2, { images: { signatureKey: image.key } }) },
    'POST /entries/:id/corrections': { path: `${entryPath}/corrections`, body: newCorrection() },
    'POST /ledger': { body: { ...newCorrection(), kind: 'inspection' } },
    'POST /search/tokens': { body: [{ seq: 1, searchTokens: entry.searchTokens }] },
    'POST /media': { body: { images: [{ key: randomUUID(), sealed: randomCiphertext() }] } },
    'POST /items': { body: [newItem({ attachments: [image.key] })] },
    'PUT /attachments/:key': { path: `/attachments/${image.key}`, body: Buffer.alloc(40) },
    'PUT /settings/:name': {
      path: '/settings/template',
      body: { baseRevision: 1, sealed: randomCiphertext() },
    },
    'POST /subscription/purchase': { body: { proof } },
    'PUT /account/recovery-key': { body: { byRecoveryKey: randomCiphertext() } },
    'PUT /account/password': { body: { ...sameLogin, byPassword: randomCiphertext() } },
    'PUT /account/keys': {
      body: { ...sameLogin, ownerProof, keys: { ...notary.keys, earlier: randomCiphertext() } },
    },
    'POST /account/email/code': { body: { email } },
    'POST /account/email/confirm': { body: { code: addressCode } },
    'PUT /account/email': {
      body: { ...sameLogin, email, code: addressCode, byPassword: randomCiphertext() },
    },
    'PUT /account/deletion': { body: { loginSecret } },
    'DELETE /account/deletion': {},
    'DELETE /account': {},
    ...Object.fromEntries(
      ['PUT', 'PATCH', 'DELETE'].flatMap((method) => [
        [`${method} /entries/:id`, { path: entryPath }],
        [
          `${method} /entries/:id/corrections/:correctionId`,
          { path: `${entryPath}/corrections/${correction.id}` },
        ],
        [`${method} /media/:key`, { path: imagePath, body: Buffer.alloc(40) }],
      ]),
    ),
    'POST /auth/signup': { body: newSignUp() },
    'POST /auth/login': { body: { ...login, client: 'phone' } },
    'POST /auth/check-in': { body: { notaryId: notary.notaryId, snapshot } },
    'POST /auth/prove': { body: { ownerProof } },
    'DELETE /sessions/:id': { path: `/sessions/${session.id}` },
    'POST /auth/logout': {},
    'POST /auth/reset/confirm': { body: { ...login, code } },
    'POST /auth/reset': { body: { email } },
  };

  // A new route fails every walk until it has a request here.
  expect(Object.keys(requests).sort()).toEqual(routesOf(server).sort());
  return Object.entries(requests).map(([route, request]) => {
    const [method, path] = route.split(' ');
    return { route, method, path, ...request };
  });
}
