import type { Documents, DownloadRequest } from '@/lib/services/types';

import { SKIP_PICTURE_DOWNLOADS_KEY } from '../storageKeys';

const namesByUri = new Map<string, string>();

function createUri(name: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  namesByUri.set(uri, name);
  return uri;
}

async function fetchBlob({ url, headers, signal, onProgress }: DownloadRequest): Promise<Blob> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned ${response.status}.`);
  const totalBytes = Number(response.headers.get('Content-Length'));
  let bytesWritten = 0;
  const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      bytesWritten += chunk.length;
      onProgress?.({ bytesWritten, totalBytes });
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressCounter), response).blob();
}

/** Hands the file to the browser's downloads, where tests can read it. */
async function saveFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = namesByUri.get(uri) ?? '';
  link.click();
}

export const documents: Documents = {
  async download(request) {
    const { directory, name } = request;
    if (directory === 'pictures' && localStorage.getItem(SKIP_PICTURE_DOWNLOADS_KEY) === 'true') {
      throw new Error(`${SKIP_PICTURE_DOWNLOADS_KEY} is set.`);
    }
    const blob = await fetchBlob(request);
    await (await caches.open(directory)).put(`/${name}`, new Response(blob));
    return createUri(name, blob);
  },
  async list(directory) {
    const cache = await caches.open(directory);
    const [requests, responses] = await Promise.all([cache.keys(), cache.matchAll()]);
    const entries = requests.map(async (request, index) => {
      const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
      return [name, createUri(name, await responses[index]!.blob())];
    });
    return Object.fromEntries(await Promise.all(entries));
  },
  async remove(directory, name) {
    await (await caches.open(directory)).delete(`/${name}`);
  },
  async clear(directory) {
    await caches.delete(directory);
  },
  async readBase64(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  open: saveFile,
  share: saveFile,
};
