import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { explain, ExplainedError } from '@/core/errors';
import { readRecoveryKey } from '@/core/formats/encryption/recovery-key';
import { Button, FailedState, ListGroup, ListRow, Screen, Skeleton, Text } from '@/design';
import { useSession } from '@/providers/account';
import { usePhone } from '@/providers/services';

import { RecoveryKeyCard } from './RecoveryKeyCard';
import { RecoveryKeyForm } from '../auth/RecoveryKeyForm';

interface NewRecoveryKeyProps {
  subtitle?: string;
  onBack?(): void;
  onConfirmed?(): void;
}

/** Shows a new key, and puts it into effect once the notary has entered it from their copy. */
export function NewRecoveryKey({ subtitle, onBack, onConfirmed }: NewRecoveryKeyProps) {
  const session = useSession();
  const { handoff } = usePhone();
  const [confirming, setConfirming] = useState(false);
  const proposal = useQuery({
    queryKey: ['recovery-key'],
    queryFn: session.proposeRecoveryKey,
    staleTime: 'static',
    gcTime: 0,
  });

  async function confirm(typed: string) {
    const key = readRecoveryKey(typed);
    if (key !== proposal.data)
      throw new ExplainedError('That is a different key. Go back to see the new one.');
    await session.confirmRecoveryKey(key);
    // It may have been copied here, or from a password manager to be pasted.
    void handoff.clearClipboard();
    onConfirmed?.();
  }

  if (confirming) {
    return (
      <Screen narrow title="Check your copy" subtitle={subtitle} onBack={() => setConfirming(false)}>
        <Text ink="secondary">
          Type or paste the key from where you put it, to be sure that it will work when you need it.
        </Text>
        <RecoveryKeyForm submitLabel="Confirm key" onSubmit={confirm} />
      </Screen>
    );
  }

  const next = <Button label="I’ve saved it" disabled={!proposal.data} onPress={() => setConfirming(true)} />;
  return (
    <Screen narrow title="Save your recovery key" subtitle={subtitle} onBack={onBack} footer={next}>
      <Text ink="secondary">
        If you ever lose both your phone and your password, this key is the only way back into your journal.
      </Text>
      {proposal.isPending && <Skeleton cards={1} />}
      {proposal.isError && (
        <FailedState
          title="No key was made"
          message={explain(proposal.error)}
          onRetry={() => void proposal.refetch()}
        />
      )}
      {!!proposal.data && <RecoveryKeyCard recoveryKey={proposal.data} />}
      <ListGroup>
        <ListRow
          icon="file-tray-full-outline"
          label="Keep it off this phone"
          detail="Lock a printout away with your seal, or put it in a password manager."
        />
        <ListRow
          icon="eye-off-outline"
          label="Sealbook has no copy"
          detail="It won’t be shown again once you confirm it."
        />
      </ListGroup>
    </Screen>
  );
}
