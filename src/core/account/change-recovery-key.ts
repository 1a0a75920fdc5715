import type { Keyring } from './keyring';
import {
  newRecoveryKey,
  readRecoveryKey,
  recoveryWrappingKeyOf,
  type RecoveryKey,
} from '../formats/encryption/recovery-key';
import { wrapKey } from '../formats/encryption/wrapped-key';

/** Changes nothing yet. The first key is remembered, so that a Setup that is cut off shows the same one again. */
export async function proposeRecoveryKey({ ports, saved, update }: Keyring): Promise<RecoveryKey> {
  const fresh = newRecoveryKey(ports.cryptography);
  if (saved().keys.byRecoveryKey) return fresh;
  await update(({ proposedRecoveryKey = fresh }) => ({ proposedRecoveryKey }));
  return readRecoveryKey(saved().proposedRecoveryKey ?? fresh);
}

/** Saves the key's wrapping on the phone, from where `syncKeys` sends it. The key itself is not kept. */
export async function adoptRecoveryKey({ ports, saved, update }: Keyring, key: RecoveryKey): Promise<void> {
  const { accountKey, keys: replaced } = saved();
  const byRecoveryKey = await wrapKey(ports, recoveryWrappingKeyOf(key), accountKey, [
    replaced.byRecoveryKey,
  ]);
  await update(({ keys, recoveryKeyUnsent, recoveryKeyReplaces }) => ({
    keys: { ...keys, byRecoveryKey },
    proposedRecoveryKey: undefined,
    recoveryKeyUnsent: true,
    recoveryKeyReplaces: recoveryKeyUnsent ? recoveryKeyReplaces : keys.byRecoveryKey,
    recoveryKeyOvertaken: false,
  }));
}
