import { router, type ErrorBoundaryProps } from 'expo-router';

import { Button, LayerHost, MessageScreen } from '@/design';
import { SupportRows } from '@/features/account/support/SupportRows';

import { useHome } from './useHome';

/** Shows nothing of the error, which can quote the journal while a signer holds the phone. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const home = useHome();
  function goHome() {
    router.replace(home.path);
    void retry();
  }
  return (
    <LayerHost>
      <MessageScreen
        icon="alert-circle-outline"
        tone="warning"
        title="Something went wrong"
        message="Your entries and drafts are saved. If this keeps happening, please tell us."
      >
        <Button label={home.label} onPress={goHome} />
        <SupportRows />
      </MessageScreen>
    </LayerHost>
  );
}
