import type { Uploader } from '@/lib/services/types';

export const uploader: Uploader = {
  async upload({ url, fileUri, headers, signal, onProgress }) {
    const body = new FormData();
    body.append('file', await (await fetch(fileUri)).blob());
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },
};
