import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useIsLargeText } from '@/lib/theme';

type MediaRowProps = {
  /** A thumbnail. With large text it moves above the children, which then get the full width. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A picture beside a column of texts. */
export function MediaRow({ leading, trailing, children, style }: MediaRowProps) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.row, style]}>
      {!isStacked && leading}
      <View style={styles.texts}>
        {isStacked && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  stackedLeading: { alignSelf: 'flex-start', marginBottom: spacing.xs },
});
