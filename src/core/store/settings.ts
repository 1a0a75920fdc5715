import { createStore } from 'zustand/vanilla';

import { changeItems } from './items/change';
import { readValues } from './items/rows';
import type { Store } from './store';
import { ExplainedError } from '../errors';
import { SETTING } from '../formats/wire/settings';
import { keysOf } from '../lists';
import { isSame, withChanges } from '../model/items/values';
import type { Journal } from '../model/journal';
import { SETTING_SCHEMAS, type SettingName, type Settings } from '../model/settings';
import type { Template } from '../model/template';
import { splitTemplate, wholeTemplate } from '../rules/template/stored';

/** The few items that are kept in memory, since every screen may need them. */
interface SettingsStore {
  values: Journal['settings'];
  save: Journal['saveSetting'];
  reload(): Promise<void>;
}

/** The items that a setting is stored as, by id. */
const asStored = (name: SettingName, value: unknown): Record<string, unknown> =>
  name === 'template' ? splitTemplate(value as Template) : { [name]: value };

export async function openSettings(store: Store): Promise<SettingsStore> {
  const { database } = store;

  /** The values that differ from those shown. */
  async function news(shown: Partial<Settings>): Promise<Partial<Settings>> {
    const rows = await database.read((tables) => readValues(tables, SETTING));
    const stored: Partial<Settings> = Object.fromEntries(
      keysOf(SETTING_SCHEMAS).map((name) => [
        name,
        SETTING_SCHEMAS[name].safeParse(rows.find(({ id }) => id === name)?.value).data,
      ]),
    );
    const { template, templateAdditions = [], profile } = stored;
    if (template)
      stored.template = wholeTemplate({ template, templateAdditions }, profile?.commission.state ?? '');
    return Object.fromEntries(
      Object.entries(stored).filter(([name, value]) => !isSame(value, shown[name as SettingName])),
    );
  }
  const saved = await news({});
  const values = createStore(() => saved);
  const reload = async () => values.setState(await news(values.getState()));

  return {
    values,
    reload,
    async save(name, value) {
      // An edit of the copy on screen, which a sync may replace before this is written.
      const shown = asStored(name, values.getState()[name] ?? (Array.isArray(value) ? [] : {}));
      const changes = Object.entries(asStored(name, value)).map(([id, part]) => {
        function revise(stored: unknown) {
          const next = stored === null ? part : withChanges(stored, shown[id], part);
          if (SETTING_SCHEMAS[id as SettingName].safeParse(next).success) return next;
          throw new ExplainedError(`Your ${name} can’t be saved: something is empty or too long.`);
        }
        return { kind: SETTING, id, revise };
      });
      await database.write((tables) => changeItems(store, tables, changes));
      await reload();
      await store.changed();
    },
  };
}
