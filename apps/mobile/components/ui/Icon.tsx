import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ComponentProps } from 'react';

import { useTheme, type ColorName } from '@/lib/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
