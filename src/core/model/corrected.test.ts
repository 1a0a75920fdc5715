import { correctedEntry } from './corrected';
import { actsOf } from './parts';

const entry = {
  place: 'Ofice',
  customValues: { loan: '88' },
  signers: [
    { id: 'a', lastName: 'Smyth' },
    { id: 'b', lastName: 'Ames' },
  ],
  witnesses: [{ id: 'w', lastName: 'Ward', sworn: false }],
  documents: [
    {
      id: 'd',
      title: 'Deed',
      acts: [{ signerId: 'b' }, { signerId: 'a' }, { signerId: 'a', capacity: 'Trustee' }],
    },
  ],
};

test('each correction gives one value of its owner, and the last word stands', () => {
  const corrected = correctedEntry(entry, [
    {
      fields: [
        { ownerId: 'a', key: 'lastName', value: 'Smithe' },
        { key: 'place', value: 'Office' },
        { key: 'loan' },
      ],
    },
    { text: 'A note alone' },
    {
      fields: [
        { ownerId: 'a', key: 'lastName', value: 'Smith' },
        { ownerId: 'w', key: 'sworn', value: 'yes' },
      ],
    },
    {
      fields: [
        { ownerId: 'd', key: 'pages', value: '3' },
        { line: 2, key: 'feeCents', value: '1500' },
      ],
    },
  ]);
  expect(corrected).toMatchObject({
    place: 'Office',
    witnesses: [{ sworn: true }],
    documents: [{ pages: 3 }],
  });
  expect(corrected.customValues).toEqual({});
  expect(
    actsOf(corrected).map(({ signer, capacity, feeCents }) => [signer.lastName, capacity, feeCents]),
  ).toEqual([
    ['Smith', undefined, undefined],
    ['Smith', 'Trustee', 1500],
    ['Ames', undefined, undefined],
  ]);
  expect(entry.signers[0].lastName).toBe('Smyth');
});
