import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { fitWithinMaxEdge, JPEG_QUALITIES, MAX_PHOTO_BYTES } from '@/lib/photos/limits';

import type { Photos } from '../types';
import { createPermission } from './permission';

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

// Every photo is re-encoded: pickers can label HEIC as JPEG, and decoding applies the orientation.
async function encodeForUpload(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(fitWithinMaxEdge(original))
    .renderAsync();
  original.release();
  try {
    for (const compress of JPEG_QUALITIES) {
      const file = new File((await resized.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      if (file.size < MAX_PHOTO_BYTES) return file.uri;
      file.delete();
    }
    throw new Error(`No JPEG quality brings the photo under ${MAX_PHOTO_BYTES} bytes.`);
  } finally {
    resized.release();
    // The picker's copy in the cache still holds the location metadata.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  }
}

export const photos: Photos = {
  cameraPermission: createPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),
  takePhoto: async () => getUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  // The system photo picker needs no library permission.
  pickPhotos: async (maxCount) =>
    getUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
  encodeForUpload,
};
