import type { Plan, Result } from '@cranny/api-client';

import type { FollowUp, Step } from './types';

export type NextTask =
  | { kind: 'dueCheck'; countMethod: FollowUp['countMethod'] }
  | { kind: 'professional' }
  | { kind: 'step'; step: Step }
  | { kind: 'laterCheck'; time: string };

const MIN_CHECK_INTERVAL_MS = 12 * 60 * 60 * 1000;

/** A check is due from the start of its day, in the phone's time zone. */
export function isCheckDue({ checkTimes, counts }: FollowUp, now: Date): boolean {
  const [checkTime] = checkTimes;
  if (!checkTime) return false;
  // `checkTimes` does not reflect a count that is still queued.
  const hasRecentCount = counts.some(
    ({ countedAt }) => now.getTime() - Date.parse(countedAt) < MIN_CHECK_INTERVAL_MS,
  );
  return !hasRecentCount && new Date(checkTime).setHours(0, 0, 0, 0) <= now.getTime();
}

export function findNextCheckTime({ checkTimes }: FollowUp, now: Date): string | undefined {
  return checkTimes.find((time) => new Date(time).setHours(0, 0, 0, 0) > now.getTime());
}

export function findNextTask({ steps, followUp }: Plan, now: Date): NextTask | undefined {
  if (followUp && isCheckDue(followUp, now)) {
    return { kind: 'dueCheck', countMethod: followUp.countMethod };
  }
  if (followUp?.needsProfessional) return { kind: 'professional' };
  const step = steps.find(({ isDone }) => !isDone);
  if (step?.section === 'now') return { kind: 'step', step };
  const time = followUp && findNextCheckTime(followUp, now);
  if (time) return { kind: 'laterCheck', time };
  return step && { kind: 'step', step };
}

export function isUrgentTask(task: NextTask | undefined): boolean {
  return task?.kind === 'dueCheck' || task?.kind === 'professional';
}

/** Puts the results with an urgent task first, and otherwise keeps the order. */
export function sortByUrgency(results: Result[], now: Date): Result[] {
  const isUrgent = ({ plan }: Result) => isUrgentTask(findNextTask(plan, now));
  return [...results.filter(isUrgent), ...results.filter((result) => !isUrgent(result))];
}

export function countProgress(steps: Step[]) {
  return { doneStepCount: steps.filter(({ isDone }) => isDone).length, stepCount: steps.length };
}
