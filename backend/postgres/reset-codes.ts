import type { Database } from './database';
import type { ResetCode, ResetCodeStore } from '../accounts/store';

export const postgresResetCodes = ({ query, transaction }: Database): ResetCodeStore => ({
  async put(notaryId, codeHash, expiresAt) {
    await query(
      `INSERT INTO reset_codes (notary_id, code_hash, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (notary_id) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0, used = false`,
      [notaryId, codeHash, expiresAt],
    );
  },

  async countTry(notaryId) {
    const [code] = await query<ResetCode>(
      `UPDATE reset_codes SET tries = tries + 1 WHERE notary_id = $1
       RETURNING code_hash AS "codeHash", expires_at AS "expiresAt", tries`,
      [notaryId],
    );
    return code;
  },

  redeem: (notaryId, codeHash, loginHash) =>
    transaction(async (run) => {
      const redeemed = await run(
        'UPDATE reset_codes SET used = true WHERE notary_id = $1 AND code_hash = $2 AND NOT used RETURNING used',
        [notaryId, codeHash],
      );
      if (redeemed.length === 0) return false;
      await run('UPDATE notaries SET login_hash = $2 WHERE id = $1', [notaryId, loginHash]);
      await run('DELETE FROM sessions WHERE notary_id = $1', [notaryId]);
      return true;
    }),
});
