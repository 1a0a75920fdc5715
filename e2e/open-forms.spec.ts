import { randomUUID } from 'node:crypto';

import { fill, openSetting, tap } from './support/controls';
import { expect, panel, test } from './support/fixtures';
import { draw } from './support/signing';
import { PAPER_BOOK } from '../src/core/model/earlier';
import { OFFICE } from '../src/core/model/office';

test.use({ state: 'IL' });

test('an open form saves only what was changed in it, whatever another phone saved meanwhile', async ({
  notary,
  openPhone,
}) => {
  const { items, notaryId, saveSetting, settings } = notary.journal;
  const closing = { id: randomUUID(), name: 'Closing', documents: [{ title: 'Note' }] };
  const book = { id: randomUUID(), name: 'Green book', from: '2019-01-01', keptAt: 'Safe' };
  await saveSetting('packages', [closing]);
  await items.save(PAPER_BOOK, book);
  const phone = await openPhone();
  async function arrives(text) {
    await notary.sync();
    await panel(phone).leaveFor(0);
    await expect.poll(panel(phone).dumpDatabase).toContain(text);
  }
  const synced = (read) => expect.poll(() => notary.sync().then(read));

  await openSetting(phone, 'Title page');
  await fill(phone, { 'Office address': '1 Lake St' });
  await draw(phone);
  const earlier = { id: '2020-01-01', address: '9 Elm St' };
  await items.save(OFFICE, { id: notaryId, addresses: [earlier], abbreviations: 'DT: deed of trust' });
  await arrives('9 Elm St');
  await tap(phone, 'Save');
  await synced(() => items.find(OFFICE, notaryId)).toMatchObject({
    addresses: [{ address: '1 Lake St' }, earlier],
    abbreviations: 'DT: deed of trust',
  });

  await phone.goto(`/settings/packages/${closing.id}`);
  await fill(phone, { 'Package name': 'Acme closing' });
  const documents = [{ title: 'Gift Affidavit' }];
  await saveSetting('packages', [{ ...closing, documents }]);
  await arrives('Gift Affidavit');
  await tap(phone, 'Save package');
  await synced(() => settings.getState().packages).toEqual([{ ...closing, name: 'Acme closing', documents }]);

  await phone.goto('/settings/earlier-journals');
  await tap(phone, /Green book/);
  await fill(phone, { Name: 'Book 1' });
  await items.save(PAPER_BOOK, { ...book, keptAt: 'County clerk' });
  await arrives('County clerk');
  await tap(phone, 'Save');
  await synced(() => items.find(PAPER_BOOK, book.id)).toEqual({
    ...book,
    name: 'Book 1',
    keptAt: 'County clerk',
  });
});
