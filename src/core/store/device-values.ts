import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { Database } from './database/database';
import { deviceValues } from './database/schema';
import type { DeviceValue, Journal } from '../model/journal';

interface Saved {
  json: string;
  /** Kept from the first read, since React compares results by identity. */
  parsed?: { data?: unknown };
}

export async function openDeviceValues(database: Database): Promise<Journal['device']> {
  const rows = await database.read((tables) => tables.select().from(deviceValues));
  const values = createStore<Record<string, Saved | undefined>>(() =>
    Object.fromEntries(rows.map(({ name, json }) => [name, { json }])),
  );

  return {
    subscribe: (listener) => values.subscribe(() => listener()),

    read<Value>({ name, schema }: DeviceValue<Value>) {
      const saved = values.getState()[name];
      if (!saved) return undefined;
      saved.parsed ??= schema.safeParse(JSON.parse(saved.json));
      return saved.parsed.data as Value | undefined;
    },

    async write({ name }, content) {
      const saved = content === undefined ? undefined : { json: JSON.stringify(content) };
      await database.write(async (tables) => {
        await tables.delete(deviceValues).where(eq(deviceValues.name, name));
        if (saved) await tables.insertRows(deviceValues, [{ name, ...saved }]);
      });
      values.setState({ [name]: saved });
    },
  };
}
