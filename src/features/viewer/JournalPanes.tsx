import { useQueryClient } from '@tanstack/react-query';
import { Slot, useGlobalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState, IconButton, Screen, themedStyles } from '@/design';
import { JournalList } from '@/features/journal/JournalList';
import { ALL_DATES } from '@/features/journal/JournalSearch';
import { JournalPrintSheet } from '@/features/print/JournalPrintSheet';
import { openEntry } from '@/navigation/open-entry';

import { useTwoPanes } from './useTwoPanes';

const LIST_WIDTH = 420;

/** The list beside the open entry, or one of them at a time in a narrow window. */
export function JournalPanes() {
  const styles = useStyles();
  const queries = useQueryClient();
  const twoPanes = useTwoPanes();
  const { id } = useGlobalSearchParams<{ id?: string }>();
  // A search names people, so it stays out of the address and the browser's history.
  const [text, setText] = useState('');
  const [range, setRange] = useState(ALL_DATES);
  const [printing, setPrinting] = useState(false);
  const alone = (shown: boolean) => (shown ? styles.fill : styles.hidden);

  const actions = (
    <>
      <IconButton
        label="Refresh"
        icon="refresh"
        ink="accent"
        onPress={() => void queries.invalidateQueries({ queryKey: ['entries'] })}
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
    <View style={styles.panes}>
      <View style={twoPanes ? styles.list : alone(!id)}>
        <Screen title="Journal" scrolls={false} actions={actions}>
          <JournalList
            text={text}
            onText={setText}
            range={range}
            onRange={setRange}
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
      </View>
      <View style={alone(twoPanes || !!id)}>
        <Slot />
      </View>
      {printing && <JournalPrintSheet filter={{ text, ...range }} onClose={() => setPrinting(false)} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderRightColor: theme.border },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
