import { create } from 'zustand';

import { openViewerSession, type ViewerSession } from '@/core/account/viewer-session';
import type { Services } from '@/providers/services';

/** In memory only: closing or reloading the page forgets the token and the key. */
export const useViewerSession = create<{ session?: ViewerSession; notice?: string }>(() => ({}));

export async function signIn(services: Services, email: string, password: string): Promise<void> {
  const session: ViewerSession = await openViewerSession(services, email, password, () => {
    if (useViewerSession.getState().session === session) signOut('Your session has ended. Sign in again.');
  });
  useViewerSession.setState({ session, notice: undefined });
}

/** Clears the screen at once, whether or not the server hears of it. */
export function signOut(notice?: string): void {
  const { session } = useViewerSession.getState();
  useViewerSession.setState({ session: undefined, notice });
  void session?.signOut();
}
