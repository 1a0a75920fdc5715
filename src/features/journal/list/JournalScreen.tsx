import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { EntryFilter } from '@/core/model/source';
import { parseDateRange } from '@/core/rules/typing/date-range';
import { Column, EmptyState, Hideable, IconButton, Screen, Sheet, Skeleton } from '@/design';
import { AccountBanners } from '@/features/account/AccountBanners';
import { CommissionBanner } from '@/features/account/CommissionBanner';
import { AccessBanner } from '@/features/account/subscription/AccessBanner';
import { openEntry } from '@/navigation/open-entry';
import { useJournal } from '@/providers/journal';

import { JournalList } from './JournalList';
import { SignedDraftsBanner } from './SignedDraftsBanner';
import { StillRestoring, useRestoring } from './StillRestoring';
import { SyncBadge } from './SyncBadge';
import { JournalPrintSheet } from '../print/JournalPrintSheet';
import { DueRequestsBanner } from '../requests/standing';
import { useNewEntry } from '../useNewEntry';
import { SyncBanners } from './SyncBanners';

export function JournalScreen() {
  const { sync } = useJournal();
  const newEntry = useNewEntry();
  const restoring = useRestoring();
  const { only, ...linked } = useLocalSearchParams<{
    from?: string;
    to?: string;
    commission?: string;
    only?: string;
  }>();
  const { range = {} } = parseDateRange(linked);
  // In a browser the navigator hides a screen that another one covers. On a phone it stays laid out.
  const covered = !useIsFocused() && Platform.OS === 'web';
  const [search, setSearch] = useState<EntryFilter>({});
  const filter = { ...search, ...range, commission: linked.commission };
  const [printing, setPrinting] = useState(false);
  const [refreshing, setRefreshing] = useState(false);

  // A month or a commission that was tapped elsewhere shows all of its entries.
  if (only && Object.keys(search).length > 0) setSearch({});
  useEffect(() => {
    if (only) router.setParams({ only: undefined });
  }, [only]);

  function setFilter({ from, to, commission, ...others }: EntryFilter) {
    setSearch(others);
    if (from !== range.from || to !== range.to || commission !== linked.commission)
      router.setParams({ from, to, commission });
  }

  async function refresh() {
    setRefreshing(true);
    await sync.now();
    setRefreshing(false);
  }

  return (
    <Screen
      title="Journal"
      scrolls={false}
      actions={
        <>
          <SyncBadge />
          <IconButton
            label="Print the journal"
            icon="print-outline"
            ink="accent"
            onPress={() => setPrinting(true)}
          />
        </>
      }
    >
      <Hideable hidden={covered}>
        <JournalList
          filter={filter}
          onFilter={setFilter}
          onOpen={openEntry}
          refreshing={refreshing}
          onRefresh={refresh}
          header={
            <Column gap="sm">
              <SignedDraftsBanner />
              <AccountBanners />
              <SyncBanners />
              <AccessBanner />
              <CommissionBanner />
              <DueRequestsBanner />
            </Column>
          }
          empty={
            restoring ? (
              <Skeleton />
            ) : (
              <EmptyState
                icon="book-outline"
                title="No entries yet"
                message="Your first entry will be number 1."
                action={{ label: 'New entry', onPress: newEntry }}
              />
            )
          }
        />
      </Hideable>
      {printing && restoring && (
        <Sheet title="Print the journal" onClose={() => setPrinting(false)}>
          <StillRestoring />
        </Sheet>
      )}
      {printing && !restoring && <JournalPrintSheet filter={filter} onClose={() => setPrinting(false)} />}
    </Screen>
  );
}
