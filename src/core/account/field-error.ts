import { ExplainedError } from '../errors';
import { isRefusal } from '../sync/api/api';

export type CredentialField = 'email' | 'password' | 'newPassword' | 'code' | 'recoveryKey';

/** A fault in one thing that was typed, so that a form can show it beside that field. */
export class FieldError extends ExplainedError {
  constructor(
    readonly field: CredentialField,
    message: string,
  ) {
    super(message);
  }
}

export const wrongPassword = () => new FieldError('password', 'That password isn’t right.');

/** Puts the server's refusal of a password or a code beside its field. */
export function blameField(error: unknown): never {
  if (isRefusal(error, 'wrong_credentials')) throw new FieldError('password', error.message);
  throw isRefusal(error, 'wrong_code') ? new FieldError('code', error.message) : error;
}
