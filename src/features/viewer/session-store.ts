import { create } from 'zustand';

import type { ViewerSession } from '@/core/account/viewer-session';

/** In memory only: closing or reloading the page forgets the token and the key. */
export const useViewerSession = create<{ session?: ViewerSession; notice?: string }>(() => ({}));

/** Clears the screen at once, whether or not the server hears of it. */
export function signOut(notice?: string): void {
  const { session } = useViewerSession.getState();
  useViewerSession.setState({ session: undefined, notice });
  // The only frame is a printout's, which stays if the browser never says that printing has ended.
  document.querySelectorAll('iframe').forEach((frame) => frame.remove());
  void session?.signOut();
}
