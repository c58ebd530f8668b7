import path from 'node:path';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export const outputDirectory = path.resolve(__dirname, '../../screenshots');

/** The variants of `language` whose name, such as `de-dark-320`, matches the VARIANT pattern. */
export function getVariants(language: Language) {
  const namePattern = new RegExp(process.env.VARIANT ?? '');
  return VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      colorScheme,
      viewport,
    })),
  ).filter(({ name }) => namePattern.test(name));
}
