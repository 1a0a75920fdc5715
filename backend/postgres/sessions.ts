import type { Database } from './database';
import type { Session, SessionStore } from '../accounts/store';

const SESSIONS = `
  SELECT notary_id AS "notaryId", id, client, device_name AS "deviceName", proven, used,
    reset_login_hash AS "resetLoginHash",
    created_at AS "createdAt", last_seen_at AS "lastSeenAt", expires_at AS "expiresAt"
  FROM sessions`;

export const SESSION_BY_TOKEN = `${SESSIONS} WHERE token_hash = $1`;

const ONE_SESSION = 'notary_id = $1 AND id = $2';

export const postgresSessions = ({ query }: Database): SessionStore => ({
  async add(session, tokenHash, { loginHash, proofHash }) {
    const { notaryId, id, client, deviceName, proven, used, resetLoginHash, createdAt, expiresAt } = session;
    // FOR SHARE waits out a change of password or keys, which would otherwise miss this session.
    const added = await query(
      `INSERT INTO sessions (notary_id, id, token_hash, client, device_name, proven, used, reset_login_hash,
         created_at, last_seen_at, expires_at)
       SELECT id, $4, $5, $6, $7, $8, $9, $10, $11, $11, $12
       FROM notaries WHERE id = $1 AND login_hash = $2 AND proof_hash = $3 FOR SHARE
       RETURNING id`,
      [
        notaryId,
        loginHash,
        proofHash,
        id,
        tokenHash,
        client,
        deviceName,
        proven,
        used,
        resetLoginHash,
        createdAt,
        expiresAt,
      ],
    );
    await query('DELETE FROM sessions WHERE notary_id = $1 AND expires_at <= $2', [notaryId, createdAt]);
    return added.length > 0;
  },

  byToken: async (tokenHash) => (await query<Session>(SESSION_BY_TOKEN, [tokenHash]))[0],
  ofNotary: (notaryId) => query<Session>(`${SESSIONS} WHERE notary_id = $1`, [notaryId]),

  async renew({ notaryId, id }, lastSeenAt, expiresAt) {
    const values = [notaryId, id, lastSeenAt, expiresAt];
    await query(
      `UPDATE sessions SET used = true, last_seen_at = $3, expires_at = $4 WHERE ${ONE_SESSION}`,
      values,
    );
  },

  async markProven({ notaryId, id }) {
    await query(`UPDATE sessions SET proven = true, reset_login_hash = NULL WHERE ${ONE_SESSION}`, [
      notaryId,
      id,
    ]);
  },

  async remove({ notaryId, id }) {
    await query(`DELETE FROM sessions WHERE ${ONE_SESSION}`, [notaryId, id]);
  },
});
