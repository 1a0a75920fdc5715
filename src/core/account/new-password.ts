import { credentialsOf, readEmail, type Credentials } from './credentials';
import { FieldError } from './field-error';
import { isGuessable } from './guess-password';
import { SHORTEST_PASSWORD } from '../limits';
import type { Cryptography } from '../ports/cryptography';

const LONGEST_PASSWORD = 256;
const ADVICE = 'Four unrelated words work well.';

/** Why a new password is refused, or undefined when it will do. */
export async function passwordWeakness(password: string, email: string): Promise<string | undefined> {
  const normalized = password.normalize('NFKC');
  const { length } = [...normalized];
  if (length > LONGEST_PASSWORD) return `Use at most ${LONGEST_PASSWORD} characters.`;
  if (length < SHORTEST_PASSWORD) return `Use at least ${SHORTEST_PASSWORD} characters. ${ADVICE}`;

  if (!(await isGuessable(normalized, [email, ...email.split('@'), ...email.split(/[^a-z]+/)])))
    return undefined;
  return (await isGuessable(normalized, []))
    ? `This is too easy to guess. Avoid names, sayings, repeats and runs like 1234. ${ADVICE}`
    : `This is too close to your email address. ${ADVICE}`;
}

/** For a password that is being chosen. It will guard the account key, so a weak one is refused. */
export async function newCredentialsOf(
  cryptography: Cryptography,
  typedEmail: string,
  password: string,
): Promise<Credentials> {
  const weakness = await passwordWeakness(password, readEmail(typedEmail));
  if (weakness) throw new FieldError('newPassword', weakness);
  return credentialsOf(cryptography, typedEmail, password);
}

export async function replacementFor(
  cryptography: Cryptography,
  email: string,
  password: string,
  newPassword: string,
): Promise<Credentials> {
  if (password.normalize('NFKC') === newPassword.normalize('NFKC'))
    throw new FieldError('newPassword', 'Choose a password that differs from your current one.');
  return newCredentialsOf(cryptography, email, newPassword);
}
