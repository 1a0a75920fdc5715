import { useLocalSearchParams } from 'expo-router';

import { Column, EmptyState, useTwoPanes } from '@/design';
import { CheckJournalScreen } from '@/features/journal/archive/CheckJournalScreen';
import { VerifyArchiveScreen } from '@/features/journal/archive/VerifyArchiveScreen';
import { EntryView } from '@/features/journal/entry/EntryView';
import { goBack } from '@/navigation/go-back';

export { PrivacyScreen } from '@/features/account/privacy/PrivacyScreen';
export { ArchivePage } from './ArchivePage';
export { JournalPanes } from './JournalPanes';
export { signIn } from './sign-in';
export { Workspace } from './Workspace';

export const NoEntryPage = () => (
  <Column fill justify="center">
    <EmptyState
      icon="book-outline"
      title="Choose an entry"
      message="It opens here, ready to read or print."
    />
  </Column>
);

export function EntryPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryView key={id} id={id} printLabel="Print this entry" onBack={useTwoPanes() ? undefined : goBack} />
  );
}

export const CheckPage = () => <CheckJournalScreen onBack={goBack} />;

export const VerifyPage = () => <VerifyArchiveScreen onBack={goBack} />;
