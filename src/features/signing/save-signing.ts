import { toUtf8 } from '@/core/bytes';
import type { Journal } from '@/core/journal/journal';
import type { Clock } from '@/core/ports/clock';
import type { Ink } from '@/core/signature/ink';
import { signatureSvg } from '@/core/signature/svg';
import { attachSigning } from '@/features/editor/attach-signing';
import type { ThumbprintOutcome } from '@/features/thumbprint/ThumbprintStep';

import { HAND_OVER, type HandOver } from './hand-over';

// Each step reaches the draft before the hand-over moves on. A kill in between only repeats the step.

export async function saveSignature(
  journal: Journal,
  clock: Clock,
  next: HandOver,
  { strokes, byMark }: Ink,
): Promise<void> {
  const { draftId, personId } = next;
  const signed = {
    signature: await journal.drafts.addImage(draftId, toUtf8(signatureSvg(strokes)), 'image/svg+xml'),
    signedAt: clock.now().toISOString(),
    ...(byMark && { signedByMark: byMark }),
  };
  await attachSigning(journal, draftId, personId, signed);
  await journal.device.write(HAND_OVER, { ...next, signed });
}

export async function saveThumbprint(
  journal: Journal,
  handOver: Required<HandOver>,
  { print, noThumbprintReason }: ThumbprintOutcome,
): Promise<void> {
  const { draftId, personId, signed } = handOver;
  const thumbprint = print && {
    image: await journal.drafts.addImage(draftId, print.bytes, print.type),
    finger: print.finger,
    consentedAt: print.consentedAt,
  };
  await attachSigning(journal, draftId, personId, { ...signed, thumbprint, noThumbprintReason });
  await journal.device.write(HAND_OVER, { ...handOver, step: 'finished' });
}
