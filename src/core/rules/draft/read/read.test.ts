import { entryContent } from '../../../model/entry';
import { actsOf } from '../../../model/parts';
import {
  assignSigner,
  closing,
  drafted,
  edited,
  image,
  JANE,
  JANES_ID,
  NURSE,
  read,
  ROBERT,
  ROBERTS_ID,
  scan,
  sign,
  templateWith,
  titled,
  walkIn,
} from '../__tests__/drafts';
import { changeDocuments, dateTheRest, pickActType } from '../document-edits';
import { addPerson, changePerson, newPerson } from '../person-edits';
import { ENTRY } from '../problems';
import { documentSlot, entrySlot, ownSlot, personSlot } from '../slots';

const by = (...ids) => ids.map((signerId) => ({ signerId }));
const keysOf = ({ problems }) => problems.map(({ key }) => key);
const messagesOf = ({ problems }) => problems.map(({ message }) => message);

test('a complete draft becomes content that the record accepts', () => {
  const { content, problems } = read(closing());
  expect(problems).toEqual([]);
  expect(entryContent.parse(content)).toEqual(content);
  expect(content.signers[0]).toMatchObject({
    source: 'scan',
    idIssued: '2024-05-01',
    idExpires: '2032-05-17',
  });
  expect(content.documents).toMatchObject([
    { title: 'Deed of Trust', actType: 'acknowledgment', kind: 'real_property', acts: by(JANE, ROBERT) },
    { title: 'Occupancy Affidavit', actType: 'jurat', acts: by(JANE, ROBERT) },
  ]);
  expect(actsOf(content)).toHaveLength(4);
});

test('what people really type comes out clean', () => {
  const { content } = read(
    walkIn(
      personSlot(JANE, 'street').write('  12½\u00A0 Elm St\u200B\0'),
      personSlot(JANE, 'region').write('ca'),
      personSlot(JANE, 'idIssuer').write('India'),
      personSlot(JANE, 'idExpires').write('Mar 7, 2031'),
      personSlot(JANE, 'phone').write('   '),
      entrySlot('fee').write('$1,000'),
      entrySlot('mileage').write(' 25.5 '),
      entrySlot('notes').write(' One\r\nTwo '),
    ),
  );
  expect(content.signers[0]).toMatchObject({
    street: '12½ Elm St',
    region: 'CA',
    idIssuer: 'India',
    idExpires: '2031-03-07',
    phone: undefined,
  });
  expect(content.amounts).toEqual({ feeCents: 100_000, mileageTenths: 255 });
  expect(content.notes).toBe('One\nTwo');
});

test.each([
  [personSlot(JANE, 'idExpires'), '2/30/2031', 'There is no such date. Write it as month/day/year.'],
  [personSlot(JANE, 'idExpires'), '1/1/2020', 'This is before the ID was issued.'],
  [personSlot(JANE, 'idIssued'), '1/8/2027', 'This date is in the future.'],
  [personSlot(JANE, 'lastName'), ' ', 'Last name is required.'],
  [entrySlot('fee'), '1000.01', 'The most for one entry is $1,000.00.'],
  [entrySlot('stamps'), '100', 'The most is 99.'],
])('a value that cannot be right is named where it stands (%#)', (slot, text, message) => {
  expect(read(walkIn(slot.write(text))).problems).toEqual([
    { ownerId: slot.ownerId, key: slot.key, message },
  ]);
});

test('an empty draft lacks a signer and a document', () => {
  expect(read(drafted()).problems).toMatchObject([
    { ownerId: ENTRY, key: 'signer' },
    { ownerId: ENTRY, key: 'documents' },
  ]);
});

test('required fields are missed in the order of the screen, the notary’s own among them', () => {
  const own = (key, scope) => ({ key, label: key, scope, enabled: true, required: true });
  const template = [
    own('Loan number', 'entry'),
    own('Capacity', 'signer'),
    ...templateWith({
      phone: { required: true },
      documentDate: { required: true },
      fees: { required: true },
    }),
  ];
  const draft = drafted(scan(JANE, JANES_ID), titled('Grant Deed'));
  expect(keysOf(read(draft, { template }))).toEqual([
    'Capacity',
    'phone',
    'signature',
    'docDate',
    'Loan number',
    'jobFee',
  ]);

  const { content, problems } = read(
    edited(
      draft,
      ownSlot(JANE, 'Capacity').write('Trustee'),
      personSlot(JANE, 'phone').write('555-0100'),
      sign(JANE),
      dateTheRest(),
      ownSlot(ENTRY, 'Loan number').write('88-1'),
      entrySlot('fee').write('0'),
    ),
    { template },
  );
  expect(problems).toEqual([]);
  expect(content).toMatchObject({
    customValues: { 'Loan number': '88-1' },
    amounts: { feeCents: 0 },
    signers: [{ customValues: { Capacity: 'Trustee' } }],
  });
});

test('a date that the ID does not carry cannot be required', () => {
  const template = templateWith({ idExpires: { required: true } });
  const holding = (id) =>
    drafted(scan(JANE, { ...JANES_ID, idExpires: undefined, ...id }), titled('Will'), sign(JANE));
  expect(keysOf(read(holding({}), { template }))).toEqual(['idExpires']);
  expect(keysOf(read(holding({ neverExpires: true }), { template }))).toEqual([]);
});

