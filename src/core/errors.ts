/** A failure whose message was written for the notary and quotes nothing from the journal. */
export class ExplainedError extends Error {}

export const codeNotLoaded = () =>
  new ExplainedError('Part of this page didn’t load. Check your connection and try again.');

/** Other errors can quote a query's parameters, so their text never reaches a screen. */
export function explain(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'Something went wrong. Please try again.';
}
