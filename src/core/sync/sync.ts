import { Mutex } from 'async-mutex';

import { explain } from '../errors';
import type { SyncedStore } from './context';
import { fetchImagesWhile } from './fetch-images';
import { roundOf } from './round';
import type { Sync, SyncStatus } from '../model/journal';
import type { Lifecycle } from '../ports/lifecycle';
import type { NetworkState } from '../ports/network';
import type { ItemSync } from './items/exchange';
import { tokenSender } from './search/send-tokens';
import { waitingProgress, type Status } from './status';
import { removeNotice } from '../store/notices';
import { spareUnsentImages } from '../store/repair/spares';

const FIRST_RETRIES_MS = [5_000, 30_000, 120_000];
const LATER_RETRY_MS = 600_000;
/** For what other phones have sent, while this one is left open. */
const CHECK_MS = 60_000;
const PAUSE_MS = 3_000;

interface SyncParts {
  items: ItemSync;
  /** Of a damaged file. It starts a round, which then fetches what was lost. */
  repair: { isDue(): boolean; run(): Promise<void> };
  /** A chore for when other phones' entries may have come. */
  afterReading(): Promise<void>;
  status: Status;
  network: NetworkState;
  lifecycle: Lifecycle;
}

interface SyncControl extends Sync {
  /** A round, if syncing has been started. */
  soon(): void;
  /** The same, once calls have stopped for a moment or the app is left. */
  afterPause(): void;
  stop(): Promise<void>;
}

/** Decides when rounds run. */
export function createSync(
  store: SyncedStore,
  { items, repair, afterReading, status, network, lifecycle }: SyncParts,
): SyncControl {
  let round = roundOf(store, items);
  const chores: (() => Promise<unknown>)[] = [
    afterReading,
    tokenSender(store),
    () => fetchImagesWhile(store, isIdle),
  ];
  const rounds = new Mutex();
  const betweenRounds = new Mutex();
  let phase: 'new' | 'started' | 'stopped' = 'new';
  let watchers: (() => void)[] = [];
  let queued: Promise<void> | undefined;
  let failures = 0;
  let isInView = true;
  let cancelRetry = () => {};
  let cancelPause: (() => void) | undefined;

  async function report(change: Partial<SyncStatus>) {
    const before = status.getState();
    status.setState(change);
    const looksDifferent = waitingProgress(before).syncState !== waitingProgress(status.getState()).syncState;
    if (looksDifferent && before.unsyncedEntries + before.unsyncedChanges > 0) await store.changed('entries');
  }

  function retryIn(milliseconds: number) {
    cancelRetry();
    if (phase === 'started') cancelRetry = store.clock.after(milliseconds, soon);
  }

  const isIdle = () => phase === 'started' && failures === 0 && !status.getState().running;

  /** Between rounds, so that they hold up no entry. A round that ends well starts them again. */
  async function doChores() {
    for (const doSome of chores) {
      try {
        while (isIdle() && (await doSome()));
      } catch {
        // The next round starts it again.
      }
    }
  }

  async function repairThenRound() {
    if (repair.isDue()) {
      status.setState({ repairing: true });
      await betweenRounds.runExclusive(repair.run).finally(() => status.setState({ repairing: false }));
      round = roundOf(store, items);
    }
    await round(status.getState());
  }

  async function run() {
    queued = undefined;
    if (phase === 'stopped') return;
    cancelRetry();
    cancelPause?.();
    cancelPause = undefined;
    await report({ running: true });
    const error = await repairThenRound().then(() => undefined, explain);
    if (error) await spareUnsentImages(store.database).catch(() => {});
    failures = error ? failures + 1 : 0;
    if (error) retryIn(FIRST_RETRIES_MS[failures - 1] ?? LATER_RETRY_MS);
    else if (isInView) retryIn(CHECK_MS);
    await report({ running: false, error });
    void betweenRounds.runExclusive(doChores);
  }

  // Calls made during a round share the one that follows it.
  const now = () => (queued ??= rounds.runExclusive(run));

  function soon() {
    if (phase === 'started') void now();
  }

  function onNetwork(online: boolean) {
    if (online === status.getState().online) return;
    // A failure while offline says nothing of the connection that has just come up.
    void report({ online, error: undefined });
    if (!online) return;
    failures = 0;
    soon();
  }

  return {
    status,
    now,
    soon,

    afterPause() {
      cancelPause?.();
      if (phase === 'started') cancelPause = store.clock.after(PAUSE_MS, soon);
    },

    start() {
      if (phase !== 'new') return;
      phase = 'started';
      watchers = [
        network.watch(onNetwork),
        lifecycle.watch((appPhase) => {
          isInView = appPhase !== 'background';
          if (appPhase === 'active' || cancelPause) soon();
        }),
      ];
      soon();
    },

    async stop() {
      phase = 'stopped';
      cancelRetry();
      cancelPause?.();
      watchers.splice(0).forEach((unwatch) => unwatch());
      await rounds.waitForUnlock();
      await betweenRounds.waitForUnlock();
    },

    async dismiss(noticeId) {
      await store.database.write((tables) => removeNotice(tables, noticeId));
      await store.changed();
    },
  };
}
