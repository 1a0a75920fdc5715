import { useState } from 'react';

import { parseLine } from '@/core/rules/typing/text';
import { Button, ListGroup, ListRow, Sheet, TextField } from '@/design';

const USUAL_REASONS = ['Signer declined', 'Physically unable', 'No reader or ink pad'];

interface NoThumbprintSheetProps {
  onReason(reason: string): void;
  onClose(): void;
}

export function NoThumbprintSheet({ onReason, onClose }: NoThumbprintSheetProps) {
  const [typing, setTyping] = useState(false);
  return (
    <Sheet title="Why no thumbprint?" onClose={onClose}>
      {typing ? (
        <OwnReason onReason={onReason} />
      ) : (
        <ListGroup>
          {USUAL_REASONS.map((reason) => (
            <ListRow key={reason} label={reason} onPress={() => onReason(reason)} />
          ))}
          <ListRow label="Another reason" onPress={() => setTyping(true)} />
        </ListGroup>
      )}
    </Sheet>
  );
}

function OwnReason({ onReason }: Pick<NoThumbprintSheetProps, 'onReason'>) {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { value: reason, error } = parseLine(typed);
  const record = () => (reason ? onReason(reason) : setTried(true));
  return (
    <>
      <TextField
        autoFocus
        label="Reason"
        value={typed}
        error={error ?? (tried && !reason ? 'Write the reason.' : undefined)}
        onChangeText={setTyped}
        onSubmitEditing={record}
      />
      <Button label="Record reason" onPress={record} />
    </>
  );
}
