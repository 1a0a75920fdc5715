import * as z from 'zod';

import { fromBase64, fromUtf8, toBase64, toUtf8 } from '../../bytes';
import { ExplainedError } from '../../errors';
import { encrypt, decrypt } from '../../formats/encryption/envelope';
import type { JournalKeys } from '../../formats/encryption/keys';
import { storedSettings, type StoredSetting } from '../../formats/wire/settings';
import { SETTING_SCHEMAS, type SettingName, type Settings } from '../../model/settings';
import type { Versioned } from '../../model/versioned';
import type { Api } from '../api/api';

const SETTING_FORMAT = 1;

const history = z.object({
  seen: z.record(z.string(), z.int()),
  edits: z.record(z.string(), z.tuple([z.string(), z.int()])),
});

export const fetchSettings = (api: Api) => api.json(storedSettings, 'GET', '/settings');

export const settingBytes = (copy: Versioned<unknown>): Uint8Array =>
  toUtf8(JSON.stringify({ format: SETTING_FORMAT, ...copy }));

export const encryptSetting = async (
  keys: JournalKeys,
  name: SettingName,
  copy: Versioned<unknown>,
): Promise<string> =>
  toBase64(await encrypt(keys.content, { kind: 'setting', id: name }, settingBytes(copy)));

/** A damaged copy counts as none, so that a phone's good one replaces it. A newer app's is left alone. */
export async function openSetting<Name extends SettingName>(
  keys: JournalKeys,
  name: Name,
  stored: StoredSetting | undefined,
): Promise<Versioned<Settings[Name]> | undefined> {
  if (!stored) return undefined;
  const bytes = await decrypt(keys.content, { kind: 'setting', id: name }, fromBase64(stored.sealed)).catch(
    (error: unknown) => {
      if (error instanceof ExplainedError) throw error;
    },
  );
  if (!bytes) return undefined;

  const { format, ...content } = JSON.parse(fromUtf8(bytes)) as { format: unknown };
  const copy = history.extend({ value: SETTING_SCHEMAS[name] }).safeParse(content);
  if (format !== SETTING_FORMAT || !copy.success) {
    throw new ExplainedError('Your settings were saved by a newer version of Sealbook. Update the app.');
  }
  return copy.data as Versioned<Settings[Name]>;
}
