import { useState } from 'react';

import { useSubmission } from '@/components/fields/useSubmission';
import { Banner, Button, Card, IconTile, Screen, Text } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSessionStatus } from '@/providers/account';

import { NewRecoveryKey } from './NewRecoveryKey';
import { OvertakenKeyBanner } from './OvertakenKeyBanner';
import { SessionEndedBanner } from '../auth/SessionEndedBanner';
import { useNotaryUnlock } from '../lock/useNotaryUnlock';

export function RecoveryKeyScreen() {
  const { recoveryKey } = useSessionStatus();
  const unlock = useNotaryUnlock();
  const [stage, setStage] = useState<'before' | 'replacing' | 'replaced'>('before');
  const begin = useSubmission(async () => (await unlock('Make a new recovery key')) && setStage('replacing'));

  if (stage === 'replaced' && recoveryKey === 'overtaken') setStage('before');
  if (stage === 'replacing')
    return <NewRecoveryKey onBack={() => setStage('before')} onConfirmed={() => setStage('replaced')} />;

  const footer =
    stage === 'replaced' ? (
      <Button label="Done" onPress={goBack} />
    ) : (
      <Button label="Make a new key" onPress={begin.submit} />
    );
  return (
    <Screen narrow title="Recovery key" onBack={goBack} footer={footer}>
      <SessionEndedBanner />
      <OvertakenKeyBanner />
      {recoveryKey === 'unsent' && (
        <Banner
          tone="warning"
          title="Your new key is waiting to sync"
          message="It can’t work before this phone has synced. Until then, keep any older key too."
        />
      )}
      {recoveryKey === 'in-effect' && stage === 'replaced' && (
        <Banner
          tone="success"
          title="Your new key is ready"
          message="The old one no longer works. You can shred it."
        />
      )}
      <Card>
        <IconTile name="key-outline" />
        <Text level={2} variant="title">
          Your way back in
        </Text>
        <Text ink="secondary">
          Your recovery key opens your journal if you lose both your phone and your password. Sealbook has no
          copy, so it can’t be shown again.
        </Text>
        <Text ink="secondary">
          If yours is lost, or someone else may have seen it, make a new one. The old key works until you
          confirm the new one.
        </Text>
      </Card>
    </Screen>
  );
}
