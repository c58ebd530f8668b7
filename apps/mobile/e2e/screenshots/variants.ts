import path from 'node:path';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const MEDIUM_VIEWPORT = { width: 360, height: 740 };

// A font scale applies at a resize, so its viewport differs from the previous entry's.
const APPEARANCES = [
  { name: 'light-390', colorScheme: 'light', viewport: DEFAULT_VIEWPORT, fontScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', viewport: DEFAULT_VIEWPORT, fontScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: MEDIUM_VIEWPORT, fontScale: 2 },
] as const;

export type Variant = Omit<(typeof APPEARANCES)[number], 'name'> & { name: string };

export const outputDirectory = path.resolve(__dirname, '../../screenshots');

/** The variants of `language` whose name, such as `de-dark-320`, matches the VARIANT pattern. */
export function getVariants(language: Language): Variant[] {
  const namePattern = new RegExp(process.env.VARIANT ?? '');
  return APPEARANCES.map((appearance) => ({
    ...appearance,
    name: `${language}-${appearance.name}`,
  })).filter(({ name }) => namePattern.test(name));
}
