import { randomUUID } from 'node:crypto';

import { nodeDevice } from '../../../../dev/node/devices';
import { journalOn } from '../../../../dev/node/journal';
import { saveTemplate } from '../../account/commissions';
import { saveCommission } from '../../account/setup';
import { DEFAULT_TEMPLATE } from '../../model/template';
import { templateFor } from '../states';
import { JANE, JANES_ID, scan } from './__tests__/drafts';
import { openDraft } from './open-draft';
import { entrySlot } from './slots';
import { followTemplate } from './unrecorded';

let device, journal, open;
beforeEach(async () => {
  device = nodeDevice({});
  journal = await journalOn(device);
  await saveCommission(journal, { fullName: 'Nora Quill', state: 'CA' });
  open = await openDraft(journal, randomUUID());
});
afterEach(() => journal.close().finally(device.discard));

const note = entrySlot('notes').write;

test('a burst of keystrokes is stored as its last, and a draft that is emptied goes', async () => {
  const writes = vi.spyOn(journal.drafts, 'save');
  for (const text of ['R', 'Ri', 'Rin', 'Ring']) open.change(note(text));
  await open.save();
  expect(await journal.drafts.list()).toMatchObject([{ typed: { notes: 'Ring' } }]);
  expect(writes.mock.calls.length).toBeLessThanOrEqual(2);

  open.change(note(''));
  await open.save();
  expect(await journal.drafts.list()).toEqual([]);
});

test('a save that fails says so, keeps what was typed and can be tried again', async () => {
  const fullDisk = vi.spyOn(journal.drafts, 'save').mockRejectedValue(new Error('SQLITE_FULL'));
  open.change(note('Ring'));
  await expect(open.save()).rejects.toThrow('could not be saved');
  expect(open.state.getState().saveFailed).toBe(true);

  fullDisk.mockRestore();
  await open.save();
  expect(open.state.getState().saveFailed).toBe(false);
  expect(await journal.drafts.list()).toMatchObject([{ typed: { notes: 'Ring' } }]);
});

test('a field that is switched off leaves a stored draft once the notary agrees', async () => {
  const stored = async () => JSON.stringify(await journal.drafts.list());
  open.change(scan(JANE, JANES_ID));
  await open.save();
  expect(await stored()).toContain(JANES_ID.idNumber);

  await saveTemplate(journal, 'CA', () => templateFor('TX'));
  open.change(followTemplate(DEFAULT_TEMPLATE, templateFor('TX')));
  await open.save();
  expect(await stored()).toContain(JANES_ID.lastName);
  expect(await stored()).not.toContain(JANES_ID.idNumber);
});
