import { useEffect, useEffectEvent } from 'react';

import { Button, Screen, TextLanguage } from '@/design';
import { useStrings } from '@/i18n';
import { usePhone } from '@/providers/services';

import { Instruction } from './Instruction';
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
  const { thanks, instruction } = useStrings().handBack;
  const takeBack = useTakeBack(draftId);
  const askUnlessAsked = useEffectEvent(() => takeBack.isIdle && takeBack.mutate());
  useEffect(() => {
    if (!justFinished) return;
    haptics.play('success');
    return clock.after(PASSING_MS, () => askUnlessAsked());
  }, [clock, haptics, justFinished]);

  const footer = (
    <TextLanguage value="en">
      <Button
        label="Notary unlock"
        variant="tinted"
        icon="lock-closed-outline"
        busy={takeBack.isPending}
        onPress={() => takeBack.mutate()}
      />
    </TextLanguage>
  );
  return (
    <Screen narrow footer={footer}>
      <Instruction level={1} picture="handBack" title={thanks} message={instruction} />
    </Screen>
  );
}
