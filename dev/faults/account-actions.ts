import type { Phone } from './phone';
import type { World } from './world';
import type { Account } from '../../src/core/account/account';
import { FieldError } from '../../src/core/account/field-error';
import type { Recovery } from '../../src/core/account/recovery';
import type { Session } from '../../src/core/account/session';
import type { Journal } from '../../src/core/model/journal';
import { isRefusal } from '../../src/core/sync/api/api';
import { SAMPLE_PASSWORD } from '../node/notary';

export async function resetPassword(
  { email, passwords, recoveryKeys, servers, count }: World,
  account: Account,
) {
  await account.requestReset(email);
  const password = `${SAMPLE_PASSWORD} ${passwords.length}`;
  passwords.unshift(password);
  await account.resetPassword(email, servers.mailedCode(), password, recoveryKeys[0]);
  count('password resets');
}

/** A rollback can bring any earlier password back, or leave none that this phone knows. */
export async function tryPasswords(
  world: World,
  account: Account,
  enter: (password: string) => Promise<void>,
) {
  for (const password of [...world.passwords]) {
    try {
      await enter(password);
      world.passwords = [...new Set([password, ...world.passwords])];
      return;
    } catch (error) {
      if (!(error instanceof FieldError || isRefusal(error, 'wrong_credentials'))) throw error;
    }
  }
  await resetPassword(world, account);
}

/** Tries every way back that the notary has. */
async function recover({ email, passwords, recoveryKeys }: World, recovery: Recovery) {
  const ways = [
    ...recoveryKeys.map((key) => () => recovery.withRecoveryKey(key)),
    ...passwords.map((password) => () => recovery.withPreviousPassword(email, password)),
  ];
  await ways.reduce((tried, way) => tried.catch(way), recovery.fromOtherPhone());
}

async function saveRecoveryKey({ recoveryKeys }: World, session: Session) {
  const key = await session.proposeRecoveryKey();
  recoveryKeys.unshift(key);
  await session.confirmRecoveryKey(key);
}

/** Does whatever the screen asks for before the phone can sync. */
export async function getBackIn(world: World, { account, launch }: Phone): Promise<void> {
  if (!account) return launch();
  const state = account.state.getState();
  if (state.status === 'needs-key') await recover(world, state.recovery).catch(state.cancel);
  if (state.status === 'signed-out')
    await tryPasswords(world, account, (password) => account.signIn(world.email, password));
  if (state.status === 'open' && state.session.status.getState().ended)
    await tryPasswords(world, account, state.session.resume);
  if (state.status === 'open' && state.session.status.getState().recoveryKey === 'retired')
    await saveRecoveryKey(world, state.session);
}

/** The phone that signs in afterwards starts empty. */
export async function signOut(world: World, phone: Phone, { sync }: Journal): Promise<void> {
  const { account } = phone;
  world.backups = [];
  world.signingOut++;
  try {
    await sync.now();
    if (sync.status.getState().error || world.drafts.has(phone)) return;
    await account?.signOut();
    world.count('new phones');
  } finally {
    world.signingOut--;
  }
}
