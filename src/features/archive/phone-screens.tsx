import { useNotaryUnlock } from '@/features/lock/useNotaryUnlock';
import { goBack } from '@/navigation/go-back';

import { ArchiveScreen } from './ArchiveScreen';
import { CheckJournalScreen } from './CheckJournalScreen';

export const PhoneCheckScreen = () => <CheckJournalScreen onBack={goBack} />;

export function PhoneArchiveScreen() {
  const unlock = useNotaryUnlock();
  return <ArchiveScreen unlock={() => unlock('Export your whole journal')} onBack={goBack} />;
}
