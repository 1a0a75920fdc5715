import type { AccountPorts } from './ports';
import type { Secrets } from '../ports/secrets';
import { createApi, isRefusal } from '../sync/api/api';

// A copy of the token, so that a sign-in or sign-out that is cut off leaves no ghost among the signed-in devices.
const SECRET_NAME = 'leftover-session';

export const leaveSession = (secrets: Secrets, token: string): Promise<void> =>
  secrets.write(SECRET_NAME, token);

/** For a phone that is signed out. Never rejects: the next launch or sign-in tries again. */
export async function endLeftoverSession({ secrets, transport }: AccountPorts): Promise<void> {
  async function end() {
    const token = await secrets.read(SECRET_NAME);
    if (token === null) return;
    await createApi(transport, { token: () => token })
      .send('POST', '/auth/logout')
      .catch((error: unknown) => isRefusal(error, 'session_ended') || Promise.reject(error));
    await secrets.remove(SECRET_NAME);
  }
  await end().catch(() => undefined);
}
