import { FieldError } from './field-error';
import { passwordKeysOf, type PasswordKeys } from '../formats/encryption/password-keys';
import { CODE_DIGITS, email as emailAddress, LONG_CODE_DIGITS } from '../formats/wire/accounts';
import type { Cryptography } from '../ports/cryptography';
import { tidy } from '../rules/typing/parsed';
import { isRefusal } from '../sync/api/api';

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
export function readCode(typed: string): string {
  const text = tidy(typed);
  const code = [text, ...(/\d{4}(-\d{4}){4}/.exec(text) ?? []), ...text.split(/\D+/)]
    .map((part) => part.replace(/\D/g, ''))
    .find(({ length }) => length === CODE_DIGITS || length === LONG_CODE_DIGITS);
  if (code) return code;
  throw new FieldError('code', `Enter the ${CODE_DIGITS} digits from the email.`);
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

/** Puts the server's refusal of a password or a code beside its field. */
export function blameField(error: unknown): never {
  if (isRefusal(error, 'wrong_credentials')) throw new FieldError('password', error.message);
  throw isRefusal(error, 'wrong_code') ? new FieldError('code', error.message) : error;
}
