import { useQueryClient } from '@tanstack/react-query';
import { Slot, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';

import type { EntryFilter } from '@/core/model/source';
import { EmptyState, IconButton, Panes, Screen } from '@/design';
import { JournalList } from '@/features/journal/list/JournalList';
import { JournalPrintSheet } from '@/features/journal/print/JournalPrintSheet';
import { openEntry } from '@/navigation/open-entry';

/** The list beside the open page, or one at a time in a narrow window. It stays mounted, and so keeps its search. */
export function JournalPanes() {
  const queries = useQueryClient();
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const atHome = usePathname() === '/';
  // A search names people, so it stays out of the address and the browser's history.
  const [filter, setFilter] = useState<EntryFilter>({});
  const [printing, setPrinting] = useState(false);

  const actions = (
    <>
      <IconButton
        label="Refresh"
        icon="refresh"
        ink="accent"
        onPress={() => void queries.invalidateQueries()}
      />
      <IconButton
        label="Print the journal"
        icon="print-outline"
        ink="accent"
        onPress={() => setPrinting(true)}
      />
    </>
  );

  return (
    <>
      <Panes front={atHome ? 'list' : 'detail'} detail={<Slot />}>
        <Screen title="Journal" scrolls={false} actions={actions}>
          <JournalList
            filter={filter}
            onFilter={setFilter}
            selectedId={id}
            onOpen={openEntry}
            empty={
              <EmptyState
                icon="book-outline"
                title="No entries yet"
                message="Entries you submit on your phone appear here once they sync."
              />
            }
          />
        </Screen>
      </Panes>
      {printing && <JournalPrintSheet filter={filter} onClose={() => setPrinting(false)} />}
    </>
  );
}
