import { router } from 'expo-router';

import { Button, LayerHost, MessageScreen } from '@/design';

import { useHome } from './useHome';

export function NotFoundScreen() {
  const home = useHome();
  return (
    <LayerHost>
      <MessageScreen
        icon="compass-outline"
        title="There’s nothing here"
        message="The link you followed doesn’t lead anywhere in Sealbook."
      >
        <Button label={home.label} onPress={() => router.dismissTo(home.path)} />
      </MessageScreen>
    </LayerHost>
  );
}
