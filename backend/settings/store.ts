import type { StoredSetting, StoredSettings } from '../../src/core/formats/wire/settings';

export interface SettingStore {
  all(notaryId: string): Promise<StoredSettings>;
  /** Saves only if the stored revision, 0 when there is none, is the one before `setting`'s. */
  advance(notaryId: string, name: keyof StoredSettings, setting: StoredSetting): Promise<boolean>;
}
