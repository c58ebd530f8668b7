import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Illustration, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

type SuccessHeaderProps = { title: string; message: string; orderNumber: string };

/** The top of an order confirmation or a withdrawal receipt. */
export function SuccessHeader({ title, message, orderNumber }: SuccessHeaderProps) {
  const { t } = useTranslation('orders');
  return (
    <View style={styles.header} aria-live="polite">
      <Animated.View entering={ZoomIn.duration(240)}>
        <Illustration name="parcel" size={128} />
      </Animated.View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <View accessible>
        <Text variant="caption" color="textMuted" align="center">
          {t('withdrawal.orderNumber')}
        </Text>
        <Text variant="bodyStrong" align="center" selectable>
          {orderNumber}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
