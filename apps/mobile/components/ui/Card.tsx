import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/lib/theme';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  isPadded?: boolean;
  /** Makes the whole card one control, which must not contain another. */
  onPress?: () => void;
  /** The accessible name of a pressable card; its text by default. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ isPadded = false, onPress, label, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <Touchable aria-label={label} onPress={onPress} style={cardStyle} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
