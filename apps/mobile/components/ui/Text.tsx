import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '@/lib/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

const TITLE_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      // Titles start large, so they scale less than body text, as the system's own do.
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? 1.5 : 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
