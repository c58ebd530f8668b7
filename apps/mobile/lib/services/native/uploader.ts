import { File, UploadType } from 'expo-file-system';

import type { Uploader } from '../types';

// expo/fetch rejects `{ uri, name, type }` form parts and reports no progress, so the file uploads itself.
export const uploader: Uploader = {
  upload: ({ url, fileUri, mimeType, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
    }),
};
