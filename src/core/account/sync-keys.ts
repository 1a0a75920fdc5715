import type { Keyring } from './keyring';
import { isNewer } from '../formats/encryption/wrapped-key';
import { wrappedKeys } from '../formats/wire/accounts';

const newerOf = <Wrapped extends string | null>(ours: Wrapped, theirs: Wrapped) =>
  isNewer(ours, theirs) ? ours : theirs;

/** Takes wrapped keys that were changed elsewhere, and sends a recovery key that the server lacks or has lost. */
export async function syncKeys({ api, saved, update }: Keyring): Promise<void> {
  const ours = saved().keys;
  const theirs = await api.json(wrappedKeys, 'GET', '/account/keys');

  if (isNewer(ours.byRecoveryKey, theirs.byRecoveryKey)) {
    await api.send('PUT', '/account/recovery-key', { body: { byRecoveryKey: ours.byRecoveryKey } });
    theirs.byRecoveryKey = ours.byRecoveryKey;
  }
  await update(({ keys }) => ({
    keys: {
      byPassword: newerOf(keys.byPassword, theirs.byPassword),
      byRecoveryKey: newerOf(keys.byRecoveryKey, theirs.byRecoveryKey),
    },
    recoveryKeyUnsent: isNewer(keys.byRecoveryKey, theirs.byRecoveryKey),
    // The phone keeps no login secret, so only the notary can put a password back.
    passwordRolledBack: keys.byPassword === ours.byPassword && isNewer(ours.byPassword, theirs.byPassword),
  }));
}
