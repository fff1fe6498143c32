import { goOffline, NETWORK_STATES } from '../steps';
import type { ScreenDefinition } from '../types';

export const PLAN_SCREENS: ScreenDefinition[] = [
  {
    name: 'today',
    path: '/',
    states: {
      content: { persona: 'subscriber' },
      empty: { persona: 'student' },
      limit: { persona: 'lawApplicant' },
      long: { persona: 'longTextUser' },
      'offline-cached': { persona: 'subscriber', interact: goOffline },
      ...NETWORK_STATES,
    },
  },
  {
    name: 'progress',
    path: '/progress',
    states: { content: { persona: 'subscriber' }, empty: { persona: 'student' }, ...NETWORK_STATES },
  },
];
