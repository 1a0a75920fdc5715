import type { Phone } from './phone';
import { Failure } from './tally';
import type { World } from './world';
import { newDraft, type Draft } from '../../src/core/model/draft';
import type { EntryContent } from '../../src/core/model/entry';
import type { Journal } from '../../src/core/model/journal';
import { addSigning } from '../../src/core/rules/draft/coverage';
import { newPerson } from '../../src/core/rules/draft/person-edits';
import { sampleEntry } from '../samples/entries';

const draftOf = ({ id, signers }: EntryContent): Draft =>
  signers.reduce(
    (draft, { id: signerId, signature, signedAt }) =>
      addSigning(signerId, { signature: signature!, signedAt: signedAt! })(draft),
    { ...newDraft(id), people: signers.map((signer) => newPerson(signer.id, 'signer')) },
  );

/** Finishes the entry that a kill interrupted, if there is one. */
export async function record(world: World, phone: Phone, journal: Journal): Promise<void> {
  let content = world.drafts.get(phone);
  if (content) {
    const { id } = content;
    const { items } = await journal.entries({}, { order: 'newest', limit: 200 });
    const [draft, entry] = [await journal.drafts.find(id), items.find(({ record }) => record.draftId === id)];
    if (!draft === !entry) throw new Failure(draft ? 'doubled' : 'lost', 'a draft whose Submit was cut off');
  } else {
    content = await sampleEntry(journal, world.random.int(0, 2 ** 31), { thumbprints: false });
    await journal.drafts.save(draftOf(content));
    world.drafts.set(phone, content);
  }
  world.entries.push({ phone, entry: await journal.submit(content) });
  world.drafts.delete(phone);
  world.count('entries');
}

export async function correct({ random, corrections, count }: World, phone: Phone, journal: Journal) {
  const { items } = await journal.summaries({}, { order: 'newest', limit: 3 });
  if (items.length === 0) return;
  const made = { phone, entryId: random.pick(items).id, text: `Note ${corrections.length}`, saved: false };
  corrections.push(made);
  const change = random.chance(0.3)
    ? { void: random.chance(0.6) }
    : { amounts: { feeCents: random.int(0, 9000) } };
  await journal.correct(made.entryId, { text: made.text, ...change });
  made.saved = true;
  count('corrections');
}

export async function addPackage({ random, packageIds }: World, _phone: Phone, journal: Journal) {
  const id = random.id();
  const { packages = [] } = journal.settings.getState();
  await journal.saveSetting('packages', [...packages, { id, name: id, documents: [{ title: 'Deed' }] }]);
  packageIds.push(id);
}
