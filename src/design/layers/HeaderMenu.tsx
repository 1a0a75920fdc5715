import { useState } from 'react';

import { Sheet } from './Sheet';
import type { Action } from '../components/Banner';
import { IconButton } from '../components/Button';
import { ListGroup } from '../rows/ListGroup';
import { ListRow, type ListRowProps } from '../rows/ListRow';

type MenuItem = Action & Pick<ListRowProps, 'icon' | 'detail' | 'tone' | 'disabled'>;

/** A screen's rarer actions, behind "More" in its header. */
export function HeaderMenu({ items }: { items: (MenuItem | false | undefined)[] }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="More" icon="ellipsis-horizontal" ink="accent" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="More" onClose={() => setOpen(false)}>
          <ListGroup>
            {items.map(
              (item) =>
                item && (
                  <ListRow
                    key={item.label}
                    aria-label={item.label}
                    accessibilityHint={item.detail}
                    trailing={false}
                    {...item}
                    onPress={() => {
                      setOpen(false);
                      item.onPress();
                    }}
                  />
                ),
            )}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
