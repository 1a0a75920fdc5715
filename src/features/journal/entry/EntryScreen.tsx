import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, useCramped } from '@/design';
import { goBack } from '@/navigation/go-back';

import { CorrectionSheet } from './CorrectionSheet';
import { EntryView } from './EntryView';
import { useRestoring } from '../list/StillRestoring';
import { useNewEntry } from '../useNewEntry';

export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [correcting, setCorrecting] = useState(false);
  // In this screen's place, so that going back never shows one customer to the next.
  const newEntry = useNewEntry('replace');
  const cramped = useCramped();
  const restoring = useRestoring();
  return (
    <EntryView
      id={id}
      printLabel="Print/Share PDF"
      onBack={goBack}
      restoring={restoring}
      nextStep={{ label: 'Next customer', onPress: newEntry }}
      headerAction={(entry) => (
        <>
          <Button
            label={cramped ? 'Add correction' : 'Add correction note'}
            aria-label="Add correction note"
            variant="text"
            onPress={() => setCorrecting(true)}
          />
          {correcting && <CorrectionSheet entry={entry} onClose={() => setCorrecting(false)} />}
        </>
      )}
    />
  );
}
