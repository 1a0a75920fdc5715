import { FieldError } from './field-error';
import { passwordWeakness } from './weak-password';
import { passwordKeysOf, type PasswordKeys } from '../formats/encryption/password-keys';
import { email as emailAddress, RESET_CODE_DIGITS } from '../formats/wire/accounts';
import type { Cryptography } from '../ports/cryptography';
import { tidy } from '../rules/typing/parsed';

export interface Credentials extends PasswordKeys {
  email: string;
}

export function readEmail(typed: string): string {
  const text = tidy(typed);
  const { data } = emailAddress.safeParse(text);
  if (data) return data;
  throw new FieldError(
    'email',
    text ? 'Write the address as name@example.com.' : 'Enter your email address.',
  );
}

/** Takes the digits with any separators, or the whole email pasted around them. */
export function readResetCode(typed: string): string {
  const runs = tidy(typed).split(/\D+/);
  const code = [runs.join(''), ...runs].find(({ length }) => length === RESET_CODE_DIGITS);
  if (code) return code;
  throw new FieldError('code', `Enter the ${RESET_CODE_DIGITS} digits from the email.`);
}

export async function credentialsOf(
  cryptography: Cryptography,
  typedEmail: string,
  password: string,
): Promise<Credentials> {
  const email = readEmail(typedEmail);
  if (!password) throw new FieldError('password', 'Enter your password.');
  return { email, ...(await passwordKeysOf(cryptography, email, password)) };
}

/** For a password that is being chosen. It will guard the account key, so a weak one is refused. */
export async function newCredentialsOf(
  cryptography: Cryptography,
  typedEmail: string,
  password: string,
): Promise<Credentials> {
  const weakness = passwordWeakness(password, readEmail(typedEmail));
  if (weakness) throw new FieldError('newPassword', weakness);
  return credentialsOf(cryptography, typedEmail, password);
}
