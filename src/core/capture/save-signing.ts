import { toUtf8 } from '../bytes';
import { ExplainedError } from '../errors';
import type { Edit } from '../model/draft';
import type { ImageRef } from '../model/entry';
import type { Journal } from '../model/journal';
import type { Clock } from '../ports/clock';
import type { InkStore } from './signature/ink';
import { signatureSvg } from './signature/svg';
import type { Finger } from '../model/vocabulary';
import { addSigning, signedNow } from '../rules/draft/coverage';
import { openDraft } from '../rules/draft/open-draft';
import { findPerson } from '../rules/draft/parts';
import { changePerson } from '../rules/draft/person-edits';
import { HAND_OVER, type HandOver } from '../rules/draft/signer-mode';

export interface ThumbprintOutcome {
  print?: { bytes: Uint8Array; type: ImageRef['type']; finger: Finger; consentedAt: string };
  noThumbprintReason?: string;
}

/** Each step reaches the draft before the hand-over moves on. A kill in between only repeats the step. */
async function saveStep(journal: Journal, next: HandOver, edit: Edit) {
  const open = await openDraft(journal, next.draftId);
  const person = findPerson(open.state.getState().draft, next.personId);
  if (!person) throw new ExplainedError('The entry has changed. Hand the phone back to the notary.');
  open.change(edit);
  await open.save();
  await journal.device.write(HAND_OVER, next);
}

/** Someone who signs again keeps the thumbprint they gave. */
export async function saveSignature(
  journal: Journal,
  clock: Clock,
  next: HandOver,
  ink: InkStore,
): Promise<void> {
  const signed = {
    signature: await journal.drafts.addImage(
      next.draftId,
      toUtf8(signatureSvg(ink.asDrawn())),
      'image/svg+xml',
    ),
    ...signedNow(clock),
    signedByMark: ink.getState().byMark || undefined,
  };
  await saveStep(journal, next, addSigning(next.personId, signed));
}

export async function saveThumbprint(
  journal: Journal,
  handOver: HandOver,
  { print, noThumbprintReason }: ThumbprintOutcome,
): Promise<void> {
  const thumbprint = print && {
    image: await journal.drafts.addImage(handOver.draftId, print.bytes, print.type),
    finger: print.finger,
    consentedAt: print.consentedAt,
  };
  const next: HandOver = { ...handOver, step: 'finished' };
  await saveStep(
    journal,
    next,
    changePerson(next.personId, () => ({ thumbprint, noThumbprintReason })),
  );
}
