import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { spacing } from '@/lib/theme';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

// Below this window height, divided by the font scale, the illustration displaces the action.
const MIN_ILLUSTRATED_HEIGHT = 540;

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <Illustration name={illustration} />}
      <View style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="offline" title={t('offline.title')} message={t('offline.message')} />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  action: { minWidth: 160 },
});
