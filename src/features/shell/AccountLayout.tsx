import { Stack } from 'expo-router';

import { LayerHost } from '@/design';
import { useAccountState } from '@/providers/account';

export function AccountLayout() {
  const needsKey = useAccountState().status === 'needs-key';
  return (
    <LayerHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!needsKey}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="create-account" />
          <Stack.Screen name="reset-password" />
          <Stack.Screen name="privacy" />
        </Stack.Protected>
        <Stack.Protected guard={needsKey}>
          <Stack.Screen name="unlock-journal" />
        </Stack.Protected>
      </Stack>
    </LayerHost>
  );
}
