import { useState, type ReactNode } from 'react';

import { saveThumbprint } from '@/core/capture/save-signing';
import { createInkStore } from '@/core/capture/signature/ink';
import { HAND_OVER, type HandOver } from '@/core/rules/draft/signer-mode';
import { Curtain, IconButton, useIsHidden } from '@/design';
import { useDeviceValue, useJournal } from '@/providers/journal';
import { useStayAwake } from '@/providers/useStayAwake';

import { HandBackStep } from './HandBackStep';
import { SignatureStep } from './SignatureStep';
import { useTakeBack } from './useTakeBack';
import { ThumbprintStep } from '../thumbprint/ThumbprintStep';

/** Signer mode covers the navigator and is no route of it, so no link, gesture or back button leaves it. */
export function SignerModeGate({ children }: { children: ReactNode }) {
  const handOver = useDeviceValue(HAND_OVER);
  const locked = useIsHidden();
  useStayAwake(!!handOver && handOver.step !== 'finished' && !locked);
  return (
    <Curtain cover={handOver && <SignerMode key={handOver.personId} handOver={handOver} />}>
      {children}
    </Curtain>
  );
}

function SignerMode({ handOver }: { handOver: HandOver }) {
  const journal = useJournal();
  const [ink] = useState(createInkStore);
  const { draftId, step, name } = handOver;
  const [firstStep] = useState(step);
  const exit = <Exit draftId={draftId} />;

  if (step === 'signature') return <SignatureStep handOver={handOver} ink={ink} exit={exit} />;
  if (step === 'finished') return <HandBackStep draftId={draftId} justFinished={step !== firstStep} />;
  const backToSignature = () => void journal.device.write(HAND_OVER, { ...handOver, step: 'signature' });
  return (
    <ThumbprintStep
      name={name}
      exit={exit}
      onBack={ink.getState().strokes.length > 0 ? backToSignature : undefined}
      onDone={(outcome) => saveThumbprint(journal, handOver, outcome)}
    />
  );
}

function Exit({ draftId }: { draftId: string }) {
  const takeBack = useTakeBack(draftId);
  return (
    <IconButton
      label="Notary unlock"
      icon="lock-closed-outline"
      ink="secondary"
      disabled={takeBack.isPending}
      onPress={() => takeBack.mutate()}
    />
  );
}
