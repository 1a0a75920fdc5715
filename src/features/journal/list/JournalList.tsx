import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Activity, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { explain } from '@/core/errors';
import type { EntrySummary } from '@/core/model/source';
import {
  Banner,
  EmptyState,
  FailedState,
  Skeleton,
  SPACE,
  useBottomClearance,
  useIsCollapsed,
} from '@/design';

import { isFiltered, JournalSearch, type JournalSearchProps } from './JournalSearch';
import { useEntriesByDay } from './useEntriesByDay';
import { useEntrySummaries } from './useEntrySummaries';
import { useJobMatches } from './useJobMatches';
import { useEarlierMatches } from '../imports/useEarlierMatches';

/** A new entry belongs in view at the top, not hidden above it. */
const FOLLOW_THE_TOP = { disabled: true };

/** FlashList's default on a phone. In a browser it would draw twice as far. */
const DRAWN_BEYOND_VIEW = 250;

/** FlashList would draw its first screenful two rows at a time, and measure them all after each pair. */
const FIRST_SCREEN_AT_ONCE = { initialDrawBatchSize: 20 };

/** A flick that outran the pages would stop at a spinner, and then wait for a screenful to be drawn at once. */
const SCREENS_AHEAD = 4;

/** FlashList throws if rows are taken away while it is still measuring them. */
const SETTLED_MS = 1_000;

interface JournalListProps extends JournalSearchProps {
  onOpen(id: string): void;
  selectedId?: string;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** Shown while the journal has no entries at all. */
  empty: ReactNode;
  refreshing?: boolean;
  onRefresh?(): void;
}

/** The searchable list of entries, newest first, on the phone and in the viewer. */
export function JournalList({
  onOpen,
  selectedId,
  header,
  empty,
  refreshing,
  onRefresh,
  ...search
}: JournalListProps) {
  const filter = { ...search.filter, text: useDeferredValue(search.filter.text?.trim()) || undefined };
  const sought = JSON.stringify(filter);
  const { entries, loadMore, dropFarPages } = useEntrySummaries(filter);
  const jobs = useJobMatches(filter.text);
  const earlier = useEarlierMatches(isFiltered(filter) ? filter : undefined);
  const paddingBottom = useBottomClearance();
  const hidden = useIsCollapsed();
  const rows = useEntriesByDay({
    entries: entries.data?.items,
    more: entries.hasNextPage,
    hidden,
    selectedId,
    onOpen,
  });
  const list = useRef<FlashListRef<EntrySummary>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sought]);

  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  function dropFarPagesOnceSettled() {
    clearTimeout(settling.current);
    settling.current = setTimeout(() => {
      if (list.current?.getFirstVisibleIndex() === 0) dropFarPages();
    }, SETTLED_MS);
  }

  function ending() {
    if (entries.isError) {
      const retry = entries.isFetchNextPageError ? entries.fetchNextPage : entries.refetch;
      return (
        <FailedState
          title="The entries didn’t load"
          message={explain(entries.error)}
          onRetry={() => void retry()}
        />
      );
    }
    if (entries.data?.items.length)
      return entries.hasNextPage ? <ActivityIndicator aria-label="Loading more entries" /> : earlier.rows;
    if (earlier.rows) return earlier.rows;
    if (jobs) return null;
    if (entries.isPending || entries.isPlaceholderData || earlier.searching) return <Skeleton />;
    if (!isFiltered(filter)) return empty;
    return (
      <EmptyState
        icon="search"
        title={entries.data?.partial ? 'No entries match so far' : 'No entries match'}
        message="Try the start of a name or of any word you recorded, an entry’s number, or other filters."
        action={{ label: 'Show all entries', onPress: () => search.onFilter({}) }}
      />
    );
  }

  return (
    <>
      <JournalSearch {...search} />
      {/* Hidden rows measure as nothing, and the list would load the whole journal to fill itself. */}
      <Activity mode={hidden ? 'hidden' : 'visible'}>
        <FlashList
          ref={list}
          testID="entry-list"
          {...rows}
          ListHeaderComponent={
            <View style={styles.gutter}>
              {header}
              {entries.data?.partial && (
                <View style={styles.note}>
                  <Banner tone="warning" message="Only the entries restored so far are shown and searched." />
                </View>
              )}
              {jobs}
              {earlier.books}
            </View>
          }
          ListFooterComponent={<View style={[styles.ending, { paddingBottom }]}>{ending()}</View>}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          keyboardShouldPersistTaps="handled"
          drawDistance={DRAWN_BEYOND_VIEW}
          overrideProps={FIRST_SCREEN_AT_ONCE}
          onStartReached={dropFarPagesOnceSettled}
          onEndReachedThreshold={SCREENS_AHEAD}
          onEndReached={() => void loadMore()}
          refreshing={refreshing}
          onRefresh={onRefresh}
        />
      </Activity>
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.lg },
  note: { paddingTop: SPACE.sm },
  ending: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
