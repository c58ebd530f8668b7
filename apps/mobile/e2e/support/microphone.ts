import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { serverDirectory } from './environment';

/** Makes the page's microphone play "small silver insects in the bathroom, what are they?". */
export async function playDictationIntoMicrophone(page: Page): Promise<void> {
  const audio = readFileSync(path.join(serverDirectory, 'tests/fixtures/dictation.m4a'));
  await page.addInitScript((base64Audio) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const bytes = Uint8Array.from(atob(base64Audio), (character) => character.charCodeAt(0));
      const buffer = await context.decodeAudioData(bytes.buffer);
      const source = new AudioBufferSourceNode(context, { buffer });
      const destination = context.createMediaStreamDestination();
      source.connect(destination);
      source.start(context.currentTime + 0.3);
      return destination.stream;
    };
  }, audio.toString('base64'));
}
