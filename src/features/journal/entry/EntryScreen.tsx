import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/design';
import { goBack } from '@/navigation/go-back';

import { CorrectionSheet } from './CorrectionSheet';
import { EntryView } from './EntryView';

export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [correcting, setCorrecting] = useState(false);
  return (
    <EntryView
      id={id}
      printLabel="Print/Share PDF"
      onBack={goBack}
      secondAction={(entry) => (
        <>
          <Button
            fill
            label="Add correction"
            aria-label="Add correction note"
            variant="outlined"
            onPress={() => setCorrecting(true)}
          />
          {correcting && <CorrectionSheet entry={entry} onClose={() => setCorrecting(false)} />}
        </>
      )}
    />
  );
}
