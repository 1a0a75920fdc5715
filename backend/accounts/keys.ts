import type {
  Grant,
  KeyChange,
  PasswordChange,
  RecoveryKeyChange,
} from '../../src/core/formats/wire/accounts';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { quickHash } from './hashes';
import { keysReplacedMail, passwordChangedMail, recoveryKeyChangedMail } from './mails';
import type { PasswordCheck } from './password-check';
import { requirePassword } from './require-password';
import type { Sessions } from './sessions';
import type { Session } from './store';

export function createKeyChanges(
  { hasher, mailer, now }: Services,
  sessions: Sessions,
  passwords: PasswordCheck,
) {
  return {
    async changePassword(session: Session, change: PasswordChange): Promise<void> {
      const { currentLoginSecret, loginSecret, ...wrapped } = change;
      const isNew = loginSecret !== currentLoginSecret;
      const changed = await sessions.changeAccountOf(session, async (account) => {
        const isRepeated = account.keys.byPassword === wrapped.byPassword;
        await requirePassword(passwords, session, account, isRepeated ? loginSecret : currentLoginSecret);
        if (isRepeated) return undefined;

        const keys = { ...account.keys, ...wrapped };
        if (!isNew) return { keys };
        return { keys, loginHash: await hasher.hash(loginSecret), signOut: { except: session.id } };
      });
      if (changed && isNew) mailer.send(passwordChangedMail(changed.after.email));
    },

    async changeRecoveryKey(session: Session, { byRecoveryKey, replaces }: RecoveryKeyChange): Promise<void> {
      const changed = await sessions.changeAccountOf(session, ({ keys }) => {
        if (keys.byRecoveryKey === byRecoveryKey) return undefined;
        if (replaces !== undefined && replaces !== keys.byRecoveryKey) {
          throw new Refusal('stale_revision', 'Another device has just made a recovery key.');
        }
        return { keys: { ...keys, byRecoveryKey } };
      });
      if (changed?.before.keys.byRecoveryKey) mailer.send(recoveryKeyChangedMail(changed.after.email));
    },

    /** The caller's session ends too, so that no token outlives the key that it was proven with. */
    async replaceKeys(session: Session, change: KeyChange): Promise<Grant> {
      const { currentLoginSecret, loginSecret, ownerProof, keys } = change;
      const proofHash = quickHash(ownerProof);
      const changed = await sessions.changeAccountOf(session, async (account) => {
        await requirePassword(passwords, session, account, currentLoginSecret);
        if (account.proofHash === proofHash) return undefined;
        const keysReplacedAt = [...account.keysReplacedAt, now().getTime()];
        return { proofHash, keys, keysReplacedAt, loginHash: await hasher.hash(loginSecret), signOut: {} };
      });
      if (changed) mailer.send(keysReplacedMail(changed.after.email));

      const { client, deviceName } = session;
      const account = changed?.after ?? { ...(await sessions.accountOf(session)), proofHash };
      return sessions.open(account, { client, deviceName, proven: true });
    },
  };
}
