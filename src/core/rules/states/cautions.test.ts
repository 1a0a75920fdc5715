import { cautionsFor, expiredIdVerdict } from '.';

const TODAY = '2027-01-07';

const ana = { id: 'ana', firstName: 'Ana', lastName: 'Ruiz', idMethod: 'id' };
const ben = { id: 'ben', firstName: 'Ben', lastName: 'Cole', idMethod: 'id' };
const letter = {
  title: 'Letter',
  actType: 'acknowledgment',
  kind: 'other',
  acts: [{ signerId: 'ana' }, { signerId: 'ben' }],
};
const deed = { ...letter, title: 'Grant Deed', kind: 'real_property', acts: [{ signerId: 'ana' }] };

const asked = (state, entry) =>
  cautionsFor(
    { commission: { state }, amounts: {}, signers: [ana, ben], witnesses: [], documents: [letter], ...entry },
    TODAY,
  ).map(({ key, message }) => `${key}: ${message}`);

describe('a fee', () => {
  const charging = (state, feeCents, documents = [letter]) =>
    asked(state, { amounts: { feeCents }, documents });

  test('is questioned one cent above the cap for that many acts', () => {
    expect(charging('CA', 3000)).toEqual([]);
    expect(charging('CA', 3001)).toEqual([
      expect.stringContaining('at most $30.00 for 2 acts, and you entered $30.01'),
    ]);
  });

  test('has a cap for each kind of act', () => {
    const documents = [letter, { ...letter, actType: 'affirmation' }];
    expect(charging('NE', 1400, documents)).toEqual([]);
    expect(charging('NE', 1401, documents)).toHaveLength(1);
  });

  test('on a single act is questioned even where the total is within the cap', () => {
    const documents = [letter, { ...letter, acts: [{ signerId: 'ana', feeCents: 2000 }] }];
    expect(charging('CA', 4000, documents)).toEqual([expect.stringContaining('$15.00 for 1 act')]);
  });

  test('for a closing may reach the flat fee of a state that has one', () => {
    expect(charging('NJ', 1500, [deed])).toEqual([]);
    expect(charging('NJ', 1500)).toHaveLength(1);
  });

  test('is not questioned for travel, for an act with no known cap, or where the cap is unconfirmed', () => {
    expect(asked('CA', { amounts: { travelFeeCents: 9000, otherFeeCents: 9000 } })).toEqual([]);
    expect(charging('CA', 9000, [letter, { ...letter, actType: 'other' }])).toEqual([]);
    expect(charging('MO', 9000, [{ ...letter, actType: 'oath' }])).toEqual([]);
    expect(charging('OK', 9000)).toEqual([]);
  });
});

describe('a missing thumbprint', () => {
  test.each(['CA', 'AZ'])('is questioned in %s, for those who sign the deed', (state) => {
    expect(asked(state, { documents: [letter, deed] })).toEqual([
      expect.stringMatching(/^thumbprint: .* for Ana Ruiz\.$/),
    ]);
  });

  test.each([
    ['with a print', 'CA', { signers: [{ ...ana, thumbprint: {} }] }],
    ['with a reason', 'CA', { signers: [{ ...ana, noThumbprintReason: 'Both hands bandaged' }] }],
    ['for a reconveyance', 'CA', { documents: [{ ...deed, title: 'Deed of Reconveyance' }] }],
    ['when declining', 'CA', { declinedReason: 'Would not give a print' }],
    ['in another state', 'NY', {}],
  ])('is not questioned %s', (_, state, entry) =>
    expect(asked(state, { documents: [deed], ...entry })).toEqual([]),
  );
});

test('personal knowledge is questioned only where it is no identification', () => {
  const signers = [ana, { ...ben, idMethod: 'personal_knowledge' }];
  expect(asked('CA', { signers })).toEqual([
    expect.stringMatching(/^personal_knowledge: .* for Ben Cole\.$/),
  ]);
  expect(asked('TX', { signers })).toEqual([]);
});

describe('an expired ID', () => {
  test('is good through its last day, and one with no expiration date never is expired', () => {
    expect(expiredIdVerdict('PA', { idExpires: TODAY }, TODAY)).toBeUndefined();
    expect(expiredIdVerdict('PA', {}, TODAY)).toBeUndefined();
  });

  test.each([
    ['PA', { idExpires: '2027-01-06' }, false],
    ['AZ', { idExpires: '2027-01-06' }, false],
    ['NM', { idExpires: '2026-01-07' }, true],
    ['CO', { idExpires: '2026-01-06' }, false],
    ['WA', { idExpires: '2024-01-07' }, true],
    ['MT', { idExpires: '2024-01-07' }, true],
    ['OR', { idExpires: '2024-01-06' }, false],
    ['CA', { idExpires: '2026-01-01', idIssued: '2022-01-07' }, true],
    ['CA', { idExpires: '2026-01-01', idIssued: '2022-01-06' }, false],
    ['CA', { idExpires: '2026-01-01' }, undefined],
  ])('in %s with %j is accepted: %s', (state, id, accepted) => {
    expect(expiredIdVerdict(state, id, TODAY).accepted).toBe(accepted);
    expect(asked(state, { witnesses: [{ ...ben, ...id }] })).toHaveLength(accepted ? 0 : 1);
  });

  test('is left to the notary where no rule is confirmed', () => {
    expect(expiredIdVerdict('FL', { idExpires: '2020-01-01' }, TODAY)).toEqual({
      message: 'Check whether Florida accepts an expired ID.',
    });
  });
});

test('a couple on one Texas deed is questioned above $11', () => {
  const charging = (feeCents) => asked('TX', { amounts: { feeCents } });
  expect([charging(1100), charging(2000)]).toEqual([[], [expect.stringContaining('$11.00 for 2 acts')]]);
});

test('nothing is asked about a declined signer, a remote signer’s thumb or an interpreter’s ID', () => {
  const refused = { ...deed, acts: [{ signerId: 'ana', declinedReason: 'Expired ID' }] };
  const interpreter = { ...ben, role: 'interpreter', idMethod: 'personal_knowledge' };
  expect(asked('AZ', { signers: [{ ...ana, idExpires: '2020-01-01' }], documents: [refused] })).toEqual([]);
  expect(asked('AZ', { mode: 'remote', documents: [deed] })).toEqual([]);
  expect(asked('CA', { witnesses: [interpreter] })).toEqual([]);
});

test('an act is questioned where the state’s whole list lacks it', () => {
  const documents = [{ ...letter, actType: 'copy_cert' }];
  expect(asked('NY', { documents })).toEqual([expect.stringMatching(/^act: .*copy certification.*New York/)]);
  expect([...asked('TX', { documents }), ...asked('NJ', { documents })]).toEqual([]);
});
