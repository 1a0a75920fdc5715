import { brokenConstraint, type Database, type Query } from './database';
import { CLOSED, eraseClosed } from './erase';
import type { Account, AccountStore, SignOut } from '../accounts/store';

const ACCOUNTS = `
  SELECT id, email, email_confirmed AS "emailConfirmed", login_hash AS "loginHash",
    reset_login_hash AS "resetLoginHash", proof_hash AS "proofHash",
    jsonb_build_object('byPassword', key_by_password, 'byRecoveryKey', key_by_recovery_key)
      || jsonb_strip_nulls(jsonb_build_object('earlier', earlier_keys)) AS keys,
    displaced_keys AS "displacedKeys", keys_replaced_at AS "keysReplacedAt",
    to_char(delete_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "deleteAt",
    changed_at::float8 AS "changedAt"
  FROM notaries WHERE NOT (${CLOSED})`;

const COLUMNS = `email, email_confirmed, login_hash, proof_hash, key_by_password, key_by_recovery_key,
  earlier_keys, displaced_keys, keys_replaced_at, delete_at, changed_at`;
const PLACES = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12';

const valuesOf = (account: Account) => [
  account.id,
  account.email,
  account.emailConfirmed,
  account.loginHash,
  account.proofHash,
  account.keys.byPassword,
  account.keys.byRecoveryKey,
  account.keys.earlier,
  JSON.stringify(account.displacedKeys),
  JSON.stringify(account.keysReplacedAt),
  account.deleteAt,
  account.changedAt,
];

async function signOutOf(run: Query, id: string, { except }: SignOut) {
  await run('UPDATE notaries SET reset_login_hash = NULL WHERE id = $1', [id]);
  await run('DELETE FROM mailed_codes WHERE notary_id = $1 AND NOT used', [id]);
  await run('DELETE FROM sessions WHERE notary_id = $1 AND id IS DISTINCT FROM $2', [id, except]);
}

export const postgresAccounts = ({ query, transaction }: Database): AccountStore => ({
  async add(account, trialEndsAt) {
    const added = await query(
      `WITH notary AS (
         INSERT INTO notaries (id, ${COLUMNS}) VALUES ($1, ${PLACES}) ON CONFLICT DO NOTHING RETURNING id
       )
       INSERT INTO subscriptions (notary_id, trial_ends_at) SELECT id, $13 FROM notary RETURNING notary_id`,
      [...valuesOf(account), trialEndsAt],
    );
    return added.length > 0;
  },

  byId: async (id) => (await query<Account>(`${ACCOUNTS} AND id = $1`, [id]))[0],
  byEmail: async (email) => (await query<Account>(`${ACCOUNTS} AND email = $1`, [email]))[0],

  replace: (before, after, signOut) =>
    transaction(async (run) => {
      const replaced = await run(
        `UPDATE notaries SET (${COLUMNS}) = (${PLACES}) WHERE id = $1 AND changed_at = $13 RETURNING id`,
        [...valuesOf(after), before.changedAt],
      );
      if (replaced.length === 0) return 'stale';
      if (signOut) await signOutOf(run, before.id, signOut);
      return 'replaced';
    }).catch((error) => {
      if (brokenConstraint(error) === 'notaries_email_key') return 'email_taken';
      throw error;
    }),

  awaitingDeletion: (dueBy) => query<Account>(`${ACCOUNTS} AND delete_at <= $1`, [dueBy ?? 'infinity']),

  close: ({ id, changedAt }, at) =>
    transaction(async (run) => {
      const closed = await run(
        `WITH closed AS (
           UPDATE notaries SET (${COLUMNS}) = (id::text, false, '', '', '', NULL, NULL, '[]', '[]', $3, -1)
           WHERE id = $1 AND changed_at = $2 RETURNING id
         )
         INSERT INTO closed_accounts SELECT id, $3 FROM closed
         ON CONFLICT (id) DO UPDATE SET closed_at = $3 RETURNING id`,
        [id, changedAt, at],
      );
      if (closed.length > 0) await signOutOf(run, id, {});
      return closed.length > 0;
    }),

  closedAt: async (id) =>
    (await query<{ at: Date }>('SELECT closed_at AS at FROM closed_accounts WHERE id = $1', [id]))[0]?.at,

  eraseClosed: () => eraseClosed({ query, transaction }),

  async signEveryoneOut() {
    await query(`UPDATE notaries SET reset_login_hash = NULL WHERE reset_login_hash IS NOT NULL;
      DELETE FROM mailed_codes; DELETE FROM sessions`);
  },
});
