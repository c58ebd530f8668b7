import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FeaturedArticles } from '@/components/guides/FeaturedArticles';
import { ActivePlans } from '@/components/plan/ActivePlans';
import { OffersSection } from '@/components/shop/OffersSection';
import { Notice, Screen, ScreenScroll, TabHeader } from '@/components/ui';
import { useIsOnline } from '@/lib/query/connectivity';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';

import { IdentifyCard } from './IdentifyCard';
import { RecentConversations } from './RecentConversations';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const queryClient = useQueryClient();
  const refresh = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const isOnline = useIsOnline();
  return (
    <Screen>
      <TabHeader title="cranny" />
      <ScreenScroll refresh={refresh}>
        <IdentifyCard />
        {!isOnline && (
          <Notice
            icon="cloud-offline-outline"
            title={t('offline.title')}
            message={t('offline.message')}
          />
        )}
        <ActivePlans />
        <RecentConversations />
        <OffersSection />
        <FeaturedArticles />
      </ScreenScroll>
    </Screen>
  );
}
