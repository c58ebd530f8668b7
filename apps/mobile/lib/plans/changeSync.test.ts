import type { Result } from '@cranny/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/lib/query/client';
import { switchUser } from '@/lib/session/session';
import { loadPersistedStores } from '@/lib/storage/persistedStore';
import { hideToast, useToastStore } from '@/lib/toast';
import { createErrorResponse, mockApi } from '@/tests/api';
import { createFollowUp, createPlan, createResult, createStep } from '@/tests/plans';
import { provideTestServices } from '@/tests/services';

import { resultKeys } from './cache';
import {
  applyChange,
  deleteCount,
  logCount,
  setStepDone,
  useChangeQueueStore,
} from './changeQueue';
import { syncChanges } from './changeSync';

const STEP_REQUEST = 'PUT /plans/plan-1/steps/empty-wardrobe';

function tickStep() {
  setStepDone('plan-1', 'empty-wardrobe', true);
}

function getQueuedChanges() {
  return useChangeQueueStore.getState().changes;
}

function selectPlanRequests(requests: string[]) {
  return requests.filter((key) => key.includes('/plans/'));
}

beforeEach(async () => {
  provideTestServices();
  onlineManager.setOnline(true);
  hideToast();
  await switchUser(null);
});

test('a change made offline is sent after reconnecting', async () => {
  const requests = mockApi({ [STEP_REQUEST]: () => createPlan() });
  onlineManager.setOnline(false);
  tickStep();
  await syncChanges();
  expect(requests).toEqual([]);
  onlineManager.setOnline(true);
  await syncChanges();
  expect(selectPlanRequests(requests)).toEqual([STEP_REQUEST]);
});

test('concurrent syncs send a change once', async () => {
  const requests = mockApi({ [STEP_REQUEST]: () => createPlan() });
  tickStep();
  await Promise.all([syncChanges(), syncChanges()]);
  expect(selectPlanRequests(requests)).toEqual([STEP_REQUEST]);
});

test('the queue is restored after a restart', async () => {
  const storageKey = 'cranny.store.user.planChanges';
  tickStep();
  const storedQueue = await AsyncStorage.getItem(storageKey);
  useChangeQueueStore.setState({ changes: [] });
  await AsyncStorage.setItem(storageKey, String(storedQueue));
  await loadPersistedStores();
  expect(getQueuedChanges()).toMatchObject([{ stepId: 'empty-wardrobe', isDone: true }]);
});

test('a count whose response was lost is repeated with the same id', async () => {
  const countRequest = `PUT /plans/plan-1/counts/${logCount('plan-1', 4).id}`;
  const handler = jest.fn().mockRejectedValueOnce(new TypeError()).mockReturnValue(createPlan());
  const requests = mockApi({ [countRequest]: handler });
  await syncChanges();
  await syncChanges();
  expect(selectPlanRequests(requests)).toEqual([countRequest, countRequest]);
  expect(getQueuedChanges()).toEqual([]);
});

test('an undone count is deleted after it was added', async () => {
  const { id } = logCount('plan-1', 4);
  deleteCount('plan-1', id);
  const expectedRequests = ['PUT', 'DELETE'].map(
    (method) => `${method} /plans/plan-1/counts/${id}`,
  );
  const requests = mockApi(
    Object.fromEntries(expectedRequests.map((key) => [key, () => createPlan()])),
  );
  await syncChanges();
  expect(selectPlanRequests(requests)).toEqual(expectedRequests);
});

test('a server error keeps the change queued', async () => {
  mockApi({ [STEP_REQUEST]: () => createErrorResponse(500, 'internal_error') });
  tickStep();
  await syncChanges();
  expect(getQueuedChanges()).toHaveLength(1);
});

test('a change to a deleted plan does not block later changes', async () => {
  const requests = mockApi({ [STEP_REQUEST]: () => createPlan() });
  setStepDone('deleted-plan', 'empty-wardrobe', true);
  tickStep();
  await syncChanges();
  expect(requests).toContain(STEP_REQUEST);
  expect(getQueuedChanges()).toEqual([]);
});

test('a refused change is reported', async () => {
  mockApi({ [STEP_REQUEST]: () => createErrorResponse(409, 'conflict') });
  tickStep();
  await syncChanges();
  expect(useToastStore.getState().toast?.message).toMatch(/couldn’t be saved/);
});

test('the acknowledged plan replaces the cached one', async () => {
  const plan = createPlan({ steps: [createStep({ isDone: true })] });
  mockApi({ [STEP_REQUEST]: () => plan });
  queryClient.setQueryData(resultKeys.detail('result-1'), createResult());
  tickStep();
  await syncChanges();
  expect(queryClient.getQueryData<Result>(resultKeys.detail('result-1'))?.plan).toEqual(plan);
});

test('a queued count that the server already has is shown once', () => {
  const count = logCount('plan-1', 4);
  const plan = createPlan({ followUp: createFollowUp({ counts: [count] }) });
  expect(applyChange(plan, { kind: 'addCount', count }).followUp?.counts).toEqual([count]);
});

test('signing out empties the queue', async () => {
  tickStep();
  await switchUser(null);
  expect(getQueuedChanges()).toEqual([]);
});
