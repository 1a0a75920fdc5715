import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { drafted, JANE, JANES_ID, ROBERT, ROBERTS_ID, scan, sign, titled } from './__tests__/drafts';
import { withoutOutdatedSignatures } from './coverage';
import { mergeDrafts } from './merge';
import { documentsOf, titleOf } from './parts';
import { documentSlot, entrySlot, personSlot } from './slots';
import { BY_FIELDS } from '../../model/items/field-parts';
import { imagesIn, withChanges } from '../../model/items/values';
import { edited, includes, NEVER_SAVED } from '../../model/items/versioned';

const SEEDED = { seed: 1, numRuns: 300 };
const asStored = (value) => JSON.parse(JSON.stringify(value));

test('any value comes back from its parts, and takes on any change', () => {
  const value = fc.record({ id: fc.constant('one'), held: fc.jsonValue() }).map(asStored);
  fc.assert(
    fc.property(value, value, (before, after) => {
      expect(BY_FIELDS.join(BY_FIELDS.split(before))).toEqual(before);
      expect(withChanges(asStored(before), before, after)).toEqual(after);
    }),
    SEEDED,
  );
});

const typed = () => `typed ${randomUUID()}`;
const without = (list, at) => (draft) => ({
  ...draft,
  [list]: draft[list].filter((_one, index) => index !== at),
});
const EDITS = [
  (draft) => titled(typed())(draft),
  (draft) => entrySlot('notes').write(typed())(draft),
  (draft) => documentSlot(draft.documents[0]?.id, 'title').write(typed())(draft),
  (draft) => personSlot(JANE, 'phone').write(typed())(draft),
  (draft) => personSlot(ROBERT, 'lastName').write(typed())(draft),
  sign(JANE),
  sign(ROBERT),
  without('documents', 0),
  without('people', 1),
];

test('a merge loses nothing that either phone added, and puts no unseen document under a signature', () => {
  const edits = fc.array(fc.constantFrom(...EDITS), { minLength: 1, maxLength: 4 });
  const outcomes = new Set();
  const story = fc.property(edits, edits, edits, (shared, onTablet, onPhone) => {
    const shown = new Map();
    const signaturesIn = (draft) =>
      draft.people.flatMap((person) =>
        person.signing ? [[person.signing.signature.key, documentsOf(draft, person).map(titleOf)]] : [],
      );
    const after = (copy, editor, changes) =>
      changes.reduce((before, change, at) => {
        const draft = asStored(withoutOutdatedSignatures(change(before.value)));
        for (const [key, titles] of signaturesIn(draft)) shown.set(key, shown.get(key) ?? titles);
        return edited(BY_FIELDS, before, draft, [editor, at + 1]);
      }, copy);

    const prepare = () => drafted(scan(JANE, JANES_ID), scan(ROBERT, ROBERTS_ID), titled('Deed', 'Note'));
    const base = after(NEVER_SAVED, 'base', [prepare, ...shared]);
    const sides = [after(base, 'tablet', onTablet), after(base, 'phone', onPhone)];
    const { copy, apart } = mergeDrafts(...sides, { nextEdit: () => ['merger', 1], randomId: randomUUID });
    const kept = apart ? [copy.value, apart] : [copy.value];
    outcomes.add(kept.length);

    const workIn = (value) => [
      ...(JSON.stringify(value).match(/"typed [\w-]+"/g) ?? []),
      ...imagesIn(value).map(({ key }) => key),
    ];
    const added = sides
      .flatMap(({ value }) => workIn(value))
      .filter((work) => !workIn(base.value).includes(work));
    expect(workIn(kept)).toEqual(expect.arrayContaining(added));
    expect(sides.every((side) => includes(copy, side))).toBe(true);
    for (const [key, titles] of kept.flatMap(signaturesIn))
      expect(shown.get(key)).toEqual(expect.arrayContaining(titles));
    for (const person of kept.flatMap(({ people }) => people))
      expect(person).toMatchObject({ role: 'signer', typed: { city: 'ALBANY' } });
  });
  fc.assert(story, SEEDED);
  expect(outcomes).toEqual(new Set([1, 2]));
});
