import { getMessagesQueryOptions } from '@/lib/conversations/queries';
import { queryClient } from '@/lib/query/client';
import { switchUser } from '@/lib/session/session';
import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { prefetchMessages } from './useOfflineHistory';

const FIRST_REQUEST = 'GET /conversations/first/messages';
const SECOND_REQUEST = 'GET /conversations/second/messages';
const EMPTY_PAGE = { items: [], nextCursor: null };
const PAGE = { items: [{ id: 'message', createdAt: '2020-01-02' }], nextCursor: null };

function prefetchThreads({ secondUpdatedAt = '2020-01-02' } = {}) {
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

test("only a thread that changed is fetched again, whatever the phone's clock says", async () => {
  const requests = mockApi({ [FIRST_REQUEST]: () => PAGE, [SECOND_REQUEST]: () => PAGE });
  await prefetchThreads();
  requests.length = 0;
  await prefetchThreads({ secondUpdatedAt: '2020-01-03' });
  expect(requests).toEqual([SECOND_REQUEST]);
});

test('a response that predates the newest message is replaced', async () => {
  const responses = [EMPTY_PAGE, PAGE];
  mockApi({ [FIRST_REQUEST]: () => responses.shift(), [SECOND_REQUEST]: () => PAGE });
  const options = getMessagesQueryOptions('first');
  void queryClient.prefetchInfiniteQuery(options);
  await prefetchThreads();
  expect(queryClient.getQueryData(options.queryKey)?.pages).toEqual([PAGE]);
});

test('a failure ends the run', async () => {
  const requests = mockApi({ [FIRST_REQUEST]: () => createErrorResponse(400, 'unknown') });
  await prefetchThreads();
  expect(requests.at(-1)).toBe(FIRST_REQUEST);
});
