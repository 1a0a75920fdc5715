import type { QueryClient } from '@tanstack/react-query';

import { credentialsOf } from '@/core/account/credentials';
import type { ViewerSession } from '@/core/account/viewer-session';
import { checkArgon2 } from '@/core/formats/encryption/check-argon2';
import { oncePerObject } from '@/core/lists';
import type { Services } from '@/providers/services';

import { loadPages } from './later';
import { signOut, useViewerSession } from './session-store';

/** Fetches and starts what a sign-in needs, while the notary types. If that fails, the sign-in tries again. */
export const prepareSignIn = oncePerObject(({ cryptography }: Services) =>
  Promise.allSettled([loadPages(), checkArgon2(cryptography)]),
);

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
