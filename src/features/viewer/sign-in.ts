import { openViewerSession, type ViewerSession } from '@/core/account/viewer-session';
import type { Services } from '@/providers/services';

import { signOut, useViewerSession } from './session-store';

export async function signIn(services: Services, email: string, password: string): Promise<void> {
  const session: ViewerSession = await openViewerSession(services, email, password, () => {
    if (useViewerSession.getState().session === session) signOut('Your session has ended. Sign in again.');
  });
  useViewerSession.setState({ session, notice: undefined });
}
