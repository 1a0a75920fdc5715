import type { Signing } from '@/core/draft/draft';
import { openDraft } from '@/core/draft/open-draft';
import { findPerson } from '@/core/draft/parts';
import { changePerson } from '@/core/draft/person-edits';
import { ExplainedError } from '@/core/errors';
import type { Journal } from '@/core/journal/journal';

/** Stored by the time it resolves, whether or not the editor is open. */
export async function attachSigning(
  journal: Journal,
  draftId: string,
  personId: string,
  signing: Signing,
): Promise<void> {
  const open = await openDraft(journal, draftId);
  if (!findPerson(open.state.getState().draft, personId)) {
    throw new ExplainedError('This signer is no longer in the draft. Hand the phone back to the notary.');
  }
  open.change(changePerson(personId, () => ({ signing })));
  await open.save();
}
