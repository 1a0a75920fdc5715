import canonicalize from 'canonicalize';

import { checkItems } from './check-items';
import { checkLostPhone } from './lost-phone';
import { Failure } from './tally';
import type { World } from './world';
import type { Journal } from '../../src/core/model/journal';
import { currentStanding } from '../../src/core/model/parts';
import type { JournalEntry, JournalSource } from '../../src/core/model/source';
import { checkJournal } from '../../src/core/output/verify/check-journal';
import { remoteSource } from '../../src/core/sync/remote-source';
import { accessOf } from '../node/access';
import { nodeCryptography } from '../node/cryptography';

async function everyEntry(source: JournalSource) {
  const { items, unread } = await source.entries({}, { order: 'oldest', limit: 200 });
  if (unread.length > 0) throw new Error('an entry cannot be read');
  return items;
}

const isAscending = (numbers: number[]) => numbers.every((number, at) => number > (numbers[at - 1] ?? -1));

function theOnly<Item>([found, ...others]: Item[], what: string): Item {
  if (found === undefined) throw new Failure('lost', what);
  if (others.length > 0) throw new Failure('doubled', what);
  return found;
}

function checkEntries({ entries, phones }: World, held: JournalEntry[], where: string) {
  const placed = entries.map(({ phone, entry }) => {
    const what = `entry ${entry.seq} of ${phone.device.deviceName}, on ${where}`;
    const { seq, formerSeqs, hash, record } = theOnly(
      held.filter(({ record }) => record.id === entry.record.id),
      what,
    );
    if (hash !== entry.hash || canonicalize(record) !== canonicalize(entry.record))
      throw new Failure('changed', what);
    if (![seq, ...formerSeqs].includes(entry.seq))
      throw new Failure('misnumbered', `${what}, hides its first number`);
    return { phone, seq };
  });
  if (held.length > entries.length)
    throw new Failure('doubled', `${where} has an entry that nobody submitted`);

  const seqs = held.map(({ seq }) => seq);
  if (seqs.some((seq, at) => seq !== at + 1)) throw new Failure('misnumbered', `${where} has ${seqs.join()}`);
  for (const maker of phones) {
    if (!isAscending(placed.filter(({ phone }) => phone === maker).map(({ seq }) => seq)))
      throw new Failure(
        'misnumbered',
        `the entries of ${maker.device.deviceName} are out of order on ${where}`,
      );
  }
}

function checkCorrections(
  { corrections, phones }: World,
  { record, corrections: held }: JournalEntry,
  where: string,
) {
  const texts = held.map((correction) => correction.record.text);
  for (const maker of phones) {
    const made = corrections
      .filter(
        ({ phone, entryId, text, saved }) =>
          phone === maker && entryId === record.id && (saved || texts.includes(text)),
      )
      .map(({ text }) =>
        theOnly(
          texts.filter((each) => each === text),
          `“${text}”, on ${where}`,
        ),
      );
    if (!isAscending(made.map((text) => texts.indexOf(text))))
      throw new Failure('changed', `corrections are out of order on ${where}`);
  }
}

async function checkCopy(world: World, source: JournalSource, where: string): Promise<JournalEntry[]> {
  const failAsChanged = (error: Error) =>
    Promise.reject(new Failure('changed', `on ${where}: ${error.message}`));
  const held = await everyEntry(source).catch(failAsChanged);
  checkEntries(world, held, where);
  for (const entry of held) checkCorrections(world, entry, where);
  await checkJournal(source, { cryptography: nodeCryptography, report() {} }).catch(failAsChanged);
  return held;
}

async function checkFeesAndPackages(
  { packageIds }: World,
  journal: Journal,
  held: JournalEntry[],
  where: string,
) {
  const fees = held
    .map(currentStanding)
    .reduce((sum, { voided, amounts }) => sum + (voided ? 0 : (amounts.feeCents ?? 0)), 0);
  const counted = (await journal.dayTotals({})).reduce((sum, day) => sum + day.feeCents, 0);
  if (counted !== fees) throw new Failure('changed', `${where} totals ${counted} cents of ${fees}`);

  const { packages = [] } = journal.settings.getState();
  for (const saved of packageIds)
    theOnly(
      packages.filter(({ id }) => id === saved),
      `a package, on ${where}`,
    );
}

/** The server and every phone must hold just what the notary was told is saved, under one receipt. */
export async function check(world: World): Promise<void> {
  await checkLostPhone(world);
  const server = remoteSource(await accessOf(world.random.pick(world.phones).device));
  const held = await checkCopy(world, server, 'the server');
  const receipt = await server.receipt();
  world.count('renumbered', held.filter(({ formerSeqs }) => formerSeqs.length > 0).length);

  for (const { session, device } of world.phones) {
    const { journal } = session()!;
    await checkCopy(world, journal, device.deviceName);
    await checkFeesAndPackages(world, journal, held, device.deviceName);
    if ((await journal.receipt())?.link !== receipt?.link)
      throw new Failure('changed', `${device.deviceName} and the server have different receipts`);
  }
  await checkItems(world, server);
}
