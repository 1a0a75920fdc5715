import type { ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Card, DURATION, Icon, SIZE, SPACE } from '@/design';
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

/** A card for each item, dragged by its handle. Offer `MoveButtons` too, for those who cannot drag. */
export function SortableList<Item>({ items, keyOf, scroller, onReorder, children }: SortableListProps<Item>) {
  const { haptics } = usePhone();
  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={keyOf}
      rowGap={SPACE.sm}
      scrollableRef={scroller}
      overDrag="vertical"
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
        <Card testID="sortable-row" gap="none" align="center" style={styles.row}>
          <Sortable.Handle style={styles.handle}>
            <Icon name="reorder-two" />
          </Sortable.Handle>
          {children(item)}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: 0, paddingRight: SPACE.sm },
  handle: { width: SIZE.target, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
