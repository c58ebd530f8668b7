import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/lib/theme';

const MARKS = {
  step: { role: 'checkbox', checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  consent: { role: 'checkbox', checked: 'checkbox', unchecked: 'square-outline' },
  option: { role: 'radio', checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

type CheckRowProps = {
  kind: keyof typeof MARKS;
  title: string;
  detail?: string;
  isChecked: boolean;
  /** A thumbnail, shown at the end of the row. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** A row that is one checkbox or radio button. */
export function CheckRow({ kind, title, detail, isChecked, trailing, onPress }: CheckRowProps) {
  const { role, checked, unchecked } = MARKS[kind];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, !detail && styles.singleLine]}
    >
      <LayoutAnimationConfig skipEntering>
        {isChecked ? (
          <Animated.View entering={ZoomIn.duration(160)}>
            <Icon name={checked} size={26} color="link" />
          </Animated.View>
        ) : (
          <Icon name={unchecked} size={26} color="textMuted" />
        )}
      </LayoutAnimationConfig>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  singleLine: { alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
});
