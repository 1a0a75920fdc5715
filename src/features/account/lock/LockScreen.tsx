import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';

import { useSubmission } from '@/components/fields/useSubmission';
import { Button, MessageScreen } from '@/design';

import { useNotaryUnlock } from './useNotaryUnlock';

export function LockScreen({ onUnlocked }: { onUnlocked(): void }) {
  const unlock = useNotaryUnlock();
  const attempt = useSubmission(async () => (await unlock('Unlock your journal')) && onUnlocked());
  const askAtOnce = useEffectEvent(attempt.submit);
  useEffect(() => askAtOnce(), []);
  return (
    <MessageScreen icon="lock-closed" title="Sealbook is locked" message="Unlock to open your journal.">
      <StatusBar style="light" />
      <Button label="Unlock" icon="finger-print" onPress={attempt.submit} />
    </MessageScreen>
  );
}
