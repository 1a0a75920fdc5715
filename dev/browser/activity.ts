import { createStore } from 'zustand/vanilla';

/** What a real phone would have shown over the app, such as "Call: +12025550142". Oldest first. */
export const activity = createStore<string[]>(() => []);

export const report = (what: string, detail: string) =>
  activity.setState((earlier) => [...earlier, `${what}: ${detail}`], true);
