import { randomUUID } from 'node:crypto';

import { choose, openSetting, openTab, send, tap } from './support/controls';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { changeTemplate } from './support/other-phone';
import { rememberingCryptography } from './support/phone-storage';
import { signInNotary } from '../dev/node/notary';
import { correctCommission } from '../src/core/account/commissions';
import { JANE, JANES_ID, scan, titled } from '../src/core/rules/draft/__tests__/drafts';
import { openDraft } from '../src/core/rules/draft/open-draft';
import { entrySlot } from '../src/core/rules/draft/slots';

const note = entrySlot('notes').write;

test('an open draft follows the notary’s other devices, and two entries from it are pointed out', async ({
  notary: tablet,
  server,
  openPhone,
}) => {
  const id = randomUUID();
  const spare = await signInNotary(server.url, tablet, { cryptography: rememberingCryptography() });
  async function edit({ journal }, ...edits) {
    const open = await openDraft(journal, id);
    edits.forEach(open.change);
    await open.save();
  }
  await edit(tablet, scan(JANE, JANES_ID), titled('Grant Deed'), note('Side door'));
  const phone = await openPhone();
  const shows = (text) => expect(phone.getByText(text).filter({ visible: true }).first()).toBeVisible();
  async function syncAll() {
    for (const device of [tablet, spare, tablet]) await device.sync();
    await panel(phone).leaveFor(0);
  }

  await openTab(phone, 'Drafts');
  await phone.getByTestId('draft-card').click();
  await edit(tablet, titled('Boat Bill of Sale'));
  await changeTemplate(tablet, { notes: { enabled: false } });
  await syncAll();
  await shows('Boat Bill of Sale');
  await shows('under Notes');

  await changeTemplate(tablet, { notes: { enabled: true } });
  await syncAll();
  await edit(tablet, note('Upstairs'));
  await edit(spare, note('Downstairs'));
  await changeTemplate(tablet, { address: { enabled: false } });
  await syncAll();
  await shows('This draft has another version');
  await checkScreen(phone, 'draft-changed-elsewhere');
  await tap(phone, 'Open the other');
  await expect(phone).not.toHaveURL(`/draft/${id}`);
  await tap(phone, 'Erase it from this draft');
  await expect(phone.getByText('Your template has changed')).toBeHidden();
  await tap(phone, 'Open the other');
  await shows('under Address');

  for (const device of [tablet, spare]) await device.record({ id, seed: 1 });
  await syncAll();
  await shows('This draft is now entry 2');
  await checkScreen(phone, 'draft-submitted-elsewhere');
  await tap(phone, 'Back');
  await expect(phone.getByTestId('draft-card')).toHaveText([/Other version/]);

  await openTab(phone, 'Journal');
  await shows('Entries 1 and 2 came from one draft');
  await tap(phone, 'Void one, or keep them');
  await checkScreen(phone, 'twin-entries');
  await choose(phone, 'Void entry 2');
  await expect(phone.getByText('came from one draft')).toBeHidden();
  await expect.poll(() => tablet.sync().then(tablet.journal.drafts.twins)).toEqual([]);
  await spare.close();
});

test('a name saved in an open form keeps a date corrected on another phone', async ({ notary, phone }) => {
  await openSetting(phone, /Profile/);
  await tap(phone, 'Correct details');
  const [{ id }] = await notary.journal.commissions();
  const corrected = { ...(await notary.journal.commission()), commissionExpiry: '2061-06-30' };
  await correctCommission(notary.journal, id, corrected);
  await notary.sync();
  await panel(phone).leaveFor(0);
  await expect.poll(panel(phone).dumpDatabase).toContain('2061-06-30');

  await send(phone, { 'Full name': 'Dana Okafor' }, 'Save');
  await expect
    .poll(() => notary.sync().then(notary.journal.commission))
    .toEqual({ ...corrected, fullName: 'Dana Okafor' });
});
