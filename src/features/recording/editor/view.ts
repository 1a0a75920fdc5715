import { createStore } from 'zustand';

import type { Role } from '@/core/model/vocabulary';
import type { Problem } from '@/core/rules/draft/problems';

export type OpenSheet =
  | { name: 'when' | 'job' | 'details' | 'returning' | 'titles' | 'decline' }
  | { name: 'person'; id: string; cameraDenied?: boolean }
  | { name: 'document'; id: string }
  | { name: 'package'; id?: string };

/** What the editor shows besides the draft. None of it is stored. */
export interface EditorView {
  /** Those that Submit or Hand to signer last ran into, until each is put right. */
  problems: Problem[];
  sheet?: OpenSheet;
  /** `personId` is the one whom the scan is meant to fill in. */
  scan?: { role: Role; personId?: string; passport?: boolean };
  /** The warnings that the notary has confirmed. */
  confirmed: string[];
  submitting: boolean;
}

export const newEditorView = () =>
  createStore<EditorView>(() => ({ problems: [], confirmed: [], submitting: false }));
