import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentDirectory, Documents } from '../types';

function getDirectory(name: DocumentDirectory): Directory {
  return new Directory(name === 'exports' ? Paths.cache : Paths.document, name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const documents: Documents = {
  async download({ url, directory, name, ...options }) {
    // Android streams into the target file, so a failure would leave a truncated one.
    const partialFile = new File(Paths.cache, `${randomUUID()}.part`);
    try {
      const completeFile = await File.downloadFileAsync(url, partialFile, options);
      getDirectory(directory).create({ idempotent: true });
      const destination = new File(getDirectory(directory), name);
      await completeFile.move(destination, { overwrite: true });
      return destination.uri;
    } finally {
      deleteIfExists(partialFile);
    }
  },
  async list(directoryName) {
    const directory = getDirectory(directoryName);
    const files = directory.exists ? directory.list() : [];
    return Object.fromEntries(files.map((file) => [file.name, file.uri]));
  },
  remove: async (directory, name) => deleteIfExists(new File(getDirectory(directory), name)),
  clear: async (directory) => deleteIfExists(getDirectory(directory)),
  readBase64: (uri) => new File(uri).base64(),
  async open(uri, mimeType) {
    // Another Android app can read the file only through a content URI.
    const viewerUri = Platform.OS === 'android' ? new File(uri).contentUri : uri;
    try {
      await viewDocument({ uri: viewerUri, mimeType, grantPermissions: 'read' });
    } catch (error) {
      const hasNoViewer =
        isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      if (!hasNoViewer) throw error;
      await shareAsync(uri, { mimeType });
    }
  },
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
