import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { AppPhase } from '@/core/ports/lifecycle';
import type { UnlockOutcome } from '@/core/ports/unlock';

import type { StoreAnswer } from '../billing.fake';
import { STORAGE_KEYS } from './storage-keys';
import { SIMULATED_FAULTS } from '../reader/simulator';

export const CHOICES = {
  camera: { allowed: 'Allowed', system: 'As on an iPhone', denied: 'Denied', broken: 'Fails to start' },
  location: { found: 'Found', denied: 'Denied', silent: 'No signal', stale: 'An hour old' },
  unlock: {
    unlocked: 'Succeeds',
    refused: 'Is refused',
    no_passcode: 'No passcode set',
  } satisfies Record<UnlockOutcome, string>,
  reader: SIMULATED_FAULTS,
  store: { accept: 'Accepts', refuse: 'Refuses', cancel: 'Is canceled' } satisfies Record<
    StoreAnswer,
    string
  >,
  storage: { free: 'Has room', full: 'Is full' },
  sheets: { completed: 'Go through', canceled: 'Are canceled' },
  phase: {
    active: 'In front',
    inactive: 'In the switcher',
    background: 'In the background',
  } satisfies Record<AppPhase, string>,
};

export type Choice = keyof typeof CHOICES;
export type Switches = { [Name in Choice]: keyof (typeof CHOICES)[Name] } & {
  airplane: boolean;
  composers: boolean;
  slowUnlock: boolean;
};

const ALL_WELL: Switches = {
  airplane: false,
  composers: true,
  slowUnlock: true,
  camera: 'allowed',
  location: 'found',
  unlock: 'unlocked',
  reader: 'none',
  store: 'accept',
  storage: 'free',
  sheets: 'completed',
  phase: 'active',
};

/** How the stand-ins behave. Like a phone's own settings, these outlast the app, which starts in front. */
export const switches = createStore(
  persist(() => ALL_WELL, {
    name: STORAGE_KEYS.switches,
    partialize: (state) => ({ ...state, phase: 'active' }),
  }),
);
