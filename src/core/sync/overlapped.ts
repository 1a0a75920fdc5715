/** Stores each batch, in order, while the next is made ready: a phone's SQLite works on a thread of its own. */
export async function overlapped<Batch>(
  batches: AsyncIterable<Batch>,
  store: (batch: Batch) => Promise<void>,
): Promise<void> {
  let storing: Promise<void> | undefined;
  try {
    for await (const batch of batches) {
      await storing;
      storing = store(batch);
      storing.catch(() => {});
    }
  } finally {
    await storing;
  }
}
