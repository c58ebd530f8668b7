import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/lib/theme';

import { Skeleton } from './Skeleton';

export function FormSkeleton({ fieldCount }: { fieldCount: number }) {
  return (
    <View style={styles.form}>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="35%" />
          <Skeleton height={52} borderRadius={radius.thumbnail} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  field: { gap: spacing.sm },
});
