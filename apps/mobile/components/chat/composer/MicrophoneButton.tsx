import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui';
import type { VoiceInput } from '@/lib/voice/useDictation';

const HOLD_DELAY_MS = 250;
const SLIDE_START_DISTANCE = 10;
const CANCEL_DISTANCE = 90;

/** Hold to record and slide left to cancel, or tap to start and tap again to finish. */
export function MicrophoneButton({ voice, isPrimary }: { voice: VoiceInput; isPrimary: boolean }) {
  const { t } = useTranslation('chat');
  const { dictation, state, beginRecording } = voice;
  const isRecording = state.status === 'recording';
  const isTapRecording = isRecording && state.mode === 'tap';

  function isHolding() {
    const currentState = dictation.store.getState();
    return currentState.status === 'recording' && currentState.mode === 'hold';
  }

  // The long press starts the recording; this gesture follows the finger until it lifts.
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLIDE_START_DISTANCE)
    .onUpdate(({ translationX }) => {
      if (translationX < -CANCEL_DISTANCE && isHolding()) void dictation.cancelRecording();
    })
    .onFinalize(() => {
      if (isHolding()) void dictation.finishRecording();
    });

  return (
    <GestureDetector gesture={slide}>
      <View collapsable={false}>
        <IconButton
          variant={isPrimary || isRecording ? 'primary' : 'outline'}
          icon={isTapRecording ? 'checkmark' : 'mic'}
          label={t(isRecording ? 'voice.finish' : 'voice.record')}
          accessibilityHint={isRecording ? undefined : t('voice.recordHint')}
          disabled={state.status === 'transcribing'}
          delayLongPress={HOLD_DELAY_MS}
          onLongPress={isTapRecording ? undefined : () => beginRecording('hold')}
          onPress={() => (isRecording ? dictation.finishRecording() : beginRecording('tap'))}
        />
      </View>
    </GestureDetector>
  );
}
