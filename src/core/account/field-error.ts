import { ExplainedError } from '../errors';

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
