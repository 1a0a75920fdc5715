import { useMutation } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { explain } from '@/core/errors';
import { groupBy } from '@/core/lists';
import { formatDate } from '@/core/model/display';
import type { JournalEntry } from '@/core/model/source';
import { entryToCopy } from '@/core/output/print/copy';
import { Button, EmptyState, FailedState, ListGroup, Section, Sheet, Skeleton, SPACE } from '@/design';
import { useSource } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

import { EntryRow } from '../list/EntryRow';
import { JournalSearch, type JournalSearchProps } from '../list/JournalSearch';
import { useEntrySummaries } from '../list/useEntrySummaries';

interface EntryPickerProps extends JournalSearchProps {
  /** The entries that the copy already draws on. */
  chosenIds: string[];
  onPick(entry: JournalEntry): void;
  onClose(): void;
}

export function EntryPicker({ chosenIds, onPick, onClose, ...search }: EntryPickerProps) {
  const source = useSource();
  const { entries, loadMore } = useEntrySummaries(useDeferredValue(search.filter));
  const reading = useMutation({
    mutationFn: (id: string) => entryToCopy(source, id),
    onError: useShowFailure(),
  });
  const days = [...groupBy(entries.data?.items ?? [], ({ localDate }) => localDate)];

  function ending() {
    if (entries.isError) {
      const retry = () => void entries.refetch();
      return <FailedState title="The entries didn’t load" message={explain(entries.error)} onRetry={retry} />;
    }
    if (entries.hasNextPage)
      return (
        <Button label="Show more" variant="text" busy={entries.isFetching} onPress={() => void loadMore()} />
      );
    if (days.length > 0) return null;
    if (entries.isFetching) return <Skeleton />;
    return (
      <EmptyState icon="search" title="No entries match" message="Try another spelling, or other dates." />
    );
  }

  return (
    <Sheet title="Choose an entry" onClose={onClose}>
      <View style={styles.search}>
        <JournalSearch {...search} />
      </View>
      {days.map(([day, listed]) => (
        <Section key={day} title={formatDate(day)}>
          <ListGroup>
            {listed.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                selected={
                  chosenIds.includes(entry.id) || (reading.isPending && reading.variables === entry.id)
                }
                onOpen={(id) => reading.mutate(id, { onSuccess: onPick })}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {ending()}
    </Sheet>
  );
}

// The search brings its own gutter.
const styles = StyleSheet.create({ search: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.sm } });
