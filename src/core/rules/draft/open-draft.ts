import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { applyTemplate } from './apply-template';
import { withoutOutdatedSignatures } from './coverage';
import { isBlank } from './parts';
import { ExplainedError } from '../../errors';
import { newDraft, type Draft, type Edit } from '../../model/draft';
import type { Journal, Watchable } from '../../model/journal';

interface DraftState {
  draft: Draft;
  saveFailed: boolean;
}

/** The one copy of a draft in memory. Every change to a draft goes through it. */
export interface OpenDraft {
  state: Watchable<DraftState>;
  /** Applies the edit, drops the signatures it outdates and what the template bars, and starts saving. */
  change(edit: Edit): void;
  /** Resolves once the latest change is stored, trying again if it was not. */
  save(): Promise<void>;
}

function withinTemplate(journal: Journal, draft: Draft): Draft {
  const { template } = journal.settings.getState();
  // A default would record what the notary's state may forbid.
  if (!template) throw new ExplainedError('Your template has not reached this phone yet.');
  return applyTemplate(draft, template);
}

function track(journal: Journal, initial: Draft): OpenDraft {
  const state = createStore<DraftState>(() => ({ draft: initial, saveFailed: false }));
  const writing = new Mutex();
  let stored = initial;

  // Each write takes the newest draft, so a burst of keystrokes costs two writes.
  const save = () =>
    writing.runExclusive(async () => {
      const { draft } = state.getState();
      if (draft === stored) return;
      try {
        await (isBlank(draft) ? journal.drafts.remove(draft.id) : journal.drafts.save(draft));
      } catch (cause) {
        state.setState({ saveFailed: true });
        throw new ExplainedError('The draft could not be saved. Your phone may be out of space.', { cause });
      }
      stored = draft;
      if (state.getState().saveFailed) state.setState({ saveFailed: false });
    });

  const change = (edit: Edit) => {
    const { draft } = state.getState();
    state.setState({ draft: withinTemplate(journal, withoutOutdatedSignatures(edit(draft))) });
    // A failure shows through `saveFailed`.
    save().catch(() => undefined);
  };
  return { state, change, save };
}

const openDrafts = new WeakMap<Journal, Map<string, OpenDraft>>();

/** An id with nothing stored under it opens as a blank draft. */
export async function openDraft(journal: Journal, id: string): Promise<OpenDraft> {
  const stored = await journal.drafts.find(id);
  const drafts = openDrafts.get(journal) ?? new Map<string, OpenDraft>();
  const open = drafts.get(id) ?? track(journal, stored ?? newDraft(id));
  openDrafts.set(journal, drafts.set(id, open));
  // The template may have changed since the last edit.
  open.change((draft) => draft);
  return open;
}

/** For a draft that was submitted or deleted. */
export function forgetDraft(journal: Journal, id: string): void {
  openDrafts.get(journal)?.delete(id);
}

/** Clears from every stored draft what the template no longer records. */
export async function applyTemplateToDrafts(journal: Journal): Promise<void> {
  for (const draft of await journal.drafts.list()) {
    if (withinTemplate(journal, draft) !== draft) await (await openDraft(journal, draft.id)).save();
  }
}
