import { toHex } from '../bytes';
import type { PasswordKeys } from '../formats/encryption/password-keys';
import type { Api } from '../sync/api/api';

export async function sendPassword(
  api: Api,
  current: PasswordKeys,
  next: PasswordKeys,
  wrapped: { byPassword: string; earlier?: string },
): Promise<void> {
  await api.send('PUT', '/account/password', {
    body: {
      currentLoginSecret: toHex(current.loginSecret),
      loginSecret: toHex(next.loginSecret),
      ...wrapped,
    },
  });
}
