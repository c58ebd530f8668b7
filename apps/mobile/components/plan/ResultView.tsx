import type { Result, Turn } from '@cranny/api-client';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HEADER_HEIGHT,
  HeroHeader,
  IconButton,
  Notice,
  Screen,
  ScreenScroll,
} from '@/components/ui';
import { useLocalPlan } from '@/lib/plans/changeQueue';
import { useShareReportMutation } from '@/lib/plans/report';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { spacing } from '@/lib/theme';

import { Checklist } from './Checklist';
import { CorrectionSheet } from './CorrectionSheet';
import { CurrentPlan } from './CurrentPlan';
import { PlanNotices } from './PlanNotices';
import { ResultActions } from './ResultActions';
import { HERO_HEIGHT, ResultHero } from './ResultHero';
import { ResultSummary } from './ResultSummary';

type ResultViewProps = { result: Result; refetch: () => Promise<unknown> };

export function ResultView({ result, refetch }: ResultViewProps) {
  const { t } = useTranslation('plan');
  const plan = useLocalPlan(result.plan);
  const refresh = usePullToRefresh(refetch);
  const reportMutation = useShareReportMutation();
  const [isPastHero, setIsPastHero] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { id, pest, status } = result;

  function openConversation() {
    router.dismissTo(`/chat/${result.conversationId}`);
  }

  function followCorrection({ messages }: Turn) {
    const newPlan = messages.find((message) => message.plan)?.plan;
    if (newPlan) router.replace(`/result/${newPlan.identificationId}`);
    else openConversation();
  }

  function shareReport() {
    if (!reportMutation.isPending) reportMutation.mutate(id);
  }

  return (
    <Screen>
      <HeroHeader
        title={pest.name}
        isOpaque={isPastHero}
        action={
          status === 'current' && (
            <IconButton
              icon="share-outline"
              label={t('report.title')}
              aria-busy={reportMutation.isPending}
              disabled={reportMutation.isPending}
              onPress={shareReport}
            />
          )
        }
      />
      <ScreenScroll
        isFullBleed
        refresh={refresh}
        onScroll={({ nativeEvent }) =>
          setIsPastHero(nativeEvent.contentOffset.y > HERO_HEIGHT - HEADER_HEIGHT)
        }
      >
        <ResultHero pest={pest} imageUrls={result.imageUrls} />
        <View style={styles.content} testID="result">
          <ResultSummary result={result} onCorrect={() => setIsCorrecting(true)} />
          {status === 'current' ? (
            <CurrentPlan
              plan={plan}
              isSharingReport={reportMutation.isPending}
              onShareReport={shareReport}
            />
          ) : (
            <>
              <Notice title={t(`status.${status}Title`)} message={t(`status.${status}Message`)} />
              <PlanNotices plan={plan} />
              <Checklist plan={plan} section="now" isReadOnly />
              <Checklist plan={plan} section="prevent" isReadOnly />
            </>
          )}
        </View>
      </ScreenScroll>
      <ResultActions result={result} onOpenConversation={openConversation} />
      {isCorrecting && (
        <CorrectionSheet
          identification={result}
          onCorrected={followCorrection}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
