import { Slot } from 'expo-router';

import { AppFrame } from '@/providers/AppFrame';

import { useIdleSignOut } from './useIdleSignOut';

export function ViewerLayout() {
  return (
    <AppFrame>
      <Pages />
    </AppFrame>
  );
}

function Pages() {
  useIdleSignOut();
  return <Slot />;
}
