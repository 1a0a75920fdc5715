import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { changeItems } from './items/change';
import { readValues } from './items/rows';
import type { Store } from './store';
import { ExplainedError } from '../errors';
import { SETTING } from '../formats/wire/settings';
import { keysOf } from '../lists';
import { listCommissions, type HeldCommission } from '../model/commissions';
import { isSame, withChanges } from '../model/items/values';
import type { Journal } from '../model/journal';
import { SETTING_SCHEMAS, type LoadedSettings, type Settings } from '../model/settings';
import { wholeTemplate } from '../rules/template/stored';

/** The few items that are kept in memory, since every screen may need them. */
interface SettingsStore {
  values: Journal['settings'];
  change: Journal['changeSettings'];
  reload(): Promise<void>;
}

const heldIn = (stored: Partial<Settings>): HeldCommission[] =>
  listCommissions(stored).map((one) => {
    const shared = one.state === stored.profile?.commission.state ? stored.template : [];
    return { ...one, template: wholeTemplate(one.state, stored.templates?.[one.state], shared) };
  });

export async function openSettings(store: Store): Promise<SettingsStore> {
  const { database } = store;

  /** A value that is the same as the one shown keeps its identity. */
  async function load(shown: Partial<LoadedSettings> = {}): Promise<LoadedSettings> {
    const rows = await database.read((tables) => readValues(tables, SETTING));
    const steady = <Value>(name: keyof LoadedSettings, value: Value) =>
      isSame(value, shown[name]) ? (shown[name] as Value) : value;
    const stored: Partial<Settings> = Object.fromEntries(
      keysOf(SETTING_SCHEMAS).map((name) => [
        name,
        steady(name, SETTING_SCHEMAS[name].safeParse(rows.find(({ id }) => id === name)?.value).data),
      ]),
    );
    return { ...stored, held: steady('held', heldIn(stored)) };
  }
  const saved = await load();
  const values = createStore(() => saved);
  const reload = async () => values.setState(await load(values.getState()));
  const turns = new Mutex();

  return {
    values,
    reload,
    change: (edit) =>
      turns.runExclusive(async () => {
        // An edit of the copy on screen, which a sync may replace before this is written.
        const shown = values.getState();
        const edited = edit(shown);
        const changes = keysOf<keyof Settings>(edited as Settings).map((id) => {
          const value = edited[id];
          function revise(stored: unknown) {
            const before = shown[id] ?? (Array.isArray(value) ? [] : {});
            const next = stored === null ? value : withChanges(stored, before, value);
            if (SETTING_SCHEMAS[id].safeParse(next).success) return next;
            throw new ExplainedError(`Your ${id} can’t be saved: something is empty or too long.`);
          }
          return { kind: SETTING, id, revise };
        });
        await database.write((tables) => changeItems(store, tables, changes));
        await reload();
        await store.changed('items');
      }),
  };
}
