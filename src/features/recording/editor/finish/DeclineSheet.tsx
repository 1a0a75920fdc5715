import { useState } from 'react';

import { parseNote } from '@/core/rules/typing/text';
import { Button, Chip, Row, Sheet, Text, TextField } from '@/design';

const USUAL_REASONS = [
  'No acceptable ID',
  'Signer was not present',
  'Signer seemed unwilling',
  'Signer did not understand',
  'Document was incomplete',
  'Signing was canceled',
];

interface DeclineSheetProps {
  reason: string;
  onReason(text: string): void;
  onRecord(reason: string): void;
  onClose(): void;
}

export function DeclineSheet({ reason, onReason, onRecord, onClose }: DeclineSheetProps) {
  const [tried, setTried] = useState(false);
  const { value, error } = parseNote(reason);
  const record = () => (value ? onRecord(value) : setTried(true));
  return (
    <Sheet
      title="Record as declined"
      onClose={onClose}
      footer={<Button label="Lock as declined" icon="lock-closed" onPress={record} />}
    >
      <Text ink="secondary">
        It is numbered and locked like any entry, and needs no signature. It keeps its travel fee, other fees
        and mileage, but no notarial fee or stamps.
      </Text>
      <TextField
        label="Reason"
        required
        multiline
        value={reason}
        onChangeText={onReason}
        error={error ?? (tried && !value ? 'Say why you declined.' : undefined)}
      />
      {!reason && (
        <Row wrap>
          {USUAL_REASONS.map((usual) => (
            <Chip key={usual} label={usual} onPress={() => onReason(usual)} />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
