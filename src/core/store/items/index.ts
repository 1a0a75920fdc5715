import { addImage } from './attachments';
import { changeItems, type Change } from './change';
import { listItems } from './list';
import { readValue } from './rows';
import { breather } from '../../breather';
import { ExplainedError } from '../../errors';
import { chunksOf } from '../../lists';
import { readItem, readOrRefuse, type Item, type ItemKind, type Items } from '../../model/items';
import { withChanges } from '../../model/items/values';
import type { Store } from '../store';

const ITEMS_PER_STEP = 100;

function saving<Value extends Item>(kind: ItemKind<Value>, given: Value, opened?: Value): Change {
  function revise(stored: unknown) {
    const value = readItem(kind, given);
    if (!value) throw new ExplainedError('This can’t be saved: something is empty or too long.');
    if (stored === null) return value;
    const understood = readOrRefuse(kind.schema, stored);
    return withChanges(stored, opened ?? understood, value);
  }
  return { kind: kind.name, id: given.id, revise };
}

export function itemsOf(store: Store, onSaved: () => void): Items {
  const { database } = store;

  async function write(changes: Change[]) {
    const breathe = breather(store.clock);
    const lastOfEach = [...new Map(changes.map((change) => [change.id, change])).values()];
    await database.write(async (tables) => {
      for (const step of chunksOf(lastOfEach, ITEMS_PER_STEP)) {
        await breathe();
        await changeItems(store, tables, step);
      }
    });
    await store.changed('items');
    onSaved();
  }

  return {
    find: async (kind, id) =>
      readOrRefuse(kind.schema, await database.read((tables) => readValue(tables, { kind: kind.name, id }))),
    list: (kind, range) => listItems(store, kind, range),
    save: (kind, value, opened) => write([saving(kind, value, opened)]),
    saveAll: (kind, values) => write(values.map((value) => saving(kind, value))),
    remove: ({ name }, ids) => write(ids.map((id) => ({ kind: name, id, revise: () => null }))),
    addImage: (...image) => addImage(store, ...image),
  };
}
