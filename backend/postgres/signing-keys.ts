import type { Database } from './database';
import type { PublicKey, SigningKeyStore } from '../signing/store';

export const postgresSigningKeys = ({ query }: Database): SigningKeyStore => ({
  async add({ keyId, publicKey }) {
    const text = 'INSERT INTO signing_keys (key_id, public_key) VALUES ($1, $2) ON CONFLICT DO NOTHING';
    await query(text, [keyId, publicKey]);
  },

  all: () =>
    query<PublicKey>(
      'SELECT key_id AS "keyId", public_key AS "publicKey" FROM signing_keys ORDER BY added_at DESC',
    ),

  async remove(keyId) {
    const removed = await query('DELETE FROM signing_keys WHERE key_id = $1 RETURNING key_id', [keyId]);
    return removed.length > 0;
  },
});
