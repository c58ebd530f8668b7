import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type ColorName } from '@/lib/theme';

import { FirstLineIcon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { fill: 'neutralFill', accent: 'neutral', icon: 'information-circle' },
  success: { fill: 'successFill', accent: 'success', icon: 'checkmark-circle' },
  warning: { fill: 'warningFill', accent: 'warning', icon: 'warning' },
  legal: { fill: 'warningFill', accent: 'warning', icon: 'shield-checkmark' },
  danger: { fill: 'dangerFill', accent: 'danger', icon: 'alert-circle' },
} satisfies Record<string, { fill: ColorName; accent: ColorName; icon: IconName }>;

type NoticeProps = {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
  testID?: string;
};

export function Notice({ tone = 'info', icon, title, message, children, testID }: NoticeProps) {
  const { colors } = useTheme();
  const { fill, accent, icon: defaultIcon } = TONES[tone];
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.firstLine}>
        <FirstLineIcon name={icon ?? defaultIcon} color={accent} />
        <Text variant={title ? 'bodyStrong' : 'body'} style={styles.text}>
          {title || message}
        </Text>
      </View>
      {title && message ? <Text>{bindSectionSigns(message)}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** Prevents a line break between "§" and its number. */
function bindSectionSigns(text: string): string {
  return text.replaceAll('§ ', '§\u00a0');
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  firstLine: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
