import { randomUUID } from 'node:crypto';

import { upgradeDraft } from '../../../model/draft';
import { actsOf } from '../../../model/parts';
import { templateFor } from '../../states';
import {
  assignSigner,
  closing,
  drafted,
  edited,
  image,
  JANE,
  JANES_ID,
  lacking,
  locked,
  named,
  NURSE,
  read,
  ROBERT,
  ROBERTS_ID,
  scan,
  set,
  sign,
  templateWith,
  titled,
  typing,
  walkIn,
} from '../__tests__/drafts';
import { addSigning, signaturesOutdated } from '../coverage';
import { addOralOath, changeDocument, dateTheRest, pickActType } from '../document-edits';
import { hasMixedActs, nextToSign } from '../parts';
import { addCapacity, changeCapacities, changePerson } from '../person-edits';
import { capacitySlot, documentSlot, entrySlot, ownSlot, personSlot } from '../slots';
import { locateSignings } from '../timing';

const ofJane = (texts) => typing((key) => personSlot(JANE, key), texts);
const inState = (state) => ({ state, template: templateFor(state) });

describe('when and where', () => {
  const [home, office] = [38.5, 39.1].map((lat) => ({ status: 'ok', lat, lng: -121 }));
  const zone = { utcOffsetMinutes: -480, timeZone: 'America/Los_Angeles' };
  const signAt = (id, signedAt) =>
    addSigning(id, {
      signature: image(),
      signedAt,
      signedWhere: { ...zone, location: { status: 'unavailable' } },
    });
  const [evening, morning] = ['2027-01-06T05:30:00.000Z', '2027-01-06T17:00:00.000Z'];

  test('each signer has their own, and the entry has the first', () => {
    const draft = closing(
      signAt(ROBERT, evening),
      locateSignings(home, new Date(evening)),
      signAt(JANE, morning),
      locateSignings(office, new Date(morning)),
      ofJane({ signedPlace: 'My office' }),
    );
    expect(locked(draft)).toMatchObject({
      performed: { at: evening, ...zone, location: home },
      signers: [
        { signedWhere: { location: office }, signedPlace: 'My office' },
        { signedWhere: { location: home } },
      ],
    });
  });

  test('a fix from the next morning is not given to the evening’s signature', () => {
    const draft = walkIn(signAt(JANE, evening), locateSignings(office, new Date(morning)));
    expect(locked(draft).performed.location).toEqual({ status: 'unavailable' });
  });

  test('a draft signed on release 1.0 keeps its time and its print', () => {
    const thumbprint = { image: image('image/png'), finger: 'left_thumb', consentedAt: evening };
    const old = walkIn(addSigning(JANE, { signature: image(), signedAt: evening, thumbprint }));
    const clock = { utcOffsetMinutes: () => -480, timeZone: () => zone.timeZone };
    expect(upgradeDraft(old).people[0].signing).not.toHaveProperty('thumbprint');
    expect(locked(upgradeDraft(old), { clock })).toMatchObject({
      performed: { at: evening, ...zone },
      signers: [{ thumbprint }],
    });
  });

  test('a late entry has its real time, a reason, and a photo of the paper line', () => {
    const late = drafted(scan(JANE, JANES_ID), titled('Will'), set({ late: { at: evening, ...zone } }));
    expect(lacking(late)).toEqual(['signature', 'place', 'lateReason']);
    expect(lacking(late, { declinedReason: 'Unwilling' })).toEqual(['lateReason']);

    const photo = addSigning(JANE, {
      signature: image('image/jpeg'),
      signedAt: morning,
      signedOnPaper: true,
    });
    const complete = edited(
      late,
      photo,
      typing(entrySlot, { lateReason: 'No phones', place: 'County jail' }),
      locateSignings(office, new Date(morning)),
    );
    expect(locked(complete)).toMatchObject({
      lateReason: 'No phones',
      performed: { at: evening, location: { status: 'unavailable' } },
      signers: [{ signedOnPaper: true, signedAt: evening }],
    });
    expect(signaturesOutdated(edited(complete, titled('Codicil')))).toEqual([]);
    expect(signaturesOutdated(edited(complete, set({ late: undefined })))).toHaveLength(1);
  });

  test('a remote act needs its platform, recording, signer’s location and proof, and no signature', () => {
    const remote = drafted(scan(JANE, JANES_ID), titled('Will'), set({ mode: 'remote' }));
    expect(lacking(remote)).toEqual(['signerLocation', 'identityProof', 'platform', 'recording']);

    const complete = edited(
      remote,
      ofJane({ signerLocation: 'Lyon', identityProof: 'KBA' }),
      typing(entrySlot, { platform: 'Acme', recording: 'S-1' }),
    );
    expect(locked(complete)).toMatchObject({
      mode: 'remote',
      recording: 'S-1',
      signers: [{ signerLocation: 'Lyon' }],
    });
    expect(JSON.stringify(locked(edited(complete, set({ mode: 'in_person' }), sign(JANE))))).not.toMatch(
      /Lyon|KBA|Acme|S-1/,
    );
    expect(signaturesOutdated(walkIn(set({ mode: 'remote' })))).toHaveLength(1);
  });
});

