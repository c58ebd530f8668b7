import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

export const fontFiles = {
  BricolageGrotesque_700Bold,
  Figtree_400Regular,
  Figtree_400Regular_Italic,
  Figtree_600SemiBold,
  Figtree_700Bold,
};

function defineStyle(fontFamily: keyof typeof fontFiles, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  display: defineStyle('BricolageGrotesque_700Bold', 30, 34),
  title: defineStyle('BricolageGrotesque_700Bold', 26, 30),
  heading: defineStyle('BricolageGrotesque_700Bold', 20, 24),
  navigationTitle: defineStyle('Figtree_600SemiBold', 17, 22),
  bodyLarge: defineStyle('Figtree_400Regular', 17, 24),
  bodyLargeStrong: defineStyle('Figtree_600SemiBold', 17, 24),
  body: defineStyle('Figtree_400Regular', 15, 21),
  bodyStrong: defineStyle('Figtree_600SemiBold', 15, 21),
  scientific: defineStyle('Figtree_400Regular_Italic', 15, 21),
  caption: defineStyle('Figtree_400Regular', 13, 18),
  captionStrong: defineStyle('Figtree_600SemiBold', 13, 18),
  button: defineStyle('Figtree_700Bold', 16, 21),
  input: defineStyle('Figtree_400Regular', 16, 22),
  tab: defineStyle('Figtree_600SemiBold', 11, 14),
};

export type TextVariant = keyof typeof typography;

// Titles start large and bars have little room, so both scale less, as the system's own do.
const REDUCED_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  navigationTitle: 1.3,
  tab: 1,
};

/** The largest system font scale that `variant` follows. */
export function getMaxFontScale(variant: TextVariant): number {
  return REDUCED_MAX_FONT_SCALES[variant] ?? 2;
}
