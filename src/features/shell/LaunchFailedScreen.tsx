import { useMutation } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import type { LaunchFault } from '@/core/account/launch';
import { Button, LayerHost, MessageScreen } from '@/design';
import { SupportRows } from '@/features/account/support/SupportRows';
import { useAccount } from '@/providers/account';

const FAULTS: Record<LaunchFault, { title: string; message: string }> = {
  'keys-unreadable': {
    title: 'Sealbook can’t reach its keys',
    message:
      'This phone’s secure storage didn’t answer. Nothing was changed or erased. Try again, or restart the phone. Don’t delete the app.',
  },
  'not-encrypted': {
    title: 'Encryption isn’t working',
    message:
      'This copy of Sealbook can’t encrypt your journal, so it won’t store anything. Install the latest version, or contact support.',
  },
  'journal-damaged': {
    title: 'Your journal’s file is damaged',
    message:
      'Sealbook needs room for a second copy to repair it. Free some space on this phone, then try again. Don’t delete the app: whatever has not synced is kept only here.',
  },
  'journal-unreadable': {
    title: 'Your journal didn’t open',
    message:
      'Check that this phone has free space and the latest Sealbook, then try again. Don’t delete the app: drafts and unsynced entries are kept only here.',
  },
};

export function LaunchFailedScreen({ fault }: { fault: LaunchFault }) {
  const retry = useMutation({ mutationFn: useAccount().start });
  // The router hides the splash once a navigator is ready, and this screen stands outside any.
  useEffect(() => hideSplash(), []);
  return (
    <LayerHost>
      <MessageScreen icon="alert-circle-outline" tone="warning" {...FAULTS[fault]}>
        <Button label="Try again" busy={retry.isPending} onPress={() => retry.mutate()} />
        <SupportRows />
      </MessageScreen>
    </LayerHost>
  );
}
