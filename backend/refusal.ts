import type * as z from 'zod';

import type { RefusalCode } from '../src/core/formats/wire/common';

/** Becomes the reply. Its message is shown to the notary, and never quotes the request. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: object = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const busy = () =>
  new Refusal('busy', 'Sealbook is busy. Please try again in a moment.', { retryAfterSeconds: 5 });

export function parse<Value>(schema: z.ZodType<Value>, input: unknown, details?: object): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  if (input === undefined) throw new Refusal('invalid', 'Send the request as application/json.');

  const [issue] = result.error.issues;
  const part = issue?.path.length ? `“${issue.path.join('.')}” in the request` : 'The request';
  const oversize = issue?.code === 'too_big' && ['string', 'array'].includes(issue.origin);
  throw oversize
    ? new Refusal('too_large', `${part} is longer than its limit of ${issue.maximum}.`, details)
    : new Refusal('invalid', `${part} is not valid.`, details);
}
