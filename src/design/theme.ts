import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Theme } from './tokens';

/** The root provides the system's theme. A camera or lock screen can provide `DARK` below it. */
export const ThemeContext = createContext(LIGHT);

export const useTheme = (): Theme => use(ThemeContext);

/** Builds a style sheet for each theme when it is first used, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  let light: Styles | undefined;
  let dark: Styles | undefined;
  return function useStyles(): Styles {
    return useTheme().dark
      ? (dark ??= StyleSheet.create(build(DARK)))
      : (light ??= StyleSheet.create(build(LIGHT)));
  };
}
