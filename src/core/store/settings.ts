import { createStore } from 'zustand/vanilla';

import { changeItems } from './items/change';
import { readValues } from './items/rows';
import type { Store } from './store';
import { ExplainedError } from '../errors';
import { SETTING } from '../formats/wire/settings';
import { keysOf } from '../lists';
import { isSame, withChanges } from '../model/items/values';
import type { Journal } from '../model/journal';
import { SETTING_SCHEMAS, type Settings } from '../model/settings';

/** The few items that are kept in memory, since every screen may need them. */
interface SettingsStore {
  values: Journal['settings'];
  save: Journal['saveSetting'];
  reload(): Promise<void>;
}

export async function openSettings(store: Store): Promise<SettingsStore> {
  const { database } = store;

  /** The values that differ from those shown. */
  async function news(shown: Partial<Settings>): Promise<Partial<Settings>> {
    const rows = await database.read((tables) => readValues(tables, SETTING));
    const fresh = keysOf(SETTING_SCHEMAS).flatMap((name) => {
      const { data } = SETTING_SCHEMAS[name].safeParse(rows.find(({ id }) => id === name)?.value);
      return isSame(data, shown[name]) ? [] : [[name, data]];
    });
    return Object.fromEntries(fresh);
  }
  const saved = await news({});
  const values = createStore(() => saved);
  const reload = async () => values.setState(await news(values.getState()));

  return {
    values,
    reload,
    async save(name, value) {
      // An edit of the copy on screen, which a sync may replace before this is written.
      const shown = values.getState()[name] ?? (Array.isArray(value) ? [] : {});
      function revise(stored: unknown) {
        const next = stored === null ? value : withChanges(stored, shown, value);
        if (SETTING_SCHEMAS[name].safeParse(next).success) return next;
        throw new ExplainedError(`Your ${name} can’t be saved: something is empty or too long.`);
      }
      await database.write((tables) => changeItems(store, tables, [{ kind: SETTING, id: name, revise }]));
      await reload();
      await store.changed();
    },
  };
}
