import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCartCount } from '@/lib/cart/store';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function CartButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useCartCount();
  return (
    <View>
      <IconButton
        icon="bag-outline"
        label={count === 0 ? t('cart') : t('cartWithCount', { count })}
        onPress={() => router.push('/cart')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="tab" color="onPrimary">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
