import type { Store } from '../store';
import { postgresAccounts } from './accounts';
import { postgresCodes } from './codes';
import { onlyRow, type Database } from './database';
import { postgresItems } from './items';
import { postgresLedger } from './ledger';
import { postgresLimiter } from './limiter';
import { postgresMedia } from './media';
import { postgresSessions } from './sessions';
import { postgresSigningKeys } from './signing-keys';
import { postgresSubscriptions } from './subscriptions';
import { postgresUnsentMails } from './unsent-mails';

export const postgresStore = (database: Database): Store => ({
  accounts: postgresAccounts(database),
  sessions: postgresSessions(database),
  codes: postgresCodes(database),
  unsentMails: postgresUnsentMails(database),
  ledger: postgresLedger(database),
  media: postgresMedia(database),
  items: postgresItems(database),
  subscriptions: postgresSubscriptions(database),
  signingKeys: postgresSigningKeys(database),
  limiter: postgresLimiter(database),
  async storedBytes(notaryId) {
    const text = 'SELECT stored_bytes::float AS bytes FROM notaries WHERE id = $1';
    return onlyRow(await database.query<{ bytes: number }>(text, [notaryId])).bytes;
  },
  unlessBusyElsewhere: (work) =>
    database.transaction(async (query) => {
      const won = await query(`SELECT WHERE pg_try_advisory_xact_lock(hashtext('sealbook upkeep'))`);
      if (won.length > 0) await work();
    }),
  async ping() {
    await database.query('SELECT 1');
  },
});
