/** One line for whoever starts the server, without the address's password. */
export function describeFailure(url: string, error: unknown): string {
  if (!URL.canParse(url)) return 'DATABASE_URL is not a PostgreSQL address.';
  const { host, pathname } = new URL(url);
  const { cause = error } = error as Error;
  const { message, code } = cause as NodeJS.ErrnoException;
  return `PostgreSQL at ${host}${pathname} can’t be used: ${message || code}.`;
}
