import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useState, type ComponentProps } from 'react';

import { formatCount } from '@/core/model/display';
import type { EntrySummary } from '@/core/model/source';
import { formatDay, placeInGroup, type PlaceInGroup } from '@/core/rules/listing';
import { GroupSlice } from '@/design';
import { useToday } from '@/providers/useNow';

import { EntryRow } from './EntryRow';

const NONE: EntrySummary[] = [];

const idOf = ({ id }: EntrySummary) => id;
const dayOf = ({ localDate }: EntrySummary) => localDate;

interface EntriesByDay {
  entries?: EntrySummary[];
  /** Further pages are not loaded yet. */
  more: boolean;
  hidden: boolean;
  selectedId?: string;
  onOpen(id: string): void;
}

/** FlashList's rows. Each finds its place in its day as it is drawn, so a new page costs a long list no more. */
export function useEntriesByDay({ entries = NONE, more, hidden, selectedId, onOpen }: EntriesByDay) {
  const today = useToday();
  // FlashList reads past the end of a shorter list while its effects are down, until just after it shows again.
  const wasHidden = useDeferredValue(hidden);
  const [data, setData] = useState(entries);
  if (!hidden && !wasHidden && data !== entries) setData(entries);

  const renderItem = useCallback<ListRenderItem<EntrySummary>>(
    ({ item, index }) => (
      <EntryInDay
        entry={item}
        selected={item.id === selectedId}
        {...{ today, onOpen }}
        {...placeInGroup(data, index, dayOf, more)}
      />
    ),
    [data, more, onOpen, selectedId, today],
  );
  const getItemType = (_: EntrySummary, index: number) =>
    placeInGroup(data, index, dayOf).first ? 'headed' : 'plain';
  return { data, renderItem, getItemType, keyExtractor: idOf };
}

type EntryInDayProps = ComponentProps<typeof EntryRow> & PlaceInGroup & { today: string };

const EntryInDay = memo(function EntryInDay({ first, last, size, today, ...row }: EntryInDayProps) {
  return (
    <GroupSlice
      title={first ? formatDay(dayOf(row.entry), today) : undefined}
      note={size ? formatCount(size, 'entry', 'entries') : undefined}
      last={last}
    >
      <EntryRow {...row} />
    </GroupSlice>
  );
});
