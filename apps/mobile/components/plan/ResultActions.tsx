import type { Result } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Button, IconButton, Text } from '@/components/ui';
import { useQueuedChanges } from '@/lib/plans/changeQueue';
import { useIsOnline } from '@/lib/query/connectivity';
import { spacing, useScaledWidth } from '@/lib/theme';
import { showToast } from '@/lib/toast';

/** Two labelled buttons need this many points at the default font scale. */
const MIN_TWO_LABEL_WIDTH = 350;

type ResultActionsProps = { result: Result; onOpenConversation: () => void };

export function ResultActions({ result, onOpenConversation }: ResultActionsProps) {
  const { t } = useTranslation('plan');
  const hasQueuedChanges = useQueuedChanges(result.plan.id).length > 0;
  const isOnline = useIsOnline();
  const isCurrent = result.status === 'current';
  return (
    <ActionBar isStacked>
      {hasQueuedChanges && !isOnline && (
        <Text variant="caption" color="textMuted" align="center" role="status">
          {t('queued')}
        </Text>
      )}
      <View style={styles.row}>
        {isCurrent && <SavedButton />}
        <Button
          label={t(isCurrent ? 'askMore' : 'status.openConversation')}
          style={styles.mainAction}
          onPress={onOpenConversation}
        />
      </View>
    </ActionBar>
  );
}

/** Saving is automatic, so the button says where the result is. */
function SavedButton() {
  const { t } = useTranslation('plan');
  const isNarrow = useScaledWidth() < MIN_TWO_LABEL_WIDTH;

  function showSavedToast() {
    showToast(t('savedMessage'), {
      label: t('openHistory'),
      onPress: () => router.dismissTo('/history'),
    });
  }

  if (isNarrow) {
    return <IconButton icon="bookmark" size={52} label={t('saved')} onPress={showSavedToast} />;
  }
  return <Button variant="secondary" icon="bookmark" label={t('saved')} onPress={showSavedToast} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainAction: { flex: 1 },
});
