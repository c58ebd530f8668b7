import { useMutation } from '@tanstack/react-query';

import { useUpdateAccountMutation } from '@/lib/account/queries';
import { createPersistedStore } from '@/lib/storage/persistedStore';

import { refetchAllResults } from './cache';
import type { Household } from './types';

export const HOUSEHOLD_FLAGS = [
  'hasCats',
  'hasDogs',
  'hasAquarium',
  'hasSmallChildren',
  'hasStingAllergy',
  'isRenting',
] as const satisfies (keyof Household)[];

export type HouseholdFlag = (typeof HOUSEHOLD_FLAGS)[number];

/** The plans on which the user declined the household question. Another plan asks again. */
export const useHouseholdPromptStore = createPersistedStore<{ dismissedPlanIds: string[] }>({
  name: 'householdPrompt',
  scope: 'user',
  version: 1,
  initialState: { dismissedPlanIds: [] },
});

export function dismissHouseholdPrompt(planId: string): void {
  useHouseholdPromptStore.setState(({ dismissedPlanIds }) => ({
    dismissedPlanIds: [...dismissedPlanIds, planId],
  }));
}

export function useUpdateHouseholdMutation() {
  const { mutateAsync: updateAccount } = useUpdateAccountMutation();
  return useMutation({
    mutationFn: (household: Household) => updateAccount({ household }),
    onSuccess: refetchAllResults,
  });
}
