import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme, type ColorName } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  muted: { fill: 'surfaceMuted', content: 'text' },
  neutral: { fill: 'neutralFill', content: 'neutral' },
  success: { fill: 'successFill', content: 'success' },
  warning: { fill: 'warningFill', content: 'warning' },
  danger: { fill: 'dangerFill', content: 'danger' },
  sale: { fill: 'danger', content: 'onDanger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONES;

type BadgeProps = {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = 'muted', icon, accessibilityLabel, style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View
      {...(accessibilityLabel && { accessible: true, role: 'img', accessibilityLabel })}
      style={[styles.badge, { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} size={15} color={content} />}
      <Text variant="captionStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.thumbnail,
  },
  label: { flexShrink: 1 },
});
