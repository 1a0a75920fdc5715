import { randomUUID } from 'node:crypto';

import { STARTERS } from '../packages';
import { drafted, edited, JANE, JANES_ID, ROBERT, ROBERTS_ID, scan, titled, TODAY } from './__tests__/drafts';
import { addPackage, dateTheRest, pickActType, removeDocument, restoreDocument } from './document-edits';
import { withScan } from './identity';
import { actTypeOf, countActs, isBlank, mainActType } from './parts';
import { addPerson, changePerson, newPerson } from './person-edits';
import { documentSlot, entrySlot, personSlot } from './slots';

const actTypes = (draft) => draft.documents.map((document) => actTypeOf(draft, document));
const refinance = addPackage(STARTERS[0].documents, randomUUID);
const times = (count, make) => Array.from({ length: count }, make);

test('a draft is blank until something is entered in it', () => {
  const opened = drafted(
    pickActType('jurat'),
    addPerson(newPerson(JANE, 'signer')),
    entrySlot('notes').write(' '),
  );
  expect(isBlank(opened)).toBe(true);
  expect(isBlank(edited(opened, personSlot(JANE, 'lastName').write('D')))).toBe(false);
  expect(isBlank(edited(opened, titled('Will')))).toBe(false);
});

test('documents go to every signer, whichever came first', () => {
  expect(countActs(drafted(scan(JANE, JANES_ID), refinance, scan(ROBERT, ROBERTS_ID)))).toBe(24);
});

test('a title brings its usual act until the notary picks one', () => {
  expect(mainActType(drafted(titled('Affidavit')))).toBe('jurat');
  expect(actTypes(drafted(titled('Affidavit'), titled('Grant Deed')))).toEqual(['jurat', 'acknowledgment']);
  expect(actTypes(drafted(pickActType('oath'), titled('Affidavit')))).toEqual(['oath']);
  expect(actTypes(drafted(titled('Affidavit'), pickActType('oath')))).toEqual(['oath']);
});

test('the act picked for a mixed entry goes to every document', () => {
  expect(actTypes(drafted(titled('Letter', 'Affidavit'), pickActType('oath')))).toEqual(['oath', 'oath']);
});

test('one answer dates the documents that have no date yet', () => {
  const draft = drafted(titled('Will', 'Trust'));
  const dated = edited(
    draft,
    documentSlot(draft.documents[0].id, 'docDate').write('1/2/2027'),
    dateTheRest('01/07/2027'),
  );
  expect(dated.documents.map(({ typed }) => typed.docDate)).toEqual(['1/2/2027', '01/07/2027']);
});

test('a removed document comes back in its place', () => {
  const draft = drafted(titled('Will', 'Trust', 'Lease'));
  const { id } = draft.documents[1];
  expect(edited(draft, removeDocument(id), restoreDocument(draft, id))).toEqual(draft);
});

describe('a scan', () => {
  test('fills a form that was opened and left empty', () => {
    expect(drafted(addPerson(newPerson(JANE, 'signer')), scan(ROBERT, JANES_ID)).people).toMatchObject([
      { id: JANE, source: 'scan' },
    ]);
  });

  test('completes the signer whose name was entered ahead', () => {
    const prepared = {
      ...newPerson(JANE, 'signer'),
      typed: { firstName: 'Jane', lastName: 'Specimen ', phone: '555' },
    };
    expect(drafted(addPerson(prepared), scan(randomUUID(), JANES_ID)).people).toMatchObject([
      { id: JANE, source: 'scan', typed: { phone: '555', idExpires: 'May 17, 2032' } },
    ]);
  });

  test('of the same card adds nobody, and of a namesake’s does', () => {
    expect(drafted(scan(JANE, JANES_ID), scan(ROBERT, JANES_ID)).people).toHaveLength(1);
    const numberless = { ...JANES_ID, idNumber: undefined, dob: undefined };
    expect(
      drafted(scan(JANE, numberless), scan(ROBERT, { ...numberless, idIssued: '2025-01-01' })).people,
    ).toHaveLength(2);
  });

  test('leaves nothing of the ID before it', () => {
    const rescan = changePerson(JANE, (jane) => withScan(jane, { lastName: 'OTHER' }, TODAY));
    expect(drafted(scan(JANE, JANES_ID), rescan).people[0].typed).toEqual({ lastName: 'OTHER' });
  });
});

test.each([
  ['signers', 20, (count) => times(count, () => addPerson(newPerson(randomUUID(), 'signer')))],
  ['credible witnesses', 2, (count) => times(count, () => addPerson(newPerson(randomUUID(), 'witness')))],
  ['documents', 200, (count) => [titled(...times(count, (_, index) => `Exhibit ${index}`))]],
  ['characters', 200, (count) => [entrySlot('place').write('x'.repeat(count))]],
  ['characters', 200, (count) => [titled('x'.repeat(count))]],
  ['characters', 10_000, (count) => [entrySlot('notes').write('x'.repeat(count))]],
])('one more of %s than %d is refused by name', (things, limit, edits) => {
  expect(() => drafted(...edits(limit))).not.toThrow();
  expect(() => drafted(...edits(limit + 1))).toThrow(`${limit.toLocaleString('en-US')} ${things}`);
});
