import type { Database } from './database';
import type { UnsentMail, UnsentMailStore } from '../mail/store';

export const postgresUnsentMails = ({ query }: Database): UnsentMailStore => ({
  async put({ id, to, subject, text, tries, dueAt, expiresAt }) {
    await query(
      `INSERT INTO unsent_mails (id, recipient, subject, body, tries, due_at, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO UPDATE SET tries = $5, due_at = $6`,
      [id, to, subject, text, tries, dueAt, expiresAt],
    );
  },

  due: (now, limit) =>
    query<UnsentMail>(
      `SELECT id, recipient AS "to", subject, body AS text, tries, due_at AS "dueAt", expires_at AS "expiresAt"
       FROM unsent_mails WHERE due_at <= $1 ORDER BY due_at LIMIT $2`,
      [now, limit],
    ),

  async remove(id) {
    await query('DELETE FROM unsent_mails WHERE id = $1', [id]);
  },
});
