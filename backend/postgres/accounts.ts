import { brokenConstraint, type Database } from './database';
import type { Account, AccountStore } from '../accounts/store';

const ACCOUNTS = `
  SELECT id, email, login_hash AS "loginHash", proof_hash AS "proofHash",
    json_build_object('byPassword', key_by_password, 'byRecoveryKey', key_by_recovery_key) AS keys
  FROM notaries`;

export const postgresAccounts = ({ query, transaction }: Database): AccountStore => ({
  async add({ id, email, loginHash, proofHash, keys }, trialEndsAt) {
    const added = await query(
      `WITH notary AS (
         INSERT INTO notaries (id, email, login_hash, proof_hash, key_by_password, key_by_recovery_key)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id
       )
       INSERT INTO subscriptions (notary_id, trial_ends_at) SELECT id, $7 FROM notary RETURNING notary_id`,
      [id, email, loginHash, proofHash, keys.byPassword, keys.byRecoveryKey, trialEndsAt],
    );
    return added.length > 0;
  },

  byId: async (id) => (await query<Account>(`${ACCOUNTS} WHERE id = $1`, [id]))[0],
  byEmail: async (email) => (await query<Account>(`${ACCOUNTS} WHERE email = $1`, [email]))[0],

  changeLogin: (account, { loginHash, byPassword, keepSessionId }) =>
    transaction(async (run) => {
      const changed = await run(
        'UPDATE notaries SET login_hash = $3, key_by_password = $4 WHERE id = $1 AND login_hash = $2 RETURNING id',
        [account.id, account.loginHash, loginHash, byPassword],
      );
      if (changed.length === 0) return false;
      if (loginHash !== account.loginHash) {
        await run('DELETE FROM sessions WHERE notary_id = $1 AND id <> $2', [account.id, keepSessionId]);
      }
      return true;
    }),

  async changeRecoveryKey(id, byRecoveryKey) {
    await query('UPDATE notaries SET key_by_recovery_key = $2 WHERE id = $1', [id, byRecoveryKey]);
  },

  changeEmail: (id, email) =>
    transaction(async (run) => {
      await run('DELETE FROM reset_codes WHERE notary_id = $1', [id]);
      await run('UPDATE notaries SET email = $2 WHERE id = $1', [id, email]);
      await run('DELETE FROM sessions WHERE notary_id = $1', [id]);
      return true;
    }).catch((error) => {
      if (brokenConstraint(error) === 'notaries_email_key') return false;
      throw error;
    }),
});
