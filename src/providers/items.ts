import { useQuery } from '@tanstack/react-query';

import type { Item, ItemKind, ItemList, ItemRange } from '@/core/model/items';

import { useSource } from './journal';

// Both work in the viewer too. On a phone they follow each save and sync.

/** Its data is null when there is no such item. */
export function useItem<Value extends Item>(kind: ItemKind<Value>, id: string) {
  const { items } = useSource();
  return useQuery({
    queryKey: ['items', kind.name, id],
    queryFn: async () => (await items?.find(kind, id)) ?? null,
  });
}

export function useItems<Value extends Item>(kind: ItemKind<Value>, range: ItemRange = {}) {
  const { items } = useSource();
  return useQuery({
    queryKey: ['items', kind.name, range],
    queryFn: async (): Promise<ItemList<Value>> =>
      items?.list(kind, range) ?? { items: [], unread: 0, more: false },
  });
}
