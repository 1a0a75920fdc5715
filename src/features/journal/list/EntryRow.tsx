import { memo } from 'react';
import { View } from 'react-native';

import { formatFirstOf, formatTime } from '@/core/model/display';
import type { EntrySummary } from '@/core/model/source';
import { UNREAD_WORDS } from '@/core/model/unread';
import { formatNames } from '@/core/rules/listing';
import { Column, GroupRow, Pill, RADIUS, Row, SIZE, SPACE, Text, themedStyles, useCramped } from '@/design';

import { SYNC_LOOKS, SyncMark } from './SyncPill';

/** Beyond this, their number says more than their names. */
const FEW_ACTS = 2;

interface EntryRowProps {
  entry: EntrySummary;
  selected?: boolean;
  onOpen(id: string): void;
}

function whatWasDone({ actNames, actCount = 0, firstTitle = '', documentCount }: EntrySummary): string {
  const counted = actCount > FEW_ACTS || (actCount > 0 && actNames.length > 1);
  const acts = counted ? `${actCount} acts` : actNames.join(', ');
  return [acts, formatFirstOf(firstTitle, documentCount)].filter(Boolean).join(' · ');
}

const remarksOn = ({
  otherDates,
  late,
  declined,
  partlyDeclined,
  corrected,
  voided,
  unreadCorrection,
}: EntrySummary) =>
  [
    otherDates && `${otherDates.length + 1} days`,
    late && 'Late',
    declined && 'Declined',
    partlyDeclined && 'Part declined',
    unreadCorrection ? 'Unread correction' : corrected && (voided ? 'Void' : 'Corrected'),
  ].filter((remark) => typeof remark === 'string');

export const EntryRow = memo(function EntryRow({ entry, selected, onOpen }: EntryRowProps) {
  const styles = useStyles();
  const cramped = useCramped();
  const { seq, at, utcOffsetMinutes = 0, syncState, unread, numberPending: pending } = entry;
  const names = unread ? UNREAD_WORDS[unread].title : formatNames(entry.signerNames);
  const done = unread ? UNREAD_WORDS[unread].brief : whatWasDone(entry);
  const time = at && formatTime(at, utcOffsetMinutes);
  const remarks = remarksOn(entry);
  const spoken = [
    `Entry ${seq}`,
    pending && 'Number pending',
    names,
    done,
    time,
    ...remarks,
    SYNC_LOOKS[syncState].label,
  ];
  const line = cramped ? styles.stacked : styles.line;
  const text = { numberOfLines: cramped ? 3 : 1, style: !cramped && styles.fill };
  return (
    <GroupRow
      testID="entry-card"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, selected && styles.selected]}
      onPress={() => onOpen(entry.id)}
    >
      <View style={[styles.number, pending && styles.pending]}>
        <Text variant="strong" ink="accent" tabular maxFontSizeMultiplier={1.3}>
          {seq}
        </Text>
      </View>
      <Column fill gap="none">
        <View style={line}>
          <Text variant="strong" {...text} numberOfLines={cramped ? 3 : 2}>
            {names}
          </Text>
          <Text variant="supporting" ink="secondary" tabular>
            {time}
          </Text>
        </View>
        <View style={line}>
          <Text variant="supporting" ink="secondary" {...text}>
            {done}
          </Text>
          <Row gap="xs" wrap={cramped}>
            {remarks.map((remark) => (
              <Pill key={remark} label={remark} />
            ))}
            <SyncMark state={syncState} />
          </Row>
        </View>
      </Column>
    </GroupRow>
  );
});

const useStyles = themedStyles((theme) => ({
  row: { paddingVertical: SPACE.sm + 2 },
  selected: { backgroundColor: theme.tones.accent.tint },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  stacked: { alignItems: 'stretch' },
  fill: { flex: 1, minWidth: 0 },
  number: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm - 2,
    borderRadius: RADIUS.input,
    backgroundColor: theme.tones.accent.tint,
  },
  pending: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.tones.accent.fill,
    backgroundColor: theme.card,
  },
}));
