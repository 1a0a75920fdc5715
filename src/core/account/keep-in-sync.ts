import { sessionIn, type Account } from './account';
import type { Session } from './session';

function startSyncing({ journal: { sync }, status, syncKeys }: Session) {
  sync.status.subscribe((now, before) => {
    if (before.running && !now.running && now.online) void syncKeys();
  });
  status.subscribe((now, before) => {
    if (before.ended && !now.ended) void sync.now();
  });
  sync.start();
}

/** Makes each journal that the account opens from now on sync by itself, its keys included. */
export const keepInSync = (account: Account): (() => void) =>
  account.state.subscribe((state) => {
    const session = sessionIn(state);
    if (session) startSyncing(session);
  });
