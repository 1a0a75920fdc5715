import { seededRandom } from '../../../../dev/samples/random';
import { sum } from '../../lists';
import { newDraft } from '../../model/draft';
import { actName, actsOf, fullName, peopleOf, performedActsOf } from '../../model/parts';
import { faultIn } from '../check-entry';
import { rulesOf, templateFor } from '../states';
import { image, JANES_ID, named, read, ROBERTS_ID, scan, sign, titled } from './__tests__/drafts';
import { withoutOutdatedSignatures } from './coverage';
import { assignParty, changeDocument, pickActType, removeDocument } from './document-edits';
import { listShownTo, problemsBeforeSigning } from './hand-over';
import { withIdType } from './identity';
import { nameOf, nextToSign, partiesOf, partiesOn, peopleIn } from './parts';
import { addCapacity, changeCapacities, changePerson, removeCapacity, removePerson } from './person-edits';
import { capacitySlot, documentSlot, entrySlot, personSlot } from './slots';
import { admitted } from './unrecorded';

const CARDS = [JANES_ID, ROBERTS_ID];
const TITLES = ['Affidavit', 'Will', 'Power of Attorney', 'Letter'];

/** A notary who taps about at random, and what they and their signers saw meanwhile. */
function sitting(seed, state) {
  const { pick, int, chance, id } = seededRandom(seed);
  const template = templateFor(state).map((field) => ({
    ...field,
    required: ['signerName', 'documentTitle'].includes(field.key),
  }));
  let draft = newDraft(id());
  const saw = new Map();
  const refused = new Map();
  const change = (...edits) =>
    edits.forEach((edit) => {
      // Through JSON, as after a restart.
      draft = JSON.parse(JSON.stringify(admitted(draft, withoutOutdatedSignatures(edit(draft)), template)));
    });
  const reading = () => read(draft, { state, template });
  const dollars = () => `${int(0, 90)}.${int(10, 99)}`;

  const withSigner = (tap) => () =>
    peopleIn(draft, 'signer').length > 0 && tap(pick(peopleIn(draft, 'signer')));
  const withDocument = (tap) => () => draft.documents.length > 0 && tap(pick(draft.documents));
  const taps = [
    () => change(scan(id(), pick(CARDS))),
    () => change(named(id(), 'Ann', id(), pick(['signer', 'document_witness', 'interpreter', 'proxy']))),
    () => change(titled(pick(TITLES))),
    () => change(pickActType(pick(['jurat', 'acknowledgment']))),
    () => change(entrySlot(pick(['jobFee', 'fee'])).write(chance(0.8) ? dollars() : '')),
    () => change((whole) => ({ ...whole, mode: pick(['in_person', 'electronic']) })),
    () => draft.people.length > 1 && change(removePerson(pick(draft.people).id)),
    withSigner((one) => change(personSlot(one.id, pick(['lastName', 'idNumber', 'street'])).write(id()))),
    withSigner((one) => change(changePerson(one.id, () => withIdType(one, 'passport')))),
    withSigner((one) => change(changeCapacities(one.id, () => ({ alsoForSelf: !one.alsoForSelf })))),
    withSigner((one) => {
      if (one.capacities?.length) return change(removeCapacity(one.id, one.capacities[0].id));
      const added = id();
      change(
        addCapacity(one.id, added),
        capacitySlot(one.id, added, 'capacity').write('Trustee'),
        capacitySlot(one.id, added, 'principal').write(id()),
      );
    }),
    withDocument((one) => draft.documents.length > 1 && change(removeDocument(one.id))),
    withDocument((one) => change(documentSlot(one.id, 'title').write(pick(TITLES)))),
    withDocument((one) => change(documentSlot(one.id, 'actFee').write(pick(['', '0', '1.01'])))),
    withDocument((one) =>
      withSigner((signer) => change(assignParty(one.id, pick(partiesOf(signer)), chance(0.6))))(),
    ),
    withDocument((one) => {
      const parties = partiesOn(draft, one);
      if (parties.length < 2) return;
      const party = pick(parties);
      refused.set(one.id, party.signer.id);
      change(
        changeDocument(one.id, () => ({ declinedFor: [party.id] })),
        documentSlot(one.id, 'declinedReason').write('Unwilling'),
      );
    }),
  ];

  function signAll() {
    for (let person; (person = nextToSign(draft, state));) {
      if (problemsBeforeSigning(draft, person, reading().problems).length > 0) return;
      saw.set(person.id, { name: nameOf(person), documents: listShownTo(draft, person) });
      const consentedAt = '2027-01-07T15:00:00.000Z';
      change(sign(person.id, { thumbprint: { image: image('image/png'), finger: 'other', consentedAt } }));
    }
  }

  change(scan(id(), JANES_ID), titled('Will'));
  return Array.from({ length: 12 }).flatMap(() => {
    pick(taps)();
    if (chance(0.6)) signAll();
    const { content, problems } = reading();
    return problems.length > 0 ? [] : { seed, state, content, saw: new Map(saw), refused: new Map(refused) };
  });
}

const lockable = Array.from({ length: 100 }).flatMap((_, seed) =>
  sitting(seed, ['CA', 'TX', 'IL', 'NV', 'PA'][seed % 5]),
);
const seedsWhere = (isWrong) =>
  lockable
    .filter(isWrong)
    .map(({ seed }) => seed)
    .slice(0, 5);

test('whatever the editor lets through can be locked', () => {
  expect(lockable.length).toBeGreaterThan(400);
  expect(seedsWhere(({ content }) => faultIn(content))).toEqual([]);
});

test('a signature covers only the name, documents, acts and capacities that its signer saw', () => {
  const wasShown = ({ signer, document, capacity, principal }, { name, documents }) =>
    name === (signer.signedAs ?? fullName(signer)) &&
    documents.some(
      (shown) =>
        shown.title === document.title &&
        shown.actName === actName(document.actType, {}) &&
        (capacity
          ? shown.capacities.includes(`${capacity} for ${principal}`)
          : shown.capacities.length === 0 || shown.alsoForSelf),
    );
  expect(
    seedsWhere(({ content, saw }) =>
      performedActsOf(content).some((act) => act.signer.signature && !wasShown(act, saw.get(act.signer.id))),
    ),
  ).toEqual([]);
});

test('nobody is declined whom the notary did not decline', () => {
  expect(
    seedsWhere(({ content, refused }) =>
      actsOf(content).some((act) => act.declinedReason && refused.get(act.document.id) !== act.signerId),
    ),
  ).toEqual([]);
});

test('the lines’ fees add up to the cent', () => {
  expect(
    seedsWhere(
      ({ content }) =>
        sum(actsOf(content).map((act) => act.feeCents ?? 0)) !== (content.amounts.feeCents ?? 0),
    ),
  ).toEqual([]);
});

test('an ID is called scanned only as the card has it', () => {
  const isCard = ({ lastName, idType, idNumber = '' }) =>
    lastName === 'SPECIMEN' &&
    idType !== 'passport' &&
    CARDS.some((card) => card.idNumber.endsWith(idNumber));
  expect(
    seedsWhere(({ content }) => content.signers.some((one) => one.source === 'scan' && !isCard(one))),
  ).toEqual([]);
});

test('nothing is recorded that the state bars', () => {
  expect(
    seedsWhere(({ state, content }) =>
      peopleOf(content).some(
        (person) =>
          rulesOf(state).bars?.some((key) => person[key]) ||
          (person.signature && content.mode === 'electronic' && ['IL', 'NV'].includes(state)) ||
          (person.signature && person.role === 'document_witness' && state === 'IL'),
      ),
    ),
  ).toEqual([]);
});
