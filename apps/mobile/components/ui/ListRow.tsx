import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, useScaledWidth } from '@/lib/theme';

import { Chevron, Icon, type IconName } from './Icon';
import { MediaRow } from './MediaRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this scaled width, a badge at the end squeezes the title.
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
  const isNarrow = useScaledWidth() < MIN_TRAILING_BADGE_WIDTH;
  const isLargeText = useIsLargeText();
  const trailingBadge = isNarrow ? undefined : badge;
  const iconElement = icon && !isLargeText && (
    <Icon name={icon} color={isDestructive ? 'danger' : 'link'} />
  );
  const row = (
    <MediaRow
      leading={leading ?? iconElement}
      trailing={trailing ?? trailingBadge ?? (onPress && <Chevron />)}
      style={[styles.row, Boolean(leading) && styles.rowWithThumbnail]}
    >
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
    </MediaRow>
  );
  if (!onPress) return row;
  return (
    <Touchable disabled={disabled} onPress={onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowWithThumbnail: { paddingHorizontal: spacing.md },
  badgeLine: { flexDirection: 'row', marginTop: spacing.xxs },
});
