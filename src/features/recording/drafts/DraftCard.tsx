import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatFirstOf } from '@/core/model/display';
import type { Draft } from '@/core/model/draft';
import { formatAppointment } from '@/core/rules/draft/appointment';
import { nameOf, peopleIn, titleOf } from '@/core/rules/draft/parts';
import { cleanLine } from '@/core/rules/typing/text';
import {
  Icon,
  IconButton,
  IconTile,
  ListCard,
  Pill,
  RADIUS,
  SIZE,
  SPACE,
  Text,
  themedStyles,
} from '@/design';
import { useServices } from '@/providers/services';

const ACTION_WIDTH = 112;

interface DraftCardProps {
  draft: Draft;
  onOpen(): void;
  onDelete(): void;
}

/** What the draft has to be known by, the most telling first. */
function describe(draft: Draft): string[] {
  const names = peopleIn(draft, 'signer').map(nameOf).filter(Boolean).join(', ');
  const titles = draft.documents.map(titleOf).filter(Boolean);
  const documents = formatFirstOf(titles[0] ?? '', titles.length);
  return [cleanLine(draft.typed.label), names, documents].filter(Boolean);
}

export function DraftCard({ draft, onOpen, onDelete }: DraftCardProps) {
  const styles = useStyles();
  const { clock } = useServices();
  // A browser follows a drag with a click.
  const swiping = useRef(false);
  const [title = 'Untitled draft', subtitle, detail] = describe(draft);
  const { appointmentAt, people } = draft;
  const signed = people.filter(({ signing }) => signing).length;

  return (
    <Swipeable
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={onDelete}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" ink="onFill" />
          <Text variant="label" ink="onFill">
            Delete
          </Text>
        </View>
      )}
    >
      <ListCard
        testID="draft-card"
        title={title}
        subtitle={subtitle}
        detail={detail}
        leading={<IconTile name={appointmentAt ? 'calendar' : 'document-text'} />}
        footer={
          <>
            {appointmentAt ? (
              <Pill label={formatAppointment(appointmentAt, clock)} tone="accent" />
            ) : (
              <Pill label="No appointment" />
            )}
            {signed > 0 && <Pill label={`${signed} of ${people.length} signed`} tone="success" />}
          </>
        }
        onPress={() => !swiping.current && onOpen()}
        style={styles.card}
      />
      <IconButton
        label={`Delete ${title}`}
        icon="trash-outline"
        ink="secondary"
        onPress={onDelete}
        style={styles.delete}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  card: { paddingRight: SIZE.target + SPACE.xs },
  delete: { position: 'absolute', top: SPACE.sm, right: SPACE.xl },
  action: {
    width: ACTION_WIDTH - SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    marginVertical: SPACE.xs,
    marginRight: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: theme.tones.danger.fill,
  },
}));
