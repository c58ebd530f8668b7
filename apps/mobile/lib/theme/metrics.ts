export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { thumbnail: 14, card: 20, hero: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
