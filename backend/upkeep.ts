import { setTimeout as wait } from 'node:timers/promises';

import { millisecondsInMinute } from 'date-fns/constants';

import { deleteDueAccounts } from './accounts/deletion';
import { expireImages } from './journal/images';
import { loggable } from './loggable';
import type { Services } from './services';

/** Each finds what is due by `now()`, does a bounded amount of it, and is safe to cut short or repeat. */
const CHORES: Record<string, (services: Services) => Promise<unknown>> = {
  expireImages,
  mail: ({ mailer }) => mailer.retry(),
  deletions: deleteDueAccounts,
};

/** Does every chore once, unless another instance is at it. One that fails holds up no other. */
export async function doUpkeep(services: Services): Promise<void> {
  const report = (chore?: string) => (error: unknown) =>
    services.log.error({ chore, ...loggable(error) }, 'upkeep failed');
  const doChores = async () => {
    for (const [name, chore] of Object.entries(CHORES)) await chore(services).catch(report(name));
  };
  await services.store.unlessBusyElsewhere(doChores).catch(report());
}

/** Now and every minute. Returns a function that stops it, and waits for a round under way. */
export function startUpkeep(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function repeat() {
    while (!signal.aborted) {
      await doUpkeep(services);
      await wait(millisecondsInMinute, undefined, { signal }).catch(() => {});
    }
  }
  const repeating = repeat();
  return () => {
    stopping.abort();
    return repeating;
  };
}
