import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { fetchTaggedList, type TaggedList } from './conditional';

const CACHED_LIST = { items: [{ id: 'bed-bug' }], etag: '"1"' };

function fetchPests(cachedList?: TaggedList<{ id: string }>) {
  return fetchTaggedList(cachedList, (api, headers) => api.GET('/pests', { headers }));
}

function servePests(etag: string) {
  mockApi({
    'GET /pests': (request) =>
      request.headers.get('If-None-Match') === etag
        ? new Response(null, { status: 304 })
        : Response.json({ items: [{ id: 'mole' }] }, { headers: { ETag: etag } }),
  });
}

beforeEach(() => void provideTestServices());

test('keeps the cached list when the server confirms its ETag', async () => {
  servePests('"1"');
  expect(await fetchPests(CACHED_LIST)).toBe(CACHED_LIST);
});

test('returns a changed list with its new ETag', async () => {
  servePests('"2"');
  expect(await fetchPests(CACHED_LIST)).toEqual({ items: [{ id: 'mole' }], etag: '"2"' });
});

test('rejects on a server error even when a list is cached', async () => {
  mockApi({ 'GET /pests': () => createErrorResponse(500, 'internal_error') });
  await expect(fetchPests(CACHED_LIST)).rejects.toMatchObject({ status: 500 });
});
