import type { Api } from '../api/api';
import { toHex } from '../bytes';
import type { PasswordKeys } from '../encryption/password-keys';

export async function sendPassword(
  api: Api,
  current: PasswordKeys,
  next: PasswordKeys,
  byPassword: string,
): Promise<void> {
  await api.send('PUT', '/account/password', {
    body: {
      currentLoginSecret: toHex(current.loginSecret),
      loginSecret: toHex(next.loginSecret),
      byPassword,
    },
  });
}
