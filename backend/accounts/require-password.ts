import { Refusal } from '../refusal';
import type { PasswordCheck } from './password-check';
import type { Account, Session } from './store';

export async function requirePassword(
  passwords: PasswordCheck,
  session: Session,
  { id, email }: Account,
  loginSecret: string,
): Promise<void> {
  if ((await passwords.accountFor(email, loginSecret, session))?.id !== id) {
    throw new Refusal('wrong_credentials', 'That isn’t your current password.');
  }
}
