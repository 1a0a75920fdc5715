import { randomUUID } from 'node:crypto';

import { accessOf } from './access';
import type { NodeDevice } from './devices';
import { toBase64, toUtf8 } from '../../src/core/bytes';
import { encrypt, type EncryptedAs } from '../../src/core/formats/encryption/envelope';
import { hashOf } from '../../src/core/formats/encryption/hash';
import { canonicalBytes } from '../../src/core/formats/ledger/canonical';
import { EMPTY_LEDGER } from '../../src/core/formats/ledger/chain';
import { fetchFeed, sendImages } from '../../src/core/sync/api/journal-requests';

interface Written {
  id: string;
  hash: string;
}

/** A made-up later release on another of the notary's phones. It writes whatever it is given. */
export async function newerApp(device: NodeDevice) {
  const access = await accessOf(device);
  const { api, keys, notaryId } = access;

  async function write(path: string, content: object, listing: object, envelope?: number) {
    const record = { format: 3, notaryId, ...content, id: randomUUID() };
    const bytes = canonicalBytes(record);
    const [key] = keys.content;
    const header = envelope ? Uint8Array.of(envelope) : key.header;
    const sealed = toBase64(await encrypt([{ ...key, header }], record as object as EncryptedAs, bytes));
    const written = { id: record.id, hash: await hashOf(access, bytes) };
    await api.send('POST', path, { body: { ...listing, ...written, sealed } });
    return { ...written, bytes, sealed };
  }

  return {
    async image(type: string) {
      const key = randomUUID();
      const plain = toUtf8(`A picture of ${key}`);
      await sendImages(access, [
        { key, sealed: await encrypt(keys.content, { kind: 'image', id: key }, plain) },
      ]);
      return { key, type, sha256: await hashOf(access, plain) };
    },

    async entry(content: object, envelope?: number) {
      const localDate = '2026-03-09';
      const listing = {
        seq: (await fetchFeed(api, EMPTY_LEDGER, 0)).lastSeq + 1,
        signers: [{ id: randomUUID(), signatureKey: null, thumbprintKey: null, idPhotoKey: null }],
        ...{ localDate, documents: [], searchTokens: [] },
      };
      return write('/entries/sync', { kind: 'entry', localDate, ...content }, listing, envelope);
    },

    correct: ({ id, hash }: Written, content: object, envelope?: number) =>
      write(
        `/entries/${id}/corrections`,
        { kind: 'correction', ...content, entryId: id, entryHash: hash },
        {},
        envelope,
      ),

    other: (kind: string, content: object = {}) => write('/ledger', { kind, ...content }, { kind }),
  };
}
