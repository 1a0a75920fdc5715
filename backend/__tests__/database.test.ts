import { randomUUID } from 'node:crypto';

import { pino } from 'pino';

import { clientOf, establishedNotary, newEntry, refused, tryLogin } from './client';
import { relayTo } from './relay';
import { endWaitingConnections, inMidWrite } from './waiting';
import { scratchDatabase } from '../../dev/server/database';
import { startServer } from '../../dev/server/start';
import { migrate } from '../postgres/migrate';

const UNAVAILABLE = refused(503, 'unavailable');

let database, relay, server, notary;
beforeAll(async () => {
  database = await scratchDatabase();
  await Promise.all([1, 2, 3, 4].map(() => migrate(database.url)));
  relay = await relayTo(database.url);
  server = await startServer({ databaseUrl: relay.url, log: pino({ enabled: false }) });
});
afterAll(() => server.stop().then(relay.cut).then(database.drop));
beforeEach(async () => (notary = await establishedNotary(server)));

it('runs each migration once when several instances start together', async () => {
  const runs = await database.query('SELECT DISTINCT count(*)::integer FROM migrations GROUP BY name');
  expect(runs).toEqual([{ count: 1 }]);
});

describe('PostgreSQL itself', () => {
  it.each(['ledger', 'entries', 'signers', 'documents', 'signer_documents', 'corrections', 'media'])(
    'refuses to change or remove a row of %s',
    async (table) => {
      for (const statement of ['UPDATE % SET notary_id = notary_id', 'DELETE FROM %', 'TRUNCATE % CASCADE']) {
        await expect(database.query(statement.replace('%', table))).rejects.toThrow(
          `${table} is append-only`,
        );
      }
    },
  );

  it.each([
    [
      'a second entry with the same number',
      `INSERT INTO entries VALUES ($1, 1, 2, '2031-03-07', '{}')`,
      'entries_pkey',
    ],
    [
      'a signer whose image is missing',
      `INSERT INTO signers VALUES ($1, 1, '${randomUUID()}', 2, '${randomUUID()}')`,
      'media_signature',
    ],
    ['to remove a notary who has a journal', 'DELETE FROM notaries WHERE id = $1', '_notary_id_fkey'],
  ])('refuses %s', async (_what, statement, reason) => {
    await expect(database.query(statement, [notary.notaryId])).rejects.toThrow(reason);
  });
});

describe('when PostgreSQL restarts', () => {
  it('asks clients to wait, and then carries on with the same sessions', async () => {
    const entry = newEntry(2);
    const tryEverything = () =>
      Promise.all([
        clientOf(server).get('/health'),
        tryLogin(server, notary),
        notary.post('/entries/sync', entry),
      ]);

    await relay.cut();
    expect(await tryEverything()).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    await relay.reopen();
    expect(await tryEverything()).toMatchObject([{ status: 200 }, { status: 200 }, { status: 200 }]);
  });

  it('takes an entry once that was cut off in mid-write', async () => {
    const entry = newEntry(2);
    const send = () => notary.post('/entries/sync', entry);
    expect(await inMidWrite(database, send, () => endWaitingConnections(database))).toMatchObject(
      UNAVAILABLE,
    );
    expect((await send()).body).toMatchObject({ items: [{ seq: 2 }], receipt: { position: 3 } });
  });
});
