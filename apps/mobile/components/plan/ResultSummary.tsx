import type { Result } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerdictBadge } from '@/components/pests/VerdictBadge';
import { Badge, Button, ConfidenceBadge, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

type ResultSummaryProps = { result: Result; onCorrect: () => void };

/** What the animal is, how sure that is, and whether to worry. */
export function ResultSummary({ result, onCorrect }: ResultSummaryProps) {
  const { t } = useTranslation(['plan', 'common']);
  const { pest, status, confidence, confidenceBand, isMostLikely } = result;
  const isCurrent = status === 'current';
  const isGone = result.plan.followUp?.verdict === 'gone';
  return (
    <View style={styles.summary}>
      <View style={styles.names}>
        <Text variant="title" role="heading">
          {pest.name}
        </Text>
        <Text variant="scientific" color="textMuted">
          {pest.scientificName}
        </Text>
      </View>
      {isCurrent ? (
        <View style={styles.badges}>
          {isMostLikely && <Badge tone="neutral" label={t('common:mostLikely')} />}
          <ConfidenceBadge band={confidenceBand} confidence={confidence} />
          {!isGone && <VerdictBadge pest={pest} />}
        </View>
      ) : (
        <View style={styles.badges}>
          <Badge tone="neutral" icon="close-circle" label={t(`status.${status}`)} />
        </View>
      )}
      <View>
        <Text>{pest.summary}</Text>
        {isCurrent && isMostLikely && <Text color="textMuted">{t('mostLikelyMessage')}</Text>}
        <View style={styles.links}>
          <Button
            variant="link"
            size="small"
            icon="book-outline"
            label={t('factSheet')}
            onPress={() => router.push(`/pest/${pest.id}`)}
          />
          {isCurrent && (
            <Button
              variant="link"
              size="small"
              icon="swap-horizontal"
              label={t('correction.open')}
              onPress={onCorrect}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, marginBottom: -spacing.sm },
  names: { gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
