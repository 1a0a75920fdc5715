import fc from 'fast-check';

import { newEntry, signUp } from '../client';

/** Enough to cross from one block of the PostgreSQL index into a third. */
const ENTRIES = 2100;
const DIVISORS = [1, 2, 3, 7, 500, 1023, 1024, 5000];

const tokenOf = (divisor) => divisor.toString(16).padStart(12, '0');
const dateOf = (day) => new Date(Date.UTC(2030, 0, 1 + day)).toISOString().slice(0, 10);

const entries = Array.from({ length: ENTRIES }, (_, index) => {
  const seq = index + 1;
  // Some arrive long after their date, from a phone that was offline.
  const day = seq % 701 === 0 ? 3 : Math.floor(seq / 20);
  const searchTokens = [1, ...DIVISORS].filter((divisor) => seq % divisor === 0).map(tokenOf);
  return newEntry(seq, { localDate: dateOf(day), searchTokens: seq === 11 ? [] : searchTokens });
});

export function searchContract(server) {
  let notary;

  beforeAll(async () => {
    notary = await signUp(server);
    for (let sent = 0; sent < ENTRIES; sent += 100) {
      await notary.post('/entries/sync', entries.slice(sent, sent + 100));
    }
  });

  async function search(query) {
    const { body } = await notary.get(`/entries?${new URLSearchParams(query)}`);
    return { seqs: body.entries.map(({ seq }) => seq), more: body.more };
  }

  it('lists the newest fifty when the filters are empty', async () => {
    const { seqs, more } = await search('q=&from=&to=');
    expect([seqs.length, seqs[0], more]).toEqual([50, ENTRIES, true]);
  });

  it('finds an entry by its own date, however late it arrived', async () => {
    const { seqs } = await search({ from: dateOf(3), to: dateOf(3), limit: 3 });
    expect(seqs).toEqual([1402, 701, 79]);
  });

  it('agrees with a plain filter for any words, dates, order and page', async () => {
    const date = fc.integer({ min: -1, max: 106 }).map(dateOf);
    const queries = fc.record(
      {
        q: fc.array(fc.constantFrom(...DIVISORS).map(tokenOf), { maxLength: 3 }),
        order: fc.constantFrom('newest', 'oldest'),
        limit: fc.constantFrom(1, 2, 50, 200),
        from: date,
        to: date,
        after: fc.constantFrom(1, 600, 1023, 1024, 1025, 2048, 9000),
      },
      { requiredKeys: ['q', 'order', 'limit'] },
    );
    const agrees = fc.asyncProperty(queries, async (query) => {
      const { q, order, limit, from = '0', to = '9', after } = query;
      const direction = order === 'oldest' ? 1 : -1;
      const expected = entries
        .filter(({ searchTokens }) => q.every((token) => searchTokens.includes(token)))
        .filter(({ localDate }) => from <= localDate && localDate <= to)
        .map(({ seq }) => seq)
        .filter((seq) => !after || (seq - after) * direction > 0)
        .sort((a, b) => (a - b) * direction);
      expect(await search(query)).toEqual({ seqs: expected.slice(0, limit), more: expected.length > limit });
    });
    await fc.assert(agrees, { seed: 20310307, numRuns: 120 });
  });
}
