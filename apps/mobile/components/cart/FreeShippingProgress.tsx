import type { Quote } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

export function FreeShippingProgress({ quote }: { quote: Quote }) {
  const { t } = useTranslation('cart');
  const styles = useStyles();
  const isFree = quote.centsToFreeShipping === 0;
  const percent = 100 * (1 - quote.centsToFreeShipping / quote.freeShippingThresholdCents);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View style={styles.container}>
      <View style={styles.label} aria-live="polite">
        <Icon name={isFree ? 'checkmark-circle' : 'cube-outline'} size={20} color="link" />
        <Text variant="bodyStrong" style={styles.text}>
          {isFree
            ? t('freeShipping')
            : t('toFreeShipping', { amount: formatMoney(quote.centsToFreeShipping) })}
        </Text>
      </View>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  track: { height: 8, borderRadius: radius.full, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.full, backgroundColor: colors.link },
}));
