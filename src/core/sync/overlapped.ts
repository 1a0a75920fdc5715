interface Waiting<Batch> {
  /** Bounds the memory held, and how long a transaction keeps Submit waiting. */
  mostWaiting: number;
  join(earlier: Batch, later: Batch): Batch;
}

/**
 * Stores batches, in order, while the next are made ready: a phone's SQLite works on a thread of its own.
 * Those that had to wait are joined, and so share a commit.
 */
export async function overlapped<Batch>(
  batches: AsyncIterable<Batch>,
  { mostWaiting, join }: Waiting<Batch>,
  store: (batch: Batch) => Promise<void>,
): Promise<void> {
  const waiting: Batch[] = [];
  let earlier = Promise.resolve();
  let all = earlier;
  try {
    for await (const batch of batches) {
      if (waiting.push(batch) === 1) {
        earlier = all;
        all = earlier.then(() => store(waiting.splice(0).reduce(join)));
        all.catch(() => {});
      }
      if (waiting.length === mostWaiting) await earlier;
    }
  } finally {
    await all;
  }
}
