import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PhoneContext, ServicesContext, type PhoneServices } from '@/providers/services';

interface PhoneAppProps {
  services: PhoneServices;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** The whole phone app, running on whatever devices its entry point hands in. */
export function PhoneApp({ services, routes }: PhoneAppProps) {
  return (
    <ServicesContext value={services}>
      <PhoneContext value={services}>
        <GestureHandlerRootView>
          <ExpoRoot context={routes} />
        </GestureHandlerRootView>
      </PhoneContext>
    </ServicesContext>
  );
}
