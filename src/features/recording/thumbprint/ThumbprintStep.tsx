import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { PAIRED_READER } from '@/core/capture/reader/pairing';
import type { ThumbprintOutcome } from '@/core/capture/save-signing';
import { explain } from '@/core/errors';
import { FINGERS, type Finger } from '@/core/model/vocabulary';
import { Banner, Button, ChoiceChips, Column, Screen } from '@/design';
import { useDeviceValue } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { ConsentNotice } from './ConsentNotice';
import { NoThumbprintSheet } from './NoThumbprintSheet';
import { ThumbprintCapture } from './ThumbprintCapture';
import { useThumbprintCapture } from './useThumbprintCapture';

interface ThumbprintStepProps {
  name: string;
  exit: ReactNode;
  /** Absent when there is no drawing to go back to. */
  onBack?(): void;
  onDone(outcome: ThumbprintOutcome): Promise<void>;
}

export function ThumbprintStep({ name, exit, onBack, onDone }: ThumbprintStepProps) {
  const { clock } = useServices();
  const reader = useDeviceValue(PAIRED_READER);
  const [consentedAt, setConsentedAt] = useState<string>();
  const [finger, setFinger] = useState<Finger>('right_thumb');
  const [givingReason, setGivingReason] = useState(false);
  const capture = useThumbprintCapture();
  const finish = useMutation({ mutationFn: onDone });
  const print = consentedAt && capture.image && { ...capture.image, finger, consentedAt };

  function agree() {
    setConsentedAt(clock.now().toISOString());
    if (reader) capture.takeWith(reader);
  }

  const choices = (
    <>
      {finish.error && <Banner tone="warning" message={explain(finish.error)} />}
      {!consentedAt && <Button label="I agree" onPress={agree} />}
      {!!print && (
        <Button
          label="Done"
          disabled={capture.busy}
          busy={finish.isPending}
          onPress={() => finish.mutate({ print })}
        />
      )}
      <Button
        label="No thumbprint"
        variant="text"
        disabled={finish.isPending}
        onPress={() => setGivingReason(true)}
      />
    </>
  );
  return (
    <Screen
      title="Thumbprint"
      subtitle={name}
      onBack={onBack}
      actions={exit}
      footer={!!consentedAt && choices}
    >
      {consentedAt ? (
        <>
          <ThumbprintCapture capture={capture} reader={reader} finger={finger} />
          <ChoiceChips<Finger> label="Finger used" options={FINGERS} value={finger} onChange={setFinger} />
        </>
      ) : (
        // The answers follow the notice, so that they cannot cover it on a turned phone.
        <>
          <ConsentNotice />
          <Column gap="sm">{choices}</Column>
        </>
      )}
      {givingReason && (
        <NoThumbprintSheet
          onClose={() => setGivingReason(false)}
          onReason={(noThumbprintReason) => {
            setGivingReason(false);
            finish.mutate({ noThumbprintReason });
          }}
        />
      )}
    </Screen>
  );
}
