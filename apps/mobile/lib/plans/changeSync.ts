import type { Plan } from '@cranny/api-client';
import { onlineManager } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { hasErrorCode, isPermanentError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

import { updatePlanInCache } from './cache';
import { removeChange, useChangeQueueStore, type QueuedChange } from './changeQueue';

let lastSync: Promise<void> = Promise.resolve();

/** Sends the queued changes in order. Resolves when none is left or one has to wait for a retry. */
export function syncChanges(): Promise<void> {
  lastSync = lastSync.then(sendQueuedChanges);
  return lastSync;
}

function getOldestChange(): QueuedChange | undefined {
  return useChangeQueueStore.getState().changes[0];
}

async function sendQueuedChanges(): Promise<void> {
  for (let change = getOldestChange(); change; change = getOldestChange()) {
    if (!onlineManager.isOnline()) return;
    try {
      await updatePlanInCache(await sendChange(change));
    } catch (error) {
      if (!isPermanentError(error)) return;
      // After `not_found` the plan has been deleted, so the user has nothing to repeat.
      if (!hasErrorCode(error, 'not_found')) showToast(i18n.t('plan:changeRefused'));
    }
    removeChange(change.id);
  }
}

// Each request is idempotent, so repeating one after a lost response stores nothing twice.
function sendChange(change: QueuedChange): Promise<Plan> {
  switch (change.kind) {
    case 'setStep':
      return callApi((api) =>
        api.PUT('/plans/{plan_id}/steps/{step_id}', {
          params: { path: { plan_id: change.planId, step_id: change.stepId } },
          body: { isDone: change.isDone, changedAt: change.changedAt },
        }),
      );
    case 'addCount':
      return callApi((api) =>
        api.PUT('/plans/{plan_id}/counts/{count_id}', {
          params: { path: { plan_id: change.planId, count_id: change.count.id } },
          body: { count: change.count.count, countedAt: change.count.countedAt },
        }),
      );
    case 'deleteCount':
      return callApi((api) =>
        api.DELETE('/plans/{plan_id}/counts/{count_id}', {
          params: { path: { plan_id: change.planId, count_id: change.countId } },
        }),
      );
  }
}
