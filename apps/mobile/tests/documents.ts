import type { Documents, DownloadRequest } from '@/lib/services/types';

/** In-memory documents. `transfer` stands for the network: a rejection fails that download. */
export function createDocuments(
  transfer: (request: DownloadRequest) => Promise<unknown> = async () => {},
) {
  const uris = new Map<string, string>();
  return {
    download: jest.fn(async (request: DownloadRequest) => {
      await transfer(request);
      const uri = `file:///${request.directory}/${request.name}`;
      uris.set(request.name, uri);
      return uri;
    }),
    list: async () => Object.fromEntries(uris),
    remove: async (_directory, name) => void uris.delete(name),
    clear: async () => uris.clear(),
    readBase64: async (uri) => btoa(uri),
    open: jest.fn(),
    share: jest.fn(),
  } satisfies Documents;
}

/** A transfer that receives nothing until it is aborted. */
export function stallUntilAborted({ signal }: DownloadRequest): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}
