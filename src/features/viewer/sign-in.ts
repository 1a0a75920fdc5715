import type { QueryClient } from '@tanstack/react-query';

import { credentialsOf } from '@/core/account/credentials';
import type { ViewerSession } from '@/core/account/viewer-session';
import type { Services } from '@/providers/services';

import { loadPages } from './later';
import { signOut, useViewerSession } from './session-store';

export async function signIn(
  services: Services,
  queries: QueryClient,
  email: string,
  password: string,
): Promise<void> {
  const [credentials, { openViewerSession, readFirstPage }] = await Promise.all([
    credentialsOf(services.cryptography, email, password),
    loadPages(),
  ]);
  const session: ViewerSession = await openViewerSession(services, credentials, () => {
    if (useViewerSession.getState().session === session) signOut('Your session has ended. Sign in again.');
  });
  // The journal is then drawn once, with its entries.
  await readFirstPage(queries, session.source);
  useViewerSession.setState({ session, notice: undefined });
}
