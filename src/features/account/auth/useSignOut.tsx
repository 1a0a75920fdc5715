import { useQuery } from '@tanstack/react-query';

import { useSubmission } from '@/components/fields/useSubmission';
import { checkBackup, signOutObstacle } from '@/core/account/sign-out';
import { explain } from '@/core/errors';
import { formatCount } from '@/core/model/display';
import { Banner, Button, SheetPanel, Text, useSheetAnswer } from '@/design';
import { useAccount, useSession, useSessionStatus } from '@/providers/account';
import { useSyncStatus } from '@/providers/journal';

import { SessionEndedBanner } from './SessionEndedBanner';

/** Opens the sheet that checks, warns and then wipes the phone. */
export function useSignOut(): () => void {
  const ask = useSheetAnswer();
  return () => void ask((close) => <SignOutPanel onClose={() => close(false)} />);
}

function SignOutPanel({ onClose }: { onClose(): void }) {
  const session = useSession();
  const { ended, passwordRolledBack } = useSessionStatus();
  const obstacle = useSyncStatus(() => signOutObstacle(session));
  const signOut = useSubmission(useAccount().signOut);
  const drafts = useQuery({
    queryKey: ['sign-out'],
    gcTime: 0,
    queryFn: async () => {
      await checkBackup(session);
      return (await session.journal.drafts.list()).length;
    },
  });

  const refusal = obstacle ?? (drafts.error && explain(drafts.error));
  if (refusal) {
    const retry = <Button label="Try again" busy={drafts.isFetching} onPress={() => void drafts.refetch()} />;
    return (
      <SheetPanel
        title="You can’t sign out yet"
        onClose={onClose}
        footer={!ended && !passwordRolledBack && retry}
      >
        <Text ink="secondary">{refusal}</Text>
        <SessionEndedBanner />
      </SheetPanel>
    );
  }

  const footer = (
    <>
      <Button
        label={drafts.isPending ? 'Syncing first' : 'Sign out of this phone'}
        variant="danger"
        busy={drafts.isFetching || signOut.busy}
        onPress={signOut.submit}
      />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </>
  );
  return (
    <SheetPanel title="Sign out?" onClose={onClose} footer={footer}>
      <Text ink="secondary">
        Your journal will be removed from this phone. It stays backed up, and you’ll need your password to get
        it back. If you’re unsure of it, change it first.
      </Text>
      {!!drafts.data && (
        <Banner
          tone="danger"
          title={`${formatCount(drafts.data, 'draft')} will be deleted`}
          message="Drafts are kept only on this phone."
        />
      )}
      {!!signOut.failure && <Banner tone="danger" message={signOut.failure} />}
    </SheetPanel>
  );
}
