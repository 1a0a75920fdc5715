import { randomBytes, randomUUID } from 'node:crypto';

import { EMPTY_LEDGER } from '../../src/core/formats/ledger/chain';

// The server opens nothing, so random bytes serve as secrets, hashes and ciphertexts.
export const randomHex = (bytes = 32) => randomBytes(bytes).toString('hex');
export const randomCiphertext = (bytes = 61) => randomBytes(bytes).toString('base64');

export const FROM_THE_START = `/ledger?position=0&link=${EMPTY_LEDGER.link}`;

/** Speaks plain HTTP, so that tests see statuses and can send what the app never would. */
export function clientOf({ url }, token?, extraHeaders = {}) {
  async function send(method, path, body?) {
    const isBytes = Buffer.isBuffer(body);
    const reply = await fetch(url + path, {
      method,
      headers: {
        'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...extraHeaders,
      },
      body: isBytes || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }
  return {
    send,
    get: (path) => send('GET', path),
    post: (path, body?) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
  };
}

export const refused = (status, code, details = {}) => ({ status, body: { code, ...details } });

export const newSignUp = () => ({
  email: `notary-${randomHex(6)}@example.com`,
  loginSecret: randomHex(),
  ownerProof: randomHex(),
  keys: { byPassword: randomCiphertext(), byRecoveryKey: randomCiphertext() },
  deviceName: 'First phone',
});

export async function signUp(server, request = newSignUp()) {
  const { status, body } = await clientOf(server).post('/auth/signup', request);
  expect(status).toBe(201);
  return { ...request, ...body, ...clientOf(server, body.token) };
}

export const tryLogin = (server, { email, loginSecret }, client = 'phone') =>
  clientOf(server).post('/auth/login', { email, loginSecret, client, deviceName: `Another ${client}` });

export async function signIn(server, notary, { client = 'phone', prove = true } = {}) {
  const { status, body } = await tryLogin(server, notary, client);
  expect(status).toBe(200);
  const device = clientOf(server, body.token);
  if (prove)
    expect(
      (await device.post('/auth/prove', { ownerProof: notary.ownerProof, keyId: notary.keyId })).status,
    ).toBe(204);
  return device;
}

export const mailsTo = (server, { email }) => server.mails.filter(({ to }) => to === email);

const lastCodeTo = (server, notary) => mailsTo(server, notary).at(-1).text.match(/\d{8}/)[0];

export async function requestCode(server, notary) {
  await clientOf(server).post('/auth/reset', { email: notary.email });
  return lastCodeTo(server, notary);
}

export async function requestAddressCode(server, notary, email = notary.email) {
  await notary.post('/account/email/code', { email });
  return lastCodeTo(server, { email });
}

/** Resolves to the notary with their new proof and session. */
export async function replaceKeys(server, notary, device = notary) {
  const { loginSecret } = notary;
  const keys = { byPassword: randomCiphertext(), byRecoveryKey: null, earlier: randomCiphertext() };
  const change = { currentLoginSecret: loginSecret, loginSecret, ownerProof: randomHex(), keys };
  const { status, body } = await device.put('/account/keys', change);
  expect(status).toBe(200);
  return { ...notary, ...change, ...body, ...clientOf(server, body.token) };
}

export function newEntry(seq, { images = {}, ...changes } = {}) {
  const signer = { id: randomUUID(), signatureKey: null, thumbprintKey: null, idPhotoKey: null, ...images };
  return {
    id: randomUUID(),
    seq,
    hash: randomHex(),
    localDate: '2031-03-07',
    sealed: randomCiphertext(200),
    signers: [signer],
    documents: [{ id: randomUUID(), signerIds: [signer.id] }],
    searchTokens: [randomHex(6)],
    ...changes,
  };
}

export const newCorrection = () => ({ id: randomUUID(), hash: randomHex(), sealed: randomCiphertext() });

export const newItem = (changes?) => ({
  kind: 'draft',
  id: randomUUID(),
  baseRevision: 0,
  sealed: randomCiphertext(),
  attachments: [],
  ...changes,
});

/** A notary with one of everything. */
export async function establishedNotary(server) {
  const notary = await signUp(server);
  const image = { key: randomUUID(), sealed: randomCiphertext() };
  const entry = newEntry(1, { images: { signatureKey: image.key } });
  const correction = newCorrection();
  const template = { baseRevision: 0, sealed: randomCiphertext() };
  await notary.post('/media', { images: [image] });
  await notary.post('/entries/sync', entry);
  await notary.put('/settings/template', template);
  expect((await notary.post(`/entries/${entry.id}/corrections`, correction)).status).toBe(200);
  return { ...notary, image, entry, correction, template };
}
