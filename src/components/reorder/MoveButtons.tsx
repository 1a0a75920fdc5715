import { IconButton, ListGroup, ListRow, Row } from '@/design';

interface MoveButtonsProps {
  keys: string[];
  moving: string;
  onReorder(keys: string[]): void;
}

/** Reorders without dragging. */
export function MoveButtons({ keys, moving, onReorder }: MoveButtonsProps) {
  if (keys.length < 2) return null;

  const index = keys.indexOf(moving);
  const others = keys.filter((key) => key !== moving);
  const moveTo = (place: number) => ({
    repeats: true,
    disabled: place < 0 || place > others.length,
    onPress: () => onReorder([...others.slice(0, place), moving, ...others.slice(place)]),
  });
  return (
    <ListGroup>
      <ListRow
        label="Order"
        detail={`${index + 1} of ${keys.length}`}
        trailing={
          <Row gap="xs">
            <IconButton label="Move up" icon="arrow-up" ink="accent" {...moveTo(index - 1)} />
            <IconButton label="Move down" icon="arrow-down" ink="accent" {...moveTo(index + 1)} />
          </Row>
        }
      />
    </ListGroup>
  );
}
