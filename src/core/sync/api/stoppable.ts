import { UnreachableError, type Api } from './api';

/** After `stop`, requests under way fail at once, so that closing a journal never waits out a weak signal. */
export function stoppable(api: Api): Api & { stop(): void } {
  const waiting = new Set<(error: Error) => void>();
  let stopped = false;

  const untilStopped = <Reply>(request: () => Promise<Reply>) =>
    new Promise<Reply>((resolve, reject) => {
      if (stopped) return reject(new UnreachableError());
      waiting.add(reject);
      void request()
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });

  return {
    send: (...request) => untilStopped(() => api.send(...request)),
    json: (schema, ...request) => untilStopped(() => api.json(schema, ...request)),
    stop() {
      stopped = true;
      for (const reject of waiting) reject(new UnreachableError());
    },
  };
}
