import { randomBytes, randomUUID } from 'node:crypto';

import { randomCiphertext, refused, signUp } from '../client';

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

  it('takes the largest image either way, and no larger', async () => {
    const [largest, small] = [5_000_029, 40].map(newImage);
    expect((await notary.post('/media', { images: [largest, small] })).status).toBe(204);
    expect((await notary.put(`/media/${largest.key}`, Buffer.from(largest.sealed, 'base64'))).status).toBe(
      204,
    );
    expect((await notary.put(`/media/${randomUUID()}`, Buffer.alloc(5_000_030))).status).toBe(413);
    expect((await fetchBatch([largest, small])).map(({ key }) => key)).toEqual([largest.key]);
  });
}
