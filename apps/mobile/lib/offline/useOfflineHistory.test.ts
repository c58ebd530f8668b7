import { switchUser } from '@/lib/session/session';
import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { prefetchMessages } from './useOfflineHistory';

const FIRST_REQUEST = 'GET /conversations/first/messages';
const SECOND_REQUEST = 'GET /conversations/second/messages';
const EMPTY_PAGE = { items: [], nextCursor: null };

function prefetchThreads({ secondUpdatedAt = '2020-01-01' } = {}) {
  const conversations = [
    { id: 'first', updatedAt: '2020-01-02' },
    { id: 'second', updatedAt: secondUpdatedAt },
  ];
  return prefetchMessages(conversations, new AbortController().signal);
}

beforeEach(async () => {
  provideTestServices();
  await switchUser('token');
});

test('only a thread that changed is fetched again', async () => {
  const requests = mockApi({
    [FIRST_REQUEST]: () => EMPTY_PAGE,
    [SECOND_REQUEST]: () => EMPTY_PAGE,
  });
  await prefetchThreads();
  requests.length = 0;
  await prefetchThreads({ secondUpdatedAt: '2999-01-01' });
  expect(requests).toEqual([SECOND_REQUEST]);
});

test('a failure ends the run', async () => {
  const requests = mockApi({ [FIRST_REQUEST]: () => createErrorResponse(400, 'unknown') });
  await prefetchThreads();
  expect(requests.at(-1)).toBe(FIRST_REQUEST);
});
