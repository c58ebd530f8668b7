import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { fileSizes } from '@/tests/fileSystem';

import { microphone } from './microphone';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/fileSystem'));
jest.mock('expo-keep-awake');
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' }, LOW_QUALITY: { extension: '.3gp' } },
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

const RECORDING_URI = 'file:///cache/recording.m4a';

function renderRecorder() {
  const calls: string[] = [];
  const nativeRecorder = {
    uri: RECORDING_URI,
    prepareToRecordAsync: jest.fn(async () => calls.push('prepare')),
    record: jest.fn(() => calls.push('record')),
    stop: jest.fn(async () => calls.push('stop')),
  };
  jest.mocked(useAudioRecorder).mockReturnValue(nativeRecorder as never);
  return { recorder: renderHook(microphone.useRecorder).result.current, nativeRecorder, calls };
}

test('the recorder writes .m4a with level metering', () => {
  renderRecorder();
  expect(useAudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', isMeteringEnabled: true }),
  );
});

test('the recorder is prepared before every recording', async () => {
  const { recorder, calls } = renderRecorder();
  await recorder.start();
  await recorder.stop();
  await recorder.start();
  expect(calls).toEqual(['prepare', 'record', 'stop', 'prepare', 'record']);
});

test('the screen stays on from the start of a recording until its end', async () => {
  const { recorder, calls } = renderRecorder();
  jest.mocked(activateKeepAwakeAsync).mockImplementationOnce(async () => void calls.push('wake'));
  jest.mocked(deactivateKeepAwake).mockImplementationOnce(async () => void calls.push('sleep'));
  await recorder.start();
  await recorder.stop();
  expect(calls).toEqual(['prepare', 'record', 'wake', 'stop', 'sleep']);
});

test.each([
  [0, null],
  [40_000, RECORDING_URI],
])('a file of %i bytes gives %s', async (byteCount, expectedUri) => {
  fileSizes.set(RECORDING_URI, byteCount);
  await expect(renderRecorder().recorder.stop()).resolves.toBe(expectedUri);
});

test('the audio session is released when stopping fails', async () => {
  const { recorder, nativeRecorder } = renderRecorder();
  await recorder.start();
  nativeRecorder.stop.mockRejectedValue(new Error('Stop failed'));
  await expect(recorder.stop()).rejects.toThrow('Stop failed');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});
