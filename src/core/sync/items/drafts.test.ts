import { randomUUID } from 'node:crypto';

import { saveSignature } from '../../capture/save-signing';
import { JANE, read, titled } from '../../rules/draft/__tests__/drafts';
import { discardDraft } from '../../rules/draft/discard';
import { HAND_OVER, handOver } from '../../rules/draft/signer-mode';
import { unrecordedFields } from '../../rules/draft/unrecorded';
import { loseReply, on } from '../__tests__/office';
import {
  draftsOn,
  edit,
  heldBy,
  id,
  note,
  onServer,
  phone,
  place,
  shareDraft,
  sign,
  stateOn,
  submit,
  syncBoth,
  tablet,
} from '../__tests__/shared-draft';

const { server } = shareDraft();

const INK = {
  asDrawn: () => [
    [
      { x: 0, y: 0 },
      { x: 90, y: 30 },
    ],
  ],
  getState: () => ({}),
};

test('a draft prepared on a tablet is finished on the phone, and only its entry’s images stay', async () => {
  const images = await sign(phone);
  await syncBoth();
  expect(await heldBy(tablet, images)).toBe(2);

  await submit(phone);
  await syncBoth();
  expect([await draftsOn(tablet), (await stateOn(tablet)).gone]).toEqual([[], true]);
  await edit(tablet, note('Too late'));
  expect(await draftsOn(tablet)).toEqual([]);
  expect(await onServer(images)).toBe(2);
  const attached = 'SELECT key FROM attachments WHERE notary_id = $1';
  expect(await server().database.query(attached, [phone.journal.notaryId])).toEqual([]);
});

test.each([
  ['kind of act', (draft) => ({ ...draft, actType: 'apostille' })],
  ['role', (draft) => ({ ...draft, people: [{ ...draft.people[0], role: 'chaperone' }] })],
  ['layout', ({ people, ...draft }) => ({ ...draft, parties: people })],
])('a draft with a newer app’s %s waits for an update, and the others stay in use', async (_what, change) => {
  await tablet.journal.drafts.save({ ...change(await tablet.journal.drafts.find(id)), id: randomUUID() });
  await syncBoth();
  expect([await draftsOn(phone), phone.notices()]).toEqual([
    ['Grant Deed, unsigned, Side door'],
    ['Update Sealbook'],
  ]);
});

test('typing sends nothing until a pause, a signature goes at once, and neither waits for the network', async () => {
  phone.journal.sync.start();
  await phone.roundEnds();
  const writes = () =>
    phone.line.requests.filter(({ method, path }) => method === 'POST' && path.startsWith('/items'));
  for (const text of ['R', 'Ri', 'Rin', 'Ring']) {
    await edit(phone, note(text));
    phone.device.clock.advance(2_000);
  }
  expect(writes()).toHaveLength(0);
  phone.device.clock.advance(1_000);
  await phone.roundEnds();
  expect(writes()).toHaveLength(1);

  const asked = new Promise((resolve) => (phone.line.meddle = () => new Promise(resolve)));
  await sign(phone);
  await asked;
  await edit(phone, note('Ring twice'));
  expect(await draftsOn(phone)).toEqual(['Grant Deed, signed, Ring twice']);
});

test('an open editor takes in the other device’s changes, and keeps its own', async () => {
  await edit(tablet, place('Hospital'), titled('Affidavit'));
  await edit(phone, note('Front door'), titled('Will'));
  phone.line.meddle = on('POST /items', loseReply, 1);
  await phone.journal.sync.now();
  await edit(phone, note('Back door'));
  await syncBoth();
  for (const device of [tablet, phone]) {
    const { draft } = await stateOn(device);
    expect(draft.typed).toEqual({ place: 'Hospital', notes: 'Back door' });
    expect(draft.documents.map(({ typed }) => typed.title).sort()).toEqual([
      'Affidavit',
      'Grant Deed',
      'Will',
    ]);
    expect([await device.journal.drafts.list(), device.notices()]).toEqual([[draft], []]);
  }
});

