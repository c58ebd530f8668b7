import type { Schemas } from '@cranny/api-client';
import { createStore } from 'zustand';

import { isTransientError } from '@/lib/api/errors';
import { uploadFile } from '@/lib/api/upload';
import { getServices } from '@/lib/services';
import type { Recorder } from '@/lib/services/types';

// Leaves a margin for timer delay, since the server rejects audio over 60 s.
export const MAX_RECORDING_MS = 59_500;
const MIN_RECORDING_MS = 700;

/** A `hold` recording ends when the finger lifts; a `tap` recording ends with a second tap. */
export type RecordingMode = 'hold' | 'tap';

type DictationState =
  | { status: 'idle'; problem?: 'tooShort' | 'recorderFailed' }
  | { status: 'recording'; mode: RecordingMode; startedAt: number }
  | { status: 'transcribing' }
  /** `retryUri` keeps the recording when sending it again can succeed. */
  | { status: 'failed'; error: unknown; retryUri: string | null };

/** The state machine from the first touch to the transcript. */
export function createDictation(recorder: Recorder, onTranscript: (text: string) => void) {
  const { microphone, haptics } = getServices();
  const store = createStore<DictationState>(() => ({ status: 'idle' }));
  const setState = (state: DictationState) => store.setState(state, true);
  let hasStarted = Promise.resolve(false);
  let lastStop: Promise<unknown> = Promise.resolve();
  let limitTimer: ReturnType<typeof setTimeout> | undefined;

  function startRecording(mode: RecordingMode): void {
    const { status } = store.getState();
    if (status === 'recording' || status === 'transcribing') return;
    dismissError();
    haptics.playTap();
    setState({ status: 'recording', mode, startedAt: Date.now() });
    limitTimer = setTimeout(finishRecording, MAX_RECORDING_MS);
    hasStarted = startRecorder();
  }

  async function startRecorder(): Promise<boolean> {
    try {
      await lastStop;
      await recorder.start();
      return true;
    } catch {
      clearTimeout(limitTimer);
      setState({ status: 'idle', problem: 'recorderFailed' });
      return false;
    }
  }

  /** Waits for the start first, since the finger can lift before the recorder is running. */
  function stopRecorder(): Promise<string | null> {
    clearTimeout(limitTimer);
    const stop = hasStarted
      .then((isRunning) => (isRunning ? recorder.stop() : null))
      .catch(() => null);
    lastStop = stop;
    return stop;
  }

  async function finishRecording(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'recording') return;
    const isLongEnough = Date.now() - state.startedAt >= MIN_RECORDING_MS;
    setState({ status: 'transcribing' });
    const uri = await stopRecorder();
    if (uri && isLongEnough) return transcribeRecording(uri);
    if (uri) microphone.deleteRecording(uri);
    setState({ status: 'idle', problem: isLongEnough ? 'recorderFailed' : 'tooShort' });
  }

  async function cancelRecording(): Promise<void> {
    if (store.getState().status !== 'recording') return dismissError();
    setState({ status: 'idle' });
    const uri = await stopRecorder();
    if (uri) microphone.deleteRecording(uri);
  }

  async function transcribeRecording(uri: string): Promise<void> {
    setState({ status: 'transcribing' });
    try {
      const { text } = await uploadFile<Schemas['TranscriptOut']>('/transcribe', {
        fileUri: uri,
        mimeType: 'audio/mp4',
      });
      onTranscript(text);
      setState({ status: 'idle' });
    } catch (error) {
      const retryUri = isTransientError(error) ? uri : null;
      setState({ status: 'failed', error, retryUri });
      if (retryUri) return;
    }
    microphone.deleteRecording(uri);
  }

  async function retryTranscription(): Promise<void> {
    const state = store.getState();
    if (state.status === 'failed' && state.retryUri) await transcribeRecording(state.retryUri);
  }

  /** Clears a failure or a problem, and deletes the recording that was kept for a retry. */
  function dismissError(): void {
    const state = store.getState();
    if (state.status === 'failed' && state.retryUri) microphone.deleteRecording(state.retryUri);
    if (state.status === 'failed' || state.status === 'idle') setState({ status: 'idle' });
  }

  return {
    store,
    startRecording,
    finishRecording,
    cancelRecording,
    retryTranscription,
    dismissError,
    getLevel: recorder.getLevel,
  };
}

export type Dictation = ReturnType<typeof createDictation>;
