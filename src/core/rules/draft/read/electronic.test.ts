import {
  drafted,
  edited,
  image,
  JANE,
  JANES_ID,
  lacking,
  locked,
  scan,
  set,
  titled,
  TODAY,
  typing,
  walkIn,
} from '../__tests__/drafts';
import { changePerson } from '../person-edits';
import { entrySlot, personSlot } from '../slots';
import { warningsBeforeSubmit } from '../warnings';

describe('an electronic signature', () => {
  const titlesIn = (state, draft) =>
    warningsBeforeSubmit(draft, locked(draft, { state }), TODAY).map(({ title }) => title);
  const unsigned = (...edits) => drafted(scan(JANE, JANES_ID), titled('Will'), ...edits);
  const remote = unsigned(
    set({ mode: 'remote' }),
    typing((key) => personSlot(JANE, key), { signerLocation: 'Lyon', identityProof: 'KBA' }),
    typing(entrySlot, { platform: 'Acme', recording: 'S-1' }),
  );
  const photographed = edited(
    remote,
    changePerson(JANE, () => ({ remoteSignature: image('image/jpeg') })),
  );

  test.each(['IL', 'NV'])(
    'is not asked for in an electronic act in %s, and is left out with a word',
    (state) => {
      const electronic = set({ mode: 'electronic' });
      expect(titlesIn(state, unsigned(electronic))).toEqual([]);
      expect(titlesIn(state, walkIn(electronic))).toEqual(['A signature will be left out']);
      for (const draft of [walkIn(electronic), photographed])
        expect(locked(draft, { state }).signers[0].signature).toBeUndefined();
      expect([lacking(unsigned(), { state }), lacking(unsigned(electronic))]).toEqual([
        ['signature'],
        ['signature'],
      ]);
    },
  );

  test('is photographed for a remote act in Ohio', () => {
    expect([titlesIn('OH', remote), titlesIn('OH', photographed)]).toEqual([['A signature is missing'], []]);
    expect(locked(photographed, { state: 'OH' }).signers).toMatchObject([
      { signature: { type: 'image/jpeg' } },
    ]);
  });

  test('is not yet for California’s notaries to take remotely', () => {
    expect([titlesIn('CA', remote), titlesIn('TX', remote)]).toEqual([
      ['A remote act may not be allowed'],
      [],
    ]);
  });
});
