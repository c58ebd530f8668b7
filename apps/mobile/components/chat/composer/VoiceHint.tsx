import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, IconButton, Text, useAnnouncement } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { getServices } from '@/lib/services';
import { spacing, useIsLargeText } from '@/lib/theme';
import type { VoiceInput } from '@/lib/voice/useDictation';

import { ConsentDialog } from '../HostedConsent';

/** Says why dictation is unavailable or has failed, and what to do. */
export function VoiceHint({ voice }: { voice: VoiceInput }) {
  const { t } = useTranslation(['chat', 'common']);
  const { dictation, state, blocker, clearBlocker } = voice;

  const isLargeText = useIsLargeText();
  const [isDenialDismissed, setIsDenialDismissed] = useState(false);

  if (voice.isDenied) {
    if (isDenialDismissed) return null;
    // With large text, this lasting hint and the keyboard would cover the thread.
    const onClose = isLargeText ? () => setIsDenialDismissed(true) : undefined;
    return (
      <Hint message={t('voice.denied')} onClose={onClose}>
        <Button
          variant="link"
          size="small"
          label={t('voice.openSettings')}
          onPress={() => getServices().systemApps.openSettings()}
        />
      </Hint>
    );
  }
  if (blocker === 'needsConsent') return <ConsentDialog onClose={clearBlocker} />;
  if (blocker) return <Hint message={t(`voice.${blocker}`)} onClose={clearBlocker} />;
  if (state.status === 'failed') {
    return (
      <Hint message={getErrorMessage(state.error)} onClose={dictation.dismissError}>
        {state.retryUri && (
          <Button
            variant="link"
            size="small"
            label={t('common:retry')}
            onPress={dictation.retryTranscription}
          />
        )}
      </Hint>
    );
  }
  if (state.status === 'idle' && state.problem) {
    return <Hint message={t(`voice.${state.problem}`)} onClose={dictation.dismissError} />;
  }
  return null;
}

type HintProps = { message: string; onClose?: () => void; children?: ReactNode };

function Hint({ message, onClose, children }: HintProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View style={styles.hint}>
      {!isLargeText && <Icon name="mic-off-outline" size={20} color="textMuted" />}
      <View style={[styles.content, !isLargeText && styles.row]}>
        <Text variant="caption" color="textMuted" style={!isLargeText && styles.message}>
          {message}
        </Text>
        {children}
      </View>
      {onClose && <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  message: { flex: 1 },
  content: { flex: 1, alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
