import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this window width, divided by the font scale, a badge at the end squeezes the title.
const MIN_TRAILING_BADGE_WIDTH = 360;

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown in place of the chevron, or below the subtitle in a narrow row. */
  badge?: ReactNode;
  /** Truncates the title and the subtitle, for text that a user wrote. */
  numberOfLines?: number;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  badge,
  numberOfLines,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TRAILING_BADGE_WIDTH;
  const trailingBadge = isNarrow ? undefined : badge;
  const rowStyle = [styles.row, Boolean(leading) && styles.rowWithThumbnail];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'link'} />}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {isNarrow && badge ? <View style={styles.badgeLine}>{badge}</View> : null}
      </View>
      {trailing ??
        trailingBadge ??
        (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowWithThumbnail: { paddingHorizontal: spacing.md },
  badgeLine: { flexDirection: 'row', marginTop: spacing.xxs },
  texts: { flex: 1, gap: spacing.xxs },
});
