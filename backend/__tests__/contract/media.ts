import { randomBytes, randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { newEntry, randomCiphertext, refused, signUp } from '../client';

export function mediaContract(server) {
  const newImage = (bytes) => ({ key: randomUUID(), sealed: randomCiphertext(bytes) });
  const fetchBatch = async (images) =>
    (await notary.get(`/media?keys=${images.map(({ key }) => key)}`)).body.images;

  let notary;
  beforeAll(async () => (notary = await signUp(server)));

  it('takes the same bytes any number of times, and never others', async () => {
    const [key, bytes] = [randomUUID(), randomBytes(3000)];
    const path = `/media/${key}`;
    expect(await notary.get(path)).toMatchObject(refused(404, 'not_found'));
    const replies = await Promise.all([notary.put(path, bytes), notary.put(path, bytes)]);
    expect(replies).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(await notary.put(path, randomBytes(3000))).toMatchObject(refused(403, 'immutable', { key }));
    expect((await notary.get(path)).body).toEqual(bytes);
  });

  it('returns those of a batch that it has, in the order asked', async () => {
    const [a, b, c] = [29, 5000, 300].map(newImage);
    expect((await notary.post('/media', { images: [a, b] })).status).toBe(204);
    expect((await notary.post('/media', { images: [c, b, a] })).status).toBe(204);
    expect(await fetchBatch([b, newImage(40), c, a])).toEqual([b, c, a]);
  });

  it('names the changed image of a batch, and keeps the rest', async () => {
    const [stored, fresh] = [100, 200].map(newImage);
    await notary.post('/media', { images: [stored] });
    const reply = await notary.post('/media', {
      images: [{ ...stored, sealed: randomCiphertext(100) }, fresh],
    });
    expect(reply).toMatchObject(refused(403, 'immutable', { key: stored.key }));
    expect(await fetchBatch([stored, fresh])).toEqual([stored, fresh]);
  });

  it('takes an empty batch, and refuses one that names an image twice', async () => {
    const image = newImage(40);
    expect((await notary.post('/media', { images: [] })).status).toBe(204);
    expect((await notary.post('/media', { images: [image, image] })).status).toBe(400);
  });

  it('removes an image that no entry has named within a week, and no other', async () => {
    const [signature, thumbprint, photo, awaited, late, unnamed, recent] = Array(7).fill(40).map(newImage);
    const named = [signature, thumbprint, photo, awaited, late];
    const afterDays = (days) => (server.passTime(days * millisecondsInDay), server.upkeep());
    const images = { signatureKey: signature.key, thumbprintKey: thumbprint.key, idPhotoKey: photo.key };
    await notary.post('/media', { images: [...named, unnamed] });
    await notary.post('/entries/sync', newEntry(1, { images, awaitedImages: [awaited.key] }));
    const neighbor = await signUp(server);
    await neighbor.post('/media', { images: [unnamed] });
    await neighbor.post('/entries/sync', newEntry(1, { images: { signatureKey: unnamed.key } }));

    await afterDays(6);
    await notary.post('/entries/sync', newEntry(2, { images: { signatureKey: late.key } }));
    await notary.post('/media', { images: [recent] });
    await afterDays(2);
    expect(await fetchBatch([...named, unnamed, recent])).toEqual([...named, recent]);
    expect((await neighbor.get(`/media/${unnamed.key}`)).status).toBe(200);

    const entry = newEntry(3, { images: { signatureKey: unnamed.key } });
    expect(await notary.post('/entries/sync', entry)).toMatchObject(refused(422, 'media_missing'));
    await notary.post('/media', { images: [unnamed] });
    await notary.post('/entries/sync', entry);
    await afterDays(30);
    expect(await fetchBatch([...named, unnamed, recent])).toEqual([...named, unnamed]);
  });

  it('takes the largest image either way, and no larger', async () => {
    const [largest, small] = [5_000_033, 40].map(newImage);
    expect((await notary.post('/media', { images: [largest, small] })).status).toBe(204);
    expect((await notary.put(`/media/${largest.key}`, Buffer.from(largest.sealed, 'base64'))).status).toBe(
      204,
    );
    expect((await notary.put(`/media/${randomUUID()}`, Buffer.alloc(5_000_034))).status).toBe(413);
    expect((await fetchBatch([largest, small])).map(({ key }) => key)).toEqual([largest.key]);
  });
}
