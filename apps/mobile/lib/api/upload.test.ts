import type { UploadRequest } from '@/lib/services/types';
import { mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { REQUEST_TIMEOUT_MS } from './transport';
import { uploadFile } from './upload';

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => void jest.useRealTimers());

/** Uploads a photo in three chunks that are `chunkIntervalMs` apart. */
function uploadSlowly(chunkIntervalMs: number) {
  async function upload({ signal, onProgress }: UploadRequest) {
    for (const fraction of [0.3, 0.6, 1]) {
      jest.advanceTimersByTime(chunkIntervalMs);
      if (signal.aborted) throw new Error('Aborted.');
      onProgress?.(fraction);
    }
    return { status: 200, body: '{"url": "/media/1"}' };
  }

  provideTestServices({ uploader: { upload } });
  mockApi({});
  return uploadFile('/media', { fileUri: 'file:///photo.jpg', mimeType: 'image/jpeg' });
}

test('an upload outlasts the timeout while it makes progress', async () => {
  await expect(uploadSlowly(REQUEST_TIMEOUT_MS - 1)).resolves.toEqual({ url: '/media/1' });
});

test('a stalled upload times out', async () => {
  await expect(uploadSlowly(REQUEST_TIMEOUT_MS)).rejects.toMatchObject({ code: 'timeout' });
});
