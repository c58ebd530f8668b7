import { accountScenes } from './account';
import { advisorScenes } from './advisor';
import { planScenes } from './plan';
import { referenceScenes } from './reference';
import { shopScenes } from './shop';

export type { Scene } from './scene';

export const scenes = [
  ...advisorScenes,
  ...planScenes,
  ...referenceScenes,
  ...shopScenes,
  ...accountScenes,
];
