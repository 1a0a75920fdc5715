import { hash, randomUUID } from 'node:crypto';

import { nodeCryptography } from '../../../dev/node/cryptography';
import { EMPTY_LEDGER, linkInput } from '../../../src/core/formats/ledger/chain';
import { isSignedBy } from '../../../src/core/formats/ledger/check-receipt';
import { feedPage, encryptedEntry, syncReply } from '../../../src/core/formats/wire/journal';
import { webCryptography } from '../../../src/platform/browser/cryptography';
import {
  clientOf,
  establishedNotary,
  FROM_THE_START,
  newCorrection,
  newEntry,
  randomHex,
  randomCiphertext,
  refused,
  signUp,
} from '../client';

export function ledgerContract(server) {
  const sync = (notary, body) => notary.post('/entries/sync', body);
  const feedAfter = (notary, { position, link }, limit = 1000) =>
    notary.get(`/ledger?position=${position}&link=${link}&limit=${limit}`);
  const ledgerOf = async (notary) => feedPage.parse((await notary.get(FROM_THE_START)).body);

  it('starts empty, with no receipt', async () => {
    expect(await ledgerOf(await signUp(server))).toMatchObject({ items: [], receipt: null, lastSeq: 0 });
  });

  it('chains entries and corrections, and signs the head with a published key', async () => {
    const notary = await establishedNotary(server);
    const reply = syncReply.parse((await sync(notary, [newEntry(2), newEntry(3)])).body);
    const { items, receipt } = await ledgerOf(notary);

    expect(items).toMatchObject([
      {
        position: 1,
        kind: 'entry',
        seq: 1,
        sealed: notary.entry.sealed,
        receivedAt: server.now().toISOString(),
      },
      { position: 2, kind: 'correction', seq: 1, ...notary.correction },
      { ...reply.items[0], position: 3, seq: 2 },
      { ...reply.items[1], position: 4, seq: 3 },
    ]);
    const link = items.reduce(
      (previous, item) => hash('sha256', linkInput(previous, item)),
      EMPTY_LEDGER.link,
    );
    expect(receipt).toEqual({ ...reply.receipt, notaryId: notary.notaryId, position: 4, link });
    const keys = (await clientOf(server).get('/keys')).body;
    for (const cryptography of [nodeCryptography, webCryptography]) {
      expect(isSignedBy(cryptography, keys, receipt)).toBe(true);
      expect(isSignedBy(cryptography, keys, { ...receipt, position: 3 })).toBe(false);
    }
  });

  it('answers what is sent again with its stored number, and takes the new entries behind it', async () => {
    const notary = await establishedNotary(server);
    const { body } = await sync(notary, [{ ...notary.entry, seq: 7 }, newEntry(2)]);
    expect(body.items).toMatchObject([
      { seq: 1, position: 1 },
      { seq: 2, position: 3 },
    ]);

    const again = await notary.post(`/entries/${notary.entry.id}/corrections`, notary.correction);
    expect(syncReply.parse(again.body)).toMatchObject({ items: [{ position: 2 }], receipt: { position: 3 } });
  });

  it.each([1, 3])(
    'refuses number %i when 2 is next, and names the entry and the free number',
    async (seq) => {
      const entry = newEntry(seq);
      const reply = await sync(await establishedNotary(server), entry);
      expect(reply).toMatchObject(refused(409, 'seq_taken', { id: entry.id, nextSeq: 2 }));
    },
  );

  it('takes nothing on trust from a sender who names its last link', async () => {
    const notary = await establishedNotary(server);
    const [first, last] = (await ledgerOf(notary)).items;
    const syncOn = ({ position, link }, body) =>
      notary.post(`/entries/sync?position=${position}&link=${link}`, body);

    for (const [base, body, reply] of [
      [last, newEntry(1), refused(409, 'seq_taken', { nextSeq: 2 })],
      [last, newEntry(3), refused(409, 'seq_taken', { nextSeq: 2 })],
      [last, [newEntry(1), newEntry(3)], refused(409, 'seq_taken', { nextSeq: 2 })],
      [last, newEntry(2, { id: notary.entry.id }), refused(403, 'immutable')],
      [last, newEntry(2, { images: { signatureKey: randomUUID() } }), refused(422, 'media_missing')],
      [last, { ...notary.entry, seq: 2 }, { body: { items: [{ seq: 1 }], receipt: { position: 2 } } }],
      [{ ...last, position: 3 }, newEntry(2), refused(409, 'forked')],
      [{ ...last, position: 2 ** 31 - 1 }, newEntry(2), refused(400, 'invalid')],
      [{ ...last, link: randomHex() }, newEntry(2), refused(409, 'forked')],
      [last, newEntry(2), { body: { items: [{ seq: 2, position: 3 }] } }],
      [first, newEntry(3), { body: { items: [{ seq: 3, position: 4 }] } }],
    ]) {
      expect(await syncOn(base, body)).toMatchObject(reply);
    }
  });

  it('refuses other content under a known id', async () => {
    const notary = await establishedNotary(server);
    const { entry, correction } = notary;
    const second = newEntry(2);
    await sync(notary, second);

    for (const [path, body] of [
      ['/entries/sync', { ...entry, hash: randomHex() }],
      ['/entries/sync', newEntry(3, correction)],
      [`/entries/${entry.id}/corrections`, { ...correction, hash: randomHex() }],
      [`/entries/${entry.id}/corrections`, entry],
      [`/entries/${second.id}/corrections`, correction],
    ]) {
      expect(await notary.post(path, body)).toMatchObject(refused(403, 'immutable', { id: body.id }));
    }
  });

  it.each(['PUT', 'PATCH', 'DELETE'])('refuses to %s an entry, a correction or an image', async (method) => {
    const { send, entry, correction, image } = await establishedNotary(server);
    const path = `/entries/${entry.id}`;
    for (const each of [path, `${path}/corrections/${correction.id}`, `/media/${image.key}`]) {
      expect(await send(method, each, Buffer.alloc(40))).toMatchObject(refused(403, 'immutable'));
    }
  });

  it.each(['signatureKey', 'thumbprintKey', 'idPhotoKey'])(
    'takes none of a batch that lacks a %s',
    async (name) => {
      const notary = await signUp(server);
      const key = randomUUID();
      const entry = newEntry(2, { images: { [name]: key } });
      const reply = await sync(notary, [newEntry(1), entry]);
      expect(reply).toMatchObject(refused(422, 'media_missing', { id: entry.id, keys: [key] }));
      expect(await ledgerOf(notary)).toMatchObject({ items: [], receipt: null, lastSeq: 0 });
    },
  );

  it('asks in the feed for the images that an entry came without, until they arrive', async () => {
    const notary = await establishedNotary(server);
    const key = randomUUID();
    await sync(
      notary,
      [2, 3].map((seq) => newEntry(seq, { awaitedImages: [key, notary.image.key] })),
    );
    expect((await ledgerOf(notary)).awaitedImages).toEqual([key]);
    expect((await ledgerOf(await signUp(server))).awaitedImages).toEqual([]);

    await notary.put(`/media/${key}`, Buffer.alloc(40));
    expect((await ledgerOf(notary)).awaitedImages).toEqual([]);
  });

  it('gives a number to one of the devices that race for it, and loses no correction meanwhile', async () => {
    const notary = await establishedNotary(server);
    const correct = () => notary.post(`/entries/${notary.entry.id}/corrections`, newCorrection());
    const replies = await Promise.all([1, 2, 3, 4].flatMap(() => [sync(notary, newEntry(2)), correct()]));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409, 409, 409]);
    expect((await ledgerOf(notary)).items.map(({ position }) => position)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('stores once an entry that races itself', async () => {
    const [notary, entry] = [await signUp(server), newEntry(1)];
    const replies = await Promise.all([1, 2, 3].map(() => sync(notary, entry)));
    expect(replies.map(({ body }) => body.receipt.position)).toEqual([1, 1, 1]);
  });

  it('finds an entry with its corrections, and nothing under any other id', async () => {
    const { get, post, entry, correction } = await establishedNotary(server);
    const second = newCorrection();
    await post(`/entries/${entry.id}/corrections`, second);
    const found = encryptedEntry.parse((await get(`/entries/${entry.id}`)).body);
    expect(found).toMatchObject({ sealed: entry.sealed, corrections: [correction, second] });
    expect((await get('/entries')).body).toEqual({ entries: [found], more: false });

    for (const id of [randomUUID(), correction.id]) {
      expect((await get(`/entries/${id}`)).status).toBe(404);
      expect((await post(`/entries/${id}/corrections`, newCorrection())).status).toBe(404);
    }
  });

  it('feeds from a cursor, and reports a fork when it has no such link', async () => {
    const notary = await establishedNotary(server);
    const { items, receipt } = await ledgerOf(notary);
    expect((await feedAfter(notary, EMPTY_LEDGER, 0)).body).toMatchObject({ items: [], receipt, lastSeq: 1 });
    expect((await feedAfter(notary, EMPTY_LEDGER, 1)).body).toMatchObject({
      items: [items[0]],
      receipt,
      lastSeq: 1,
    });
    expect((await feedAfter(notary, items[0])).body).toMatchObject({
      items: [items[1]],
      receipt,
      lastSeq: 1,
    });
    expect((await feedAfter(notary, items[1])).body).toMatchObject({ items: [], receipt, lastSeq: 1 });

    for (const position of [0, 1, 2, 3]) {
      expect(await feedAfter(notary, { position, link: randomHex() })).toMatchObject(refused(409, 'forked'));
    }
  });

  it('stops a page of large records near 5 MB', async () => {
    const notary = await signUp(server);
    const sealed = randomCiphertext(1_000_029);
    for (const seq of [1, 2, 3, 4, 5]) await sync(notary, newEntry(seq, { sealed }));
    const { items, receipt } = await ledgerOf(notary);
    const { entries, more } = (await notary.get('/entries')).body;
    expect([items.length, receipt.position, entries.length, more]).toEqual([4, 5, 4, true]);
  });

  it('counts corrections toward a page’s size, and gives an entry’s many in parts', async () => {
    const { get, post } = await signUp(server);
    const [first, second, third] = [1, 2, 3].map((seq) => newEntry(seq));
    const sent = Array.from({ length: 6 }, () => ({
      ...newCorrection(),
      sealed: randomCiphertext(1_000_000),
    }));
    await post('/entries/sync', [first, second, third]);
    for (const correction of sent) await post(`/entries/${second.id}/corrections`, correction);

    const outline = ({ seq, corrections, moreCorrections }) => [seq, corrections.length, moreCorrections];
    const pageAfter = async (seq) => {
      const { entries, more } = (await get(`/entries?after=${seq}`)).body;
      return [...entries.map(outline), more];
    };
    expect(await pageAfter(4)).toEqual([[3, 0, undefined], true]);
    expect(await pageAfter(3)).toEqual([[2, 4, true], true]);
    expect(await pageAfter(2)).toEqual([[1, 0, undefined], false]);
    const { corrections, moreCorrections } = (await get(`/entries/${second.id}?after=7`)).body;
    expect([corrections.map(({ id }) => id), moreCorrections]).toEqual([[sent[4].id, sent[5].id], undefined]);
  });
}
