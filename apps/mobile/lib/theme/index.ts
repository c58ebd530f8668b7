import { StyleSheet, useColorScheme } from 'react-native';

import { themes, type Theme } from './colors';

export type { ColorName, Theme, TintName } from './colors';
export { MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { fontFiles, typography, type TextVariant } from './typography';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
