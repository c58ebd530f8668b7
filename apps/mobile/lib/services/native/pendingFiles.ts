import { Directory, File, Paths } from 'expo-file-system';

import type { PendingFiles } from '../types';

// The system may empty the cache directory at any time, so pending files live with the documents.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'pending-uploads');
}

export const pendingFiles: PendingFiles = {
  async save(name, temporaryUri) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await new File(temporaryUri).move(new File(directory, name));
  },
  async getUri(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.uri : null;
  },
  async remove(name) {
    const file = new File(getDirectory(), name);
    if (file.exists) file.delete();
  },
  async clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
