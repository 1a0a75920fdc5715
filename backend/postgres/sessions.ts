import type { Database } from './database';
import type { Session, SessionStore } from '../accounts/store';

const SESSIONS = `
  SELECT notary_id AS "notaryId", id, client, device_name AS "deviceName", proven,
    created_at AS "createdAt", last_seen_at AS "lastSeenAt", expires_at AS "expiresAt"
  FROM sessions`;

export const SESSION_BY_TOKEN = `${SESSIONS} WHERE token_hash = $1`;

const ONE_SESSION = 'notary_id = $1 AND id = $2';

export const postgresSessions = ({ query }: Database): SessionStore => ({
  async add(
    { notaryId, id, client, deviceName, proven, createdAt, lastSeenAt, expiresAt },
    tokenHash,
    loginHash,
  ) {
    // FOR SHARE waits out a change of password, which would otherwise miss this session.
    const added = await query(
      `INSERT INTO sessions
         (notary_id, id, token_hash, client, device_name, proven, created_at, last_seen_at, expires_at)
       SELECT id, $3, $4, $5, $6, $7, $8, $9, $10 FROM notaries WHERE id = $1 AND login_hash = $2 FOR SHARE
       RETURNING id`,
      [notaryId, loginHash, id, tokenHash, client, deviceName, proven, createdAt, lastSeenAt, expiresAt],
    );
    await query('DELETE FROM sessions WHERE notary_id = $1 AND expires_at <= $2', [notaryId, createdAt]);
    return added.length > 0;
  },

  byToken: async (tokenHash) => (await query<Session>(SESSION_BY_TOKEN, [tokenHash]))[0],
  ofNotary: (notaryId) => query<Session>(`${SESSIONS} WHERE notary_id = $1`, [notaryId]),

  async renew({ notaryId, id }, lastSeenAt, expiresAt) {
    const values = [notaryId, id, lastSeenAt, expiresAt];
    await query(`UPDATE sessions SET last_seen_at = $3, expires_at = $4 WHERE ${ONE_SESSION}`, values);
  },

  async markProven({ notaryId, id }) {
    await query(`UPDATE sessions SET proven = true WHERE ${ONE_SESSION}`, [notaryId, id]);
  },

  async remove({ notaryId, id }) {
    await query(`DELETE FROM sessions WHERE ${ONE_SESSION}`, [notaryId, id]);
  },
});
