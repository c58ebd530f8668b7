import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getMaxFontScale, typography, useTheme, type ColorName } from '@/lib/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon centred on the first line of the body text beside it, at any font scale. */
export function FirstLineIcon(props: IconProps) {
  const { fontScale } = useWindowDimensions();
  const minHeight = typography.body.lineHeight * Math.min(fontScale, getMaxFontScale('body'));
  return (
    <View style={{ alignSelf: 'flex-start', justifyContent: 'center', minHeight }}>
      <Icon {...props} />
    </View>
  );
}

/** Marks a row that opens another screen. */
export function Chevron({ color = 'textMuted' }: { color?: ColorName }) {
  return <Icon name="chevron-forward" size={18} color={color} />;
}
