import type { Database } from './database';
import type { CodeStore, MailedCode } from '../accounts/store';

export const postgresCodes = ({ query, transaction }: Database): CodeStore => ({
  async add({ notaryId, shortHash, longHash, expiresAt }, now) {
    await query(
      `WITH expired AS (DELETE FROM mailed_codes WHERE notary_id = $1 AND expires_at <= $5)
       INSERT INTO mailed_codes (notary_id, short_hash, long_hash, expires_at) VALUES ($1, $2, $3, $4)`,
      [notaryId, shortHash, longHash, expiresAt, now],
    );
  },

  async find(notaryId, hash) {
    const [code] = await query<MailedCode>(
      `SELECT notary_id AS "notaryId", short_hash AS "shortHash", long_hash AS "longHash", expires_at AS "expiresAt"
       FROM mailed_codes WHERE notary_id = $1 AND $2 IN (short_hash, long_hash)`,
      [notaryId, hash],
    );
    return code;
  },

  redeem: ({ notaryId, longHash }, resetLoginHash) =>
    transaction(async (run) => {
      // The account before its codes, as a change of the account locks them.
      await run('SELECT FROM notaries WHERE id = $1 FOR NO KEY UPDATE', [notaryId]);
      const redeemed = await run(
        `WITH code AS (
           UPDATE mailed_codes SET used = true WHERE notary_id = $1 AND long_hash = $2 AND NOT used RETURNING used
         )
         UPDATE notaries SET reset_login_hash = $3 FROM code WHERE id = $1 RETURNING id`,
        [notaryId, longHash, resetLoginHash],
      );
      return redeemed.length > 0;
    }),
});
