import { identifyPhoto, pressControl } from '../steps';
import { addNetworkStates, type Scene } from './scene';

export const planScenes: Scene[] = [
  ...addNetworkStates({ name: 'plan', path: ({ moth }) => `/result/${moth.id}`, pageCount: 6 }),
  { name: 'plan-protected', path: ({ hornet }) => `/result/${hornet.id}`, pageCount: 2 },
  {
    name: 'plan-photo',
    path: '/',
    user: 'newGuest',
    steps: [...identifyPhoto, pressControl((strings) => strings.chat.plan.open)],
  },
  {
    name: 'plan-reminders-denied',
    path: ({ moth }) => `/result/${moth.id}`,
    deniedPermission: 'notifications',
    steps: [pressControl((strings) => strings.plan.reminders.title, 'switch')],
  },
  { name: 'plan-deleted', path: ({ moth }) => `/result/${moth.id}`, user: 'guest' },
  {
    name: 'plan-count',
    path: ({ moth }) => `/result/${moth.id}`,
    steps: [pressControl((strings) => strings.plan.followUp.log.trap)],
  },
  {
    name: 'plan-correction',
    path: ({ moth }) => `/result/${moth.id}`,
    steps: [pressControl((strings) => strings.plan.correction.open)],
  },
  ...addNetworkStates({ name: 'household', path: '/household' }),
];
