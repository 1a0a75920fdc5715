/** `inactive` is the app switcher or a system prompt over the app. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  watch(listener: (phase: AppPhase) => void): () => void;
}
