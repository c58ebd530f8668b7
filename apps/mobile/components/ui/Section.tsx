import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { Button } from './Button';
import { Text } from './Text';

type SectionProps = {
  title: string;
  /** A link at the end of the title line. */
  action?: { label: string; onPress: () => void };
  /** Muted text at the end of the title line. */
  detail?: string;
  children: ReactNode;
};

export function Section({ title, action, detail, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="link" size="small" {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md },
});
