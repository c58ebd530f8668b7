import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { fileSizes } from '@/tests/fileSystem';

import { photos } from './photos';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/fileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/picked.heic';

/** Mocks a decoded photo whose successive encodings have the sizes in `byteCounts`. */
function mockPhoto(width: number, height: number, byteCounts = [400_000]) {
  fileSizes.clear();
  fileSizes.set(PICKED_URI, 3_000_000);
  const saveAsync = jest.fn(async ({ compress }: { compress: number }) => {
    const uri = `file:///cache/${compress}.jpg`;
    fileSizes.set(uri, byteCounts.shift() ?? Infinity);
    return { uri };
  });
  const resize = jest.fn().mockReturnThis();
  const renderAsync = jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() }));
  const context = { resize, renderAsync, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { ...context, saveAsync };
}

test.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('a photo of %i by %i pixels is encoded at %j', async (width, height, expectedSize) => {
  const { resize } = mockPhoto(width, height);
  await photos.encodeForUpload(PICKED_URI);
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is converted to JPEG too', async () => {
  const { saveAsync } = mockPhoto(800, 600);
  await photos.encodeForUpload(PICKED_URI);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('the quality drops until the file is under 1.5 MB, and only that file remains', async () => {
  mockPhoto(4032, 3024, [2_000_000, 1_500_000, 1_100_000]);
  const uri = await photos.encodeForUpload(PICKED_URI);
  expect([...fileSizes]).toEqual([[uri, 1_100_000]]);
});

test('the decoded bitmap is released', async () => {
  const { release } = mockPhoto(4032, 3024);
  await photos.encodeForUpload(PICKED_URI);
  expect(release).toHaveBeenCalled();
});

test('the picker’s copy of an unreadable photo is deleted', async () => {
  mockPhoto(800, 600).renderAsync.mockRejectedValue(new Error('Corrupt image'));
  await expect(photos.encodeForUpload(PICKED_URI)).rejects.toThrow('Corrupt image');
  expect(fileSizes.has(PICKED_URI)).toBe(false);
});

test('a source outside the cache directory is not deleted', async () => {
  mockPhoto(800, 600);
  fileSizes.set('content://media/1', 3_000_000);
  await photos.encodeForUpload('content://media/1');
  expect(fileSizes.has('content://media/1')).toBe(true);
});

test('the gallery is limited to the free slots', async () => {
  const launch = jest.mocked(ImagePicker.launchImageLibraryAsync);
  launch.mockResolvedValue({ canceled: true, assets: null });
  await expect(photos.pickPhotos(2)).resolves.toEqual([]);
  expect(launch).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 2 }));
});

test.each([
  [null, []],
  [{ code: 'E_FAILED', message: 'The picker failed' }, []],
  [{ canceled: false, assets: [{ uri: PICKED_URI }] }, [PICKED_URI]],
])('the pending result %j gives %j', async (result, expectedUris) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result as never);
  await expect(photos.getPendingPhotos()).resolves.toEqual(expectedUris);
});
