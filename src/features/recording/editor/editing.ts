import { createContext } from 'react';
import { Keyboard, type View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { today } from '@/core/model/display';
import type { Draft, DraftPerson, Edit } from '@/core/model/draft';
import type { Commission } from '@/core/model/entry';
import type { Template } from '@/core/model/template';
import type { Clock } from '@/core/ports/clock';
import { signaturesOutdated } from '@/core/rules/draft/coverage';
import type { OpenDraft } from '@/core/rules/draft/open-draft';
import { findPerson, nameOf } from '@/core/rules/draft/parts';
import { ENTRY, isAt, type Problem, type Spot } from '@/core/rules/draft/problems';
import { readDraft } from '@/core/rules/draft/read';
import type { Warning } from '@/core/rules/draft/warnings';
import { listInWords } from '@/core/rules/states/wording';
import { announce, type Question, type TextFieldHandle } from '@/design';
import { useProvided } from '@/providers/useProvided';

/** What the editor shows besides the draft. None of it is stored. */
interface EditorView {
  /** Those that Submit or Hand to signer last ran into, until each is put right. */
  problems: Problem[];
  /** The people and documents whose fields are showing. */
  expandedIds: string[];
  /** Waits here until its field is on the screen and has been scrolled to. */
  scrollTarget?: Spot;
  /** The messages of the warnings that the notary has confirmed. */
  confirmed: string[];
  /** The person whose scan the camera's permission stopped. */
  cameraDeniedFor?: string;
  submitting: boolean;
}

export const newEditorView = () =>
  createStore<EditorView>(() => ({ problems: [], expandedIds: [], confirmed: [], submitting: false }));

interface EditingParts {
  open: OpenDraft;
  view: ReturnType<typeof newEditorView>;
  template: Template;
  commission: Commission;
  clock: Clock;
  confirm(question: Question): Promise<boolean>;
  showFailure(error: unknown): void;
  scrollTo(field: View): void;
}

const signAgainQuestion = (people: DraftPerson[]): Question => ({
  title: 'This needs a new signature',
  message: `${listInWords(people.map(nameOf))} already signed. A signature covers only what was shown at the time, so they will have to sign again.`,
  confirmLabel: 'Change and sign again',
  cancelLabel: 'Leave it as signed',
  risky: true,
});

/** What every part of the editor can do to the draft and to the view of it. */
export function createEditing(parts: EditingParts) {
  const { open, view, template, commission, clock, confirm, showFailure } = parts;
  const current = () => open.state.getState().draft;
  let asking = false;

  async function ask(question: Question): Promise<boolean> {
    if (asking) return false;
    asking = true;
    Keyboard.dismiss();
    const answer = await confirm(question);
    asking = false;
    return answer;
  }

  const read = (declinedReason?: string) =>
    readDraft(current(), { template, commission, today: today(clock), declinedReason });

  const setExpanded = (id: string, expanded: boolean) =>
    view.setState(({ expandedIds }) => ({
      expandedIds: [...expandedIds.filter((other) => other !== id), ...(expanded ? [id] : [])],
    }));

  function reveal(spot: Spot) {
    if (spot.ownerId !== ENTRY) setExpanded(spot.ownerId, true);
    view.setState({ scrollTarget: spot });
  }

  return {
    ...parts,
    inputOwners: new Map<TextFieldHandle, string>(),
    current,
    read,
    ask,
    setExpanded,
    reveal,

    /** Takes effect before it returns, unless it would cost a signature: then the notary is asked first. */
    async edit(edit: Edit): Promise<void> {
      if (view.getState().submitting) return;
      try {
        const outdated = signaturesOutdated(edit(current())).flatMap(
          ({ id }) => findPerson(current(), id) ?? [],
        );
        if (outdated.length === 0 || (await ask(signAgainQuestion(outdated)))) open.change(edit);
      } catch (error) {
        showFailure(error);
      }
    },

    /** Resolves to whether the notary goes on despite them all. None is asked twice. */
    async settle(warnings: Warning[]): Promise<boolean> {
      for (const { title, message } of warnings) {
        const { confirmed } = view.getState();
        if (confirmed.includes(message)) continue;
        const labels = { confirmLabel: 'Continue anyway', cancelLabel: 'Go back' };
        if (!(await ask({ title, message, ...labels, risky: true }))) return false;
        view.setState({ confirmed: [...confirmed, message] });
      }
      return true;
    },

    showProblems(problems: Problem[]): void {
      Keyboard.dismiss();
      // An error is spoken as it appears, which would leave a second refusal silent.
      if (problems[0] && view.getState().problems.length > 0) announce(problems[0].message);
      view.setState({ problems });
      if (problems[0]) reveal(problems[0]);
    },

    clearSolvedProblems(): void {
      const shown = view.getState().problems;
      if (shown.length === 0) return;
      const { problems } = read();
      const left = shown.filter((old) =>
        problems.some((now) => isAt(now, old) && now.message === old.message),
      );
      if (left.length < shown.length) view.setState({ problems: left });
    },
  };
}

type Editing = ReturnType<typeof createEditing>;

export const EditingContext = createContext<Editing | null>(null);
export const useEditing = (): Editing => useProvided(EditingContext, 'an open draft');

/** Draws again only when the selected part changes, so a keystroke redraws one field. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useStore(
    useEditing().open.state,
    useShallow(({ draft }) => select(draft)),
  );
}

export function useEditorView<Part>(select: (view: EditorView) => Part): Part {
  return useStore(useEditing().view, select);
}
