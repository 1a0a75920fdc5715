import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { AccountProvider, useAccountState } from '@/providers/account';
import { AppFrame } from '@/providers/AppFrame';

import { LaunchFailedScreen } from './LaunchFailedScreen';
import { Opening } from './Opening';

export function RootLayout() {
  return (
    <AppFrame>
      <StatusBar style="auto" />
      <AccountProvider>
        <GuardedRoutes />
      </AccountProvider>
    </AppFrame>
  );
}

function GuardedRoutes() {
  const state = useAccountState();
  if (state.status === 'failed') return <LaunchFailedScreen fault={state.fault} />;
  if (state.status === 'starting') return <Opening />;
  // During Setup the group has no navigator, so the router would give it any screen's address.
  // At launch this must stay unset, or it would override a link.
  const landing = state.status === 'open' && state.justSignedIn ? { screen: '(tabs)' } : undefined;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={state.status === 'open'}>
        <Stack.Screen name="(journal)" initialParams={landing} />
      </Stack.Protected>
      <Stack.Protected guard={state.status !== 'open'}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
    </Stack>
  );
}
