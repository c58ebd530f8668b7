import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { createThemedStyles, MIN_TOUCH_SIZE, radius } from '@/lib/theme';

type QuantityStepperProps = {
  /** What is counted, for the buttons' accessible names. */
  name: string;
  value: number;
  min?: number;
  max: number;
  height?: number;
  onChange: (value: number) => void;
  /** Replaces the minus button while `value` is `min`. */
  onRemove?: () => void;
};

export function QuantityStepper({
  name,
  value,
  min = 1,
  max,
  height = MIN_TOUCH_SIZE,
  onChange,
  onRemove,
}: QuantityStepperProps) {
  const { t } = useTranslation('shop');
  const styles = useStyles();
  const isRemovable = onRemove && value <= min;
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon={isRemovable ? 'trash-outline' : 'remove'}
        label={t(isRemovable ? 'quantity.remove' : 'quantity.decrease', { name })}
        disabled={value <= min && !isRemovable}
        onPress={() => (isRemovable ? onRemove() : onChange(value - 1))}
        style={{ height }}
      />
      <View accessible role="status" aria-label={t('quantity.value', { count: value })}>
        <Text variant="button" align="center" style={styles.value}>
          {value}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="add"
        label={t('quantity.increase', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={{ height }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: 20 },
}));
