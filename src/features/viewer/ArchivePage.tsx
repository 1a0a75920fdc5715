import { SheetPanel, useSheetAnswer } from '@/design';
import { PasswordCheckForm } from '@/features/account/auth/PasswordCheckForm';
import { ArchiveScreen } from '@/features/journal/archive/ArchiveScreen';
import { goBack } from '@/navigation/go-back';

import { useViewerSession } from './session-store';

/** A browser has no passcode, so the password is the notary's unlock. */
export function ArchivePage() {
  const session = useViewerSession((state) => state.session);
  const ask = useSheetAnswer();
  if (!session) return null;

  const unlock = () =>
    ask((close) => (
      <SheetPanel title="Enter your password" onClose={() => close(false)}>
        <PasswordCheckForm
          message="This file holds your signers’ details, so show that it’s you."
          check={(password) => session.checkPassword(password).then(() => close(true))}
        />
      </SheetPanel>
    ));
  return <ArchiveScreen unlock={unlock} onBack={goBack} />;
}
