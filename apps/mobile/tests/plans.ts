import type { Plan, Result } from '@cranny/api-client';

import type { FollowUp, Step } from '@/lib/plans/types';

const CREATED_AT = '2027-03-01T10:00:00Z';

export function createStep(overrides: Partial<Step> = {}): Step {
  return {
    id: 'empty-wardrobe',
    section: 'now',
    title: 'Empty the wardrobe',
    detail: 'Check wool, silk and fur.',
    isDone: false,
    changedAt: null,
    ...overrides,
  };
}

export function createFollowUp(overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    countMethod: 'trap',
    instruction: 'Count the new moths on the trap.',
    clearAfterDays: 56,
    checkTimes: [],
    counts: [],
    periods: [],
    verdict: 'too_early',
    verdictTitle: 'Too early to say',
    verdictText: 'It takes at least two checks.',
    needsProfessional: false,
    ...overrides,
  };
}

export function createPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    identificationId: 'result-1',
    immediate: [],
    prevention: [],
    steps: [createStep()],
    productIds: [],
    productNote: null,
    excludedProducts: [],
    legalTitle: null,
    legalNotice: null,
    warnings: [],
    needsHousehold: false,
    duration: 'About three months.',
    professionalHelp: 'When moths keep coming.',
    followUp: createFollowUp(),
    isOpen: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createResult(overrides: Partial<Result> = {}): Result {
  return {
    id: 'result-1',
    conversationId: 'conversation-1',
    pestId: 'webbing-clothes-moth',
    speciesGuess: 'Clothes moth',
    pest: {
      id: 'webbing-clothes-moth',
      name: 'Clothes moth',
      scientificName: 'Tineola bisselliella',
      category: 'textile',
      verdict: 'act_soon',
      needsDistance: false,
      summary: 'Its larvae eat wool.',
      plateUrl: '/assets/moth',
      minSizeMm: 6,
      maxSizeMm: 9,
    },
    confidence: 0.9,
    confidenceBand: 'high',
    isMostLikely: false,
    matchedTraits: [],
    alternatives: [],
    isProtected: false,
    imageUrls: [],
    status: 'current',
    createdAt: CREATED_AT,
    plan: createPlan(),
    ...overrides,
  };
}
