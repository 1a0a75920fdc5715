import { createContext, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { oncePerObject } from '@/core/lists';
import type { HeldCommission } from '@/core/model/commissions';
import { today } from '@/core/model/display';
import type { Draft, DraftPerson, Edit } from '@/core/model/draft';
import type { Template } from '@/core/model/template';
import type { Clock } from '@/core/ports/clock';
import { signaturesOutdated } from '@/core/rules/draft/coverage';
import { feesOf } from '@/core/rules/draft/fees';
import type { Habits } from '@/core/rules/draft/habits';
import type { OpenDraft } from '@/core/rules/draft/open-draft';
import { findPerson, nameOf } from '@/core/rules/draft/parts';
import { ENTRY, isAt, type Problem, type Spot } from '@/core/rules/draft/problems';
import { readDraft } from '@/core/rules/draft/read';
import type { Warning } from '@/core/rules/draft/warnings';
import { withHabits } from '@/core/rules/draft/with-habits';
import { listInWords } from '@/core/rules/states/wording';
import { announce, type Question, type TextFieldHandle } from '@/design';
import { useProvided } from '@/providers/useProvided';

import { keystrokesFirst } from './keystrokes';
import type { EditorView, newEditorView, OpenSheet } from './view';

interface EditingParts {
  open: OpenDraft;
  view: ReturnType<typeof newEditorView>;
  commission: HeldCommission;
  habits: Habits;
  clock: Clock;
  confirm(question: Question): Promise<boolean>;
  showFailure(error: unknown): void;
}

function signAgainQuestion(people: DraftPerson[], after: Draft): Question {
  const signed = `${listInWords(people.map(nameOf))} already signed.`;
  const choices = { cancelLabel: 'Leave it as signed', risky: true };
  if (after.mode === 'remote') {
    const message = `${signed} A remote entry holds no signature or thumbprint from this phone.`;
    return { title: 'Remove what was signed?', message, confirmLabel: 'Make it remote', ...choices };
  }
  const why = people.some(({ signing }) => signing?.signedOnPaper)
    ? 'A paper line stands for a signature only in a late entry'
    : 'A signature covers only what was shown at the time';
  const kept = people.some(({ thumbprint }) => thumbprint) ? ' The thumbprint is kept.' : '';
  const message = `${signed} ${why}, so they will have to sign again.${kept}`;
  return { title: 'This needs a new signature', message, confirmLabel: 'Change and sign again', ...choices };
}

/** The entry's fields that are asked under When and how. */
export const WHEN_KEYS = ['lateReason', 'platform', 'recording', 'label'];
const IN_THE_SUMMARY = ['signer', 'witness', 'subscribing_witness', 'documents', 'actTypeOther'];

/** Place heads the summary, unless the notary put it after other details. */
export const placeLeads = (template: Template): boolean =>
  template.find(({ scope, enabled }) => scope === 'entry' && enabled)?.key === 'place';

/** What every part of the editor can do to the draft and to the view of it. */
export function createEditing(parts: EditingParts) {
  const { open, view, commission, habits, clock, confirm, showFailure } = parts;
  const { template } = commission;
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

  const filledIn = oncePerObject((draft: Draft) => withHabits(draft, habits, template, today(clock)));
  /** The draft with its habits filled in. Submit reads just what was on the screen. */
  const shown = () => filledIn(current());

  const read = (declinedReason?: string, draft = shown(), under = template) =>
    readDraft(draft, {
      template: under,
      commission,
      today: today(clock),
      clock,
      ownRateCents: habits.ownRateCents,
      declinedReason,
    });

  /** Where a spot's field is, if not in the summary itself. */
  function sheetAt({ ownerId: id, key }: Spot): OpenSheet | undefined {
    if (findPerson(current(), id)) return key === 'signature' ? undefined : { name: 'person', id };
    if (id !== ENTRY) return { name: 'document', id };
    if (key === 'declinedReason') return { name: 'decline' };
    if (IN_THE_SUMMARY.includes(key) || (key === 'place' && placeLeads(template))) return undefined;
    return { name: WHEN_KEYS.includes(key) ? 'when' : 'details' };
  }

  return {
    ...parts,
    ...keystrokesFirst(open.state),
    template,
    inputOwners: new Map<TextFieldHandle, string>(),
    current,
    shown,
    read,
    feesIn: oncePerObject((draft: Draft) =>
      feesOf(draft, { state: commission.state, ownRateCents: habits.ownRateCents }),
    ),
    ask,
    sheetAt,
    openSheet: (sheet: OpenSheet) => view.setState({ sheet }),
    closeSheet: () => view.setState({ sheet: undefined }),

    /** Resolves to whether it was made. That is at once, unless it would cost a signature and must be asked. */
    async edit(edit: Edit): Promise<boolean> {
      if (view.getState().submitting) return false;
      try {
        const after = edit(current());
        const outdated = signaturesOutdated(after).flatMap(({ id }) => findPerson(current(), id) ?? []);
        if (outdated.length > 0 && !(await ask(signAgainQuestion(outdated, after)))) return false;
        open.change(edit);
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      }
    },

    /** Resolves to whether the notary goes on despite them all. None is asked twice. */
    async settle(warnings: Warning[]): Promise<boolean> {
      for (const { title, message, about = message, yes } of warnings) {
        const { confirmed } = view.getState();
        if (confirmed.includes(about)) continue;
        const labels = { confirmLabel: yes ?? 'Continue anyway', cancelLabel: 'Go back' };
        if (!(await ask({ title, message, ...labels, risky: !yes }))) return false;
        view.setState({ confirmed: [...confirmed, about] });
      }
      return true;
    },

    showProblems(problems: Problem[]): void {
      Keyboard.dismiss();
      // An error is spoken as it appears, which would leave a second refusal silent.
      if (problems[0] && view.getState().problems.length > 0) announce(problems[0].message);
      view.setState({ problems, sheet: problems[0] && sheetAt(problems[0]) });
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

/** Draws again only when the selected part changes, and after a keystroke has shown in its field. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  const { follow, shown } = useEditing();
  return useSyncExternalStore(
    follow,
    useShallow<void, Part>(() => select(shown())),
  );
}

export function useEditorView<Part>(select: (view: EditorView) => Part): Part {
  return useStore(useEditing().view, select);
}
