import { randomUUID } from 'node:crypto';

import { bytesOf, upTo } from './journal';
import { perNotary } from './per-notary';
import { MARKS_KEPT, type ItemStore } from '../../../backend/items/store';
import {
  AWAITED_PER_REPLY,
  ITEMS_PER_REQUEST,
  pathOf,
  type StoredItem,
} from '../../../src/core/formats/wire/items';
import { distinct } from '../../../src/core/lists';

export function memoryItems(
  attachmentsOf: (notaryId: string) => Map<string, Buffer>,
): ItemStore & { storedBytes(notaryId: string): number } {
  const stateOf = perNotary(() => ({
    /** In the order of their positions. */
    items: new Map<string, StoredItem>(),
    named: new Map<string, string[]>(),
    marks: [] as string[],
    position: 0,
  }));
  const namedKeys = (notaryId: string) => distinct([...stateOf(notaryId).named.values()].flat());
  const isForked = (notaryId: string, mark?: string) =>
    mark !== undefined && !stateOf(notaryId).marks.slice(-MARKS_KEPT).includes(mark);

  function headOf(notaryId: string) {
    const { position, marks } = stateOf(notaryId);
    const awaited = namedKeys(notaryId).filter((key) => !attachmentsOf(notaryId).has(key));
    return { position, mark: marks.at(-1) ?? null, awaited: awaited.slice(0, AWAITED_PER_REPLY) };
  }

  return {
    async read(notaryId, { mark, after, kind, id }, maxBytes) {
      if (isForked(notaryId, mark)) return 'forked';
      const found = [...stateOf(notaryId).items.values()].filter(
        (item) => item.position > after && item.kind === (kind ?? item.kind) && item.id === (id ?? item.id),
      );
      const items = upTo(maxBytes, found.slice(0, ITEMS_PER_REQUEST));
      return { ...headOf(notaryId), items, more: items.length < found.length };
    },

    async write(notaryId, changes, mark) {
      const state = stateOf(notaryId);
      const { items, named, marks } = state;
      if (isForked(notaryId, mark)) return 'forked';
      if (changes.some((change) => change.baseRevision !== (items.get(pathOf(change))?.revision ?? 0)))
        return 'stale';

      for (const { baseRevision, attachments, ...item } of changes) {
        items.delete(pathOf(item));
        items.set(pathOf(item), { ...item, revision: baseRevision + 1, position: ++state.position });
        named.set(pathOf(item), attachments);
      }
      marks.push(randomUUID());
      const [held, kept] = [attachmentsOf(notaryId), namedKeys(notaryId)];
      for (const key of held.keys()) if (!kept.includes(key)) held.delete(key);
      return headOf(notaryId);
    },

    storedBytes: (notaryId) => bytesOf([...stateOf(notaryId).items.values()], attachmentsOf(notaryId)),

    async attach(notaryId, key, sealed) {
      const held = attachmentsOf(notaryId);
      if (namedKeys(notaryId).includes(key) && !held.has(key)) held.set(key, sealed);
    },
  };
}
