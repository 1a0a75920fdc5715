import { useStore } from 'zustand';

import { isAt, type Problem, type Spot } from '@/core/rules/draft/problems';
import type { Slot } from '@/core/rules/draft/slots';

import { useEditing, useEditorView } from '../editing';

export const useProblemAt = (spot: Spot): string | undefined =>
  useEditorView(({ problems }) => problems.find((problem) => isAt(spot, problem))?.message);

/** For a row of the summary: the first of its problems, unless a sheet is open to show them. */
export const useProblemOf = (isOwn: (problem: Problem) => boolean): string | undefined =>
  useEditorView(({ problems, sheet }) => (sheet ? undefined : problems.find(isOwn)?.message));

/** Ties any kind of input to its place in the draft. */
export function useSlot(slot: Slot) {
  const { open, shown, edit, asKeystroke } = useEditing();
  return {
    value: useStore(open.state, () => slot.read(shown())) ?? '',
    error: useProblemAt(slot),
    onChangeText: (text: string) => asKeystroke(() => void edit(slot.write(text))),
  };
}
