import { tryPasswords } from './account-actions';
import type { Phone } from './phone';
import { Failure } from './tally';
import type { World } from './world';
import { ExplainedError } from '../../src/core/errors';
import { EMPTY_LEDGER } from '../../src/core/formats/ledger/chain';
import { FEED_PAGE_ITEMS } from '../../src/core/formats/wire/journal';
import { remoteSource } from '../../src/core/sync/remote-source';
import { accessOf } from '../node/access';

const FINDERS_PASSWORD = 'gravel pigeon walnut stove';

export async function reportLost(world: World, phone: Phone): Promise<void> {
  const { lost, entries, drafts, count } = world;
  const session = phone.session();
  if (!phone.account || !session || !lost || lost.report) return;
  await tryPasswords(world, phone.account, async (password) => {
    await session.reportLost(password);
    // A Submit that was cut off may have been sent already, and is listed once it is repeated.
    const earlierEntries = entries.filter((each) => each.phone === phone).length + Number(drafts.has(phone));
    lost.report ??= { by: phone, earlierEntries };
    count('lost phones');
  });
}

/** Whoever found it has the mailbox too. That gets them into a server that has forgotten the report. */
export async function resetOnLostPhone({ lost, email, servers }: World): Promise<void> {
  const account = lost?.report && lost.phone.account;
  if (!account) return;
  lost.phone.device.network.set(true);
  await lost.phone.session()?.syncKeys();
  await account.requestReset(email);
  await account.resetPassword(email, servers.mailedCode(), FINDERS_PASSWORD);
}

export async function checkLostPhone(world: World): Promise<void> {
  const { phone, report } = world.lost ?? {};
  if (!phone || !report) return;
  await resetOnLostPhone(world).catch((error: unknown) => {
    if (!(error instanceof ExplainedError)) throw error;
  });
  if (!phone.session()?.status.getState().locked) throw new Failure('leaked', 'the lost phone is not locked');

  const later = world.entries.filter((each) => each.phone === report.by).slice(report.earlierEntries);
  const { keys } = await accessOf(phone.device);
  const server = remoteSource({ ...(await accessOf(report.by.device)), keys });
  for (const { id, seq, bytes } of await server.ledger(EMPTY_LEDGER, FEED_PAGE_ITEMS)) {
    if (bytes.length > 0 && later.some(({ entry }) => entry.record.id === id))
      throw new Failure('leaked', `the lost phone’s keys open entry ${seq}`);
  }
}
