import { createStore } from 'zustand/vanilla';

import { fetchSettings, openSetting, encryptSetting, settingBytes } from './encrypted-setting';
import { toHex } from '../../bytes';
import { ExplainedError } from '../../errors';
import { savedSetting } from '../../formats/wire/settings';
import { LIMITS } from '../../limits';
import { keysOf } from '../../lists';
import type { Journal } from '../../model/journal';
import { SHAPES } from '../../model/setting-parts';
import { SETTING_SCHEMAS, type SettingName, type Settings } from '../../model/settings';
import { edited, includes, merged, type Versioned } from '../../model/versioned';
import type { Tables } from '../../store/database/database';
import { addNotice } from '../../store/notices';
import { readRow, readRows, writeRow, type Row } from '../../store/settings';
import { isRefusal } from '../api/api';
import type { SyncedStore } from '../context';

/** The profile last: a new phone takes its arrival to mean that Setup is done. */
const NAMES = keysOf(SETTING_SCHEMAS).reverse();
const TRIES = 3;

type Copy<Name extends SettingName> = Versioned<Settings[Name]>;

export interface SettingsStore {
  values: Journal['settings'];
  save: Journal['saveSetting'];
  /** Takes in the server's copies, then sends what it lacks. */
  exchange(): Promise<void>;
}

/** Merges the server's copy into this phone's, and marks whether the server now lacks anything. */
async function takeIn<Name extends SettingName>(
  tables: Tables,
  name: Name,
  theirs?: Copy<Name>,
): Promise<Row | undefined> {
  const ours = await readRow(tables, name);
  if (!ours) return theirs && writeRow(tables, { name, content: theirs, unsynced: false });
  if (!theirs) return writeRow(tables, { ...ours, unsynced: true });
  if (!ours.unsynced && includes(ours.content, theirs) && includes(theirs, ours.content)) return ours;

  const shape = SHAPES[name];
  let { copy, clashes } = merged<Settings[Name]>(shape, theirs, ours.content);
  if (!SETTING_SCHEMAS[name].safeParse(copy.value).success) {
    [copy, clashes] = [{ ...theirs, seen: copy.seen }, ['more than can be combined']];
  }
  if (clashes.length > 0) {
    await addNotice(tables, {
      title: `Check your ${shape.title}`,
      message: `This phone and another device both changed ${clashes.join(', ')}. The other device’s version was kept. Make your change again if you still want it.`,
    });
  }
  return writeRow(tables, { name, content: copy, unsynced: !includes(theirs, copy) });
}

export async function openSettings(store: SyncedStore): Promise<SettingsStore> {
  const { api, database, keys } = store;
  // New each time, so that a phone restored from its own backup never repeats a count.
  const editor = toHex(store.cryptography.randomBytes(6));
  let saves = 0;

  const shown: { [Name in SettingName]?: Copy<Name> } = {};
  /** The values that differ from those last shown. */
  function news(rows: Row[]): Partial<Settings> {
    const fresh = rows.filter(({ name, content }) => !shown[name] || !includes(shown[name], content));
    for (const { name, content } of fresh) Object.assign(shown, { [name]: content });
    return Object.fromEntries(fresh.map(({ name, content }) => [name, content.value]));
  }
  const saved = news(await database.read(readRows));
  const values = createStore<Partial<Settings>>(() => saved);

  async function change(work: (tables: Tables) => Promise<(Row | undefined)[]>): Promise<Row[]> {
    const rows = (await database.write(work)).filter((row) => row !== undefined);
    values.setState(news(rows));
    await store.changed();
    return rows;
  }

  async function exchange(tries = 1): Promise<void> {
    const stored = await fetchSettings(api);
    const rows = await change(async (tables) => {
      const taken = [];
      for (const name of NAMES)
        taken.push(await takeIn(tables, name, await openSetting(keys, name, stored[name])));
      return taken;
    });
    try {
      for (const { name, content } of rows.filter(({ unsynced }) => unsynced)) {
        const body = {
          baseRevision: stored[name]?.revision ?? 0,
          sealed: await encryptSetting(keys, name, content),
        };
        await api.json(savedSetting, 'PUT', `/settings/${name}`, { body });
        await change(async (tables) => [await takeIn(tables, name, content as Copy<SettingName>)]);
      }
    } catch (error) {
      if (!isRefusal(error, 'stale_revision') || tries === TRIES) throw error;
      await exchange(tries + 1);
    }
  }

  async function save<Name extends SettingName>(name: Name, value: Settings[Name]): Promise<void> {
    const shape = SHAPES[name];
    // An edit of the copy on screen, which a sync may replace before this is written.
    const mine = edited<Settings[Name]>(shape, shown[name], value, [editor, ++saves]);
    if (!SETTING_SCHEMAS[name].safeParse(value).success || settingBytes(mine).length > LIMITS.recordBytes) {
      throw new ExplainedError(`Your ${shape.title} can’t be saved: something is empty or too long.`);
    }
    await change(async (tables) => {
      const current = (await readRow(tables, name))?.content ?? mine;
      return [
        await writeRow(tables, {
          name,
          content: merged<Settings[Name]>(shape, mine, current).copy,
          unsynced: true,
        }),
      ];
    });
  }

  return { values, save, exchange: () => exchange() };
}
