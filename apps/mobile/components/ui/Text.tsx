import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getMaxFontScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '@/lib/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      // Android ignores soft hyphens unless hyphenation is on.
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
