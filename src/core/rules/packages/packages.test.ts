import { completeTitle, privateWordsOf, STARTERS, startersToOffer } from '.';
import { COMMON_DOCUMENTS } from './common-titles';
import { formOf, readForm, withPending } from './package-form';
import { SETTING_SCHEMAS } from '../../model/settings';

describe('starters', () => {
  test('there are six, fit to be saved, and the refinance has twelve documents', () => {
    expect(SETTING_SCHEMAS.packages.parse(STARTERS)).toHaveLength(6);
    expect(STARTERS.find(({ name }) => name === 'Refinance').documents).toHaveLength(12);
  });

  test('one is offered until it is added, under any name, or the notary has their own of that name', () => {
    const own = [
      { ...STARTERS[0], name: 'Refi for Acme' },
      { id: 'own', name: 'heloc', documents: [] },
    ];
    expect(startersToOffer(own).map(({ name }) => name)).toEqual([
      'Purchase',
      'Sale',
      'Power of attorney',
      'Vehicle title',
    ]);
  });
});

describe('titles', () => {
  const complete = (typed, own) => completeTitle(typed, own).map(({ title }) => title);

  test('complete from any of their words, whatever the case and punctuation', () => {
    expect(complete('BORROWERS')).toEqual(['Borrower’s Affidavit']);
    expect(complete('aff occ')).toEqual(['Occupancy Affidavit']);
    expect(complete('zzz')).toEqual([]);
  });

  test('every common one can be offered', () => {
    expect(COMMON_DOCUMENTS.flatMap(({ title }) => privateWordsOf(title))).toEqual([]);
  });

  test('one with a name in it is offered only once the name is typed', () => {
    const own = [{ title: 'Acme Lien Waiver' }];
    expect(['', 'lien w', 'acm'].flatMap((typed) => complete(typed, own))).not.toContain(own[0].title);
    expect(complete('acme', own)).toEqual([own[0].title]);
  });

  test('the notary’s own come first, and stand in for a common one', () => {
    const own = [{ title: 'Deed in Lieu' }, { title: 'deed of trust', actType: 'jurat' }];
    expect(completeTitle('deed', own).slice(0, 3)).toEqual([
      ...own,
      { title: 'Deed of Reconveyance', actType: 'acknowledgment' },
    ]);
  });
});

describe('a package being typed', () => {
  const read = ({ pending = 'Deed', ...form }, others = []) =>
    readForm(withPending({ ...formOf(), name: 'Closing', ...form }, pending), others);

  test('is saved with the text that was never added', () => {
    const { content, errors } = read({
      ...formOf(STARTERS[5]),
      name: ' Car  sale ',
      pending: '- Gift Affidavit\n- 1099-S',
    });
    expect(errors).toEqual({});
    expect(content).toStrictEqual({
      name: 'Car sale',
      documents: [
        ...STARTERS[5].documents,
        { title: 'Gift Affidavit', actType: 'jurat' },
        { title: '1099-S' },
      ],
    });
  });

  test.each([
    [{ name: ' ' }, { name: 'Give the package a name.' }],
    [{ name: 'REFINANCE' }, { name: 'You already have a package with this name.' }],
    [{ name: 'n'.repeat(201) }, { name: 'Use at most 200 characters.' }],
    [{ pending: '\n-\n-' }, { documents: 'Add at least one document.' }],
    [{ pending: `Deed\n${'t'.repeat(201)}` }, { documents: 'Document 2: Use at most 200 characters.' }],
    [{ pending: 'Deed\n'.repeat(201) }, { documents: 'Add up to 200 lines at a time.' }],
    [{ rows: Array(200).fill({ title: 'Note' }) }, { documents: 'A package holds up to 200 documents.' }],
  ])('is refused with its reason (%#)', (form, errors) =>
    expect(read(form, STARTERS).errors).toEqual(errors),
  );
});
