import { dropRequest, on, openOffice, rewrite, type Meddler } from './__tests__/office';
import { startMemoryServer } from '../../../dev/server/memory/start';

const { newPhone } = openOffice(startMemoryServer);
const stall = on('GET /ledger?position=50', dropRequest);
const stallAnd =
  (other: Meddler): Meddler =>
  (request, pass) =>
    stall(request, () => other(request, pass));

test('a new phone lists, searches and opens entries that its restore has not reached', async () => {
  const lost = await newPhone();
  const declined = { declinedReason: 'No ID' };
  const first = await lost.notarize('Young', declined);
  for (let made = 0; made < 50; made++) await lost.notarize('Adams', declined);
  const last = await lost.notarize('Young', declined);
  await lost.journal.correct(first.record.id, { text: 'Came back later.' });
  await lost.sync();

  const phone = await newPhone(lost);
  const { preview } = phone.journal;
  async function shown(text?: string, after?: string) {
    const { items, ...rest } = await preview.summaries({ text }, { order: 'newest', limit: 2, after });
    return { seqs: items.map(({ seq }) => seq), ...rest };
  }
  expect(await shown()).toEqual({ seqs: [52, 51], next: '51' });

  phone.line.meddle = stall;
  await phone.journal.sync.now();
  const own = await phone.notarize('Young', declined);
  expect(phone.status().restoring).toEqual({ done: 50, total: 53 });
  phone.line.requests.length = 0;
  expect((await shown()).seqs).toEqual([53, 52, 51]);
  expect(phone.line.requests).toEqual([]);
  expect((await shown(undefined, '51')).seqs).toEqual([50, 49]);
  expect(await shown('young')).toEqual({ seqs: [53, 52, 1] });
  expect((await preview.entry(last.record.id))?.hash).toBe(last.hash);
  expect((await preview.entry(own.record.id))?.hash).toBe(own.hash);
  expect((await preview.entry(first.record.id))?.corrections).toHaveLength(1);
  // Printouts and exports read only what the phone has verified.
  expect(await phone.journal.entry(last.record.id)).toBeUndefined();

  phone.line.meddle = dropRequest;
  expect(await shown('youn')).toEqual({ seqs: [53, 1], partial: true });

  let release = () => {};
  const slow = new Promise<void>((resolve) => (release = resolve));
  phone.line.meddle = stallAnd((_request, pass) => slow.then(() => pass()));
  const waiting = shown('youn');
  phone.device.clock.advance(3_000);
  expect(await waiting).toEqual({ seqs: [53, 1], partial: true });
  const told = new Promise(phone.journal.onChange);
  release();
  await told;
  expect(await shown('youn')).toEqual({ seqs: [53, 52, 1] });

  const other = await newPhone(lost);
  const mostlyUnindexed = rewrite<{ more: boolean }>((page) => (page.more = true));
  other.line.meddle = on('GET /search/unindexed', mostlyUnindexed);
  const searched = await other.journal.preview.summaries({ text: 'young' }, { order: 'newest', limit: 2 });
  expect(searched).toEqual({ items: [], partial: true });

  phone.line.meddle = undefined;
  await phone.sync();
  phone.line.meddle = dropRequest;
  expect(await shown('young')).toEqual({ seqs: [53, 52], next: expect.any(String) });
  expect((await shown(undefined, '51')).seqs).toEqual([50, 49]);
});
