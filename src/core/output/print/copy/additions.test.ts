import { additionsFor } from './additions';

test('once witnesses are in a copy, an addition shows their details as well as the signer’s', () => {
  const record = {
    signers: [{ id: 'a', lastName: 'Ames', idNumber: 'A1', customValues: {} }],
    witnesses: [{ id: 'w', forIds: ['a'], lastName: 'Ward', idNumber: 'W2', customValues: {} }],
    documents: [{ acts: [{ signerId: 'a' }] }],
    location: { status: 'unavailable' },
    customValues: {},
  };
  const idNumbers = (added) =>
    additionsFor([{ entry: { record, corrections: [] }, lines: [1] }], added).offered.find(
      ({ key }) => key === 'idNumber',
    ).value;
  expect(idNumbers([])).toBe('A1');
  expect(idNumbers(['witnesses'])).toBe('A1 · W2');
});
