import { accessOf } from '../../dev/node/access';
import { startMemoryServer } from '../../dev/server/memory/start';
import { fromUtf8 } from '../../src/core/bytes';
import { decodeRecord } from '../../src/core/formats/records/decode';
import { tokenizer } from '../../src/core/formats/search/tokens';
import { entryUploadOf } from '../../src/core/model/uploads';
import { recordsWithEveryField } from '../../src/core/output/archive/__tests__/every-field';
import { openOffice } from '../../src/core/sync/__tests__/office';
import { imageKeysOf } from '../journal/uploads';

const { newPhone } = openOffice(startMemoryServer);

it('is told of every image that a record can hold, since any other would expire', async () => {
  const { keys } = await accessOf((await newPhone()).device);
  const encrypting = { keys, tokens: tokenizer(keys.search) };
  let images = 0;
  for (const { bytes, hash } of recordsWithEveryField().filter(
    ({ kind, seq }) => kind === 'entry' && seq <= 50,
  )) {
    const held = fromUtf8(bytes).match(/[\da-f-]{36}(?=","sha256")/g) ?? [];
    const { record } = decodeRecord(bytes);
    if (!record) continue;
    const upload = await entryUploadOf(encrypting, { record, bytes, hash }, 1, held);
    expect(imageKeysOf(upload).sort()).toEqual(held.sort());
    images += held.length;
  }
  expect(images).toBeGreaterThan(100);
});
