import { randomUUID } from 'node:crypto';

import { personFacts } from '../../model/facts';
import { offersFromText, offersOf, STARTERS, tickedDocuments } from '../packages';
import {
  closing,
  drafted,
  edited,
  image,
  JANE,
  JANES_ID,
  matchFor,
  named,
  NURSE,
  read,
  ROBERT,
  ROBERTS_ID,
  scan,
  sign,
  templateWith,
  titled,
  TODAY,
  walkIn,
} from './__tests__/drafts';
import { applyTemplate } from './apply-template';
import { signaturesOutdated, withoutOutdatedSignatures } from './coverage';
import { addPackage, addTitles } from './document-edits';
import { withIdType } from './identity';
import { titleOf } from './parts';
import { addPerson, changePerson, newPerson } from './person-edits';
import { asReturning } from './returning';
import { addScanned } from './scanning';
import { documentSlot, personSlot } from './slots';
import { warningsBeforeSubmit } from './warnings';

// Ordinary taps that once locked something untrue.

const declinedReason = 'No acceptable ID';
const idsOf = (people) => people.map(({ id }) => id);
const actsByTitle = (draft) =>
  Object.fromEntries(read(draft).content.documents.map(({ title, actType }) => [title, actType]));
function factsOf(draft, circumstances?) {
  const { content } = read(draft, circumstances);
  return Object.fromEntries(
    personFacts(content.signers[0], content).map(({ label, value }) => [label, value]),
  );
}

describe('a document’s act', () => {
  test('is its own, whatever the order', () => {
    const titles = ['Affidavit', 'Special Warranty Deed', 'Letter to the Consul'];
    const expected = {
      Affidavit: 'jurat',
      'Special Warranty Deed': 'acknowledgment',
      'Letter to the Consul': 'acknowledgment',
    };
    for (const order of [titles, titles.toReversed()]) {
      expect(actsByTitle(drafted(...order.map((title) => titled(title))))).toEqual(expected);
    }
  });

  test('does not outlast the title that it was guessed from', () => {
    const draft = drafted(titled('Affidavit'));
    expect(
      actsByTitle(edited(draft, documentSlot(draft.documents[0].id, 'title').write('Grant Deed'))),
    ).toEqual({ 'Grant Deed': 'acknowledgment' });
  });
});

describe('whose ID a scan is', () => {
  test('is asked where someone was prepared under another name, who then keeps their documents', () => {
    const prepared = drafted(
      named(ROBERT, 'Bob', 'Specimen'),
      named(JANE, 'Jane', 'Specimen'),
      titled('Will'),
    );
    expect(matchFor(prepared, JANES_ID)).toEqual({ holder: prepared.people[1] });

    const janeScanned = edited(prepared, scan(randomUUID(), JANES_ID));
    const { asks } = matchFor(janeScanned, ROBERTS_ID);
    expect(asks).toMatchObject({ among: [{ id: ROBERT }], mayBeNew: true });
    expect(edited(janeScanned, addScanned(asks.among[0], ROBERTS_ID, TODAY)).people).toMatchObject([
      { id: ROBERT, typed: { firstName: 'ROBERT' } },
      { id: JANE },
    ]);
  });

  test('is not asked of a second borrower, or of the same card again', () => {
    expect(matchFor(walkIn(), ROBERTS_ID)).toEqual({});
    expect(matchFor(walkIn(), JANES_ID)).toEqual({ holder: expect.objectContaining({ id: JANE }) });
  });

  test('is asked before the spouse’s card replaces a signer', () => {
    expect(matchFor(walkIn(), ROBERTS_ID, 'signer', JANE).asks).toMatchObject({
      among: [{ id: JANE }],
      mayBeNew: true,
    });
    expect(matchFor(closing(), ROBERTS_ID, 'signer', JANE).asks).toMatchObject({
      among: [{ id: ROBERT }],
      mayBeNew: false,
    });
  });

  test('never makes a signer their own witness', () => {
    expect(matchFor(walkIn(), JANES_ID, 'witness').asks).toMatchObject({
      among: [{ id: JANE }],
      mayBeNew: false,
    });
  });

  test('is held against typed people too', () => {
    const twice = walkIn(
      named(NURSE, 'Jane', 'Specimen', 'document_witness'),
      personSlot(NURSE, 'middleName').write('Marie'),
      sign(NURSE),
    );
    expect(warningsBeforeSubmit(twice, read(twice).content, TODAY)).toMatchObject([
      { title: 'Two people have the same name' },
    ]);
    expect(read(edited(twice, personSlot(NURSE, 'idNumber').write('d123-4567'))).problems).toMatchObject([
      { ownerId: NURSE, key: 'person' },
    ]);
  });
});

test('a print outlasts the signature that it came with', () => {
  const thumbprint = {
    image: image('image/png'),
    finger: 'right_thumb',
    consentedAt: `${TODAY}T15:00:00.000Z`,
  };
  const draft = walkIn(sign(JANE, { thumbprint }), titled('Rider'), withoutOutdatedSignatures);
  expect(draft.people[0].signing).toBeUndefined();
  expect(read(edited(draft, sign(JANE))).content.signers).toMatchObject([{ thumbprint }]);
});

