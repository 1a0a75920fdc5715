export type UnlockOutcome = 'unlocked' | 'refused' | 'no_passcode';

export interface Unlocker {
  /** Face or fingerprint, with the passcode as fallback. Any fault counts as `refused`. */
  unlock(reason: string): Promise<UnlockOutcome>;
}
