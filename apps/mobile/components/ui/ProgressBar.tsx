import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius } from '@/lib/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
};

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ fraction, style }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.link },
}));
