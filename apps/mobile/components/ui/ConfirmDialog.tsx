import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '@/lib/theme';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is running. */
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Open while mounted: `{isConfirming && <ConfirmDialog … />}`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => !isLoading && onCancel()}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[
          styles.container,
          { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <View style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <ErrorNotice error={error} />
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              disabled={isLoading}
              onPress={() => onCancel()}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
