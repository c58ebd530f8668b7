import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentDirectory, Documents } from '../types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getDirectory(name: DocumentDirectory): Directory {
  return new Directory(name === 'exports' ? Paths.cache : Paths.document, name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function openInAndroidViewer(uri: string, mimeType: string): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      // Another app can read the file only through a content URI.
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // The launcher rejects a second tap with this code, and a phone without a viewer with another.
    const isAlreadyOpen = (error as { code?: string }).code === 'E_ACTIVITY_ALREADY_STARTED';
    if (!isAlreadyOpen) await shareAsync(uri, { mimeType });
  }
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
  // On iOS, the share sheet previews the file and offers Books and the other viewers.
  open: (uri, mimeType) =>
    Platform.OS === 'android' ? openInAndroidViewer(uri, mimeType) : shareAsync(uri, { mimeType }),
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
