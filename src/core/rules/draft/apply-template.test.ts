import fc from 'fast-check';

import { entryContent } from '../../model/entry';
import { templateFor } from '../states';
import { edited, image, JANE, read, sign, templateWith, walkIn } from './__tests__/drafts';
import { applyTemplate } from './apply-template';
import { changeDocuments } from './document-edits';
import { changePerson } from './person-edits';
import { entrySlot, ownSlot, personSlot } from './slots';

const photo = image('image/jpeg');
const print = image('image/png');
const full = walkIn(
  sign(JANE, {
    thumbprint: { image: print, finger: 'right_thumb', consentedAt: '2027-01-07T15:00:00.000Z' },
  }),
  changePerson(JANE, () => ({ idPhoto: photo })),
  changeDocuments(({ typed }) => ({ typed: { ...typed, docDate: '2026-02-03', pages: '7', actFee: '15' } })),
  personSlot(JANE, 'idIssuer').write('Guam DMV'),
  personSlot(JANE, 'phone').write('(555) 0100'),
  personSlot(JANE, 'email').write('jane@example.com'),
  ownSlot(JANE, 'title held').write('Trustee'),
  ownSlot('entry', 'loan').write('Loan 88'),
  ...Object.entries({ place: 'Kitchen', travelFee: '40', mileage: '3', stamps: '2', notes: 'Calm' }).map(
    ([key, text]) => entrySlot(key).write(text),
  ),
);

/** How each field's value shows in the JSON of a draft or of a record. */
const TRACES = {
  address: /ELM ST|ALBANY/,
  dob: /"dob":/,
  idType: /drivers_license/,
  idNumber: /D123/,
  idIssuer: /Guam/,
  idIssued: /"idIssued":/,
  idExpires: /"idExpires":/,
  idPhoto: new RegExp(photo.key),
  phone: /\(555\)/,
  email: /jane@/,
  thumbprint: new RegExp(print.key),
  documentDate: /2026-02-03/,
  pages: /"pages":/,
  place: /Kitchen/,
  fees: /[fF]ee(Cents)?":/,
  mileage: /"mileage(Tenths)?":/,
  stamps: /"stamp(s|Count)":/,
  notes: /Calm/,
  'title held': /Trustee/,
  loan: /Loan 88/,
};

test('under any template, a draft and its record hold exactly the fields that are on', () => {
  const property = fc.property(fc.subarray(Object.keys(TRACES)), (on) => {
    const own = (key, scope) => ({ key, label: key, scope, required: false });
    const template = templateWith({}, own('title held', 'signer'), own('loan', 'entry')).map((field) => ({
      ...field,
      enabled: on.includes(field.key) || !(field.key in TRACES),
    }));
    const tracedIn = (value) => Object.keys(TRACES).filter((key) => TRACES[key].test(JSON.stringify(value)));
    expect(tracedIn(applyTemplate(full, template))).toEqual(on);
    expect(tracedIn(entryContent.parse(read(full, { template }).content))).toEqual(on);
  });
  fc.assert(property, { seed: 7, numRuns: 150 });
});

test('a partial field keeps its permitted part alone', () => {
  expect(applyTemplate(full, templateFor('PA')).people[0].typed.idNumber).toBe('4567');

  const { street, city, region, postal, idNumber } = applyTemplate(full, templateFor('IL')).people[0].typed;
  expect({ street, city, region, postal, idNumber }).toEqual({ city: 'ALBANY', region: 'NY' });
});

test('typing a whole number into a last-four field leaves its last four', () => {
  const slot = personSlot(JANE, 'idNumber');
  let draft = edited(full, slot.write(''));
  for (const key of '12 345-678')
    draft = applyTemplate(edited(draft, slot.write(slot.read(draft) + key)), templateFor('PA'));
  expect(slot.read(draft)).toBe('5678');
});

test('what loses nothing keeps its identity', () => {
  const template = templateWith({});
  const clean = applyTemplate(full, template);
  expect(applyTemplate(clean, template)).toBe(clean);

  const typed = applyTemplate(edited(clean, entrySlot('notes').write('Calm.')), template);
  expect(typed.people).toBe(clean.people);
  expect(typed.documents).toBe(clean.documents);
});
