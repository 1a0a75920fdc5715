import { randomUUID } from 'node:crypto';

import { printGiven, saveNoThumbprint, saveSignature, saveThumbprint } from './save-signing';
import { createInkStore } from './signature/ink';
import { nodeDevice } from '../../../dev/node/devices';
import { journalOn } from '../../../dev/node/journal';
import { saveCommission } from '../account/setup';
import { JANE, JANES_ID, scan, titled } from '../rules/draft/__tests__/drafts';
import { openDraft } from '../rules/draft/open-draft';
import { HAND_OVER, handOver } from '../rules/draft/signer-mode';

const PRINT = {
  bytes: Uint8Array.of(1, 2, 3),
  type: 'image/png',
  finger: 'left_thumb',
  consentedAt: '2027-01-07T20:00:00.000Z',
};

let device, journal, open;
beforeEach(async () => {
  device = nodeDevice({});
  journal = await journalOn(device);
  await saveCommission(journal, { fullName: 'Nora Quill', state: 'CA' });
  open = await openDraft(journal, randomUUID());
  open.change(scan(JANE, JANES_ID));
  open.change(titled('Grant Deed'));
});
afterEach(() => journal.close().finally(device.discard));

const draft = () => open.state.getState().draft;

async function sign() {
  await open.save();
  await handOver(journal, {
    draftId: draft().id,
    personId: JANE,
    name: 'Jane',
    role: 'signer',
    documents: [],
    thumbprint: 'required',
  });
  const turn = journal.device.read(HAND_OVER);
  const ink = createInkStore();
  ink.setState({
    strokes: [
      [
        { x: 0, y: 0 },
        { x: 90, y: 40 },
      ],
    ],
  });
  await saveSignature(journal, device.clock, turn, ink);
  return turn;
}

test('a print outlasts an unlock before Done, a new document and a new signature', async () => {
  await saveThumbprint(journal, await sign(), PRINT);
  await journal.device.write(HAND_OVER, undefined);
  open.change(titled('Quitclaim Deed'));
  expect(draft().people[0].signing).toBeUndefined();

  const { image, finger } = await printGiven(journal, await sign());
  expect(finger).toBe('left_thumb');
  expect([...(await journal.images([image])).get(image.key)]).toEqual([1, 2, 3]);
});

test('a save that ends after the unlock does not start signer mode again', async () => {
  const turn = await sign();
  await journal.device.write(HAND_OVER, undefined);
  await saveNoThumbprint(journal, turn, 'Physically unable');
  expect(draft().people[0].noThumbprintReason).toBe('Physically unable');
  expect(journal.device.read(HAND_OVER)).toBeUndefined();
});
