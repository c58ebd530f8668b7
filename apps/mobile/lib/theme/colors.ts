const lightColors = {
  background: '#F6F7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F2EA',
  border: '#E3E7DD',
  borderStrong: '#C4CBBE',
  skeleton: '#E6EADF',
  text: '#15211B',
  textMuted: '#58655D',
  primary: '#14382C',
  onPrimary: '#FFFFFF',
  accent: '#CDEE6E',
  onAccent: '#14382C',
  link: '#1F6B4A',
  hero: '#14382C',
  heroRaised: '#345247',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5DCCF',
  success: '#17602F',
  successFill: '#DDF3DF',
  warning: '#7A5200',
  warningFill: '#FDEFCB',
  neutral: '#4A5560',
  neutralFill: '#E7EAEE',
  danger: '#B93A22',
  dangerFill: '#FCEBE6',
  onDanger: '#FFFFFF',
  onTint: '#15211B',
  scrim: 'rgba(8, 14, 11, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0E1512',
  surface: '#17211C',
  surfaceMuted: '#202C26',
  border: '#2A3830',
  borderStrong: '#46574D',
  skeleton: '#26342D',
  text: '#EDF2EC',
  textMuted: '#A3B1A7',
  primary: '#CDEE6E',
  onPrimary: '#14382C',
  accent: '#CDEE6E',
  onAccent: '#14382C',
  link: '#8FD6AE',
  hero: '#173F31',
  heroRaised: '#36594C',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5DCCF',
  success: '#9BE3AC',
  successFill: '#173521',
  warning: '#F3CE7A',
  warningFill: '#382C0F',
  neutral: '#C3CCD6',
  neutralFill: '#272E35',
  danger: '#FF9580',
  dangerFill: '#3B1C16',
  onDanger: '#2B0D07',
  onTint: '#15211B',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Backgrounds behind pictures: one for each pest category, and `plain` for everything else. */
const lightTints = {
  hygiene: '#E1EBF0',
  textile: '#ECE5F3',
  food: '#F8EBD3',
  wood: '#EFE3D8',
  garden: '#DFF0E6',
  protected: '#E3F1CF',
  plain: '#EEF1E7',
};

export type Tints = typeof lightTints;
export type TintName = keyof Tints;

// Dimmed, but light enough that a black specimen stays visible.
const darkTints: Tints = {
  hygiene: '#B4C4CC',
  textile: '#C3BACE',
  food: '#D3C3A4',
  wood: '#CBBBAC',
  garden: '#B1C9BB',
  protected: '#BCCDA3',
  plain: '#C2C9BB',
};

export const themes = {
  light: { scheme: 'light', colors: lightColors, tints: lightTints },
  dark: { scheme: 'dark', colors: darkColors, tints: darkTints },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];
