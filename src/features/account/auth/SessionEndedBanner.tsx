import { Banner, SheetPanel, Text, useSheetAnswer } from '@/design';
import { useSessionStatus } from '@/providers/account';

import { ResumeForm } from './ResumeForm';

const ENDED = {
  title: 'Sync is paused',
  message: 'Sealbook needs your password again. You can keep recording meanwhile.',
  label: 'Enter password',
  request: 'Enter your Sealbook password to start syncing again.',
};

const ROLLED_BACK = {
  title: 'Your last password change was undone',
  message: 'Sealbook’s server was restored from a backup, and expects your earlier password.',
  label: 'Enter password',
  request: 'Enter your earlier password to keep it, or set a new one by email.',
};

const DELETED = {
  title: 'Your account was deleted',
  message: 'Your journal is no longer backed up. Export an archive from Settings before you sign out.',
  label: 'Bring my account back',
  request: 'This makes your account again, and backs up the journal from this phone.',
};

/** Shows only while the server needs the notary's password. */
export function SessionEndedBanner() {
  const { ended, passwordRolledBack, deleted } = useSessionStatus();
  const ask = useSheetAnswer();
  const notice = (deleted && DELETED) || (ended && ENDED) || (passwordRolledBack && ROLLED_BACK);
  if (!notice) return null;

  const { title, message, label, request } = notice;
  const onPress = () =>
    void ask((close) => (
      <SheetPanel title="Enter your password" onClose={() => close(false)}>
        <Text ink="secondary">{request}</Text>
        <ResumeForm onDone={() => close(true)} />
      </SheetPanel>
    ));
  return <Banner tone="warning" icon="key" title={title} message={message} action={{ label, onPress }} />;
}
