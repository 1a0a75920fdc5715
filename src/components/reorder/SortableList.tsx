import type { ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { DURATION, GroupRow, Icon, ListGroup, SIZE, SPACE, themedStyles } from '@/design';
import { usePhone } from '@/providers/services';

export type Scroller = AnimatedRef<ScrollView>;

interface SortableListProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  /** The screen's own, which scrolls when a row is dragged to its edge. */
  scroller: Scroller;
  onReorder(keys: string[]): void;
  children(item: Item): ReactNode;
}

/** A group of rows, each dragged by its handle. Offer `MoveButtons` too, for those who cannot drag. */
export function SortableList<Item>({ items, keyOf, scroller, onReorder, children }: SortableListProps<Item>) {
  const { haptics } = usePhone();
  const styles = useStyles();
  return (
    <ListGroup>
      <Sortable.Grid
        customHandle
        data={items}
        keyExtractor={keyOf}
        scrollableRef={scroller}
        overDrag="none"
        dragActivationDelay={0}
        // Otherwise a finger that moves within the first frame picks nothing up.
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activationAnimationDuration={DURATION.quick}
        dropAnimationDuration={DURATION.usual}
        onDragStart={() => haptics.play('light')}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data.map(keyOf))}
        renderItem={({ item }) => (
          <GroupRow testID="sortable-row" style={styles.row}>
            <Sortable.Handle style={styles.handle}>
              <Icon name="reorder-two" />
            </Sortable.Handle>
            {children(item)}
          </GroupRow>
        )}
      />
    </ListGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { gap: 0, paddingVertical: 0, paddingLeft: 0, paddingRight: SPACE.sm, backgroundColor: theme.card },
  handle: { width: SIZE.target, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
