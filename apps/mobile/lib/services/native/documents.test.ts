import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { downloadFileAsync, File, fileSizes } from '@/tests/fileSystem';

import { documents } from './documents';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/fileSystem'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { url: 'https://api.test/a.pdf', directory: 'ebooks', name: 'a.pdf' } as const;
const EBOOK_URI = 'file:///documents/ebooks/a.pdf';
const PDF_TYPE = 'application/pdf';

function openEbookOn(platform: 'ios' | 'android'): Promise<void> {
  jest.replaceProperty(Platform, 'OS', platform);
  return documents.open(EBOOK_URI, PDF_TYPE);
}

beforeEach(() => {
  fileSizes.clear();
  jest.resetAllMocks();
});

test('a complete download moves to its directory', async () => {
  downloadFileAsync.mockImplementation(async (_url, file: File) => {
    fileSizes.set(file.uri, 100);
    return new File(file.uri);
  });
  await expect(documents.download(REQUEST)).resolves.toBe(EBOOK_URI);
  expect([...fileSizes]).toEqual([[EBOOK_URI, 100]]);
});

test('an interrupted download leaves only the earlier file', async () => {
  fileSizes.set(EBOOK_URI, 100);
  downloadFileAsync.mockImplementation(async (_url, file: File) => {
    fileSizes.set(file.uri, 7);
    throw new Error('Connection reset');
  });
  await expect(documents.download(REQUEST)).rejects.toThrow('Connection reset');
  expect([...fileSizes]).toEqual([[EBOOK_URI, 100]]);
});

test('iOS opens a file through the share sheet', async () => {
  await openEbookOn('ios');
  expect(shareAsync).toHaveBeenCalledWith(EBOOK_URI, { mimeType: PDF_TYPE });
  expect(startActivityAsync).not.toHaveBeenCalled();
});

test('Android grants the viewer read access to a content URI', async () => {
  await openEbookOn('android');
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content:///documents/ebooks/a.pdf',
    type: PDF_TYPE,
    flags: 1,
  });
});

test('Android without a viewer offers the share sheet', async () => {
  jest.mocked(startActivityAsync).mockRejectedValue({ code: 'ERR_UNEXPECTED' });
  await openEbookOn('android');
  expect(shareAsync).toHaveBeenCalledWith(EBOOK_URI, { mimeType: PDF_TYPE });
});

test('a second tap while the Android viewer opens is ignored', async () => {
  jest.mocked(startActivityAsync).mockRejectedValue({ code: 'E_ACTIVITY_ALREADY_STARTED' });
  await openEbookOn('android');
  expect(shareAsync).not.toHaveBeenCalled();
});
