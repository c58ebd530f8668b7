import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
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
  numberOfLines,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps) {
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
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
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
  texts: { flex: 1, gap: spacing.xxs },
});
