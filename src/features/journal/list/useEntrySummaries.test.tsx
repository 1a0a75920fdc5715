import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { SourceProvider } from '@/providers/journal';

import { useEntrySummaries } from './useEntrySummaries';

const PAGES = 8;

/** An endless journal with one entry to a page, scrolled to its eighth. */
async function scrolledList() {
  const summaries = jest.fn(async (_filter, { after = '0' }) => ({
    items: [{ id: after }],
    next: String(Number(after) + 1),
  }));
  const source = { summaries };
  const queries = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queries}>
      <SourceProvider source={source}>{children}</SourceProvider>
    </QueryClientProvider>
  );
  const { result, rerender } = renderHook(useEntrySummaries, { wrapper, initialProps: {} });
  const holds = (count) =>
    waitFor(() => expect(result.current.entries.data?.items).toHaveLength(count), {
      interval: 1,
      timeout: 20_000,
    });

  for (let loaded = 1; loaded < PAGES; loaded++) {
    await holds(loaded);
    await act(result.current.loadMore);
  }
  await holds(PAGES);

  async function pagesReadAfter(changes) {
    summaries.mockClear();
    const change = () => queries.invalidateQueries({ queryKey: ['entries'] });
    await act(() => Promise.all(Array.from({ length: changes }, change)));
    return summaries.mock.calls.length;
  }
  return { result, rerender, holds, pagesReadAfter, summaries };
}

test('a burst of changes reads a long list through only once', async () => {
  const { pagesReadAfter, holds } = await scrolledList();
  expect(await pagesReadAfter(4)).toBeLessThan(2 * PAGES);
  await holds(PAGES);
});

test('back at the top, a change reads only the first pages, and the rest load again', async () => {
  const { result, holds, pagesReadAfter } = await scrolledList();
  act(result.current.dropFarPages);
  expect(await pagesReadAfter(1)).toBe(2);

  await holds(2);
  await act(result.current.loadMore);
  await holds(3);
  expect(result.current.entries.data.items.map(({ id }) => id)).toEqual(['0', '1', '2']);
});

test('after a search, the list starts again from its first page', async () => {
  const { rerender, holds, pagesReadAfter } = await scrolledList();
  rerender({ text: 'deed' });
  await holds(1);
  rerender({});
  expect(await pagesReadAfter(1)).toBeLessThanOrEqual(1);
  await holds(1);
});

test('a bare number puts its entry above those that merely mention it', async () => {
  const { result, rerender, holds, summaries } = await scrolledList();
  summaries.mockImplementation(async ({ text }) => ({
    items: (text === '41' ? [90, 41, 7] : [41]).map((seq) => ({ seq })),
  }));
  rerender({ text: '41' });
  await holds(3);
  expect(result.current.entries.data.items.map(({ seq }) => seq)).toEqual([41, 90, 7]);
});
