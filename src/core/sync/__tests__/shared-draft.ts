import { randomUUID } from 'node:crypto';

import { dropRequest, openOffice } from './office';
import { startScratchServer } from '../../../../dev/server/start';
import { toUtf8 } from '../../bytes';
import { JANE, JANES_ID, read, scan, titled, TODAY } from '../../rules/draft/__tests__/drafts';
import { addSigning } from '../../rules/draft/coverage';
import { openDraft } from '../../rules/draft/open-draft';
import { changePerson } from '../../rules/draft/person-edits';
import { entrySlot } from '../../rules/draft/slots';

export const [note, place] = [entrySlot('notes').write, entrySlot('place').write];
const NOW = `${TODAY}T15:00:00.000Z`;

export let id, tablet, phone;

/** An office where, before each test, one draft is on both a notary's tablet and their phone. */
export function shareDraft() {
  const office = openOffice(startScratchServer);
  beforeEach(async () => {
    id = randomUUID();
    tablet = await office.newPhone();
    phone = await office.newPhone(tablet);
    await edit(tablet, scan(JANE, JANES_ID), titled('Grant Deed'), note('Side door'));
    await syncBoth();
  });
  return office;
}

export const syncBoth = () =>
  [tablet, phone, tablet].reduce((done, each) => done.then(each.sync), Promise.resolve());
export const stateOn = async ({ journal }) => {
  const open = await openDraft(journal, id);
  await open.save();
  return open.state.getState();
};

export async function edit({ journal }, ...edits) {
  const open = await openDraft(journal, id);
  edits.forEach(open.change);
  await open.save();
}

export async function sign(device) {
  const add = (text, type) => device.journal.drafts.addImage(id, toUtf8(text), type);
  const [signature, image] = [await add('<svg/>', 'image/svg+xml'), await add('print', 'image/png')];
  const thumbprint = { image, finger: 'right_thumb', consentedAt: NOW };
  await edit(
    device,
    addSigning(JANE, { signature, signedAt: NOW }),
    changePerson(JANE, () => ({ thumbprint })),
  );
  return [signature, image];
}

export const submit = async ({ journal }) => journal.submit(read(await journal.drafts.find(id)).content);
export const onServer = async (images) => (await (await tablet.viewer()).images(images)).size;

export async function heldBy({ journal, line }, images) {
  line.meddle = dropRequest;
  const held = await journal.images(images).catch(() => new Map());
  line.meddle = undefined;
  return held.size;
}

/** Such as "Grant Deed, signed, Side door". */
export const draftsOn = async ({ journal }) =>
  (await journal.drafts.list())
    .map(({ documents, people, typed }) =>
      [
        ...documents.map((each) => each.typed.title),
        people[0].signing ? 'signed' : 'unsigned',
        typed.notes,
      ].join(', '),
    )
    .sort();
