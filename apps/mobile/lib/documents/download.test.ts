import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';
import { createDocuments, stallUntilAborted } from '@/tests/documents';
import { provideTestServices } from '@/tests/services';

import { downloadDocument } from './download';

const REQUEST = { url: '/ebooks/1.pdf', directory: 'ebooks', name: 'book.pdf' } as const;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('times out when no bytes arrive', async () => {
  provideTestServices({ documents: createDocuments(stallUntilAborted) });
  const result = downloadDocument(REQUEST);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('outlasts the timeout while bytes keep arriving', async () => {
  const documents = createDocuments(async ({ onProgress, signal }) => {
    for (const bytesWritten of [1, 2, 3]) {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
      onProgress?.({ bytesWritten, totalBytes: 3 });
    }
    if (signal?.aborted) throw new Error('Aborted.');
  });
  provideTestServices({ documents });
  expect(await downloadDocument(REQUEST)).toBe('file:///ebooks/book.pdf');
});
