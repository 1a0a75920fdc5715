import { snapshotNotary } from '../../../../dev/server/rollback';
import { imagesIn } from '../../model/items/values';
import { discardDraft } from '../../rules/draft/discard';
import { dropRequest, on } from '../__tests__/office';
import {
  draftsOn,
  heldBy,
  id,
  onServer,
  phone,
  shareDraft,
  sign,
  stateOn,
  submit,
  syncBoth,
  tablet,
} from '../__tests__/shared-draft';

const { newPhone, server } = shareDraft();

test('a signed draft outlives a phone that is lost before its entry is sent', async () => {
  const images = await sign(phone);
  await phone.sync();
  await submit(phone);
  phone.line.meddle = on('POST /entries', dropRequest);
  await phone.journal.sync.now();

  const replacement = await newPhone(tablet);
  await replacement.sync();
  expect(imagesIn((await submit(replacement)).record)).toEqual(expect.arrayContaining(images));
});

test('an attachment that was cut off counts as unsent, and is sent again after a restore from backup', async () => {
  const restore = await snapshotNotary(server().database, phone.journal.notaryId);
  const images = await sign(phone);
  phone.line.meddle = on('PUT /attachments', dropRequest);
  await phone.journal.sync.now();
  await tablet.sync();
  await phone.relaunch();
  expect([phone.status().unsyncedChanges, await heldBy(tablet, images)]).toEqual([2, 0]);

  phone.line.meddle = undefined;
  await syncBoth();
  await restore();
  await tablet.sync();
  expect([phone.status().unsyncedChanges, await onServer(images)]).toEqual([0, 2]);
});

test('a draft whose images are still on their way says so, and Submit fetches them once they are sent', async () => {
  await sign(phone);
  phone.line.meddle = on('PUT /attachments', dropRequest, 1);
  await phone.journal.sync.now();
  await tablet.sync();
  await expect(submit(tablet)).rejects.toThrow('hasn’t reached this phone');
  await phone.sync();
  expect((await submit(tablet)).seq).toBe(1);
});

test('a phone keeps the images of a draft that became an entry elsewhere, though it hears of the draft first', async () => {
  const images = await sign(phone);
  await syncBoth();
  await submit(phone);
  await phone.sync();
  tablet.line.meddle = on('GET /ledger', dropRequest, 1);
  await tablet.journal.sync.now();
  await tablet.sync();
  await tablet.relaunch();
  expect(await heldBy(tablet, images)).toBe(2);
});

test('an entry that is sent back without its images takes them from its draft in the backup', async () => {
  const images = await sign(phone);
  await phone.sync();
  const restore = await snapshotNotary(server().database, phone.journal.notaryId);
  await submit(phone);
  await phone.sync();
  await tablet.sync();

  await restore();
  tablet.line.meddle = on('POST /entries', dropRequest, 1);
  await tablet.journal.sync.now();
  await tablet.sync();
  expect([await onServer(images), await draftsOn(tablet)]).toEqual([2, []]);
});

test('a deleted draft’s images leave the server and the other device, and Undo brings them back', async () => {
  const images = await sign(phone);
  await syncBoth();
  const undo = await discardDraft(tablet.journal, id);
  await syncBoth();
  expect([await onServer(images), await heldBy(phone, images), await draftsOn(phone)]).toEqual([0, 0, []]);

  await undo();
  await syncBoth();
  const { draft, gone } = await stateOn(phone);
  expect([gone, await heldBy(phone, imagesIn(draft))]).toEqual([false, 2]);
});
