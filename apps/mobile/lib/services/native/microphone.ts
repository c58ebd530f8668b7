import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';

import type { Microphone, Recorder } from '../types';
import { createPermission } from './permission';

// HIGH_QUALITY is AAC in .m4a on both platforms; LOW_QUALITY is AMR on Android.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(
    () => ({
      async start() {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        // A recorder must be prepared again before every recording.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
        // The screen can lock after 30 s without a touch, which would end the recording.
        await activateKeepAwakeAsync();
      },
      async stop() {
        try {
          await recorder.stop();
          return recorder.uri && new File(recorder.uri).size > 0 ? recorder.uri : null;
        } finally {
          await Promise.all([setAudioModeAsync({ allowsRecording: false }), deactivateKeepAwake()]);
        }
      },
      getLevel: () => recorder.getStatus().metering ?? -Infinity,
    }),
    [recorder],
  );
}

export const microphone: Microphone = {
  permission: createPermission(
    'microphone',
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
  ),
  useRecorder,
  deleteRecording(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
