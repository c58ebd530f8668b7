import { useState } from 'react';

import type { Microphone, Recorder } from '@/lib/services/types';

import { createPermission } from './permission';

function createRecorder(): Recorder {
  let session: { recorder: MediaRecorder; context: AudioContext; analyser: AnalyserNode } | null;

  return {
    async start() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const context = new AudioContext();
      const analyser = context.createAnalyser();
      context.createMediaStreamSource(stream).connect(analyser);
      session = {
        recorder: new MediaRecorder(stream, { mimeType: 'audio/mp4' }),
        context,
        analyser,
      };
      session.recorder.start();
    },
    async stop() {
      if (!session) return null;
      const { recorder, context } = session;
      session = null;
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
        recorder.stop();
      });
      recorder.stream.getTracks().forEach((track) => track.stop());
      await context.close();
      return data.size > 0 ? URL.createObjectURL(data) : null;
    },
    getLevel() {
      const samples = new Float32Array(1024);
      session?.analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
    },
  };
}

export const microphone: Microphone = {
  permission: createPermission('microphone'),
  useRecorder: () => useState(createRecorder)[0],
  deleteRecording: (uri) => URL.revokeObjectURL(uri),
};
