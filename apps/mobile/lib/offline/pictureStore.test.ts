import { createDocuments } from '@/tests/documents';
import { provideTestServices } from '@/tests/services';

import {
  getStoredPictureUri,
  loadStoredPictures,
  removePicturesExcept,
  storePictures,
} from './pictureStore';

const PATHS = Array.from({ length: 20 }, (_, index) => `/assets/${index}`);
const { signal } = new AbortController();

let documents: ReturnType<typeof createDocuments>;

beforeEach(async () => {
  documents = createDocuments();
  provideTestServices({ documents });
  await loadStoredPictures();
});

test('downloads only the pictures that are missing', async () => {
  await storePictures(['/assets/a'], signal);
  await storePictures(['/assets/a', '/assets/b', '/assets/b'], signal);
  const names = documents.download.mock.calls.map(([request]) => request.name);
  expect(names).toEqual(['a.webp', 'b.webp']);
});

test('runs two downloads at a time', async () => {
  const result = storePictures(PATHS, signal);
  expect(documents.download).toHaveBeenCalledTimes(2);
  expect(await result).toBe(true);
});

test('continues after one failed download', async () => {
  documents.download.mockRejectedValueOnce(new Error('Not found.'));
  expect(await storePictures(PATHS, signal)).toBe(false);
  expect(PATHS.filter(getStoredPictureUri)).toEqual(PATHS.slice(1));
});

test('stops early when every download fails', async () => {
  documents.download.mockRejectedValue(new Error('Unreachable.'));
  await storePictures(PATHS, signal);
  expect(documents.download.mock.calls.length).toBeLessThanOrEqual(5);
});

test('removes the pictures that no content uses', async () => {
  await storePictures(['/assets/a', '/assets/b'], signal);
  await removePicturesExcept(['/assets/b']);
  expect(Object.keys(await documents.list())).toEqual(['b.webp']);
});
