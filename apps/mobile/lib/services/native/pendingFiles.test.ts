import { fileSizes, Paths } from '@/tests/fileSystem';

import { pendingFiles } from './pendingFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/fileSystem'));

beforeEach(() => fileSizes.clear());
afterEach(() => jest.restoreAllMocks());

test('saving moves a file from the cache to the document directory', async () => {
  fileSizes.set('file:///cache/photo.jpg', 100);
  await pendingFiles.save('a.jpg', 'file:///cache/photo.jpg');
  expect([...fileSizes.keys()]).toEqual(['file:///documents/pending-uploads/a.jpg']);
});

test('a file is found after an update has moved the document directory', async () => {
  jest.replaceProperty(Paths, 'document', { uri: 'file:///updated' });
  fileSizes.set('file:///updated/pending-uploads/a.jpg', 100);
  await expect(pendingFiles.getUri('a.jpg')).resolves.toBe('file:///updated/pending-uploads/a.jpg');
});

test('a missing file has no URI', async () => {
  await expect(pendingFiles.getUri('a.jpg')).resolves.toBeNull();
});

test('removing a missing file succeeds', async () => {
  await expect(pendingFiles.remove('a.jpg')).resolves.toBeUndefined();
});