describe('a capacity', () => {
  const TRUSTEE = randomUUID();
  const asTrustee = (draft) =>
    edited(
      draft,
      addCapacity(ROBERT, TRUSTEE),
      typing((key) => capacitySlot(ROBERT, TRUSTEE, key), { capacity: 'Trustee', principal: 'The Trust' }),
    );
  const robertsLines = (draft) =>
    actsOf(locked(edited(draft, sign(ROBERT)))).flatMap(({ signer, document, capacity = 'self' }) =>
      signer.id === ROBERT ? `${document.title}: ${capacity}` : [],
    );

  test('is on every line, or makes a second line where they also sign for themselves', () => {
    const draft = closing(asTrustee);
    expect(robertsLines(draft)).toEqual(['Deed of Trust: Trustee', 'Occupancy Affidavit: Trustee']);
    expect(robertsLines(edited(draft, assignSigner(draft.documents[0].id, ROBERT, true)))).toEqual([
      'Deed of Trust: self',
      'Deed of Trust: Trustee',
      'Occupancy Affidavit: Trustee',
    ]);
    expect(
      robertsLines(
        edited(
          draft,
          changeCapacities(ROBERT, () => ({ alsoForSelf: true })),
        ),
      ),
    ).toHaveLength(4);
  });

  test('puts nobody on a document that was not theirs, and must say what it is', () => {
    const draft = closing();
    expect(
      robertsLines(edited(draft, assignSigner(draft.documents[1].id, ROBERT, false), asTrustee)),
    ).toEqual(['Deed of Trust: Trustee']);
    expect(lacking(closing(addCapacity(ROBERT, TRUSTEE)))).toEqual([
      `capacity ${TRUSTEE}`,
      `principal ${TRUSTEE}`,
    ]);
  });
});

describe('other people', () => {
  test('an interpreter is named, with no ID and no signature', () => {
    const draft = walkIn(
      named(NURSE, 'Ana', 'Ruiz', 'interpreter'),
      personSlot(NURSE, 'credential').write('C-12'),
    );
    expect(locked(draft).witnesses).toMatchObject([
      { role: 'interpreter', forIds: [JANE], credential: 'C-12', idMethod: 'none' },
    ]);
    expect(lacking(closing(named(NURSE, 'Ana', 'Ruiz', 'interpreter')))).toEqual(['forIds']);
  });

  test('one who signs for a signer signs in their place', () => {
    const draft = drafted(scan(JANE, JANES_ID), titled('Will'), named(NURSE, 'Nia', 'Ward', 'proxy'));
    expect(nextToSign(draft, 'NY').id).toBe(NURSE);
    expect(locked(edited(draft, sign(NURSE))).signers[0].signature).toBeUndefined();
    expect(signaturesOutdated(edited(draft, sign(NURSE), titled('Codicil')))).toHaveLength(1);
  });

  test('a subscribing witness proves an absent signer’s deed, and may be introduced by another witness', () => {
    const absent = drafted(
      named(JANE, 'Jane', 'Doe'),
      changePerson(JANE, () => ({ idMethod: 'subscribing_witness' })),
      titled('Deed'),
    );
    expect(lacking(absent)).toEqual(['subscribing_witness']);
    const proved = edited(
      absent,
      named(NURSE, 'Nia', 'Ward', 'subscribing_witness'),
      changePerson(NURSE, () => ({ idMethod: 'credible_witnesses' })),
      scan(ROBERT, ROBERTS_ID, 'witness'),
      sign(NURSE),
      sign(ROBERT),
    );
    expect(locked(proved).witnesses).toMatchObject([{ forIds: [JANE] }, { forIds: [NURSE] }]);
    expect(lacking(edited(proved, sign(JANE)))).toEqual(['person']);
  });
});

