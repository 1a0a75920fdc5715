import { useState } from 'react';

import { currentRecord } from '@/core/model/corrected';
import { formatCount } from '@/core/model/display';
import { fullName } from '@/core/model/parts';
import type { Added, Copy, CopyChoice, CopyPart } from '@/core/output/print/copy';
import { copyScope } from '@/core/output/print/copy/scope';
import { formatNames } from '@/core/rules/listing';
import { ActionRow, Button, ListGroup, ListRow, Sheet, Text, TickList, ValueRow } from '@/design';

const DETAIL_CHARACTERS = 120;

interface CopyContentsProps {
  choice: CopyChoice;
  copy: Copy;
  onLines(part: CopyPart): void;
  onAnotherEntry(): void;
  onAdditions(additions: Added[]): void;
}

const signersIn = ({ entry, lines }: CopyPart) =>
  formatNames(copyScope(currentRecord(entry), lines, []).signers.map(fullName));

/** Which lines a copy holds, and which of their private details. */
export function CopyContents({ choice, copy, onLines, onAnotherEntry, onAdditions }: CopyContentsProps) {
  const [adding, setAdding] = useState(false);
  const done = () => setAdding(false);
  const options = copy.offered.map(({ key, label, value }) => ({
    value: key,
    label,
    detail: value.length > DETAIL_CHARACTERS ? `${value.slice(0, DETAIL_CHARACTERS)}…` : value,
  }));
  return (
    <ListGroup>
      {choice.parts.map((part) => (
        <ListRow
          key={part.entry.record.id}
          strong
          label={`Entry ${part.entry.seq}`}
          detail={signersIn(part)}
          value={formatCount(part.lines.length, 'line')}
          onPress={() => onLines(part)}
        />
      ))}
      {options.length > 0 && (
        <ValueRow
          label="Private details"
          value={copy.added.join(', ') || 'Left out'}
          onPress={() => setAdding(true)}
        />
      )}
      <ActionRow>
        <Button label="Add another entry" icon="add" variant="text" onPress={onAnotherEntry} />
      </ActionRow>
      {adding && (
        <Sheet title="Private details" onClose={done} footer={<Button label="Done" onPress={done} />}>
          <Text ink="secondary">
            These are left out unless you add them. Add only what was lawfully asked for.
          </Text>
          <TickList<Added>
            label="Details to add"
            options={options}
            values={choice.additions}
            onChange={onAdditions}
          />
        </Sheet>
      )}
    </ListGroup>
  );
}
