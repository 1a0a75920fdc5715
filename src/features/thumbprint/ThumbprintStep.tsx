import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { FINGERS, type Finger } from '@/core/entry/vocabulary';
import { explain } from '@/core/errors';
import { PAIRED_READER } from '@/core/reader/pairing';
import { Banner, Button, ChoiceChips, Column, Screen } from '@/design';
import { useDeviceValue } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { ConsentNotice } from './ConsentNotice';
import { NoThumbprintSheet } from './NoThumbprintSheet';
import { ThumbprintCapture } from './ThumbprintCapture';
import { useThumbprintCapture, type ThumbprintImage } from './useThumbprintCapture';

export interface ThumbprintOutcome {
  print?: ThumbprintImage & { finger: Finger; consentedAt: string };
  noThumbprintReason?: string;
}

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
