import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import type { JournalSource } from '@/core/model/source';
import { booksFrom, type Books } from '@/core/rules/business/books';
import { useJournalIfPhone, useSource } from '@/providers/journal';

const viewed = new WeakMap<JournalSource, Books>();

function booksOf(source: JournalSource): Books {
  if (!source.items) throw new Error('An archive holds no business.');
  const books = viewed.get(source) ?? booksFrom(source, source.items);
  viewed.set(source, books);
  return books;
}

export function useBooks(): Books {
  const source = useSource();
  return useJournalIfPhone() ?? booksOf(source);
}

/** Follows both entries and items, but only while its screen is in front, so that Submit never waits for it. */
export function useBusiness<Data>(name: string, about: unknown, read: (books: Books) => Promise<Data>) {
  const books = useBooks();
  const journal = useJournalIfPhone();
  const queries = useQueryClient();
  useEffect(() => {
    const refresh = () => void queries.invalidateQueries({ queryKey: ['entries', 'business', name] });
    const stops = [
      journal?.onChange((topic) => topic === 'items' && refresh()),
      journal?.settings.subscribe(refresh),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [journal, queries, name]);

  return useQuery({
    queryKey: ['entries', 'business', name, about],
    queryFn: () => read(books),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    enabled: !useRestoringIfPhone(),
  });
}

const never = () => () => {};

export function useRestoringIfPhone(): boolean {
  const status = useJournalIfPhone()?.sync.status;
  return useSyncExternalStore(status?.subscribe ?? never, () => !!status?.getState().restoring);
}
