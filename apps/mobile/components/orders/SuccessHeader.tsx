import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge, Illustration, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

type SuccessHeaderProps = { title: string; message: string; reference: string };

/** The top of an order confirmation or a withdrawal receipt. */
export function SuccessHeader({ title, message, reference }: SuccessHeaderProps) {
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
      <Badge tone="success" icon="checkmark-circle" label={reference} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
