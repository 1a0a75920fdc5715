import type { Database } from './database';
import type { StoredSetting } from '../../src/core/formats/wire/settings';
import type { SettingStore } from '../settings/store';

const SAVE_FIRST = `
  INSERT INTO settings (notary_id, name, revision, sealed) VALUES ($1, $2, $3, $4)
  ON CONFLICT DO NOTHING RETURNING revision`;

const SAVE_NEXT = `
  UPDATE settings SET revision = revision + 1, sealed = $4
  WHERE notary_id = $1 AND name = $2 AND revision = $3::bigint - 1 RETURNING revision`;

export const postgresSettings = ({ query }: Database): SettingStore => ({
  async all(notaryId) {
    const rows = await query<StoredSetting & { name: string }>(
      'SELECT name, revision, sealed FROM settings WHERE notary_id = $1',
      [notaryId],
    );
    return Object.fromEntries(rows.map(({ name, ...setting }) => [name, setting]));
  },

  async advance(notaryId, name, { revision, sealed }) {
    const saved = await query(revision === 1 ? SAVE_FIRST : SAVE_NEXT, [notaryId, name, revision, sealed]);
    return saved.length > 0;
  },
});
