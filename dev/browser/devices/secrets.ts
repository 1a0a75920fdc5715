import type { Secrets } from '@/core/ports/secrets';

import { STORAGE_KEYS } from '../storage-keys';

export const secrets: Secrets = {
  read: async (name) => localStorage.getItem(STORAGE_KEYS.secret(name)),
  write: async (name, value) => localStorage.setItem(STORAGE_KEYS.secret(name), value),
  remove: async (name) => localStorage.removeItem(STORAGE_KEYS.secret(name)),
};
