import {
  assignSigner,
  closing,
  edited,
  JANE,
  NURSE,
  ROBERT,
  ROBERTS_ID,
  scan,
  sign,
  titled,
  TODAY,
  walkIn,
} from './__tests__/drafts';
import { signaturesOutdated, withoutOutdatedSignatures } from './coverage';
import { changeDocument, pickActType, removeDocument } from './document-edits';
import { withScan } from './identity';
import { changePerson, removePerson } from './person-edits';
import { documentSlot, entrySlot, personSlot } from './slots';

const outdatedBy = (draft, edit) => signaturesOutdated(edit(draft)).map(({ id }) => id);

const both = closing();
const [deed, affidavit] = both.documents.map(({ id }) => id);
const signed = edited(both, assignSigner(affidavit, ROBERT, false), sign(ROBERT));

test.each([
  ['adding a document', titled('Rider'), [JANE, ROBERT]],
  ['renaming a document of both', documentSlot(deed, 'title').write('Grant Deed'), [JANE, ROBERT]],
  ['renaming a document of one', documentSlot(affidavit, 'title').write('Will'), [JANE]],
  ['giving a signer another document', assignSigner(affidavit, ROBERT, true), [ROBERT]],
  ['changing the act on a document', changeDocument(affidavit, () => ({ actType: 'oath' })), [JANE]],
  ['changing the act of the entry', pickActType('oath'), [JANE, ROBERT]],
  ['renaming a signer', personSlot(ROBERT, 'firstName').write('Roberta'), [ROBERT]],
  [
    'scanning someone else over a signer',
    changePerson(JANE, (jane) => withScan(jane, ROBERTS_ID, TODAY)),
    [JANE],
  ],
  ['removing a document', removeDocument(affidavit), []],
  ['taking a signer off a document', assignSigner(deed, JANE, false), []],
  ['removing the other signer', removePerson(ROBERT), []],
  ['tidying the case and spaces of a name', personSlot(JANE, 'lastName').write(' Specimen '), []],
  ['adding a phone number', personSlot(JANE, 'phone').write('555-0100'), []],
  ['dating a document', documentSlot(deed, 'docDate').write('1/7/2027'), []],
  ['entering a fee', entrySlot('fee').write('45'), []],
])('%s', (_, edit, outdated) => {
  expect(outdatedBy(signed, edit)).toEqual(outdated);
});

test('a document that was taken away by mistake can be given back', () => {
  const slipped = edited(signed, assignSigner(deed, JANE, false));
  expect(outdatedBy(slipped, assignSigner(deed, JANE, true))).toEqual([]);
});

test('renaming an act of another type changes what was signed', () => {
  const draft = walkIn(pickActType('other'), entrySlot('actTypeOther').write('Protest'));
  expect(outdatedBy(draft, entrySlot('actTypeOther').write('Proof'))).toEqual([JANE]);
});

test('a witness signs for whom they identify, whatever the documents', () => {
  const vouched = (id) => changePerson(id, () => ({ idMethod: 'credible_witnesses' }));
  const draft = closing(vouched(JANE), scan(NURSE, { lastName: 'Nurse' }, 'witness'), sign(NURSE));
  expect(outdatedBy(draft, titled('Rider'))).toEqual([JANE, ROBERT]);
  expect(outdatedBy(draft, personSlot(JANE, 'lastName').write('Doe'))).toEqual([JANE, NURSE]);
  expect(outdatedBy(draft, vouched(ROBERT))).toEqual([NURSE]);
});

test('only the outdated signatures are dropped', () => {
  const after = withoutOutdatedSignatures(edited(signed, assignSigner(affidavit, ROBERT, true)));
  expect(after.people.map(({ signing }) => signing)).toEqual([signed.people[0].signing, undefined]);
});
