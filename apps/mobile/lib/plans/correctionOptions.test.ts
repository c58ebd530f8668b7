import { createResult } from '@/tests/plans';

import { listCorrectionOptions } from './correctionOptions';

function createPest(id: string, lookAlikeIds: string[] = []) {
  const lookAlikes = lookAlikeIds.map((pestId) => ({ pestId, difference: 'Darker wings' }));
  return { ...createResult().pest, id, lookAlikes };
}

const PESTS = [createPest('moth', ['first', 'second']), createPest('first'), createPest('second')];

test('a result without alternatives offers the look-alikes', () => {
  const options = listCorrectionOptions({ pestId: 'moth', alternatives: [] }, PESTS);
  expect(options.map(({ pest }) => pest.id)).toEqual(['first', 'second']);
});

test('an alternative that is also a look-alike is offered first, and once', () => {
  const alternatives = [
    { pestId: 'second', pest: createPest('second'), confidence: 0.2, difference: 'Larger' },
  ];
  const options = listCorrectionOptions({ pestId: 'moth', alternatives }, PESTS);
  expect(options.map(({ pest }) => pest.id)).toEqual(['second', 'first']);
});
