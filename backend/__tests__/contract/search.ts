import fc from 'fast-check';

import { newCorrection, newEntry, signUp } from '../client';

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

  it('gives entries by number', async () => {
    expect(await search({ seqs: '9000,2,1500,2,7', limit: 2 })).toEqual({ seqs: [1500, 7], more: true });
    expect(await search({ seqs: '2,1500,7', after: 7 })).toEqual({ seqs: [2], more: false });
  });

  it('finds an entry on each day that someone signed it', async () => {
    const other = await signUp(server);
    await other.post(
      '/entries/sync',
      newEntry(1, { localDate: dateOf(1), otherDates: [dateOf(3), dateOf(3)] }),
    );
    const on = async (day) =>
      (await other.get(`/entries?from=${dateOf(day)}&to=${dateOf(day)}`)).body.entries.length;
    expect(await Promise.all([1, 2, 3].map(on))).toEqual([1, 0, 1]);
  });

  it('lists entries with incomplete tokens, until a phone that has their corrections sends the rest', async () => {
    const other = await signUp(server);
    const [older, newer] = [newEntry(1), newEntry(2, { allTokens: true })];
    const unindexed = async () => (await other.get('/search/unindexed')).body.entries;
    const complete = ({ position, link }) =>
      other.post(
        `/search/tokens?position=${position}&link=${link}`,
        [1, 2, 3].map((seq) => ({ seq, searchTokens: [tokenOf(9)] })),
      );
    const found = async () =>
      (await other.get(`/entries?q=${tokenOf(9)}`)).body.entries.map(({ seq }) => seq);

    const { receipt: behind } = (await other.post('/entries/sync', [older, newer])).body;
    expect(await unindexed()).toEqual([{ seq: 1, position: 1 }]);
    const { receipt: level } = (await other.post(`/entries/${newer.id}/corrections`, newCorrection())).body;

    expect((await complete({ ...level, link: behind.link })).body.code).toBe('forked');
    await complete(behind);
    expect([await unindexed(), await found()]).toEqual([[{ seq: 2, position: 3 }], [1]]);
    await complete(level);
    expect([await unindexed(), await found()]).toEqual([[], [2, 1]]);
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
