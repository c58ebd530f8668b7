import type { Schemas } from '@cranny/api-client';

export type Count = Schemas['CountOut'];
export type FollowUp = Schemas['FollowUpOut'];
export type Household = Schemas['Household'];
export type Period = Schemas['PeriodOut'];
export type Step = Schemas['StepOut'];
