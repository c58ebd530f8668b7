import type { Variant } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { formatBasePrices } from '@/lib/shop/labels';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

type VariantPickerProps = {
  variants: Variant[];
  selectedId: string;
  onSelect: (variantId: string) => void;
};

export function VariantPicker({ variants, selectedId, onSelect }: VariantPickerProps) {
  const { t } = useTranslation('shop');
  const styles = useStyles();

  function formatDetail({ stock, basePrices, effectivePriceCents }: Variant): string {
    if (stock === 0) return t('soldOut');
    return formatBasePrices(basePrices.slice(0, 1)) || formatMoney(effectivePriceCents);
  }

  return (
    <View style={styles.picker}>
      <Text variant="bodyStrong" role="heading">
        {t('product.size')}
      </Text>
      <View role="radiogroup" aria-label={t('product.size')} style={styles.options}>
        {variants.map((variant) => (
          <Touchable
            key={variant.id}
            role="radio"
            aria-checked={variant.id === selectedId}
            onPress={() => onSelect(variant.id)}
            style={[
              styles.option,
              variant.stock === 0 && styles.soldOut,
              variant.id === selectedId && styles.selected,
            ]}
          >
            <Text
              variant="bodyStrong"
              color={variant.stock === 0 ? 'textMuted' : 'text'}
              align="center"
            >
              {variant.sizeLabel}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {formatDetail(variant)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  soldOut: { borderStyle: 'dashed', backgroundColor: colors.background },
  selected: { borderColor: colors.primary },
}));