describe('documents', () => {
  test('an oath needs none, even where a document’s date is required', () => {
    const draft = drafted(scan(JANE, JANES_ID), addOralOath(randomUUID), sign(JANE));
    expect(locked(draft, inState('TX')).documents).toMatchObject([{ oral: true, actType: 'oath' }]);
  });

  test('one is declined, for everyone or for one signer, who then need not sign', () => {
    const draft = drafted(
      scan(JANE, JANES_ID),
      named(ROBERT, 'Rob', 'Doe'),
      titled('Deed', 'Will'),
      sign(JANE),
      entrySlot('jobFee').write('2'),
    );
    const [deed, will] = draft.documents.map(({ id }) => id);
    const decline = (id, declinedFor) => changeDocument(id, () => ({ declinedFor }));
    const declined = edited(draft, decline(deed, [ROBERT]), decline(will, []));
    expect(lacking(declined)).toEqual(['declinedReason', 'declinedReason']);

    const explained = edited(
      declined,
      ...[deed, will].map((id) => documentSlot(id, 'declinedReason').write('No ID')),
    );
    expect(actsOf(locked(explained)).map((act) => act.declinedReason ?? act.feeCents)).toEqual([
      200,
      'No ID',
      'No ID',
      'No ID',
    ]);
    expect(locked(explained).signers[1].idMethod).toBe('none');
    expect(lacking(edited(explained, decline(deed, [])))).toEqual(['documents']);
  });

  test('a declined one has no say in the entry’s act, and keeps its own', () => {
    const draft = drafted(scan(JANE, JANES_ID), titled('Deed', 'Affidavit'));
    const declined = edited(
      draft,
      changeDocument(draft.documents[0].id, () => ({ declinedFor: [] })),
    );
    expect([hasMixedActs(declined), read(declined).content.actType]).toEqual([false, 'jurat']);
    expect(read(edited(declined, pickActType('oath'))).content.documents).toMatchObject([
      { actType: 'acknowledgment' },
      { actType: 'oath' },
    ]);
  });

  test('Texas asks for the grantee and county of a conveyance only', () => {
    const titledOnly = (title) => drafted(scan(JANE, JANES_ID), titled(title), dateTheRest(), sign(JANE));
    expect(lacking(titledOnly('Warranty Deed'), inState('TX'))).toEqual([
      'grantee',
      'granteeAddress',
      'originalGrantee',
      'county',
    ]);
    for (const title of ['Affidavit', 'Bill of Sale'])
      expect(lacking(titledOnly(title), inState('TX'))).toEqual([]);
    expect(lacking(titledOnly('Warranty Deed'))).toEqual([]);
  });

  test('one can hold a field of the notary’s own', () => {
    const template = templateWith(
      {},
      { key: 'apn', label: 'Parcel', scope: 'document', enabled: true, required: true },
    );
    const draft = walkIn();
    expect(lacking(draft, { template })).toEqual(['apn']);
    const typed = edited(draft, ownSlot(draft.documents[0].id, 'apn').write('12-3'));
    expect(locked(typed, { template }).documents).toMatchObject([{ customValues: { apn: '12-3' } }]);
  });
});

describe('a foreign ID', () => {
  const holding = (idType, texts) =>
    drafted(
      named(JANE, 'Ana', 'Ruiz'),
      changePerson(JANE, () => ({ idType })),
      ofJane(texts),
      titled('Will'),
      sign(JANE),
    );

  test.each([
    ['passport', 'Mexico', true],
    ['passport', '', true],
    ['drivers_license', 'Ontario', true],
    ['passport', 'U.S. Department of State', false],
    ['drivers_license', 'Texas', false],
    ['military', 'Army', false],
  ])('on a %s from "%s", 07 03 2031 is asked about: %s', (idType, idIssuer, asked) => {
    expect(lacking(holding(idType, { idIssuer, idExpires: '07 03 2031' }))).toEqual(
      asked ? ['idExpires'] : [],
    );
  });

  test('can be named by the notary, and keeps its address as typed', () => {
    expect(lacking(holding('other', {}))).toEqual(['idTypeOther']);
    const texts = {
      idTypeOther: 'Seaman’s book',
      idIssuer: 'Georgia',
      region: 'Georgia',
      country: 'Georgia',
    };
    expect(locked(holding('other', texts)).signers).toMatchObject([texts]);
  });
});
