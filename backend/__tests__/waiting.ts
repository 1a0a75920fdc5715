import { setTimeout as wait } from 'node:timers/promises';

export async function until(isSo) {
  while (!(await isSo())) await wait(10, undefined, { ref: false });
}

const WAITING = `FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Holds a request that adds to the ledger inside PostgreSQL while `meanwhile` runs. Resolves to its reply. */
export async function inMidWrite(database, request, meanwhile) {
  let reply;
  await database.transaction(async (run) => {
    await run('SELECT FROM notaries FOR UPDATE');
    reply = request();
    await until(async () => (await database.query(`SELECT ${WAITING}`)).length > 0);
    await meanwhile();
  });
  return reply;
}

/** As PostgreSQL does to every connection when it shuts down. */
export const endWaitingConnections = (database) =>
  database.query(`SELECT pg_terminate_backend(pid, 30000) ${WAITING}`);
