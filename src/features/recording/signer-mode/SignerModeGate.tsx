import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { createInkStore } from '@/core/capture/signature/ink';
import { HAND_OVER, type HandOver } from '@/core/rules/draft/signer-mode';
import { Curtain, TextLanguage, useIsHidden } from '@/design';
import { useDeviceValue, useJournal } from '@/providers/journal';
import { useStayAwake } from '@/providers/useStayAwake';

import { HandBackStep } from './HandBackStep';
import { SignatureStep } from './SignatureStep';
import { printQuery, ThumbprintStep } from '../thumbprint/ThumbprintStep';

/** Signer mode covers the navigator and is no route of it, so no link, gesture or back button leaves it. */
export function SignerModeGate({ children }: { children: ReactNode }) {
  const handOver = useDeviceValue(HAND_OVER);
  const locked = useIsHidden();
  useStayAwake(!!handOver && handOver.step !== 'finished' && !locked);
  return (
    // Above the curtain, so that the signer's sheets have it too.
    <TextLanguage value={handOver?.language ?? 'en'}>
      <Curtain cover={handOver && <SignerMode key={handOver.personId} handOver={handOver} />}>
        <TextLanguage value="en">{children}</TextLanguage>
      </Curtain>
    </TextLanguage>
  );
}

function SignerMode({ handOver }: { handOver: HandOver }) {
  const [ink] = useState(createInkStore);
  const { draftId, step } = handOver;
  const [firstStep] = useState(step);
  const { data, isPending } = useQuery(printQuery(useJournal(), handOver));
  const print = data ?? undefined;

  if (step === 'finished') return <HandBackStep draftId={draftId} justFinished={step !== firstStep} />;
  if (isPending) return null;
  if (step === 'signature')
    return <SignatureStep handOver={handOver} ink={ink} asksPrint={print ? 'off' : handOver.thumbprint} />;
  return <ThumbprintStep handOver={handOver} print={print} canGoBack={ink.getState().strokes.length > 0} />;
}
