import { toUtf8 } from '../bytes';
import { ExplainedError } from '../errors';
import type { Edit } from '../model/draft';
import type { ImageRef, Person } from '../model/entry';
import type { Journal } from '../model/journal';
import type { Clock } from '../ports/clock';
import type { InkStore } from './signature/ink';
import { signatureSvg } from './signature/svg';
import type { Finger } from '../model/vocabulary';
import { addSigning, coveredBy, signedNow } from '../rules/draft/coverage';
import { openDraft } from '../rules/draft/open-draft';
import { findPerson } from '../rules/draft/parts';
import { changePerson } from '../rules/draft/person-edits';
import { continueTurn, type HandOver } from '../rules/draft/signer-mode';

// Each step reaches the draft before the turn moves on. A kill in between only repeats the step.

async function save(journal: Journal, { draftId, personId, shown }: HandOver, edit: Edit): Promise<void> {
  const open = await openDraft(journal, draftId);
  const { draft } = open.state.getState();
  const person = findPerson(draft, personId);
  if (!person || (shown && coveredBy(draft, person).some((line) => !shown.includes(line))))
    throw new ExplainedError('The entry has changed. Hand the phone back to the notary.');
  open.change(edit);
  await open.save();
}

export async function saveSignature(
  journal: Journal,
  clock: Clock,
  turn: HandOver,
  ink: InkStore,
): Promise<void> {
  const signing = {
    signature: await journal.drafts.addImage(
      turn.draftId,
      toUtf8(signatureSvg(ink.asDrawn())),
      'image/svg+xml',
    ),
    ...signedNow(clock),
    signedByMark: ink.getState().byMark || undefined,
    language: turn.language ?? 'en',
  };
  await save(journal, turn, addSigning(turn.personId, signing));
}

export async function printGiven(
  journal: Journal,
  { draftId, personId }: HandOver,
): Promise<Person['thumbprint']> {
  const draft = await journal.drafts.find(draftId);
  return draft && findPerson(draft, personId)?.thumbprint;
}

interface TakenPrint {
  bytes: Uint8Array;
  type: ImageRef['type'];
  finger: Finger;
  consentedAt: string;
}

export async function saveThumbprint(
  journal: Journal,
  turn: HandOver,
  { bytes, type, ...taken }: TakenPrint,
): Promise<void> {
  const thumbprint = { image: await journal.drafts.addImage(turn.draftId, bytes, type), ...taken };
  await save(
    journal,
    turn,
    changePerson(turn.personId, () => ({ thumbprint, printedAs: turn.name, noThumbprintReason: undefined })),
  );
}

/** Ends the turn. */
export async function saveNoThumbprint(journal: Journal, turn: HandOver, reason: string): Promise<void> {
  await save(
    journal,
    turn,
    changePerson(turn.personId, () => ({ thumbprint: undefined, noThumbprintReason: reason })),
  );
  await continueTurn(journal, turn, { step: 'finished' });
}
