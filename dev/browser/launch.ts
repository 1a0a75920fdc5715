import { STORAGE_KEYS, type Launch } from './storage-keys';

/** `npm run dev` gives the addresses. Tests share one export, and each names a server of its own. */
export const launch: Launch = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  viewerUrl: process.env.EXPO_PUBLIC_VIEWER_URL,
  showsPanel: true,
  ...JSON.parse(localStorage.getItem(STORAGE_KEYS.launch) ?? '{}'),
};
