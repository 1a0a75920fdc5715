import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { EntryFilter, EntrySummary, Preview } from '@/core/model/source';
import { usePreview } from '@/providers/journal';

const PAGE_ENTRIES = 30;
const PAGES_KEPT_AT_THE_TOP = 2;
/** A page that was read ahead of its list is not read again as the list appears. */
const JUST_READ_MS = 1_000;

type Page = Awaited<ReturnType<Preview['summaries']>>;
type Pages = InfiniteData<Page>;

/** A bare number also starts many street and phone numbers, so the entry that bears it is put first. */
async function readPage(source: Preview, ...[filter, page]: Parameters<Preview['summaries']>): Promise<Page> {
  const { text = '' } = filter;
  if (!/^\d+$/.test(text)) return source.summaries(filter, page);
  const [{ items, ...rest }, numbered] = await Promise.all([
    source.summaries(filter, page),
    page.after ? { items: [] } : source.summaries({ ...filter, text: `entry ${text}` }, page),
  ]);
  const bearsIt = ({ seq }: EntrySummary) => seq === Number(text);
  return { items: [...numbered.items.filter(bearsIt), ...items.filter((entry) => !bearsIt(entry))], ...rest };
}

const flatten = ({ pages }: Pages) => ({
  items: pages.flatMap(({ items }) => items),
  partial: pages.some(({ partial }) => partial),
});

/** Every change to the journal reads the loaded pages again, so none is kept longer than it is of use. */
const summariesQuery = (source: Preview, filter: EntryFilter) =>
  infiniteQueryOptions({
    queryKey: ['entries', 'summaries', filter],
    // Unless the signal is read, a refresh that a newer one has replaced goes on through every page.
    queryFn: async ({ pageParam, signal }): Promise<Page> =>
      signal.aborted
        ? { items: [] }
        : readPage(source, filter, { order: 'newest', limit: PAGE_ENTRIES, after: pageParam, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    select: flatten,
    staleTime: JUST_READ_MS,
    gcTime: 0,
  });

/** For a list that is about to appear. Never rejects: the list then tries again, and says why it cannot. */
export const readFirstPage = (queries: QueryClient, source: Preview): Promise<void> =>
  queries.prefetchInfiniteQuery({ ...summariesQuery(source, {}), gcTime: JUST_READ_MS });

export function useEntrySummaries(filter: EntryFilter) {
  const queries = useQueryClient();
  const query = summariesQuery(usePreview(), filter);
  const entries = useInfiniteQuery(query);

  async function loadMore() {
    // The list asks only once, and a request made during a refresh would merely join it.
    if (entries.isRefetching) await entries.refetch({ cancelRefetch: false });
    if (entries.hasNextPage) await entries.fetchNextPage({ cancelRefetch: false });
  }

  function dropFarPages() {
    const loaded = queries.getQueryData<Pages>(query.queryKey);
    if (!loaded || loaded.pages.length <= PAGES_KEPT_AT_THE_TOP) return;
    queries.setQueryData<Pages>(query.queryKey, {
      pages: loaded.pages.slice(0, PAGES_KEPT_AT_THE_TOP),
      pageParams: loaded.pageParams.slice(0, PAGES_KEPT_AT_THE_TOP),
    });
  }

  return { entries, loadMore, dropFarPages };
}
