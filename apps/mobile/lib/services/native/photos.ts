import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { fitWithinMaxEdge, JPEG_QUALITIES, MAX_PHOTO_BYTES } from '@/lib/photos/limits';

import type { Photos } from '../types';
import { createPermission } from './permission';

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

async function saveWithinSizeLimit(image: ImageRef): Promise<string> {
  try {
    for (const compress of JPEG_QUALITIES) {
      const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      if (file.size < MAX_PHOTO_BYTES) return file.uri;
      file.delete();
    }
    throw new Error(`No JPEG quality brings the photo under ${MAX_PHOTO_BYTES} bytes.`);
  } finally {
    image.release();
  }
}

// Every photo is re-encoded: pickers can label HEIC as JPEG, and decoding applies the orientation.
async function encodeForUpload(uri: string): Promise<string> {
  // The context holds the decoded bitmap, which the garbage collector does not account for.
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    context.resize(fitWithinMaxEdge(original));
    original.release();
    return await saveWithinSizeLimit(await context.renderAsync());
  } finally {
    context.release();
    // The picker's copy in the cache still holds the location metadata.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  }
}

export const photos: Photos = {
  cameraPermission: createPermission(
    'camera',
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
