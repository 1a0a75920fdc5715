import { randomCiphertext, refused, signUp } from '../client';

export function settingContract(server) {
  it.each(['profile', 'template', 'packages'])(
    'saves the %s, and answers a repeat the same',
    async (name) => {
      const notary = await signUp(server);
      for (const baseRevision of [0, 1]) {
        const [revision, sealed] = [baseRevision + 1, randomCiphertext()];
        const save = async () => (await notary.put(`/settings/${name}`, { baseRevision, sealed })).body;
        expect([await save(), await save()]).toEqual([{ revision }, { revision }]);
        expect((await notary.get('/settings')).body).toEqual({ [name]: { revision, sealed } });
      }
    },
  );

  it('refuses a device that is behind or ahead', async () => {
    const notary = await signUp(server);
    const save = (baseRevision) =>
      notary.put('/settings/template', { baseRevision, sealed: randomCiphertext() });
    expect(await save(3)).toMatchObject(refused(409, 'stale_revision', { revision: 0 }));

    const race = await Promise.all([save(0), save(0)]);
    expect(race.map(({ status }) => status).sort()).toEqual([200, 409]);
    for (const base of [0, 2, 2 ** 31 - 1]) {
      expect(await save(base)).toMatchObject(refused(409, 'stale_revision', { revision: 1 }));
    }
  });
}
