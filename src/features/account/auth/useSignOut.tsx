import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSubmission } from '@/components/fields/useSubmission';
import { checkBackup, signOutObstacle } from '@/core/account/sign-out';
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
  const { ended, passwordRolledBack, deleted } = useSessionStatus();
  const obstacle = useSyncStatus(() => signOutObstacle(session));
  const online = useSyncStatus((status) => status.online);
  const check = useQuery({
    queryKey: ['sign-out', online, ended, passwordRolledBack],
    gcTime: 0,
    queryFn: async () => (await checkBackup(session)) ?? null,
  });

  // However the sheet is closed, a sign-out that is still waiting for the server stops there.
  const account = useAccount();
  const attempt = useRef<AbortController>(undefined);
  useEffect(() => () => attempt.current?.abort(), []);
  const signOut = useSubmission(() => {
    attempt.current = new AbortController();
    return account.signOut(attempt.current.signal);
  });

  const refusal = obstacle ?? check.data;
  if (refusal) {
    const retry = <Button label="Try again" busy={check.isFetching} onPress={() => void check.refetch()} />;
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
        label={check.isPending ? 'Syncing first' : 'Sign out of this phone'}
        variant="danger"
        busy={check.isFetching || signOut.busy}
        onPress={signOut.submit}
      />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </>
  );
  return (
    <SheetPanel title="Sign out?" onClose={onClose} footer={footer}>
      {deleted ? (
        <Banner
          tone="danger"
          title="This erases your journal for good"
          message="Your account was deleted, so there is no backup. Export an archive first if you haven’t."
        />
      ) : (
        <Text ink="secondary">
          Your journal and drafts will be removed from this phone. They stay backed up, and you’ll need your
          password to get them back. If you’re unsure of it, change it first.
        </Text>
      )}
      {!!signOut.failure && <Banner tone="danger" message={signOut.failure} />}
    </SheetPanel>
  );
}
