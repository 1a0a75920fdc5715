import { hash, randomUUID } from 'node:crypto';

import { on, openOffice, reply, rewrite } from './__tests__/office';
import { createReceiptSigner } from '../../../backend/signing/receipt-signer';
import { startMemoryServer } from '../../../dev/server/memory/start';
import { EMPTY_LEDGER, linkInput } from '../formats/ledger/chain';
import type { FeedPage, SyncReply } from '../formats/wire/journal';
import { imagesOf } from '../model/parts';

const signer = createReceiptSigner('ef'.repeat(32));
const { newPhone } = openOffice(() => startMemoryServer({ signer }));

/** What a server that holds the signing key can do to cover a change. */
function signAgain(page: Pick<FeedPage, 'receipt'> & Pick<SyncReply, 'items'>) {
  let head = EMPTY_LEDGER;
  for (const item of page.items) {
    item.position = head.position + 1;
    item.link = hash('sha256', linkInput(head.link, item));
    head = item;
  }
  page.receipt = signer.sign(page.receipt!.notaryId, head);
}

async function newPhoneOfThreeEntries() {
  const first = await newPhone();
  for (const name of ['Adams', 'Baker', 'Clark']) await first.notarize(name);
  await first.sync();
  return newPhone(first);
}

const FORGERIES: Record<string, (page: FeedPage) => unknown> = {
  'drops an entry': ({ items }) => items.splice(1, 1),
  'reorders entries': ({ items }) => items.reverse(),
  'backdates an entry': ({ items }) => (items[1]!.receivedAt = '2020-01-01T00:00:00.000Z'),
  'gives no receipt': (page) => (page.receipt = null),
  'forges the signature': (page) => (page.receipt!.signature = 'ab'.repeat(64)),
  'signs for another notary': (page) => (page.receipt = signer.sign(randomUUID(), page.receipt!)),
  'signs with a key it does not publish': (page) =>
    (page.receipt = createReceiptSigner('cd'.repeat(32)).sign(page.receipt!.notaryId, page.receipt!)),
  'signs a gap in the numbers': (page) => [page.items.splice(1, 1), signAgain(page)],
  'signs one entry twice': (page) => [page.items.push({ ...page.items[0]!, seq: 4 }), signAgain(page)],
};

test('nothing is taken from a forged ledger', async () => {
  const phone = await newPhoneOfThreeEntries();
  for (const [server, forge] of Object.entries(FORGERIES)) {
    phone.line.meddle = on('GET /ledger?position=0', rewrite(forge));
    await phone.journal.sync.now();
    const refused = { server, error: expect.stringContaining('receipt doesn’t match'), rows: [] };
    expect({ server, error: phone.status().error, rows: await phone.rows() }).toEqual(refused);
  }
});

test('a record swapped for another is named, holds up no others, and is fetched again at the next launch', async () => {
  const phone = await newPhoneOfThreeEntries();
  let swapped: string | undefined;
  const swap = ({ items }: FeedPage) => {
    swapped ??= items[0]?.sealed;
    for (const item of items) if (item.seq === 2) item.sealed = swapped!;
  };
  phone.line.meddle = on('GET /ledger', rewrite(swap));
  await phone.sync();
  expect(await phone.rows()).toEqual(['1 Adams synced', '2 damaged synced', '3 Clark synced']);
  expect(phone.status().notices).toMatchObject([{ message: expect.stringContaining('entry 2 is damaged') }]);

  phone.line.meddle = undefined;
  await phone.relaunch();
  await phone.sync();
  expect(await phone.rows()).toContain('2 Baker synced');
});

test('one signer’s signature is not shown for another’s', async () => {
  const phone = await newPhoneOfThreeEntries();
  await phone.sync();
  const { items } = await phone.journal.entries({}, { order: 'oldest', limit: 2 });
  const refs = items.flatMap(({ record }) => imagesOf(record));
  phone.line.meddle = on('GET /media', async (_request, pass) => {
    const { decode, encode } = await import('cborg');
    const { images } = decode((await pass()).body);
    images[0].sealed = images[1].sealed;
    return { status: 200, body: encode({ images }) };
  });
  expect([...(await phone.journal.images(refs)).keys()]).toEqual([refs[1]!.key]);
});

test('an entry is not called synced on a forged receipt', async () => {
  const phone = await newPhone();
  await phone.notarize('Adams');
  phone.line.meddle = on(
    'POST /entries/sync',
    rewrite<SyncReply>(({ receipt }) => (receipt.signature = 'ab'.repeat(64))),
  );
  await expect(phone.sync()).rejects.toThrow('receipt doesn’t match');
  expect(await phone.rows()).toEqual(['1 Adams error']);
});

test('a server that swaps its signing key and disowns the old one is pointed out', async () => {
  const phone = await newPhone();
  await phone.notarize('Adams');
  await phone.sync();
  const other = createReceiptSigner('cd'.repeat(32));
  const signAsOther = rewrite<FeedPage>(
    (page) => (page.receipt = other.sign(page.receipt!.notaryId, page.receipt!)),
  );
  phone.line.meddle = async (request, pass) =>
    request.path === '/keys'
      ? reply(200, { keys: [other.key] })
      : on('GET /ledger', signAsOther)(request, pass);
  await phone.sync();
  await phone.journal.serverKeys();
  expect(phone.notices()).toEqual(['The server has a new signing key']);
});

test('a server that answers 409 forever ends the round, not the entry', async () => {
  const phone = await newPhone();
  await phone.notarize('Adams');
  phone.line.meddle = on('POST /entries/sync', async () =>
    reply(409, { code: 'seq_taken', message: 'Taken.', nextSeq: 9 }),
  );
  await expect(phone.sync()).rejects.toThrow('didn’t confirm');
  expect(await phone.rows()).toEqual(['1 Adams error']);
});

test('a false last number cannot disturb Submit', async () => {
  const phone = await newPhoneOfThreeEntries();
  phone.line.meddle = on(
    'GET /ledger',
    rewrite<FeedPage>((page) => (page.lastSeq = 2 ** 31 - 1)),
  );
  await phone.sync();
  expect((await phone.notarize('Davis')).seq).toBe(4);
});
