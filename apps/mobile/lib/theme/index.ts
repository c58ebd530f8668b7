import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { themes, type Theme } from './colors';

export type { ColorName, Theme, TintName } from './colors';
export { MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { fontFiles, getMaxFontScale, typography, type TextVariant } from './typography';

const MIN_SIDE_BY_SIDE_WIDTH = 260;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** The window's width divided by the font scale: the room that text has, in unscaled points. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether the text is so large that a row has no room for a picture or a value beside it. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_SIDE_BY_SIDE_WIDTH;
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
