import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import type { EntryFilter, EntrySummary, Page } from '@/core/journal/source';
import { useSource } from '@/providers/journal';

const PAGE_ENTRIES = 30;

const flatten = ({ pages }: InfiniteData<Page<EntrySummary>>) => pages.flatMap(({ items }) => items);

export function useEntrySummaries(filter: EntryFilter) {
  const source = useSource();
  return useInfiniteQuery({
    queryKey: ['entries', 'summaries', filter],
    queryFn: ({ pageParam }) =>
      source.summaries(filter, { order: 'newest', limit: PAGE_ENTRIES, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    select: flatten,
  });
}
