import { useEffect, useEffectEvent } from 'react';

import { Button, Column, IconTile, Screen, Text } from '@/design';
import { usePhone } from '@/providers/services';

import { useTakeBack } from './useTakeBack';

/** Time to read the thanks and pass the phone, so that the face unlock is not spent on the signer. */
const PASSING_MS = 1_500;

interface HandBackStepProps {
  draftId: string;
  /** False after a restart, when the app's own lock may be asking already. */
  justFinished: boolean;
}

export function HandBackStep({ draftId, justFinished }: HandBackStepProps) {
  const { clock, haptics } = usePhone();
  const takeBack = useTakeBack(draftId);
  const askUnlessAsked = useEffectEvent(() => takeBack.isIdle && takeBack.mutate());
  useEffect(() => {
    if (!justFinished) return;
    haptics.play('success');
    return clock.after(PASSING_MS, () => askUnlessAsked());
  }, [clock, haptics, justFinished]);

  const footer = (
    <Button
      label="Notary unlock"
      variant="outlined"
      icon="lock-closed-outline"
      busy={takeBack.isPending}
      onPress={() => takeBack.mutate()}
    />
  );
  return (
    <Screen narrow footer={footer}>
      <Column fill align="center" justify="center" gap="lg">
        <IconTile name="checkmark" tone="success" size={80} />
        <Column gap="xs">
          <Text level={1} variant="hero" centered>
            Thank you
          </Text>
          <Text role="status" variant="title" ink="secondary" centered>
            Please hand the phone back to the notary.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
