import { createFollowUp, createPlan, createResult, createStep } from '@/tests/plans';

import { findNextTask, sortByUrgency } from './nextTask';

const NOW = new Date(2027, 2, 8, 9);
const LATER_TODAY = new Date(2027, 2, 8, 22).toISOString();
const NEXT_WEEK = new Date(2027, 2, 15, 22).toISOString();
const PREVENTION_STEPS = [createStep({ isDone: true }), createStep({ section: 'prevent' })];

test('a check is due from the start of its day, before any step', () => {
  const plan = createPlan({ followUp: createFollowUp({ checkTimes: [LATER_TODAY] }) });
  expect(findNextTask(plan, NOW)?.kind).toBe('dueCheck');
});

test('a count that is still queued satisfies the due check', () => {
  const counts = [{ id: 'count-1', count: 2, countedAt: NOW.toISOString() }];
  const followUp = createFollowUp({ checkTimes: [LATER_TODAY, NEXT_WEEK], counts });
  expect(findNextTask(createPlan({ followUp, steps: [] }), NOW)).toEqual({
    kind: 'laterCheck',
    time: NEXT_WEEK,
  });
});

test('an immediate step comes before a later check', () => {
  const plan = createPlan({ followUp: createFollowUp({ checkTimes: [NEXT_WEEK] }) });
  expect(findNextTask(plan, NOW)).toEqual({ kind: 'step', step: createStep() });
});

test('a later check comes before a prevention step', () => {
  const followUp = createFollowUp({ checkTimes: [NEXT_WEEK] });
  const plan = createPlan({ steps: PREVENTION_STEPS, followUp });
  expect(findNextTask(plan, NOW)?.kind).toBe('laterCheck');
});

test('a plan without checks continues with prevention', () => {
  const plan = createPlan({ steps: PREVENTION_STEPS, followUp: null });
  expect(findNextTask(plan, NOW)).toEqual({ kind: 'step', step: PREVENTION_STEPS[1] });
});

test('a plan that needs a professional is listed first', () => {
  const plan = createPlan({ followUp: createFollowUp({ needsProfessional: true }) });
  const results = [createResult({ id: 'newer' }), createResult({ id: 'urgent', plan })];
  expect(sortByUrgency(results, NOW).map(({ id }) => id)).toEqual(['urgent', 'newer']);
});
