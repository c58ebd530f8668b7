import { fitWithinMaxEdge, JPEG_QUALITIES } from '@/lib/photos/limits';
import type { Photos } from '@/lib/services/types';

import { createPermission } from './permission';

function chooseFiles(maxCount: number): Promise<string[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
    input.onchange = () => resolve([...(input.files ?? [])].map(URL.createObjectURL));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const photos: Photos = {
  cameraPermission: createPermission('camera'),
  takePhoto: () => chooseFiles(1),
  pickPhotos: chooseFiles,
  getPendingPhotos: async () => [],
  async encodeForUpload(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = fitWithinMaxEdge(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITIES[0] });
    return URL.createObjectURL(jpeg);
  },
};
