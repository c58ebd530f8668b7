import type { PendingFiles } from '@/lib/services/types';

const CACHE_NAME = 'pending-uploads';

export const pendingFiles: PendingFiles = {
  async save(name, temporaryUri) {
    const blob = await (await fetch(temporaryUri)).blob();
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(blob));
  },
  async getUri(name) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${name}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async remove(name) {
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
