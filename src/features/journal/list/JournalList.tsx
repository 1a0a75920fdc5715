import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  Activity,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { explain } from '@/core/errors';
import { formatCount } from '@/core/model/display';
import type { EntrySummary } from '@/core/model/source';
import { formatDay, inGroups, type Grouped } from '@/core/rules/listing';
import {
  Banner,
  EmptyState,
  FailedState,
  GroupSlice,
  Skeleton,
  SPACE,
  useBottomClearance,
  useIsCollapsed,
} from '@/design';
import { useToday } from '@/providers/useNow';

import { EntryRow } from './EntryRow';
import { isFiltered, JournalSearch, type JournalSearchProps } from './JournalSearch';
import { useEntrySummaries } from './useEntrySummaries';
import { useJobMatches } from './useJobMatches';
import { useEarlierMatches } from '../imports/useEarlierMatches';

/** A new entry belongs in view at the top, not hidden above it. */
const FOLLOW_THE_TOP = { disabled: true };

/** FlashList throws if rows are taken away while it is still measuring them. */
const SETTLED_MS = 1_000;

type Listed = Grouped<EntrySummary>;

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
  const today = useToday();
  const rows = useMemo(
    () => inGroups(entries.data?.items ?? [], ({ localDate }) => localDate, entries.hasNextPage),
    [entries.data, entries.hasNextPage],
  );
  // FlashList reads past the end of a shorter list while its effects are down, until just after it shows again.
  const wasHidden = useDeferredValue(hidden);
  const [shownRows, setShownRows] = useState(rows);
  if (!hidden && !wasHidden && shownRows !== rows) setShownRows(rows);
  const list = useRef<FlashListRef<Listed>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sought]);

  const renderItem = useCallback<ListRenderItem<Listed>>(
    ({ item: { item, group, first, last, size } }) => (
      <GroupSlice
        title={first ? formatDay(group, today) : undefined}
        note={first && size ? formatCount(size, 'entry', 'entries') : undefined}
        last={last}
      >
        <EntryRow entry={item} selected={item.id === selectedId} onOpen={onOpen} />
      </GroupSlice>
    ),
    [onOpen, selectedId, today],
  );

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
          data={shownRows}
          renderItem={renderItem}
          keyExtractor={idOf}
          getItemType={shapeOf}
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
          onStartReached={dropFarPagesOnceSettled}
          onEndReachedThreshold={2}
          onEndReached={() => void loadMore()}
          refreshing={refreshing}
          onRefresh={onRefresh}
        />
      </Activity>
    </>
  );
}

const idOf = ({ item }: Listed) => item.id;
const shapeOf = ({ first }: Listed) => (first ? 'headed' : 'plain');

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.lg },
  note: { paddingTop: SPACE.sm },
  ending: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
