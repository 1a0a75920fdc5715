import { millisecondsInDay } from 'date-fns/constants';

import { getBackIn, resetPassword, signOut } from './account-actions';
import { check } from './check';
import { damageFile } from './damage';
import { addPhoto, deleteAlbum, rewriteNote } from './item-actions';
import { addPackage, correct, record } from './journal-actions';
import { reportLost, resetOnLostPhone } from './lost-phone';
import { createNetwork } from './network';
import { createPhone, type Phone } from './phone';
import type { Servers } from './servers';
import { counterOf, Failure, type Count, type Tally } from './tally';
import type { World } from './world';
import { ExplainedError } from '../../src/core/errors';
import { readRecoveryKey } from '../../src/core/formats/encryption/recovery-key';
import type { Journal } from '../../src/core/model/journal';
import { isDamage, StorageError } from '../../src/core/store/database/database';
import { quickCryptography } from '../node/cryptography';
import { signUpNotary } from '../node/notary';
import { seededRandom } from '../samples/random';
import { forgetNotary, snapshotNotary } from '../server/rollback';

const EVENTS_PER_HISTORY = 30;
const CALM_PASSES = 8;
const LONGEST_RETRY_MS = 600_000;

type Event = (world: World, phone: Phone) => unknown;

const inJournal =
  (action: (world: World, phone: Phone, journal: Journal) => Promise<void>): Event =>
  (world, phone) => {
    const session = phone.session();
    return session ? action(world, phone, session.journal) : getBackIn(world, phone);
  };

function jumpClock({ random, count }: World, { device }: Phone) {
  device.clock.set(
    new Date(Date.now() + random.int(-800, 800) * millisecondsInDay),
    60 * random.int(-11, 14),
  );
  count('clock jumps');
}

/** Each is started and left to run, so it interleaves with whatever follows. */
const PHONE_EVENTS: [weight: number, event: Event][] = [
  [12, inJournal(record)],
  [4, inJournal(correct)],
  [2, inJournal(addPackage)],
  [4, inJournal(addPhoto)],
  [1, inJournal(deleteAlbum)],
  [4, inJournal(rewriteNote)],
  [1, inJournal(signOut)],
  [5, getBackIn],
  [3, reportLost],
  [2, resetOnLostPhone],
  [1, (world, { account }) => account && resetPassword(world, account)],
  [5, ({ random }, phone) => phone.killAfter(random.int(0, random.pick([30, 120])))],
  [2, jumpClock],
  [3, ({ random }, { device }) => device.network.set(random.chance(0.6))],
  [2, (_world, { device }) => device.clock.advance(LONGEST_RETRY_MS)],
];
const WEIGHTED_EVENTS = PHONE_EVENTS.flatMap(([weight, event]) => Array<Event>(weight).fill(event));

/** A backup can be restored after an older one was, so the server's history changes as well as shrinks. */
async function disturbServer(world: World) {
  const { random, servers, notaryId, backups, signingOut, count } = world;
  if (signingOut > 0) return;
  if (random.chance(0.08)) backups.push(await snapshotNotary(servers.database, notaryId));
  if (backups.length === 0 || !random.chance(0.05)) return;
  await random.pick(backups)();
  world.wasRolledBack = true;
  count('rollbacks');
}

async function storm(world: World, start: (event: Event, phone: Phone) => Promise<void>) {
  const { random, network, phones } = world;
  const faultRate = random.between(0.05, 0.4);
  for (let left = EVENTS_PER_HISTORY; left > 0; left--) {
    const phone = random.pick(phones);
    if (!phone.account && random.chance(0.5)) await damageFile(world, phone);
    if (!phone.account) await start(getBackIn, phone);
    await start(random.pick(WEIGHTED_EVENTS), phone);
    while (network.isBusy() && random.chance(0.8)) {
      await network.deliver(faultRate);
      await network.settle();
      await disturbServer(world);
    }
  }
}

function troubleOn({ drafts }: World, phone: Phone): string | undefined {
  const status = phone.session()?.journal.sync.status.getState();
  if (!status) return `the account is ${phone.account?.state.getState().status}`;
  const isWaiting = status.restoring || status.unsyncedEntries + status.unsyncedChanges > 0;
  return status.error ?? (isWaiting || drafts.has(phone) ? 'something is unsynced' : undefined);
}

