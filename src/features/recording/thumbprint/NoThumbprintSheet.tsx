import { useState } from 'react';

import { parseLine } from '@/core/rules/typing/text';
import { Banner, Button, ListGroup, ListRow, Sheet, TextField } from '@/design';
import { STRINGS, useStrings } from '@/i18n';

/** The record has them in English, whatever the signer read. */
const RECORDED = STRINGS.en.noThumbprint.reasons;
const USUAL_REASONS = Object.keys(RECORDED) as (keyof typeof RECORDED)[];

interface NoThumbprintSheetProps {
  deletesPrint?: boolean;
  onReason(reason: string): void;
  onClose(): void;
}

export function NoThumbprintSheet({ deletesPrint, onReason, onClose }: NoThumbprintSheetProps) {
  const words = useStrings().noThumbprint;
  const [typing, setTyping] = useState(false);
  return (
    <Sheet title={words.question} onClose={onClose}>
      {deletesPrint && <Banner tone="warning" message={words.deletes} />}
      {typing ? (
        <OwnReason onReason={onReason} />
      ) : (
        <ListGroup>
          {USUAL_REASONS.map((reason) => (
            <ListRow key={reason} label={words.reasons[reason]} onPress={() => onReason(RECORDED[reason])} />
          ))}
          <ListRow label={words.another} onPress={() => setTyping(true)} />
        </ListGroup>
      )}
    </Sheet>
  );
}

function OwnReason({ onReason }: Pick<NoThumbprintSheetProps, 'onReason'>) {
  const words = useStrings().noThumbprint;
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { value: reason, error } = parseLine(typed);
  const record = () => (reason ? onReason(reason) : setTried(true));
  return (
    <>
      <TextField
        autoFocus
        label={words.reason}
        value={typed}
        error={error ?? (tried && !reason ? words.missing : undefined)}
        onChangeText={setTyped}
        onSubmitEditing={record}
      />
      <Button label={words.record} onPress={record} />
    </>
  );
}
