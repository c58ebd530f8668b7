import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useTheme, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonColors = { content: ColorName; fill?: ColorName; border?: ColorName };

const VARIANTS = {
  outline: { fill: 'surface', content: 'text', border: 'border' },
  primary: { fill: 'primary', content: 'onPrimary' },
  hero: { fill: 'heroRaised', content: 'onHero' },
  plain: { content: 'textMuted' },
} satisfies Record<string, IconButtonColors>;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { content, fill, border }: IconButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
