const listeners = new Set<() => void>();

/** Told whenever any long task gets further. One that waits for a person says nothing. */
export function watchTaskActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const noteTaskActivity = (): void => listeners.forEach((listener) => listener());
