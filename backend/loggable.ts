/** An error's kind and origin. Its message stays out of the log, since drivers quote addresses and values there. */
export function loggable(error: unknown) {
  const { name, code, message = '', stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { error: { name, code, frames } };
}