/** The faults stop, and the notary opens each phone in turn until all say that they are synced. */
async function calm(world: World, finish: (event: Event, phone: Phone) => Promise<void>) {
  const open: Event = (_world, { device }) => {
    device.network.set(true);
    device.lifecycle.set('background');
    device.lifecycle.set('active');
  };
  for (const phone of world.phones) phone.killAfter(Infinity);

  // One clean pass sends everything, and a second fetches it.
  for (let [pass, cleanPasses] = [1, 0]; cleanPasses < 2; pass++) {
    for (const phone of world.phones) {
      await finish(open, phone);
      await finish(getBackIn, phone);
      await finish(reportLost, phone);
      if (world.drafts.has(phone)) await finish(inJournal(record), phone);
    }
    const trouble = world.phones.map((phone) => troubleOn(world, phone)).find(Boolean);
    if (trouble && pass >= CALM_PASSES) throw new Failure('stuck', trouble);
    cleanPasses = trouble ? 0 : cleanPasses + 1;
  }
}

const everyPhone = ({ phones, lost }: World) => (lost ? [...phones, lost.phone] : phones);

async function play(world: World): Promise<void> {
  const { network } = world;
  const crashes: unknown[] = [];

  function start(event: Event, phone: Phone) {
    const running = Promise.resolve(event(world, phone));
    const { account } = phone;
    running.catch((error: unknown) => {
      const wasKilled = !account || phone.account !== account;
      const isExplained =
        error instanceof ExplainedError && (!(error instanceof StorageError) || isDamage(error));
      if (error instanceof Failure || !(wasKilled || isExplained)) crashes.push(error);
    });
    return network.settle();
  }

  async function deliverAll() {
    await network.settle();
    while (network.isBusy()) await network.deliver(0).then(network.settle);
    if (crashes.length > 0) throw crashes[0];
  }
  const finish = (event: Event, phone: Phone) => start(event, phone).then(deliverAll);

  for (const phone of everyPhone(world)) await phone.launch().then(() => finish(getBackIn, phone));
  world.lost?.phone.device.network.set(false);
  await storm(world, start);

  // The check can be the first to read a damaged page, once for each phone.
  for (let repairsLeft = world.phones.filter(({ wasDamaged }) => wasDamaged).length; ; repairsLeft--) {
    await calm(world, finish);
    // Not as an event, whose explained errors are part of the story: here any other error is a verdict.
    let isChecking = true;
    const checking = check(world).finally(() => (isChecking = false));
    const hitDamage = checking.then(
      () => false,
      (error: Error) => error.message.includes('file on this phone is damaged'),
    );
    while (isChecking) await deliverAll();
    if (repairsLeft === 0 || !(await hitDamage)) return checking;
  }
}

async function createWorld(servers: Servers, seed: number, count: Count): Promise<World> {
  const random = seededRandom(seed);
  const network = createNetwork(servers.instances, random, count);
  const { email, password, recoveryKey, journal, close } = await signUpNotary(servers.instances[0], {
    cryptography: quickCryptography,
  });
  await close();
  const { notaryId } = journal;
  return {
    ...{ random, count, servers, network, notaryId, email },
    recoveryKeys: [readRecoveryKey(recoveryKey)],
    lost: seed % 2 === 1 ? { phone: createPhone('the lost phone', network, count) } : undefined,
    phones: ['A', 'B', 'C'].map((letter) => createPhone(`phone ${letter}`, network, count)),
    passwords: [password],
    backups: random.chance(0.3) ? [() => forgetNotary(servers.database, notaryId)] : [],
    signingOut: 0,
    drafts: new Map(),
    entries: [],
    corrections: [],
    packageIds: [],
    written: { saved: [], erased: [] },
  };
}

export interface Outcome {
  seed: number;
  tally: Tally;
  failure?: string;
}

/** `plant` breaks something on purpose, to show that the check can fail. */
export async function runHistory(
  servers: Servers,
  seed: number,
  plant?: (phone: Phone) => void,
): Promise<Outcome> {
  const tally: Tally = { histories: 1 };
  const world = await createWorld(servers, seed, counterOf(tally));
  if (plant) world.phones.forEach(plant);
  try {
    await play(world);
    return { seed, tally };
  } catch (error) {
    world.count(error instanceof Failure ? error.kind : 'stuck');
    return { seed, tally, failure: error instanceof Failure ? error.message : (error as Error).stack };
  } finally {
    for (const phone of everyPhone(world)) {
      await phone.session()?.close();
      phone.device.discard();
    }
  }
}
