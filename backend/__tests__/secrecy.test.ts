import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import * as z from 'zod';

import { clientOf, establishedNotary, newItem, newSignUp, requestCode, signIn, signUp } from './client';
import { requestsAbout } from './every-route';
import { quickCryptography } from '../../dev/node/cryptography';
import { signUpNotary } from '../../dev/node/notary';
import { startScratchServer } from '../../dev/server/start';
import { newDraft } from '../../src/core/model/draft';

const SIGNER = {
  firstName: 'Wilhelmina',
  lastName: 'Quackenbush',
  street: '4417 Larkspur Terrace',
  city: 'Rancho Cordova',
  dob: '1961-08-23',
  idNumber: 'Y7305518',
  phone: '(916) 555-0177',
};
const LOCATION = { status: 'ok', lat: 38.581572, lng: -121.494403, accuracyM: 8 };

let server;
const logged = [];
beforeAll(
  async () => (server = await startScratchServer({ log: pino({}, { write: (line) => logged.push(line) }) })),
);
afterAll(() => server.stop());

/** Every row of every table as it is, and with each run of hex and of base64 decoded from every offset. */
async function readableInDump() {
  const { query } = server.database;
  const tables = await query(`SELECT tablename FROM pg_tables WHERE schemaname = current_schema`);
  const rows = await query(
    tables.map(({ tablename }) => `SELECT each::text FROM ${tablename} AS each`).join(' UNION ALL '),
  );
  const dump = rows.map(({ each }) => each).join('\n');
  const decoded = (pattern, encoding, offsets) =>
    dump
      .match(pattern)
      .flatMap((run) => offsets.map((at) => Buffer.from(run.slice(at), encoding).toString('latin1')));
  const text = [
    dump,
    ...decoded(/[\da-f]{8,}/g, 'hex', [0, 1]),
    ...decoded(/[\w+/-]{8,}/g, 'base64', [0, 1, 2, 3]),
  ];
  return foundIn(text.join('\n'));
}

function foundIn(text) {
  const folded = text.toLowerCase();
  return (values) => values.filter((value) => folded.includes(String(value).toLowerCase()));
}

it('stores nothing readable of an entry that the app recorded', async () => {
  const commission = { fullName: 'Thaddeus Okonkwo', commissionNo: 'CN-5590172' };
  const phone = await signUpNotary(server.url, { commission, cryptography: quickCryptography });
  const typed = { place: 'Mercy General Hospital', notes: 'Brought her own fountain pen' };
  const { record } = await phone.record({
    signers: [SIGNER],
    documents: ['Quitclaim Deed'],
    location: LOCATION,
    thumbprints: true,
    ...typed,
  });
  await phone.journal.correct(record.id, { text: 'Misheard the apartment' });
  await phone.sync().finally(phone.close);
  expect(record).toMatchObject({ signers: [SIGNER], location: LOCATION, ...typed });

  // Plaintext sent where ciphertext belongs shows that the search would find a leak.
  const planted = ['a name planted among the images', 'a name planted among the settings'];
  const [asImage, asSetting] = planted.map((text) => Buffer.from(`-${text}`));
  const careless = await signUp(server);
  await careless.put(`/media/${record.id}`, asImage);
  await careless.put('/settings/profile', { baseRevision: 0, sealed: asSetting.toString('base64') });

  const personal = [SIGNER, typed, commission].flatMap(Object.values);
  const others = [
    '38.5815',
    '121.4944',
    'Quitclaim',
    'Misheard',
    '<svg xmlns',
    '\x89PNG\r\n',
    phone.password,
    phone.recoveryKey,
  ];
  const readable = await readableInDump();
  expect(readable([...personal, ...others, ...planted, record.id])).toEqual([...planted, record.id]);
});

it('stores nothing readable of a draft, another item or their attachments', async () => {
  const phone = await signUpNotary(server.url, { cryptography: quickCryptography });
  const { drafts, items } = phone.journal;
  const [id, photo, label, client] = [
    randomUUID(),
    'a photo of a passport',
    'Vandersloot refinance',
    'Halcyon Escrow',
  ];
  const idPhoto = await drafts.addImage(id, Buffer.from(photo), 'image/jpeg');
  await drafts.save({ ...newDraft(id), typed: { label }, people: [{ id, typed: SIGNER, idPhoto }] });
  await items.save({ name: 'client', schema: z.any() }, { id, name: client });
  await phone.sync().finally(phone.close);

  const planted = ['a name planted among the items', 'a name planted among the attachments'];
  const [asItem, asAttachment] = planted.map((text) => Buffer.from(`-${text}`));
  const careless = await signUp(server);
  await careless.post('/items', [newItem({ sealed: asItem.toString('base64'), attachments: [id] })]);
  await careless.put(`/attachments/${id}`, asAttachment);

  const secret = [...Object.values(SIGNER), photo, idPhoto.sha256, label, client];
  expect((await readableInDump())([...secret, ...planted, idPhoto.key])).toEqual([...planted, idPhoto.key]);
});

it('stores only hashes of tokens, reset codes, login secrets and owner proofs', async () => {
  const notary = await signUp(server);
  const { token, loginSecret, ownerProof } = notary;
  const code = await requestCode(server, notary);
  const asBytes = [
    Buffer.from(token, 'base64url'),
    Buffer.from(loginSecret, 'hex'),
    Buffer.from(ownerProof, 'hex'),
  ];
  const secrets = [token, code, loginSecret, ownerProof, ...asBytes.map((bytes) => bytes.toString('latin1'))];
  expect((await readableInDump())([...secrets, notary.email])).toEqual([notary.email]);
});

it('logs of each request its route, status and time, and no more', async () => {
  const notary = await establishedNotary(server);
  const device = await signIn(server, notary);
  const requests = await requestsAbout(server, notary);
  logged.length = 0;
  for (const { method, path, body } of requests) await device.send(method, path, body);
  await device.get(`/${SIGNER.lastName}?q=${SIGNER.idNumber}`);

  const lines = logged.map((line) => JSON.parse(line));
  expect(lines.map(({ method, route = 'unknown' }) => `${method} ${route}`)).toEqual([
    ...requests.map(({ route }) => route),
    'GET unknown',
  ]);
  expect([...new Set(lines.flatMap(Object.keys))].join(' ')).toBe(
    'level time pid hostname method route status ms',
  );
});

it('logs a fault without the values that PostgreSQL quotes in it', async () => {
  await server.database.query(
    'ALTER TABLE notaries ADD CONSTRAINT broken CHECK (email::integer > 0) NOT VALID',
  );
  const request = newSignUp();
  const reply = await clientOf(server).post('/auth/signup', request);
  await server.database.query('ALTER TABLE notaries DROP CONSTRAINT broken');

  const NOT_A_NUMBER = '22P02';
  expect(reply.status).toBe(500);
  expect(foundIn(logged.join() + reply.body.message)([request.email, NOT_A_NUMBER])).toEqual([NOT_A_NUMBER]);
});
