import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { commissionOfDraft, startDraft } from './commission';
import { withoutOutdatedSignatures } from './coverage';
import { isBlank } from './parts';
import { admitted } from './unrecorded';
import { ExplainedError } from '../../errors';
import { newDraft, type Draft, type Edit } from '../../model/draft';
import { isSame, withChanges } from '../../model/items/values';
import type { Journal, Watchable } from '../../model/journal';

interface DraftState {
  draft: Draft;
  saveFailed: boolean;
  /** It was submitted, or another device deleted it. */
  gone: boolean;
}

/** The one copy of a draft in memory. Every change to a draft goes through it, another device's too. */
export interface OpenDraft {
  state: Watchable<DraftState>;
  /** Applies as much of the edit as the template allows, drops the signatures it outdates, and starts saving. */
  change(edit: Edit): void;
  /** Resolves once the latest change is stored, trying again if it was not. */
  save(): Promise<void>;
}

type Tracked = OpenDraft & { reload(): Promise<void> };

function track(journal: Journal, initial: Draft, gone: boolean): Tracked {
  const { id } = initial;
  const state = createStore<DraftState>(() => ({ draft: initial, saveFailed: false, gone }));
  const turns = new Mutex();
  let stored = initial;

  // Each write takes the newest draft, so a burst of keystrokes costs two writes.
  const save = () =>
    turns.runExclusive(async () => {
      const { draft } = state.getState();
      if (draft === stored) return;
      try {
        await (isBlank(draft) ? journal.drafts.remove(id) : journal.drafts.save(draft, stored));
      } catch (cause) {
        state.setState({ saveFailed: true });
        throw new ExplainedError('The draft could not be saved. Your phone may be out of space.', { cause });
      }
      stored = draft;
      if (state.getState().saveFailed) state.setState({ saveFailed: false });
    });

  function change(edit: Edit) {
    const { draft, gone: isGone } = state.getState();
    if (isGone) return;
    const edited = withoutOutdatedSignatures(edit(draft));
    const commission = commissionOfDraft(journal.settings.getState().held, edited);
    // A default would record what the notary's state may forbid.
    if (!commission) throw new ExplainedError('Your template has not reached this phone yet.');
    state.setState({ draft: admitted(draft, edited, commission.template) });
    // A failure shows through `saveFailed`.
    save().catch(() => undefined);
  }

  const reload = () =>
    turns.runExclusive(async () => {
      const found = await journal.drafts.find(id);
      if (found ? isSame(found, stored) : isBlank(stored)) return;
      // What was typed since the last save stays.
      const draft = found ? withChanges(found, stored, state.getState().draft) : newDraft(id);
      stored = found ?? draft;
      state.setState({ draft: withoutOutdatedSignatures(draft), gone: !found });
    });

  return { state, change, save, reload };
}

const openDrafts = new WeakMap<Journal, Map<string, Tracked>>();

function openIn(journal: Journal): Map<string, Tracked> {
  const known = openDrafts.get(journal);
  if (known) return known;
  const drafts = new Map<string, Tracked>();
  openDrafts.set(journal, drafts);
  // One that fails to reload still saves only its own changes.
  journal.onChange(
    (topic) => topic === 'items' && drafts.forEach(({ reload }) => reload().catch(() => undefined)),
  );
  return drafts;
}

/** An id that was never used opens as a blank draft. */
export async function openDraft(journal: Journal, id: string): Promise<OpenDraft> {
  const [entry] = await journal.drafts.entriesOf([id]);
  const stored = await journal.drafts.find(id);
  const drafts = openIn(journal);
  const open = drafts.get(id) ?? track(journal, stored ?? startDraft(journal, id), !stored && !!entry);
  drafts.set(id, open);
  open.change((draft) => draft);
  return open;
}

/** For a draft that was submitted or deleted. */
export function forgetDraft(journal: Journal, id: string): void {
  openDrafts.get(journal)?.delete(id);
}
