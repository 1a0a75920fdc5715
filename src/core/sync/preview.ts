import type { SyncedStore } from './context';
import { remoteSource } from './remote-source';
import type { SyncStatus, Watchable } from '../model/journal';
import type { EntryFilter, EntrySummary, Page, Preview } from '../model/source';
import { fetchUnindexed } from './search/remote-entries';
import { asksForTerms, queryOf } from '../rules/search';

/** After this, the phone shows what it has, and the server's answer follows when it comes. */
const PATIENCE_MS = 3_000;
/** A search on the server first reads each entry that lacks tokens, and must not become a second restore. */
const MOST_UNINDEXED = 200;

interface Held extends Preview {
  /** The entries that wait to be sent, or whose corrections do. */
  unsent(filter: EntryFilter): Promise<EntrySummary[]>;
}

const lacksRecords = ({ restoring }: SyncStatus) =>
  !!restoring && (restoring.total === 0 || restoring.done < restoring.total);

function withUnsent({ items, next }: Page<EntrySummary>, unsent: EntrySummary[], isFirstPage: boolean) {
  const own = new Map(unsent.map((entry) => [entry.id, entry]));
  const settled = items.map((entry) => own.get(entry.id) ?? entry).filter((entry) => !entry.numberPending);
  return { items: [...unsent.filter((entry) => isFirstPage && entry.numberPending), ...settled], next };
}

/** A restore brings the newest entries last, so until it ends they are read from the server, as the viewer does. */
export function previewOf(store: SyncedStore, status: Watchable<SyncStatus>, held: Held): Preview {
  // Each restored page makes the screen ask again, and the server's answer stands until its ledger grows.
  const answers = new Map<string, Promise<unknown>>();
  let server: Preview | undefined;
  status.subscribe(({ restoring }, { restoring: before }) => {
    if (!before || (restoring && [0, restoring.total].includes(before.total))) return;
    answers.clear();
    server = undefined;
  });

  function ask<Answer>(question: unknown, fetch: (server: Preview) => Promise<Answer>): Promise<Answer> {
    const key = JSON.stringify(question);
    if (!answers.has(key)) {
      const answer = store.rightOfWay.takeFor(fetch((server ??= remoteSource(store))));
      answers.set(key, answer);
      answer.catch(() => answers.delete(key));
    }
    return answers.get(key) as Promise<Answer>;
  }

  const ifPrompt = <Answer>(answer: Promise<Answer>) =>
    new Promise<Answer | undefined>((resolve) => {
      const stopWaiting = store.clock.after(PATIENCE_MS, () => {
        resolve(undefined);
        answer.then(() => store.changed('entries')).catch(() => {});
      });
      void answer.then(resolve, () => resolve(undefined)).finally(stopWaiting);
    });

  const isSearchable = () =>
    ask('searchable', async () => !(await fetchUnindexed(store, 0, MOST_UNINDEXED)).more);

  const preview: Preview = {
    async summaries(filter, page) {
      if (!lacksRecords(status.getState())) return held.summaries(filter, page);
      // The phone's cursor is the server's, and then a row.
      const asked = { order: page.order, limit: page.limit, after: page.after?.split('.')[0] };
      const found = await ifPrompt(
        ask([filter, asked], async (server) => {
          if (asksForTerms(queryOf(filter)) && !(await isSearchable())) return undefined;
          // One reply's worth: a single letter has no token, and would read on through the whole journal.
          const stop = new AbortController();
          stop.abort();
          return server.summaries(filter, { ...asked, signal: stop.signal });
        }),
      );
      const unsent = await held.unsent(filter);
      const partial = lacksRecords(status.getState());
      if (!partial) return held.summaries(filter, page);
      if (!found) return { ...(await held.summaries(filter, page)), partial };

      const merged = withUnsent(found, unsent, !page.after);
      const readsOn = merged.items.length === 0 && merged.next && !page.signal?.aborted;
      return readsOn ? preview.summaries(filter, { ...page, after: merged.next }) : merged;
    },

    async entry(id) {
      if (!lacksRecords(status.getState())) return held.entry(id);
      const own = await store.rightOfWay.takeFor(held.entry(id));
      const isUnsent = own && [own, ...own.corrections].some(({ syncState }) => syncState !== 'synced');
      if (isUnsent) return own;
      // Even of one that has come, a correction may not have.
      const coming = ask(['entry', id], (server) => server.entry(id));
      return own ? ((await ifPrompt(coming)) ?? own) : coming;
    },
  };
  return preview;
}