test('a required thumbprint is met by a print or by the reason for none', () => {
  const template = templateWith({ thumbprint: { required: true } });
  expect(keysOf(read(walkIn(), { template }))).toEqual(['thumbprint']);
  expect(keysOf(read(walkIn(sign(JANE, { noThumbprintReason: 'Bandaged' })), { template }))).toEqual([]);
});

test('every document needs a signer, and every signer a document', () => {
  const draft = closing();
  const [deed, affidavit] = draft.documents.map(({ id }) => id);
  const without = (...pairs) => read(edited(draft, ...pairs.map((pair) => assignSigner(...pair, false))));
  expect(without([deed, JANE]).content.documents[0].acts).toEqual(by(ROBERT));
  expect(without([deed, JANE], [deed, ROBERT]).problems).toMatchObject([{ ownerId: deed, key: 'signers' }]);
  expect(without([deed, JANE], [affidavit, JANE]).problems).toMatchObject([
    { ownerId: JANE, key: 'documents' },
  ]);
});

test('ID fields are neither required nor recorded for someone identified another way', () => {
  const template = templateWith({ idNumber: { required: true }, idPhoto: { enabled: true } });
  const known = walkIn(
    changePerson(JANE, () => ({ idMethod: 'personal_knowledge', idPhoto: image('image/jpeg') })),
  );
  const { content, problems } = read(known, { template });
  expect(problems).toEqual([]);
  expect(Object.keys(content.signers[0]).filter((key) => /^id[A-Z]/.test(key))).toEqual(['idMethod']);
});

test('credible witnesses must be there and sign, and are recorded apart from the signers', () => {
  const patient = walkIn(changePerson(JANE, () => ({ idMethod: 'credible_witnesses' })));
  expect(keysOf(read(patient))).toEqual(['witness']);

  const attended = edited(patient, scan(NURSE, ROBERTS_ID, 'witness'));
  expect(read(attended).problems).toMatchObject([{ ownerId: NURSE, key: 'signature' }]);

  const { content, problems } = read(edited(attended, sign(NURSE)));
  expect(problems).toEqual([]);
  expect(content).toMatchObject({ witnesses: [{ id: NURSE }], documents: [{ acts: by(JANE) }] });
});

test('a witness who identifies nobody is not recorded as one', () => {
  expect(keysOf(read(walkIn(scan(NURSE, ROBERTS_ID, 'witness'), sign(NURSE))))).toEqual(['forIds']);
});

test('an act of another type needs its name, which goes when no act uses it', () => {
  const other = walkIn(pickActType('other'));
  expect(keysOf(read(other))).toEqual(['actTypeOther']);
  const named = edited(other, entrySlot('actTypeOther').write('Protest'));
  expect(read(named).content.actTypeOther).toBe('Protest');
  expect(read(edited(named, pickActType('jurat'))).content.actTypeOther).toBeUndefined();
});

test('the entry is not named for an act that no document had', () => {
  expect(read(walkIn(changeDocuments(() => ({ actType: 'oath' })))).content.actType).toBe('oath');
});

describe('fees per act', () => {
  const priced = (fees, total = '') => {
    const draft = closing(entrySlot('fee').write(total));
    return read(
      edited(
        draft,
        ...fees.map((fee, index) => documentSlot(draft.documents[index].id, 'actFee').write(fee)),
      ),
    );
  };

  test('make the notarial fee, once for each signer', () => {
    expect(priced(['15', '10']).content.amounts.feeCents).toBe(5_000);
    expect(priced(['15']).content.amounts.feeCents).toBe(3_000);
  });

  test('may be a part of a typed fee, and never contradict it', () => {
    expect(priced(['15'], '45').content.amounts.feeCents).toBe(4_500);
    expect(messagesOf(priced(['15'], '20'))).toEqual([expect.stringContaining('add up to $30.00')]);
    expect(messagesOf(priced(['15', '10'], '60'))).toEqual([expect.stringContaining('add up to $50.00')]);
  });

  test('stay within the limit of an entry', () => {
    expect(messagesOf(priced(['300', '300']))).toEqual([expect.stringContaining('The most for one entry')]);
  });
});

describe('a declined entry', () => {
  const declinedReason = 'No acceptable ID';

  test('needs only a name, and keeps the trip but no notarial fee or stamps', () => {
    const draft = drafted(
      addPerson(newPerson(JANE, 'signer')),
      personSlot(JANE, 'lastName').write('Doe'),
      ...Object.entries({ fee: '15', travelFee: '40', mileage: '12.5', stamps: '1' }).map(([key, text]) =>
        entrySlot(key).write(text),
      ),
    );
    const { content, problems } = read(draft, {
      declinedReason,
      template: templateWith({ phone: { required: true } }),
    });
    expect(problems).toEqual([]);
    expect(entryContent.parse(content).declinedReason).toBe(declinedReason);
    expect(content.amounts).toEqual({ travelFeeCents: 4_000, mileageTenths: 125 });
    expect(content.template).toContainEqual(expect.objectContaining({ key: 'phone', required: true }));
  });

  test('still says who was turned away', () => {
    expect(keysOf(read(drafted(), { declinedReason }))).toEqual(['signer']);
  });
});
