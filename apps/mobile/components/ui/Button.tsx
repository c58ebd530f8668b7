import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useIsLargeText,
  useTheme,
  type ColorName,
} from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  accent: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  outline: { fill: 'surface', content: 'text', border: 'borderStrong' },
  danger: { fill: 'danger', content: 'onDanger' },
  link: { content: 'link' },
} satisfies Record<string, ButtonColors>;

type ButtonColors = { content: ColorName; fill?: ColorName; border?: ColorName };

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, fill, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
    borderRadius: radius.hero,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.screen },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
