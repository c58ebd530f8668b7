import type { Plan } from '@cranny/api-client';
import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import type { Count } from './types';

export type PlanChange =
  | { kind: 'setStep'; stepId: string; isDone: boolean; changedAt: string }
  | { kind: 'addCount'; count: Count }
  | { kind: 'deleteCount'; countId: string };

export type QueuedChange = PlanChange & { id: string; planId: string };

/** The changes that the server has not acknowledged, oldest first. */
export const useChangeQueueStore = createPersistedStore<{ changes: QueuedChange[] }>({
  name: 'planChanges',
  scope: 'user',
  version: 1,
  initialState: { changes: [] },
});

export function enqueueChange(planId: string, change: PlanChange): void {
  useChangeQueueStore.setState(({ changes }) => ({
    changes: [...changes, { ...change, id: randomUUID(), planId }],
  }));
}

export function removeChange(id: string): void {
  useChangeQueueStore.setState(({ changes }) => ({
    changes: changes.filter((change) => change.id !== id),
  }));
}

export function setStepDone(planId: string, stepId: string, isDone: boolean): void {
  enqueueChange(planId, { kind: 'setStep', stepId, isDone, changedAt: new Date().toISOString() });
}

/** Returns the new count, whose id `deleteCount` takes. */
export function logCount(planId: string, findCount: number): Count {
  const count = { id: randomUUID(), count: findCount, countedAt: new Date().toISOString() };
  enqueueChange(planId, { kind: 'addCount', count });
  return count;
}

export function deleteCount(planId: string, countId: string): void {
  enqueueChange(planId, { kind: 'deleteCount', countId });
}

/** Applying a change that `plan` already contains has no effect. The trend is left to the server. */
export function applyChange(plan: Plan, change: PlanChange): Plan {
  if (change.kind === 'setStep') {
    const { stepId, isDone, changedAt } = change;
    const steps = plan.steps.map((step) =>
      step.id === stepId ? { ...step, isDone, changedAt } : step,
    );
    return { ...plan, steps };
  }
  if (!plan.followUp) return plan;
  const countId = change.kind === 'addCount' ? change.count.id : change.countId;
  const otherCounts = plan.followUp.counts.filter(({ id }) => id !== countId);
  const counts = change.kind === 'addCount' ? [...otherCounts, change.count] : otherCounts;
  return { ...plan, followUp: { ...plan.followUp, counts } };
}

export function useQueuedChanges(planId: string): QueuedChange[] {
  return useChangeQueueStore(({ changes }) => changes).filter((change) => change.planId === planId);
}

/** The server's plan with the queued changes applied. */
export function useLocalPlan(plan: Plan): Plan {
  return useQueuedChanges(plan.id).reduce(applyChange, plan);
}