test('where both changed the same field, each version is kept whole, with its images', async () => {
  const images = await sign(phone);
  await syncBoth();
  await edit(tablet, note('Upstairs'));
  await edit(phone, note('Downstairs'));
  await syncBoth();
  expect(await draftsOn(tablet)).toEqual(['Grant Deed, signed, Downstairs', 'Grant Deed, signed, Upstairs']);
  expect(phone.notices()).toEqual(['A draft has two versions']);

  await submit(phone);
  const [other] = await phone.journal.drafts.list();
  expect(other.versionOf).toBe(id);
  await discardDraft(phone.journal, other.id);
  expect(await heldBy(phone, images)).toBe(2);
});

test('a document added elsewhere never comes under a signature, and does not cost it', async () => {
  await edit(tablet, titled('Power of Attorney'));
  await sign(phone);
  await syncBoth();
  expect(await draftsOn(tablet)).toEqual([
    'Grant Deed, Power of Attorney, unsigned, Side door',
    'Grant Deed, signed, Side door',
  ]);
  expect((await stateOn(phone)).draft.people[0].signing).toBeDefined();
});

test('a document that arrives while the signer holds the phone is not signed for', async () => {
  const { journal, device } = phone;
  await handOver(journal, {
    draftId: id,
    personId: JANE,
    name: 'Jane',
    role: 'signer',
    documents: [],
    thumbprint: 'off',
  });
  const signInSignerMode = () => saveSignature(journal, device.clock, journal.device.read(HAND_OVER), INK);
  await edit(tablet, note('Upstairs'));
  await syncBoth();
  await signInSignerMode();
  await syncBoth();

  await edit(tablet, titled('Power of Attorney'));
  await syncBoth();
  await expect(signInSignerMode()).rejects.toThrow('The entry has changed');
  expect(await draftsOn(phone)).toEqual(['Grant Deed, Power of Attorney, unsigned, Upstairs']);
});

test('a draft that was signed here outlives its deletion elsewhere, whole', async () => {
  await discardDraft(tablet.journal, id);
  const images = await sign(phone);
  await syncBoth();
  expect([await draftsOn(tablet), await heldBy(tablet, images)]).toEqual([
    ['Grant Deed, signed, Side door'],
    2,
  ]);
});

test('two phones that finish one draft keep both entries, and say so until one is voided', async () => {
  await sign(phone);
  await syncBoth();
  const made = [await submit(tablet), await submit(phone)];
  await syncBoth();
  const entries = made.map(({ record }, at) => ({ id: record.id, seq: at + 1 }));
  for (const { journal } of [tablet, phone])
    expect(await journal.drafts.twins()).toEqual([{ draftId: id, entries }]);

  await phone.journal.correct(entries[1].id, { text: 'Recorded twice.', void: true });
  await syncBoth();
  expect([await tablet.journal.drafts.twins(), await draftsOn(tablet)]).toEqual([[], []]);
});

test('a draft that was changed here after another phone submitted it can still be finished', async () => {
  await sign(tablet);
  await syncBoth();
  await submit(tablet);
  await edit(phone, note('Second copy'));
  await syncBoth();
  expect(await submit(phone)).toMatchObject({ seq: 2, record: { notes: 'Second copy' } });
  expect(await phone.journal.drafts.twins()).toHaveLength(1);
  await phone.journal.drafts.keepTwins(id);
  expect(await phone.journal.drafts.twins()).toEqual([]);
});

test('switching Notes off and on elsewhere leaves them in the draft, and admits no new ones meanwhile', async () => {
  const { template } = tablet.journal.settings.getState();
  const without = template.map((field) => ({
    ...field,
    enabled: field.enabled && !['notes', 'place'].includes(field.key),
  }));
  await stateOn(phone);
  await tablet.journal.saveSetting('template', without);
  await syncBoth();
  await edit(phone, place('Hospital'), titled('Will'));
  const { draft } = await stateOn(phone);
  expect([draft.typed, unrecordedFields(draft, without)]).toEqual([{ notes: 'Side door' }, ['Notes']]);
  expect(read(draft, { template: without }).content.notes).toBeUndefined();

  await tablet.journal.saveSetting('template', template);
  await syncBoth();
  expect(await draftsOn(tablet)).toEqual(['Grant Deed, Will, unsigned, Side door']);
  expect(unrecordedFields(draft, template)).toBeUndefined();
});
