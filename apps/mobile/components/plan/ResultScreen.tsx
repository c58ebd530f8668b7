import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenScroll,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { useResultQuery } from '@/lib/plans/queries';
import { radius, spacing } from '@/lib/theme';

import { HEADER_HEIGHT, HERO_HEIGHT } from './ResultHero';
import { ResultView } from './ResultView';

export function ResultScreen() {
  const { t } = useTranslation('plan');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useResultQuery(id);
  const isDeleted = hasErrorCode(query.error, 'not_found');

  if (query.data && !isDeleted) {
    return <ResultView key={id} result={query.data} refetch={query.refetch} />;
  }
  return (
    <Screen>
      <StackHeader />
      <ScreenScroll>
        {isDeleted ? (
          <EmptyState
            illustration="search"
            title={t('deleted.title')}
            message={t('deleted.message')}
            action={{ label: t('deleted.action'), onPress: () => router.dismissTo('/history') }}
          />
        ) : (
          <QueryState query={query} skeleton={<ResultSkeleton />}>
            {() => null}
          </QueryState>
        )}
      </ScreenScroll>
    </Screen>
  );
}

function ResultSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={HERO_HEIGHT - HEADER_HEIGHT} borderRadius={radius.hero} />
      <Skeleton width="60%" height={26} />
      <Skeleton width="40%" />
      <Skeleton />
      <ListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
