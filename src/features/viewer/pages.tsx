import { useLocalSearchParams } from 'expo-router';

import { Column, EmptyState, useTwoPanes } from '@/design';
import { BusinessScreen } from '@/features/business/BusinessScreen';
import { CheckJournalScreen } from '@/features/journal/archive/CheckJournalScreen';
import { VerifyArchiveScreen } from '@/features/journal/archive/VerifyArchiveScreen';
import { EntryView } from '@/features/journal/entry/EntryView';
import { goBack } from '@/navigation/go-back';

export { PrivacyScreen } from '@/features/account/privacy/PrivacyScreen';
export { ClientScreen } from '@/features/business/clients/ClientScreen';
export { ClientsScreen } from '@/features/business/clients/ClientsScreen';
export { JobScreen } from '@/features/business/jobs/JobScreen';
export { OwedScreen } from '@/features/business/jobs/OwedScreen';
export { LogScreen } from '@/features/business/log/LogScreen';
export { TaxYearScreen } from '@/features/business/taxes/TaxYearScreen';
export { readFirstPage } from '@/features/journal/list/useEntrySummaries';
export { ArchivePage } from './ArchivePage';

// Unlike those exported by name, these run as soon as they are downloaded.
export * from '@/core/account/viewer-session';
export * from './JournalPanes';
export * from './Workspace';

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

export const BusinessPage = () => <BusinessScreen onBack={goBack} />;
