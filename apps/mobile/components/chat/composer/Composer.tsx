import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import {
  getMessageLength,
  MAX_MESSAGE_LENGTH,
  updateDraft,
  useDraft,
} from '@/lib/conversations/drafts';
import { formatNumber } from '@/lib/format';
import type { ChatParams } from '@/lib/navigation';
import { sendDraft } from '@/lib/outbox/actions';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  spacing,
  typography,
  useIsLargeText,
  useTheme,
} from '@/lib/theme';
import { useDictation } from '@/lib/voice/useDictation';

import { runSend } from '../runSend';
import { DraftPhotos } from './DraftPhotos';
import { MicrophoneButton } from './MicrophoneButton';
import { PhotoSheet } from './PhotoSheet';
import { RecordingBar, TranscribingBar } from './RecordingBar';
import { usePhotoInput } from './usePhotoInput';
import { VoiceHint } from './VoiceHint';

const LENGTH_WARNING_THRESHOLD = 1800;
// A longer text does not fit between three buttons, so it takes a line of its own above them.
const MAX_INLINE_LENGTH = 12;

type ComposerProps = { conversationId: string; initialInput: ChatParams['input'] };

/** The input bar. It alone subscribes to the draft, so typing does not re-render the thread. */
export function Composer({ conversationId, initialInput }: ComposerProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const draft = useDraft(conversationId);
  const photoInput = usePhotoInput(conversationId);
  const voice = useDictation(conversationId);

  const pendingInput = useRef(initialInput);
  useEffect(() => {
    if (pendingInput.current === 'camera' && photoInput.isReady) photoInput.openCamera();
    else if (pendingInput.current === 'voice' && voice.isReady) void voice.beginRecording('tap');
    else return;
    pendingInput.current = undefined;
  });

  const length = getMessageLength(draft.text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const hasPhotos = draft.photoNames.length > 0;
  const hasContent = length > 0 || hasPhotos;
  const isTyping = voice.state.status === 'idle' || voice.state.status === 'failed';

  const isStacked = useIsLargeText() || length > MAX_INLINE_LENGTH;

  const photoButton = isTyping && (
    <IconButton
      icon="camera-outline"
      label={t('photos.add')}
      disabled={photoInput.isAttaching}
      onPress={photoInput.openSheet}
      style={styles.photoButton}
    />
  );

  function sendMessage() {
    Keyboard.dismiss();
    voice.clearBlocker();
    runSend(sendDraft(conversationId));
  }

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + 10 }]}>
      <VoiceHint voice={voice} />
      <DraftPhotos
        conversationId={conversationId}
        photoNames={draft.photoNames}
        isAttaching={photoInput.isAttaching}
      />
      {length >= LENGTH_WARNING_THRESHOLD && (
        <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'} align="right">
          {t('composer.length', {
            length: formatNumber(length),
            maxLength: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <View style={styles.row}>
        {voice.state.status === 'recording' && (
          <RecordingBar dictation={voice.dictation} {...voice.state} />
        )}
        {voice.state.status === 'transcribing' && <TranscribingBar />}
        {!isStacked && photoButton}
        <TextInput
          multiline
          autoFocus={initialInput === 'text'}
          aria-label={t('composer.label')}
          placeholder={t(hasPhotos ? 'composer.photoPlaceholder' : 'composer.placeholder')}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={(text) =>
            updateDraft(conversationId, {
              text,
              audioTranscript: draft.audioTranscript && text !== '',
            })
          }
          style={[styles.input, isStacked && styles.fullLine, !isTyping && styles.hidden]}
        />
        {isStacked && photoButton}
        {!voice.isDenied && <MicrophoneButton voice={voice} isPrimary={!hasContent} />}
        {isTyping && (hasContent || voice.isDenied) && (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('composer.send')}
            disabled={!hasContent || isTooLong || photoInput.isAttaching}
            onPress={sendMessage}
          />
        )}
      </View>
      {photoInput.isSheetOpen && <PhotoSheet photoInput={photoInput} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.input,
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
  },
  fullLine: { flexBasis: '100%' },
  photoButton: { marginRight: 'auto' },
  hidden: { display: 'none' },
}));
