import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A small picture, in place of `icon`. */
  leading?: ReactNode;
  /** When set, the chip is one option of a single choice. Otherwise it is a button. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, icon, leading, isSelected }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}

      onPress={onPress}
      style={[
        styles.chip,
        Boolean(leading) && styles.chipWithPicture,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

/** One scrolling line of selectable chips. Place it edge to edge; it adds the screen margins. */
export function ChipScroller({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  chipWithPicture: { paddingLeft: 5, paddingVertical: 5 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
