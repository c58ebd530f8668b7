import { upload, UploadType } from '@/tests/fileSystem';

import { uploader } from './uploader';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/fileSystem'));

const request = {
  url: 'https://api.test/media',
  fileUri: 'file:///documents/a.jpg',
  mimeType: 'image/jpeg',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

test('the file is sent as the multipart field "file"', async () => {
  await uploader.upload(request);
  const { url, fileUri, ...options } = request;
  expect(upload).toHaveBeenCalledWith(
    fileUri,
    url,
    expect.objectContaining({ ...options, uploadType: UploadType.MULTIPART, fieldName: 'file' }),
  );
});

test('progress is reported as a fraction', async () => {
  const onProgress = jest.fn();
  upload.mockImplementation((_uri, _url, options) =>
    options.onProgress({ bytesSent: 50, totalBytes: 200 }),
  );
  await uploader.upload({ ...request, onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
