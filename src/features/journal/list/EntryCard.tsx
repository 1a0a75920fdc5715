import { memo } from 'react';
import { View } from 'react-native';

import { formatDate, formatFirstOf } from '@/core/model/display';
import type { EntrySummary } from '@/core/model/source';
import { ListCard, Pill, RADIUS, SIZE, SPACE, Text, themedStyles } from '@/design';

import { SYNC_LOOKS, SyncPill } from './SyncPill';

interface EntryCardProps {
  entry: EntrySummary;
  selected?: boolean;
  onOpen(id: string): void;
}

export const EntryCard = memo(function EntryCard({ entry, selected, onOpen }: EntryCardProps) {
  const styles = useStyles();
  const { firstTitle = '', documentCount, syncState } = entry;
  return (
    <ListCard
      testID="entry-card"
      title={entry.signerNames.join(', ')}
      subtitle={`${formatDate(entry.localDate)} · ${entry.actNames.join(', ')}`}
      detail={formatFirstOf(firstTitle, documentCount)}
      tone={SYNC_LOOKS[syncState].tone}
      selected={selected}
      onPress={() => onOpen(entry.id)}
      leading={
        <View style={styles.number}>
          <Text variant="capitals" ink="accent">
            No.
          </Text>
          <Text variant="strong" ink="accent" tabular>
            {entry.seq}
          </Text>
        </View>
      }
      footer={
        <>
          <SyncPill state={syncState} />
          {syncState !== 'synced' && <Pill label="Number pending" />}
          {entry.declined && <Pill label="Declined" />}
          {entry.corrected && <Pill label={entry.voided ? 'Void' : 'Corrected'} />}
        </>
      }
    />
  );
});

const useStyles = themedStyles((theme) => ({
  number: {
    minWidth: SIZE.input,
    minHeight: SIZE.input,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: theme.tones.accent.tint,
  },
}));
