import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryState, Screen, Skeleton, StackHeader } from '@/components/ui';
import { usePestsQuery } from '@/lib/pests/queries';
import { radius, spacing } from '@/lib/theme';

import { PestSheet } from './PestSheet';

export function PestScreen() {
  const { t } = useTranslation('pests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const pestsQuery = usePestsQuery();
  const pest = pestsQuery.data?.find((candidate) => candidate.id === id);
  if (pest) return <PestSheet key={pest.id} pest={pest} />;
  return (
    <Screen>
      <StackHeader />
      <QueryState query={pestsQuery} skeleton={<PestSheetSkeleton />}>
        {() => (
          <EmptyState
            illustration="search"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/pests') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function PestSheetSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={220} borderRadius={radius.hero} />
      <Skeleton width="60%" height={28} />
      <Skeleton width="40%" />
      <Skeleton width="90%" />
      <Skeleton height={160} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.screen } });
