import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { spacing, useIsLargeText } from '@/lib/theme';

import { ListCard } from './Card';
import { FirstLineIcon } from './Icon';
import { MediaRow } from './MediaRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  thumbnail?: ReactNode;
  onPress: () => void;
};

/** A row that is one checkbox or radio button. */
export function CheckRow({ kind, title, detail, isChecked, thumbnail, onPress }: CheckRowProps) {
  const { role, checked, unchecked } = MARKS[kind];
  const isLargeText = useIsLargeText();
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <LayoutAnimationConfig skipEntering>
        {isChecked ? (
          <Animated.View entering={ZoomIn.duration(160)}>
            <FirstLineIcon name={checked} size={26} color="link" />
          </Animated.View>
        ) : (
          <FirstLineIcon name={unchecked} size={26} color="textMuted" />
        )}
      </LayoutAnimationConfig>
      <MediaRow
        leading={isLargeText && thumbnail}
        trailing={!isLargeText && thumbnail}
        style={styles.texts}
      >
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </MediaRow>
    </Touchable>
  );
}

/** A card of `CheckRow` options. */
export function RadioGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>{children}</ListCard>
    </View>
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

  texts: { flex: 1, alignItems: 'flex-start', paddingTop: 3 },
});
