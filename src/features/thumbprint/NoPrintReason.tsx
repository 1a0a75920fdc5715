import { useState } from 'react';

import { LIMITS } from '@/core/limits';
import { ChoiceChips, Column, TextField } from '@/design';

const REASONS = {
  declined: 'Signer declined',
  unable: 'Physically unable',
  equipment: 'No reader or ink pad',
  other: 'Another reason',
};

export function NoPrintReason({ value, onChange }: { value: string; onChange(reason: string): void }) {
  const [choice, setChoice] = useState<keyof typeof REASONS>();
  return (
    <Column>
      <ChoiceChips
        label="Or record why there is no thumbprint"
        options={REASONS}
        value={choice}
        onChange={(chosen) => {
          setChoice(chosen);
          if (chosen !== choice) onChange(chosen === 'other' ? '' : REASONS[chosen]);
        }}
      />
      {choice === 'other' && (
        <TextField
          autoFocus
          label="Reason"
          maxLength={LIMITS.fieldCharacters}
          value={value}
          onChangeText={onChange}
        />
      )}
    </Column>
  );
}
