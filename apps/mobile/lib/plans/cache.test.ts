import { conversationKeys } from '@/lib/conversations/cache';
import { queryClient } from '@/lib/query/client';
import { createResult } from '@/tests/plans';

import { findCachedResult, resultKeys } from './cache';

function createPagedData(items: unknown[]) {
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

beforeEach(() => queryClient.clear());

test('a result is found in the history list', () => {
  queryClient.setQueryData(resultKeys.list, createPagedData([createResult()]));
  expect(findCachedResult('result-1')).toEqual(createResult());
});

test('a result is assembled from the two messages of a chat', () => {
  const { plan, ...identification } = createResult();
  queryClient.setQueryData(
    conversationKeys.messages('conversation-1'),
    createPagedData([{ plan }, { identification }]),
  );
  expect(findCachedResult('result-1')).toEqual(createResult());
});

test('a result that nothing has loaded is not found', () => {
  queryClient.setQueryData(resultKeys.open, [createResult()]);
  expect(findCachedResult('result-2')).toBeUndefined();
});
