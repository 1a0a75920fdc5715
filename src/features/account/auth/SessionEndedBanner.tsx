import { Banner, useSheetAnswer } from '@/design';
import { useSession, useSessionStatus } from '@/providers/account';

import { PasswordPrompt } from './PasswordPrompt';
import { ResetOnThisPhone } from './ResetOnThisPhone';

const ENDED = {
  title: 'Sync is paused',
  message: 'Sealbook needs your password again. You can keep recording meanwhile.',
  request: 'Enter your Sealbook password to start syncing again.',
};

const ROLLED_BACK = {
  title: 'Your last password change was undone',
  message: 'Sealbook’s server was restored from a backup, and expects your earlier password.',
  request: 'Enter your earlier password to keep it, or set a new one by email.',
};

/** Shows only while the server needs the notary's password. */
export function SessionEndedBanner() {
  const session = useSession();
  const { ended, passwordRolledBack } = useSessionStatus();
  const ask = useSheetAnswer();
  if (!ended && !passwordRolledBack) return null;

  const { request, ...notice } = ended ? ENDED : ROLLED_BACK;
  const onPress = () =>
    void ask((close) => (
      <PasswordPrompt
        message={request}
        check={session.resume}
        Alternative={ResetOnThisPhone}
        onClose={close}
      />
    ));
  return <Banner tone="warning" icon="key" action={{ label: 'Enter password', onPress }} {...notice} />;
}
