import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { DARK, LIGHT, TapGuard, ThemeContext } from '@/design';

// Most queries read the phone's own store, so none waits for a network.
const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

const LOOKS = {
  light: {
    theme: LIGHT,
    navigation: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT.page } },
  },
  dark: { theme: DARK, navigation: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK.page } } },
};

/** The theme and query cache around both the phone app and the viewer. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [queries] = useState(newQueryClient);
  const { theme, navigation } = useColorScheme() === 'dark' ? LOOKS.dark : LOOKS.light;
  return (
    <QueryClientProvider client={queries}>
      <ThemeContext value={theme}>
        <ThemeProvider value={navigation}>
          <View style={{ flex: 1, backgroundColor: theme.page }}>
            <TapGuard>{children}</TapGuard>
          </View>
        </ThemeProvider>
      </ThemeContext>
    </QueryClientProvider>
  );
}
