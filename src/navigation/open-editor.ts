import { router } from 'expo-router';

export const openEditor = (draftId: string, how: 'push' | 'replace' = 'push'): void =>
  router[how](`/draft/${draftId}`);
