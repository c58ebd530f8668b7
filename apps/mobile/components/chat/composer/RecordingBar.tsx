import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/lib/theme';
import { MAX_RECORDING_MS, type Dictation, type RecordingMode } from '@/lib/voice/dictation';

const SAMPLE_INTERVAL_MS = 100;
const SAMPLE_COUNT = 36;
const SILENCE_DBFS = -55;
const LIMIT_WARNING_MS = 10_000;

type RecordingBarProps = { dictation: Dictation; mode: RecordingMode; startedAt: number };

/** The elapsed time and the recent input levels of a running recording. */
export function RecordingBar({ dictation, mode, startedAt }: RecordingBarProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [levels, setLevels] = useState<number[]>(() => Array(SAMPLE_COUNT).fill(0));

  useEffect(() => {
    const timer = setInterval(() => {
      const level = Math.min(Math.max(1 - dictation.getLevel() / SILENCE_DBFS, 0), 1);
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
      setElapsedMs(Date.now() - startedAt);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dictation, startedAt]);

  const isNearLimit = elapsedMs > MAX_RECORDING_MS - LIMIT_WARNING_MS;
  return (
    <>
      {mode === 'tap' && (
        <IconButton
          icon="trash-outline"
          label={t('voice.cancel')}
          onPress={dictation.cancelRecording}
        />
      )}
      <View role="timer" aria-label={t('voice.recording')} style={styles.bar}>
        <View style={styles.dot} />
        <Text variant="bodyStrong" color={isNearLimit ? 'danger' : 'text'} style={styles.time}>
          0:{String(Math.floor(elapsedMs / 1000)).padStart(2, '0')}
        </Text>
        <View style={styles.levels}>
          {levels.map((level, index) => (
            <View key={index} style={[styles.level, { height: 3 + level * 23 }]} />
          ))}
        </View>
        {mode === 'hold' && (
          <View style={styles.slideHint}>
            <Icon name="chevron-back" size={14} color="textMuted" />
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {t('voice.slideToCancel')}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

export function TranscribingBar() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <ActivityIndicator color={colors.link} aria-hidden />
      <Text color="textMuted">{t('voice.transcribing')}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'] },
  levels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    overflow: 'hidden',
  },
  level: { width: 3, borderRadius: radius.full, backgroundColor: colors.link },
  slideHint: { flexDirection: 'row', alignItems: 'center' },
}));
