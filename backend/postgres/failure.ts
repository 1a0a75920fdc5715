/** One line for whoever starts the server, without the address's password. */
export function describeFailure(url: string, error: unknown): string {
  if (!URL.canParse(url)) return 'DATABASE_URL is not a PostgreSQL address.';
  const { host, pathname } = new URL(url);
  const { cause = error } = error as Error;
  const { message, code } = cause as NodeJS.ErrnoException;
  const reason = /password must be a/.test(message) ? 'it wants a password' : message || code;
  return `PostgreSQL at ${host}${pathname} can’t be used: ${reason}.`;
}