describe('an ID is called scanned', () => {
  test('not once another is typed in its place, of which nothing comes from the first', () => {
    const facts = factsOf(
      walkIn(
        changePerson(JANE, (jane) => withIdType(jane, 'passport')),
        personSlot(JANE, 'idNumber').write('X99'),
      ),
    );
    expect(facts).toEqual({
      'Identified by': 'ID',
      Address: '12 ELM ST, ALBANY, NY 12207',
      'ID type': 'Passport',
      'ID number': 'X99',
    });
  });

  test.each([
    ['idNumber', 'D123-4568', 'ID'],
    ['lastName', 'Doe', 'ID'],
    ['idExpires', '5/17/2033', 'ID'],
    ['idExpires', '05/17/2032', 'ID, scanned'],
    ['lastName', 'Specimen', 'ID, scanned'],
    ['street', '9 Oak St', 'ID, scanned'],
  ])('with its %s typed as %s: %s', (key, text, expected) => {
    const facts = factsOf(
      drafted(scan(JANE, { ...JANES_ID, idCheck: 'signed' }), personSlot(JANE, key).write(text)),
    );
    expect([facts['Identified by'], 'Barcode' in facts]).toEqual([
      expected,
      expected !== 'ID' && key !== 'street',
    ]);
  });

  test('still, when a date that the scan lacked is typed', () => {
    const typing = ['5', '5/1/2024'].map((text) => personSlot(JANE, 'idIssued').write(text));
    expect(
      factsOf(drafted(scan(JANE, { ...JANES_ID, idIssued: undefined }), ...typing))['Identified by'],
    ).toBe('ID, scanned');
  });
});

test('a license’s photo does not stay for the passport that replaces it', () => {
  const jane = { ...walkIn().people[0], idPhoto: image('image/jpeg') };
  expect(withIdType(jane, 'passport').idPhoto).toBeUndefined();
});

describe('someone who is declined is identified only by what they showed that day', () => {
  const lastTime = {
    person: read(walkIn()).content.signers[0],
    lastSigned: '2026-03-01',
    idNumberCut: false,
  };
  const returning = drafted(addPerson(asReturning(newPerson(JANE, 'signer'), lastTime, templateWith({}))));

  test('not by an earlier visit’s license, unless the notary says so', () => {
    expect(factsOf(returning, { declinedReason })).toEqual({
      'Identified by': 'Not identified',
      Address: expect.any(String),
    });
    const again = edited(
      returning,
      changePerson(JANE, () => ({ identifiedAgain: true })),
    );
    for (const facts of [factsOf(again, { declinedReason }), factsOf(returning)]) {
      expect(facts).toMatchObject({
        'Identified by': 'ID, copied from an earlier entry',
        'ID number': 'D123-4567',
      });
    }
  });

  test('not by witnesses who never came', () => {
    const draft = drafted(
      named(JANE, 'Jane', 'Doe'),
      changePerson(JANE, () => ({ idMethod: 'credible_witnesses' })),
    );
    expect(factsOf(draft, { declinedReason })).toEqual({ 'Identified by': 'Not identified' });
  });
});

test('a scan after signing adds a middle name, and the signatures of signer and witness stand', () => {
  const signed = drafted(
    named(JANE, 'Jane', 'Specimen'),
    named(NURSE, 'Nia', 'Ward', 'document_witness'),
    titled('Will'),
    sign(JANE),
    sign(NURSE),
  );
  const scanned = edited(signed, scan(randomUUID(), JANES_ID));
  expect(signaturesOutdated(scanned)).toEqual([]);
  expect(read(scanned)).toMatchObject({
    problems: [],
    content: { signers: [{ middleName: 'MARIE', source: 'scan', signedAs: 'Jane Specimen' }] },
  });
  expect(idsOf(signaturesOutdated(edited(scanned, personSlot(JANE, 'firstName').write('Joan'))))).toEqual([
    JANE,
    NURSE,
  ]);
});

test('a second package’s repeated titles are asked about, and added if ticked', () => {
  const [refinance, heloc] = ['Refinance', 'HELOC'].map(
    (name) => STARTERS.find((one) => one.name.startsWith(name)).documents,
  );
  const draft = drafted(addPackage(refinance, randomUUID));
  const offers = offersOf(heloc, draft.documents.map(titleOf));
  expect([offers.length, offers.some(({ ticked }) => !ticked)]).toEqual([heloc.length, true]);
  expect(edited(draft, addPackage(heloc, randomUUID)).documents).toHaveLength(
    refinance.length + heloc.length,
  );
});

test.each([
  '2.5 Acre Grant Deed',
  'As-Is Addendum.',
  'Re: Estate of A. Specimen',
  'Deed of Trust; Assignment of Rents',
])('%s is recorded as typed', (title) => {
  const draft = drafted(addTitles(tickedDocuments(offersFromText(title).value), randomUUID));
  expect(Object.keys(actsByTitle(draft))).toEqual([title]);
});

test('an expired ID leaves a trace where its date is not recorded', () => {
  const template = templateWith({ idExpires: { enabled: false } });
  const draft = applyTemplate(
    drafted(scan(JANE, { ...JANES_ID, idExpires: undefined, expired: true })),
    template,
  );
  expect(read(draft, { template }).content.signers).toMatchObject([{ idExpired: true }]);
});

test('a date that is not on the ID is said to be so, until one is typed', () => {
  const draft = drafted(scan(JANE, { ...JANES_ID, idExpires: undefined, neverExpires: true }));
  expect(factsOf(draft)['Not on the ID']).toBe('Expiration date');
  expect(factsOf(edited(draft, personSlot(JANE, 'idExpires').write('1/1/2040')))).not.toHaveProperty(
    'Not on the ID',
  );
});
