import type { Microphone } from '@/lib/services/types';
import { mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { createDictation, MAX_RECORDING_MS } from './dictation';

const RECORDING_URI = 'file:///cache/recording.m4a';

function setUpDictation() {
  const recorder = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async (): Promise<string | null> => RECORDING_URI),
    getLevel: () => -20,
  };
  const upload = jest.fn(async () => ({ status: 200, body: '{"text":"a small moth"}' }));
  const deleteRecording = jest.fn();
  const onTranscript = jest.fn();
  provideTestServices({
    uploader: { upload },
    microphone: { deleteRecording } as unknown as Microphone,
  });
  mockApi({});
  const dictation = createDictation(recorder, onTranscript);

  async function recordAudio(durationMs: number) {
    dictation.startRecording('hold');
    await jest.advanceTimersByTimeAsync(durationMs);
    await dictation.finishRecording();
  }

  return { dictation, recordAudio, recorder, upload, deleteRecording, onTranscript };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a recording is transcribed and then deleted', async () => {
  const { recordAudio, onTranscript, deleteRecording } = setUpDictation();
  await recordAudio(5000);
  expect(onTranscript).toHaveBeenCalledWith('a small moth');
  expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
});

test('a very short recording is discarded with a hint', async () => {
  const { dictation, recordAudio, upload } = setUpDictation();
  await recordAudio(200);
  expect(upload).not.toHaveBeenCalled();
  expect(dictation.store.getState()).toEqual({ status: 'idle', problem: 'tooShort' });
});

test('an empty recording is discarded with a hint', async () => {
  const { dictation, recordAudio, recorder } = setUpDictation();
  recorder.stop.mockResolvedValue(null);
  await recordAudio(5000);
  expect(dictation.store.getState()).toEqual({ status: 'idle', problem: 'recorderFailed' });
});

test('a release before the recorder has started stops it afterwards', async () => {
  const { dictation, recorder } = setUpDictation();
  recorder.start.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 300)));
  dictation.startRecording('hold');
  const finished = dictation.finishRecording();
  await jest.advanceTimersByTimeAsync(299);
  expect(recorder.stop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await finished;
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

test('a recorder that cannot start leaves the composer usable', async () => {
  const { dictation, recordAudio, recorder } = setUpDictation();
  recorder.start.mockRejectedValue(new Error('The microphone is in use'));
  await recordAudio(1000);
  expect(dictation.store.getState()).toEqual({ status: 'idle', problem: 'recorderFailed' });
});

test('a cancelled recording is deleted and not uploaded', async () => {
  const { dictation, upload, deleteRecording } = setUpDictation();
  dictation.startRecording('hold');
  await jest.advanceTimersByTimeAsync(5000);
  await dictation.cancelRecording();
  expect(upload).not.toHaveBeenCalled();
  expect(deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
});

test('the recording stops by itself at the limit', async () => {
  const { dictation, recorder, onTranscript } = setUpDictation();
  const transcript = new Promise((resolve) => onTranscript.mockImplementation(resolve));
  dictation.startRecording('tap');
  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  await expect(transcript).resolves.toBe('a small moth');
});

test('a failed upload keeps the recording for a retry', async () => {
  const { dictation, recordAudio, upload, deleteRecording, onTranscript } = setUpDictation();
  upload.mockRejectedValueOnce(new TypeError('Network request failed'));
  await recordAudio(5000);
  expect(deleteRecording).not.toHaveBeenCalled();
  await dictation.retryTranscription();
  expect(onTranscript).toHaveBeenCalledWith('a small moth');
});
